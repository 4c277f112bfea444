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
describe('revisions', async () => void (await import('./api/revisions')));
describe('a phone of release 1.0.0', async () => void (await import('./api/firstRelease')));
describe('boards', async () => void (await import('./api/boards')));
describe('moderation', async () => void (await import('./api/moderation')));
describe('settings', async () => void (await import('./api/settings')));
