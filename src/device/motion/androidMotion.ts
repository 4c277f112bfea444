import { requireRideMotion, type RawReadings } from '../../../modules/ride-motion';
import type { SatelliteWitness } from '../satelliteTime';
import type { SampleListener } from '../types';
import { createReadingsJoiner } from './androidRows';
import type { MotionSource } from './types';

const US_PER_S = 1_000_000;
/** A batch that seems to have waited longer may have been sent before the phone's clock was set. */
const MAX_WAIT_MS = 5000;

/**
 * expo-sensors stops when an Android phone is locked, and expo-location delivers through jobs, which Android rations.
 * So the app has a module of its own, for motion and fixes alike.
 */
export function createAndroidMotion(
  deliver: SampleListener['onSamples'],
  now: () => number,
  witness: SatelliteWitness,
): MotionSource {
  const native = requireRideMotion();
  let join = createReadingsJoiner();

  function onOurClock(readings: RawReadings): RawReadings {
    const waitedMs = Date.now() - readings.wallMs;
    return { ...readings, wallMs: now() - (waitedMs >= 0 && waitedMs < MAX_WAIT_MS ? waitedMs : 0) };
  }

  native.addListener('onReadings', (readings) => {
    const { satelliteTs, ...samples } = join(onOurClock(readings));
    samples.fixes.forEach((fix, index) => witness({ ...fix, t: satelliteTs[index] }, fix.t));
    void deliver(samples);
  });
  return {
    start: (rateHz) => native.start(US_PER_S / rateHz),
    async stop() {
      const { fixes, motion, pressure } = join(onOurClock(await native.stop()), true);
      join = createReadingsJoiner();
      if (fixes.length + motion.length > 0) await deliver({ fixes, motion, pressure });
    },
  };
}
