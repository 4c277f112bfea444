import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createRecordingClock } from '../../src/device/recordingClock';
import { createClockError, createSatelliteWitness } from '../../src/device/satelliteTime';
import { HOUR_MS, MINUTE_MS } from '../support/units';

const T = 1_736_931_600_000;
const YEAR_MS = 365 * 24 * HOUR_MS;
const FIX = { lat: 46, lon: 8, altM: null, hAccM: 5, vAccM: null, speedMs: null, courseDeg: null };

beforeEach(() => void vi.useFakeTimers({ toFake: ['Date', 'performance'] }));
afterEach(() => void vi.useRealTimers());

function phoneAt(wallT: number, stored = new Map<string, string>()) {
  vi.setSystemTime(wallT);
  const storage = {
    getItemSync: (key) => stored.get(key) ?? null,
    setItemSync: (key, value) => stored.set(key, value),
  };
  const clock = createRecordingClock(createClockError(storage, (error) => expect.fail(String(error))));
  const witness = createSatelliteWitness(clock, async (stepMs) => clock.correctBy(stepMs));
  /** Five fixes, a second apart, and then how far the app's clock is ahead of the phone's. */
  async function hear(stampAt: (second: number) => number, more = {}) {
    for (let second = 0; second < 5; second++) {
      witness({ ...FIX, t: stampAt(second), ...more }, clock.now());
      await vi.advanceTimersByTimeAsync(1000);
    }
    return clock.now() - Date.now();
  }
  return { clock, hear, stored };
}

const from = (t: number) => (second: number) => t + second * 1000;

test.each([YEAR_MS, -T, 10 * MINUTE_MS, -10 * MINUTE_MS])(
  'a clock %d ms ahead is corrected before Start',
  async (aheadMs) => {
    expect(await phoneAt(T + aheadMs).hear(from(T))).toBe(-aheadMs);
  },
);

test.each([
  ['a difference of 4 minutes', from(T + 4 * MINUTE_MS), {}],
  ['one cached fix from yesterday', () => T - 24 * HOUR_MS, {}],
  ['a receiver that has lost count of the GPS weeks', from(T - 1024 * 7 * 24 * HOUR_MS), {}],
  ['another app’s made-up fixes', from(T + YEAR_MS), { mocked: true }],
])('a clock is not moved by %s', async (_name, stampAt, more) => {
  expect(await phoneAt(T).hear(stampAt, more)).toBe(0);
});

test('a recording that began on the true time is not moved by a later fault of the receiver', async () => {
  const { clock, hear } = phoneAt(T);
  clock.hold(0);
  expect([await hear(from(T)), await hear(from(T + YEAR_MS))]).toEqual([0, 0]);
});

test('the correction outlives the process, until the rider puts the clock right', async () => {
  const { hear, stored } = phoneAt(T + YEAR_MS);
  await hear(from(T));
  expect(phoneAt(T + YEAR_MS + HOUR_MS, stored).clock.now()).toBe(T + HOUR_MS);
  expect(phoneAt(T + 2 * HOUR_MS, stored).clock.now()).toBe(T + 2 * HOUR_MS);
});
