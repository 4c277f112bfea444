import { utcOffsetMinAt } from '@ski/contract';
import { holdReserve, releaseReserve } from '../db/diskReserve';
import { deleteSessionIfEmpty } from '../db/emptySession';
import { getOpenSession, getSessionRuns, newSession } from '../db/sessions';
import { Alerts } from './alerts';
import { OpenSession } from './openSession';
import { readRemains } from './remains';
import { Sampling } from './sampling';
import type { RecorderParts, Refusal } from './types';

/** Longer than any lunch. Climbing on skins counts as moving. */
const IDLE_MS = 3 * 60 * 60_000;
/** After a longer death the rider could be anywhere, so the open run is closed and recording begins afresh. */
const MAX_OUTAGE_MS = 2 * 60_000;
/** The rest of a descent and the next lift, where the rider may look at the phone. */
const SAMPLES_LOST_NOTICE_MS = 20 * 60_000;

/** The steps of a session's life. The caller runs them one at a time, and samples may arrive during any of them. */
export class SessionControl {
  session: OpenSession | null = null;
  readonly sampling: Sampling;
  private readonly alerts: Alerts;
  private isAwaitingSensors: boolean = false;

  constructor(private readonly parts: RecorderParts) {
    this.sampling = new Sampling(parts);
    this.alerts = new Alerts(parts);
  }

  /** Rebuilds what the last process left. It starts and stops no sensor, so deliveries can wait for it. */
  async load(): Promise<void> {
    const stored = await this.parts.database.read(async (db) => {
      const row = await getOpenSession(db);
      return row && { row, savedRuns: await getSessionRuns(db, row) };
    });
    if (!stored) return;
    const session = new OpenSession(stored.row, this.parts);
    session.savedRuns = stored.savedRuns;
    session.isStored = true;
    if (stored.row.state === 'recording') {
      const isAllowed = await this.sampling.isAllowed();
      const remains = await readRemains(this.parts, stored.row);
      await session.replay(remains);
      if (remains.hasLostSamples) {
        session.samplesLostUntilT = this.now() + SAMPLES_LOST_NOTICE_MS;
        await this.alerts.show('samplesLost');
      }
      const lastSampleT = session.lastSampleT();
      const outageMs = Math.abs(this.now() - lastSampleT);
      this.parts.device.keepClockFrom(lastSampleT);
      if (!isAllowed) {
        session.pause(lastSampleT, 'permission');
        await this.alerts.show('permission');
      } else if (outageMs > MAX_OUTAGE_MS) {
        session.pause(lastSampleT, null);
        session.resume(this.now());
      }
    }
    this.session = session;
  }

  /** Brings the sensors, the notifications and the database in line with the session, at launch and in front. */
  async refresh(): Promise<void> {
    await this.check();
    if (this.isRecording()) await this.sampling.renew();
    else await this.silence();
    await this.saveIfDue(Infinity);
    await this.renewReserve();
    const row = this.session?.row;
    const canResume = row?.state === 'paused' && (await this.sampling.isAllowed());
    if (canResume) await this.alerts.cancel('permission');
    if (row && (canResume || row.pauseReason === 'rider')) await this.alerts.remindOfPause(this.now() - row.activeAt);
    else await this.alerts.cancel('stillPaused');
  }

  async start(): Promise<Refusal | null> {
    if (this.session) return null;
    if (!(await this.sampling.isAllowed())) return 'permission';
    if (!(await this.holdReserve())) return 'diskFull';
    const { database, device, newId, describeRide, reportError } = this.parts;
    await device.prepareSession();
    const startedAt = this.now();
    const row = newSession({ ...describeRide(), id: newId(), startedAt, utcOffsetMin: utcOffsetMinAt(startedAt) });
    const refusal = await this.record(new OpenSession(row, this.parts));
    if (refusal) await database.write(releaseReserve, 'journal').catch(reportError);
    return refusal;
  }

  async resume(): Promise<Refusal | null> {
    if (!this.session || this.isRecording()) return null;
    return (await this.sampling.isAllowed()) ? this.record(this.session) : 'permission';
  }

  async pause(reason: 'rider' | 'permission'): Promise<void> {
    const { session } = this;
    if (!session || !this.isRecording()) return;
    const pressedAt = this.now();
    await this.silence();
    const t = reason === 'rider' ? pressedAt : session.lastSampleT();
    session.pause(t, reason);
    session.note({ activeAt: t });
    await this.save(session);
    if (reason === 'permission') await this.alerts.show('permission');
    else await this.alerts.remindOfPause(0);
  }

