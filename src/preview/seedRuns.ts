import { dayKeyAt, utcOffsetMinAt } from '@ski/contract';
import { addDays } from 'date-fns/addDays';
import { addYears } from 'date-fns/addYears';
import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import { randomUUID } from 'expo-crypto';
import { appDatabase } from '../db/appDatabase';
import type { Run } from '../db/schema';
import { listAllSessionRuns } from '../db/sessions';
import { addFinishedSession } from '../recorder/finishedSession';
import { useSettings } from '../stores/settings';
import { storeDemoMountain } from './demoMountain';
import { lengthMs, movedTo } from './movedSamples';
import { findFreeStart } from './placement';
import { simulatedRider, simulateScript } from './scripts';
import type { Script } from './store';

/** A script to store on a local date, by default today. */
export type SeededRide = Script & { dayKey?: string };

export type SeededRun = Pick<Run, 'id' | 'dayKey' | 'gRank' | 'turnCount' | 'distanceM' | 'verticalM'>;

async function seedRide({ dayKey, ...script }: SeededRide): Promise<SeededRun[]> {
  const ride = simulateScript(script);
  const latestT = Math.min(Date.now(), dayKey ? endOfDay(parseISO(dayKey)).getTime() : Infinity);
  const startT = await appDatabase.read((db) => findFreeStart(db, lengthMs(ride), latestT));
  const { profileId, equipment, stance } = useSettings.getState();
  const facts = { profileId, equipment, stance, source: 'replayed', utcOffsetMin: utcOffsetMinAt(startT) } as const;
  return appDatabase.write(async (db) => {
    await storeDemoMountain(db);
    const sessionId = await addFinishedSession(db, { ...facts, samples: movedTo(ride, startT) }, randomUUID);
    return listAllSessionRuns(db, sessionId);
  });
}

/** Stores simulated rides as the engine scores them, without recording them. Returns their runs in order. */
export async function seedRuns(rides: readonly SeededRide[]): Promise<SeededRun[]> {
  const seeded: SeededRun[] = [];
  for (const ride of rides) seeded.push(...(await seedRide(ride)));
  return seeded;
}

const DAYS_AGO = [44, 37, 36, 29, 22, 15, 14, 8, 7, 1];
const LAST_YEAR_DAYS_AGO = [30, 16, 9, 2];
/** How hard the rider turns on the first day, and how much harder on each after it. */
const FIRST_FORM = 0.56;
const FORM_PER_DAY = 0.047;

/** The last weeks of an improving rider, and a few days of the year before to compare them with. */
export function simulatedSeason(): SeededRide[] {
  const today = Date.now();
  const days = [
    ...LAST_YEAR_DAYS_AGO.map((ago) => addDays(addYears(today, -1), -ago)),
    ...DAYS_AGO.map((ago) => addDays(today, -ago)),
  ];
  return days.map((day, index) => ({
    dayKey: dayKeyAt(day.getTime()),
    seed: index,
    rider: simulatedRider(),
    runs: 2 + (index % 3),
    form: FIRST_FORM + FORM_PER_DAY * index,
  }));
}
