import type { TurnSide } from '@ski/engine';

// Times count from the moment that the phone is locked.
export const POCKET_TEST_MS = 120_000;

/** When the rider is told to turn once round on the spot. */
export const CUES: readonly { side: TurnSide; atMs: number }[] = [
  { side: 'left', atMs: 45_000 },
  { side: 'right', atMs: 75_000 },
];

/** Time enough to notice a cue and turn. */
export const TURN_WINDOW_MS = 15_000;
