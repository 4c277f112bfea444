import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Database } from '../core/database';
import { notSignedIn } from '../core/errors';
import { riderIdOfToken } from '../services/tokens';

declare module 'fastify' {
  interface FastifyRequest {
    /** The signed-in rider. Empty on a public route. */
    riderId: string;
  }
}

/** Spread into a route's schema to open it to anyone. The OpenAPI document shows the same mark. */
export const PUBLIC = { security: [] };

export function bearerToken(request: FastifyRequest): string {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw notSignedIn();
  return token;
}

/** Every route needs a token unless it is marked public. This runs before any body is read. */
export function requireTokens(app: FastifyInstance, db: Database): void {
  app.decorateRequest('riderId', '');
  app.addHook('onRequest', async (request) => {
    if (request.is404 || request.routeOptions.schema?.security?.length === 0) return;
    const riderId = await riderIdOfToken(db, bearerToken(request));
    if (!riderId) throw notSignedIn();
    request.riderId = riderId;
  });
}
