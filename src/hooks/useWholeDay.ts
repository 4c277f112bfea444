import type { UseQueryResult } from '@tanstack/react-query';
import { getDay, type Day } from '../db/days';
import { getDayTimeline, type DayTimeline } from '../db/dayTimeline';
import { useDbQuery } from './useDbQuery';

export type WholeDay = Day & { dayKey: string; timeline: DayTimeline };

/** A day's runs with its timeline. */
export function useWholeDay(dayKey: string): UseQueryResult<WholeDay> {
  return useDbQuery(['wholeDay', dayKey], async (db) => ({
    ...(await getDay(db, dayKey)),
    dayKey,
    timeline: await getDayTimeline(db, dayKey),
  }));
}
