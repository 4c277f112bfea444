// An outing is a day on the snow within a file, which may hold a whole season.
import {
  MOTION_STRIDE,
  createRideEngine,
  joinSamples,
  sliceSamples,
  type Correction,
  type DerivedDay,
  type RideSamples,
} from '@ski/engine';
import { NIGHT_MS } from '@ski/ride-files';
import type { Database } from '../../db/database';
import { MOTION_MARGIN_MS } from '../../db/packing/recordingParts';
import { overlaps } from '../../db/timeSpans';
import { FollowedMountain } from '../../recorder/followedMountain';

export interface Outing {
  /** All its fixes and pressure, and the motion around its descents. */
  samples: RideSamples;
  derived: DerivedDay;
}

interface OutingBuilder {
  add(piece: RideSamples): Promise<void>;
  finish(): Outing;
}

function createOutingBuilder(database: Database, corrections: Correction[]): OutingBuilder {
  const mountain = new FollowedMountain(database);
  const engine = createRideEngine({ corrections, mountain });
  const derived: DerivedDay = { segments: [], runs: [] };
  const settled: Partial<RideSamples>[] = [];
  const unsettled: RideSamples[] = [];

  function collect({ segments, runs }: DerivedDay): void {
    derived.segments.push(...segments);
    derived.runs.push(...runs);
  }

  /** Lets go of the motion of lifts and rests, which is most of a long ride log and is never stored. */
  function settle(): void {
    const derivedUntilT = derived.segments[derived.segments.length - 1]?.endedAt ?? 0;
    while (unsettled.length > 0) {
      const { motion, ...others } = unsettled[0];
      const around = {
        startedAt: motion[0] - MOTION_MARGIN_MS,
        endedAt: motion[motion.length - MOTION_STRIDE] + MOTION_MARGIN_MS,
      };
      if (motion.length > 0 && around.endedAt > derivedUntilT) return;
      const isKept = motion.length > 0 && derived.segments.some((each) => each.isDescent && overlaps(each, around));
      settled.push(isKept ? { ...others, motion } : others);
      unsettled.shift();
    }
  }

  return {
    async add(piece) {
      await mountain.follow(piece.fixes);
      unsettled.push(piece);
      collect(engine.add(piece));
      settle();
    },
    finish() {
      collect(engine.finish());
      return { samples: joinSamples([...settled, ...unsettled]), derived };
    },
  };
}

/** Derives each outing as its samples arrive. */
export async function* outingsOf(
  pieces: AsyncIterable<RideSamples>,
  database: Database,
  corrections: Correction[],
): AsyncIterable<Outing> {
  let builder = null as OutingBuilder | null;
  let lastFixT = -Infinity;

  for await (let piece of pieces) {
    for (const fix of piece.fixes) {
      const isNewOuting = fix.t - lastFixT >= NIGHT_MS;
      if (isNewOuting) {
        if (builder) {
          await builder.add(sliceSamples(piece, -Infinity, lastFixT + MOTION_MARGIN_MS));
          yield builder.finish();
        }
        builder = createOutingBuilder(database, corrections);
        piece = sliceSamples(piece, fix.t - MOTION_MARGIN_MS, Infinity);
      }
      lastFixT = fix.t;
    }
    await builder?.add(piece);
  }
  if (builder) yield builder.finish();
}
