import { sum } from 'd3-array';
import { median } from './numbers';
import type { TrackSample } from './trackSample';

/** The barometer is compared with GPS over each rise or fall of this much. */
const LEG_M = 150;
/** Over longer, the weather moves the pressure too. */
const MAX_LEG_MS = 600_000;
/** A few hours of legs, since the air warms during the day. */
const MAX_LEGS = 40;
/** The scale is used once it differs by this share, and more legs lean its way than chance gives in this many deviations. */
const SURE = { share: 0.02, deviations: 3 };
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
    if (Math.abs(scale - 1) <= SURE.share || scale < SCALES.coldest || scale > SCALES.warmest) return 1;
    // Only each leg's side counts: real GPS is often a tenth out over one, and a few may agree closely by chance.
    const majority = Math.abs(sum(ratios, (ratio) => Math.sign(ratio - 1)));
    return majority > SURE.deviations * Math.sqrt(ratios.length) ? scale : 1;
  }
}
