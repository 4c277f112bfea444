// Which samples a recording keeps, and how they are cut into parts.
import { joinSamples, sliceSamples, thinMotion, type RideSamples, type TimeSpan } from '@ski/engine';
import type { recordingParts } from '../schema';
import { packCompactly } from './compactSamples';
import { takeBefore } from './takeBefore';

/** The samples with `firstT <= t < lastT`. Where a part does not begin at the end of the last, recording broke off. */
export type RecordingPart = Omit<typeof recordingParts.$inferSelect, 'id' | 'sessionId'>;

/** Motion is kept this far either side of a descent, since a later algorithm may place its ends differently. */
export const MOTION_MARGIN_MS = 15_000;
/** A part is unpacked and derived in one go, so a longer one would hold up the screen. */
const MAX_PART_MS = 5 * 60_000;

/** Whether a descent, with its margins, reaches into the time from `firstT` to `lastT`. */
export function isNearDescent(descents: readonly TimeSpan[], firstT: number, lastT: number): boolean {
  return descents.some(
    ({ startedAt, endedAt }) => lastT >= startedAt - MOTION_MARGIN_MS && firstT < endedAt + MOTION_MARGIN_MS,
  );
}

function motionOfDescents(samples: RideSamples, descents: readonly TimeSpan[]): RideSamples['motion'] {
  const motionOnly: RideSamples = { ...samples, fixes: [], pressure: [] };
  let takenUntilT = 0;
  const pieces = descents.map(({ startedAt, endedAt }) => {
    const fromT = Math.max(takenUntilT, startedAt - MOTION_MARGIN_MS);
    takenUntilT = Math.max(fromT, endedAt + MOTION_MARGIN_MS);
    return sliceSamples(motionOnly, fromT, takenUntilT);
  });
  return thinMotion(joinSamples(pieces).motion);
}

/** Packs all fixes and pressure of a span, and the thinned motion of the descents, which are in time order. */
export function packRecording(samples: RideSamples, span: TimeSpan, descents: readonly TimeSpan[]): RecordingPart[] {
  const within = sliceSamples(samples, span.startedAt, span.endedAt);
  // Thinned before it is cut, so that a cut in mid-descent changes no turn.
  const thinned = { fixes: [], pressure: [], motion: motionOfDescents(within, descents) };
  const { fixes, pressure } = within;
  const parts: RecordingPart[] = [];
  for (let firstT = span.startedAt; firstT < span.endedAt; firstT = parts[parts.length - 1].lastT) {
    // Counted from its first fix, so that days without one do not become hundreds of empty parts.
    const lastT = Math.min(Math.floor(fixes[0]?.t ?? Infinity) + MAX_PART_MS, span.endedAt);
    const { motion } = sliceSamples(thinned, firstT, lastT);
    const taken = { fixes: takeBefore(fixes, lastT), pressure: takeBefore(pressure, lastT), motion };
    parts.push({ firstT, lastT, samples: packCompactly(taken) });
  }
  return parts;
}
