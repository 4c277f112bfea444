import { fileURLToPath } from 'node:url';
import { asRider } from './client';

export const FIXTURES_DIR = fileURLToPath(new URL('./fixtures', import.meta.url));

export interface StoredRider {
  email: string;
  token: string;
  recoveryCode: string;
  answers: Record<string, unknown>;
}

const PATHS = [
  '/profile',
  '/runs?cursor=0',
  '/leaderboard?metric=grank&period=season&periodKey=2024/25',
  '/leaderboard?metric=distance&period=day&periodKey=2025-01-15&resortId=demo-mountain',
  '/leaderboard?metric=vertical&period=season&periodKey=2024/25&country=CH',
  '/resorts/demo-mountain/best-tracks?period=season&periodKey=2024/25',
];

/** Everything that the server holds for a rider, by path. */
export async function answersFor(url: string, token: string) {
  const { ok } = asRider(url, token);
  return Object.fromEntries(await Promise.all(PATHS.map(async (path) => [path, await ok(`GET ${path}`)])));
}
