// Faults of a ride log that no single row shows.
import { MOTION_ACC, MOTION_STRIDE, joinSamples, type RideSamples } from '@ski/engine';
import { RideFileError, noHeights } from '../rideFileError';
import { noSamples } from '../sampleReader';
import { convertSpeeds, createSpeedCheck } from '../tracks/speedUnit';

/** A phone feels gravity all the time, so its mean is 9.8 m/s² or more. In g it stays under 2, and a dead sensor gives 0. */
const WRONG_MEAN_ACC = { min: 0.05, max: 4 };
/** A minute at 50 Hz. */
const SURE_MOTION_ROWS = 3000;
/** The most samples that wait for the unit of speed to be known: over half an hour at 50 Hz, in about 10 MB. */
const MAX_HELD_SAMPLES = 100_000;

export interface PlausibilityCheck {
  /** Returns the samples that are now known to be right, with their speeds in m/s. */
  pass(samples: RideSamples, isEnd: boolean): RideSamples;
}

export function createPlausibilityCheck(): PlausibilityCheck {
  const speedCheck = createSpeedCheck();
  let held: RideSamples[] | null = [];
  let speedUnit: number | null = 1;
  let fixCount = 0;
  let motionRows = 0;
  let accSum = 0;
  let hasHeights = false;

  function checkAcceleration({ motion }: RideSamples, isEnd: boolean): void {
    const wasSure = motionRows >= SURE_MOTION_ROWS;
    motionRows += motion.length / MOTION_STRIDE;
    if (wasSure) return;
    for (let at = MOTION_ACC; at < motion.length; at += MOTION_STRIDE) {
      accSum += Math.hypot(motion[at], motion[at + 1], motion[at + 2]);
    }
    const mean = accSum / motionRows;
    if ((isEnd || motionRows >= SURE_MOTION_ROWS) && mean > WRONG_MEAN_ACC.min && mean < WRONG_MEAN_ACC.max) {
      throw new RideFileError(
        'accelerationUnit',
        `the acceleration averages ${mean.toFixed(1)} where gravity alone is 9.8: acc_x, acc_y, acc_z are in g, or lack gravity. They must be in m/s², with gravity`,
      );
    }
  }

  function release(samples: RideSamples, isEnd: boolean): RideSamples {
    if (!held) return samples;
    held.push(samples);
    for (const fix of samples.fixes) speedCheck.add(fix);
    if (!isEnd && !speedCheck.isSure() && fixCount + motionRows < MAX_HELD_SAMPLES) return noSamples();
    const released = joinSamples(held);
    speedUnit = speedCheck.unit();
    held = null;
    return released;
  }

  return {
    pass(samples, isEnd) {
      checkAcceleration(samples, isEnd);
      fixCount += samples.fixes.length;
      hasHeights ||= samples.pressure.length > 0 || samples.fixes.some((fix) => fix.altM);
      if (isEnd && motionRows === 0) {
        if (fixCount === 0) {
          throw new RideFileError('noTrack', 'the ride log has a header but no rows with a position or motion');
        }
        if (!hasHeights) throw noHeights('ride log');
      }
      const released = release(samples, isEnd);
      convertSpeeds(released.fixes, speedUnit);
      return released;
    },
  };
}
