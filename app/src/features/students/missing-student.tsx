import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GoneScreen } from '../../ui/feedback/gone-screen';

export function MissingStudent(): ReactElement {
  const { t } = useTranslation();
  return <GoneScreen title={t('students.student')} subject="students" icon={UserX} home="/students" />;
}
