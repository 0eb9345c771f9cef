import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GoneScreen } from '../../ui/feedback/gone-screen';

export function SessionGone(): ReactElement {
  const { t } = useTranslation();
  return <GoneScreen title={t('sessions.session')} subject="sessions" icon={CalendarX} home="/" />;
}
