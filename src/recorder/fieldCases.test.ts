import { analyzeRide, groundDistanceM, sliceSamples } from '@ski/engine';
import { simulateRide } from '@ski/engine/simulator';
import { pairs, shuffler } from 'd3-array';
import { randomLcg } from 'd3-random';
import { afterEach, expect, test, vi } from 'vitest';
import { deliveriesOf, type Delivery } from '../../tests/support/fakePhone';
import { figuresOf, laps, recorded, startedPhone } from '../../tests/support/recordedRides';
import { HOUR_MS, MINUTE_MS } from '../../tests/support/units';

const ride = laps(2);
const { startT, descents } = ride.truth;

afterEach(() => vi.unstubAllEnvs());

test('nothing is counted across a pause, and no line joins its ends', async () => {
  const long = simulateRide({ segments: [{ kind: 'descent', durationS: 400, speedMs: 12 }] });
  const [pausedAt, resumedAt] = [startT + 80_000, startT + 320_000];
  const phone = await startedPhone(long);
  await phone.deliver(deliveriesOf(long.samples, startT, pausedAt));
  await phone.recorder.pause();
  // A phone may go on delivering for a while, and may hand over fixes from the pause only after it.
  await phone.deliver(deliveriesOf(long.samples, pausedAt, resumedAt));
  await phone.recorder.resume();
  await phone.deliver([{ at: resumedAt, samples: sliceSamples(long.samples, resumedAt - 20_000, resumedAt) }]);
  await phone.deliver(deliveriesOf(long.samples, resumedAt));
  expect(phone.recorder.status().session?.elapsedMs).toBe(phone.now - startT - (resumedAt - pausedAt));
  await phone.recorder.stop();

  const runs = await phone.runs();
  expect(runs).toHaveLength(2);
  expect(runs[0].endedAt).toBeLessThanOrEqual(pausedAt);
  expect(runs[1].startedAt).toBeGreaterThanOrEqual(resumedAt);
  expect(groundDistanceM(runs[0].points.at(-1)!, runs[1].points[0])).toBeGreaterThan(2000);
  expect(Math.max(...runs.flatMap(({ points }) => pairs(points, groundDistanceM)))).toBeLessThan(30);
});

test('when the phone dies during run 4, runs 1 to 3 and the ridden part of 4 survive', async () => {
  const day = laps(4);
  const diedAt = day.truth.descents[3].startT + 50_000;
  const phone = await startedPhone(day);
  await phone.deliver(deliveriesOf(day.samples, startT, diedAt));
  const finished = await phone.runs();
  phone.kill();
  phone.now += HOUR_MS;
  expect(phone.shown()).toEqual(['stopped']);
  await phone.launch();

  const runs = await phone.runs();
  expect(finished).toHaveLength(3);
  expect(runs).toMatchObject([...finished, { gRank: expect.any(Number) }]);
  expect(diedAt - runs[3].endedAt).toBeLessThanOrEqual(5000);
  expect(phone.recorder.status().session).toMatchObject({ state: 'recording', runCount: 4 });
  expect(phone.recorder.status().session?.elapsedMs).toBeLessThan(diedAt - startT + 1000);
  expect([phone.shown(), phone.rateHz]).toEqual([[], 50]);
});

test('a session that was paused and killed can be resumed an hour later', async () => {
  const phone = await startedPhone(ride);
  await phone.deliver(deliveriesOf(ride.samples));
  await phone.recorder.pause();
  const { elapsedMs } = phone.recorder.status().session!;
  phone.kill();
  const later = laps(1, { startT: (phone.now += HOUR_MS) });
  await phone.launch();
  expect(phone.recorder.status().session).toMatchObject({ state: 'paused', runCount: 2, elapsedMs });
  expect([phone.shown(), phone.rateHz]).toEqual([['stillPaused'], null]);

  expect(await phone.recorder.resume()).toBeNull();
  await phone.deliver(deliveriesOf(later.samples));
  await phone.recorder.stop();
  const [session, ...others] = await phone.sessions();
  expect(others).toEqual([]);
  expect((await phone.runs()).map((run) => run.sessionId)).toEqual(Array(3).fill(session.id));
});

test('when motion stops and GPS goes on, the rider is told, and the run is kept with the reason', async () => {
  const silent = laps(2, { sensors: { motionGaps: [{ fromS: 120, toS: 1000 }] } });
  const phone = await startedPhone(silent);
  await phone.deliver(deliveriesOf(silent.samples));
  expect(phone.recorder.status().session).toMatchObject({ motionRateHz: 0, warnings: ['noMotion'] });
  expect(phone.notified).toEqual(['noMotion']);
  await phone.recorder.stop();
  expect(await phone.runs()).toMatchObject([
    { gRank: expect.any(Number) },
    { gRank: null, quality: { noGRankReason: 'noMotion' } },
  ]);
});

test.each([
  ['10 s at a time', 10, 0],
  ['10 s at a time and 2 minutes late', 10, 120],
  ['one at a time', 1, 0],
])('fixes that come repeated and out of order, %s, give the same runs', async (_name, batchS, lateS) => {
  const random = randomLcg(batchS);
  const deliveries: Delivery[] = deliveriesOf({ ...ride.samples, fixes: [] });
  for (let t = startT; t <= ride.truth.endT; t += batchS * 1000) {
    const { fixes } = sliceSamples(ride.samples, t, t + batchS * 1000);
    for (let copy = 0; copy < 2; copy++) {
      const at = t + (batchS + lateS + 25 * random()) * 1000;
      deliveries.push({ at, samples: { fixes: shuffler(random)([...fixes]) } });
    }
  }
  const phone = await startedPhone(ride);
  await phone.deliver(deliveries.sort((a, b) => a.at - b.at));
  await phone.recorder.stop();
  expect((await phone.runs()).map(figuresOf)).toEqual(analyzeRide(ride.samples).runs.map(figuresOf));
});

