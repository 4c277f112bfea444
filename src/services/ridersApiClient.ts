import { errorBodySchema } from '@ski/contract';
import type { ZodType } from 'zod';
import { RidersApiError } from './ridersApiError';

const TIMEOUT_MS = 30_000;
/** A long run gets longer, or it would never get through a weak signal. This is 80 kbit/s. */
const SLOWEST_BYTES_PER_MS = 10;
const NO_CONTENT = 204;

export type Fetch = (url: string, init: RequestInit) => Promise<Response>;

export interface ApiRequest {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  token: string | null;
  query?: Record<string, string | number | undefined>;
  body?: unknown;
  /** In place of the usual patience. */
  timeoutMs?: number;
}

interface Answer {
  status: number;
  json: unknown;
}

interface ApiClient {
  /** Resolves only with an answer that fits `schema`. */
  ask<T>(request: ApiRequest, schema: ZodType<T>): Promise<T>;
  /** Resolves only on a 204, since a captive portal answers 200 to anything. */
  tell(request: ApiRequest): Promise<void>;
}

function pathWithQuery({ path, query = {} }: ApiRequest): string {
  const pairs = Object.entries(query).flatMap(([name, value]) => (value === undefined ? [] : [[name, String(value)]]));
  return pairs.length > 0 ? `${path}?${new URLSearchParams(pairs)}` : path;
}

function failureOf({ status, json }: Answer): RidersApiError {
  const refusal = errorBodySchema.safeParse(json).data?.error;
  return refusal
    ? new RidersApiError(refusal.code, refusal.message)
    : new RidersApiError('unexpectedAnswer', `An answer with status ${status} is not one of the server's.`);
}

/** The app's one HTTP client. Every failure is an `RidersApiError`. */
export function createApiClient(baseUrl: string, send: Fetch): ApiClient {
  const root = `${baseUrl.replace(/\/+$/, '')}/api/v1`;
  const readsInFlight = new Map<string, Promise<Answer>>();

  async function exchange(request: ApiRequest): Promise<Answer> {
    const { method, token, timeoutMs = TIMEOUT_MS } = request;
    const body: string | undefined = JSON.stringify(request.body);
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), timeoutMs + (body?.length ?? 0) / SLOWEST_BYTES_PER_MS);
    try {
      const response = await send(root + pathWithQuery(request), {
        method,
        headers: {
          ...(token !== null && { authorization: `Bearer ${token}` }),
          ...(body !== undefined && { 'content-type': 'application/json' }),
        },
        body,
        signal: timeout.signal,
      });
      const json: unknown = await response.json().catch((error: unknown) => {
        if (timeout.signal.aborted) throw error;
      });
      return { status: response.status, json };
    } catch (error) {
      throw new RidersApiError('unreachable', String(error));
    } finally {
      clearTimeout(timer);
    }
  }

  function answerTo(request: ApiRequest): Promise<Answer> {
    // A read that began before a write may be out of date, so nothing joins it afterwards.
    if (request.method !== 'GET') return exchange(request).finally(() => readsInFlight.clear());
    const key = `${request.token} ${pathWithQuery(request)}`;
    const answer = readsInFlight.get(key) ?? exchange(request).finally(() => readsInFlight.delete(key));
    readsInFlight.set(key, answer);
    return answer;
  }

  return {
    async ask(request, schema) {
      const answer = await answerTo(request);
      const parsed = schema.safeParse(answer.json);
      if (answer.status < 300 && parsed.success) return parsed.data;
      throw failureOf(answer);
    },
    async tell(request) {
      const answer = await answerTo(request);
      if (answer.status !== NO_CONTENT) throw failureOf(answer);
    },
  };
}
