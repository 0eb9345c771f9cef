import { listGroups } from '@rollbook/client/groups/queries';
import type { RankRecord } from '@rollbook/client/promotions/queries';
import { isErased } from '@rollbook/client/students/erase';
import { groupIdsOf, visitsOf } from '@rollbook/client/students/queries';
import { ageOn } from '@rollbook/core/students/details';
import { dayOf } from '@rollbook/core/time/days';
import Archive from 'lucide-react-native/icons/archive';
import Cake from 'lucide-react-native/icons/cake';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Eraser from 'lucide-react-native/icons/eraser';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import ListChecks from 'lucide-react-native/icons/list-checks';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Phone from 'lucide-react-native/icons/phone';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Banner } from '../../ui/feedback/banner';
import { Section } from '../../ui/layout/section';
import { Column } from '../../ui/layout/stack';
import { Fact } from '../../ui/lists/fact';
import { ListRow } from '../../ui/lists/list-row';
import { BalanceStatus } from '../balance';
import { useClub, useClubQuery } from '../club';
import { RankCards } from '../promotions';
import { useArchive } from './use-archive';

export function StudentOverview({ record }: { record: RankRecord }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useClub();
  const { id, status, birthDate, contact, joinedOn, alert, notes } = record.student;
  const toggleArchive = useArchive(record.student);
  const erased = useClubQuery(isErased, id);
  const visits = useClubQuery(visitsOf, id, 1);
  const last = visits?.latest[0];
  const groupIds = useClubQuery(groupIdsOf, id);
  const groups = useClubQuery(listGroups)?.filter((group) => groupIds?.includes(group.id)) ?? [];
  return (
    <Column gap="lg">
      {erased && <Banner icon={Eraser} message={t('identity.erase.notice')} />}
      {status === 'archived' && erased === false && (
        <Banner icon={Archive} message={t('students.archive.notice')} action={toggleArchive} />
      )}
      {alert && (
        <Section>
          <Fact icon={HeartPulse} label={t('attendance.alert.label')} value={alert} />
        </Section>
      )}
      <RankCards record={record} />
      {visits && (
        <Section>
          <ListRow icon={Wallet} title={t('students.overview.balance')} trailing={<BalanceStatus studentId={id} />} />
          <Fact
            icon={CalendarCheck}
            label={t('students.overview.lastVisit')}
            value={
              last
                ? t('students.overview.visit', { day: format.day(dayOf(last.startsAt), 'long'), title: last.title })
                : t('students.overview.noVisit')
            }
          />
          <Fact icon={ListChecks} label={t('students.overview.attended')} value={format.number(visits.total)} />
        </Section>
      )}
      <Section>
        {groups.length > 0 && (
          <Fact icon={Users} label={t('students.fields.groups')} value={format.list(groups.map(({ name }) => name))} />
        )}
        {contact && <Fact icon={Phone} label={t('students.fields.contact')} value={contact} />}
        {birthDate && (
          <Fact
            icon={Cake}
            label={t('students.fields.birthDate')}
            value={t('students.born', { day: format.day(birthDate, 'long'), count: ageOn(today, birthDate) })}
          />
        )}
        <Fact icon={DoorOpen} label={t('students.fields.joinedOn')} value={format.day(joinedOn, 'long')} />
        {notes && <Fact icon={NotebookPen} label={t('students.fields.notes')} value={notes} />}
      </Section>
    </Column>
  );
}
