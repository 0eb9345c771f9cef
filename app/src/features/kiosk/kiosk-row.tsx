import Tablet from 'lucide-react-native/icons/tablet';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../ui/lists/list-row';
import { StartDialog } from './start-dialog';

export function KioskRow(): ReactElement {
  const { t } = useTranslation();
  const [isStarting, setStarting] = useState(false);
  return (
    <>
      <ListRow
        icon={Tablet}
        title={t('kiosk.title')}
        subtitle={t('kiosk.about')}
        chevron
        onPress={() => setStarting(true)}
      />
      {isStarting && <StartDialog onClose={() => setStarting(false)} />}
    </>
  );
}
