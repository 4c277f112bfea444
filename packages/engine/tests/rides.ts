// Shared by the tests of run detection.
import { expect } from 'vitest';
import {
  analyzeRide,
  createRideEngine,
  sliceSamples,
  type DerivedDay,
  type DeriveOptions,
  type Fix,
  type RideEngine,
  type RideSamples,
} from '../src';
import { simulateRide, type RideOptions, type Segment, type SimulatedRide } from '../src/simulator';

export const rest = (durationS: number): Segment => ({ kind: 'rest', durationS });

export function ride(segments: Segment[], options: Omit<RideOptions, 'segments'> = {}): SimulatedRide & DerivedDay {
  const simulated = simulateRide({ segments, ...options });
  return { ...simulated, ...analyzeRide(simulated.samples) };
}

/** What happened, in order and without the rests. */
export function kinds({ segments }: DerivedDay): string[] {
  return segments.map(({ kind }) => kind).filter((kind) => kind !== 'rest');
}

export function expectWithin(actual: number, expected: number, share: number) {
  expect(Math.abs(actual / expected - 1), `${actual} against ${expected}`).toBeLessThanOrEqual(share);
}

export function changeFixes(samples: RideSamples, from: number, count: number, change: (fix: Fix) => Partial<Fix>) {
  const fixes = samples.fixes.map((fix, i) => (i >= from && i < from + count ? { ...fix, ...change(fix) } : fix));
  return { ...samples, fixes };
}

export function inBatches({ samples, truth }: SimulatedRide, batchMs: number): RideSamples[] {
  const batches: RideSamples[] = [];
  for (let t = truth.startT; t <= truth.endT; t += batchMs) batches.push(sliceSamples(samples, t, t + batchMs));
  return batches;
}

/** Feeds a new engine, and calls `afterEach` with what each batch finished. */
export function feed(
  batches: Partial<RideSamples>[],
  afterEach?: (engine: RideEngine, output: DerivedDay, index: number) => void,
  options?: DeriveOptions,
): DerivedDay {
  const engine = createRideEngine(options);
  const outputs = batches.map((batch, index) => {
    const output = engine.add(batch);
    afterEach?.(engine, output, index);
    return output;
  });
  outputs.push(engine.finish());
  return {
    segments: outputs.flatMap((o) => o.segments),
    runs: outputs.flatMap((o) => o.runs),
  };
}