test('a launch with a session recording and location denied pauses it at its last sample, with a warning', async () => {
  const phone = await startedPhone(ride);
  await phone.deliver(deliveriesOf(ride.samples, startT, descents[0].endT));
  const killedAt = phone.now;
  phone.kill();
  phone.permission = 'denied';
  phone.now += 20 * MINUTE_MS;
  await phone.launch();

  const [session] = await phone.sessions();
  expect(session).toMatchObject({ state: 'paused', pauseReason: 'permission' });
  expect(Math.abs(killedAt - startT - session.recordedMs)).toBeLessThanOrEqual(5000);
  expect(phone.recorder.status().session).toMatchObject({ runCount: 1, warnings: ['permission'] });
  expect([phone.shown(), phone.rateHz]).toEqual([['permission'], null]);
});

test('2 minutes without a usable fix give one warning, which a good fix withdraws', async () => {
  const rest = simulateRide({ segments: [{ kind: 'rest', durationS: 240 }] });
  const fixes = rest.samples.fixes.map((fix) => (fix.t < startT + 200_000 ? { ...fix, hAccM: 80 } : fix));
  const deliveries = deliveriesOf({ ...rest.samples, fixes });
  const phone = await startedPhone(rest);
  await phone.deliver(deliveries.slice(0, 115));
  expect(phone.notified).toEqual([]);
  await phone.deliver(deliveries.slice(115, 130));
  expect([phone.shown(), phone.recorder.status().session?.warnings]).toEqual([['noFix'], ['noFix']]);
  await phone.deliver(deliveries.slice(130));
  expect([phone.notified, phone.shown(), phone.recorder.status().session?.warnings]).toEqual([['noFix'], [], []]);
});

function stayingPut(fromT: number, hours: number, northMPerHour: number = 0): Delivery[] {
  const fix = ride.samples.fixes.at(-1)!;
  return Array.from({ length: hours * 60 }, (_, minute) => {
    const t = fromT + minute * MINUTE_MS;
    const lat = fix.lat + (northMPerHour * minute) / 60 / 111_000;
    return { at: t, samples: { fixes: [{ ...fix, t, lat, speedMs: 0 }] } };
  });
}

test('a recording left on overnight ends itself, and the next day is a session of its own', async () => {
  const phone = await startedPhone(ride);
  await phone.deliver([...deliveriesOf(ride.samples), ...stayingPut(ride.truth.endT + 2000, 4)]);
  expect([phone.recorder.status().session, phone.rateHz, phone.shown()]).toEqual([null, null, ['endedIdle']]);
  const [{ endedAt }] = await phone.sessions();
  expect(Math.abs(endedAt! - descents[1].endT)).toBeLessThan(MINUTE_MS);

  const tomorrow = laps(1, { startT: (phone.now = startT + 24 * HOUR_MS) });
  await phone.recorder.start();
  await phone.deliver(deliveriesOf(tomorrow.samples));
  await phone.recorder.stop();
  const [firstDay, secondDay] = (await phone.sessions()).map((session) => session.dayKey);
  expect(secondDay).not.toBe(firstDay);
  expect((await phone.runs()).map((run) => run.dayKey)).toEqual([firstDay, firstDay, secondDay]);
});

test('a session whose phone died yesterday ends at launch, with its open run saved', async () => {
  const phone = await startedPhone(ride);
  await phone.deliver(deliveriesOf(ride.samples, startT, descents[0].endT));
  phone.kill();
  phone.now += 20 * HOUR_MS;
  await phone.launch();
  expect([phone.recorder.status().session, phone.rateHz]).toEqual([null, null]);
  expect(await phone.runs()).toHaveLength(1);
  expect((await phone.sessions())[0].endedAt).toBeLessThan(descents[0].endT + 2000);
});

test('five slow hours on foot do not end a recording', async () => {
  const phone = await startedPhone(ride);
  await phone.deliver(stayingPut(startT, 5, 500));
  expect(phone.recorder.status().session?.state).toBe('recording');
});

test.each([
  ['Asia/Tokyo', '2025-01-15T08:30+09:00'],
  ['America/Denver', '2025-01-15T19:00-07:00'],
])('a run in %s keeps its local day when it is viewed in London', async (zone, localTime) => {
  vi.stubEnv('TZ', zone);
  const abroad = laps(1, { startT: Date.parse(localTime) });
  const phone = await recorded(abroad);
  vi.stubEnv('TZ', 'Europe/London');
  const [run] = await phone.runs();
  expect(new Date(run.startedAt).getDate()).not.toBe(15);
  expect(run.dayKey).toBe('2025-01-15');
});

test('Stop after midnight opens the day of the last run', async () => {
  vi.stubEnv('TZ', 'Europe/Oslo');
  const night = laps(2, { startT: Date.parse('2025-01-15T23:58+01:00') });
  const phone = await startedPhone(night);
  await phone.deliver(deliveriesOf(night.samples));
  expect(await phone.recorder.stop()).toBe('2025-01-16');
  expect((await phone.runs()).map((run) => run.dayKey)).toEqual(['2025-01-15', '2025-01-16']);
});
