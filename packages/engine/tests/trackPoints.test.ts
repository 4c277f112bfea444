import { describe, expect, it } from 'vitest';
import {
  groundDistanceM,
  measureTrack,
  pointsBetween,
  positionAt,
  speedAtMps,
  unbrokenParts,
  type TrackPoint,
} from '../src';
import { METRES_PER_DEG } from '../src/track/geo';

function point(timeS: number, northM: number, altM = 0, speedMs: number | null = null): TrackPoint {
  return { t: timeS * 1000, lat: northM / METRES_PER_DEG, lon: 0, altM, hAccM: null, speedMs };
}

describe('measuring', () => {
  it('a degree along the equator is 111.195 km, also across the date line', () => {
    expect(groundDistanceM({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })).toBeCloseTo(111_195, 0);
  });

  it('sums distance, and only the decreases of altitude', () => {
    const points = [point(0, 0, 100), point(2, 10, 90), point(4, 20, 95), point(6, 30, 80)];
    expect(measureTrack(points)).toEqual({ distanceM: 30, verticalM: 25, maxSpeedMs: 5 });
  });

  it("max speed is the best mean of the receiver's speed over 3 s", () => {
    const points = [8, 10, 13, 10, 8].map((speedMs, i) => point(i, i, 0, speedMs));
    expect(measureTrack(points).maxSpeedMs).toBe(11);
  });

  it('max speed weighs readings by time, not by count', () => {
    const timesS = [0, 1, 2, 2.9, 3, 3.1, 3.2, 3.3, 4.3, 5.3];
    const points = timesS.map((timeS) => point(timeS, 0, 0, timeS >= 3 && timeS <= 3.2 ? 20 : 10));
    expect(measureTrack(points).maxSpeedMs).toBe(11);
  });

  it('an empty track measures 0', () => {
    expect(measureTrack([])).toEqual({ distanceM: 0, verticalM: 0, maxSpeedMs: 0 });
  });
});

describe('reading a track', () => {
  const points = [point(0, 0, 100, 4), point(2, 10, 90, 6), point(22, 210, 50, 2), point(23, 213, 49)];

  it('splits where fixes are more than 10 s apart', () => {
    expect(unbrokenParts(points)).toEqual([points.slice(0, 2), points.slice(2)]);
  });

  it('interpolates a position, and holds it beyond the ends', () => {
    expect([-5, 1, 12, 99].map((timeS) => positionAt(points, timeS * 1000).altM)).toEqual([100, 95, 70, 49]);
  });

  it('cuts a part with interpolated ends and no repeated point', () => {
    expect(pointsBetween(points, 1000, 22_000).map(({ t, altM }) => [t, altM])).toEqual([
      [1000, 95],
      [2000, 90],
      [22_000, 50],
    ]);
  });

  it("gives the receiver's speed, and the pace across a gap or where that is unknown", () => {
    expect([1, 12, 22.5].map((timeS) => Math.round(speedAtMps(points, timeS * 1000)))).toEqual([5, 10, 3]);
  });
});
