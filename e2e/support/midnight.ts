import { setTimeout as sleep } from 'node:timers/promises';
import { test } from '@playwright/test';
import { addMinutes, startOfDay } from 'date-fns';

/** A test takes less than this. */
const BEFORE_MINUTES = 5;
/** By then the day has room for every ride that a test puts into it. */
const AFTER_MINUTES = 20;

/**
 * Browser and server share the real clock, and tests expect a ride that has just ended to fall in today and this season.
 * Around midnight it would not, so the test waits.
 */
export async function waitOutMidnight() {
  const midnight = startOfDay(addMinutes(Date.now(), BEFORE_MINUTES));
  const waitMs = addMinutes(midnight, AFTER_MINUTES).getTime() - Date.now();
  if (waitMs <= 0) return;
  console.log(`Waiting ${Math.ceil(waitMs / 60_000)} minutes for midnight to pass.`);
  test.info().setTimeout(test.info().timeout + waitMs);
  await sleep(waitMs);
}
