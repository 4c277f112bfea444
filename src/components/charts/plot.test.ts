import { expect, test } from 'vitest';
import { createPlot, thinnedToFit } from './plot';

test('larger text widens the margins, and takes no height from the data', () => {
  const frame = { width: 250, height: 140, margins: { left: 30, right: 4, top: 10, bottom: 20 } };
  const plotAt = (textScale) => createPlot({ ...frame, textScale }, [0, 1], [0, 1]);
  expect(plotAt(1)).toMatchObject({ left: 30, right: 246, top: 10, bottom: 120, height: 140 });
  expect(plotAt(1.5)).toMatchObject({ left: 45, right: 244, top: 15, bottom: 125, height: 155 });
});

test.each([
  [20, [0, 20, 40, 60, 80]],
  [21, [0, 40, 80]],
  [41, [0, 60]],
  [500, [0]],
])('labels 20 apart that each need %i are thinned evenly', (room, kept) => {
  const labels = [0, 20, 40, 60, 80].map((at) => ({ at, room }));
  expect(thinnedToFit(labels).map(({ at }) => at)).toEqual(kept);
});
