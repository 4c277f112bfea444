import { dayKeyAt } from '@ski/contract';
import { analyzeRide, joinSamples, sliceSamples } from '@ski/engine';
import { SIMULATED_RESORT, simulateRide } from '@ski/engine/simulator';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { deliveriesOf, FakePhone, settle } from '../../tests/support/fakePhone';
import { figuresOf, laps, recorded, startedPhone } from '../../tests/support/recordedRides';
import { rememberResort } from '../db/resorts';
import { deleteRun } from '../db/runs';
import { LocationOffError } from '../device/types';

const ride = laps(2);
const { startT, descents } = ride.truth;

describe('a recording', () => {
  test('of a 2-minute descent with 10 turns, with no network, gives one local run with a G-Rank', async () => {
    const descent = simulateRide({ segments: [{ kind: 'descent', turns: 10, durationS: 120 }] });
    const phone = await startedPhone(descent);
    await phone.deliver(deliveriesOf(descent.samples));

    expect(await phone.recorder.stop()).toBe(dayKeyAt(descent.truth.startT));
    expect(await phone.runs()).toMatchObject([{ turnCount: 10, gRank: expect.any(Number), syncState: 'local' }]);
    expect(await phone.sessions()).toMatchObject([{ state: 'finished', endedAt: phone.now }]);
    expect(phone.scalar('select count(*) from sample_journal')).toBe(0);
    expect([phone.rateHz, phone.notified, phone.errors]).toEqual([null, [], []]);
  });

  test('of 5 minutes on a lift gives no run', async () => {
    const phone = await recorded(simulateRide({ segments: [{ kind: 'lift', durationS: 300 }] }));
    expect(await phone.runs()).toEqual([]);
  });

  test('gives the runs that analysing its samples in one piece gives', async () => {
    const phone = await startedPhone(ride);
    await phone.deliver(deliveriesOf(ride.samples));
    await phone.recorder.stop();
    const runs = await phone.runs();
    expect(runs).toHaveLength(2);
    expect(runs.map(figuresOf)).toEqual(analyzeRide(ride.samples).runs.map(figuresOf));
  });

  test('keeps a descent that missed a rule as practice', async () => {
    const nursery = simulateRide({
      segments: [
        { kind: 'rest', durationS: 20 },
        { kind: 'descent', level: 'beginner', verticalM: 22, speedMs: 4, grade: 0.15 },
        { kind: 'rest', durationS: 60 },
      ],
    });
    const phone = await recorded(nursery);
    expect(await phone.runs()).toEqual([]);
    expect(phone.scalar("select count(*) from segments where kind = 'practice'")).toBe(1);
  });

  test('gives each run and its session the resort whose boundary the phone knows', async () => {
    const phone = await startedPhone(ride);
    await phone.database.write((db) => rememberResort(db, SIMULATED_RESORT));
    await phone.deliver(deliveriesOf(ride.samples));
    await phone.recorder.stop();
    const resortIds = [...(await phone.runs()), ...(await phone.sessions())].map(({ resortId }) => resortId);
    expect(resortIds).toEqual(Array(3).fill(SIMULATED_RESORT.id));
  });

  test('is not thrown by one fix from next year', async () => {
    const deliveries = deliveriesOf(ride.samples);
    deliveries[40].samples.fixes!.push({ ...ride.samples.fixes[40], t: startT + 4e10 });
    const phone = await startedPhone(ride);
    await phone.deliver(deliveries.slice(0, 60));
    phone.kill();
    await phone.launch();
    await phone.deliver(deliveries.slice(60));
    await phone.recorder.stop();
    const runs = await phone.runs();
    expect(runs).toHaveLength(2);
    expect(runs[0].verticalM / descents[0].verticalM).toBeCloseTo(1, 1);
  });

  test('counts the samples that were still buffered at Stop', async () => {
    const phone = await startedPhone(ride);
    await phone.deliver(deliveriesOf(ride.samples, startT, descents[1].startT));
    phone.buffered = sliceSamples(ride.samples, phone.now, Infinity);
    phone.now = ride.truth.endT;
    await phone.recorder.stop();
    expect(await phone.runs()).toHaveLength(2);
  });
});

