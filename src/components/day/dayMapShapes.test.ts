import { groundDistanceM } from '@ski/engine';
import { min, range } from 'd3-array';
import { expect, test } from 'vitest';
import { dayMapShapes } from './dayMapShapes';

test('six laps of one kilometre-long piste get six colours, and numbers that stand apart', () => {
  const piste = range(100).map((step) => ({ lat: 46.8 - step * 9e-5, lon: 9.8 }));
  const { lines, markers } = dayMapShapes(
    range(1, 7).map((n) => ({ id: `lap${n}`, numberInDay: n, routeParts: [piste] })),
  );
  expect(new Set(lines.map((line) => line.color)).size).toBe(6);
  expect(markers.map(({ id, text, color }) => [id, text, color])).toEqual(
    lines.map(({ id, color }, index) => [id, String(index + 1), color]),
  );
  const spacingsM = markers.flatMap((a, i) => markers.slice(i + 1).map((b) => groundDistanceM(a.position, b.position)));
  expect(min(spacingsM)).toBeGreaterThan(80);
});

test('a run without positions draws nothing', () => {
  expect(dayMapShapes([{ id: 'run', numberInDay: 1, routeParts: [[]] }])).toEqual({ lines: [], markers: [] });
});

test('a full day has no numbers to bury its routes, but for that of the selected run, which lies on top', () => {
  const piste = range(100).map((step) => ({ lat: 46.8 - step * 9e-5, lon: 9.8 }));
  const laps = range(1, 15).map((n) => ({ id: `lap${n}`, numberInDay: n, routeParts: [piste] }));
  expect(dayMapShapes(laps).markers).toEqual([]);
  const { lines, markers } = dayMapShapes(laps, 'lap3');
  expect(lines.at(-1)!.id).toBe('lap3');
  expect(markers.map(({ kind, text }) => text ?? kind)).toEqual(['start', 'end', '3']);
});
