import {
  durationText,
  MIN_RUN_MS,
  MIN_VERTICAL_M,
  WINDOW_TURNS,
  type NoGRankReason,
  type ScoredRun,
  type SegmentKind,
} from '@ski/engine';

export const NO_G_RANK = '—';

export const NO_G_RANK_CAUSES: Record<NoGRankReason, string> = {
  noMotion: 'no motion data',
  noGyroscope: 'no gyroscope data',
  motionGaps: 'gaps in the motion data',
  tooFewTurns: `fewer than ${WINDOW_TURNS} valid turns`,
};

export const NO_RUN_CAUSES: Partial<Record<SegmentKind, string>> = {
  practice: `too slow to start a run, or under ${MIN_RUN_MS / 1000} s or ${MIN_VERTICAL_M} m of vertical`,
  lift: 'a ride on a lift',
  vehicle: 'a ride in a vehicle',
};

export function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatGRank(gRank: number | null): string {
  return gRank?.toFixed(1) ?? NO_G_RANK;
}

/** Turns are counted from 1 for people. */
export function formatBestWindow({ bestWindowStartTurn: start }: ScoredRun): string {
  return start === null ? '' : `${start + 1}–${start + WINDOW_TURNS}`;
}

/** In UTC, since the files do not say where their clocks were. */
export const isoDateOf = (t: number): string => new Date(t).toISOString().slice(0, 10);
export const formatClock = (t: number): string => new Date(t).toISOString().slice(11, 19);

export function elapsedText(durationMs: number): string {
  return durationText(Math.round(durationMs / 1000));
}
