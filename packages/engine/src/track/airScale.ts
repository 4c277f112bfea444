import { median } from './numbers';
import type { TrackSample } from './trackSample';

/** The barometer is compared with GPS over each rise or fall of this much. */
const LEG_M = 150;
/** Over longer, the weather moves the pressure too. */
const MAX_LEG_MS = 600_000;
/** A few hours of legs, since the air warms during the day. */
const MAX_LEGS = 40;
const MIN_LEGS = 5;
/** Good GPS is this share out over a leg, however well a few legs happen to agree. */
const LEAST_LEG_ERROR = 0.03;
/** The standard deviation of normal noise over its median deviation. */
const SPREAD_PER_MEDIAN_DEVIATION = 1.48;
/** The scale is used once it differs by this share, with this many standard errors to spare. Less may be GPS noise. */
const SURE = { share: 0.02, errors: 3 };
/** From -40 °C to 30 °C. Anything else is a fault of the GPS altitude. */
const SCALES = { coldest: 0.8, warmest: 1.15 };

/**
 * Cold air is dense, so the standard atmosphere overstates a drop in it: by 6 % at -15 °C and 2,000 m. GPS is too noisy
 * to correct one run by, but many lifts and runs together show the true scale.
 */
export class AirScale {
  private readonly ratios: number[] = [];
  private from: { t: number; altM: number; barometerAltM: number } | null = null;

  add({ t, altM, barometerAltM }: TrackSample): void {
    if (altM === null || barometerAltM === null) return;
    const { from, ratios } = this;
    if (from !== null && t - from.t <= MAX_LEG_MS) {
      const riseM = barometerAltM - from.barometerAltM;
      if (riseM > -LEG_M && riseM < LEG_M) return;
      if (ratios.push((altM - from.altM) / riseM) > MAX_LEGS) ratios.shift();
    }
    this.from = { t, altM, barometerAltM };
  }

  /** True metres for each metre of the standard atmosphere. Exactly 1 until GPS clearly says otherwise. */
  read(): number {
    const { ratios } = this;
    const scale = median(ratios) ?? 1;
    if (ratios.length < MIN_LEGS || scale < SCALES.coldest || scale > SCALES.warmest) return 1;
    const spread = SPREAD_PER_MEDIAN_DEVIATION * (median(ratios.map((ratio) => Math.abs(ratio - scale))) ?? 0);
    const error = Math.max(spread, LEAST_LEG_ERROR) / Math.sqrt(ratios.length);
    return Math.abs(scale - 1) > SURE.share + SURE.errors * error ? scale : 1;
  }
}
