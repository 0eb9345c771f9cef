import { findStudent } from '@rollbook/client/students/queries';
import { ageOn } from '@rollbook/core/students/details';
import { fullName } from '@rollbook/core/students/names';
import { type Href, useRouter } from 'expo-router';
import Cake from 'lucide-react-native/icons/cake';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Button } from '../../ui/buttons';
import { Screen } from '../../ui/layout/screen';
import { Section } from '../../ui/layout/section';
import { Row } from '../../ui/layout/stack';
import { Fact } from '../../ui/lists/fact';
import { useClub, useClubQuery } from '../club';
import { BalanceStatus, StudentPayments } from '../payments';
import { MissingStudent } from './missing-student';

export function StudentDetail({ id, back }: { id: string; back?: Href }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const router = useRouter();
  const { today } = useClub();
  const student = useClubQuery(findStudent, id);
  if (student === undefined) return null;
  if (student === null) return <MissingStudent />;

  const { birthDate, contact, joinedOn, notes } = student;
  return (
    <Screen
      title={fullName(student)}
      back={back}
      actions={
        <Button
          kind="secondary"
          icon={Pencil}
          label={t('common.edit')}
          onPress={() => router.push(`/students/${student.id}/edit`)}
        />
      }
    >
      <Row>
        <BalanceStatus studentId={id} />
      </Row>
      <Section>
        <Fact icon={CalendarCheck} label={t('students.fields.joinedOn')} value={format.day(joinedOn, 'long')} />
        {birthDate && (
          <Fact
            icon={Cake}
            label={t('students.fields.birthDate')}
            value={t('students.born', { day: format.day(birthDate, 'long'), count: ageOn(today, birthDate) })}
          />
        )}
        {contact && <Fact icon={Phone} label={t('students.fields.contact')} value={contact} />}
        {notes && <Fact icon={NotebookPen} label={t('students.fields.notes')} value={notes} />}
      </Section>
      <StudentPayments studentId={id} />
    </Screen>
  );
}
