export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = 6;
/** The least height and width of anything that can be tapped. */
export const TARGET = 48;
export const ROW_HEIGHT = 56;
export const COLUMN_WIDTH = 680;
export const SPREAD_WIDTH = 1040;
export const WIDE_FROM = 768;

type Hue = 'ink' | 'muted' | 'accent' | 'good' | 'caution' | 'training' | 'seminar' | 'competition' | 'other';
export type Tone = Hue | 'onAccent';

export interface Colors extends Record<Tone, string> {
  ground: string;
  surface: string;
  rule: string;
  /** The edge of a control, which needs more contrast than a rule. */
  outline: string;
  /** Laid over what is hovered or pressed. */
  wash: string;
  scrim: string;
  /** A ground on which that tone's text keeps its contrast. */
  soft: Record<Tone, string>;
}

export const LIGHT: Colors = {
  ground: '#F6F1E7',
  surface: '#FFFDF8',
  ink: '#1F1B18',
  muted: '#655C53',
  rule: '#DDD4C4',
  outline: '#918676',
  wash: '#1F1B180F',
  scrim: '#1F1B1873',
  accent: '#9B1C22',
  onAccent: '#FFFDF8',
  good: '#2C6242',
  caution: '#7D5300',
  training: '#9B1C22',
  seminar: '#37428F',
  competition: '#7D5300',
  other: '#48555F',
  soft: {
    ink: '#EBE4D6',
    muted: '#EBE4D6',
    accent: '#F7E3DE',
    onAccent: '#9B1C22',
    good: '#DFEBDD',
    caution: '#F6E7C3',
    // Nearly every session is a training, and a month of them in red would shout.
    training: '#F2EBDD',
    seminar: '#E3E4F4',
    competition: '#F6E7C3',
    other: '#E2E6E7',
  },
};

export const DARK: Colors = {
  ground: '#171412',
  surface: '#221E1B',
  ink: '#F1EADF',
  muted: '#B3A899',
  rule: '#3B342E',
  outline: '#7D7266',
  wash: '#F1EADF14',
  scrim: '#000000A6',
  accent: '#F08A80',
  onAccent: '#24100E',
  good: '#8CCBA2',
  caution: '#E3B75C',
  training: '#F08A80',
  seminar: '#AAB4F5',
  competition: '#E3B75C',
  other: '#AFBDC7',
  soft: {
    ink: '#322C27',
    muted: '#322C27',
    accent: '#3F2421',
    onAccent: '#F08A80',
    good: '#203327',
    caution: '#392E17',
    training: '#2F2924',
    seminar: '#282A43',
    competition: '#392E17',
    other: '#292F33',
  },
};

export const FLOATING_SHADOW = '0 4px 16px rgba(23, 20, 18, 0.24)';
