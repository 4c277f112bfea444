import { dayKeyAt } from '@ski/contract';
import { sliceSamples, type EngineOutput, type LiveReading, type RideSamples } from '@ski/engine';
import type { JournalEntry } from '../db/journal';
import type { Session } from '../db/schema';
import { getSessionRuns, type SessionRun } from '../db/sessions';
import { unpackExactly } from '../db/packing/exactSamples';
import { mergeSamples, spanOf } from './sampleOrder';
import { createSerialQueue } from '../db/serialQueue';
import { writeCheckpoint, type FinishedRun } from './sessionWriter';
import { Stretch } from './stretch';
import type { RecorderParts } from './types';

/** With deliveries of a second each, a kill then loses at most 5 s. */
const CHECKPOINT_MS = 3500;
/** A retry writes all that has piled up, so it comes less often. */
const RETRY_MS = 30_000;

export function newSession(id: string, profileId: string, now: number): Session {
  return {
    id,
    profileId,
    accountId: null,
    source: 'recorded',
    equipment: null,
    stance: null,
    utcOffsetMin: null,
    derivedVersion: 0,
    startedAt: now,
    endedAt: null,
    state: 'paused',
    resortId: null,
    dayKey: dayKeyAt(now),
    recordedMs: 0,
    resumedAt: null,
    pauseReason: null,
    activeAt: now,
    replayFromT: now,
    lastRunEndedAt: 0,
    hasWarnedOfBattery: false,
    missedDescents: [],
  };
}

/** By its middle, since a replay may place its ends a little differently. */
function isAfter({ startedAt, endedAt }: { startedAt: number; endedAt: number }, t: number): boolean {
  return (startedAt + endedAt) / 2 > t;
}

/** A session that has not ended. Memory holds the truth, and `save` brings the database up to it. */
export class OpenSession {
  /** Newest first. */
  savedRuns: SessionRun[] = [];
  unsavedRuns: FinishedRun[] = [];
  hasSaveFailed: boolean = false;
  private stretch: Stretch | null = null;
  /** Whether anything that a screen shows has changed since the last save. */
  private hasNews: boolean = false;
  private unsavedFromT: number = Infinity;
  private retryAt: number = 0;
  private readonly inTurn = createSerialQueue();

  constructor(
    public row: Session,
    private readonly parts: RecorderParts,
  ) {}

  /** Picks up the stretch that was recording when the process died. */
  replay(journal: JournalEntry[]): void {
    this.stretch = new Stretch(this.row.replayFromT, this.parts.reportError);
    if (journal.length === 0) return;
    const samples = mergeSamples(journal.map((entry) => unpackExactly(entry.samples)));
    this.collect(this.stretch, this.stretch.add(samples, journal[journal.length - 1].lastT, true));
    this.unsavedFromT = this.stretch.lastSampleT();
  }

  resume(now: number): void {
    this.stretch = new Stretch(now, this.parts.reportError);
    this.announce({ state: 'recording', resumedAt: now, pauseReason: null });
  }

  /** Closes an open run, and stops the clock at `t`. */
  pause(t: number, pauseReason: Session['pauseReason']): void {
    const { stretch } = this;
    if (!stretch) return;
    this.collect(stretch, stretch.finish());
    this.stretch = null;
    this.announce({ state: 'paused', recordedMs: this.elapsedMs(t), resumedAt: null, pauseReason });
  }

  /** Ends a paused session. If that cannot be saved it stays paused, with its runs. */
  async finish(endedAt: number): Promise<boolean> {
    this.hasNews = true;
    await this.save({ state: 'finished', endedAt, pauseReason: null });
    return !this.hasSaveFailed;
  }

  /** Returns what was taken of a delivery, if anything: a late sample from before a pause belongs to no stretch. */
  add(delivery: Partial<RideSamples>, now: number): RideSamples | null {
    if (!this.stretch) return null;
    const samples = sliceSamples(mergeSamples([delivery]), this.row.resumedAt ?? 0, Infinity);
    const { firstT, lastT } = spanOf(samples);
    if (firstT > lastT) return null;
    this.unsavedFromT = Math.min(this.unsavedFromT, firstT);
    this.collect(this.stretch, this.stretch.add(samples, now, false));
    return samples;
  }

  /** Changes that can wait for the next checkpoint. */
  note(changes: Partial<Session>): void {
    this.row = { ...this.row, ...changes };
  }

  isSaveDue(now: number): boolean {
    if (this.hasSaveFailed) return now >= this.retryAt;
    return this.hasNews || this.lastSampleT() - this.unsavedFromT >= CHECKPOINT_MS;
  }

  /** Never rejects: a failure sets `hasSaveFailed`, and leaves everything in memory for the next try. */
  save(changes: Partial<Session> = {}): Promise<void> {
    const hasNews = this.hasNews || this.hasSaveFailed;
    this.hasNews = false;
    this.unsavedFromT = this.lastSampleT();
    this.retryAt = this.parts.device.now() + RETRY_MS;
    return this.inTurn(async () => {
      try {
        await this.write(changes, hasNews);
        this.hasSaveFailed = false;
      } catch (error) {
        if (!this.hasSaveFailed) this.parts.reportError(error);
        this.hasSaveFailed = true;
      }
    });
  }

  /** Takes in a deletion made on another screen. */
  rereadRuns(): Promise<void> {
    return this.inTurn(async () => {
      this.savedRuns = await this.parts.database.read((db) => getSessionRuns(db, this.row));
    });
  }

  elapsedMs(now: number): number {
    return this.row.recordedMs + Math.max(0, now - (this.row.resumedAt ?? now));
  }

  /** Between stretches, when the rider was last active. */
  lastSampleT(): number {
    return Math.ceil(this.stretch?.lastSampleT() ?? this.row.activeAt);
  }

  live(): LiveReading | null {
    return this.stretch?.live() ?? null;
  }

  private announce(changes: Partial<Session>): void {
    this.note(changes);
    this.hasNews = true;
  }

  private collect(stretch: Stretch, { runs, missedDescents }: EngineOutput): void {
    for (const run of runs) {
      if (!isAfter(run, this.row.lastRunEndedAt)) continue;
      const packedSamples = stretch.packRunSamples(run, this.row.lastRunEndedAt);
      this.unsavedRuns.push({ id: this.parts.newId(), run, packedSamples });
      this.announce({ lastRunEndedAt: run.endedAt, activeAt: Math.max(this.row.activeAt, run.endedAt) });
    }
    for (const descent of missedDescents) {
      const known = this.row.missedDescents;
      if (!isAfter(descent, known[known.length - 1]?.endedAt ?? 0)) continue;
      this.announce({ missedDescents: [...known, descent], activeAt: Math.max(this.row.activeAt, descent.endedAt) });
    }
  }

  private async write(changes: Partial<Session>, hasNews: boolean): Promise<void> {
    if (this.stretch) this.note({ replayFromT: this.stretch.replayFromT() });
    const session = { ...this.row, ...changes };
    const finishedRuns = [...this.unsavedRuns];
    const journal = this.stretch?.journalUpdate() ?? null;
    const hasRuns = finishedRuns.length > 0;
    const { resortId, savedRuns } = await this.parts.database.write(
      async (db) => ({
        resortId: await writeCheckpoint(db, { session, finishedRuns, journal }),
        savedRuns: hasRuns ? await getSessionRuns(db, session) : this.savedRuns,
      }),
      hasNews || hasRuns ? 'rides' : 'journal',
    );
    journal?.confirm();
    this.unsavedRuns.splice(0, finishedRuns.length);
    this.savedRuns = savedRuns;
    this.note({ ...changes, resortId });
  }
}
