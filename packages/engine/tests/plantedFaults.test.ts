import { range } from 'd3-array';
import { expect, test } from 'vitest';
import type { Fault } from '../src/simulator';
import { FOCUS_OF_FAULT, habitsWith } from '../validation/plantedFaults';

const ridesWithFocus = (fault: Fault | null, focus: string | null) =>
  range(1, 11).filter((seed) => habitsWith(fault, seed).focus === focus).length;

test.each(Object.entries(FOCUS_OF_FAULT))('%s is the focus of 9 rides in 10, as %s', (fault, focus) => {
  expect(ridesWithFocus(fault as Fault, focus)).toBeGreaterThanOrEqual(9);
});

test('9 clean rides in 10 get no focus', () => {
  expect(ridesWithFocus(null, null)).toBeGreaterThanOrEqual(9);
});
