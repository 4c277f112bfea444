import { z } from 'zod';

export const ERROR_CODES = [
  'invalidRequest',
  'unauthorized',
  'wrongCredentials',
  'emailTaken',
  'notFound',
  'tooLarge',
  'rateLimited',
  'internal',
] as const;
export type ErrorCode = (typeof ERROR_CODES)[number];

/** The body of every answer that is not a success. */
export const errorBodySchema = z.object({ error: z.object({ code: z.enum(ERROR_CODES), message: z.string() }) });
export type ErrorBody = z.infer<typeof errorBodySchema>;
