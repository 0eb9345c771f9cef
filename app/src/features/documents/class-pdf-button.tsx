import { classReport } from '@rollbook/client/documents/class-report';
import { classDocument } from '@rollbook/core/documents/class-report';
import FileText from 'lucide-react-native/icons/file-text';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button } from '../../ui/buttons';
import { useAttempt } from '../../ui/feedback/use-attempt';
import { usePrint } from './use-print';

interface Props {
  sessionId: string;
  style?: StyleProp<ViewStyle>;
}

export function ClassPdfButton({ sessionId, style }: Props): ReactElement {
  const { t } = useTranslation();
  const print = usePrint();
  const attempt = useAttempt();
  const [busy, setBusy] = useState(false);
  async function make(): Promise<void> {
    setBusy(true);
    await attempt(() => print((db) => classReport(db, sessionId), classDocument));
    setBusy(false);
  }
  return (
    <Button
      kind="secondary"
      label={t('documents.class.button')}
      icon={FileText}
      busy={busy}
      onPress={make}
      style={style}
    />
  );
}
