import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { findKnownResort } from '../../src/db/resorts';
import { createMemoryRidersApi } from '../../src/services/ridersApiMemory';
import { createResortLookup } from '../../src/services/sync/resortLookup';
import { memoryDatabase } from '../support/memoryDatabase';
import { METRES_PER_DEG } from '../support/units';
import { resortAround } from './resorts';

const CENTRE = { lat: 46.8, lon: 9.8 };
const north = (metres: number) => ({ ...CENTRE, lat: CENTRE.lat + metres / METRES_PER_DEG });

beforeEach(() => void vi.useFakeTimers({ toFake: ['Date'] }));
afterEach(() => void vi.useRealTimers());

function setUp() {
  const [server, database] = [createMemoryRidersApi(), memoryDatabase()];
  server.script.resorts = [resortAround(CENTRE)];
  const lookUp = createResortLookup(database, server.apiFor(null));
  /** One fix a second, this many metres north of the centre. */
  async function travel(seconds: number, metresAt: (second: number) => number) {
    for (let second = 0; second < seconds; second++) {
      await lookUp(north(metresAt(second)));
      vi.advanceTimersByTime(1000);
    }
  }
  return { server, travel, known: () => database.read((db) => findKnownResort(db, CENTRE)) };
}

test('inside a resort one position is sent, and the boundary answers from then on', async () => {
  const { server, travel, known } = setUp();
  await travel(200, (second) => second * 5);
  expect(server.calls).toEqual([{ name: 'resolveResort', args: [CENTRE] }]);
  expect(await known()).toMatchObject({ name: 'Test Valley' });
});

test('at home, outside any resort, one position is sent', async () => {
  const { server, travel } = setUp();
  await travel(600, (second) => 50_000 + (second % 20));
  expect(server.calls).toHaveLength(1);
});

test('on the road a position is sent twice a minute at most, until the resort is found', async () => {
  const { server, travel, known } = setUp();
  await travel(300, (second) => Math.max(0, 3500 - second * 20));
  expect(server.calls).toHaveLength(5);
  expect(await known()).not.toBeNull();
});

test('a look-up that fails is tried again half a minute later', async () => {
  const { server, travel, known } = setUp();
  server.script.fail = () => (server.calls.length === 1 ? 'unreachable' : undefined);
  await travel(30, () => 0);
  expect(await known()).toBeNull();
  await travel(1, () => 0);
  expect(await known()).not.toBeNull();
});
