import FileText from 'lucide-react-native/icons/file-text';
import type { ComponentProps, ReactElement } from 'react';
import { Button } from '../../ui/buttons';
import { useBusyAttempt } from '../../ui/feedback/use-busy-attempt';
import { type Print, usePrint } from './use-print';

interface Props extends Pick<ComponentProps<typeof Button>, 'label' | 'disabled' | 'style'> {
  make(print: Print): Promise<void>;
}

export function PdfButton({ make, ...button }: Props): ReactElement {
  const print = usePrint();
  const [busy, attempt] = useBusyAttempt();
  return <Button kind="secondary" icon={FileText} busy={busy} onPress={() => attempt(() => make(print))} {...button} />;
}
