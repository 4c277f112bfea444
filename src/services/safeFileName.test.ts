import { expect, test } from 'vitest';
import { safeFileName } from './safeFileName';

test.each([
  ['2025-01-15.gpx', '2025-01-15.gpx'],
  ['../Big air: 2/3.csv', 'Big-air-2-3.csv'],
  ['Männlichen 白馬.png', 'Männlichen-白馬.png'],
  ['🎿🎿.gpx', 'ride.gpx'],
  [`${'x'.repeat(300)}.csv`, `${'x'.repeat(60)}.csv`],
])('%s is shared as %s', (name, shared) => expect(safeFileName(name)).toBe(shared));
