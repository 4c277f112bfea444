import { expect, test } from 'vitest';
import type { RunPiste } from './mountain';
import { pisteDuring, titlePistes } from './runPistes';

/** One after another, at a metre a millisecond. */
function ridden(...parts: [name: string | null, distanceM: number][]): RunPiste[] {
  let endT = 0;
  return parts.map(([name, distanceM]) => ({
    name,
    distanceM,
    difficulty: null,
    convention: 'europe',
    ids: [],
    startT: endT,
    endT: (endT += distanceM),
  }));
}

test.each([
  ['its two longest pistes, in riding order', ridden(['A', 200], ['B', 300], ['C', 500]), ['B', 'C']],
  ['one piste, however it is spelt', ridden(['Top-Run', 300], [null, 400], ['Top Run', 300]), ['Top-Run']],
  ['no piste that it only touched', ridden(['A', 90], ['B', 900]), ['B']],
  ['nothing, if it was mostly off named pistes', ridden(['A', 200], [null, 800]), []],
])('a run is called after %s', (_, pistes, names) => {
  expect(titlePistes(pistes, 1000)).toEqual(names);
});

test('a span is on the piste that holds most of it, and on none if it is mostly off piste', () => {
  const pistes = ridden(['A', 100], ['B', 100]);
  expect([pisteDuring(pistes, 80, 130)?.name, pisteDuring(pistes, 190, 240)]).toEqual(['B', null]);
});
