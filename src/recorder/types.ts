import type { Fix, SegmentKind } from '@ski/engine';
import type { Database } from '../db/database';
import type { Session } from '../db/schema';
import type { SessionFacts, SessionRun } from '../db/sessions';
import type { Device, Notice } from '../device/types';

/** What is wrong with a recording, worst first. */
export const WARNINGS = [
  'saveFailed',
  'permission',
  'batterySaver',
  'noFix',
  'motionPermission',
  'noMotion',
  'lowSpace',
  'lowBattery',
  'samplesLost',
] as const;
export type Warning = (typeof WARNINGS)[number];

/** Also the notification's id. */
export type NoticeKind = Warning | 'stopped' | 'stillPaused' | 'endedIdle';

export interface RecorderParts {
  device: Device;
  database: Database;
  newId(): string;
  /** Who is riding on what, and whether the samples are a phone's own. Asked at Start. */
  describeRide(): Omit<SessionFacts, 'id' | 'startedAt' | 'utcOffsetMin'>;
  /** The room that Start holds on the disk, if not a whole day's. */
  reserveBytes?: number;
  noticeFor(kind: NoticeKind): Notice;
  reportError(error: unknown): void;
}

export interface SessionStatus {
  id: string;
  state: Session['state'];
  /** Time spent recording, without the pauses. */
  elapsedMs: number;
  /** Finished runs. Distance and vertical include the open one. */
  runCount: number;
  distanceM: number;
  verticalM: number;
  speedMps: number | null;
  /** What the rider is doing, as far as can be told yet. Null during a pause and before the first fixes. */
  segmentKind: SegmentKind | null;
  /** The newest fix, of any accuracy, unless it is stale. */
  fix: Fix | null;
  /** The rate at which motion is arriving: 0 when none is, and null until that is known. */
  motionRateHz: number | null;
  /** The newest saved run. */
  lastRun: SessionRun | null;
  warnings: Warning[];
}

export interface RecorderStatus {
  /** False until the database has said whether a session is open. */
  isLoaded: boolean;
  /** Today, by the device's clock. */
  dayKey: string;
  session: SessionStatus | null;
}

/** Why Start or Resume did not begin to record. */
export type Refusal = 'permission' | 'locationOff' | 'diskFull' | 'failed';

/** Commands take turns, so they are safe to repeat or interleave. None of them rejects. */
export interface Recorder {
  start(): Promise<Refusal | null>;
  pause(): Promise<void>;
  resume(): Promise<Refusal | null>;
  /** Returns the session's day. Null if none was open, or if it could not be saved and so stays paused. */
  stop(): Promise<string | null>;
  /** Call when the app comes to the front: checks the permission, restarts the sensors and retries a failed save. */
  refresh(): Promise<void>;
  status(): RecorderStatus;
  /** Hears of commands, saved runs, warnings and each new `segmentKind`, but not of each sample: poll `status` for the live figures. */
  subscribe(listener: () => void): () => void;
}
