import { range } from 'd3-array';
import { expect, test } from 'vitest';
import { METRES_PER_DEG } from '../track/geo';
import { isSameSlope, sketchTrack, twinSearchArea } from './sameSlope';

/** A fix every 10 m down a winding piste, from `fromM` to `toM` along it. `asideM` moves it east. */
function track({ fromM = 0, toM = 2000, asideM = (_alongM: number) => 0 } = {}) {
  return range(fromM, toM + 1, 10).map((alongM) => ({
    lat: -alongM / METRES_PER_DEG,
    lon: (150 * Math.sin(alongM / 300) + asideM(alongM)) / METRES_PER_DEG,
  }));
}

const PISTE = sketchTrack(track());

test.each([
  ['wide turns on it', track({ asideM: (alongM) => 20 * Math.sin(alongM / 15) })],
  ['a line down its other side', track({ asideM: () => 35 })],
  ['a start 250 m lower', track({ fromM: 250 })],
  ['a GPS gap', track().filter((_, fix) => fix < 90 || fix > 120)],
])('a run with %s is a twin, and within the search area', (_, points) => {
  const twin = sketchTrack(points);
  const { south, north, west, east, acrossPerLatM, acrossPerLonM, maxAcrossM } = twinSearchArea(PISTE);
  expect(isSameSlope(PISTE, twin)).toBe(true);
  expect(twin.lat > south && twin.lat < north && twin.lon > west && twin.lon < east).toBe(true);
  expect(Math.abs(acrossPerLatM * (twin.lat - PISTE.lat) + acrossPerLonM * (twin.lon - PISTE.lon))).toBeLessThan(
    maxAcrossM,
  );
});

test.each([
  ['the next piste', track({ asideM: () => 100 })],
  [
    'another way between the same two stations',
    track({ asideM: (alongM) => 200 * Math.sin((Math.PI * alongM) / 2000) }),
  ],
  ['its upper half', track({ toM: 1000 })],
  ['the same line the other way', track().reverse()],
])('%s is no twin', (_, points) => {
  expect([isSameSlope(PISTE, sketchTrack(points)), isSameSlope(sketchTrack(points), PISTE)]).toEqual([false, false]);
});

test('a track that goes nowhere has no sketch', () => {
  expect([sketchTrack([]), sketchTrack(Array(5).fill({ lat: 46, lon: 7 }))]).toEqual([null, null]);
});
