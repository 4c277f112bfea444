import { groundDistanceM } from '@ski/engine';
import { expect, test } from 'vitest';
import { viewBounds, cameraFitting, fromScreen, MAX_ZOOM, metresPerPoint, toScreen } from './camera';
import { routeLines, shapeNear } from './lines';
import { scaleBarFor } from './scaleBar';

const SIZE = { width: 300, height: 200 };
const NORTH = { lat: 46.81, lon: 9.8 };
const SOUTH = { lat: 46.8, lon: 9.8 };
const CAMERA = cameraFitting(viewBounds([NORTH, SOUTH]), SIZE, 20);
const near = (x: number, y: number) => ({ x: expect.closeTo(x, 3), y: expect.closeTo(y, 3) });

test('a fitted route fills the view inside its padding, north up', () => {
  expect([NORTH, SOUTH].map((position) => toScreen(CAMERA, SIZE, position))).toEqual([near(150, 20), near(150, 180)]);
});

test('a single position is centred, at the closest zoom', () => {
  const camera = cameraFitting(viewBounds([NORTH]), SIZE, 20);
  expect(camera.zoom).toBe(MAX_ZOOM);
  expect(toScreen(camera, SIZE, NORTH)).toEqual(near(150, 100));
});

test.each([46.8, -45, 68.4])('at latitude %d the scale holds on the ground, east as well as north', (lat) => {
  const camera = cameraFitting([9.8, lat, 9.81, lat + 0.01], SIZE, 0);
  const at = (x: number, y: number) => fromScreen(camera, SIZE, { x, y });
  const expectedM = 100 * metresPerPoint(camera);
  expect(groundDistanceM(at(100, 100), at(200, 100)) / expectedM).toBeCloseTo(1, 2);
  expect(groundDistanceM(at(150, 50), at(150, 150)) / expectedM).toBeCloseTo(1, 2);
});

test.each([
  [4, 'metric', 200, 'vertical'],
  [40, 'metric', 2000, 'distance'],
  [3, 'imperial', 500 * 0.3048, 'vertical'],
  [30, 'imperial', 1609.344, 'distance'],
] as const)('at %d m a point, the %s scale bar is a round length', (metres, units, lengthM, format) => {
  expect(scaleBarFor(metres, units)).toEqual({ lengthM: expect.closeTo(lengthM), format });
});

test('a tap finds the nearest line within reach, between its points too', () => {
  const at = (x: number, y: number) => fromScreen(CAMERA, SIZE, { x, y });
  const lines = [
    { id: 'west', coordinates: [at(100, 0), at(100, 200)] },
    { id: 'east', coordinates: [at(130, 0), at(130, 200)] },
  ];
  const found = [110, 120, 160].map((x) => shapeNear(CAMERA, SIZE, lines, at(x, 100), 24));
  expect(found).toEqual(['west', 'east', null]);
});

test('only a dashed line crosses a gap', () => {
  const [a, b, c, d] = [0, 1, 2, 3].map((lat) => ({ lat, lon: 0 }));
  const lines = routeLines(
    'run',
    [
      [a, b],
      [c, d],
    ],
    'blue',
  );
  expect(lines.filter((line) => line.isDashed).map((line) => line.coordinates)).toEqual([[b, c]]);
  expect(lines.filter((line) => !line.isDashed).map((line) => line.coordinates)).toEqual([
    [a, b],
    [c, d],
  ]);
});
