import { boundaryContains, resortSchema } from '@ski/contract';
import { deviation, max, mean, median, min, pairs, range, sum } from 'd3-array';
import { quat, vec3 } from 'gl-matrix';
import { describe, expect, it } from 'vitest';
import { MOTION_ACC, MOTION_GYRO, MOTION_QUAT, MOTION_STRIDE, STANDARD_GRAVITY_MPS2 } from '../samples';
import type { Fix, MotionBatch } from '../samples';
import { SIMULATED_RESORT, simulateDay, simulateRide, type RideOptions, type Segment } from '.';

const METRES_PER_DEG = 111_195;
const DESCENT: Segment[] = [{ kind: 'descent', turns: 16 }];

function quietRide(segments: Segment[], options: Partial<RideOptions> = {}) {
  return simulateRide({
    ...options,
    segments,
    phone: { vibration: 0, ...options.phone },
    sensors: { gpsNoiseM: 0, gyroBiasDegS: 0, ...options.sensors },
  });
}

function rowsOf(motion: MotionBatch) {
  return range(0, motion.length, MOTION_STRIDE).map((row) => {
    const [w, x, y, z] = motion.subarray(row + MOTION_QUAT, row + MOTION_STRIDE);
    const attitude: quat = [x, y, z, w];
    const acc = [...motion.subarray(row + MOTION_ACC, row + MOTION_ACC + 3)] as vec3;
    const gyro = [...motion.subarray(row + MOTION_GYRO, row + MOTION_GYRO + 3)] as vec3;
    const inWorld = (vector: vec3) => vec3.transformQuat([0, 0, 0], vector, attitude);
    return { t: motion[row], acc, gyro, attitude, worldAcc: inWorld(acc), worldGyro: inWorld(gyro) };
  });
}

function stepM(a: Fix, b: Fix) {
  return [(b.lon - a.lon) * METRES_PER_DEG * Math.cos((a.lat * Math.PI) / 180), (b.lat - a.lat) * METRES_PER_DEG];
}

const lengthM = (fixes: Fix[]) => sum(pairs(fixes, (a, b) => Math.hypot(...stepM(a, b))));
const climbM = (fixes: Fix[]) => fixes.at(-1)!.altM! - fixes[0].altM!;
const during = <T extends { t: number }>(samples: T[], { startT, endT }: { startT: number; endT: number }) =>
  samples.filter(({ t }) => t >= startT && t <= endT);

