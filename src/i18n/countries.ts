import { COUNTRY_NAMES } from '@ski/contract';

/** For a picker, in alphabetical order. */
export const COUNTRIES = Object.entries(COUNTRY_NAMES)
  .map(([value, label]) => ({ value, label }))
  .sort((a, b) => a.label.localeCompare(b.label));
