import {
  boundaryBounds,
  cellBounds,
  digestOfRuns,
  mergeRevisions,
  partRevisionsOf,
  resortAt,
  type Account,
  type BestTrack,
  type BoardPage,
  type MapDownload,
  type RejectionReason,
  type Resort,
  type ResortSummary,
  type RidersApi,
  type RunUpload,
  type SignedInWithCode,
} from '@ski/contract';
import { boundsOverlap } from '@ski/engine';
import { RidersApiError, type ApiErrorCode } from './ridersApiError';
import type { RidersApiFor } from './ridersApiHttp';

export interface Call {
  name: keyof RidersApi;
  args: unknown[];
}

/** What the stand-in answers. Change it at any time. */
export interface Script {
  resorts: Resort[];
  /** By resort id. */
  maps: Record<string, MapDownload>;
  board: BoardPage;
  bestTracks: BestTrack[];
  reject?: (run: RunUpload) => RejectionReason | undefined;
  /** The call fails, and has no effect. */
  fail?: (call: Call) => ApiErrorCode | undefined;
  /** The call has had its effect, and its answer waits for this. */
  delay?: (call: Call) => Promise<unknown> | undefined;
}

interface Rider {
  account: Account;
  password: string;
  recoveryCode: string;
  hiddenIds: Set<string>;
  /** Null marks a deletion. */
  runs: Map<string, { change: number; run: RunUpload | null }>;
}

export interface MemoryRidersApi {
  apiFor: RidersApiFor;
  script: Script;
  /** Every call so far, in order. */
  calls: Call[];
  riders: Map<string, Rider>;
  revokeTokens(): void;
}

const PAGE_SIZE = 2;

function refuse(code: ApiErrorCode): never {
  throw new RidersApiError(code);
}

