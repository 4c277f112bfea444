// Only large cabins go faster than a gondola. Their passengers stand, so they start and stop gently. A rider need not.
import { samplesOf, type Step } from '../steps';

/** A large cabin takes twice this long between the two speeds. */
const SUDDEN = { slowMps: 3, fastMps: 7, withinMs: 3000 };

/** Marks the faster of two steps in a row if the speed changes suddenly by the end of them. Returns its start if so. */
export function markSudden(before: Step, step: Step): number {
  const { slowMps, fastMps, withinMs } = SUDDEN;
  const startMps = before.from.paceMps;
  if (Math.max(startMps, step.from.paceMps, step.to.paceMps) < fastMps) return Infinity;
  if (Math.min(startMps, step.from.paceMps, step.to.paceMps) >= slowMps) return Infinity;
  const samples = samplesOf(before === step ? [step] : [before, step]);
  const slow = samples.filter(({ paceMps }) => paceMps < slowMps);
  const fast = samples.find(
    ({ t, paceMps }) =>
      paceMps >= fastMps &&
      slow.some((other) => Math.abs(t - other.t) <= withinMs && Math.max(t, other.t) > step.from.t),
  );
  if (!fast) return Infinity;
  const faster = fast.t > step.from.t ? step : before;
  faster.isSudden = true;
  return faster.from.t;
}
