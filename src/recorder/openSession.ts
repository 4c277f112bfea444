import { sliceSamples, type LiveReading, type RideSamples, type ScoredRun } from '@ski/engine';
import { releaseReserve } from '../db/diskReserve';
import { appendToJournal } from '../db/journal';
import type { Session } from '../db/schema';
import { createSerialQueue } from '../db/serialQueue';
import { getSessionRuns, type SessionRun } from '../db/sessions';
import { FollowedMountain } from './followedMountain';
import type { Remains } from './remains';
import { orderSamples, spanOf } from './sampleOrder';
import { writeCheckpoint } from './sessionWriter';
import type { RecorderParts } from './types';
import { UnbrokenRecording, type Settled } from './unbrokenRecording';

/** With deliveries of a second each, a kill then loses at most 5 s. */
const CHECKPOINT_MS = 3500;
/** A retry writes all that has piled up, so it comes less often. */
const RETRY_MS = 30_000;

/** A session that has not ended. Memory holds the truth, and `save` brings the database up to it. */
export class OpenSession {
  /** Newest first. */
  savedRuns: SessionRun[] = [];
  isStored: boolean = false;
  hasSaveFailed: boolean = false;
  /** The disk is full, and the session is being saved into the room that Start reserved. */
  isOnReserve: boolean = false;
  /** Until when the rider is told that some of the journal could not be read at launch. */
  samplesLostUntilT: number = 0;
  private recording: UnbrokenRecording | null = null;
  /** The row as it is in the database. */
  private writtenRow: Session | null = null;
  private readonly unsaved: Settled[] = [];
  /** Whether anything that a screen shows has changed since the last save. */
  private hasNews: boolean = false;
  private unsavedFromT: number = Infinity;
  private retryAt: number = 0;
  private readonly mountain: FollowedMountain;
  private readonly inTurn = createSerialQueue();

  constructor(
    public row: Session,
    private readonly parts: RecorderParts,
  ) {
    this.mountain = new FollowedMountain(parts.database);
  }

  /** Picks up the recording as it was when the process died. */
  async replay({ stored, journalled, lastT }: Remains): Promise<void> {
    const { derivedUntilT, resumedAt } = this.row;
    const options = { mountain: this.mountain, ...(derivedUntilT > (resumedAt ?? 0) && { resumeAtT: derivedUntilT }) };
    this.recording = new UnbrokenRecording(this.row, options, this.parts.reportError);
    await this.mountain.follow(journalled.fixes).catch(this.parts.reportError);
    this.collect(this.recording.replay(stored, journalled, lastT));
    this.unsavedFromT = this.recording.lastSampleT();
  }

  resume(now: number): void {
    // Never just where the last part ended, since it is the hole between two parts that marks a pause.
    const keptUntilT = now === this.row.keptUntilT ? now + 1 : now;
    this.announce({ state: 'recording', resumedAt: now, pauseReason: null, replayFromT: now, keptUntilT });
    this.recording = new UnbrokenRecording(this.row, { mountain: this.mountain }, this.parts.reportError);
  }

  /** Closes an open run, and stops the clock at `t`. */
  pause(t: number, pauseReason: Session['pauseReason']): void {
    const { recording } = this;
    if (!recording) return;
    this.collect(recording.finish());
    this.note(recording.progress());
    this.recording = null;
    this.announce({ state: 'paused', recordedMs: this.elapsedMs(t), resumedAt: null, pauseReason });
  }

  /** Ends a paused session. If that cannot be saved it stays paused, with its runs. */
  async finish(endedAt: number): Promise<boolean> {
    this.hasNews = true;
    await this.save({ state: 'finished', endedAt, pauseReason: null });
    return !this.hasSaveFailed;
  }

