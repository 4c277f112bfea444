import { randomUUID } from 'node:crypto';
import type { BoardPage, ProfileFields, RunChanges, RunUpload, SignedInWithCode, UploadResult } from '@ski/contract';
import { expect } from 'vitest';

export const PASSWORD = 'correct horse battery';
export const PROFILE: ProfileFields = {
  displayName: 'Test Rider',
  birthYear: null,
  country: null,
  units: 'metric',
  publicOnBoards: true,
};

/** Calls the API over HTTP. `route` is such as "GET /profile". */
export async function call(
  url: string,
  route: string,
  options: { token?: string; body?: unknown; headers?: object } = {},
) {
  const [method, path] = route.split(' ');
  const { token, body, headers } = options;
  const response = await fetch(`${url}/api/v1${path}`, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body !== undefined && { 'content-type': 'application/json' }),
      ...headers,
    },
    body: typeof body === 'string' ? body : JSON.stringify(body),
  });
  const text = await response.text();
  return { status: response.status, headers: response.headers, body: text ? JSON.parse(text) : undefined };
}

export function asRider(url: string, token: string) {
  const send = (route: string, body?: unknown) => call(url, route, { token, body });
  const ok = async (route: string, body?: unknown) => {
    const answer = await send(route, body);
    expect(answer.status, JSON.stringify(answer.body?.error)).toBeLessThan(300);
    return answer.body;
  };
  return {
    send,
    ok,
    upload: (run: RunUpload): Promise<UploadResult> => ok('POST /runs', run),
    changes: (cursor = 0): Promise<RunChanges> => ok(`GET /runs?cursor=${cursor}`),
    board: (query: Record<string, string>): Promise<BoardPage> => ok(`GET /leaderboard?${new URLSearchParams(query)}`),
  };
}

export async function signUpRider(url: string, changes: Partial<ProfileFields> = {}) {
  const profile = { ...PROFILE, ...changes };
  const email = `${randomUUID()}@example.com`;
  const { body } = await call(url, 'POST /auth/sign-up', { body: { email, password: PASSWORD, profile } });
  const { token, account, recoveryCode }: SignedInWithCode = body;
  return { id: account.id, email, token, recoveryCode, profile, ...asRider(url, token) };
}
export type Rider = Awaited<ReturnType<typeof signUpRider>>;
