import { lastImportOf } from '@rollbook/client/import/last-import';
import Undo from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../ui/feedback/confirm';
import { useToast } from '../../ui/feedback/toast';
import { useAttempt } from '../../ui/feedback/use-attempt';
import { Section } from '../../ui/layout/section';
import { ListRow } from '../../ui/lists/list-row';
import { useClub } from '../club';
import { Progress } from './progress';
import { useStay } from './use-stay';

/** A wrong import often shows only in the lists, after its result screen was left. */
export function LastImport(): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const toast = useToast();
  const { store } = useClub();
  const [last, setLast] = useState(() => lastImportOf(store));
  const [isUndoing, setUndoing] = useState(false);
  useStay(isUndoing, t('importing.progress.undoing'));
  if (!last) return null;
  if (isUndoing) return <Progress label={t('importing.progress.undoing')} />;

  const undo = async (): Promise<void> => {
    const isSure = await confirm({
      title: t('importing.last.undo'),
      message: t('importing.last.warning'),
      confirmLabel: t('importing.last.confirm'),
      danger: true,
    });
    if (!isSure) return;
    setUndoing(true);
    await attempt(async () => {
      await last.undo();
      setLast(undefined);
      toast(t('importing.undone'));
    });
    setUndoing(false);
  };

  return (
    <Section>
      <ListRow icon={Undo} title={t('importing.last.undo')} subtitle={last.name} onPress={undo} />
    </Section>
  );
}
