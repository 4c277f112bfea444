import type { PisteColor } from '../services/map/pisteColors';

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

export interface MountainColors {
  lift: string;
  pistes: Record<PisteColor, string>;
}

/** What stands in for tiles, and the mountain under the routes. On a dark ground a black piste is drawn pale. */
export const MAP_GROUND = {
  light: {
    ground: '#EEF2F6',
    grid: '#E3E8EF',
    ink: '#525C68',
    lift: '#6B4E8F',
    pistes: { green: '#2E9E4F', blue: '#2F74D0', red: '#D63C3C', black: '#22262B', amber: '#B8860B', grey: '#8892A0' },
  },
  dark: {
    ground: '#14181D',
    grid: '#1C2228',
    ink: '#9AA5B1',
    lift: '#A48CC7',
    pistes: { green: '#2F9250', blue: '#3D76C4', red: '#C24A4A', black: '#A3ABB5', amber: '#A38026', grey: '#6B7683' },
  },
} as const;

// Pale enough to carry a number in the casing's colour. Orange is kept for the best 8 turns.
const RUN_COLORS = ['#4DB8FF', '#FFD600', '#FF8FC7', '#4ADE80', '#B9A2FF', '#5EEAD4', '#FF8585', '#C6E84A'] as const;

/** The colour of a day's nth run, counted from 1. */
export function runColor(numberInDay: number): string {
  return RUN_COLORS[(numberInDay - 1) % RUN_COLORS.length];
}
