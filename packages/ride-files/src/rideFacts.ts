import type { Correction } from '@ski/engine';

/** `snow` is skiing or snowboarding, where the file does not tell which. */
export type Sport = 'ski' | 'snowboard' | 'snow' | 'other';

/** What a file says of its ride besides the samples. Null where it says nothing. */
export interface RideFacts {
  sport: Sport | null;
  /** Of local time at the place. */
  utcOffsetMin: number | null;
  /** For the engine: the runs that this app's own GPX marks. */
  corrections: Correction[];
}

export function noFacts(): RideFacts {
  return { sport: null, utcOffsetMin: null, corrections: [] };
}

/** Each app has its own words, such as "AlpineSki", "resort_skiing_snowboarding_ws" and "e_biking". The first match wins. */
const SPORT_WORDS: [RegExp, Sport][] = [
  [/cross.?country|nordic|xc.?ski|skate.?ski|classic.?ski|langlauf|(roller|water|jet).?ski/, 'other'],
  [/ski.*snowboard|snowboard.*ski|winter.?sport/, 'snow'],
  [/snowboard|splitboard/, 'snowboard'],
  [/ski|telemark/, 'ski'],
  [/bik|cycl|mtb|ride$|running|^(trail.?)?run$|jog|walk|hik|climb|mountaineer|snowshoe|snowmobil|sled/, 'other'],
  [/driv|motor|^car$|fly|glid|swim|sail|row|kayak|canoe|paddl|surf|boat|skat|golf|horse/, 'other'],
];

/** Null for a word that tells nothing, such as "Other" or a number. */
export function sportNamed(word: string): Sport | null {
  const lowerCase = word.slice(0, 100).trim().toLowerCase();
  return SPORT_WORDS.find(([words]) => words.test(lowerCase))?.[1] ?? null;
}

/** The sport of a file with several tracks. Null where they disagree, and each day must then speak for itself. */
export function commonSport(sports: readonly (Sport | null)[]): Sport | null {
  const named = [...new Set(sports)].filter((sport) => sport !== null);
  if (named.length === 1) return named[0];
  return named.length === 0 || named.includes('other') ? null : 'snow';
}
