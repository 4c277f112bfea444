import type { Piste } from '@ski/engine';
import { SIMULATED_MAP } from '@ski/engine/simulator';
import { cross } from 'd3-array';
import { expect, test } from 'vitest';
import { cameraFitting, zoomed } from './camera';
import { NAME_FONT_SIZE, placeNames } from './mountainNames';
import { toMountainShapes } from './mountainShapes';

const [PISTE] = SIMULATED_MAP.pistes;
const shapesOf = (pistes: Partial<Piste>[]) =>
  toMountainShapes({ pistes: pistes.map((piste) => ({ ...PISTE, ...piste })), lifts: [] });

test("an intermediate piste has its region's colour", () => {
  const conventions = ['europe', 'north_america', 'japan'] as const;
  const shapes = shapesOf(conventions.map((convention) => ({ convention, difficulty: 'intermediate' })));
  expect(shapes.map(({ color }) => color)).toEqual(['red', 'blue', 'red']);
});

test('the parts of a piste are drawn as one line, in whatever order they come', () => {
  const [line] = PISTE.lines;
  const shapes = shapesOf([line.slice(5), line.slice(0, 3), line.slice(2, 6)].map((part) => ({ lines: [part] })));
  expect(shapes.map(({ lines }) => lines[0].map(({ lon, lat }) => [lon, lat]))).toEqual([line]);
});

test('names show when zoomed in, upright and apart, also where lines lie on each other', () => {
  const mountain = shapesOf(['First', 'Second', 'Third'].map((name) => ({ name })));
  const size = { width: 400, height: 600 };
  const camera = cameraFitting(mountain[0].bounds, size, 20);
  const names = placeNames(mountain, { camera, size }, 20, true);
  expect(new Set(names.map(({ text }) => text)).size).toBe(3);
  for (const [one, other] of cross(names, names)) {
    if (one !== other) expect(Math.hypot(one.x - other.x, one.y - other.y)).toBeGreaterThan(2 * NAME_FONT_SIZE);
    expect(Math.abs(one.angleDeg)).toBeLessThanOrEqual(90);
  }
  expect(placeNames(mountain, { camera: zoomed(camera, -2), size }, 20, true)).toEqual([]);
});
