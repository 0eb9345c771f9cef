import type { Answers, Question } from '@rollbook/core/import/reading';
import { yearOf } from '@rollbook/core/time/days';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, type Option } from '../../ui/chips';
import { Input } from '../../ui/forms/input';
import { Select } from '../../ui/forms/select-field';
import { Section } from '../../ui/layout/section';
import { Column, Row } from '../../ui/layout/stack';
import { Text } from '../../ui/text';
import { useClub } from '../club';

const OFFERED_YEARS = 29;

interface Props {
  answers: Answers;
  onAnswers(answers: Answers): void;
}

function AnswerControl({
  about,
  label,
  answers,
  onAnswers,
}: Props & { about: keyof Answers; label: string }): ReactElement {
  const { t } = useTranslation();
  const thisYear = Number(yearOf(useClub().today));
  const answer = (value: string | number): void => onAnswers({ ...answers, [about]: value });
  const oneOf = (options: Option<string>[]): ReactElement => (
    <Row wrap role="radiogroup" aria-label={label}>
      {options.map(({ value, label }) => (
        <Chip
          key={value}
          role="radio"
          label={label}
          selected={answers[about] === value}
          onPress={() => answer(value)}
        />
      ))}
    </Row>
  );
  switch (about) {
    case 'date-order':
      return oneOf([
        { value: 'dayFirst', label: t('reading.answers.dayFirst') },
        { value: 'monthFirst', label: t('reading.answers.monthFirst') },
      ]);
    case 'decimal-mark':
      return oneOf([
        { value: '.', label: t('reading.answers.point') },
        { value: ',', label: t('reading.answers.comma') },
      ]);
    case 'year': {
      const years = Array.from({ length: OFFERED_YEARS }, (_, ago) => thisYear - ago);
      return (
        <Select
          aria={{ 'aria-label': label, 'aria-invalid': false }}
          value={answers.year ?? null}
          options={years.map((value) => ({ value, label: String(value) }))}
          onChange={answer}
        />
      );
    }
    case 'fee':
      return <Input aria-label={label} inputMode="decimal" value={answers.fee ?? ''} onChangeText={answer} />;
  }
}

/** What the file leaves open. A question stays once it is answered, so that the answer can be changed. */
export function ReadingQuestions({ open, ...control }: Props & { open: readonly Question[] }): ReactNode {
  const { t } = useTranslation();
  const [asked, setAsked] = useState<readonly Question[]>([]);
  const isAmong = (questions: readonly Question[], { about }: Question): boolean =>
    questions.some((other) => other.about === about);
  const fresh = open.filter((question) => !isAmong(asked, question));
  if (fresh.length > 0) setAsked([...asked, ...fresh]);
  const shown = asked.filter((question) => isAmong(open, question) || question.about in control.answers);
  if (shown.length === 0) return null;
  return (
    <Section title={t('importing.questions', { count: shown.length })} padded>
      {shown.map(({ about, example, row }) => {
        const label = t(`reading.questions.${about}`, { example, row });
        return (
          <Column key={about} gap="md">
            <Text>{label}</Text>
            <AnswerControl about={about} label={label} {...control} />
          </Column>
        );
      })}
    </Section>
  );
}
