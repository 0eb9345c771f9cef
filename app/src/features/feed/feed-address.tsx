import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shareText, TEXT_SHARING } from '../../platform/share-text';
import { Button } from '../../ui/buttons';
import { useToast } from '../../ui/feedback/toast';
import { useAttempt } from '../../ui/feedback/use-attempt';
import { Row } from '../../ui/layout/stack';
import { QrCode } from '../../ui/qr-code';
import { Text } from '../../ui/text';

export function FeedAddress({ url }: { url: string }): ReactElement {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const toast = useToast();
  const copy = async (): Promise<void> => {
    if (await setStringAsync(url)) toast(t('feed.copied'));
  };
  return (
    <>
      <QrCode text={url} label={t('feed.qrCode')} />
      <Text variant="small" align="center" selectable>
        {url}
      </Text>
      <Row wrap style={{ justifyContent: 'center' }}>
        <Button kind="secondary" icon={Copy} label={t('feed.copy')} onPress={() => attempt(copy)} />
        {TEXT_SHARING === 'share' && (
          <Button kind="secondary" icon={Share} label={t('feed.share')} onPress={() => attempt(() => shareText(url))} />
        )}
      </Row>
    </>
  );
}
