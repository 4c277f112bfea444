import { expect, test } from 'vitest';
import { groupByArea, mainAreaBounds } from './areas';

const lineAt = (id: string, lat: number, lon: number) => ({
  id,
  color: 'black',
  coordinates: [
    { lat, lon },
    { lat: lat - 0.5, lon },
  ],
});
const lines = [lineAt('rockies', 39.5, -106), lineAt('alps', 46.5, 9.75), lineAt('next valley', 46.5, 10)];

test('routes in neighbouring valleys share an area, and those on another continent do not', () => {
  const areas = groupByArea([...lines, { id: 'no fixes', coordinates: [] }], (line) => line.coordinates[0]);
  expect(areas.map((area) => area.map((line) => line.id))).toEqual([['rockies'], ['alps', 'next valley']]);
});

test('one map of routes far apart shows the area with most of them', () => {
  expect(mainAreaBounds(lines)).toEqual([9.75, 46, 10, 46.5]);
});
