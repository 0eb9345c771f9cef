import { periodOf } from '@rollbook/core/closures/rule';
import type { Closure } from '@rollbook/core/tables/tables';
import { useRouter } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { ListRow } from '../../ui/lists/list-row';

export function ClosureRow({ closure }: { closure: Closure }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { id, reason } = closure;
  return (
    <ListRow
      icon={CalendarOff}
      title={reason ? t('timetable.closedFor', { reason }) : t('timetable.closed')}
      subtitle={useFormat().period(periodOf(closure))}
      chevron
      onPress={() => router.push(`/timetable/closures/${id}`)}
    />
  );
}
