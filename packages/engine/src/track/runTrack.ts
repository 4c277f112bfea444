import type { MotionQuality, RunQuality, TrackPoint } from '../results';
import { altitudeProfileM, isBarometric } from './altitudeProfile';
import { reportedSpeeds } from './maxSpeed';
import { measureTrack, type TrackFigures } from './measureTrack';
import { roundTo } from './numbers';
import { withoutBursts } from './speedBursts';
import { FIX_GAP_MS } from './trackPoints';
import type { TrackSample } from './trackSample';

/** Everything about a run that comes from fixes and pressure. */
export interface RunTrack {
  points: TrackPoint[];
  figures: TrackFigures;
  quality: Omit<RunQuality, keyof MotionQuality>;
}

/** Turns samples into points as they are stored. The run lasts from `startT` to `endT`. See `AirScale`. */
export function toRunTrack(samples: readonly TrackSample[], startT: number, endT: number, airScale = 1): RunTrack {
  const hasBarometer = isBarometric(samples);
  const altsM = altitudeProfileM(samples, hasBarometer ? airScale : 1);
  const believed = withoutBursts(reportedSpeeds(samples));
  let nextBelieved = 0;
  const points = samples.map((sample, i) => ({
    t: sample.t,
    lat: sample.lat,
    lon: sample.lon,
    altM: roundTo(altsM[i], 10),
    hAccM: sample.hAccM,
    speedMs: believed[nextBelieved] === sample ? believed[nextBelieved++].speedMs : null,
  }));
  let fixGapMs = 0;
  for (let i = 0; i <= points.length; i++) {
    const stepMs = (points[i]?.t ?? endT) - (i > 0 ? points[i - 1].t : startT);
    if (stepMs > FIX_GAP_MS) fixGapMs += stepMs;
  }
  return {
    points,
    figures: measureTrack(points),
    quality: {
      altitudeSource: hasBarometer ? 'barometer' : 'gps',
      fixGapMs,
      mocked: samples.some(({ mocked }) => mocked),
    },
  };
}
