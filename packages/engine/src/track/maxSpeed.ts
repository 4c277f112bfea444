import type { TrackPoint } from '../results';
import { paceBetweenMps } from './geo';
import { median, medianInPlace } from './numbers';
import { withoutBursts, type SpeedReading } from './speedBursts';

const ROLLING_MS = 3000;
/** A reading stands for the time nearest to it up to this far off, so that no single one fills a window. */
const READING_REACH_MS = 1000;
/** Over a shorter step, the error in a fix's time outweighs the distance covered. */
const MIN_STEP_MS = 900;
/** A step this many times longer than usual bridges dropped fixes, and often the jump that they were dropped for. */
const BRIDGING_STEPS = 3;
/** A position that has lagged catches up in a step or two. So no step counts as much faster than most of those around it. */
const PEAK = { factor: 1.25, steps: 2 };

interface Step {
  durationMs: number;
  speedMps: number;
}

export function reportedSpeeds<T extends Pick<TrackPoint, 't' | 'speedMs'>>(
  points: readonly T[],
): (T & SpeedReading)[] {
  return points.filter((point): point is T & SpeedReading => point.speedMs !== null);
}

function receiverSteps(readings: readonly SpeedReading[]): Step[] {
  const steps: Step[] = [];
  for (let i = 1; i < readings.length; i++) {
    const from = readings[i - 1];
    const to = readings[i];
    const heldMs = Math.min(READING_REACH_MS, (to.t - from.t) / 2);
    const betweenMs = to.t - from.t - 2 * heldMs;
    steps.push({ durationMs: heldMs, speedMps: from.speedMs });
    if (betweenMs > 0) steps.push({ durationMs: betweenMs, speedMps: (from.speedMs + to.speedMs) / 2 });
    steps.push({ durationMs: heldMs, speedMps: to.speedMs });
  }
  return steps;
}

function positionSteps(points: readonly TrackPoint[]): Step[] {
  const steps: (SpeedReading & Pick<Step, 'durationMs'>)[] = [];
  let from = points[0];
  for (const to of points) {
    if (to.t - from.t < MIN_STEP_MS) continue;
    steps.push({ t: (from.t + to.t) / 2, durationMs: to.t - from.t, speedMs: paceBetweenMps(from, to) });
    from = to;
  }
  const usualMs = median(steps.map(({ durationMs }) => durationMs)) ?? 0;
  const believed = withoutBursts(steps.filter(({ durationMs }) => durationMs <= BRIDGING_STEPS * usualMs));
  return believed.map(({ durationMs, speedMs }, i) => {
    const around = believed.slice(Math.max(0, i - PEAK.steps), i + PEAK.steps + 1).map((step) => step.speedMs);
    return { durationMs, speedMps: Math.min(speedMs, PEAK.factor * (medianInPlace(around, around.length) ?? 0)) };
  });
}

function meanMpsFrom(steps: readonly Step[], first: number): number {
  let leftMs = ROLLING_MS;
  let sum = 0;
  for (let i = first; i < steps.length && leftMs > 0; i++) {
    const { durationMs, speedMps } = steps[i];
    const takenMs = durationMs < leftMs ? durationMs : leftMs;
    sum += takenMs * speedMps;
    leftMs -= takenMs;
  }
  return sum / ROLLING_MS;
}

/** The best of the windows that begin with a step, or `leastMps` if that is more. */
function highestMeanMps(steps: readonly Step[], leastMps: number): number {
  let highestMps = leastMps;
  // Only a window that holds a step faster than the best so far can beat it, so the others are passed over.
  for (let fast = 0, first = 0; fast < steps.length; fast++) {
    if (steps[fast].speedMps <= highestMps) continue;
    let from = fast;
    for (let leadMs = 0; from > first && leadMs < ROLLING_MS;) leadMs += steps[--from].durationMs;
    for (first = from; first <= fast; first++) highestMps = Math.max(highestMps, meanMpsFrom(steps, first));
  }
  return highestMps;
}

/** The highest mean over 3 s: of the receiver's speed where most points have one, else of the speed between points. */
export function maxSpeedMs(points: readonly TrackPoint[]): number {
  const readings = reportedSpeeds(points);
  const steps = 2 * readings.length >= points.length ? receiverSteps(readings) : positionSteps(points);
  // The best window either begins or ends with a step.
  const forwardsMps = highestMeanMps(steps, 0);
  return highestMeanMps(steps.reverse(), forwardsMps);
}
