import type { FastifySchemaCompiler } from 'fastify';
import type { z } from 'zod';
import { RequestRefusal } from '../core/errors';

/** Megabytes of faulty points would otherwise be listed as millions of issues. */
const FIRST_ISSUE_ONLY: z.core.ParseContextInternal<z.core.$ZodIssue> = { abortEarly: true };

export const validateWithZod: FastifySchemaCompiler<z.ZodType> =
  ({ schema, httpPart }) =>
  (input: unknown) => {
    const { data, error } = schema.safeParse(input, FIRST_ISSUE_ONLY);
    if (!error) return { value: data };
    const [{ path, message }] = error.issues;
    return { error: new RequestRefusal('invalidRequest', `${path.join('.') || httpPart}: ${message}`) };
  };
