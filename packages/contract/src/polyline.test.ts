import { expect, test } from 'vitest';
import { fromPolyline, toPolyline } from './polyline';

const positions = (...pairs: number[][]) => pairs.map(([lat, lon]) => ({ lat, lon }));

test("encodes the example in Google's description of the format", () => {
  const line = positions([38.5, -120.2], [40.7, -120.95], [43.252, -126.453]);
  expect(toPolyline(line)).toBe('_p~iF~ps|U_ulLnnqC_mqNvxq`@');
});

test.each([
  ['the date line, both ways', positions([66, 179.99999], [66, -179.99999], [66, 180], [66, -180])],
  ['the equator and the prime meridian', positions([0.00001, -0.00001], [0, 0], [-0.00001, 0.00001])],
  ['pole to pole', positions([90, 180], [-90, -180])],
  ['no position', []],
])('a line across %s comes back as it went', (_, line) => {
  expect(fromPolyline(toPolyline(line))).toEqual(line);
});