describe('the sensors agree with each other and with the truth', () => {
  it('gives the distance, vertical and top speed that the fixes show', () => {
    const { samples, truth } = quietRide(DESCENT);
    const [descent] = truth.descents;
    expect(lengthM(samples.fixes) / descent.distanceM).toBeCloseTo(1, 1);
    expect(-climbM(samples.fixes)).toBeCloseTo(descent.verticalM, 0);
    expect(max(samples.fixes, (fix) => fix.speedMs)! / descent.maxSpeedMs).toBeCloseTo(1, 1);
  });

  it('loses about 1 hPa for each 11 m of height at the summit', () => {
    const { fixes, pressure } = quietRide(DESCENT).samples;
    expect(-climbM(fixes) / (pressure.at(-1)!.pressureHpa - pressure[0].pressureHpa)).toBeCloseTo(10.7, 0);
  });

  it.each(['ski', 'regular', 'goofy'] as const)('bends the path and turns the phone the stated way (%s)', (stance) => {
    const turns = range(6).map(() => ({ durationMs: 4000, peakLatG: 0.5 }));
    const { samples, truth } = quietRide([{ kind: 'descent', turns }], { rider: { stance } });
    const rows = rowsOf(samples.motion);
    for (const turn of truth.descents[0].turns) {
      const side = turn.direction === 'left' ? 1 : -1;
      const [a, b, c] = during(samples.fixes, turn);
      const [[x1, y1], [x2, y2]] = [stepM(a, b), stepM(b, c)];
      expect(Math.sign(x1 * y2 - y1 * x2)).toBe(side);
      const yawDeg = (sum(during(rows, turn), (row) => row.worldGyro[2]) * 0.02 * 180) / Math.PI;
      expect(Math.abs((side * yawDeg) / turn.angleDeg - 1)).toBeLessThan(0.3);
    }
  });

  it.each([0.2, 0.7, 1.2])('accelerates the phone sideways by the stated %f g at the apex', (peakLatG) => {
    const turns = [800, 2000, 6000].map((durationMs) => ({ durationMs, peakLatG }));
    const { samples, truth } = quietRide([{ kind: 'descent', turns }]);
    const rows = rowsOf(samples.motion);
    for (const turn of truth.descents[0].turns) {
      const { worldAcc } = rows.find(({ t }) => t >= (turn.startT + turn.endT) / 2)!;
      expect(Math.abs(Math.hypot(worldAcc[0], worldAcc[1]) / STANDARD_GRAVITY_MPS2 - peakLatG)).toBeLessThan(0.03);
      expect(turn.angleDeg).toBeLessThan(175);
    }
  });

  it('has a gyroscope that integrates to the attitude, through a spin, a slip and a fall', () => {
    const segments: Segment[] = [{ kind: 'descent', turns: 4 }, { kind: 'spin' }, { kind: 'fall', durationS: 2 }];
    const rows = rowsOf(quietRide(segments, { phone: { slipAtS: 12 } }).samples.motion);
    const attitude = quat.clone(rows[0].attitude);
    const errorsDeg = pairs(rows, (before, after) => {
      const [x, y, z] = vec3.scale([0, 0, 0], vec3.add([0, 0, 0], before.gyro, after.gyro), 0.02 / 4);
      quat.normalize(attitude, quat.multiply(attitude, attitude, [x, y, z, 1]));
      return (Math.acos(Math.min(1, Math.abs(quat.dot(attitude, after.attitude)))) * 360) / Math.PI;
    });
    expect(max(errorsDeg)).toBeLessThan(4);
  });

  it('leans into turns, so that an upright phone feels little of them on its own sideways axis', () => {
    const { samples, truth } = quietRide(DESCENT, { rider: { level: 'expert' }, phone: { orientationDeg: [0, 0, 0] } });
    const { turns } = truth.descents[0];
    const rows = during(rowsOf(samples.motion), { startT: turns[0].startT, endT: turns.at(-1)!.endT });
    expect(deviation(rows, (row) => row.acc[1])).toBeLessThan(1);
    expect(mean(rows, (row) => Math.hypot(row.worldAcc[0], row.worldAcc[1]))).toBeGreaterThan(5);
  });

  it('turns a chest pocket far less than a thigh pocket', () => {
    const [thigh, chest] = (['thigh', 'chest'] as const).map((pocket) => {
      const { samples, truth } = quietRide(DESCENT, { phone: { pocket } });
      const rows = rowsOf(samples.motion);
      return median(truth.descents[0].turns, (turn) => Math.abs(sum(during(rows, turn), (row) => row.worldGyro[2])))!;
    });
    expect(chest).toBeLessThan(thigh / 3);
  });
});

describe('options', () => {
  it('repeats a ride for its seed, whatever the phone and sensors', () => {
    const ride = simulateRide({ seed: 4, segments: DESCENT });
    const other = simulateRide({
      seed: 4,
      segments: DESCENT,
      phone: { pocket: 'chest', slipAtS: 20, vibration: 3 },
      sensors: { rateHz: 10, lostShare: 0.05, hasBarometer: false },
    });
    expect(simulateRide({ seed: 4, segments: DESCENT }).samples.motion.join()).toBe(ride.samples.motion.join());
    expect(other.truth).toEqual(ride.truth);
    expect(other.samples.fixes).toEqual(ride.samples.fixes);
    expect(simulateRide({ seed: 5, segments: DESCENT }).truth).not.toEqual(ride.truth);
  });

  it('changes rate, jitters, and leaves out what was lost', () => {
    const { samples, truth } = simulateRide({
      segments: [{ kind: 'rest', durationS: 100 }],
      sensors: {
        rateChange: { atS: 50, rateHz: 10 },
        jitterMs: 5,
        lostShare: 0.1,
        motionGaps: [{ fromS: 70, toS: 80 }],
        gpsOutages: [{ fromS: 10, toS: 30 }],
      },
    });
    const rows = rowsOf(samples.motion);
    const between = (fromS: number, toS: number) =>
      during(rows, { startT: truth.startT + fromS * 1000, endT: truth.startT + toS * 1000 - 1 }).length;
    expect(between(0, 50) / 2500).toBeCloseTo(0.9, 1);
    expect(between(50, 70) / 200).toBeCloseTo(0.9, 1);
    expect(between(70, 80)).toBe(0);
    const intervalsMs = pairs(rows, (a, b) => b.t - a.t);
    expect(min(intervalsMs)).toBeGreaterThanOrEqual(10);
    expect(min(intervalsMs)).toBeLessThan(15);
    expect(samples.fixes).toHaveLength(81);
  });

  it('marks a missing gyroscope and attitude as unknown', () => {
    const [row] = rowsOf(simulateRide({ segments: DESCENT, sensors: { hasGyroscope: false } }).samples.motion);
    expect([...row.gyro, ...row.attitude].every(Number.isNaN)).toBe(true);
    expect(vec3.length(row.acc)).toBeCloseTo(STANDARD_GRAVITY_MPS2, 0);
  });

  it("makes a snowboarder's toe side the harder one", () => {
    const peakOf = (stance: 'regular' | 'goofy', direction: string) => {
      const { turns } = simulateRide({ segments: DESCENT, rider: { stance } }).truth.descents[0];
      return mean(turns, (turn) => (turn.direction === direction ? turn.peakLatG : undefined))!;
    };
    expect(peakOf('regular', 'right')).toBeGreaterThan(1.1 * peakOf('regular', 'left'));
    expect(peakOf('goofy', 'left')).toBeGreaterThan(1.1 * peakOf('goofy', 'right'));
  });
});

