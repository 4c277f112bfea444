import { MOTION_STRIDE } from '@ski/engine';
import type { DeviceMotionMeasurement } from 'expo-sensors';
import * as fc from 'fast-check';
import { quat, vec3 } from 'gl-matrix';
import { describe, expect, test } from 'vitest';
import { androidFix, iosFix } from '../../src/device/fixes';
import { createReadingsJoiner } from '../../src/device/motion/androidRows';
import { createBootClock } from '../../src/device/motion/bootClock';
import { iosMotionBatch } from '../../src/device/motion/iosRows';

const near = (values: ArrayLike<number>) => Array.from(values, (value) => expect.closeTo(value, 4));

function rowsOf(motion: Float64Array) {
  return Array.from({ length: motion.length / MOTION_STRIDE }, (_, row) => [
    ...motion.subarray(row * MOTION_STRIDE, (row + 1) * MOTION_STRIDE),
  ]);
}

describe('fixes', () => {
  const coords = { latitude: 46, longitude: 8, altitude: 0, accuracy: 5, altitudeAccuracy: 3, speed: 0, heading: 0 };

  test('on iOS a zero is a real standstill, a course due north and sea level', () => {
    expect(iosFix({ coords, timestamp: 1000.4 })).toMatchObject({ t: 1000, altM: 0, speedMs: 0, courseDeg: 0 });
  });

  test('a position that iOS marks invalid is dropped, though its accuracy is under 25', () => {
    expect(iosFix({ coords: { ...coords, accuracy: -1 }, timestamp: 1000 })).toBeNull();
  });

  test('Android keeps an altitude under sea level, and says when another app supplied the position', () => {
    const fix = androidFix({ coords: { ...coords, altitude: -12 }, timestamp: 1000, mocked: true });
    expect(fix).toMatchObject({ altM: -12, mocked: true });
  });
});

describe('the boot clock', () => {
  test.each([
    ['ignores jitter', [100, 104, 98, 110], [100, 100, 100, 100]],
    ['ignores a blocked thread', [100, 2600, 900, 102], [100, 100, 100, 100]],
    ['recovers from a late first measurement', [900, 100, 103], [900, 100, 100]],
    ['follows a sleep once it is confirmed', [100, 60_100, 60_103], [100, 100, 60_103]],
    ['follows a clock that is set back', [100, -5000], [100, -5000]],
  ])('%s', (_, measured, used) => {
    expect(measured.map(createBootClock())).toEqual(used);
  });
});

describe('iOS motion', () => {
  function reading(timestamp: number, [alpha, beta, gamma] = [0, 0, 0]) {
    return {
      accelerationIncludingGravity: { x: 1, y: 2, z: -9.81, timestamp },
      rotationRate: { alpha: 180, beta: 90, gamma: 45, timestamp },
      rotation: { alpha, beta, gamma, timestamp },
    } as DeviceMotionMeasurement;
  }

  test('becomes specific force, radians about x, y and z, and Unix time, in order', () => {
    const values = [-1, -2, 9.81, Math.PI / 4, Math.PI / 2, Math.PI, 1, 0, 0, 0];
    expect(rowsOf(iosMotionBatch([reading(2.02), reading(2)], 5000))).toEqual([
      near([7000, ...values]),
      near([7020, ...values]),
    ]);
  });

  test('has an attitude that turns the device by roll, then pitch, then yaw', () => {
    const angle = fc.double({ min: -Math.PI, max: Math.PI, noNaN: true });
    const origin = vec3.create();
    const property = fc.property(angle, angle, angle, (yaw, pitch, roll) => {
      const [w, x, y, z] = iosMotionBatch([reading(0, [yaw, pitch, roll])], 0).subarray(7);
      const expected = vec3.fromValues(1, 2, 3);
      vec3.rotateY(expected, expected, origin, roll);
      vec3.rotateX(expected, expected, origin, pitch);
      vec3.rotateZ(expected, expected, origin, yaw);
      expect([...vec3.transformQuat(vec3.create(), [1, 2, 3], quat.fromValues(x, y, z, w))]).toEqual(near(expected));
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('Android motion', () => {
  const WALL_MS = 1_000_000;
  const UNKNOWN_ATTITUDE = [NaN, NaN, NaN, NaN];

  /** Rows begin with milliseconds since boot. */
  function batch(bootMs: number, streams: Record<string, number[][]>) {
    const flat = (name: string) => (streams[name] ?? []).flatMap(([t, ...values]) => [t * 1e6, ...values]);
    return {
      accelerometer: flat('accelerometer'),
      gyroscope: flat('gyroscope'),
      attitude: flat('attitude'),
      pressure: flat('pressure'),
      fixes: flat('fixes'),
      bootNs: bootMs * 1e6,
      wallMs: WALL_MS + bootMs,
    };
  }

  test('waits for the next batch to interpolate, also across a change of the quaternion’s sign', () => {
    const join = createReadingsJoiner();
    const first = { accelerometer: [[10, 1, 2, 3]], gyroscope: [[0, 0, 0, 0]], attitude: [[0, 0, 0, 0.6, 0.8]] };
    expect(join(batch(12, first)).motion).toHaveLength(0);
    const second = { gyroscope: [[40, 4, 8, 12]], attitude: [[20, 0, 0, -0.8, -0.6]], pressure: [[30, 850]] };
    const { motion, pressure } = join(batch(1000, second));
    expect(rowsOf(motion)).toEqual([near([WALL_MS + 10, 1, 2, 3, 1, 2, 3, Math.SQRT1_2, 0, 0, Math.SQRT1_2])]);
    expect(pressure).toEqual([{ t: WALL_MS + 30, pressureHpa: 850 }]);
  });

  test('dates a fix by the sensors’ clock, and keeps a standstill apart from an unknown speed', () => {
    const rows = [
      [10, 5, 46, 8, -12, 4, 6, 0, 0, 0],
      [20, 15, 46, 8, NaN, NaN, NaN, NaN, NaN, 1],
    ];
    const { fixes, satelliteTs } = createReadingsJoiner()(batch(30, { fixes: rows }));
    expect(fixes).toEqual([
      { t: WALL_MS + 10, lat: 46, lon: 8, altM: -12, hAccM: 4, vAccM: 6, speedMs: 0, courseDeg: 0 },
      {
        t: WALL_MS + 20,
        lat: 46,
        lon: 8,
        altM: null,
        hAccM: null,
        vAccM: null,
        speedMs: null,
        courseDeg: null,
        mocked: true,
      },
    ]);
    expect(satelliteTs).toEqual([5, 15]);
  });

  test('from a phone without a gyroscope has force alone', () => {
    const { motion } = createReadingsJoiner()(batch(12, { accelerometer: [[10, 1, 2, 3]] }));
    expect(rowsOf(motion)).toEqual([[WALL_MS + 10, 1, 2, 3, NaN, NaN, NaN, ...UNKNOWN_ATTITUDE]]);
  });

  test('neither waits for a sensor that has fallen silent, nor fills in its silence', () => {
    const join = createReadingsJoiner();
    const silent = join(batch(1000, { accelerometer: [[100, 1, 2, 3]], gyroscope: [[0, 1, 1, 1]] }));
    const back = join(batch(2000, { accelerometer: [[1500, 1, 2, 3]], gyroscope: [[1990, 1, 1, 1]] }));
    expect([silent.motion[4], back.motion[4]]).toEqual([NaN, NaN]);
  });
});
