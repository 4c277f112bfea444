import { t } from 'i18next';
import { afterEach, describe, expect, test, vi } from 'vitest';
import '.';
import dePermissions from '../../locales/de.json';
import enPermissions from '../../locales/en.json';
import frPermissions from '../../locales/fr.json';
import { de } from './de';
import dePreview from './de/preview.json';
import { en } from './en';
import enPreview from './en/preview.json';
import { fr } from './fr';
import frPreview from './fr/preview.json';
import { LANGUAGES } from './languages';
import { formatsFor, setLanguage } from './riderFormats';

vi.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'de', regionCode: 'DE' }] }));

function flatten(tree: object, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

const TEXTS = {
  en: new Map(flatten({ ...en, preview: enPreview, ...enPermissions })),
  de: new Map(flatten({ ...de, preview: dePreview, ...dePermissions })),
  fr: new Map(flatten({ ...fr, preview: frPreview, ...frPermissions })),
};
const PLURAL_FORM = /_(one|two|few|many|other)$/;

/** The forms that a count below a million can take. French has one more from there. */
function formsOf(language: string, type: 'cardinal' | 'ordinal') {
  const rules = new Intl.PluralRules(language, { type });
  return [...new Set(Array.from({ length: 200 }, (_, count) => rules.select(count)))];
}

const placeholdersOf = (text: string) => [...new Set(text.match(/{{.*?}}|\$t\(.*?\)/g))].sort();

describe.each(LANGUAGES)('%s', (language) => {
  test("has English's keys, in the language's own plural forms", () => {
    const keys = [...TEXTS.en.keys()].flatMap((key) =>
      PLURAL_FORM.test(key)
        ? formsOf(language, key.includes('_ordinal_') ? 'ordinal' : 'cardinal').map((form) =>
            key.replace(PLURAL_FORM, `_${form}`),
          )
        : key,
    );
    expect([...TEXTS[language].keys()].sort()).toEqual([...new Set(keys)].sort());
  });

  test("has English's placeholders", () => {
    for (const [key, text] of TEXTS[language]) {
      // A singular may spell its count out, but not as "1" in French, where 0 is singular too.
      const isSingular = key.endsWith('_one');
      const needed = (text: string) => placeholdersOf(text).filter((name) => !isSingular || name !== '{{count}}');
      expect(needed(text), key).toEqual(needed(TEXTS.en.get(key) ?? ''));
      if (isSingular && language === 'fr') expect(text, key).not.toMatch(/\b(1|une?)\s(descente|virage|jour)/i);
    }
  });
});

test('French has its own apostrophe, and no break before its double punctuation', () => {
  expect([...TEXTS.fr].filter(([, text]) => /'|« |[^\u00a0][:;?!»%]/.test(text))).toEqual([]);
});

describe('after a switch', () => {
  afterEach(() => setLanguage('en'));
  const plain = (text: string) => text.replace(/\s/g, ' ');

  test.each([
    ['system', ['0 Abfahrten', '1.204 Abfahrten', 'Zum 1. Mal hier', 'Zum 22. Mal hier', 'Fr. 1. März 2024']],
    ['fr', ['0 descente', '1 204 descentes', '1er passage ici', '22e passage ici', 'ven. 1er mars 2024']],
  ] as const)('to %s, plurals, counts, ordinals and dates follow', (choice, texts) => {
    setLanguage(choice);
    const shown = [
      ...[0, 1204].map((count) => t('common.runCount', { count })),
      ...[1, 22].map((count) => t('run.slope.visit', { count, ordinal: true })),
      formatsFor('metric').day('2024-03-01'),
    ];
    expect(shown.map(plain)).toEqual(texts);
  });
});
