import { packMap } from '@ski/contract';
import { analyzeRide } from '@ski/engine';
import { SIMULATED_RESORT, simulateRide } from '@ski/engine/simulator';
import { expect, test } from 'vitest';
import { storedDay } from '../../../tests/support/storedDay';
import { saveResortMap } from '../../db/resortMaps';
import { rememberResort } from '../../db/resorts';
import { renameRun } from '../../db/runs';
import { rederiveSession } from './rederiveSession';

/** A gondola down that was taken for a run, and then its map. */
async function mistakenRide({ hasMotion = false, name = '' }) {
  const { samples } = simulateRide({
    segments: [{ kind: 'lift', type: 'gondola', verticalM: -200, durationS: 150 }],
    sensors: { hasMotion, rateHz: 20 },
  });
  const ends = [samples.fixes[0], samples.fixes.at(-1)!];
  const corrections = [{ startedAt: ends[0].t + 10_000, endedAt: ends[1].t - 10_000, verdict: 'run' as const }];
  const day = await storedDay({ samples, derived: analyzeRide(samples, { corrections }) });
  await rederiveSession(day, day.sessionId);
  const [{ id }] = await day.keptRuns();
  const lift = { id: 'lift', name: 'Valley', kind: 'gondola', line: ends.map(({ lon, lat }) => [lon, lat]).reverse() };
  await day.database.write(async (db) => {
    if (name) await renameRun(db, id, name);
    await rememberResort(db, SIMULATED_RESORT);
    await saveResortMap(db, SIMULATED_RESORT.id, { version: 'valley', map: packMap({ pistes: [], lifts: [lift] }) });
  });
  await rederiveSession(day, day.sessionId);
  return day;
}

test('a map that arrives takes out a ride down its lift, which the rider can count again', async () => {
  const day = await mistakenRide({});
  const [lapsed] = await day.allRuns();
  expect(lapsed.standing).toBe('lapsed');
  const ride = (await day.timeline()).find(({ lift }) => lift?.name === 'Valley')!;
  await day.editor.count(day.sessionId, ride);
  await rederiveSession(day, day.sessionId);
  expect(await day.keptRuns()).toMatchObject([{ id: lapsed.id }]);
});

test.each([{ hasMotion: true }, { name: 'Home run' }])('but not a run with %o', async (run) => {
  expect(await (await mistakenRide(run)).keptRuns()).toHaveLength(1);
});
