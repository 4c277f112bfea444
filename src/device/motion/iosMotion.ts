import { Barometer, DeviceMotion, type DeviceMotionMeasurement } from 'expo-sensors';
import type { SampleListener } from '../types';
import { createBootClock } from './bootClock';
import { iosMotionBatch, sensorTimeMs } from './iosRows';
import type { MotionSource } from './types';

const BATCH_MS = 1000;

/** Returns the function that ends it. */
function followMotion(deliver: SampleListener['onSamples'], now: () => number): () => Promise<void> {
  const clock = createBootClock();
  let readings: DeviceMotionMeasurement[] = [];
  let openedAt = 0;
  /** From the reading that waited least. */
  let leastOffsetMs = Infinity;

  async function flush(): Promise<void> {
    if (readings.length === 0) return;
    const motion = iosMotionBatch(readings, clock(leastOffsetMs));
    readings = [];
    leastOffsetMs = Infinity;
    await deliver({ motion });
  }

  const subscription = DeviceMotion.addListener((reading) => {
    const arrivedT = now();
    const offsetMs = arrivedT - sensorTimeMs(reading);
    // By arrival, so that a backlog lands in one batch with the prompt readings that date it.
    if (Math.abs(arrivedT - openedAt) >= BATCH_MS) {
      // After the clock has been corrected backwards, the waiting readings would otherwise lie in the future.
      leastOffsetMs = Math.min(leastOffsetMs, offsetMs);
      void flush();
      openedAt = arrivedT;
    }
    readings.push(reading);
    leastOffsetMs = Math.min(leastOffsetMs, offsetMs);
  });
  return () => {
    subscription.remove();
    return flush();
  };
}

/** A phone without a barometer never calls back. */
function followPressure(deliver: SampleListener['onSamples'], now: () => number): () => void {
  const clock = createBootClock();
  const subscription = Barometer.addListener(({ pressure, timestamp }) => {
    const sinceBootMs = timestamp * 1000;
    void deliver({ pressure: [{ t: sinceBootMs + clock(now() - sinceBootMs), pressureHpa: pressure }] });
  });
  return () => subscription.remove();
}

/** expo-sensors goes on for as long as the process runs, and the location task keeps it running. */
export function createIosMotion(deliver: SampleListener['onSamples'], now: () => number): MotionSource {
  let stops: (() => unknown)[] | null = null;
  return {
    async start(rateHz) {
      DeviceMotion.setUpdateInterval(1000 / rateHz);
      stops ??= [followPressure(deliver, now), followMotion(deliver, now)];
    },
    async stop() {
      const stopping = stops?.map((stop) => stop()) ?? [];
      stops = null;
      await Promise.all(stopping);
    },
  };
}