/** A stand-in for the server, for tests: it accepts runs, has canned boards, and can reject, fail or delay. */
export function createMemoryRidersApi(): MemoryRidersApi {
  const script: Script = { resorts: [], maps: {}, board: { rows: [], own: null, nextCursor: null }, bestTracks: [] };
  const calls: Call[] = [];
  const riders = new Map<string, Rider>();
  const idsByToken = new Map<string | null, string>();
  let serial = 0;

  function signedIn({ account, recoveryCode }: Rider): SignedInWithCode {
    const token = `token-${++serial}`;
    idsByToken.set(token, account.id);
    return { token, account, recoveryCode };
  }

  function riderWithId(id: string | undefined): Rider | undefined {
    return [...riders.values()].find(({ account }) => account.id === id);
  }

  function resortOf({ points: [start] }: RunUpload): ResortSummary | null {
    return resortAt(script.resorts, start);
  }

  function answersFor(token: string | null): RidersApi {
    const caller = (): Rider => riderWithId(idsByToken.get(token)) ?? refuse('unauthorized');
    const isHidden = ({ profileId }: { profileId: string }): boolean => caller().hiddenIds.has(profileId);
    const store = (id: string, run: RunUpload | null): void => void caller().runs.set(id, { change: ++serial, run });
    return {
      async signUp({ email, password, profile }) {
        if (riders.has(email)) refuse('emailTaken');
        const account = { id: `account-${++serial}`, email, profile, timesHidden: 0 };
        const rider = {
          account,
          password,
          recoveryCode: `code-${serial}`,
          runs: new Map(),
          hiddenIds: new Set<string>(),
        };
        riders.set(email, rider);
        return signedIn(rider);
      },
      async signIn({ email, password }) {
        const rider = riders.get(email);
        return rider?.password === password ? signedIn(rider) : refuse('wrongCredentials');
      },
      async resetPassword({ email, recoveryCode, password }) {
        const rider = riders.get(email);
        if (rider?.recoveryCode !== recoveryCode) refuse('wrongCredentials');
        return signedIn(Object.assign(rider, { password, recoveryCode: `code-${++serial}` }));
      },
      replaceRecoveryCode: async ({ password }) =>
        caller().password === password ? (caller().recoveryCode = `code-${++serial}`) : refuse('wrongCredentials'),
      signOut: async () => void idsByToken.delete(token),
      getAccount: async () => caller().account,
      async putProfile({ timesHidden: heardOf, ...fields }) {
        const { account } = caller();
        const publicOnBoards =
          fields.publicOnBoards && (heardOf === account.timesHidden || account.profile.publicOnBoards);
        return (caller().account = {
          ...account,
          profile: { ...account.profile, ...fields, publicOnBoards: publicOnBoards ?? account.profile.publicOnBoards },
          timesHidden: account.timesHidden + Number(fields.publicOnBoards === false),
        });
      },
      deleteAccount: async () => void riders.delete(caller().account.email),
      accountExists: async (id) => riderWithId(id) !== undefined,

      async uploadRun(run) {
        const stored = caller().runs.get(run.id);
        if (stored?.run === null) return { status: 'deleted' };
        const reason = script.reject?.(run);
        if (reason) return { status: 'rejected', reason, detail: reason };
        const merged = stored ? mergeRevisions(run, stored.run) : run;
        if (merged === stored?.run) return { status: 'accepted', resort: resortOf(run) };
        const from = Math.max(0, ...[...caller().runs.values()].map(({ change }) => change));
        store(run.id, merged);
        return { status: 'accepted', resort: resortOf(run), cursorStep: { from, to: serial } };
      },
      deleteRun: async (id) => store(id, null),
      async getRunChanges(cursor) {
        const waiting = [...caller().runs].filter(([, { change }]) => change > cursor);
        const page = waiting.sort(([, a], [, b]) => a.change - b.change).slice(0, PAGE_SIZE);
        return {
          runs: page.flatMap(([, { run }]) => (run ? [{ run, resort: resortOf(run) }] : [])),
          deletedRunIds: page.flatMap(([id, { run }]) => (run ? [] : [id])),
          cursor: page.at(-1)?.[1].change ?? cursor,
          hasMore: waiting.length > page.length,
        };
      },
      async compareRuns(digest) {
        const index = [...caller().runs].flatMap(([id, { change, run }]) =>
          run ? [{ id, name: run.name, revisedIn: partRevisionsOf(run), change }] : [],
        );
        return digestOfRuns(index) === digest ? null : index;
      },

      getResortsInCell: async (cell) =>
        script.resorts
          .filter(({ boundary }) => boundsOverlap(boundaryBounds(boundary), cellBounds(cell)))
          .map((resort) => ({ ...resort, mapVersion: script.maps[resort.id]?.version ?? null })),
      getResortMap: async (resortId) => script.maps[resortId] ?? refuse('notFound'),
      searchResorts: async (text) =>
        script.resorts.filter(({ name }) => name.toLowerCase().includes(text.toLowerCase())),
      getBoard: async () => caller() && { ...script.board, rows: script.board.rows.filter((row) => !isHidden(row)) },
      getBestTracks: async (resortId) => ({
        resort: script.resorts.find(({ id }) => id === resortId) ?? refuse('notFound'),
        tracks: script.bestTracks,
      }),
      getRiderBestTrack: async (_resortId, profileId) =>
        script.bestTracks.find((track) => track.profileId === profileId) ?? null,
      hideRider: async (profileId) => void caller().hiddenIds.add(profileId),
      showRider: async (profileId) => void caller().hiddenIds.delete(profileId),
      listHiddenRiders: async () => script.board.rows.filter(isHidden),
    };
  }

  const apiFor: RidersApiFor = (token) =>
    new Proxy(answersFor(token), {
      get:
        (answers, name: keyof RidersApi) =>
        async (...args: unknown[]) => {
          const call = { name, args };
          calls.push(call);
          const failure = script.fail?.(call);
          if (failure) refuse(failure);
          const answer: unknown = await Reflect.apply(answers[name], undefined, args);
          await script.delay?.(call);
          return answer;
        },
    });

  return { apiFor, script, calls, riders, revokeTokens: () => idsByToken.clear() };
}
