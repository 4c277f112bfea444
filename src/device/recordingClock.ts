import type { ClockError } from './satelliteTime';

/** A smaller step disturbs nothing. */
const MIN_STEP_MS = 500;
/** The processor cannot sleep while sensors deliver, which is every second unless JavaScript is busy. */
const AWAKE_MS = 5000;

/**
 * The phone's clock less its known error, except that it runs on evenly when the phone's is set during a recording.
 * Otherwise a run would be torn apart, and after a step back the new samples would pass for ones already seen.
 */
export interface RecordingClock {
  now(): number;
  /** Ignores steps from now until `release`, and moves up to `notBeforeT` if it is behind that. */
  hold(notBeforeT: number): void;
  release(): void;
  /** Another number for each time that it is held, and null in between. */
  currentHold(): number | null;
  /** Jumps to the true time, and remembers the phone's error. */
  correctBy(stepMs: number): void;
  /** Call as sensors deliver. The steady clock may stop in sleep, so only then is a step forward known to be one. */
  noteAwake(): void;
}

export function createRecordingClock(clockError: ClockError): RecordingClock {
  let isHeld = false;
  let releaseCount = 0;
  let correctionMs = 0;
  let lastWallLeadMs = 0;
  let awakeUntilMs = -Infinity;

  function now(): number {
    const wallT = Date.now();
    const steadyMs = performance.now();
    const stepMs = Math.round(wallT - steadyMs - lastWallLeadMs);
    lastWallLeadMs = wallT - steadyMs;
    if (!isHeld) correctionMs = clockError.correctionAt(wallT);
    else if (stepMs < -MIN_STEP_MS || (stepMs > MIN_STEP_MS && steadyMs < awakeUntilMs)) correctionMs -= stepMs;
    return wallT + correctionMs;
  }

  return {
    now,
    hold(notBeforeT) {
      // By whole seconds, which leaves samples where they were in the engine's frames.
      const behindS = Math.ceil((notBeforeT - now()) / 1000);
      correctionMs += Math.max(0, behindS) * 1000;
      isHeld = true;
    },
    release() {
      isHeld = false;
      releaseCount++;
    },
    currentHold: () => (isHeld ? releaseCount : null),
    correctBy(stepMs) {
      now();
      correctionMs += stepMs;
      clockError.remember(correctionMs, Date.now());
    },
    noteAwake() {
      // A step from before the sensors came back may have been sleep.
      now();
      awakeUntilMs = performance.now() + AWAKE_MS;
    },
  };
}
