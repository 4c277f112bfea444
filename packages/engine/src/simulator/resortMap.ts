// The made-up pistes and lifts of Demo Mountain. Every lift starts at the base, and every piste ends there.
import type { Difficulty, LonLat, MountainMap } from '../map/mountain';
import { toLatLon } from './positionSensors';
import { BASE, SUMMIT } from './resort';
import type { Place } from './script';

interface PistePlan {
  name: string;
  difficulty: Difficulty;
  /** How far the piste bows away from the lift line, east being positive. */
  bowM: number;
  /** How far it snakes about that bow, and in how many bends. */
  snakeM: number;
  bends: number;
}

export interface Peak {
  top: Place;
  liftName: string;
  liftType: 'gondola' | 'chair';
  pistes: PistePlan[];
}

export const PEAKS: readonly Peak[] = [
  {
    top: { eastM: 0, northM: 0, upM: 0 },
    liftName: 'Summit Gondola',
    liftType: 'gondola',
    pistes: [
      { name: 'Ibex', difficulty: 'advanced', bowM: -170, snakeM: 50, bends: 3 },
      { name: 'Glacier Run', difficulty: 'intermediate', bowM: 230, snakeM: -80, bends: 3 },
    ],
  },
  {
    top: { eastM: 850, northM: -450, upM: -100 },
    liftName: 'Sunrise Chair',
    liftType: 'chair',
    pistes: [
      { name: 'Chamois', difficulty: 'intermediate', bowM: 110, snakeM: 50, bends: 2 },
      { name: 'Larch Meadow', difficulty: 'easy', bowM: 360, snakeM: 70, bends: 3 },
    ],
  },
  {
    top: { eastM: -600, northM: -650, upM: -150 },
    liftName: 'Marmot Chair',
    liftType: 'chair',
    pistes: [
      { name: 'Marmot Trail', difficulty: 'easy', bowM: -340, snakeM: -60, bends: 3 },
      { name: 'Gentian', difficulty: 'intermediate', bowM: -100, snakeM: -50, bends: 2 },
    ],
  },
];

const ROUTE_PLACES = 8;

/** From the first place below the top down to the base. */
export function pisteRoute(top: Place, { bowM, snakeM, bends }: PistePlan): Place[] {
  return Array.from({ length: ROUTE_PLACES }, (_, index) => {
    const share = (index + 1) / ROUTE_PLACES;
    const asideM = bowM * Math.sin(Math.PI * share) + snakeM * Math.sin(bends * Math.PI * share);
    return {
      eastM: top.eastM + (BASE.eastM - top.eastM) * share + asideM,
      northM: top.northM + (BASE.northM - top.northM) * share,
      upM: top.upM + (BASE.upM - top.upM) * share,
    };
  });
}

function toLine(places: Place[]): LonLat[] {
  return places.map(({ eastM, northM }) => {
    const { lat, lon } = toLatLon(SUMMIT, eastM, northM);
    return [lon, lat];
  });
}

export const SIMULATED_MAP: MountainMap = {
  pistes: PEAKS.flatMap(({ top, pistes }) =>
    pistes.map((plan) => ({
      id: `demo:${plan.name}`,
      name: plan.name,
      difficulty: plan.difficulty,
      convention: 'europe',
      isArea: false,
      lines: [toLine([top, ...pisteRoute(top, plan)])],
    })),
  ),
  lifts: PEAKS.map(({ top, liftName, liftType }) => ({
    id: `demo:${liftName}`,
    name: liftName,
    kind: liftType === 'chair' ? 'chair_lift' : liftType,
    line: toLine([BASE, top]),
  })),
};
