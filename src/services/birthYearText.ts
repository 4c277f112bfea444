import { birthYearSchema } from '@ski/contract';
import { z } from 'zod';

/** A birth year as it is typed. An empty field clears it. */
export const birthYearTextSchema = z
  .string()
  .trim()
  // Japanese and Chinese keyboards type full-width digits.
  .normalize('NFKC')
  .regex(/^(\d{4})?$/, 'birthYearRange')
  .transform((text) => (text === '' ? null : Number(text)))
  .pipe(birthYearSchema.nullable());
