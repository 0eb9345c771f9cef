import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { GoneScreen } from '../../ui/feedback/gone-screen';

export function MissingPayment({ title }: { title: string }): ReactElement {
  return <GoneScreen title={title} subject="payments" icon={Wallet} home="/payments" />;
}
