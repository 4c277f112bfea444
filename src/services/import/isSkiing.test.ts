import type { ScoredRun, Segment } from '@ski/engine';
import { expect, test } from 'vitest';
import { gapOver } from '../../db/segmentOverlay';
import { isSkiing } from './isSkiing';

const JANUARY = { t: Date.UTC(2025, 0, 15), lat: 47 };

function segment(kind: Segment['kind'], durationS: number, verticalM: number, distanceM: number): Segment {
  return { ...gapOver({ startedAt: 0, endedAt: durationS * 1000 }), kind, verticalM, distanceM };
}

const chair = segment('lift', 300, 300, 900);
const practice = segment('practice', 600, 40, 500);
const dip = segment('run', 45, 32, 220);

test.each([
  ['a chair and some practice', [chair, practice], true],
  ['the same, with two hours of driving', [chair, practice, segment('vehicle', 7200, 0, 150_000)], true],
  ['a walk whose heights wander', [segment('lift', 30, 16, 47), practice], false],
  ['a walk whose heights leap', [segment('lift', 25, 76, 62), practice], false],
  ['one short descent', [dip], true],
  ['the same, within an hour of driving', [dip, segment('vehicle', 3600, 0, 70_000)], false],
])('tells whether it is skiing: %s', (_, segments, expected) => {
  const runs = segments.filter(({ kind }) => kind === 'run').map((run) => ({ ...run, maxSpeedMs: 7 }));
  expect(isSkiing({ segments, runs: runs as unknown as ScoredRun[] }, JANUARY)).toBe(expected);
});
