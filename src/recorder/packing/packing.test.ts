import { MOTION_STRIDE, type RideSamples } from '@ski/engine';
import { range } from 'd3-array';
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
      [T, -78.4, 0, 9.8, 0.25, -30, 0, 0.5, -0.5, 0.5, 0.5],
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

function steadyRows(timesMs: number[], signAt: (row: number) => number = () => 1) {
  const rows = timesMs.map((ms, row) => [T + ms, 1, 2, 9, 0, 0, 0.5, 0.6 * signAt(row), 0, 0, 0.8 * signAt(row)]);
  return Float64Array.from(rows.flat());
}
const timesOf = (motion: Float64Array) => [...motion.filter((_, i) => i % MOTION_STRIDE === 0)].map((t) => t - T);

test('thinning keeps a steady reading, though the attitude flips its sign', () => {
  const thinned = thinMotion(steadyRows(range(0, 201, 20), (row) => (row % 2 ? -1 : 1)));
  const expected = steadyRows(range(0, 201, 50));
  expect(timesOf(thinned)).toEqual(timesOf(expected));
  thinned.forEach((value, i) => expect(Math.abs(value)).toBeCloseTo(expected[i], 6));
});

test('thinning leaves a gap as a gap, and slow motion as it is', () => {
  const thinned = thinMotion(steadyRows([...range(0, 101, 20), ...range(1003, 1400, 100), 5000]));
  expect(timesOf(thinned)).toEqual([0, 50, 100, 1003, 1103, 1203, 1303, 5000]);
});
