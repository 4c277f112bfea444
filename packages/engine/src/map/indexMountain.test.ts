import { describe, expect, test } from 'vitest';
import { analyzeRide, type TrackPoint } from '../index';
import { SIMULATED_MAP, simulateDay } from '../simulator';
import { METRES_PER_DEG } from '../track/geo';
import { indexMountain } from './indexMountain';
import type { LonLat, Piste } from './mountain';

/** Metres east and north, at the equator. */
type Spot = [number, number];
const toLine = (spots: Spot[]) => spots.map(([east, north]): LonLat => [east / METRES_PER_DEG, north / METRES_PER_DEG]);

function piste(id: string, spots: Spot[], more: Partial<Piste> = {}): Piste {
  return { id, name: id, difficulty: 'easy', convention: 'europe', isArea: false, lines: [toLine(spots)], ...more };
}

/** A point every 10 m and every second, swinging 8 m to each side. */
function ride(...spots: Spot[]): TrackPoint[] {
  const places = spots.slice(1).flatMap(([east, north], leg) => {
    const [fromEast, fromNorth] = spots[leg];
    const steps = Math.round(Math.hypot(east - fromEast, north - fromNorth) / 10);
    return Array.from({ length: steps }, (_, i): Spot => [
      fromEast + ((east - fromEast) * i) / steps + 8 * Math.sin(i),
      fromNorth + ((north - fromNorth) * i) / steps,
    ]);
  });
  return toLine(places).map(([lon, lat], i) => ({ t: i * 1000, lat, lon, altM: 0, hAccM: 5, speedMs: 10 }));
}

const along = (pistes: Piste[], points: TrackPoint[]) => indexMountain({ pistes, lifts: [] }).pistesAlong(points);
const names = (pistes: Piste[], points: TrackPoint[]) => along(pistes, points).map(({ name }) => name);
const south = (east: number, from: number, to: number): Spot[] => [
  [east, -from],
  [east, -to],
];
const box = (west: number, east: number): Spot[] => [
  [west, 0],
  [east, 0],
  [east, -1000],
  [west, -1000],
  [west, 0],
];
const STRAIGHT = ride(...south(0, 0, 1000));

describe('the pistes of a run', () => {
  test('come in riding order, and the features of one name are one piste', () => {
    const pistes = [
      piste('Lower', south(0, 600, 1000), { difficulty: 'advanced' }),
      piste('b', south(0, 300, 600), { name: 'Upper' }),
      piste('a', south(0, 0, 300), { name: 'Upper' }),
    ];
    const [upper, lower, ...others] = along(pistes, STRAIGHT);
    expect([upper, lower, others]).toMatchObject([{ name: 'Upper', ids: ['a', 'b'] }, { difficulty: 'advanced' }, []]);
    expect(lower.startT).toBe(upper.endT);
    expect(Math.abs(upper.endT - 60_000)).toBeLessThan(4000);
  });

  test('leave out one that was only crossed, even where nothing else is mapped', () => {
    const crossed = piste('Cat Track', [
      [-500, -450],
      [500, -550],
    ]);
    expect(names([crossed], STRAIGHT)).toEqual([]);
    expect(names([crossed, piste('Main', south(25, 0, 1000))], STRAIGHT)).toEqual(['Main']);
  });

  test('do not flicker between two that run side by side', () => {
    expect(names([piste('West', south(-18, 0, 1000)), piste('East', south(22, 0, 1000))], STRAIGHT)).toEqual(['West']);
  });

  test('take a named line before the unnamed area around it, and the area where there is no line', () => {
    const area = piste('area', box(-100, 100), { name: null, isArea: true });
    expect(names([area, piste('Top', south(15, 0, 500))], STRAIGHT)).toEqual(['Top', null]);
  });

  test("leave out an area's hole", () => {
    const bowl = piste('Bowl', [], { isArea: true, lines: [toLine(box(-300, 300)), toLine(box(-100, 100))] });
    expect(names([bowl], STRAIGHT)).toEqual([]);
    expect(names([bowl], ride(...south(200, 0, 1000)))).toEqual(['Bowl']);
  });

  test('are none off the map, or with no points', () => {
    expect(names([piste('Far', south(200, 0, 1000))], STRAIGHT)).toEqual([]);
    expect(names([], [])).toEqual([]);
  });

  test.each(['beginner', 'expert'] as const)("are one of Demo Mountain's for each run of a simulated %s", (level) => {
    const { samples } = simulateDay({ runs: 3, rider: { level }, sensors: { rateHz: 10 } });
    const { runs } = analyzeRide(samples, { mountain: indexMountain(SIMULATED_MAP) });
    expect(runs.map((run) => run.pistes?.length)).toEqual([1, 1, 1]);
    for (const run of runs) expect(run.pistes![0].distanceM).toBeGreaterThan(0.75 * run.distanceM);
  });
});

test('lifts come nearest first, with how far off and how far along', () => {
  const lift = (id: string, spots: Spot[]) => ({ id, name: id, kind: 'chair_lift', line: toLine(spots) });
  const lifts = [
    lift('far', south(500, 0, 900)),
    lift('next', south(40, 0, 900)),
    lift('bent', [[300, 0], ...south(10, 0, 710)]),
  ];
  const near = indexMountain({ pistes: [], lifts }).liftsNear({ lon: 0, lat: -200 / METRES_PER_DEG }, 50);
  expect(near.map(({ lift, offM, alongM, lengthM }) => [lift.id, ...[offM, alongM, lengthM].map(Math.round)])).toEqual([
    ['bent', 10, 490, 1000],
    ['next', 40, 200, 900],
  ]);
});
