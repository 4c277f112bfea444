import { describe, expect, test } from 'vitest';
import { analyzeRide, analyzeSingleRun } from '..';
import { simulateRide } from '../simulator';

const STRAIGHT = { kind: 'descent', turns: 0, durationS: 40 };
const TURNING = { kind: 'descent', turns: 14 };
const HANDLINGS = ['shake', 'twist'].flatMap((kind) => [0.3, 0.7, 1.2, 2].map((rateHz) => ({ kind, rateHz })));

describe.each([50, 10])('at %i Hz', (rateHz) => {
  const simulate = (segments, phone = {}) => simulateRide({ seed: 21, segments, phone, sensors: { rateHz } });

  test.each([
    ['walking', [{ kind: 'walk', durationS: 60 }]],
    ['skating', [{ kind: 'skate', durationS: 60 }]],
    ['standing about', [{ kind: 'rest', durationS: 60 }]],
    ['a chair that stops and swings', [{ kind: 'lift', durationS: 60, stopS: 90 }]],
    ['a fall', [STRAIGHT, { kind: 'fall' }, STRAIGHT]],
    ['a spin', [STRAIGHT, { kind: 'spin' }, STRAIGHT]],
  ])('%s gives no turns', (_, segments) => {
    expect(analyzeSingleRun(simulate(segments).samples).turns).toEqual([]);
  });

  test('pushing off into a straight descent, and stopping, give no turns', () => {
    const turnsOf = (seed) =>
      analyzeRide(simulateRide({ seed, segments: [STRAIGHT], sensors: { rateHz } }).samples).runs[0].turns;
    expect([1, 2, 3, 4, 5, 6].flatMap(turnsOf)).toEqual([]);
  });

  test.each(HANDLINGS)('a $kind at $rateHz Hz during a straight descent gives no turns and no G-Rank', (handling) => {
    const { runs } = analyzeRide(simulate([{ ...STRAIGHT, durationS: 60, handling }]).samples);
    expect(runs).toMatchObject([{ turns: [], gRank: null }]);
  });

  test.each([
    ['a fall', { kind: 'fall' }],
    ['a spin', { kind: 'spin' }],
    ['skating across a flat', { kind: 'skate', durationS: 20 }],
    ['a double spin', { kind: 'spin', rotations: 2 }],
    ['shaking', { ...STRAIGHT, durationS: 10, handling: { kind: 'shake', rateHz: 0.7 } }],
    ['twisting', { ...STRAIGHT, durationS: 10, handling: { kind: 'twist' } }],
  ])('%s between real turns adds none, and costs at most the two beside it', (_, interlude) => {
    const { samples, truth } = simulate([TURNING, interlude, TURNING]);
    const { turns } = analyzeSingleRun(samples);
    const { startT, endT } = truth.segments[1];
    expect(turns.filter((turn) => turn.startT > startT - 300 && turn.endT < endT + 300)).toEqual([]);
    expect(turns.length).toBeGreaterThanOrEqual(26);
  });

  test('without GPS, a fall is no turn, but a turn in which the phone slips over is one', () => {
    const turnsOf = ({ samples }) => analyzeSingleRun({ ...samples, fixes: [] }).turns;
    expect(turnsOf(simulate([STRAIGHT, { kind: 'fall' }, STRAIGHT]))).toEqual([]);
    expect(turnsOf(simulate([TURNING], { slipAtS: 20 }))).toHaveLength(TURNING.turns);
  });

  test('a loose pocket does not raise the G-Rank of the same ride by more than 5', () => {
    const gRankWith = (vibration) =>
      analyzeSingleRun(simulate([{ kind: 'descent', turns: 40 }], { vibration }).samples).gRank;
    expect(gRankWith(3) - gRankWith(1)).toBeLessThanOrEqual(5);
  });
});
