import { range } from 'd3-array';
import { expect, test } from 'vitest';
import { MOTION_GYRO, MOTION_STRIDE, thinMotion } from '../src';

const T = 1_736_931_600_000;

function steadyRows(timesMs: number[], signAt: (row: number) => number = () => 1) {
  const rows = timesMs.map((ms, row) => [T + ms, 1, 2, 9, 0, 0, 0, 0.6 * signAt(row), 0, 0, 0.8 * signAt(row)]);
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

test('motion with no rotation rate or attitude keeps a measured row in each tenth of a second', () => {
  const motion = steadyRows(range(10, 300, 20)).map((value, i) => (i % MOTION_STRIDE < MOTION_GYRO ? value : NaN));
  expect(timesOf(thinMotion(motion))).toEqual([10, 110, 210]);
});
