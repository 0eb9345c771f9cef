import { feeMarkOf } from '@rollbook/core/dues/fee-marks';
import type { Standing } from '@rollbook/core/dues/standing';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Pause from 'lucide-react-native/icons/pause';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { Tag } from '../../ui/chips';
import type { IconType } from '../../ui/icon';
import type { Tone } from '../../ui/theme/tokens';
import { useStandingText } from './use-standing-text';

const PAID = { tone: 'good', icon: Check } as const;
const LOOKS: Record<Standing['state'], { tone?: Tone; icon?: IconType }> = {
  due: { tone: 'caution', icon: Clock },
  overdue: { tone: 'accent', icon: CircleAlert },
  inCredit: PAID,
  paidUntil: PAID,
  settled: PAID,
  classesLeft: { tone: 'good', icon: Ticket },
  paused: { icon: Pause },
  startsIn: {},
  free: {},
};

export function StandingTag({ standing }: { standing: Standing }): ReactElement {
  const textOf = useStandingText();
  const isRunningOut = feeMarkOf(standing) === 'cardEnding';
  return <Tag label={textOf(standing)} {...LOOKS[standing.state]} {...(isRunningOut && { tone: 'caution' })} />;
}
