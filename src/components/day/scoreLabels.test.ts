import { expect, test } from 'vitest';
import { marksToLabel } from './scoreLabels';

const marks = [
  { id: 'low', x: 0, gRank: 50 },
  { id: 'high', x: 10, gRank: 70 },
  { id: 'far', x: 60, gRank: 40 },
];

test('where two labels would touch, the higher score has one, unless the other is selected', () => {
  expect(marksToLabel(marks, 20).map(({ id }) => id)).toEqual(['high', 'far']);
  expect(marksToLabel(marks, 20, 'low').map(({ id }) => id)).toEqual(['low', 'far']);
});
