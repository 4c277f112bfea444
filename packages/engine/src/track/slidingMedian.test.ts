import { median } from 'd3-array';
import { array, assert, integer, option, property } from 'fast-check';
import { expect, it } from 'vitest';
import { SlidingMedian } from './slidingMedian';

it('gives the median of the latest five values, and null while one of them is unknown', () => {
  const holds = property(array(option(integer({ min: -4, max: 4 }), { freq: 20 }), { minLength: 30 }), (values) => {
    const sliding = new SlidingMedian(5);
    values.forEach((value, i) => {
      const latest = values.slice(Math.max(0, i - 4), i + 1);
      expect(sliding.next(value)).toBe(latest.length < 5 || latest.includes(null) ? null : median(latest));
    });
  });
  assert(holds, { seed: 1 });
});
