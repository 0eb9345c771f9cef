import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../ui/buttons';
import { Dialog } from '../../ui/feedback/dialog';
import { Text } from '../../ui/text';

/** Students look at the roll too, so a note about someone's health shows only on a tap. */
export function AlertButton(note: { name: string; alert: string }): ReactElement {
  const { t } = useTranslation();
  // The list hands a row to another student as it scrolls, so the dialog keeps the note that it opened with.
  const [opened, setOpened] = useState<typeof note>();
  const close = (): void => setOpened(undefined);
  return (
    <>
      <IconButton
        label={t('attendance.alert.of', { ...note })}
        icon={HeartPulse}
        tone="caution"
        onPress={() => setOpened(note)}
      />
      {opened && (
        <Dialog title={opened.name} onClose={close} actions={<Button label={t('common.close')} onPress={close} />}>
          <Text>{opened.alert}</Text>
        </Dialog>
      )}
    </>
  );
}
