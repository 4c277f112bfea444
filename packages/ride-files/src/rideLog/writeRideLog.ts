import { MOTION_STRIDE, type Fix, type RideSamples } from '@ski/engine';
import { rangeFault } from '../quantities';
import { COLUMNS, COLUMN_NAMES, FILLED_TOGETHER, SLOT } from './columns';

function inTimeOrder<T extends { t: number }>(samples: T[]): T[] {
  return samples.filter(({ t }) => Number.isFinite(t)).sort((a, b) => a.t - b.t);
}

function putFix(row: (number | null)[], fix: Fix): void {
  row[SLOT.lat] = fix.lat;
  row[SLOT.lon] = fix.lon;
  row[SLOT.alt_m] = fix.altM;
  row[SLOT.h_acc_m] = fix.hAccM;
  row[SLOT.v_acc_m] = fix.vAccM;
  row[SLOT.speed_ms] = fix.speedMs;
  row[SLOT.course_deg] = fix.courseDeg;
  if (fix.resumed) row[SLOT.resumed] = 1;
  if (fix.mocked) row[SLOT.mocked] = 1;
}

/** One impossible reading from a sensor must not make the whole file unreadable. */
function dropFaults(row: (number | null)[]): void {
  for (let slot = SLOT.acc_x; slot < row.length; slot++) {
    if (rangeFault(row[slot] ?? NaN, COLUMNS[COLUMN_NAMES[slot]]) !== null) row[slot] = null;
  }
  for (const { slots } of FILLED_TOGETHER) {
    if (slots.some((slot) => row[slot] === null)) for (const slot of slots) row[slot] = null;
  }
}

/** Writes every digit, so that the file scores exactly as the recording did. */
export function writeRideLog(samples: RideSamples): string {
  const fixes = inTimeOrder(samples.fixes);
  const pressure = inTimeOrder(samples.pressure);
  const motion = inTimeOrder(
    Array.from({ length: samples.motion.length / MOTION_STRIDE }, (_, index) => ({
      t: samples.motion[index * MOTION_STRIDE],
      offset: index * MOTION_STRIDE,
    })),
  );
  // The flags come last, and are left off where they would stay empty.
  const lastFlag = (['mocked', 'resumed'] as const).find((flag) => fixes.some((fix) => fix[flag]));
  const names = COLUMN_NAMES.slice(0, SLOT[lastFlag ?? 'pressure_hpa'] + 1);
  const lines = [names.join(',')];
  const row: (number | null)[] = names.map(() => null);

  for (
    let nextMotion = 0, nextFix = 0, nextPressure = 0;
    nextMotion < motion.length || nextFix < fixes.length || nextPressure < pressure.length;
  ) {
    const t = Math.min(
      motion[nextMotion]?.t ?? Infinity,
      fixes[nextFix]?.t ?? Infinity,
      pressure[nextPressure]?.t ?? Infinity,
    );
    row.fill(null);
    row[SLOT.time_ms] = t;
    if (motion[nextMotion]?.t === t) {
      const { offset } = motion[nextMotion++];
      for (let slot = SLOT.acc_x; slot < MOTION_STRIDE; slot++) row[slot] = samples.motion[offset + slot];
    }
    if (fixes[nextFix]?.t === t) putFix(row, fixes[nextFix++]);
    if (pressure[nextPressure]?.t === t) row[SLOT.pressure_hpa] = pressure[nextPressure++].pressureHpa;
    dropFaults(row);
    lines.push(row.join(','));
  }
  return `${lines.join('\n')}\n`;
}
