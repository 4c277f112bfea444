// How many g a rider's lean stands for, and how far to believe the accelerometer about it.
import { PASSED_SNOW_SHARE } from './handling';
import type { Moments } from './moments';

/** The squared error of a measured scale is this many times the share of noise, over the number of frames. */
const ERROR_FRAMES = 12;
/**
 * Where the path's g is about the lean's (their log ratio is within `width` of `middle`), the turn is balanced and they
 * give its g within `leastError`. A skid, a snowplough or a chest pocket sets them apart, and they then say little.
 */
const BALANCED = { middle: 0.08, width: 0.1, leastError: 0.014, errorPerApart: 1.5 };
/** A difference of this many errors is no noise, and the accelerometer is believed again. */
const MAX_CHANCE_ERRORS = 5;
/** Under a hand, a turn earns this share of what its lean and its path bear out, so that handling never pays. */
const HANDLED_SHARE = 0.9;
/** A chest bears out only half of its g, so a cut to below this share waits until the hand is nearly certain. */
const SUSPECTED_SHARE = 0.8;

export interface LeanScale {
  /** 0 where the lean says nothing. */
  gPerLean: number;
  /** What the lateral g is multiplied by. */
  gain: number;
}

/** The gain that moves a measured scale towards the balanced one, as far as shaking may have put it off. */
function shakenGain(wide: Moments, gPerLean: number, balancedGPerLean: number, frames: number): number {
  const { accPower, accLean, accHeading, headingPower, leanPower, pathPower, shakePower } = wide;
  const noisePower = Math.min(Math.max(0, accPower - gPerLean * accLean), PASSED_SNOW_SHARE * shakePower);
  const measuredVariance = (ERROR_FRAMES * noisePower * headingPower) / (frames * accHeading * accHeading);
  const apart = Math.max(0, Math.abs(Math.log(pathPower / leanPower) / 2 - BALANCED.middle) - BALANCED.width);
  const apartError = BALANCED.errorPerApart * apart;
  const variance = measuredVariance + BALANCED.leastError * BALANCED.leastError + apartError * apartError;
  const difference = Math.log(balancedGPerLean / gPerLean);
  const surprise = (difference * difference) / variance / (MAX_CHANCE_ERRORS * MAX_CHANCE_ERRORS);
  return Math.exp(((measuredVariance / variance) * difference) / (1 + surprise * surprise));
}

/** `wide` are the moments over about `frames` frames, and `handled` is from 0 to 1. */
export function leanScale(wide: Moments, frames: number, hasSpeed: boolean, handled: number): LeanScale {
  if (!(wide.accHeading > 0 && wide.leanHeading > 0 && wide.leanPower > 0)) return { gPerLean: 0, gain: 1 };
  // Only what follows the heading sets the scale. Neither shaking nor the false lean of a slipped phone does.
  const gPerLean = wide.accHeading / wide.leanHeading;
  // In a balanced turn, the tangent of the lean and the speed times the heading rate each give the g with no
  // accelerometer. A skid raises the one as it lowers the other, so their geometric mean is used.
  const hasPath = hasSpeed && wide.leanPath > 0;
  const balancedGPerLean = hasPath ? Math.sqrt(wide.leanPath / wide.leanPower) : 1;
  const gain = (hasPath && shakenGain(wide, gPerLean, balancedGPerLean, frames)) || 1;
  const handledGain = HANDLED_SHARE * Math.min(gain, balancedGPerLean / gPerLean);
  const mildGain = Math.max(handledGain, SUSPECTED_SHARE * gain);
  return { gPerLean, gain: gain + handled * (mildGain - gain + handled * handled * (handledGain - mildGain)) };
}
