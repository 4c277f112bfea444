import { MOTION_STRIDE, type Fix, type RideSamples } from '../samples';
import { AltitudeFaults } from './altitudeFaults';
import { Barometer } from './barometer';
import { HeldAltitude } from './heldAltitude';
import { createJumpGate } from './jumps';
import { Smoother } from './smoother';
import { StuckReading } from './stuckReading';
import { insertByTime, isTime, StreamClock } from './timeOrder';
import type { TrackSample } from './trackSample';
import type { Tuning } from './tuning';
import { rankFixes, usableFix } from './usableFix';

/** The longest that a fix waits for earlier ones. Android delivers 10 s at a time, so three batches may swap. */
const REORDER_MS = 30_000;
/** Fixes come once a second, so none is missing between two that are this close. */
const UNBROKEN_STEP_MS = 1500;
/** Such a fix waits only this long, for a more accurate one of the same time. */
const UNBROKEN_WAIT_MS = 1000;
/** How far fixes may trail motion and pressure. */
const MAX_FIX_DELAY_MS = 120_000;
/** A lift and a whole run fit into a longer gap, so the track is broken there. */
const MAX_GAP_MS = 300_000;

// Metro reads an import through a getter, which is too slow for every fix.
const STRIDE = MOTION_STRIDE;
const toSample = usableFix;
const insertInOrder = insertByTime;
const { max, min } = Math;

interface TrackListener {
  /** The settled track, in time order. */
  onSample(sample: TrackSample): void;
  /** The next sample does not join the last one. */
  onBreak(): void;
}

interface TrackStream {
  add(samples: Partial<RideSamples>): void;
  finish(): void;
  /** Every sample still to come has this time or a later one. */
  settledT(): number;
  /** The latest usable fix, which may not have settled yet. */
  newest(): Fix | null;
}

/** How far a sensor has come. One that has never been heard from is not waited for. */
function passedT({ nowT }: StreamClock): number {
  return nowT === -Infinity ? Infinity : nowT;
}

/** Orders, filters and smooths fixes. What comes out depends on the samples alone, and not on their batches. */
export function createTrackStream(tuning: Tuning, listener: TrackListener): TrackStream {
  const barometer = new Barometer();
  const smoother = new Smoother(tuning, listener.onSample);
  const faults = new AltitudeFaults(tuning.gpsNoiseM, (sample) => smoother.add(sample));
  const repeats = new HeldAltitude((sample) => faults.add(sample));
  const stuckBarometer = new StuckReading();
  const stuckSpeed = new StuckReading();
  const held: TrackSample[] = [];
  const fixClock = new StreamClock();
  const motionClock = new StreamClock();
  const pressureClock = new StreamClock();
  /** The sensors' time when a fix last came. Silence is timed from it, since the two clocks may disagree. */
  let heardT = -Infinity;
  let releasedT = -Infinity;
  let keptT = Infinity;
  let newest: Fix | null = null;
  let completedT = -Infinity;
  let resumedT = -Infinity;
  /** Until the first fix after a pause is kept. */
  let isPaused = false;

  const gate = createJumpGate<TrackSample>((sample) => {
    breakIfSilentUntil(sample.t);
    keptT = sample.t;
    const altM = barometer.altAtM(sample.t);
    sample.barometerAltM = altM === null || stuckBarometer.isStuck(altM, sample) ? null : altM;
    // Any other speed may well be steady, as on a lift.
    if (sample.speedMs !== null && stuckSpeed.isStuck(sample.speedMs, sample) && sample.speedMs === 0)
      sample.speedMs = null;
    sample.resumed = isPaused;
    repeats.add(sample);
    isPaused = false;
  });

  function breakIfSilentUntil(t: number): void {
    if (!(t - keptT > MAX_GAP_MS)) return;
    keptT = Infinity;
    repeats.flush();
    faults.flush();
    smoother.flush();
    listener.onBreak();
  }

  function releaseFirst(): void {
    const first = held[0];
    held.shift();
    releasedT = first.t;
    gate(first);
  }

  function releaseUntil(t: number): void {
    while (held.length > 0 && held[0].t <= t) releaseFirst();
  }

  /** Releases the fixes that have nothing left to wait for, so that a run is scored soon after its end. */
  function releaseUnbroken(): void {
    const untilT = min(fixClock.nowT - UNBROKEN_WAIT_MS, passedT(motionClock), passedT(pressureClock));
    while (held.length > 0 && held[0].t < untilT && held[0].t - releasedT <= UNBROKEN_STEP_MS) releaseFirst();
  }

  function finish(): void {
    releaseUntil(Infinity);
    breakIfSilentUntil(Infinity);
  }

  function addFix(reported: Fix): void {
    if (!isTime(reported.t)) return;
    if (reported.resumed && reported.t > max(fixClock.nowT, resumedT)) {
      finish();
      resumedT = reported.t;
      isPaused = true;
    }
    fixClock.see(reported.t);
    const fix = toSample(reported);
    if (fix && fix.t > releasedT) {
      insertInOrder(held, fix, rankFixes);
      // A fix far ahead of the stream had a wild time, and does not stay the newest.
      if (!newest || fix.t > newest.t || newest.t - fixClock.nowT > MAX_FIX_DELAY_MS) newest = fix;
    }
    releaseUntil(fixClock.nowT - REORDER_MS);
  }

  /** No fix up to this time is still on its way. */
  function completeT(sensorT: number): number {
    if (fixClock.nowT === -Infinity) return sensorT - MAX_FIX_DELAY_MS;
    const silentMs = heardT === -Infinity ? 0 : sensorT - max(heardT, fixClock.nowT);
    return fixClock.nowT + max(-REORDER_MS, silentMs - MAX_FIX_DELAY_MS);
  }

  function settledT(): number {
    const waitingT = min(smoother.waitingFromT(), faults.waitingFromT(), repeats.waitingFromT());
    return min(waitingT, held[0]?.t ?? Infinity, max(completedT, releasedT));
  }

  return {
    add({ fixes = [], motion, pressure = [] }) {
      for (let i = 0; i < pressure.length; i++) {
        barometer.add(pressure[i]);
        pressureClock.see(pressure[i].t);
      }
      if (motion) {
        // Two rows, so that the clock can outvote one wild timestamp.
        const last = motion.length - STRIDE;
        if (last >= STRIDE) motionClock.see(motion[last - STRIDE]);
        if (last >= 0) motionClock.see(motion[last]);
      }
      const sensorT = max(motionClock.nowT, pressureClock.nowT);
      const beforeT = fixClock.nowT;
      for (let i = 0; i < fixes.length; i++) addFix(fixes[i]);
      if (fixClock.nowT !== beforeT || heardT === -Infinity) heardT = sensorT;

      const untilT = completeT(sensorT);
      releaseUntil(untilT);
      releaseUnbroken();
      breakIfSilentUntil(untilT);
      completedT = untilT;
      if (barometer.isCrowded()) barometer.forgetBefore(settledT());
    },
    finish,
    settledT,
    newest: () => newest,
  };
}
