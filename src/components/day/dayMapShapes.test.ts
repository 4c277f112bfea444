import { haversineM } from '@ski/engine';
import { min, range } from 'd3-array';
import { expect, test } from 'vitest';
import { dayMapShapes } from './dayMapShapes';

test('eight laps of one kilometre-long piste get eight colours, and numbers that stand apart', () => {
  const piste = range(100).map((step) => ({ lat: 46.8 - step * 9e-5, lon: 9.8 }));
  const { lines, markers } = dayMapShapes(
    range(1, 9).map((n) => ({ id: `lap${n}`, numberInDay: n, stretches: [piste] })),
  );
  expect(new Set(lines.map((line) => line.color)).size).toBe(8);
  expect(markers.map(({ id, text, color }) => [id, text, color])).toEqual(
    lines.map(({ id, color }, index) => [id, String(index + 1), color]),
  );
  const spacingsM = markers.flatMap((a, i) => markers.slice(i + 1).map((b) => haversineM(a.position, b.position)));
  expect(min(spacingsM)).toBeGreaterThan(80);
});

test('a run without positions draws nothing', () => {
  expect(dayMapShapes([{ id: 'run', numberInDay: 1, stretches: [[]] }])).toEqual({ lines: [], markers: [] });
});
