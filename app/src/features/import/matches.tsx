import { listRanks } from '@rollbook/client/belts/queries';
import type { ListedStudent } from '@rollbook/client/students/queries';
import {
  type Answer,
  type Choices,
  CREATE,
  LEAVE_OUT,
  type Question,
  type QuestionKind,
} from '@rollbook/core/import/matching/questions';
import type { Rank } from '@rollbook/core/tables/tables';
import Ban from 'lucide-react-native/icons/ban';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Belt } from '../../ui/belt';
import { Button } from '../../ui/buttons';
import type { Option } from '../../ui/chips';
import { Section } from '../../ui/layout/section';
import { useClubSnapshot } from '../club';
import { useStudentName } from '../namesakes';
import { ChoiceRow } from './choice-row';
import { ShortList } from './short-list';

const KINDS: readonly QuestionKind[] = ['programme', 'belt', 'group', 'name'];

interface Props {
  questions: readonly Question[];
  students: readonly ListedStudent[];
  onChoose(choices: Choices): void;
}

interface MatchProps extends Omit<Props, 'questions'> {
  question: Question;
  ranks: readonly Rank[];
}

function Match({ question, ranks, students, onChoose }: MatchProps): ReactElement {
  const { t } = useTranslation();
  const nameOf = useStudentName();
  const format = useFormat();
  const { key, kind, text, detail, rowCount, answer } = question;
  function beltOf(id: string): ReactElement | undefined {
    const rank = ranks.find((one) => one.id === id);
    return rank && <Belt rank={rank} size="small" />;
  }
  const [likely] = question.options;
  const hint = kind === 'name' && answer === CREATE && likely && t('importing.matches.perhaps', { name: likely.name });
  const others = kind === 'name' ? students.filter(({ id }) => !question.options.some((one) => one.id === id)) : [];
  const options: Option<Answer>[] = [
    { value: CREATE, label: t(`importing.matches.create.${kind}`), icon: Plus },
    { value: LEAVE_OUT, label: t('importing.leaveOut'), icon: Ban },
    ...question.options.map(({ id, name, detail, birthDate }) => ({
      value: id,
      picture: beltOf(id),
      label: [name, detail, birthDate && format.day(birthDate)].filter(Boolean).join(' · '),
    })),
    ...others.map((student) => ({ value: student.id, label: nameOf(student) })),
  ];
  const tone = answer === LEAVE_OUT ? 'muted' : 'ink';
  return (
    <ChoiceRow
      title={text}
      subtitle={[detail, t('importing.matches.rows', { count: rowCount }), hint].filter(Boolean).join(' · ')}
      value={answer}
      options={options}
      fallback={t('importing.matches.which')}
      tone={answer ? tone : 'caution'}
      onPick={(picked) => onChoose({ [key]: picked })}
    />
  );
}

function MatchesOfKind({
  kind,
  questions,
  ranks,
  students,
  onChoose,
}: Props & { kind: QuestionKind; ranks: readonly Rank[] }): ReactNode {
  const { t } = useTranslation();
  if (questions.length === 0) return null;
  // Answering for all never undoes a match with something that the club has.
  const unmatched = questions.filter(({ answer }) => answer === CREATE || answer === LEAVE_OUT);
  const forAll = unmatched.some(({ answer }) => answer === CREATE) ? LEAVE_OUT : CREATE;
  return (
    <Section
      title={t(`importing.matches.titles.${kind}`)}
      note={t(`importing.matches.notes.${kind}`)}
      action={
        unmatched.length > 1 && (
          <Button
            kind="quiet"
            label={t(`importing.matches.all.${forAll}`)}
            onPress={() => onChoose(Object.fromEntries(unmatched.map(({ key }) => [key, forAll])))}
          />
        )
      }
    >
      <ShortList
        items={questions}
        keyOf={({ key }) => key}
        search={{ label: t('common.search'), nameOf: ({ text }) => text }}
      >
        {(question) => <Match question={question} ranks={ranks} students={students} onChoose={onChoose} />}
      </ShortList>
    </Section>
  );
}

/** The file's belts, groups and names that the club does not know. Those with a likely match come first. */
export function Matches({ questions, students, onChoose }: Props): ReactNode {
  const ranks = useClubSnapshot(listRanks) ?? [];
  const isDoubtful = ({ kind, options }: Question): boolean => kind === 'name' && options.length > 0;
  const ordered = [...questions.filter(isDoubtful), ...questions.filter((question) => !isDoubtful(question))];
  return KINDS.map((kind) => (
    <MatchesOfKind
      key={kind}
      ranks={ranks}
      students={students}
      kind={kind}
      questions={ordered.filter((one) => one.kind === kind)}
      onChoose={onChoose}
    />
  ));
}
