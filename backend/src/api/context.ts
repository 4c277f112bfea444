import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Database } from '../core/database';
import type { Settings } from '../core/settings';

export type Context = { db: Database; settings: Settings };
export type Routes = FastifyPluginAsyncZod<Context>;
