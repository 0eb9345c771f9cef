import type { KnownClub } from '@rollbook/client/account/catalogue';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProblemText } from '../../i18n/use-problem-text';
import { Button } from '../../ui/buttons';
import { Banner } from '../../ui/feedback/banner';
import { Dialog } from '../../ui/feedback/dialog';
import { ProgressBar } from '../../ui/feedback/progress-bar';
import { Section } from '../../ui/layout/section';
import { ListRow } from '../../ui/lists/list-row';
import { Monogram } from '../../ui/lists/monogram';
import { Text } from '../../ui/text';
import { useDevice } from '../account';

interface Props {
  clubs: readonly KnownClub[];
  onRoom(): void;
  onClose(): void;
}

export function MakeRoomDialog({ clubs, onRoom, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const problemText = useProblemText();
  const [{ busy, failure }, setProgress] = useState<{ busy?: boolean; failure?: string }>({});

  async function takeOff(clubId: string): Promise<void> {
    setProgress({ busy: true });
    try {
      await device.clubs.takeOff(clubId);
      onClose();
      onRoom();
    } catch (error) {
      setProgress({ failure: problemText(error) });
    }
  }

  return (
    <Dialog
      title={t('club.makeRoom.title')}
      onClose={onClose}
      actions={<Button kind="secondary" label={t('common.cancel')} onPress={onClose} />}
    >
      <Text>{t(clubs.length > 0 ? 'club.makeRoom.message' : 'club.makeRoom.othersOnly')}</Text>
      {busy && <ProgressBar label={t('club.makeRoom.working')} />}
      {failure && <Banner tone="accent" message={failure} />}
      {clubs.length > 0 && (
        <Section>
          {clubs.map(({ id, name }) => (
            <ListRow key={id} leading={<Monogram name={name} />} title={name} onPress={() => !busy && takeOff(id)} />
          ))}
        </Section>
      )}
    </Dialog>
  );
}