describe('segments', () => {
  it.each<[Segment, number]>([
    [{ kind: 'lift', verticalM: 400, stopS: 90 }, 400],
    [{ kind: 'lift', type: 'gondola', verticalM: -500 }, -500],
    [{ kind: 'lift', type: 'ropeTow', verticalM: 60 }, 60],
    [{ kind: 'lift', type: 'cableCar', verticalM: 150 }, 0],
    [{ kind: 'sidestep', durationS: 30, verticalM: 6 }, 6],
    [{ kind: 'drive', distanceM: 3000, verticalM: 180 }, -180],
    [{ kind: 'skate', durationS: 20 }, 0],
  ])('%j changes height by %i m, and is no descent', (segment, expectedM) => {
    const { samples, truth } = quietRide([segment, { kind: 'rest', durationS: 2 }], { sensors: { hasMotion: false } });
    expect(Math.abs(climbM(samples.fixes) - expectedM)).toBeLessThan(Math.max(1, Math.abs(expectedM) * 0.02));
    expect(truth.descents).toEqual([]);
  });

  it('joins descents across a flat and a counter-slope, and parts them at a rest', () => {
    const { truth } = quietRide([
      { kind: 'descent', turns: 4 },
      { kind: 'counterSlope', verticalM: 3 },
      { kind: 'flat', durationS: 10 },
      { kind: 'descent', turns: 5 },
      { kind: 'rest', durationS: 5 },
      { kind: 'descent', turns: 10, durationS: 120 },
    ]);
    expect(truth.descents.map((descent) => descent.turns.length)).toEqual([9, 10]);
    expect(truth.descents[1].endT - truth.descents[1].startT).toBeGreaterThanOrEqual(120_000);
  });
});

describe('a day', () => {
  it.each(['beginner', 'intermediate', 'expert'] as const)('laps the resort by different pistes (%s)', (level) => {
    const { samples, truth } = simulateDay({ runs: 7, rider: { level }, sensors: { hasMotion: false } });
    const { boundary } = resortSchema.parse(SIMULATED_RESORT);
    expect(samples.fixes.every((fix) => boundaryContains(boundary, fix))).toBe(true);
    expect(truth.descents).toHaveLength(7);
    const [first, again] = [0, 3].map((index) => during(samples.fixes, truth.descents[index]));
    expect(Math.hypot(...stepM(first[0], again[0]))).toBeLessThan(25);
    expect(Math.abs(first[0].altM! - again[0].altM!)).toBeLessThan(25);
    const apartM = max(first, (fix) => min(again, (other) => Math.hypot(...stepM(fix, other))));
    expect(apartM).toBeGreaterThan(40);
  });

  it('lasts the hours asked for, to within a lap', () => {
    const { truth } = simulateDay({ hours: 1, sensors: { hasMotion: false } });
    expect((truth.endT - truth.startT) / 60_000).toBeGreaterThanOrEqual(60);
    expect((truth.endT - truth.startT) / 60_000).toBeLessThan(75);
  });
});
