import Download from 'lucide-react-native/icons/download';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFact } from '../../platform/fact';
import { installing } from '../../platform/shell';
import { Button } from '../../ui/buttons';
import { Dialog } from '../../ui/feedback/dialog';
import { ListRow } from '../../ui/lists/list-row';
import { InstallRemedy } from './remedy';

export function InstallRow(): ReactNode {
  const { t } = useTranslation();
  const way = useFact(installing);
  const [showsSteps, setShowsSteps] = useState(false);
  if (!way) return null;
  const title = t('install.homeScreen.title');
  const close = (): void => setShowsSteps(false);
  return (
    <>
      <ListRow
        icon={Download}
        title={title}
        subtitle={t('install.homeScreen.hint')}
        onPress={way.by === 'prompt' ? way.prompt : () => setShowsSteps(true)}
      />
      {showsSteps && (
        <Dialog title={title} onClose={close} actions={<Button label={t('common.done')} onPress={close} />}>
          <InstallRemedy />
        </Dialog>
      )}
    </>
  );
}
