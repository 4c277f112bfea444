import { bell, BLOCK_FRAMES, blockMeans } from '../motion/filters';
import { FRAME_S } from '../motion/frames';
import type { RiderMotion } from '../motion/riderMotion';
import type { TurnSettings } from './settings';

/** Local means, one a block, of the products of lateral acceleration (g), heading rate (h), lean (l) and shaking (s). */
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
 * acceleration, and takes over as far as the shaking makes that worthwhile.
 */
export function fuse({ lateralG, shakeG, lean, headingRateRadS }: RiderMotion, settings: TurnSettings): Fused {
  const width = settings.fusionWindowS / FRAME_S;
  const ghBlocks = blockMeans(lateralG, headingRateRadS);
  const moments: Moments = {
    gg: bell(blockMeans(lateralG, lateralG), width),
    gh: bell(ghBlocks, width),
    gl: bell(blockMeans(lateralG, lean), width),
    hh: bell(blockMeans(headingRateRadS, headingRateRadS), width),
    ll: bell(blockMeans(lean, lean), width),
    ss: bell(blockMeans(shakeG, shakeG), width),
  };
  const { gg, gh, gl, hh, ll, ss } = moments;
  // Only what follows the heading sets the lean's scale. Neither shaking nor the false lean of a slipped phone does.
  const scaleGh = bell(ghBlocks, settings.leanScaleWindowS / FRAME_S);
  const scaleLh = bell(blockMeans(lean, headingRateRadS), settings.leanScaleWindowS / FRAME_S);
  const headingDoubt = settings.headingShakeShare ** 2;
  const { maxHeadingWeight, passedShakeShare } = settings;
  const count = lateralG.length;
  const blockFrames = BLOCK_FRAMES;
  const latG = new Float64Array(count);
  const turningG = new Float64Array(count);
  // A turn is under way between the hips' turning and the edges' bite, so half of the lead is given back.
  const ahead = Math.round(settings.headingLeadS / FRAME_S / 2);

  for (let block = 0, i = 0; i < count; block++) {
    const power = gg[block];
    const shake = ss[block];
    let gPerLean = 0;
    let leanWeight = 0;
    if (gl[block] > 0 && scaleGh[block] > 0 && scaleLh[block] > 0 && ll[block] > 0 && power > 0) {
      gPerLean = scaleGh[block] / scaleLh[block];
      const agreement = (gl[block] * gl[block]) / (ll[block] * power);
      // What the lean leaves unexplained is shaking, or force that it misses. It takes over as far as that is shaking.
      const shakenShare = (passedShakeShare * shake) / (power - gPerLean * (2 * gl[block] - gPerLean * ll[block]));
      leanWeight = shakenShare >= 0 && shakenShare < agreement ? shakenShare : agreement;
    }
    const gPerRadS = gh[block] > 0 && hh[block] > 0 ? gh[block] / hh[block] : 0;
    const headingWeight = shake > 0 ? (maxHeadingWeight * shake) / (shake + headingDoubt * power) : 0;

    for (const end = i + blockFrames < count ? i + blockFrames : count; i < end; i++) {
      const measuredG = lateralG[i];
      const estimateG = measuredG + leanWeight * (gPerLean * lean[i] - measuredG);
      const headingG = gPerRadS * headingRateRadS[i + ahead < count ? i + ahead : i];
      latG[i] = estimateG;
      turningG[i] = estimateG + headingWeight * (headingG - estimateG);
    }
  }
  return { latG, turningG, moments };
}
