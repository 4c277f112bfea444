import { eastOfM, northOfM, RAD_PER_DEG, type Position } from '../track/geo';
import type { TrackSample } from '../track/trackSample';

/** Short turns hardly leave the line, but they swing the course by more than this for half of the time. */
const MAX_SWING_DEG = { receiver: 8, betweenFixes: 12 };

export function bearingDeg(from: Position, to: Position): number {
  return Math.atan2(eastOfM(from, to), northOfM(from, to)) / RAD_PER_DEG;
}

/** Whether the course on the way from `before` to `sample` is off a line's. */
export function swingsOff(lineDeg: number, before: TrackSample, sample: TrackSample): boolean {
  const { courseDeg } = sample;
  const offDeg = Math.abs((((courseDeg ?? bearingDeg(before, sample)) - lineDeg + 540) % 360) - 180);
  return offDeg > MAX_SWING_DEG[courseDeg === null ? 'betweenFixes' : 'receiver'];
}
