// Measures run detection on real recordings: npm run validate:runs -- DATA_FOLDER
import { join } from 'node:path';
import { cross, least, sum } from 'd3-array';
import { analyzeRide, analyzeSingleRun } from '../src';
import { MIN_RUN_MS, MIN_VERTICAL_M } from '../src/runs/runRules';
import type { Tuning } from '../src/track/tuning';
import { cost, dayErrors, holdsRide, percent, sharedMs, summary } from './dayErrors';
import { backwards, DEGRADED, type Degrade } from './degrade';
import { readIndexed, type Reference } from './recordedDays';

const GRID: Tuning[] = cross([2, 4, 6], [5, 10, 15]).map(([smoothingFixes, gpsNoiseM]) => ({
  smoothingFixes,
  gpsNoiseM,
}));
const BACKWARDS_PIVOT_T = 4e12;

const folder = process.argv[2];
if (!folder) {
  console.error('usage: npm run validate:runs -- DATA_FOLDER   (with days/index.json and turns/index.json)');
  process.exit(2);
}
const days = readIndexed<Reference>(join(folder, 'days'));

function show(title: string, rows: [string, object][]): void {
  console.log(`\n${title}`);
  console.table(Object.fromEntries(rows));
}

/** How many of the days' lifts become runs when they are ridden downhill. */
function liftsTakenForRuns(degrade: Degrade): number {
  return sum(days, ({ samples, rides }) => {
    const { runs } = analyzeRide(backwards(degrade(samples), BACKWARDS_PIVOT_T));
    const reversed = rides.map(({ start, end }) => ({
      start: BACKWARDS_PIVOT_T - end,
      end: BACKWARDS_PIVOT_T - start,
    }));
    return reversed.filter((ride) => runs.some((run) => holdsRide(run, [ride]))).length;
  });
}

/** How many of the labelled lifts are lifts in the timeline for half of their time. */
function liftsFound(degrade: Degrade): number {
  return sum(days, ({ samples, rides }) => {
    const lifts = analyzeRide(degrade(samples)).segments.filter(({ kind }) => kind === 'lift');
    return rides.filter((ride) => 2 * sum(lifts, (lift) => sharedMs(lift, ride)) >= ride.end - ride.start).length;
  });
}

function figuresWith(ways: Degrade[]): object {
  const liftCount = ways.length * sum(days, ({ rides }) => rides.length);
  return {
    ...summary(cross(ways, days, (degrade, day) => dayErrors(day, analyzeRide(degrade(day.samples)).runs))),
    'lifts found': `${sum(ways, liftsFound)}/${liftCount}`,
    'lifts reversed': `${sum(ways, liftsTakenForRuns)}/${liftCount}`,
  };
}

const errorsByTuning = GRID.map((tuning) =>
  days.map((day) => dayErrors(day, analyzeRide(day.samples, { tuning }).runs)),
);
const leftOut = days.map((day, out) => {
  const best = least(errorsByTuning, (errors) => cost(errors.filter((_, i) => i !== out))) ?? [];
  return { day, tuning: GRID[errorsByTuning.indexOf(best)], errors: best[out] };
});

show(
  'Each day: with the shipped parameters, and with those chosen on the other days',
  leftOut.map(({ day, tuning, errors }) => {
    const plain = dayErrors(day, analyzeRide(day.samples).runs);
    return [
      day.file,
      {
        found: `${plain.found}/${plain.descents}`,
        vertical: percent(plain.vertical),
        distance: percent(plain.distance),
        chosen: Object.values(tuning).join(', '),
        'vertical, left out': percent(errors.vertical),
      },
    ];
  }),
);

show('All days', [
  ['leaving one day out', summary(leftOut.map(({ errors }) => errors))],
  ...Object.entries(DEGRADED).map(([name, ways]): [string, object] => [name, figuresWith([ways].flat())]),
]);

// A clip counts when it passes the minimums as a whole. Without its motion it is as a GPX file would have it.
const clips = readIndexed(join(folder, 'turns')).filter(({ samples }) => {
  const whole = analyzeSingleRun(samples);
  return whole && whole.verticalM >= MIN_VERTICAL_M && whole.endedAt - whole.startedAt >= MIN_RUN_MS;
});
show(
  'Clips of 30 s and 30 m or more',
  [true, false].map((hasMotion) => {
    const outputs = clips.map(({ samples }) =>
      analyzeRide(hasMotion ? samples : { ...samples, motion: new Float64Array() }),
    );
    return [
      hasMotion ? 'with motion' : 'without motion',
      {
        'one run': `${outputs.filter(({ runs }) => runs.length === 1).length}/${clips.length}`,
        'with a ride': outputs.filter(({ segments }) =>
          segments.some(({ kind }) => kind === 'lift' || kind === 'vehicle'),
        ).length,
      },
    ];
  }),
);
