import { t } from 'i18next';
import { expect, test } from 'vitest';
import '.';
import { createFormats } from './formats';
import { localeFor } from './languages';

const british = { language: 'en', tag: 'en-GB' } as const;
const [metric, imperial] = [createFormats('metric', british, t), createFormats('imperial', british, t)];
const plain = (text: string) => text.replace(/\s/g, ' ');

test("a badge's goal is given in the rider's units", () => {
  const goals = [metric, imperial].flatMap((formats) => [
    formats.goal('distance', 10_000),
    formats.goal('vertical', 1000),
  ]);
  expect(goals.map(({ text }) => plain(text))).toEqual(['10 km', '1,000 m', '6.2 mi', '3,281 ft']);
});

test("a total that misses a badge is not rounded up to the badge's figure", () => {
  expect(metric.shortOf('distance', 9960, 10_000).value).toBe('9.9');
  expect(metric.shortOf('vertical', 999.6, 1000).value).toBe('999');
  expect(imperial.shortOf('distance', 9960, 10_000).value).toBe('6.1');
  expect(imperial.shortOf('vertical', 999.9, 1000).value).toBe('3,280');
  expect(metric.shortOf('distance', 5260, 10_000).value).toBe('5.3');
});

test('a ride keeps the time of day of its place', () => {
  const noonUtc = Date.UTC(2025, 0, 15, 12);
  expect([metric.timeOfDay(noonUtc, 540), metric.timeOfDay(noonUtc, 0)]).toEqual(['21:00', '12:00']);
});

test('time spent is given to the minute', () => {
  expect([20, 59.6, 125].map((minutes) => plain(metric.timeSpent(minutes * 60_000)))).toEqual([
    '20 min',
    '1 h 00',
    '2 h 05',
  ]);
});

test("the language is the rider's choice, or else the first of the phone's that the app speaks", () => {
  const phone = [
    { languageCode: 'it', regionCode: 'CH' },
    { languageCode: 'fr', regionCode: 'FR' },
  ];
  expect(localeFor('system', phone)).toEqual({ language: 'fr', tag: 'fr-CH' });
  expect(localeFor('de', phone)).toEqual({ language: 'de', tag: 'de-CH' });
  expect(localeFor('system', [{ languageCode: 'ja', regionCode: null }])).toEqual({ language: 'en', tag: 'en' });
});

test('numbers and country names follow the language', () => {
  const german = createFormats('metric', { language: 'de', tag: 'de-AT' }, t);
  expect([german.gRank(72.5), german.country('AT')]).toEqual(['72,5', 'Österreich']);
  expect(
    german
      .countries()
      .slice(0, 2)
      .map(({ label }) => label),
  ).toEqual(['Afghanistan', 'Ägypten']);
});
