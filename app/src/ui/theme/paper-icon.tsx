import Calendar from 'lucide-react-native/icons/calendar';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Clock from 'lucide-react-native/icons/clock';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import type { IconType } from '../icon';

const BY_MATERIAL_NAME: Record<string, IconType> = {
  calendar: Calendar,
  'calendar-blank': Calendar,
  check: Check,
  'chevron-left': ChevronLeft,
  'chevron-right': ChevronRight,
  'clock-outline': Clock,
  close: X,
  'keyboard-outline': Keyboard,
  'menu-down': ChevronDown,
  'menu-up': ChevronUp,
  pencil: Pencil,
  'pencil-outline': Pencil,
};

/** Draws the icons that Paper and its pickers ask for by name, so that the app needs no icon font. */
export function paperIcon({ name, color, size }: { name: string; color?: string; size: number }): ReactNode {
  const Glyph = BY_MATERIAL_NAME[name];
  return Glyph && <Glyph color={color} size={size} aria-hidden />;
}