  async stop(endedAt?: number): Promise<string | null> {
    const { session } = this;
    if (!session) return null;
    // Before the sensors stop, since the clock then goes back to the phone's.
    endedAt ??= Math.max(this.now(), session.row.activeAt);
    await this.silence();
    session.pause(endedAt, 'rider');
    const isSaved = await session.finish(endedAt);
    await this.alerts.track('saveFailed', !isSaved);
    if (!isSaved) return null;
    this.session = null;
    await this.alerts.cancel('lowSpace');
    await this.alerts.cancel('samplesLost');
    await this.alerts.cancelPauseNotices();
    return session.savedRuns[0]?.dayKey ?? session.row.dayKey;
  }

  /** What was recorded on a wrong clock ends there, and a new session goes on at the true time. The sensors run on. */
  async correctClock(takeTrueTime: () => void): Promise<void> {
    const misdated = this.isRecording() ? this.session : null;
    if (!misdated) return takeTrueTime();
    misdated.pause(this.now(), 'rider');
    if (!(await misdated.finish(this.now()))) return misdated.resume(this.now());
    takeTrueTime();
    this.session = null;
    const { database, reportError } = this.parts;
    await database.write((db) => deleteSessionIfEmpty(db, misdated.row.id)).catch(reportError);
    if (!(await this.start())) return;
    await this.silence();
    await this.alerts.show('stopped');
  }

  /** The checks that samples drive, since timers do not run in a pocket. */
  async check(): Promise<void> {
    const { session, sampling, alerts } = this;
    if (!session) return;
    if (this.now() - session.row.activeAt >= IDLE_MS) {
      const wasRecording = this.isRecording();
      if ((await this.stop(session.row.activeAt)) && wasRecording) await alerts.show('endedIdle');
      return;
    }
    if (!this.isRecording()) return;
    if (!(await sampling.isAllowed())) return this.pause('permission');
    await sampling.followBattery();
    await alerts.followSampling(sampling, this.now());
    if (sampling.isBatteryLow && !session.row.hasWarnedOfBattery) {
      session.note({ hasWarnedOfBattery: true });
      await alerts.show('lowBattery');
    }
  }

  /** Saves nothing while the sensors may yet refuse to start, since a refusal must leave nothing stored. */
  async saveIfDue(now: number): Promise<void> {
    if (!this.isAwaitingSensors && this.session?.isSaveDue(now)) await this.save(this.session);
  }

  /** The rider may have freed some space since the disk filled, which ends the warning. */
  private async renewReserve(): Promise<void> {
    if (!this.session?.isOnReserve || !(await this.holdReserve())) return;
    this.session.isOnReserve = false;
    await this.alerts.track('lowSpace', false);
  }

  private holdReserve(): Promise<boolean> {
    return holdReserve(this.parts.database, this.parts.reserveBytes).then(
      () => true,
      () => false,
    );
  }

  private async save(session: OpenSession): Promise<void> {
    await session.save();
    await this.alerts.track('saveFailed', session.hasSaveFailed);
    await this.alerts.track('lowSpace', session.isOnReserve);
  }

  private now(): number {
    return Math.floor(this.parts.device.now());
  }

  private isRecording(): boolean {
    return this.session?.row.state === 'recording';
  }

  /** The recording opens before the sensors start, which may deliver at once, and is undone if they refuse. */
  private async record(session: OpenSession): Promise<Refusal | null> {
    this.parts.device.keepClockFrom(session.row.activeAt);
    const [sessionBefore, { pauseReason }, now] = [this.session, session.row, this.now()];
    session.resume(now);
    this.session = session;
    session.note({ activeAt: now });
    this.isAwaitingSensors = true;
    const refusal = await this.sampling.start();
    this.isAwaitingSensors = false;
    if (refusal) {
      session.pause(now, pauseReason);
      this.session = sessionBefore;
      await this.sampling.stop();
      return refusal;
    }
    await this.save(session);
    await this.alerts.cancelPauseNotices();
    await this.check();
    return null;
  }

  /** Stopping delivers what is still buffered, so the recording is closed only afterwards. */
  private async silence(): Promise<void> {
    await this.sampling.stop();
    await this.alerts.cancelSamplingNotices();
  }
}
