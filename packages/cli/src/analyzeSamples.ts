import {
  MOTION_STRIDE,
  analyzeSingleRun,
  createRideEngine,
  joinSamples,
  type DerivedDay,
  type DeriveOptions,
  type RideSamples,
  type ScoredRun,
} from '@ski/engine';

/** Told of each run as it is found, with the samples around it. */
export type RunListener = (run: ScoredRun, samples: RideSamples) => void;

function lastMotionT({ motion }: RideSamples): number {
  return motion[motion.length - MOTION_STRIDE] ?? -Infinity;
}

/** Feeds the engine as a phone does, so that memory does not grow with the samples. */
export async function analyzeAsDay(
  pieces: AsyncIterable<RideSamples>,
  onRun?: RunListener,
  options?: DeriveOptions,
): Promise<DerivedDay> {
  const engine = createRideEngine(options);
  const found: DerivedDay = { segments: [], runs: [] };
  let recent: RideSamples[] = [];

  function collect({ segments, runs }: DerivedDay): void {
    found.segments.push(...segments);
    found.runs.push(...runs);
    for (const run of runs) onRun?.(run, joinSamples(recent));
  }

  for await (const piece of pieces) {
    if (onRun) recent.push(piece);
    collect(engine.add(piece));
    recent = recent.filter((kept) => lastMotionT(kept) >= engine.replayFromT());
  }
  collect(engine.finish());
  return found;
}

export async function analyzeAsOneRun(pieces: AsyncIterable<RideSamples>, onRun?: RunListener): Promise<DerivedDay> {
  const parts: RideSamples[] = [];
  for await (const piece of pieces) parts.push(piece);
  const samples = joinSamples(parts);
  const run = analyzeSingleRun(samples);
  if (run) onRun?.(run, samples);
  return { segments: [], runs: run ? [run] : [] };
}
