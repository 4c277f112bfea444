import { randomUUID } from 'node:crypto';
import { joinSamples, sliceSamples, type RideSamples } from '@ski/engine';
import { range } from 'd3-array';
import type { Database as Sqlite } from 'sql.js';
import type { SqlConnection } from '../../src/db/connection';
import { createDatabase, type Database } from '../../src/db/database';
import { getRunWithDetail, type RunWithDetail } from '../../src/db/runs';
import { runs, sessions, type Session } from '../../src/db/schema';
import type { Device, Permissions, SampleListener } from '../../src/device/types';
import { createRecorder } from '../../src/recorder/recorder';
import { spanOf } from '../../src/recorder/sampleOrder';
import type { Recorder } from '../../src/recorder/types';
import { connectionTo, openSqlJs } from './memoryDatabase';

export interface Delivery {
  at: number;
  samples: Partial<RideSamples>;
}

/** A ride as a phone would deliver it, a second at a time. */
export function deliveriesOf(ride: RideSamples, fromT?: number, toT?: number): Delivery[] {
  const { firstT, lastT } = spanOf(ride);
  const deliveries: Delivery[] = [];
  const endT = Math.min(toT ?? Infinity, lastT + 1);
  for (let minuteT = fromT ?? Math.floor(firstT); minuteT < endT; minuteT += 60_000) {
    const minute = sliceSamples(ride, minuteT, minuteT + 60_000);
    for (let t = minuteT; t < Math.min(minuteT + 60_000, endT); t += 1000) {
      deliveries.push({ at: t + 1000, samples: sliceSamples(minute, t, t + 1000) });
    }
  }
  return deliveries;
}

/** The same deliveries, ten at a time: for the parts of a test in which the seconds do not matter. */
export function inBulk(deliveries: readonly Delivery[]): Delivery[] {
  return range(0, deliveries.length, 10).map((first) => {
    const some = deliveries.slice(first, first + 10);
    return { at: some[some.length - 1].at, samples: joinSamples(some.map(({ samples }) => samples)) };
  });
}

/** Lets all work that is under way run to its end. None of it waits for a timer. */
export function settle(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

/** The kept runs, in the order ridden. */
export function readRuns(database: Database): Promise<RunWithDetail[]> {
  return database.read(async (db) => {
    const rows = await db.select().from(runs).orderBy(runs.startedAt);
    return (await Promise.all(rows.map(({ id }) => getRunWithDetail(db, id)))).filter((run) => run !== null);
  });
}

/** What outlives the app's process: the clock, the disk, the system's settings and its notifications. */
export class FakePhone {
  permission: Permissions['location'] = 'granted';
  motionPermission: Permissions['motion'] = 'granted';
  isGpsOffWhenLocked = false;
  /** Called as the sensors start. Throw to refuse. */
  onStartSampling: () => Promise<void> | void = () => undefined;
  batteryLevel: number | null = 0.8;
  /** Null while the sensors are off. */
  rateHz: number | null = null;
  /** Delivered when sampling stops. */
  buffered: Partial<RideSamples> | null = null;
  /** Called before each statement. Throw to fail it. */
  onStatement: (sql: string) => void = () => undefined;
  readonly errors: unknown[] = [];
  /** The id of each notification that was shown at once. */
  readonly notified: string[] = [];
  recorder!: Recorder;
  database!: Database;
  listener!: SampleListener;
  private readonly dueAt = new Map<string, number>();
  private process = { isAlive: false };

  private constructor(
    public now: number,
    readonly sqlite: Sqlite,
  ) {}

  /** A phone with the app open, on a new database or the given one. */
  static async at(now: number, databaseFile?: Uint8Array): Promise<FakePhone> {
    const phone = new FakePhone(now, await openSqlJs(databaseFile));
    await phone.launch();
    return phone;
  }

  get isAlive(): boolean {
    return this.process.isAlive;
  }

  /** Starts the app's process. Deliveries need not wait for the promise. */
  launch(): Promise<void> {
    const process = (this.process = { isAlive: true });
    const disk = connectionTo(this.sqlite);
    const connection: SqlConnection = {
      query: async (sql, params) => {
        if (process.isAlive) this.onStatement(sql);
        return process.isAlive ? disk.query(sql, params) : new Promise(() => undefined);
      },
    };
    this.database = createDatabase(async () => connection);
    this.recorder = createRecorder({
      device: this.device(),
      database: this.database,
      newId: randomUUID,
      describeRide: () => ({ profileId: 'profile', source: 'recorded', equipment: 'ski', stance: 'regular' }),
      // Enough for a few short laps, and quick to write.
      reserveBytes: 1_500_000,
      noticeFor: (kind) => ({ title: kind, body: kind }),
      reportError: (error) => this.errors.push(error),
    });
    return settle();
  }

  /** The process ends where it stands, and SQLite undoes its open transaction. */
  kill(): void {
    this.process.isAlive = false;
    this.rateHz = null;
    this.sqlite.exec('savepoint there_is_always_a_transaction; rollback');
  }

  async deliver(deliveries: readonly Delivery[]): Promise<void> {
    for (const { at, samples } of deliveries) {
      this.now = at;
      void this.listener.onSamples(samples);
      await settle();
    }
  }

  /** The notifications that the rider would see now. */
  shown(): string[] {
    return [...this.dueAt].filter(([, dueAt]) => dueAt <= this.now).map(([id]) => id);
  }

  /** Those shown, as by the rider's swipe, and those waiting, as by a forced stop. */
  clearNotifications(): void {
    this.dueAt.clear();
  }

  runs(): Promise<RunWithDetail[]> {
    return readRuns(this.database);
  }

  sessions(): Promise<Session[]> {
    return this.database.read((db) => db.select().from(sessions).orderBy(sessions.startedAt));
  }

  scalar(sql: string): number {
    return Number(this.sqlite.exec(sql)[0].values[0][0]);
  }

  private device(): Device {
    const { process } = this;
    const nothing = async (): Promise<void> => undefined;
    return {
      now: () => this.now,
      getPermissions: async () => ({
        location: this.permission,
        motion: this.motionPermission,
        notifications: 'granted',
      }),
      requestPermission: nothing,
      openSettings: nothing,
      prepareSession: nothing,
      keepClockFrom: () => undefined,
      setSampleListener: (listener) => (this.listener = listener),
      startSampling: async (rateHz) => {
        await this.onStartSampling();
        this.rateHz = rateHz;
      },
      setMotionRate: async (rateHz) => void (this.rateHz = rateHz),
      stopSampling: async () => {
        const { buffered } = this;
        this.buffered = null;
        if (buffered) await this.listener.onSamples(buffered);
        this.rateHz = null;
      },
      startPocketTest: nothing,
      stopPocketTest: nothing,
      watchPosition: () => () => undefined,
      getBatteryLevel: async () => this.batteryLevel,
      isGpsOffWhenLocked: async () => this.isGpsOffWhenLocked,
      notify: async (id, _notice, delayMs = 0) => {
        this.dueAt.set(id, this.now + delayMs);
        if (delayMs === 0) this.notified.push(id);
      },
      cancelNotification: async (id) => void (process.isAlive && this.dueAt.delete(id)),
    };
  }
}
