import { requireRideMotion } from '../../../modules/ride-motion';
import type { SampleListener } from '../types';
import { createReadingsJoiner } from './androidRows';
import type { MotionSource } from './types';

const US_PER_S = 1_000_000;

/** expo-sensors stops when an Android phone is locked, so the app has a module of its own. */
export function createAndroidMotion(deliver: SampleListener['onSamples']): MotionSource {
  const native = requireRideMotion();
  let join = createReadingsJoiner();
  native.addListener('onReadings', (readings) => void deliver(join(readings)));
  return {
    start: (rateHz) => native.start(US_PER_S / rateHz),
    async stop() {
      const samples = join(await native.stop(), true);
      join = createReadingsJoiner();
      if (samples.motion.length > 0) await deliver(samples);
    },
  };
}
