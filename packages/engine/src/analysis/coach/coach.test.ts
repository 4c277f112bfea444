import { range } from 'd3-array';
import { randomLcg, randomNormal } from 'd3-random';
import { describe, expect, test } from 'vitest';
import { paperRun, paperTurns, withShape } from '../../../../../tests/support/paperRuns';
import { focusWorth, followFocus, onSnowboard, readHabits } from '.';

/** A run of 20 sound turns, but for `shape`. */
function runWith(shape = {}, peaksG = [0.6, 0.6], turnCount = 20) {
  const turns = paperTurns(range(turnCount).map((turn) => peaksG[turn % peaksG.length]));
  return paperRun(turns.map((turn) => withShape(turn, typeof shape === 'function' ? shape() : shape)));
}

const withDeadTime = (deadMs, chosenFocus = null) => ({ habits: readHabits(runWith({ deadMs })), chosenFocus });

describe('the focus of one run', () => {
  test('is the cause, and not its symptoms', () => {
    expect(readHabits(runWith({ loadCentre: 0.56, hold: 0.52, deadMs: 900 })).focus).toBe('early');
    expect(readHabits(runWith({ hold: 0.52, deadMs: 900 })).focus).toBe('hold');
    expect(readHabits(runWith({ hold: 0.575, deadMs: 1500 })).focus).toBe('link');
  });

  test('is not set by one long traverse', () => {
    const deadTimes = [5000, ...Array(19).fill(330)];
    expect(readHabits(runWith(() => ({ deadMs: deadTimes.pop() })))).toMatchObject({
      focus: null,
      noFocusReason: 'unclear',
    });
  });

  test('never asks for finished turns on a cat track', () => {
    const run = runWith({ angleDeg: 25 });
    expect([readHabits(run).focus, readHabits({ ...run, verticalM: 0.05 * run.distanceM }).focus]).toEqual([
      'finish',
      null,
    ]);
  });

  test('allows a board’s edges to differ more than two skis', () => {
    const [slight, marked] = [0.5, 0.4].map((rightG) => readHabits(runWith({}, [0.6, rightG])));
    expect(slight).toMatchObject({ focus: 'weakSide', strongerSide: 'left' });
    expect([onSnowboard(slight).focus, onSnowboard(marked).focus]).toEqual([null, 'weakSide']);
  });

  test.each([
    ['sound', runWith(), {}],
    ['fewTurns', runWith({}, [0.6], 5), {}],
    ['longTurns', runWith({}, [0.6], 2), { skippedTurns: { tooLong: 5, tooShort: 0, tooGentle: 0 } }],
    ['handled', runWith({ deadMs: 900 }), { handledMs: 15_000 }],
    ['noMotion', paperRun([]), { noGRankReason: 'noMotion' }],
    ['noShape', paperRun(paperTurns(Array(10).fill(0.6))), {}],
  ])('is missing for a stated reason: %s', (noFocusReason, run, quality) => {
    expect(readHabits({ ...run, quality: { ...run.quality, ...quality } })).toMatchObject({
      focus: null,
      noFocusReason,
    });
  });

  test('is worth what the run would score with it met, and nothing where the formula cannot see it', () => {
    // Turns of 80 and 60 score 70 - 1.4, and all of 80 would score 80.
    const { turns } = runWith({}, [0.85, 0.5]);
    expect(focusWorth(turns, { focus: 'weakSide', weakSide: 'right' })).toBe(11.4);
    expect(focusWorth(turns, { focus: 'weakSide', weakSide: 'left' })).toBeNull();
    expect(focusWorth(turns, { focus: 'link', weakSide: 'right' })).toBeNull();
  });
});

describe('across runs', () => {
  test('the focus is held and reported on, though another fault appears', () => {
    const later = { habits: readHabits(runWith({ deadMs: 800, loadCentre: 0.58 })), chosenFocus: null };
    expect(followFocus([withDeadTime(900), later]).held).toMatchObject({
      focus: 'link',
      from: 900,
      now: 800,
      trend: 'unclear',
    });
  });

  test('a focus that is met gives way to the next', () => {
    const linked = { habits: readHabits(runWith({ angleDeg: 30 })), chosenFocus: null };
    expect(followFocus([withDeadTime(1200), linked]).held.focus).toBe('link');
    expect(followFocus([withDeadTime(1200), linked, linked])).toMatchObject({
      ended: { focus: 'link', from: 1200, now: 330, trend: 'better' },
      held: { focus: 'finish', trend: 'new' },
    });
  });

  test('one bad run among good ones is dropped again with no claim of success', () => {
    const runs = [330, 330, 330, 900, 330, 330, 330].map((deadMs) => withDeadTime(deadMs));
    expect(followFocus(runs)).toMatchObject({ held: null, ended: { focus: 'link', trend: 'unclear' } });
  });

  test('the rider’s choice replaces the coach’s, and stays though it is sound', () => {
    const runs = [withDeadTime(900), withDeadTime(900, 'hold'), ...range(5).map(() => withDeadTime(900))];
    expect(followFocus(runs).held).toMatchObject({ focus: 'hold', isChosen: true });
  });

  test('a run that cannot be read keeps the focus, and reports nothing', () => {
    const unread = { habits: readHabits(paperRun([])), chosenFocus: null };
    expect(followFocus([withDeadTime(900), unread]).held).toMatchObject({ focus: 'link', now: null });
  });

  /** The share of riders who are told at any time in 12 runs that the focus worked. Runs differ by 25 %, turns by 50 %. */
  function shareToldBetter(deadMsOfRun) {
    const normal = randomNormal.source(randomLcg(7))();
    const told = range(100).filter(() => {
      const runs = range(12).map((run) => {
        const deadMs = deadMsOfRun(run) * Math.exp(0.25 * normal());
        return { habits: readHabits(runWith(() => ({ deadMs: deadMs * (1 + 0.5 * normal()) }))), chosenFocus: null };
      });
      return runs.some((_, last) => {
        const { held, ended } = followFocus(runs.slice(0, last + 1));
        return (ended ?? held)?.trend === 'better';
      });
    });
    return told.length / 100;
  }

  test.each([500, 900])(
    'with dead time unchanged at %d ms, at most 1 rider in 10 is ever told that it worked',
    (deadMs) => {
      expect(shareToldBetter(() => deadMs)).toBeLessThanOrEqual(0.1);
    },
  );

  test('most riders who go from 0.9 to 0.35 s are told that it worked', () => {
    expect(shareToldBetter((run) => (run < 4 ? 900 : 350))).toBeGreaterThan(0.7);
  });
});
