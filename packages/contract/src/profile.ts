import countries from 'i18n-iso-countries/langs/en.json';
import { z } from 'zod';
import { displayNameFault } from './names';
import { EQUIPMENT, STANCES } from './ride';

// Each message is a code, which the app translates.

const MIN_BIRTH_YEAR = 1900;

/** ISO 3166-1 alpha-2. */
const COUNTRY_CODES = Object.keys(countries.countries);

/** One line of a rider's own text, in any script. Its length is counted in code points. */
export function lineOfText(minLength: number, maxLength: number, lengthCode: string): z.ZodString {
  return z
    .string()
    .trim()
    .normalize()
    .refine((text) => [...text].length >= minLength && [...text].length <= maxLength, lengthCode)
    .refine((text) => !/[\p{Cc}\p{Cs}\u2028-\u202e\u2066-\u2069]/u.test(text), 'controlCharacters');
}

export const displayNameSchema = lineOfText(2, 24, 'displayNameLength').check(({ value, issues }) => {
  const fault = issues.length === 0 ? displayNameFault(value) : null;
  if (fault) issues.push({ code: 'custom', message: fault, input: value });
});
export const birthYearSchema = z
  .int('birthYearRange')
  .refine((year) => year >= MIN_BIRTH_YEAR && year <= new Date().getFullYear(), 'birthYearRange');
export const countrySchema = z.string().refine((code) => COUNTRY_CODES.includes(code), 'countryUnknown');
export const unitsSchema = z.enum(['metric', 'imperial']);
export type Units = z.infer<typeof unitsSchema>;

export const profileFieldsSchema = z.object({
  displayName: displayNameSchema,
  birthYear: birthYearSchema.nullable(),
  country: countrySchema.nullable(),
  units: unitsSchema,
  publicOnBoards: z.boolean(),
  /** The gear for new rides. Absent until a phone has said. */
  equipment: z.enum(EQUIPMENT).optional(),
  stance: z.enum(STANCES).optional(),
});
export type ProfileFields = z.infer<typeof profileFieldsSchema>;
