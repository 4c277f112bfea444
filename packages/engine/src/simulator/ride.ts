import type { RideSamples } from '../samples';
import { coastUp, fall, GAITS, glideFlat, handlePhone, spin, stride } from './activities';
import { carryPhone } from './body';
import { drive, rideLift } from './carried';
import { descend, type RiddenTurn } from './descent';
import { senseMotion } from './motionSensors';
import { Path } from './path';
import { senseFixes, sensePressure } from './positionSensors';
import { randomStream, type Random } from './random';
import { SUMMIT } from './resort';
import type { Origin, RideOptions, Rider, Segment, Setup } from './script';
import { STEP_MS } from './table';
import { trueDescent, type RideTruth } from './truth';

export interface SimulatedRide {
  samples: RideSamples;
  truth: RideTruth;
}

export const DEFAULT_SEED = 1;
/** 15 January 2025, 09:00 UTC. */
const DEFAULT_START_T = 1_736_931_600_000;
/** Segments that a rider enters at speed. Before any other, and at the end, the rider stops. */
const ENTERED_MOVING: readonly Segment['kind'][] = ['descent', 'flat', 'counterSlope', 'spin', 'fall'];

function rideSegment(path: Path, segment: Segment, rider: Rider, random: Random): RiddenTurn[] | void {
  switch (segment.kind) {
    case 'descent':
      return descend(path, segment, rider, random);
    case 'lift':
      return rideLift(path, segment);
    case 'rest':
    case 'walk':
    case 'skate':
      return stride(path, GAITS[segment.kind], segment.durationS);
    case 'sidestep':
      return stride(path, GAITS.sidestep, segment.durationS, segment.verticalM);
    case 'flat':
      return glideFlat(path, segment.durationS, segment.speedMs);
    case 'counterSlope':
      return coastUp(path, segment.verticalM);
    case 'fall':
      return fall(path, segment.durationS);
    case 'spin':
      return spin(path, segment.rotations);
    case 'drive':
      return drive(path, segment.distanceM, segment.verticalM);
  }
}

/** Rides the segments that `nextSegments` gives, asking again with the time ridden so far until it gives none. */
export function simulate(
  setup: Setup,
  origin: Origin,
  nextSegments: (elapsedMs: number) => readonly Segment[],
): SimulatedRide {
  const { seed = DEFAULT_SEED, startT = DEFAULT_START_T, rider = {}, phone = {}, sensors = {} } = setup;
  const random = randomStream(seed, 'ride');
  const path = new Path();
  const { table } = path;
  const truth: RideTruth = { startT, endT: startT, descents: [], segments: [] };
  let open: { fromRow: number; turns: RiddenTurn[] } | null = null;

  for (let segments = nextSegments(0); segments.length > 0; segments = nextSegments(table.durationMs)) {
    for (let index = 0; index < segments.length; index++) {
      const segment = segments[index];
      const fromRow = path.row;
      const turns = rideSegment(path, segment, rider, random);
      if (turns) {
        open ??= { fromRow, turns: [] };
        open.turns.push(...turns);
      }
      if (!ENTERED_MOVING.includes(segments[index + 1]?.kind)) path.stop();
      if (open && path.isStopped) {
        truth.descents.push(trueDescent(table, startT, open.fromRow, open.turns));
        open = null;
      }
      if (segment.handling) handlePhone(path, fromRow, segment.handling);
      truth.endT = startT + table.durationMs;
      truth.segments.push({ kind: segment.kind, startT: startT + fromRow * STEP_MS, endT: truth.endT });
    }
  }
  if (table.durationMs === 0) throw new RangeError('A simulated ride needs a segment that takes some time.');

  const { hasMotion = true, hasBarometer = true } = sensors;
  const samples = {
    fixes: senseFixes(table, startT, origin, sensors, seed),
    motion: hasMotion ? senseMotion(carryPhone(table, rider, phone, seed), startT, sensors, seed) : new Float64Array(),
    pressure: hasBarometer ? sensePressure(table, startT, origin, sensors, seed) : [],
  };
  return { samples, truth };
}

export function simulateRide({ segments, origin = SUMMIT, ...setup }: RideOptions): SimulatedRide {
  const batches = [segments];
  return simulate(setup, origin, () => batches.pop() ?? []);
}
