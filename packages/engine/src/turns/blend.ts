// How much each signal counts in one block.
import { clamp } from '../score/turnScore';
import type { Handling } from './handling';
import type { LeanScale } from './leanScale';
import type { Moments } from './moments';
import { ramp } from './ramp';
import type { TurnSettings } from './settings';

/** Shaking may explain up to this share of its own power in the acceleration that the lean misses. */
const MAX_PASSED_SHAKE_SHARE = 0.75;
/** A lean that follows the acceleration this closely also takes over part of what the accelerometer would keep. */
const GOOD_LEAN = { from: 0.3, to: 0.6, share: 0.4 };
/** The heading's share in the peak under a hand. It is a rough witness, but neither a sway nor a tilt reaches it. */
const PEAK_HEADING_WEIGHT = { sway: 0.3, tilt: 0.6 };
/** How much more of the acceleration the heading explains than the lean. On snow it is the other way round. */
const POOR_LEAN = { from: 1, to: 1.15 };
/** A chest shows up to this many times less power by leaning and turning than it feels, and its heading counts less. */
const MAX_CHEST_FACTOR = 6;

export interface Blend {
  /** The lateral g is the acceleration and the lean, each times its weight. */
  accWeight: number;
  leanWeight: number;
  /** The power of that sum. */
  power: number;
  gPerRadS: number;
  /** The heading's share in finding a turn's edges, and in its peak. */
  headingWeight: number;
  peakHeadingWeight: number;
}

/** What the lean leaves unexplained is shaking, a hand, or force that it misses. It takes over from the first two. */
function leanShare({ accPower, accLean, leanPower, shakePower }: Moments, gPerLean: number, sway: number): number {
  if (gPerLean === 0) return 0;
  const agreement = accLean > 0 ? ramp((accLean * accLean) / (leanPower * accPower)) : 0;
  const missedPower = accPower - gPerLean * (2 * accLean - gPerLean * leanPower);
  const shakenShare = ramp((MAX_PASSED_SHAKE_SHARE * shakePower) / missedPower);
  const goodShare = GOOD_LEAN.share * shakenShare * ramp(agreement, GOOD_LEAN.from, GOOD_LEAN.to);
  return 1 - (1 - Math.min(agreement, shakenShare)) * (1 - goodShare) * (1 - sway);
}

export function blendOf(
  around: Moments,
  { gPerLean, gain }: LeanScale,
  { sway, tilt, twist, looseLean }: Handling,
  settings: TurnSettings,
): Blend {
  const { accPower, accLean, accHeading, leanPower, leanHeading, leanPath, headingPower, shakePower } = around;
  const share = leanShare(around, gPerLean, sway);
  const accWeight = gain * (1 - share);
  const leanWeight = gain * share * gPerLean;
  const power = accWeight * (accWeight * accPower + 2 * leanWeight * accLean) + leanWeight * leanWeight * leanPower;
  const withHeading = accWeight * accHeading + leanWeight * leanHeading;

  const doubt = settings.headingShakeShare * clamp(power / leanPath, 1, MAX_CHEST_FACTOR);
  const shakenShare = ramp(shakePower / (shakePower + doubt * doubt * power));
  const headingShare = 1 - (1 - shakenShare) * (1 - Math.max(sway, tilt));
  const headingOverLean = (accHeading * accHeading * leanPower) / (accLean * accLean * headingPower);
  const leanDoubt = Math.max(tilt, looseLean, share * ramp(headingOverLean, POOR_LEAN.from, POOR_LEAN.to));
  return {
    accWeight,
    leanWeight,
    power,
    gPerRadS: withHeading > 0 && headingPower > 0 ? withHeading / headingPower : 0,
    headingWeight: settings.maxHeadingWeight * headingShare * (1 - twist),
    peakHeadingWeight: Math.max(PEAK_HEADING_WEIGHT.sway * sway, PEAK_HEADING_WEIGHT.tilt * leanDoubt) * (1 - twist),
  };
}
