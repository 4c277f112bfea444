import { MOTION_STRIDE, sliceSamples } from '@ski/engine';
import { describe, expect, test } from 'vitest';
import { deliveriesOf, inBulk, type FakePhone } from '../../tests/support/fakePhone';
import { laps, recorded, startedPhone } from '../../tests/support/recordedRides';
import { sessionIn, storedDay } from '../../tests/support/storedDay';
import { deleteDay, setDayGear } from '../db/dayEdits';
import { deleteRun } from '../db/runs';
import { recordingParts, sessions } from '../db/schema';
import { rederiveSession } from './rederive/rederiveSession';

const ride = laps(3);
const { startT, descents } = ride.truth;
const dayOn = async (phone: FakePhone) => sessionIn(phone.database, (await phone.sessions())[0].id);
const timesOf = (samples: { t: number }[]) => samples.map(({ t }) => Math.round(t));

describe('a recording', () => {
  test('keeps every fix and pressure, motion only of descents, and its gear and zone', async () => {
    const phone = await recorded(ride);
    const day = await dayOn(phone);
    const kept = await day.samples();
    expect(timesOf(kept.fixes)).toEqual(timesOf(ride.samples.fixes));
    expect(timesOf(kept.pressure)).toEqual(timesOf(ride.samples.pressure));
    const rateHz = (fromT: number) => sliceSamples(kept, fromT, fromT + 10_000).motion.length / MOTION_STRIDE / 10;
    expect(descents.map((descent) => rateHz(descent.startT + 20_000))).toEqual([20, 20, 20]);
    expect(rateHz(descents[0].endT + 60_000)).toBe(0);
    const facts = { source: 'recorded', equipment: 'ski', stance: 'regular', utcOffsetMin: expect.any(Number) };
    expect([...(await phone.sessions()), ...(await phone.runs())]).toMatchObject(Array(4).fill(facts));
    expect((await day.timeline()).filter(({ kind }) => kind === 'run')).toMatchObject(
      (await phone.runs()).map(({ startedAt, endedAt }) => ({ startedAt, endedAt })),
    );
  });

  test('has a gap and a break at a pause, however short', async () => {
    const phone = await startedPhone(ride);
    const pausedAt = descents[0].endT + 60_000;
    await phone.deliver(inBulk(deliveriesOf(ride.samples, startT, pausedAt)));
    await phone.recorder.pause();
    await phone.recorder.resume();
    await phone.deliver(inBulk(deliveriesOf(ride.samples, phone.now, descents[1].endT)));
    await phone.recorder.stop();
    const day = await dayOn(phone);
    expect((await day.samples()).fixes.filter((fix) => fix.resumed)).toHaveLength(1);
    expect((await day.timeline()).filter(({ kind }) => kind === 'gap')).toHaveLength(1);
  });

  test('that arrives whole takes its days from its own zone', async () => {
    const night = laps(2, { startT: Date.parse('2025-01-15T23:58+09:00') });
    const day = await storedDay({ samples: night.samples, utcOffsetMin: 540 });
    expect(await day.keptRuns()).toMatchObject([
      { dayKey: '2025-01-15', source: 'imported' },
      { dayKey: '2025-01-16', source: 'imported' },
    ]);

    await day.database.write((db) => deleteDay(db, '2025-01-16'));
    const [kept, ...others] = await day.keptRuns();
    expect([kept.dayKey, others]).toEqual(['2025-01-15', []]);
    const { fixes } = await day.samples();
    expect(fixes[0].t).toBeLessThan(kept.startedAt);
    expect(fixes.at(-1)!.t).toBeGreaterThanOrEqual(kept.endedAt);
    expect(fixes.at(-1)!.t).toBeLessThanOrEqual(night.truth.descents[1].startT + 5000);
  });
});

describe('deleting', () => {
  test('a run erases its samples and no others, and deriving again does not bring it back', async () => {
    const day = await storedDay(ride);
    const [first, gone, last] = await day.keptRuns();
    const before = await day.samples();
    await day.database.write((db) => deleteRun(db, gone.id));

    const after = await day.samples();
    const erased = sliceSamples(after, gone.startedAt, gone.endedAt + 1);
    expect([erased.fixes, erased.pressure, erased.motion.length]).toEqual([[], [], 0]);
    expect(sliceSamples(after, 0, gone.startedAt)).toEqual(sliceSamples(before, 0, gone.startedAt));
    expect(await day.timeline()).toContainEqual(expect.objectContaining({ kind: 'gap', startedAt: gone.startedAt }));
    await rederiveSession(day, day.sessionId);
    expect((await day.allRuns()).map(({ id }) => id)).toEqual([first.id, last.id]);
  });

  test('a day leaves nothing of it', async () => {
    const day = await storedDay(ride);
    const [{ dayKey }] = await day.keptRuns();
    await day.database.write((db) => deleteDay(db, dayKey));
    const counts = await day.database.read(async (db) => [await db.$count(sessions), await db.$count(recordingParts)]);
    expect([await day.allRuns(), await day.timeline(), counts]).toEqual([[], [], [0, 0]]);
  });

  test('today while recording erases it so far, and the recording goes on, also after a kill', async () => {
    const phone = await startedPhone(ride);
    await phone.deliver(inBulk(deliveriesOf(ride.samples, startT, descents[1].startT + 20_000)));
    const [gone] = await phone.runs();
    await phone.database.write((db) => deleteDay(db, gone.dayKey));
    phone.kill();
    await phone.launch();
    await phone.deliver(inBulk(deliveriesOf(ride.samples, phone.now)));
    await phone.recorder.stop();
    expect(await phone.runs()).toHaveLength(2);
    expect((await (await dayOn(phone)).samples()).fixes[0].t).toBeGreaterThan(gone.endedAt);
  });
});

test('gear that is set while recording holds for the runs before and after', async () => {
  const phone = await startedPhone(ride);
  await phone.deliver(inBulk(deliveriesOf(ride.samples, startT, descents[2].startT)));
  const [first] = await phone.runs();
  const gear = { equipment: 'snowboard', stance: 'goofy' } as const;
  await phone.database.write((db) => setDayGear(db, first.dayKey, gear));
  await phone.deliver(inBulk(deliveriesOf(ride.samples, phone.now)));
  await phone.recorder.stop();
  expect([...(await phone.sessions()), ...(await phone.runs())]).toMatchObject(Array(4).fill(gear));
  expect((await phone.runs())[0].revision).toBeGreaterThan(first.revision);
});
