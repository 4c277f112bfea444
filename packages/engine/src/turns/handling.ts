// In a turn the acceleration, the lean and the heading move together. A hand moves one or two of them alone.
import { FRAME_MS } from '../motion/frames';
import { REST_SPEED_MPS } from '../track/smoother';
import type { Blocks } from './blocks';
import { sharedByBlocks, type LocalMean, type Moments } from './moments';
import { ramp } from './ramp';

/**
 * A sway is power, in g², that the rider and the snow do not explain. Riding leaves some of that too: a floor, a share of
 * the turns' power and a share of the snow's. Suspicion begins at `from` times their sum, and is certain at `to` times.
 * No recorded rider passes 1.3 sideways, or 1.2 forwards, where braking allows more.
 */
const SIDEWAYS = { floor: 0.015, turnShare: 0.06, snowShare: 0.15, from: 0.6, to: 1.7 };
const FORWARDS = { floor: 0.02, turnShare: 0.5, snowShare: 0.3, from: 0.8, to: 1.8 };
/** Snow shakes at every rate, so about this much of its power passes the low-pass for each part that is stopped. */
export const PASSED_SNOW_SHARE = 0.55;
/** A mean size, squared, falls short of the power by about this factor. */
const POWER_PER_SQUARED_SIZE = 1.25;
/** The share of the shaking that its neighbours in time do not foretell: a third or more on snow, and 0 for one tone. */
const SURPRISE = { snow: 0.3, tone: 0.15 };
/** How like the shaking is to itself a frame later: a third at most on snow, and more for a tone near the cutoff. */
const LIKENESS = { snow: 0.35, tone: 0.6 };
/**
 * With about one sample in a frame, one in its middle keeps more of the fast shaking than two at its ends. That shaking
 * has little likeness, and less of it passes the low-pass.
 */
const FLICKER = { from: 0.12, to: -0.1, discount: 0.3, fromStepMs: 60 };
/** Fewer samples than frames make any shaking smooth, so from these steps between them on it shows no tone. */
const SPARSE_STEP_MS = { from: 105, to: 120 };
/** Telling a hand from a rider takes a few turns. A piece of motion between two gaps may hold too few blocks for that. */
const ENOUGH_BLOCKS = { from: 8, to: 14 };
/** The g that follows the heading, for each g of its path: about 1 or less on the legs, and more on the chest. */
const G_PER_PATH_G = { legs: 1.1, chest: 1.4 };
/** A rider's lean is never brisker than the heading of their legs, and little more than their chest's. The floor is in 1/s². */
const TILT = { floor: 0.03, from: 0.85, to: 1.1, chestSlack: 0.5, quickSlack: 0.25 };
/** In turns this quick the heading has no room to be brisker than the lean. */
const QUICK_HZ = { from: 0.38, to: 0.52 };
/**
 * A slow tilt hides among the turns, but makes the lean both brisker and less like the heading. `from` and `to` are for
 * the sum of the two. It counts where the lean is clear and large for the path's g, and proves no more than `tilt`.
 */
const LOOSE_LEAN = { from: 1, to: 1.2, tilt: 0.5, lean: { from: 0.12, to: 0.22 }, perPathG: { from: 0.4, to: 0.6 } };
/** A heading this quick is either quick turns, which the lean follows closely, or a hand. It proves no more than `sway`. */
const FLUTTER = { fromHz: 0.52, toHz: 0.62, agreement: 0.85, poorAgreement: 0.7, sway: 0.9 };
/** Heading that the lean does not follow, against what it does. Skidding reaches 0.9. The floor is in g². */
const TWIST = { floor: 0.05, from: 1.1, to: 1.9 };

/** How sure it is that a hand moved the phone around one block, in each way and in any, from 0 to 1. */
export interface Handling {
  sway: number;
  tilt: number;
  twist: number;
  any: number;
  /** How sure it is that the lean has a movement of its own, which the heading does not share. */
  looseLean: number;
}

/** The power in one block of the acceleration that the lean and the heading around it do not explain. */
function unexplainedPower(blocks: Blocks, around: Moments, i: number): number {
  const { leanPower, headingPower, accLean, accHeading, leanHeading } = around;
  const determinant = leanPower * headingPower - leanHeading * leanHeading;
  const fittedPerLean = (accLean * headingPower - accHeading * leanHeading) / determinant;
  // Nobody leans out of a turn, so a lean that does explains nothing.
  const perLean = fittedPerLean > 0 ? fittedPerLean : 0;
  const perHeading = (accHeading - perLean * leanHeading) / headingPower || 0;
  return (
    blocks.accPower[i] +
    perLean * (perLean * blocks.leanPower[i] - 2 * blocks.accLean[i]) +
    perHeading * (perHeading * blocks.headingPower[i] - 2 * blocks.accHeading[i]) +
    2 * perLean * perHeading * blocks.leanHeading[i]
  );
}

function swayOf(power: number, turnPower: number, snowPower: number, allowed: typeof SIDEWAYS): number {
  const usualPower = allowed.floor + allowed.turnShare * turnPower + allowed.snowShare * snowPower;
  return ramp((power - PASSED_SNOW_SHARE * snowPower) / usualPower, allowed.from, allowed.to);
}

