import { BLOCK_FRAMES, blockCount } from '../motion/filters';
import { FRAME_MS, FRAME_S } from '../motion/frames';
import type { RiderMotion } from '../motion/riderMotion';
import { STANDARD_GRAVITY_MPS2 } from '../samples';
import { blendOf, type Blend } from './blend';
import { toBlocks, type Blocks } from './blocks';
import { findHandling } from './handling';
import { leanScale } from './leanScale';
import { localMean, localMoments, sharedByBlocks, type Moments } from './moments';
import { USUAL_SPEED_MPS } from './pace';
import { ramp } from './ramp';
import { keepRiding } from './riding';
import type { TurnSettings } from './settings';

/** A bell averages about as many frames as a plain mean this many times its width. */
const BELL_BREADTH = 1.8;
/** A hand spoils the lean's scale far around it: from this share of the time nearby, and wholly at that. */
const HANDLED_NEARBY = { windowS: 30, from: 0.02, to: 0.3 };
/** Skidding and noise in the heading make a fitted scale too small, by up to this factor. */
const SCALE_SLACK = 1.2;
/** Edges are timed on the mean of the heading rate this many frames before and after, which evens out its jitter. */
const TIMING_FRAMES = 2;

export interface Fused {
  /** The best estimate of the lateral acceleration. Peaks are read from it. */
  latG: Float64Array;
  /** The same, fused with the heading rate. Its sign changes tell the turns apart. */
  turningG: Float64Array;
  /** A smoother `turningG`, in which they are timed. */
  timingG: Float64Array;
  /** These two have an entry for each block. */
  moments: Moments[];
  blends: Blend[];
  /** The time in which it is certain that a hand moved the phone. */
  handledMs: number;
}

/**
 * How far the acceleration and the lean sit off zero in each block. Both rest on a mean that a slope, a shift of the
 * posture or shaking puts off, which would lose the turns to one side. The heading rate needs no such mean.
 */
function offsets(
  blocks: Blocks,
  wide: Moments[],
  speedsMps: Float64Array,
  windowS: number,
): { accG: Float64Array; leanRad: Float64Array } {
  const [accG, leanRad, heading, leanSquare] = [blocks.acc, blocks.lean, blocks.heading, blocks.leanPower].map(
    localMean(blocks, windowS),
  );
  wide.forEach(({ accHeading, leanHeading, headingPower }, i) => {
    // A chest turns little in each turn but fully in a long bend, and a pivot on the spot has no g, so the speed bounds the scale.
    const gPerRadS = Math.min((SCALE_SLACK * accHeading) / headingPower, speedsMps[i] / STANDARD_GRAVITY_MPS2);
    const bendG = gPerRadS > 0 ? gPerRadS * heading[i] : 0;
    accG[i] -= bendG;
    leanRad[i] =
      (leanRad[i] - bendG * SCALE_SLACK * ramp(leanHeading / accHeading, 0, SCALE_SLACK)) / (1 + leanSquare[i]);
  });
  return { accG, leanRad };
}

/**
 * The accelerometer gives the size of a turn but carries the shaking, most of all at low rates, and whatever a hand does.
 * The lean and the heading are smooth but have no fixed scale: a chest hardly turns, and a snowplough hardly leans. So
 * each is scaled to the acceleration, and takes over as far as that cannot be trusted.
 * `speedsMps` and `ridingShares` have a value for each block, or are null where the run has no track.
 */
export function fuse(
  motion: RiderMotion,
  speedsMps: Float64Array | null,
  ridingShares: Float64Array | null,
  settings: TurnSettings,
): Fused {
  const { lateralG, lean: leans, headingRateRadS } = motion;
  const count = lateralG.length;
  const takenSpeedsMps = speedsMps ?? new Float64Array(blockCount(count)).fill(USUAL_SPEED_MPS);
  const blocks = toBlocks(motion, takenSpeedsMps);
  if (speedsMps && ridingShares) keepRiding(blocks, ridingShares, speedsMps);
  const nearMean = localMean(blocks, settings.fusionWindowS);
  const moments = localMoments(blocks, nearMean);
  const wide = localMoments(blocks, localMean(blocks, settings.leanScaleWindowS));
  const wideFrames = Math.min(count, (BELL_BREADTH * settings.leanScaleWindowS) / FRAME_S);
  const handling = findHandling(blocks, moments, nearMean, speedsMps, motion.sampleStepMs);
  const nearby = localMean(
    blocks,
    HANDLED_NEARBY.windowS,
  )(blocks.fullness.map((share, i) => share * handling[i].any * handling[i].any));
  const blends = sharedByBlocks(moments.length, (i) => {
    const handled = Math.max(handling[i].any, ramp(nearby[i], HANDLED_NEARBY.from, HANDLED_NEARBY.to));
    return blendOf(moments[i], leanScale(wide[i], wideFrames, speedsMps !== null, handled), handling[i], settings);
  });
  const { accG, leanRad } = offsets(blocks, wide, takenSpeedsMps, settings.offsetWindowS);

  const latG = new Float64Array(count);
  const turningG = new Float64Array(count);
  const timingG = new Float64Array(count);
  // A turn is under way between the hips' turning and the edges' bite, so half of the lead is given back.
  const ahead = Math.round(settings.headingLeadS / FRAME_S / 2);
  const last = count - 1;
  const reach = TIMING_FRAMES;
  let handledFrames = 0;
  for (let block = 0, i = 0; i < count; block++) {
    const { accWeight, leanWeight, gPerRadS, headingWeight, peakHeadingWeight } = blends[block];
    const accOffsetG = accG[block];
    const leanOffsetRad = leanRad[block];
    const end = Math.min(count, i + BLOCK_FRAMES);
    if (handling[block].any === 1) handledFrames += end - i;
    for (; i < end; i++) {
      const lean = leans[i];
      const estimateG =
        accWeight * (lateralG[i] - accOffsetG) + leanWeight * (lean - leanOffsetRad * (1 + lean * lean));
      const now = i + ahead < last ? i + ahead : last;
      const before = headingRateRadS[now > reach ? now - reach : 0];
      const after = headingRateRadS[now + reach < last ? now + reach : last];
      latG[i] = estimateG + peakHeadingWeight * (gPerRadS * headingRateRadS[i] - estimateG);
      turningG[i] = estimateG + headingWeight * (gPerRadS * headingRateRadS[now] - estimateG);
      timingG[i] = estimateG + headingWeight * ((gPerRadS * (before + after)) / 2 - estimateG);
    }
  }
  return { latG, turningG, timingG, moments, blends, handledMs: handledFrames * FRAME_MS };
}
