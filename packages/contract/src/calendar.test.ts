import { afterEach, describe, expect, test, vi } from 'vitest';
import { dayKeyAt, previousSeasonKey, seasonDays, seasonKeyOf } from './calendar';

afterEach(() => vi.unstubAllEnvs());

function dayKeyIn(timeZone: string, instant: string) {
  vi.stubEnv('TZ', timeZone);
  return dayKeyAt(Date.parse(instant));
}

describe('a day key is the local date', () => {
  test.each([
    ['08:30 in Hokkaido, still yesterday in UTC', 'Asia/Tokyo', '2025-01-14T23:30Z', '2025-01-15'],
    ['19:00 in Colorado, already tomorrow in UTC', 'America/Denver', '2025-01-16T02:00Z', '2025-01-15'],
    ['the last moment of a day', 'Europe/Zurich', '2025-01-15T22:59:59.999Z', '2025-01-15'],
    ['midnight', 'Europe/Zurich', '2025-01-15T23:00Z', '2025-01-16'],
    ['before midnight in a half-hour zone', 'Asia/Kolkata', '2025-01-15T18:29Z', '2025-01-15'],
    ['midnight in a half-hour zone', 'Asia/Kolkata', '2025-01-15T18:30Z', '2025-01-16'],
    ['the start of a 23-hour day', 'Europe/Zurich', '2025-03-29T23:00Z', '2025-03-30'],
    ['the end of a 23-hour day', 'Europe/Zurich', '2025-03-30T21:59Z', '2025-03-30'],
    ['after a 23-hour day', 'Europe/Zurich', '2025-03-30T22:00Z', '2025-03-31'],
    ['the start of a 25-hour day', 'America/Denver', '2025-11-02T06:00Z', '2025-11-02'],
    ['the end of a 25-hour day', 'America/Denver', '2025-11-03T06:59Z', '2025-11-02'],
    ['a day whose midnight the clocks skip', 'America/Santiago', '2024-09-08T04:00Z', '2024-09-08'],
    ['a leap day', 'Europe/Zurich', '2024-02-29T10:00Z', '2024-02-29'],
    ['30 December in week 1 of the next year', 'Europe/Zurich', '2024-12-30T10:00Z', '2024-12-30'],
  ])('%s', (_name, timeZone, instant, dayKey) => {
    expect(dayKeyIn(timeZone, instant)).toBe(dayKey);
  });
});

describe('seasons', () => {
  test('31 December and 1 January are one season', () => {
    expect(['2024-12-31', '2025-01-01'].map(seasonKeyOf)).toEqual(['2024/25', '2024/25']);
  });

  test('30 June and 1 July are two seasons', () => {
    expect(['2025-06-30', '2025-07-01'].map(seasonKeyOf)).toEqual(['2024/25', '2025/26']);
  });

  test('the season changes at local midnight', () => {
    const instant = '2025-06-30T21:00Z';
    expect(seasonKeyOf(dayKeyIn('Pacific/Auckland', instant))).toBe('2025/26');
    expect(seasonKeyOf(dayKeyIn('America/Santiago', instant))).toBe('2024/25');
  });

  test('a stored day keeps its season wherever it is viewed', () => {
    for (const timeZone of ['Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
      vi.stubEnv('TZ', timeZone);
      expect(['2025-06-30', '2025-07-01'].map(seasonKeyOf)).toEqual(['2024/25', '2025/26']);
    }
  });

  test('a season runs from 1 July to 30 June', () => {
    expect(seasonDays('2024/25')).toEqual({ firstDayKey: '2024-07-01', lastDayKey: '2025-06-30' });
  });

  test('the second year always has two digits', () => {
    expect(['2010/11', '2009/10', '2000/01'].map(previousSeasonKey)).toEqual(['2009/10', '2008/09', '1999/00']);
  });
});
