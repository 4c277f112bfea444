import { mean } from 'd3-array';

import type { ScoredRun } from '../results';
import { speedAtMps, unbrokenParts } from '../track/trackPoints';

/** More would not show on a phone's width. */
const MAX_PROFILE_POINTS = 240;

export interface ProfilePoint {
  t: number;
  altM: number;
  speedMps: number;
}

type Track = Pick<ScoredRun, 'points' | 'maxSpeedMs'>;

/** The mean of three readings a second apart, so that no spike shows that the run's max speed ignores. */
export function steadySpeedMps({ points, maxSpeedMs }: Track, t: number): number {
  return Math.min(maxSpeedMs, mean([-1000, 0, 1000], (offsetMs) => speedAtMps(points, t + offsetMs)) ?? 0);
}

/** Speed and altitude through a run, as one list for each part that has fixes. */
export function profileOf({ points, maxSpeedMs }: Track): ProfilePoint[][] {
  const stride = Math.ceil(points.length / MAX_PROFILE_POINTS);
  return unbrokenParts(points).map((part) =>
    part
      .filter((_, index) => index % stride === 0 || index === part.length - 1)
      .map(({ t, altM }) => ({ t, altM, speedMps: steadySpeedMps({ points: part, maxSpeedMs }, t) })),
  );
}
