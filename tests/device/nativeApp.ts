// The real recorder on the real device layer, over the native stand-ins and the phone's clocks.
import { randomUUID } from 'node:crypto';
import { createRecorder } from '../../src/recorder/recorder';
import { readRuns, settle } from '../support/fakePhone';
import { memoryDatabase } from '../support/memoryDatabase';
import { launch, type NativePhone, type System } from './nativePhone';
import type { NativeEvent } from './payloads';

const RIGHT = {
  /** How far the phone's clock is ahead at a true time. */
  errorAtMs: (_trueT: number) => 0,
  /** Whether fixes carry the phone's time, and not the satellites'. */
  stampsFixes: false,
  /** The time spent asleep, which the steady clock leaves out. */
  sleptMs: 0,
};
export const clocks = { trueT: 0, ...RIGHT };

export function fakeTheClocks() {
  const real = [Date.now, performance.now];
  beforeAll(() => {
    Date.now = () => clocks.trueT + clocks.errorAtMs(clocks.trueT);
    performance.now = () => clocks.trueT - clocks.sleptMs;
  });
  afterEach(() => void Object.assign(clocks, RIGHT));
  afterAll(() => void ([Date.now, performance.now] = real));
}

export function openApp(phone: NativePhone, database = memoryDatabase()) {
  const errors: unknown[] = [];
  const recorder = createRecorder({
    device: phone.device,
    database,
    newId: randomUUID,
    describeRide: () => ({ profileId: 'profile', source: 'recorded', equipment: 'ski', stance: 'regular' }),
    noticeFor: (kind) => ({ title: kind, body: kind }),
    reportError: (error) => errors.push(error),
  });
  async function play(events: NativeEvent[], fromT = -Infinity, toT = Infinity) {
    for (const { at, send } of events) {
      if (at < fromT || at >= toT) continue;
      if (at - (at % 200) > clocks.trueT) await settle();
      clocks.trueT = at;
      send(phone);
    }
    await settle();
  }
  async function stop() {
    phone.moveTo('active');
    await recorder.stop();
    expect(errors).toEqual([]);
    return readRuns(database);
  }
  return { phone, database, recorder, play, stop };
}

export async function startAndPocket(system: System, startT: number) {
  clocks.trueT = startT;
  const app = openApp(launch(system));
  expect(await app.recorder.start()).toBeNull();
  app.phone.moveTo('background');
  return app;
}

/** The system has killed the app, and starts it again with no screen. */
export function relaunch(system: System, { phone, database }: ReturnType<typeof openApp>, atT: number) {
  clocks.trueT = atT;
  return openApp(launch(system, phone.state, 'background'), database);
}
