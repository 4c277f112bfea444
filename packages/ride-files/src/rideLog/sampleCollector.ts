import { MOTION_STRIDE, type Fix, type RideSamples } from '@ski/engine';
import { reportedOrNull } from '../quantities';
import { noSamples } from '../sampleReader';
import { GYRO, QUAT, SLOT, type ColumnName } from './columns';

/** How long a rotation rate or attitude from a row of its own stands for: one step of the slowest usable rate. */
const HOLD_MS = 100;

interface SampleCollector {
  add(row: Float64Array): void;
  /** The samples added since the last call. */
  take(): RideSamples;
}

/** Some loggers write each sensor on its own row, while the engine wants them beside the acceleration. */
function createHold(group: ColumnName[]): (row: Float64Array, hasAcc: boolean) => void {
  const start = SLOT[group[0]];
  let held = new Float64Array(0);
  let heldT = -Infinity;
  return (row, hasAcc) => {
    const isFilled = !Number.isNaN(row[start]);
    if (isFilled && !hasAcc) {
      held = row.slice(start, start + group.length);
      heldT = row[SLOT.time_ms];
    } else if (!isFilled && hasAcc && row[SLOT.time_ms] - heldT <= HOLD_MS) {
      row.set(held, start);
    }
  };
}

function toFix(row: Float64Array): Fix {
  return {
    t: row[SLOT.time_ms],
    lat: row[SLOT.lat],
    lon: row[SLOT.lon],
    altM: Number.isNaN(row[SLOT.alt_m]) ? null : row[SLOT.alt_m],
    hAccM: reportedOrNull(row[SLOT.h_acc_m]),
    vAccM: reportedOrNull(row[SLOT.v_acc_m]),
    speedMs: reportedOrNull(row[SLOT.speed_ms]),
    courseDeg: reportedOrNull(row[SLOT.course_deg]),
    ...(row[SLOT.resumed] === 1 && { resumed: true }),
    ...(row[SLOT.mocked] === 1 && { mocked: true }),
  };
}

/** Sorts rows of numbers into fixes, motion and pressure. */
export function createSampleCollector(): SampleCollector {
  const holds = [GYRO, QUAT].map(createHold);
  let samples = noSamples();
  const motion: number[] = [];
  let motionLength = 0;

  return {
    add(row) {
      const hasAcc = !Number.isNaN(row[SLOT.acc_x]);
      for (const hold of holds) hold(row, hasAcc);
      if (hasAcc) for (let slot = 0; slot < MOTION_STRIDE; slot++) motion[motionLength++] = row[slot];
      if (!Number.isNaN(row[SLOT.lat])) samples.fixes.push(toFix(row));
      const pressureHpa = row[SLOT.pressure_hpa];
      if (!Number.isNaN(pressureHpa)) samples.pressure.push({ t: row[SLOT.time_ms], pressureHpa });
    },
    take() {
      const taken = { ...samples, motion: new Float64Array(motion.slice(0, motionLength)) };
      samples = noSamples();
      motionLength = 0;
      return taken;
    },
  };
}