describe('the live figures', () => {
  test('add the open run to the finished ones, and show what is arriving', async () => {
    const phone = await startedPhone(ride);
    await phone.deliver(deliveriesOf(ride.samples, startT, descents[1].endT - 10_000));
    const [first] = await phone.runs();
    const status = phone.recorder.status().session!;
    expect(status).toMatchObject({ runCount: 1, elapsedMs: phone.now - startT, lastRun: { id: first.id } });
    expect(status.distanceM).toBeGreaterThan(first.distanceM + descents[1].distanceM / 2);
    expect(status.verticalM).toBeGreaterThan(first.verticalM + descents[1].verticalM / 2);
    expect(status.speedMps).toBeGreaterThan(5);
    expect(status.motionRateHz).toBeCloseTo(50, 0);
    expect(status.warnings).toEqual([]);
  });

  test('drop a run that is deleted on the lift', async () => {
    const phone = await startedPhone(ride);
    await phone.deliver(deliveriesOf(ride.samples, startT, descents[1].startT));
    const [first] = await phone.runs();
    await phone.database.write((db) => deleteRun(db, first.id));
    await settle();
    expect(phone.recorder.status().session).toMatchObject({ runCount: 0, distanceM: 0, lastRun: null });
  });

  test('do not make screens read the database again at each checkpoint', async () => {
    const phone = await startedPhone(ride);
    let changes = 0;
    phone.database.onChange(() => changes++);
    await phone.deliver(deliveriesOf(ride.samples, startT, descents[1].startT));
    expect(changes).toBe(1);
  });
});

describe('Start', () => {
  test('with location switched off says so, and leaves no session', async () => {
    const phone = await FakePhone.at(startT);
    phone.onStartSampling = () => Promise.reject(new LocationOffError());
    expect(await phone.recorder.start()).toBe('locationOff');
    expect([phone.recorder.status().session, await phone.sessions()]).toEqual([null, []]);
  });

  test('that fails after some samples have come leaves no session', async () => {
    const phone = await FakePhone.at(startT);
    phone.onStartSampling = async () => {
      await phone.deliver(deliveriesOf(ride.samples, startT, startT + 6000));
      throw new Error('The motion sensors are busy.');
    };
    expect(await phone.recorder.start()).toBe('failed');
    expect([phone.recorder.status().session, await phone.sessions(), phone.errors.length]).toEqual([null, [], 1]);
  });

  test.each(['denied', 'whileInUse', 'approximate'] as const)('is refused when location is %s', async (permission) => {
    const phone = await FakePhone.at(startT);
    phone.permission = permission;
    expect(await phone.recorder.start()).toBe('permission');
    expect([phone.rateHz, await phone.sessions()]).toEqual([null, []]);
  });
});

test('a Resume with location switched off leaves the session paused', async () => {
  const phone = await startedPhone(ride);
  phone.now += 5000;
  await phone.recorder.pause();
  phone.onStartSampling = () => Promise.reject(new LocationOffError());
  expect(await phone.recorder.resume()).toBe('locationOff');
  expect(phone.recorder.status().session).toMatchObject({ state: 'paused', elapsedMs: 5000 });
});

test('commands that are repeated or interleaved end as they would one at a time', async () => {
  const NEXT = {
    start: { none: 'recording' },
    pause: { recording: 'paused' },
    resume: { paused: 'recording' },
    stop: { recording: 'none', paused: 'none' },
    refresh: {},
  };
  const step = fc.record({ command: fc.constantFrom(...Object.keys(NEXT)), waits: fc.boolean() });
  const property = fc.asyncProperty(fc.array(step, { minLength: 4, maxLength: 16 }), async (steps) => {
    const phone = await FakePhone.at(startT);
    const deliveries = deliveriesOf(ride.samples, startT, startT + 40_000);
    const pending = [];
    let state = 'none';
    let startCount = 0;
    for (const { command, waits } of steps) {
      const [delivered, buffered] = deliveries.splice(0, 2);
      phone.now = buffered.at;
      phone.buffered = joinSamples([buffered.samples]);
      pending.push(phone.recorder[command](), phone.listener.onSamples(delivered.samples));
      if (waits) await settle();
      if (command === 'start' && state === 'none') startCount++;
      state = NEXT[command][state] ?? state;
    }
    await Promise.all(pending);
    await settle();

    const stored = (await phone.sessions()).map((session) => session.state);
    expect(stored).toHaveLength(startCount);
    expect(stored.filter((each) => each !== 'finished')).toEqual(state === 'none' ? [] : [state]);
    expect(phone.recorder.status().session?.state ?? 'none').toBe(state);
    expect(phone.rateHz).toBe(state === 'recording' ? 50 : null);
    expect(phone.errors).toEqual([]);
    phone.now += 120_000;
    expect(phone.shown()).toEqual(state === 'recording' ? ['stopped'] : []);
  });
  await fc.assert(property, { seed: 5, numRuns: 40 });
});
