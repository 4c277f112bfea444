import { groundDistanceM } from '@ski/engine';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { cellAt, cellBounds, cellSchema } from './resortCells';

const degrees = (limit: number) => fc.integer({ min: -limit * 1e5, max: limit * 1e5 - 1 }).map((units) => units / 1e5);

test('every position lies in its cell, which is about 50 km each way', () => {
  fc.assert(
    fc.property(degrees(80), degrees(180), (lat, lon) => {
      const [west, south, east, north] = cellBounds(cellSchema.parse(cellAt({ lat, lon })));
      expect([lon > west - 1e-9, lon < east + 1e-9, lat >= south, lat <= north]).not.toContain(false);
      const sidesM = [
        groundDistanceM({ lat, lon: west }, { lat, lon: east }),
        groundDistanceM({ lat: south, lon }, { lat: north, lon }),
      ];
      for (const sideM of sidesM) expect(Math.abs(sideM - 55_000)).toBeLessThan(3000);
    }),
    { seed: 1 },
  );
});

test('the poles and the date line have cells too', () => {
  for (const lat of [-90, 90])
    for (const lon of [-180, 180]) expect(cellSchema.safeParse(cellAt({ lat, lon })).success).toBe(true);
});
