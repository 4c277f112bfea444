// One file, and so one server, because a new embedded database takes seconds to start.
import { afterAll, afterEach, beforeEach, describe, vi } from 'vitest';
import { riders } from '../src/models/riders';
import { server } from './api/sharedServer';

beforeEach(async () => void (await server.db.delete(riders)));
afterEach(() => void vi.useRealTimers());
afterAll(() => server.close());

describe('access', async () => void (await import('./api/access')));
describe('runs', async () => void (await import('./api/runs')));
describe('resorts', async () => void (await import('./api/resorts')));
describe('boards', async () => void (await import('./api/boards')));
describe('settings', async () => void (await import('./api/settings')));
describe('phones on a faulty network', async () => void (await import('../../tests/sync/chaos')));
describe('phones after the server is restored from a backup', async () =>
  void (await import('../../tests/sync/backup')));
