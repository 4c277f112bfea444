import type { Habits } from './script';

/** Each fault at a size that an instructor would see from the lift. Spread one into a descent. */
export const FAULTS = {
  deadTime: { traverseMs: 1200 },
  lateLoad: { peakAt: 0.72 },
  loadNotHeld: { sharpness: 3 },
  unfinished: { sweepShare: 0.45 },
  weakLeft: { weakSide: { side: 'left', share: 0.72 } },
  weakRight: { weakSide: { side: 'right', share: 0.72 } },
  unevenBeat: { beatSpread: 0.4 },
} satisfies Record<string, Habits>;

export type Fault = keyof typeof FAULTS;
