import { localMean } from '../motion/filters';
import { FRAME_S } from '../motion/frames';
import type { RiderMotion } from '../motion/riderMotion';
import type { TurnSettings } from './settings';

/** Local means of the products of the lateral acceleration (g), heading rate (h), lean (l) and shaking (s). */
export interface Moments {
  gg: Float64Array;
  gh: Float64Array;
  gl: Float64Array;
  hh: Float64Array;
  ll: Float64Array;
  ss: Float64Array;
}

export interface Fused {
  /** The best estimate of the lateral acceleration. Peaks are read from it. */
  latG: Float64Array;
  /** The same, fused with the heading rate. Turns begin and end where it changes sign. */
  turningG: Float64Array;
  moments: Moments;
}

/**
 * The accelerometer gives the size of a turn but carries the shaking, most of all at low rates. The lean and the heading
 * are smooth but have no fixed scale: a chest hardly turns, and a snowplough hardly leans. So each is scaled to the
 * acceleration by least squares, and takes over as far as the shaking makes that worthwhile.
 */
export function fuse({ lateralG, shakeG, lean, headingRateRadS }: RiderMotion, settings: TurnSettings): Fused {
  const width = settings.fusionWindowS / FRAME_S;
  const moments: Moments = {
    gg: localMean(lateralG, lateralG, width),
    gh: localMean(lateralG, headingRateRadS, width),
    gl: localMean(lateralG, lean, width),
    hh: localMean(headingRateRadS, headingRateRadS, width),
    ll: localMean(lean, lean, width),
    ss: localMean(shakeG, shakeG, width),
  };
  const { gg, gh, gl, hh, ll, ss } = moments;
  const scaleGl = localMean(lateralG, lean, settings.leanScaleWindowS / FRAME_S);
  const scaleLl = localMean(lean, lean, settings.leanScaleWindowS / FRAME_S);
  const headingDoubt = settings.headingShakeShare ** 2;
  const { maxHeadingWeight, passedShakeShare } = settings;
  const count = lateralG.length;
  const latG = new Float64Array(count);
  const turningG = new Float64Array(count);
  // A turn is under way between the hips' turning and the edges' bite, so half of the lead is given back.
  const ahead = Math.round(settings.headingLeadS / FRAME_S / 2);

  for (let i = 0; i < count; i++) {
    const power = gg[i];
    const shake = ss[i];
    let estimateG = lateralG[i];
    if (gl[i] > 0 && scaleGl[i] > 0 && ll[i] > 0 && power > 0) {
      const gPerLean = scaleGl[i] / scaleLl[i];
      const agreement = (gl[i] * gl[i]) / (ll[i] * power);
      // What the lean leaves unexplained is shaking, or force that it misses. It takes over as far as that is shaking.
      const shakenShare = (passedShakeShare * shake) / (power - gPerLean * (2 * gl[i] - gPerLean * ll[i]));
      const weight = shakenShare >= 0 && shakenShare < agreement ? shakenShare : agreement;
      estimateG += weight * (gPerLean * lean[i] - estimateG);
    }
    const headingG = gh[i] > 0 && hh[i] > 0 ? (gh[i] / hh[i]) * headingRateRadS[i + ahead < count ? i + ahead : i] : 0;
    const headingWeight = shake > 0 ? (maxHeadingWeight * shake) / (shake + headingDoubt * power) : 0;
    latG[i] = estimateG;
    turningG[i] = estimateG + headingWeight * (headingG - estimateG);
  }
  return { latG, turningG, moments };
}
