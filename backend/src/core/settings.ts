import { z } from 'zod';
import { DEFAULT_DATA_DIR, fromCallersFolder } from '../paths';
import { OperatorError } from './errors';

const limitSchema = z.coerce.number().int().positive();
const listSchema = z.string().transform((text) => text.split(',').map((item) => item.trim()));
const originSchema = z
  .string()
  .refine(
    (text) => URL.canParse(text) && new URL(text).origin === text,
    'Expected an origin such as https://ski.example',
  );
const proxySchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])],
  'Expected an address, a CIDR range, loopback, linklocal or uniquelocal',
);

const settingsSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
  DATABASE_POOL_SIZE: limitSchema.default(10),
  DATA_DIR: z.string().transform(fromCallersFolder).default(DEFAULT_DATA_DIR),
  CORS_ORIGINS: listSchema.pipe(z.array(originSchema)).default([]),
  TRUSTED_PROXIES: listSchema.pipe(z.array(proxySchema)).optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
  DEMO_MODE: z.stringbool().default(false),
  TOKEN_DAYS: limitSchema.max(3650).default(365),
  MAX_UPLOAD_BYTES: limitSchema.default(4 * 2 ** 20),
  MAX_ACCOUNT_BYTES: limitSchema.default(5 * 2 ** 30),
  LARGE_UPLOADS_PER_MINUTE: limitSchema.default(10),
  ATTEMPTS_PER_ACCOUNT: limitSchema.default(10),
  AUTH_REQUESTS_PER_MINUTE: limitSchema.default(300),
  REQUESTS_PER_MINUTE: limitSchema.default(1200),
});
export type Settings = z.infer<typeof settingsSchema>;

/** Reads the environment, where an empty variable counts as unset. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const result = settingsSchema.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value)));
  if (!result.success) throw new OperatorError(`A setting is wrong:\n${z.prettifyError(result.error)}`);
  return result.data;
}
