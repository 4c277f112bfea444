import type { LiveReading, MissedDescent, ScoredRun, TrackPoint } from './results';
import { scoreRun } from './runs/scoreRun';
import type { RideSamples } from './samples';
import { measureTrack } from './track/measureTrack';
import { createTurnTracker } from './turns/turnTracker';

export interface EngineOutput {
  runs: ScoredRun[];
  missedDescents: MissedDescent[];
}

/** Turns one unbroken recording into runs. After a pause, make a new one. */
export interface RideEngine {
  /** Takes samples as they arrive, in batches of any size, and returns what they finished. */
  add(samples: Partial<RideSamples>): EngineOutput;
  /** Ends the recording, and closes an open run. */
  finish(): EngineOutput;
  live(): LiveReading;
  /** A new engine given the samples from this time on finds every run that this one has not yet returned. */
  replayFromT(): number;
}

export function createRideEngine(): RideEngine {
  const tracker = createTurnTracker();
  let points: TrackPoint[] = [];
  let lowest = 0;
  let isInRun = false;

  function close(runs: ScoredRun[]): void {
    const ridden = points.slice(0, lowest + 1);
    const [first, last] = [ridden[0], ridden[lowest]];
    if (isInRun && last.t - first.t >= 30_000 && first.altM - last.altM >= 30) {
      runs.push(scoreRun(first.t, last.t, ridden, tracker));
    }
    points = [];
    lowest = 0;
    isInRun = false;
  }

  function addPoint(point: TrackPoint, runs: ScoredRun[]): void {
    if (!isInRun && (points.length === 0 || point.altM > points[0].altM - 3)) {
      if (points.length > 0) point.altM = Math.max(point.altM, points[0].altM - (point.speedMs ?? 0));
      points = [];
      lowest = 0;
    }
    points.push(point);
    if (point.altM < points[lowest].altM - 1) lowest = points.length - 1;
    isInRun ||= points[0].altM - point.altM > 15;
    if (point.t - points[lowest].t > 45_000) close(runs);
  }

  return {
    add({ fixes = [], motion }) {
      const runs: ScoredRun[] = [];
      if (motion) tracker.addMotion(motion);
      for (const { t, lat, lon, altM, hAccM, speedMs } of fixes) {
        if (altM === null || (hAccM ?? 0) > 25 || t <= (points[points.length - 1]?.t ?? 0)) continue;
        addPoint({ t: Math.round(t), lat, lon, altM, hAccM, speedMs }, runs);
      }
      if (isInRun) tracker.follow(points[0].t);
      if (points.length > 0) tracker.forgetBefore(points[0].t);
      return { runs, missedDescents: [] };
    },
    finish() {
      const runs: ScoredRun[] = [];
      close(runs);
      return { runs, missedDescents: [] };
    },
    live() {
      const { distanceM, verticalM } = measureTrack(isInRun ? points : []);
      return { isInRun, distanceM, verticalM, speedMs: points[points.length - 1]?.speedMs ?? null };
    },
    replayFromT: () => points[0]?.t ?? 0,
  };
}
