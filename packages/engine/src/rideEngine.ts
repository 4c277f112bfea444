import type { MountainIndex } from './map/mountain';
import { createMotionBuffer } from './motion/motionBuffer';
import type { LiveReading, MissedDescent } from './results';
import { DescentFinder } from './runs/descentFinder';
import { judgeStretch } from './runs/judgeStretch';
import { LiveMeter } from './runs/liveMeter';
import { scoreRun } from './runs/scoreRun';
import type { RideSamples } from './samples';
import type { Correction, DerivedDay, Segment } from './timeline';
import { AirScale } from './track/airScale';
import { createTrackStream } from './track/trackStream';
import { DEFAULT_TUNING, type Tuning } from './track/tuning';

/** The track's medians look this far before the start of a run. */
const WARM_UP_MS = 10_000;

export interface DeriveOptions {
  corrections?: readonly Correction[];
  mountain?: MountainIndex | null;
  tuning?: Tuning;
}

export interface EngineOutput extends DerivedDay {
  missedDescents: MissedDescent[];
}

/** Turns one unbroken recording into runs. After a pause, make a new one. */
export interface RideEngine {
  /** Takes samples as they arrive, in batches of any size, and returns what they finished. It keeps `motion`, uncopied. */
  add(samples: Partial<RideSamples>): EngineOutput;
  /** Ends the recording, and closes an open run. */
  finish(): EngineOutput;
  live(): LiveReading;
  /** A new engine given the samples from this time on finds every run that this one has not yet returned. */
  replayFromT(): number;
}

export function createRideEngine({ mountain, tuning = DEFAULT_TUNING }: DeriveOptions = {}): RideEngine {
  const motionBuffer = createMotionBuffer();
  const meter = new LiveMeter();
  const airScale = new AirScale();
  let found: EngineOutput = { segments: [], runs: [], missedDescents: [] };
  let judgedUntilT = 0;

  let labelledT: number | null = null;
  let lastT = 0;

  function label(endedAt: number, facts: Partial<Segment>): void {
    const blank = { verticalM: 0, distanceM: 0, turnCount: null, isDescent: false, lift: null, outline: [] };
    found.segments.push({ kind: 'rest', startedAt: labelledT ?? endedAt, endedAt, ...blank, ...facts });
    labelledT = endedAt;
  }

  function restUntil(t: number): void {
    if (labelledT !== null && t > labelledT) label(t, {});
  }

  const finder = new DescentFinder((stretch) => {
    // Two stretches share the foot of a lift, but two runs never overlap.
    const unjudged = stretch.filter(({ t }) => t >= judgedUntilT);
    for (const verdict of judgeStretch(unjudged, { tuning, airScale: airScale.read(), motion: motionBuffer })) {
      restUntil(verdict.startedAt);
      if (verdict.reason !== null) {
        found.missedDescents.push(verdict);
        label(verdict.endedAt, { kind: verdict.reason === 'ride' ? 'lift' : 'practice', isDescent: true });
      } else {
        const run = scoreRun(verdict.startedAt, verdict.endedAt, verdict.track, motionBuffer);
        const { verticalM, distanceM, turnCount, points } = run;
        found.runs.push({ ...run, pistes: mountain?.pistesAlong(points) ?? null });
        label(run.endedAt, { kind: 'run', isDescent: true, verticalM, distanceM, turnCount, outline: points });
      }
      judgedUntilT = verdict.endedAt + 1;
    }
  });
  const track = createTrackStream(tuning, {
    onSample: (sample) => {
      labelledT ??= sample.t;
      lastT = sample.t;
      airScale.add(sample);
      meter.add(sample);
      finder.add(sample);
    },
    onBreak: () => finder.close(),
  });

  /** No run that is still to be returned begins before this. */
  const undecidedT = (): number => Math.min(finder.heldFromT(), track.settledT());

  function takeFound(): EngineOutput {
    const output = found;
    found = { segments: [], runs: [], missedDescents: [] };
    return output;
  }

  return {
    add(samples) {
      if (samples.motion) motionBuffer.add(samples.motion);
      track.add(samples);
      const fromT = undecidedT();
      motionBuffer.forgetBefore(fromT);
      meter.settle(fromT);
      return takeFound();
    },
    finish() {
      track.finish();
      restUntil(lastT);
      meter.settle(Infinity);
      return takeFound();
    },
    live: () => meter.read(track.newest()),
    replayFromT: () => Math.max(judgedUntilT, Math.floor(undecidedT() - WARM_UP_MS)),
  };
}
