/** Drawn over map tiles, which may be snow or forest in either theme, so these never change. */
export const MAP_INK = {
  route: '#FFD600',
  ownRoute: '#4DB8FF',
  /** A route that is not the subject. */
  faded: '#C9D1DA',
  casing: '#111111',
  ring: '#FFFFFF',
  start: '#34D399',
} as const;

/** What stands in for tiles. */
export const MAP_GROUND = {
  light: { ground: '#EEF2F6', grid: '#DFE5EC', ink: '#525C68' },
  dark: { ground: '#14181D', grid: '#20262D', ink: '#9AA5B1' },
} as const;

// Pale enough to carry a number in the casing's colour. Orange is kept for the best 8 turns.
const RUN_COLORS = ['#4DB8FF', '#FFD600', '#FF8FC7', '#4ADE80', '#B9A2FF', '#5EEAD4', '#FF8585', '#C6E84A'] as const;

/** The colour of a day's nth run, counted from 1. */
export function runColor(numberInDay: number): string {
  return RUN_COLORS[(numberInDay - 1) % RUN_COLORS.length];
}
