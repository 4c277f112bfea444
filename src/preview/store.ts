import type { RideSamples } from '@ski/engine';
import type { DayOptions, RideOptions } from '@ski/engine/simulator';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { Notice, Permissions } from '../device/types';

export const SPEEDS = ['1', '10', '60', 'max'] as const;
export const BATTERY_LEVELS = { charged: 0.8, saver: 0.3, low: 0.05, unknown: null } as const;

export type Script = RideOptions | DayOptions;

/** What Start will replay. Only tests supply a script of their own. */
export type Source =
  { kind: 'day' | 'short' } | { kind: 'script'; script: Script } | { kind: 'file'; name: string; samples: RideSamples };

/** The ride of the open session, in the time that it has been moved to. */
export interface Replay {
  /** Null for a file, which a reload of the page loses. */
  script: Script | null;
  startT: number;
  endT: number;
  /** The replay's clock. Everything before it has been delivered. */
  nowT: number;
}

export interface PreviewState {
  source: Source;
  speed: (typeof SPEEDS)[number];
  battery: keyof typeof BATTERY_LEVELS;
  /** Null until the app first asks. */
  permissions: Permissions | null;
  replay: Replay | null;
  playback: 'held' | 'playing' | 'fileLost';
  /** By id. Those with a `dueT` are still waiting. */
  notifications: Record<string, Notice & { dueT: number | null }>;
  isSheetOpen: boolean;
}

const DEFAULTS: PreviewState = {
  source: { kind: 'day' },
  speed: '60',
  battery: 'charged',
  permissions: null,
  replay: null,
  playback: 'held',
  notifications: {},
  isSheetOpen: false,
};

/** In the browser's own synchronous storage, so that the replay's clock is known before the recorder first reads it. */
export const usePreview = create<PreviewState>()(
  persist(() => DEFAULTS, {
    name: 'preview',
    partialize: ({ source, speed, battery, permissions, replay }) => ({
      source: source.kind === 'file' ? DEFAULTS.source : source,
      speed,
      battery,
      permissions,
      replay,
    }),
  }),
);

export function previewNow(): number {
  return usePreview.getState().replay?.nowT ?? Date.now();
}
