import { median } from 'd3-array';
import { describe, expect, test } from 'vitest';
import { matchedRun } from '../../validation/rideChanges';
import { FAULTS } from '../simulator';

function medians(habits, setup) {
  const { hits } = matchedRun({ seed: 51, segments: [{ kind: 'descent', turns: 30, ...habits }], ...setup }).match;
  return (measure) => ({
    found: median(hits, ({ found }) => found.shape[measure]),
    known: median(hits, ({ known }) => known.shape[measure]),
  });
}

describe.each([
  ['a thigh pocket', {}],
  ['a chest pocket', { phone: { pocket: 'chest' } }],
  ['a loose pocket at 10 Hz', { phone: { vibration: 3 }, sensors: { rateHz: 10 } }],
])('from %s', (_, setup) => {
  const clean = medians({}, setup);

  test.each([
    ['radiusM', 1.5],
    ['angleDeg', 6],
    ['speedMps', 0.5],
    ['loadCentre', 0.02],
    ['buildMs', 80],
    ['hold', 0.05],
    ['deadMs', 100],
  ])('%s is within %d of the truth', (measure, tolerance) => {
    const { found, known } = clean(measure);
    expect(Math.abs(found - known)).toBeLessThanOrEqual(tolerance);
  });

  test.each([
    ['deadTime', 'deadMs'],
    ['lateLoad', 'buildMs'],
    ['loadNotHeld', 'hold'],
    ['unfinished', 'angleDeg'],
  ])('%s moves %s the way it truly does, by a third as much or more', (fault, measure) => {
    const faulty = medians(FAULTS[fault], setup)(measure);
    const share = (faulty.found - clean(measure).found) / (faulty.known - clean(measure).known);
    expect(share).toBeGreaterThan(1 / 3);
    expect(share).toBeLessThan(1.2);
  });
});

test('a late load moves the centre of the load later, in a snug pocket', () => {
  expect(medians(FAULTS.lateLoad, {})('loadCentre').found).toBeGreaterThan(medians({}, {})('loadCentre').found + 0.03);
});

test('there is no dead time after the last turn, nor before a stop', () => {
  const turning = { kind: 'descent', turns: 10 };
  const { turns } = matchedRun({ seed: 52, segments: [turning, { kind: 'rest', durationS: 5 }, turning] });
  expect(turns.filter(({ shape }) => shape.deadMs === null).map(({ index }) => index)).toEqual([9, 19]);
});
