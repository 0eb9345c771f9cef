import type { ImportPlan } from '@rollbook/client/import/plan';
import type { ListedStudent } from '@rollbook/client/students/queries';
import { LEAVE_OUT, type QuestionKind } from '@rollbook/core/import/matching/questions';
import type { Who } from '@rollbook/core/import/records';
import { foldText, fullName } from '@rollbook/core/students/names';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { Section } from '../../ui/layout/section';
import { Monogram } from '../../ui/lists/monogram';
import { useRowStyle } from '../../ui/lists/row-style';
import { Text } from '../../ui/text';

const SHOWN = 3;

type Detail = string | false | null | undefined;

function RecordRow({ name, details }: { name: string; details: Detail[] }): ReactNode {
  const about = details.filter(Boolean).join(' · ');
  return (
    <View style={useRowStyle()}>
      <Monogram name={name} />
      <View style={{ flex: 1 }}>
        <Text style={{ fontWeight: '500' }}>{name}</Text>
        {about !== '' && (
          <Text variant="small" tone="muted" numberOfLines={5}>
            {about}
          </Text>
        )}
      </View>
    </View>
  );
}

/** The first sound rows in the club's own words, so that a misread column or date is seen before it is stored. */
export function FirstRows({ plan, students }: { plan: ImportPlan; students: readonly ListedStudent[] }): ReactNode {
  const { records, problems, questions } = plan;
  const { t } = useTranslation();
  const format = useFormat();
  const badRows = useMemo(() => new Set(problems.map(({ row }) => row)), [problems]);

  /** The file's word as the user has matched it, or null if it is left out. */
  function matched(kind: QuestionKind, word: string): string | null {
    const folded = foldText(word);
    const question = questions.find((asked) => asked.kind === kind && foldText(asked.text) === folded);
    if (question?.answer === LEAVE_OUT) return null;
    const student = question && students.find(({ id }) => id === question.answer);
    if (student) return fullName(student);
    return question?.options.find(({ id }) => id === question.answer)?.name ?? word;
  }
  function belt(word?: string | null, stripes?: number | null): Detail {
    const name = word && matched('belt', word);
    return name && t('promotions.rank', { name, count: stripes ?? 0 });
  }
  const dated = (key: 'born' | 'joined' | 'beltSince', day?: string | null): Detail =>
    day && t(`importing.rows.${key}`, { day: format.day(day) });

  function first<Item extends Who>(items: readonly Item[], detailsOf: (item: Item) => Detail[]): ReactNode[] {
    const rows: ReactNode[] = [];
    for (const item of items) {
      if (rows.length === SHOWN) break;
      if (badRows.has(item.row)) continue;
      const name = matched('name', fullName({ firstName: item.firstName, lastName: item.lastName ?? null }));
      if (name) rows.push(<RecordRow key={rows.length} name={name} details={detailsOf(item)} />);
    }
    return rows;
  }

  const rows = [
    first(records.students, (student) => [
      student.status === 'archived' && t('students.filters.archived'),
      belt(student.belt, student.stripes),
      dated('beltSince', student.beltSince),
      !!student.classesSoFar && t('importing.rows.classes', { count: student.classesSoFar }),
      ...student.groups.map((group) => matched('group', group)),
      dated('born', student.birthDate),
      dated('joined', student.joinedOn),
      student.plan,
      student.contact,
      student.alert,
      student.notes?.replace(/\s+/g, ' '),
    ]),
    first(records.attendance, ({ date, time, title, isVisitor }) => [
      format.day(date),
      time && format.time(time),
      title,
      isVisitor && t('importing.rows.visitor'),
    ]),
    first(records.payments, ({ amountMinor, currency, paidOn, method, category, periodMonth, refunded, note }) => [
      refunded && t('payments.refund.name'),
      format.money(amountMinor, currency),
      format.day(paidOn),
      t(`payments.methods.${method ?? 'other'}`),
      category && t(`payments.categories.${category}`),
      periodMonth && t('importing.rows.forMonth', { month: format.month(periodMonth) }),
      note,
    ]),
    first(records.promotions, (step) => [belt(step.belt, step.stripes), format.day(step.date), step.note]),
  ].find((kind) => kind.length > 0);
  return rows && <Section title={t('importing.rows.title')}>{rows}</Section>;
}
