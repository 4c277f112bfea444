// Measures what moving the phone by hand earns: npm run validate:handling -- [DATA_FOLDER]
import { join } from 'node:path';
import { max, median, range } from 'd3-array';
import type { vec3 } from 'gl-matrix';
import { analyzeSingleRun, analyzeRide, type RideSamples } from '../src';
import { simulateRide } from '../src/simulator';
import { later } from './degrade';
import { HAND_MOVEMENTS, withHandMovement, type HandMovement } from './handMovements';
import { readIndexed } from './recordedDays';
import { LEVELS } from './rideChanges';

const RATES_HZ = [0.3, 0.35, 0.4, 0.5, 0.65, 0.8, 1, 1.4, 2];
/** Two level lines that stay put on the slope, and the phone's three axes, which turn with the rider. */
const LINES: [HandMovement['axes'], vec3][] = [
  ['ground', [1, 0, 0]],
  ['ground', [0, 1, 0]],
  ['phone', [1, 0, 0]],
  ['phone', [0, 1, 0]],
  ['phone', [0, 0, 1]],
];
const GAIN_POINTS = 5;
/** The clips' samples lie on the clock's tenths, and a phone's lie anywhere. So each clip is this much later than the last. */
const SHIFT_MS = 37;

function percent(count: number, of: number): string {
  return `${((100 * count) / of).toFixed(1)} %`;
}

function report(title: string, rides: RideSamples[]): void {
  const runs = rides.map((samples) => ({ samples, run: analyzeSingleRun(samples) }));
  const scored = runs.flatMap(({ samples, run }) => (run?.gRank ? { samples, gRank: run.gRank } : []));
  const accused = runs.filter(({ run }) => run?.quality.handledMs).length;
  console.log(
    `\n${title}: ${scored.length} scored. Said to be handled though they were not: ${accused} of ${runs.length}`,
  );

  for (const [name, movementAt] of Object.entries(HAND_MOVEMENTS)) {
    const rows = RATES_HZ.map((rateHz) => {
      const tries = scored.flatMap(({ samples, gRank }) =>
        LINES.map(([axes, along]) => {
          const run = analyzeSingleRun(withHandMovement(samples, { ...movementAt(rateHz), rateHz, axes, along }));
          return { gain: (run?.gRank ?? 0) - gRank, isNoticed: Boolean(run?.quality.handledMs) };
        }),
      );
      const figures = {
        [`gain over ${GAIN_POINTS}`]: percent(tries.filter(({ gain }) => gain > GAIN_POINTS).length, tries.length),
        'median gain': median(tries, ({ gain }) => gain)?.toFixed(1),
        'most gain': max(tries, ({ gain }) => gain)?.toFixed(1),
        'said to be handled': percent(tries.filter(({ isNoticed }) => isNoticed).length, tries.length),
      };
      return [`${rateHz} Hz`, figures];
    });
    console.log(name);
    console.table(Object.fromEntries(rows));
  }
}

const folder = process.argv[2];
if (folder) {
  const clips = readIndexed<{ file: string; style: string }>(join(folder, 'turns'));
  report(
    'Phone clips',
    clips.filter(({ style }) => !style.startsWith('chest')).map(({ samples }, i) => later(samples, i * SHIFT_MS)),
  );
} else {
  const rides = LEVELS.flatMap((level) =>
    range(4).map((seed) => {
      const phone = { pocket: seed % 2 ? 'chest' : 'thigh', vibration: seed < 2 ? 1 : 3 } as const;
      return simulateRide({ seed, rider: { level }, phone, segments: [{ kind: 'descent', turns: 30 }] }).samples;
    }),
  );
  report('Simulated rides', rides);

  const gondola = simulateRide({ segments: [{ kind: 'lift', type: 'gondola', verticalM: -300 }] }).samples;
  const gRanks = Object.values(HAND_MOVEMENTS).flatMap((movementAt) =>
    RATES_HZ.map((rateHz) => {
      const swung = withHandMovement(gondola, { ...movementAt(rateHz), rateHz, axes: 'ground', along: [1, 0, 0] });
      return max(analyzeRide(swung).runs, ({ gRank }) => gRank);
    }),
  );
  console.log(
    `Movements in a gondola going down that earn a G-Rank: ${gRanks.filter(Boolean).length} of ${gRanks.length}`,
  );
}
