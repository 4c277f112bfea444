import { pairs, sum } from 'd3-array';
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
  const believed = new Set<TrackSample>(withoutBursts(reportedSpeeds(samples)));
  const points = samples.map((sample, i) => ({
    t: sample.t,
    lat: sample.lat,
    lon: sample.lon,
    altM: roundTo(altsM[i], 10),
    hAccM: sample.hAccM,
    speedMs: believed.has(sample) ? sample.speedMs : null,
  }));
  const stepsMs = pairs([startT, ...points.map(({ t }) => t), endT], (fromT, toT) => toT - fromT);
  return {
    points,
    figures: measureTrack(points),
    quality: {
      altitudeSource: hasBarometer ? 'barometer' : 'gps',
      fixGapMs: sum(stepsMs.filter((stepMs) => stepMs > FIX_GAP_MS)),
      mocked: samples.some(({ mocked }) => mocked),
    },
  };
}
