import type { DoorStudent } from '@rollbook/client/kiosk/queries';
import { fullName } from '@rollbook/core/students/names';
import { useTranslation } from 'react-i18next';

/** Anyone may read the kiosk, so a namesake has only their number there. */
export function useDoorName(): (student: DoorStudent) => string {
  const { t } = useTranslation();
  return ({ number, ...named }) =>
    number ? t('identity.namesake.numbered', { name: fullName(named), number }) : fullName(named);
}
