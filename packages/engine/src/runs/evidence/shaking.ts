// Snow shakes a phone without a pattern, and the harder the faster. A seat leaves it calm, and a hand swings it in a rhythm.
import { MOTION_ACC, MOTION_STRIDE, type MotionBatch } from '../../samples';
import { motionRowAt } from '../../sampleSlices';
import { medianInPlace } from '../../track/numbers';
import type { Step } from '../steps';

// Metro reads an import through a getter, which is too slow for a loop over samples.
const STRIDE = MOTION_STRIDE;
const ACC = MOTION_ACC;

/** The force is read on the clock's fifths, so that any sampling rate, and thinned motion, give the same jolts. */
const BEAT_MS = 200;
/** Two seconds of motion. */
const MIN_JOLTS = 10;
/** For each m/s. Recorded riders have over twice the calm figure on the chest, and over four times in a pocket. */
const JOLT_MPS2 = { calm: 0.1, snow: 0.13 };
/** A phone held quietly in the hand has less than this. */
const LEAST_SNOW_JOLT_MPS2 = 0.5;
/** Rhythms explain half of a recorded rider's shaking and at most 0.82, and nearly all of a swing. */
const RHYTHM_SHARE = 0.9;

/**
 * The share of the jolts that two steady rhythms explain: a hand that tilts the phone as it swings adds one at twice the
 * rate. In any two sines, the values two beats away sum to a fixed mix of a value and its neighbours.
 */
function rhythmShare(jolts: readonly number[]): number {
  let own = 0;
  let near = 0;
  let far = 0;
  let ownNear = 0;
  let ownFar = 0;
  let nearFar = 0;
  for (let i = 6, end = jolts.length - 6; i < end; i++) {
    const jolt = jolts[i];
    const neighbours = jolts[i - 3] + jolts[i + 3];
    const outer = jolts[i - 6] + jolts[i + 6];
    own += jolt * jolt;
    near += neighbours * neighbours;
    far += outer * outer;
    ownNear += jolt * neighbours;
    ownFar += jolt * outer;
    nearFar += neighbours * outer;
  }
  const explained =
    (ownFar * ownFar * near - 2 * ownFar * nearFar * ownNear + nearFar * nearFar * own) /
    (own * near - ownNear * ownNear);
  return 1 - (far - explained) / (2 * own);
}

const lastTimeOf = (batch: MotionBatch): number => batch[batch.length - STRIDE];

/** Holds the motion until the steps of the same time have come. Steps must be asked about in order. */
export class ShakeMeter {
  private readonly batches: MotionBatch[] = [];

  add(batch: MotionBatch): void {
    if (batch.length >= STRIDE) this.batches[this.batches.length] = batch;
  }

  forgetBefore(t: number): void {
    const { batches } = this;
    let count = 0;
    // By the next batch too, so that one wild timestamp cannot keep a batch for ever.
    while (count + 1 < batches.length && (lastTimeOf(batches[count]) < t || batches[count + 1][0] < t)) count++;
    batches.splice(0, count);
  }

  feelOf({ from, to }: Step): Step['feel'] {
    const jolts = this.joltsBetween(from.t, to.t);
    const sizes: number[] = [];
    for (let i = 0; i < jolts.length; i += 3) {
      sizes.push(Math.sqrt(jolts[i] * jolts[i] + jolts[i + 1] * jolts[i + 1] + jolts[i + 2] * jolts[i + 2]));
    }
    if (sizes.length < MIN_JOLTS) return null;
    const joltMps2 = medianInPlace(sizes, sizes.length) ?? 0;
    const speedMps = Math.min(from.paceMps, to.paceMps);
    if (joltMps2 <= JOLT_MPS2.calm * speedMps) return 'calm';
    const isHard = joltMps2 >= Math.max(LEAST_SNOW_JOLT_MPS2, JOLT_MPS2.snow * speedMps);
    return isHard && rhythmShare(jolts) < RHYTHM_SHARE ? 'snow' : null;
  }

  /** The change of the felt force from beat to beat, as x, y and z in turn. */
  private joltsBetween(fromT: number, toT: number): number[] {
    this.forgetBefore(fromT);
    const jolts: number[] = [];
    let beatT = Math.ceil(fromT / BEAT_MS) * BEAT_MS;
    let lastX = NaN;
    let lastY = NaN;
    let lastZ = NaN;
    for (const batch of this.batches) {
      for (let row = motionRowAt(batch, beatT) * STRIDE, end = batch.length; row < end; row += STRIDE) {
        const t = batch[row];
        if (!(t >= beatT)) continue;
        if (t >= toT) return jolts;
        beatT = (Math.floor(t / BEAT_MS) + 1) * BEAT_MS;
        const x = batch[row + ACC] - lastX;
        const y = batch[row + ACC + 1] - lastY;
        const z = batch[row + ACC + 2] - lastZ;
        // A reading that only repeats, or is not a number, says nothing.
        if (x * x + y * y + z * z > 0) jolts.push(x, y, z);
        lastX = batch[row + ACC];
        lastY = batch[row + ACC + 1];
        lastZ = batch[row + ACC + 2];
      }
    }
    return jolts;
  }
}
