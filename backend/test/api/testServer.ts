// A server for the test file that imports this. Each test starts with no riders.
import { afterAll, beforeEach } from 'vitest';
import { riders } from '../../src/models/riders';
import { startTestServer } from '../support';

export const log: string[] = [];
export const server = await startTestServer(
  { LOG_LEVEL: 'info', ATTEMPTS_PER_ACCOUNT: '3', CORS_ORIGINS: 'https://ski.example' },
  { write: (line) => log.push(line) },
);

beforeEach(async () => void (await server.db.delete(riders)));
afterAll(() => server.close());
