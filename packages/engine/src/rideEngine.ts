import type { MountainIndex } from './map/mountain';
import { createMotionBuffer } from './motion/motionBuffer';
import type { LiveReading } from './results';
import { ShakeMeter } from './runs/evidence/shaking';
import { TimelineBuilder } from './runs/timelineBuilder';
import type { RideSamples } from './samples';
import type { Correction, DerivedDay } from './timeline';
import { createTrackStream } from './track/trackStream';
import { DEFAULT_TUNING, type Tuning } from './track/tuning';

/** A run may begin a step before the open labels, and the track's medians look a little further back. */
const LEAD_IN_MS = 15_000;
/** Old motion is let go once in this many batches. */
const SWEEP_BATCHES = 16;

export interface DeriveOptions {
  /** Where two overlap, the later in the list holds. */
  corrections?: readonly Correction[];
  mountain?: MountainIndex | null;
  /** The end of the last segment that an earlier engine returned. The first segment starts there. */
  resumeAtT?: number | null;
  tuning?: Tuning;
}

/** Turns a recording into segments and runs. What it has returned never changes. */
export interface RideEngine {
  /** Takes samples as they arrive, in batches of any size, and returns what became final. It keeps `motion`, uncopied. */
  add(samples: Partial<RideSamples>): DerivedDay;
  /** Ends the recording, and closes the open segment. */
  finish(): DerivedDay;
  live(): LiveReading;
  /**
   * No motion before this is still needed. A new engine goes on where this one is when it is given that motion,
   * `resumeAtT`, and the fixes and pressure from some minutes before it.
   */
  replayFromT(): number;
}

export function createRideEngine(options: DeriveOptions = {}): RideEngine {
  const { corrections = [], mountain = null, resumeAtT = null, tuning = DEFAULT_TUNING } = options;
  const motion = createMotionBuffer();
  const shakeMeter = new ShakeMeter();
  const timeline = new TimelineBuilder({ corrections, mountain, motion, resumeAtT }, shakeMeter);
  const track = createTrackStream(tuning, {
    onSample: (sample) => timeline.add(sample),
    onBreak: () => timeline.breakTrack(),
  });
  let batchCount = 0;
  const replayFromT = (): number =>
    Math.max(0, Math.floor(Math.min(timeline.descentsFromT(), track.settledT()) - LEAD_IN_MS));

  return {
    add(samples) {
      if (samples.motion) {
        motion.add(samples.motion);
        shakeMeter.add(samples.motion);
      }
      track.add(samples);
      if (++batchCount % SWEEP_BATCHES === 0) {
        motion.forgetBefore(replayFromT());
        shakeMeter.forgetBefore(replayFromT());
      }
      return timeline.take();
    },
    finish() {
      track.finish();
      timeline.finish();
      return timeline.take();
    },
    live() {
      const reading = timeline.live();
      // The newest fix is ahead of the settled track.
      reading.speedMs = track.newest()?.speedMs ?? reading.speedMs;
      return reading;
    },
    replayFromT,
  };
}