function looseLeanOf({ leanPower, pathPower }: Moments, briskness: number, agreement: number): number {
  const { from, to, lean, perPathG } = LOOSE_LEAN;
  const looseness = ramp(briskness + 1 - agreement, from, to);
  if (looseness === 0) return 0;
  const clearness = ramp(Math.sqrt(leanPower), lean.from, lean.to);
  return looseness * clearness * ramp(Math.sqrt(leanPower / pathPower), perPathG.from, perPathG.to);
}

/** `speedsMps` is null where the run has no track. */
export function findHandling(
  blocks: Blocks,
  moments: Moments[],
  mean: LocalMean,
  speedsMps: Float64Array | null,
  sampleStepMs: number,
): Handling[] {
  const count = moments.length;
  const sureness = ramp(count, ENOUGH_BLOCKS.from, ENOUGH_BLOCKS.to);
  const toneSureness = ramp(sampleStepMs, SPARSE_STEP_MS.to, SPARSE_STEP_MS.from);
  const flickerDiscount = sampleStepMs > FLICKER.fromStepMs ? FLICKER.discount : 0;
  // Sparse samples fold more of the snow's shaking under the cutoff, and leave less of it above to be measured.
  const folding = Math.max(1, sampleStepMs / FRAME_MS) ** 2;
  // Sizes are averaged, not powers, so that one bump does not pass for a hand. At rest a hand can earn nothing.
  const steadyPower = (powers: Float64Array): Float64Array => {
    const sizes = new Float64Array(count);
    const { sqrt } = Math;
    const restMps = REST_SPEED_MPS;
    for (let i = 0; i < count; i++) if (!speedsMps || speedsMps[i] >= restMps) sizes[i] = sqrt(powers[i]) || 0;
    const means = mean(sizes);
    for (let i = 0; i < count; i++) means[i] *= POWER_PER_SQUARED_SIZE * means[i];
    return means;
  };
  const sideways = steadyPower(blocks.accPower.map((_, i) => unexplainedPower(blocks, moments[i], i)));
  const forwards = steadyPower(blocks.forwardPower);
  const shaking = steadyPower(blocks.shakePower);
  const leanChange = steadyPower(blocks.leanChangePower);
  const headingChange = steadyPower(blocks.headingChangePower);
  const lean = steadyPower(blocks.leanPower);
  const heading = steadyPower(blocks.headingPower);
  const lagOne = mean(blocks.shakeLagOne);
  const lagTwo = mean(blocks.shakeLagTwo);

  return sharedByBlocks(count, (i) => {
    const { accPower, accHeading, leanPower, headingPower, pathPower, leanHeading, shakePower } = moments[i];
    // A hand that is quicker than the low-pass shows in the shaking, as one tone.
    const likeness = lagOne[i] / shakePower;
    const surprise = 1 + lagTwo[i] / shakePower - 2 * likeness * likeness;
    const toneShare =
      toneSureness *
      Math.max(ramp(surprise, SURPRISE.snow, SURPRISE.tone), ramp(likeness, LIKENESS.snow, LIKENESS.tone));
    // Shaking changes many times within a block, so the square of its size is its power as it is.
    const tonePower = (toneShare * shaking[i]) / POWER_PER_SQUARED_SIZE;
    const passing = 1 - flickerDiscount * ramp(likeness, FLICKER.from, FLICKER.to);
    const snowPower = folding * passing * (shaking[i] / POWER_PER_SQUARED_SIZE - tonePower);
    const forceSway = Math.max(
      swayOf(sideways[i] + tonePower, Math.max(0, accPower - sideways[i]), snowPower, SIDEWAYS),
      swayOf(forwards[i], accPower, snowPower, FORWARDS),
    );

    const agreement = (leanHeading * leanHeading) / (leanPower * headingPower);
    const briskness = leanChange[i] / (POWER_PER_SQUARED_SIZE * TILT.floor + (lean[i] * headingChange[i]) / heading[i]);
    const onChest = ramp(accHeading / Math.sqrt(headingPower * pathPower), G_PER_PATH_G.legs, G_PER_PATH_G.chest);
    const headingHz = Math.sqrt(headingChange[i] / heading[i]) / (2 * Math.PI);
    const slack = onChest * TILT.chestSlack + ramp(headingHz, QUICK_HZ.from, QUICK_HZ.to) * TILT.quickSlack;
    // In quick turns a chest's heading and lean agree poorly anyway, so these two signs hold only on the legs.
    const looseLean = sureness * (1 - onChest) * looseLeanOf(moments[i], briskness - slack, agreement);
    const tilt = Math.max(sureness * ramp(briskness - slack, TILT.from, TILT.to), LOOSE_LEAN.tilt * looseLean);
    const flutter =
      ramp(headingHz, FLUTTER.fromHz, FLUTTER.toHz) * ramp(agreement, FLUTTER.agreement, FLUTTER.poorAgreement);
    const sway = sureness * Math.max(forceSway, FLUTTER.sway * flutter * (1 - onChest));
    const strayShare = (pathPower * (1 - agreement)) / (TWIST.floor + agreement * pathPower + leanPower);
    const twist = speedsMps ? sureness * ramp(strayShare, TWIST.from, TWIST.to) : 0;
    return { sway, tilt, twist, any: Math.max(sway, tilt, twist), looseLean };
  });
}
