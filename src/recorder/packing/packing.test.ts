import { MOTION_QUAT, MOTION_STRIDE, type RideSamples } from '@ski/engine';
import { deflateSync } from 'fflate';
import { expect, test } from 'vitest';
import { packCompactly, unpackCompactly } from './compactSamples';
import { packExactly, unpackExactly } from './exactSamples';
import { thinMotion } from './thinMotion';

const T = 1_736_931_600_000;
const UNKNOWN = { altM: null, hAccM: null, vAccM: null, speedMs: null, courseDeg: null };
const samples: RideSamples = {
  fixes: [
    { t: T, lat: -45.0312345, lon: 179.9999999, altM: 0, hAccM: 4.5, vAccM: 3, speedMs: 0, courseDeg: 359.9 },
    { t: T + 1000, lat: -45.03, lon: -179.9999999, ...UNKNOWN, mocked: true },
  ],
  pressure: [{ t: T, pressureHpa: 741.234 }],
  motion: Float64Array.from(
    [
      [T, -78.5, 0, 9.75, 0.25, -30, 0, 0.5, -0.5, 0.5, 0.5],
      [T + 100, 1, 2, 3, ...Array(7).fill(NaN)],
    ].flat(),
  ),
};
const NOTHING: RideSamples = { fixes: [], pressure: [], motion: new Float64Array() };

test.each([samples, NOTHING])('both formats keep zeros, unknowns and extremes apart: case %#', (each) => {
  expect(unpackExactly(packExactly(each))).toEqual(each);
  expect(unpackCompactly(packCompactly(each))).toEqual(each);
});

test('a journal entry can be read from any offset of a buffer', () => {
  const shifted = Uint8Array.from([0, ...packExactly(samples)]).subarray(1);
  expect(unpackExactly(shifted)).toEqual(samples);
});

test('samples in a later format are refused, not misread', () => {
  expect(() => unpackCompactly(deflateSync(Uint8Array.of(2, 0, 0, 0)))).toThrow('format 2');
});

test('an attitude that flips its sign is not averaged away', () => {
  const row = (t, sign) => [t, 0, 0, 9.8, 0, 0, 0, 0.6 * sign, 0, 0, 0.8 * sign];
  const thinned = thinMotion(Float64Array.from([...row(T, 1), ...row(T + 20, -1)]));
  expect(thinned).toHaveLength(MOTION_STRIDE);
  expect([thinned[0], ...thinned.subarray(MOTION_QUAT)]).toEqual([T + 10, 0.6, 0, 0, 0.8]);
});
