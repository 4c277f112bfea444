// Measures turn detection on labelled clips: npm run validate:turns -- DATA_FOLDER
import { join } from 'node:path';
import { greatest, median, min, rollup, sum } from 'd3-array';
import { analyzeSingleRun, type RideSamples, type ScoredRun, type TurnSide } from '../src';
import { findRunTurns } from '../src/turns/runTurns';
import { TURN_SETTINGS, type TurnSettings } from '../src/turns/settings';
import { later, withoutAttitude } from './degrade';
import { f1Of, matchTurns, type KnownTurn, type TurnMatch } from './matchTurns';
import { readIndexed, type Span } from './recordedDays';
import { reliability, SHAPE_MEASURES } from './reliability';

interface LabelledClip {
  file: string;
  style: string;
  turns: (Span & { direction: TurnSide; optional?: boolean })[];
}

type Match = TurnMatch<KnownTurn>;

/** The settings that were chosen by looking at these clips, each with a step to either side. */
const CHOICES: { [Name in keyof TurnSettings]?: TurnSettings[Name][] } = {
  verticalWindowS: [8, 12, 20],
  fusionWindowS: [7, 13, 25],
  maxHeadingWeight: [0.6, 0.8, 1],
  wobbleS: [0, 0.15, 0.3],
  shakeS: [0.1, 0.2, 0.3],
};

/** Half of the time between the clips' samples. */
const HALF_STEP_MS = 50;

const folder = process.argv[2];
if (!folder) {
  console.error('usage: npm run validate:turns -- DATA_FOLDER   (with turns/index.json)');
  process.exit(2);
}

const allClips = readIndexed<LabelledClip>(join(folder, 'turns')).flatMap(({ style, turns, samples }) => {
  const run = analyzeSingleRun(samples);
  if (!run) return [];
  const labels = turns.map(({ start, end, ...label }) => ({ startT: start, endT: end, ...label }));
  return { day: new Date(run.startedAt).toISOString().slice(0, 10), style, samples, run, labels };
});
/** Those recorded by phones. */
const clips = allClips.filter(({ style }) => !style.startsWith('chest'));

function matchAll(settings: TurnSettings): Match[] {
  return clips.map(({ samples, run: { startedAt, endedAt, points }, labels }) =>
    matchTurns(labels, findRunTurns(samples.motion, { startT: startedAt, endT: endedAt, points }, settings).turns),
  );
}

function matchChanged(change: (samples: RideSamples) => Partial<RideSamples>): Match[] {
  return clips.map(({ samples, labels }) =>
    matchTurns(labels, analyzeSingleRun({ ...samples, ...change(samples) })?.turns ?? []),
  );
}

function figures(matches: Match[]): Record<string, string | number | undefined> {
  return {
    hits: sum(matches, ({ hits }) => hits.length),
    extra: sum(matches, ({ extra }) => extra),
    missed: sum(matches, ({ missed }) => missed),
    F1: f1Of(matches).toFixed(3),
    'start error, ms': median(
      matches.flatMap(({ hits }) => hits.map(({ known, found }) => Math.abs(found.startT - known.startT))),
    ),
  };
}

const grid = Object.entries(CHOICES).reduce(
  (all, [name, values]) => all.flatMap((settings) => values.map((value) => ({ ...settings, [name]: value }))),
  [TURN_SETTINGS],
);
const matchesBySettings = grid.map(matchAll);
const shipped = matchAll(TURN_SETTINGS);

const days = [...new Set(clips.map(({ day }) => day))].sort().map((day) => {
  const onDay = (_: Match, i: number): boolean => clips[i].day === day;
  const best = greatest(matchesBySettings, (matches) => f1Of(matches.filter((match, i) => !onDay(match, i)))) ?? [];
  return { day, plain: shipped.filter(onDay), leftOut: best.filter(onDay) };
});

console.table(
  Object.fromEntries(
    days.map(({ day, plain, leftOut }) => [day, { ...figures(plain), 'F1, left out': figures(leftOut).F1 }]),
  ),
);
console.table({
  'shipped settings': figures(shipped),
  'leaving one day out': figures(days.flatMap(({ leftOut }) => leftOut)),
  'samples between the tenths': figures(matchChanged((samples) => later(samples, HALF_STEP_MS))),
  'no GPS': figures(matchChanged(() => ({ fixes: [] }))),
  'no attitude': figures(matchChanged(withoutAttitude)),
});
const byStyle = rollup(
  allClips,
  (alike) => ({
    ...figures(alike.map(({ labels, run }) => matchTurns(labels, run.turns))),
    'peak g': median(
      alike.flatMap(({ run }) => run.turns),
      ({ peakLatG }) => peakLatG,
    )?.toFixed(2),
    'G-Rank': median(alike, ({ run }) => run.gRank)?.toFixed(1),
  }),
  ({ style }) => style.split('_')[0],
);
console.table(Object.fromEntries(byStyle));
const runsWithout = (leftOut?: string): ScoredRun[] => clips.filter(({ day }) => day !== leftOut).map(({ run }) => run);
const reliabilities = SHAPE_MEASURES.map((measure) => [
  measure,
  {
    reliability: reliability(runsWithout(), measure).toFixed(2),
    'least, leaving a day out': min(days, ({ day }) => reliability(runsWithout(day), measure))?.toFixed(2),
  },
]);
console.table(Object.fromEntries(reliabilities));
console.log(`Median F1 over all ${grid.length} settings tried: ${median(matchesBySettings, f1Of)?.toFixed(3)}`);
