import type { Standing } from '@rollbook/core/sessions/status';
import type { SessionKind } from '@rollbook/core/tables/sessions';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Clock from 'lucide-react-native/icons/clock';
import Flame from 'lucide-react-native/icons/flame';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Shapes from 'lucide-react-native/icons/shapes';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '../../ui/chips';
import type { IconType } from '../../ui/icon';
import type { Tone } from '../../ui/theme/tokens';

export const KIND_ICONS: Record<SessionKind, IconType> = {
  training: Flame,
  seminar: GraduationCap,
  competition: Trophy,
  other: Shapes,
};

const STANDING_LOOKS: Record<Standing, { tone: Tone; icon: IconType }> = {
  planned: { tone: 'muted', icon: Clock },
  held: { tone: 'good', icon: Check },
  noRoll: { tone: 'caution', icon: CircleDashed },
  cancelled: { tone: 'muted', icon: Ban },
};

export function KindTag({ kind }: { kind: SessionKind }): ReactElement {
  const { t } = useTranslation();
  return <Tag label={t(`sessions.kinds.${kind}`)} tone={kind} icon={KIND_ICONS[kind]} />;
}

export function StandingTag({ standing, label }: { standing: Standing; label?: string }): ReactElement {
  const { t } = useTranslation();
  return <Tag label={label ?? t(`sessions.standings.${standing}`)} {...STANDING_LOOKS[standing]} />;
}
