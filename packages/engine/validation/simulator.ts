// Measures how turns and G-Rank hold when one simulated ride is changed: npm run validate:simulator -- [FIRST_SEED]
import { max, median, range } from 'd3-array';
import { f1Of } from './matchTurns';
import { SHAPE_MEASURES } from './reliability';
import { LEVELS, matchedRun, RIDE_CHANGES, type RideChange } from './rideChanges';

const firstSeed = Number(process.argv[2] ?? 100);
const SEEDS = range(firstSeed, firstSeed + 20);
/** The simulator's usual shaking, and that of the recorded thigh pockets. */
const VIBRATIONS = [1, 3];
const STANCES = ['regular', 'goofy'] as const;

function runsWith({ rider, phone, sensors }: RideChange, vibration: number): ReturnType<typeof matchedRun>[] {
  return LEVELS.flatMap((level) =>
    SEEDS.map((seed) => matchedRun({ seed, sensors, rider: { level, ...rider }, phone: { vibration, ...phone } })),
  );
}

for (const vibration of VIBRATIONS) {
  const usual = runsWith({}, vibration);
  const f1 = (runs: typeof usual): string => f1Of(runs.map(({ match }) => match)).toFixed(3);
  const changed = RIDE_CHANGES.map(([name, change, points]) => {
    const runs = runsWith(change, vibration);
    const offBy = runs.map(({ gRank }, i) => Math.abs((gRank ?? 0) - (usual[i].gRank ?? 0)));
    const over = offBy.filter((off) => off > points + 1e-9).length;
    return [name, { F1: f1(runs), 'G-Rank, worst': max(offBy)?.toFixed(1), target: points, 'rides over': over }];
  });
  const boards = STANCES.map((stance) => [
    `snowboard, ${stance}`,
    { F1: f1(runsWith({ rider: { stance } }, vibration)) },
  ]);
  console.log(`\nVibration ${vibration}, ${usual.length} rides a row`);
  console.table(Object.fromEntries([['unchanged', { F1: f1(usual) }], ...changed, ...boards]));
  const hits = usual.flatMap(({ match }) => match.hits);
  const shapeErrors = SHAPE_MEASURES.map((measure) => {
    const errors = hits.map(({ known, found }) => (found.shape?.[measure] ?? NaN) / (known.shape[measure] ?? NaN) - 1);
    return [measure, { 'median error of a turn, %': median(errors, (error) => 100 * Math.abs(error))?.toFixed(0) }];
  });
  console.table(Object.fromEntries(shapeErrors));
}
