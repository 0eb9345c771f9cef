import type { LostClub } from '@rollbook/client/account/catalogue';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProblemText } from '../../i18n/use-problem-text';
import { shareText, TEXT_SHARING } from '../../platform/share-text';
import { Button } from '../../ui/buttons';
import { Banner } from '../../ui/feedback/banner';
import { Dialog } from '../../ui/feedback/dialog';
import { Column } from '../../ui/layout/stack';
import { List } from '../../ui/lists/list';
import { useRowStyle } from '../../ui/lists/row-style';
import { Text } from '../../ui/text';
import { useRowWords } from '../sync';

const ICONS = { share: Share, copy: Copy };

export function UnsentEntriesDialog({ club, onClose }: { club: LostClub; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { describeEntry } = useRowWords();
  const problemText = useProblemText();
  const rowStyle = useRowStyle();
  const [{ isShared, failure }, setOutcome] = useState<{ isShared?: boolean; failure?: string }>({});
  const heading = t('instructors.lost.listTitle', { name: club.name });
  const entries = useMemo(() => club.unsent.map(describeEntry), [club.unsent, describeEntry]);

  function share(): void {
    const paragraphs = entries.map(({ title, details }) => `${title}\n${details}`.trim());
    shareText([heading, ...paragraphs].join('\n\n')).then(
      (went) => setOutcome({ isShared: went }),
      (error: unknown) => setOutcome({ failure: problemText(error) }),
    );
  }

  const actions = (
    <>
      <Button kind="secondary" label={t('common.close')} onPress={onClose} />
      <Button
        icon={isShared ? Check : ICONS[TEXT_SHARING]}
        label={t(isShared ? `instructors.lost.${TEXT_SHARING}Done` : `instructors.lost.${TEXT_SHARING}`)}
        onPress={share}
      />
    </>
  );
  return (
    <Dialog title={heading} scroll={false} onClose={onClose} actions={actions}>
      <List
        data={entries}
        renderItem={({ item: { title, details } }) => (
          <Column style={rowStyle}>
            <Column style={{ flex: 1 }}>
              <Text selectable>{title}</Text>
              {details !== '' && (
                <Text variant="small" tone="muted" selectable>
                  {details}
                </Text>
              )}
            </Column>
          </Column>
        )}
      />
      {failure && <Banner tone="accent" message={failure} />}
    </Dialog>
  );
}
