import type { SessionDetail } from '@rollbook/client/sessions/queries';
import { sortByName } from '@rollbook/core/students/names';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Section } from '../../ui/layout/section';
import { Fact } from '../../ui/lists/fact';
import { Text } from '../../ui/text';
import { useStudentName } from '../namesakes';

export function Attendees({
  detail: { standing, count, students, visitors },
}: {
  detail: SessionDetail;
}): ReactElement {
  const { t } = useTranslation();
  const nameOf = useStudentName();
  const format = useFormat();
  return (
    <Section
      title={t('sessions.attendance')}
      note={standing === 'cancelled' && count > 0 ? t('sessions.notCounted') : undefined}
      padded={count === 0}
    >
      {count === 0 && <Text tone="muted">{t(standing === 'noRoll' ? 'sessions.noRoll' : 'sessions.nobody')}</Text>}
      {students.length > 0 && (
        <Fact
          icon={Users}
          label={t('sessions.students', { count: students.length })}
          value={format.list(sortByName(students, format.locale).map((student) => nameOf(student, 'short')))}
        />
      )}
      {visitors.length > 0 && (
        <Fact
          icon={UserPlus}
          label={t('sessions.visitors', { count: visitors.length })}
          value={format.list(visitors.map(({ name }) => name))}
        />
      )}
    </Section>
  );
}
