import { randomUUID } from 'node:crypto';
import { analyzeRide, type Fix } from '@ski/engine';
import { simulateDay, simulateRide } from '@ski/engine/simulator';
import { writeRideLog } from '@ski/ride-files';
import { beforeEach, describe, expect, it } from 'vitest';
import { FIT_SPORTS, fitFile, gpxFile, slopesFiles, zipFile } from '../../../packages/ride-files/tests/madeUpFiles';
import { importAll } from '../../../tests/support/importing';
import { memoryDatabase } from '../../../tests/support/memoryDatabase';
import type { Database } from '../../db/database';
import { runs, segments, sessions } from '../../db/schema';
import { addFinishedSession } from '../../recorder/finishedSession';

const day = simulateDay({ runs: 2, sensors: { hasMotion: false, hasBarometer: false } }).samples;
const dayRuns = analyzeRide(day).runs;
const moved = (time: string, lonDeg = 0, fixes = day.fixes): Fix[] =>
  fixes.map((fix) => ({ ...fix, t: fix.t - fixes[0].t + Date.parse(time), lon: fix.lon + lonDeg }));
let database: Database;

const stored = () => database.read((db) => db.select().from(runs).orderBy(runs.startedAt));
const summary = async (...args: Parameters<typeof importAll>) =>
  (await importAll(...args)).map((each) => ('cause' in each ? each.cause : 'dayKey' in each && each.dayKey));

beforeEach(() => void (database = memoryDatabase()));

describe('importing files', () => {
  it('makes a full day, marked as imported, on the date of the zone that the file gives', async () => {
    const outcomes = await importAll(database, [zipFile(slopesFiles(moved('2025-01-15T03:00Z')))]);
    expect(outcomes).toMatchObject([{ kind: 'added', dayKey: '2025-01-14', runCount: 2 }]);
    const facts = { source: 'imported', dayKey: '2025-01-14', utcOffsetMin: -420, equipment: 'snowboard', gRank: null };
    expect(await stored()).toMatchObject(
      dayRuns.map(({ verticalM }) => ({ ...facts, verticalM: expect.closeTo(verticalM, 0) })),
    );
    expect(await database.read((db) => db.$count(segments))).toBeGreaterThan(2);
  });

  it('takes the zone of the place where the file gives none', async () => {
    const toJapanDeg = 140.7 - day.fixes[0].lon;
    const inJapan = moved('2025-01-14T23:30Z', toJapanDeg).map((fix) => ({
      ...fix,
      lat: fix.lat - day.fixes[0].lat + 42.86,
    }));
    expect(await summary(database, [gpxFile([inJapan])])).toEqual(['2025-01-15']);
    expect((await stored())[0].utcOffsetMin).toBe(540);
  });

  it('scores the turns of a ride log', async () => {
    const { samples } = simulateRide({
      segments: [
        { kind: 'descent', durationS: 60 },
        { kind: 'rest', durationS: 60 },
      ],
      sensors: { rateHz: 25 },
    });
    await importAll(database, [writeRideLog(samples)]);
    expect(await stored()).toMatchObject([{ gRank: analyzeRide(samples).runs[0].gRank }]);
  });

  it('splits a file of many days', async () => {
    const season = gpxFile([moved('2025-02-02T09:00Z'), moved('2025-02-01T09:00Z')]);
    expect(await summary(database, [season])).toEqual(['2025-02-01', '2025-02-02']);
    expect(await database.read((db) => db.$count(sessions))).toBe(2);
  });

  it('doubles nothing when a day comes twice, or in two formats', async () => {
    const files = [gpxFile([day.fixes]), fitFile(day.fixes), gpxFile([day.fixes])];
    expect(await summary(database, files)).toEqual(['2025-01-15', 'alreadyThere', 'alreadyThere']);
    expect(await stored()).toHaveLength(2);
  });

  it('adds only the runs that a recording of the same day lacks', async () => {
    const untilMidRun = day.fixes.filter(({ t }) => t < dayRuns[0].startedAt + 100_000);
    const facts = { profileId: 'rider', source: 'recorded', equipment: null, stance: null, utcOffsetMin: 0 } as const;
    await database.write((db) =>
      addFinishedSession(db, { ...facts, samples: { ...day, fixes: untilMidRun } }, randomUUID),
    );
    expect(await importAll(database, [gpxFile([day.fixes])])).toMatchObject([{ runCount: 1, isPart: true }]);
    expect(await stored()).toMatchObject([
      { source: 'recorded' },
      { source: 'imported', startedAt: expect.closeTo(dayRuns[1].startedAt, -4) },
    ]);
  });

  it('doubles nothing of a day that came from the server without its session', async () => {
    await importAll(database, [gpxFile([day.fixes])]);
    await database.write((db) => db.delete(sessions));
    expect(await summary(database, [fitFile(day.fixes)])).toEqual(['alreadyThere']);
  });

  it('skips other sports, named or not, until the rider insists', async () => {
    const road = simulateRide({
      segments: [{ kind: 'descent', durationS: 200, grade: 0.07, speedMs: 12, turnMs: 5000, peakLatG: 0.2 }],
      sensors: { hasMotion: false },
    }).samples.fixes;
    const archive = zipFile({
      'bike.fit': fitFile(day.fixes, FIT_SPORTS.cycling),
      'july.gpx': gpxFile([moved('2025-07-15T09:00Z')]),
      'road.gpx': gpxFile([moved('2025-03-15T09:00Z', 0, road)]),
      'glacier.gpx': gpxFile([moved('2025-08-15T09:00Z')], { type: 'AlpineSki' }),
      'chile.gpx': gpxFile([moved('2025-07-20T14:00Z').map((fix) => ({ ...fix, lat: -fix.lat }))]),
    });
    expect(await summary(database, [archive])).toEqual([
      'otherSport',
      'otherSport',
      'otherSport',
      '2025-08-15',
      '2025-07-20',
    ]);
    const insistOn = { fileIndex: 0, path: 'july.gpx', dayKey: '2025-07-15' };
    expect(await summary(database, [archive], { insistOn })).toEqual(['2025-07-15']);
  });

  it('goes on after a bad file, and gives its cause and line', async () => {
    const log = writeRideLog(day).replace(/\n\d+/, '\n1.74E+12');
    expect(await importAll(database, [log, '', gpxFile([day.fixes])])).toMatchObject([
      { fileIndex: 0, cause: 'badTime', line: 2 },
      { fileIndex: 1, cause: 'empty' },
      { fileIndex: 2, kind: 'added' },
    ]);
  });

  it('keeps the days that were added when it is cancelled', async () => {
    const controller = new AbortController();
    const files = ['01', '02'].map((date) => gpxFile([moved(`2025-02-${date}T09:00Z`)]));
    await importAll(database, files, { signal: controller.signal, onOutcome: () => controller.abort() });
    expect((await stored()).map(({ dayKey }) => dayKey)).toEqual(['2025-02-01', '2025-02-01']);
  });

  it('leaves no half day when saving fails midway', async () => {
    // The second run gets the id of the first, which the database refuses.
    const options = { newId: () => 'same', reportError() {} };
    expect(await summary(database, [gpxFile([day.fixes])], options)).toEqual(['failed']);
    expect(await database.read(async (db) => (await db.$count(runs)) + (await db.$count(sessions)))).toBe(0);
  });
});
