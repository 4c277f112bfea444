import { analyzeRide, thinMotion, type RideSamples } from '@ski/engine';
import { simulateRide } from '@ski/engine/simulator';
import { mean } from 'd3-array';
import { deflateSync } from 'fflate';
import { expect, test } from 'vitest';
import { packCompactly, unpackCompactly } from './compactSamples';
import { packExactly, unpackExactly } from './exactSamples';
import { fromJsonColumns, toJsonColumns } from './jsonColumns';

const T = 1_736_931_600_000;
const UNKNOWN = { altM: null, hAccM: null, vAccM: null, speedMs: null, courseDeg: null };
const samples: RideSamples = {
  fixes: [
    {
      t: T,
      lat: -45.0312345,
      lon: 179.9999999,
      altM: 0,
      hAccM: 4.5,
      vAccM: 3,
      speedMs: 0,
      courseDeg: 359.9,
      resumed: true,
    },
    { t: T + 1000, lat: -45.03, lon: -179.9999999, ...UNKNOWN, mocked: true },
  ],
  pressure: [{ t: T, pressureHpa: 741.234 }],
  motion: Float64Array.from(
    [
      [T, -78.4, 0, 9.8, 0.25, -30, 0, 0.5, -0.5, 0.5, 0.5],
      [T + 100, 1, 2, 3, NaN, NaN, NaN, 1, 0, 0, 0],
    ].flat(),
  ),
};
const NOTHING: RideSamples = { fixes: [], pressure: [], motion: new Float64Array() };

test.each([samples, NOTHING])('both formats keep zeros, unknowns and extremes apart: case %#', (each) => {
  expect(unpackExactly(packExactly([each]))).toEqual(each);
  expect(unpackCompactly(packCompactly(each))).toEqual(each);
});

test('a journal entry can be read from any offset of a buffer', () => {
  const shifted = Uint8Array.from([0, ...packExactly([samples])]).subarray(1);
  expect(unpackExactly(shifted)).toEqual(samples);
});

test('samples in a later format are refused, not misread', () => {
  expect(() => unpackCompactly(deflateSync(Uint8Array.of(2, 0, 0, 0)))).toThrow('format 2');
});

test.each([
  [true, 50],
  [true, 25],
  [false, 50],
  [false, 25],
])('a violently shaken phone keeps its turns when packed: attitude %s, %i Hz', (hasAttitude, rateHz) => {
  const { samples: ridden } = simulateRide({
    startT: T + 63,
    segments: [{ kind: 'descent', level: 'expert', durationS: 60 }],
    phone: { vibration: 3 },
    sensors: { hasAttitude, rateHz, jitterMs: 2 },
  });
  const [before, after] = [
    ridden,
    unpackCompactly(packCompactly({ ...ridden, motion: thinMotion(ridden.motion) })),
  ].map((each) => analyzeRide(each).runs[0]);
  const change = (figure: 'peakLatG' | 'startT') =>
    mean(before.turns, (turn, i) => Math.abs(turn[figure] - after.turns[i][figure]));
  expect(after.turnCount).toBe(before.turnCount);
  expect(change('peakLatG')).toBeLessThan(0.001);
  expect(change('startT')).toBeLessThan(2);
  expect(Math.abs(after.gRank! - before.gRank!)).toBeLessThanOrEqual(0.5);
});

test.each([
  [[]],
  [
    [
      { t: 1, side: 'left', shape: { radiusM: null }, loads: [1, 2] },
      { t: 2, side: 'right', shape: { radiusM: 3 }, loads: [] },
    ],
  ],
  [[{ t: 1, shape: { radiusM: 3 } }, { t: 2 }]],
  [
    [
      { t: 1, shape: { radiusM: 3 } },
      { t: 2, shape: null },
    ],
  ],
])('a list of objects comes back from its columns, and from plain JSON: case %#', (objects) => {
  expect(fromJsonColumns(toJsonColumns(objects))).toStrictEqual(objects);
  expect(fromJsonColumns(JSON.stringify(objects))).toStrictEqual(objects);
});