  /** Returns what was taken of a delivery, if anything: a late sample from before a pause is dropped. */
  add(delivery: Partial<RideSamples>, now: number): RideSamples | null {
    if (!this.recording) return null;
    const [ordered, resumedAt] = [orderSamples(delivery), this.row.resumedAt ?? 0];
    const samples = spanOf(ordered).firstT < resumedAt ? sliceSamples(ordered, resumedAt, Infinity) : ordered;
    const { firstT, lastT } = spanOf(samples);
    if (firstT > lastT) return null;
    this.unsavedFromT = Math.min(this.unsavedFromT, firstT);
    this.mountain.follow(samples.fixes).catch(this.parts.reportError);
    this.collect(this.recording.add(samples, now));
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
  save(changes: Partial<Session> | null = null): Promise<void> {
    const hasNews = this.hasNews || this.hasSaveFailed;
    this.hasNews = false;
    this.unsavedFromT = this.lastSampleT();
    this.retryAt = this.parts.device.now() + RETRY_MS;
    return this.inTurn(async () => {
      try {
        await this.write(changes, hasNews).catch((error: unknown) => this.writeIntoReserve(changes, error));
        this.hasSaveFailed = false;
      } catch (error) {
        if (!this.hasSaveFailed) this.parts.reportError(error);
        this.hasSaveFailed = true;
      }
    });
  }

  /** Takes in a deletion or a correction made on another screen. */
  rereadRuns(): Promise<void> {
    return this.inTurn(async () => {
      this.savedRuns = await this.parts.database.read((db) => getSessionRuns(db, this.row));
    });
  }

  unsavedRuns(): ScoredRun[] {
    return this.unsaved.flatMap(({ runs }) => runs);
  }

  elapsedMs(now: number): number {
    return this.row.recordedMs + Math.max(0, now - (this.row.resumedAt ?? now));
  }

  /** During a pause, when the rider was last active. */
  lastSampleT(): number {
    return Math.ceil(this.recording?.lastSampleT() ?? this.row.activeAt);
  }

  live(): LiveReading | null {
    return this.recording?.live() ?? null;
  }

  private announce(changes: Partial<Session>): void {
    this.note(changes);
    this.hasNews = true;
  }

  private collect(settled: Settled): void {
    if (settled.segments.length + settled.parts.length === 0) return;
    this.unsaved.push(settled);
    for (const { isDescent, endedAt } of settled.segments) {
      this.announce(isDescent ? { activeAt: Math.max(this.row.activeAt, endedAt) } : {});
    }
  }

  private async write(changes: Partial<Session> | null, hasNews: boolean): Promise<void> {
    const { row } = this;
    const settled = [...this.unsaved];
    const journal = this.recording?.journalUpdate() ?? null;
    // Most checkpoints only add to the journal, and a replay may as well begin where the last one would have.
    if (!changes && !hasNews && settled.length === 0 && row === this.writtenRow) {
      const entry = journal?.entry;
      if (entry) await this.parts.database.writeOne((db) => appendToJournal(db, entry));
      return journal?.confirm();
    }
    const session = { ...row, ...this.recording?.progress(), ...changes };
    this.savedRuns = await this.parts.database.write(
      async (db) => {
        await writeCheckpoint(db, { session, isFirst: !this.isStored, settled, journal }, this.parts.newId);
        return settled.some(({ runs }) => runs.length > 0) ? getSessionRuns(db, row) : this.savedRuns;
      },
      hasNews || settled.some(({ segments }) => segments.length > 0) ? 'rides' : 'journal',
    );
    this.isStored = true;
    this.writtenRow = row;
    journal?.confirm();
    this.unsaved.splice(0, settled.length);
    if (changes) this.note(changes);
  }

  /** Drivers name a full disk in different ways, so it is known by the reserve's room being what helps. */
  private async writeIntoReserve(changes: Partial<Session> | null, failure: unknown): Promise<void> {
    if (!(await this.parts.database.write(releaseReserve, 'journal'))) throw failure;
    await this.write(changes, true);
    this.isOnReserve = true;
  }
}
