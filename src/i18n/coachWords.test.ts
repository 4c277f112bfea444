import { t } from 'i18next';
import { expect, test, vi } from 'vitest';
import '.';
import { createCoachWords } from './coachWords';
import { createFormats } from './formats';
import { liftLineOf } from './liftLine';

vi.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en', regionCode: 'GB' }] }));

const formats = createFormats('metric', { language: 'en', tag: 'en-GB' }, t);
const gear = { equipment: 'ski', stance: null } as const;
const words = createCoachWords(t, formats, gear);
const report = { focus: 'early', weakSide: 'left', isChosen: false, from: 0.531, now: 0.55, trend: 'worse' } as const;

test('no verdict stands beside two figures that read the same', () => {
  expect(words.verdict(report)).toMatch(/have slipped/);
  expect(words.verdict({ ...report, now: 0.534 })).toMatch(/Too few runs/);
});

test.each([
  [{ severity: 2, isFault: true }, 0.2, 'They carried less load'],
  [{ severity: 0.4, isFault: false }, 0.06, 'did not show'],
  [{ severity: 2, isFault: true }, -0.2, 'did not show'],
])('a weak side is described only on a run that showed it: %o, gap %d', (habit, now, said) => {
  const habits = { measures: { weakSide: habit }, noFocusReason: null };
  expect(words.observation({ ...report, focus: 'weakSide', now }, habits)).toContain(said);
});

test('a run without motion is told by its vertical, and with no word on a focus', () => {
  const coaching = { held: null, ended: null, habits: { noFocusReason: 'noMotion' } };
  const line = liftLineOf(t, formats, { ...gear, gRank: null, verticalM: 312, change: null, coaching });
  expect(line).toEqual({ result: '312\u00a0m down, with no G-Rank.', change: '', focus: '', figures: '' });
});
