import { randomUUID } from 'node:crypto';
import type { ProfileFields, RunPart } from '@ski/contract';
import { eq } from 'drizzle-orm';
import { onTestFinished, expect } from 'vitest';
import { createDatabase } from '../../src/db/database';
import { raiseRevision } from '../../src/db/raiseRevision';
import { deleteRun, insertRun, renameRun, type NewRun } from '../../src/db/runs';
import { runs, type Run } from '../../src/db/schema';
import { getCurrentAccount, profileOf } from '../../src/db/syncAccounts';
import type { RidersApiFor } from '../../src/services/ridersApiHttp';
import { createMemoryRidersApi, type Call, type MemoryRidersApi } from '../../src/services/ridersApiMemory';
import { createCloud } from '../../src/services/sync/cloud';
import { IDLE } from '../../src/services/sync/syncer';
import { madeUpRun } from '../support/madeUpRun';
import { connectionTo, openSqlJs } from '../support/memoryDatabase';

export const PASSWORD = 'powder day';
const PROFILE: ProfileFields = {
  displayName: 'Ada',
  birthYear: null,
  country: null,
  units: 'metric',
  publicOnBoards: true,
};

let nextStartT = Date.UTC(2025, 0, 15, 8);

function keyValues(values: Map<string, string>, checkAlive: () => void) {
  return {
    getItem: async (key: string) => values.get(key) ?? null,
    setItem: async (key: string, value: string) => void (checkAlive(), values.set(key, value)),
    removeItem: async (key: string) => void (checkAlive(), values.delete(key)),
  };
}

/** The app's accounts and sync on real SQLite. A fault that they report fails the test. */
export async function createPhone(apiFor: RidersApiFor) {
  const sqlite = await openSqlJs();
  const state = {
    isOnline: true,
    status: IDLE,
    stillHiddenCount: 0,
    faults: [] as unknown[],
    storage: new Map<string, string>(),
    keychain: new Map<string, string>(),
  };

  function launch() {
    const life = { isOver: false };
    const checkAlive = () => {
      if (life.isOver) throw new Error('The process has ended.');
    };
    const ifAlive =
      <T>(act: (value: T) => unknown) =>
      (value?: T) =>
        void (life.isOver || act(value as T));
    const connection = connectionTo(sqlite);
    const database = createDatabase(async () => ({
      query: async (...args) => (checkAlive(), connection.query(...args)),
    }));
    const cloud = createCloud({
      database,
      apiFor: (token) => (checkAlive(), apiFor(token)),
      storage: keyValues(state.storage, checkAlive),
      tokens: keyValues(state.keychain, checkAlive),
      canSync: () => state.isOnline,
      onStatus: ifAlive((status) => (state.status = status)),
      onStillHidden: ifAlive(() => state.stillHiddenCount++),
      reportError: ifAlive((error) => state.faults.push(error)),
    });
    return { life, database, cloud };
  }

  const phone = Object.assign(state, launch(), {
    /** The process dies wherever it is, which loses an open transaction, and the app starts again. */
    async restart() {
      phone.life.isOver = true;
      await connectionTo(sqlite)
        .query('rollback')
        .catch(() => 'No transaction was open.');
      Object.assign(phone, launch());
    },
    async signUp(email = 'ada@example.com') {
      await phone.cloud.signUp({ email, password: PASSWORD, profile: PROFILE });
      await phone.cloud.syncNow();
    },
    async signIn(email = 'ada@example.com') {
      await phone.cloud.signIn({ email, password: PASSWORD });
      await phone.cloud.syncNow();
    },
    async record(overrides: Partial<NewRun> = {}) {
      const run = madeUpRun((nextStartT += 600_000), { sessionId: randomUUID(), ...overrides });
      await phone.database.write((db) => insertRun(db, run));
      return run.id;
    },
    rename: (id: string, name: string) => phone.database.write((db) => renameRun(db, id, name)),
    remove: (id: string) => phone.database.write((db) => deleteRun(db, id)),
    edit: (fields: Partial<ProfileFields>) => phone.cloud.editProfile(fields),
    profile: async () => profileOf((await phone.account())!),
    /** Changes a run as the app does. */
    revise: (id: string, part: RunPart, fields: Partial<Run>) =>
      phone.database.write((db) =>
        db
          .update(runs)
          .set({ ...fields, ...raiseRevision(part) })
          .where(eq(runs.id, id)),
      ),
    /** Waits for the passes that are under way, and for those that they set off. */
    async settle() {
      for (let round = 0; round < 3; round++) await phone.cloud.syncDue();
    },
    account: () => phone.database.read(getCurrentAccount),
    /** Deleted ones too, oldest first. */
    runs: () => phone.database.read((db) => db.select().from(runs).orderBy(runs.startedAt)),
    states: async () => (await phone.runs()).map((run) => run.syncState),
  });
  onTestFinished(() => {
    phone.life.isOver = true;
    expect(phone.faults).toEqual([]);
  });
  return phone;
}
export type Phone = Awaited<ReturnType<typeof createPhone>>;

/** A phone that has signed up with the stand-in. */
export async function signedInPhone() {
  const server = createMemoryRidersApi();
  const phone = await createPhone(server.apiFor);
  await phone.signUp();
  server.calls.length = 0;
  return { server, phone };
}

export async function secondPhone(server: MemoryRidersApi) {
  const phone = await createPhone(server.apiFor);
  await phone.signIn();
  return phone;
}

export async function syncAll(...phones: Phone[]) {
  for (const phone of phones) {
    phone.isOnline = true;
    await phone.cloud.syncNow();
    await phone.settle();
  }
}

export const callNames = (server: MemoryRidersApi) => server.calls.map((call) => call.name);

export function runsOnServer(server: MemoryRidersApi, email = 'ada@example.com') {
  return [...server.riders.get(email)!.runs.values()].flatMap(({ run }) => run ?? []);
}

/** Holds back the answer to the next call of this name. Resolves, once it has been made, with the way to let it go. */
export function holdAnswer(server: MemoryRidersApi, name: Call['name']) {
  return new Promise<() => void>((onHeld) => {
    server.script.delay = (call) => {
      if (call.name !== name) return;
      server.script.delay = undefined;
      return new Promise<void>((release) => onHeld(release));
    };
  });
}
