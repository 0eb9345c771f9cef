/** Each stands out from both the light and the dark ground. */
export const GROUP_COLORS = {
  blue: '#3F7CAC',
  green: '#2C7A4B',
  yellow: '#C98A12',
  red: '#B5343A',
  purple: '#7B4BAE',
  teal: '#1F8A8A',
  orange: '#D9631E',
  pink: '#C2528B',
  brown: '#85603F',
  grey: '#6E7781',
} as const;

/** The first of the least used, so that groups differ without anyone choosing. */
export function nextGroupColor(groups: readonly { color: string }[]): string {
  const uses = (color: string): number => groups.filter((group) => group.color === color).length;
  return Object.values<string>(GROUP_COLORS).reduce((best, color) => (uses(color) < uses(best) ? color : best));
}
