import { expect, test } from 'vitest';
import { leadOver } from './compareWindows';

test('a lead is put down to the part that favours the run in front, from either side', () => {
  const ahead = { gForce: 30, rhythm: 38, variation: 0.4 };
  const behind = { gForce: 34, rhythm: 32, variation: 1.5 };
  expect(leadOver(ahead, behind)).toEqual({ points: 3.1, mostlyFrom: 'rhythm' });
  expect(leadOver(behind, ahead)).toEqual({ points: -3.1, mostlyFrom: 'rhythm' });
});

test('equal G-Ranks are level, however they were earned', () => {
  expect(leadOver({ gForce: 30.1, rhythm: 38.2, variation: 1 }, { gForce: 38.3, rhythm: 30, variation: 1 })).toBeNull();
});
