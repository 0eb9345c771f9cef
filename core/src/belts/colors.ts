/** The colours that belts are dyed in, which the rank editor offers. */
export const BELT_COLORS = {
  white: '#F5F3EE',
  grey: '#8C9096',
  yellow: '#F2C318',
  orange: '#EE7A1A',
  green: '#2B8A47',
  blue: '#1F56B5',
  purple: '#66329B',
  brown: '#6B4226',
  red: '#C1272D',
  black: '#1A1A1A',
} as const;

export type BeltColor = keyof typeof BELT_COLORS;
