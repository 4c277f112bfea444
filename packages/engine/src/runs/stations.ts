// Nobody boards or leaves a cabin at speed: it comes to a halt at a station on its own line.
import { eastOfM, haversineM, northOfM, paceBetweenMps } from '../track/geo';
import { REST_SPEED_MPS } from '../track/smoother';
import { FIX_GAP_MS } from '../track/trackPoints';
import { ownSpeedMps, type TrackSample } from '../track/trackSample';
import { MAX_H_ACC_M } from '../track/usableFix';
import { bearingDeg, swingsOff } from './course';

/** A cabin's measured speed stays within this factor of its cable's. */
const SPEED_SPREAD = 1.25;
/** Once this many more fixes are off its course than on it, the rider is turning down the slope beneath the line. */
const MAX_SWINGS = 3;
/** Only large cabins go faster than this. Their passengers stand, so they start and stop with half of this at most. */
const LARGE_CABIN = { speedMs: 7, brakingMs2: 1.5 };

/** Indexes, both included. */
export interface Span {
  from: number;
  to: number;
}

interface Line extends Span {
  hasStation: boolean;
  /** A large cabin always stands at its stations. A rider may get on and off a chair without being seen to stop. */
  needsStation: boolean;
}

/** How far `sample` lies to the side of the line through `from` and `to`. */
function offLineM(from: TrackSample, to: TrackSample, sample: TrackSample): number {
  const areaM2 = eastOfM(from, to) * northOfM(from, sample) - northOfM(from, to) * eastOfM(from, sample);
  return Math.abs(areaM2) / haversineM(from, to);
}

function isTooSudden(cruising: TrackSample, halted: TrackSample): boolean {
  return (
    1000 * (ownSpeedMps(cruising) - ownSpeedMps(halted)) > LARGE_CABIN.brakingMs2 * Math.abs(halted.t - cruising.t)
  );
}

/** The last halt on a stretch's line, before it (-1) or after it (1). Where the fixes give out, a roof may hide one. */
function lastHalt(samples: readonly TrackSample[], { from, to }: Span, outward: -1 | 1): number | null {
  const cableMs = paceBetweenMps(samples[from], samples[to]);
  const lineDeg = bearingDeg(samples[from], samples[to]);
  const middle = (from + to) >> 1;
  let halt: number | null = null;
  let swings = 0;
  // Null from a halt until the cable runs again.
  let cruising: TrackSample | null = samples[middle];
  for (let i = middle; samples[i]; i += outward) {
    const sample = samples[i];
    const isCruising = SPEED_SPREAD * ownSpeedMps(sample) >= cableMs;
    if (i < from || i > to) {
      if (isCruising && i > 0) swings = Math.max(0, swings + (swingsOff(lineDeg, samples[i - 1], sample) ? 1 : -1));
      const isOffLine = offLineM(samples[from], samples[to], sample) > MAX_H_ACC_M;
      if (isOffLine || swings > MAX_SWINGS || sample.paceMps > SPEED_SPREAD * cableMs) break;
    }
    if (isCruising) cruising = sample;
    if (!cruising) continue;
    if (ownSpeedMps(sample) < REST_SPEED_MPS) {
      if (cableMs <= LARGE_CABIN.speedMs || !isTooSudden(cruising, sample)) halt = i;
      cruising = null;
    } else if (!(Math.abs(samples[i + outward]?.t - sample.t) <= FIX_GAP_MS)) halt = i;
  }
  return halt;
}

/** Carries a straight, steady stretch on along its line to its stations, through any stops and poor reception. */
export function followLine(samples: readonly TrackSample[], stretch: Span): Line {
  const { from, to } = stretch;
  const [top, foot] = [lastHalt(samples, stretch, -1), lastHalt(samples, stretch, 1)];
  return {
    from: Math.min(from, top ?? from),
    to: Math.max(to, foot ?? to),
    hasStation: top !== null || foot !== null,
    needsStation: paceBetweenMps(samples[from], samples[to]) > LARGE_CABIN.speedMs,
  };
}
