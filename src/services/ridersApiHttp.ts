import {
  accountCheckSchema,
  accountSchema,
  bestTracksSchema,
  boardPageSchema,
  cellResortsSchema,
  hiddenRidersSchema,
  issuedCodeSchema,
  mapDownloadSchema,
  resortSearchSchema,
  riderBestTrackSchema,
  runChangesSchema,
  runComparisonSchema,
  signedInSchema,
  signedInWithCodeSchema,
  uploadResultSchema,
  type RidersApi,
} from '@ski/contract';
import type { ZodType } from 'zod';
import { createApiClient, type ApiRequest, type Fetch } from './ridersApiClient';

/** The API as the holder of one token sees it. Null is enough for the public calls. */
export type RidersApiFor = (token: string | null) => RidersApi;

/** A rider is looking at the screen, and would rather be offered Retry. */
const WATCHED_TIMEOUT_MS = 8000;

function bestTracksPath(resortId: string): string {
  return `/resorts/${encodeURIComponent(resortId)}/best-tracks`;
}

export function createHttpRidersApi(baseUrl: string, send: Fetch): RidersApiFor {
  const { ask, tell } = createApiClient(baseUrl, send);
  return (token) => {
    const get = <T>(path: string, query: ApiRequest['query'], schema: ZodType<T>): Promise<T> =>
      ask({ method: 'GET', path, query, token }, schema);
    const show: typeof get = (path, query, schema) =>
      ask({ method: 'GET', path, query, token, timeoutMs: WATCHED_TIMEOUT_MS }, schema);
    const post = <T>(path: string, body: unknown, schema: ZodType<T>): Promise<T> =>
      ask({ method: 'POST', path, body, token }, schema);
    return {
      signUp: (request) => post('/auth/sign-up', request, signedInWithCodeSchema),
      signIn: (request) => post('/auth/sign-in', request, signedInSchema),
      resetPassword: (request) => post('/auth/reset', request, signedInWithCodeSchema),
      replaceRecoveryCode: async (request) =>
        (await post('/auth/recovery-code', request, issuedCodeSchema)).recoveryCode,
      signOut: () => tell({ method: 'POST', path: '/auth/sign-out', token }),
      getAccount: () => get('/profile', {}, accountSchema),
      putProfile: (body) => ask({ method: 'PUT', path: '/profile', body, token }, accountSchema),
      deleteAccount: () => tell({ method: 'DELETE', path: '/account', token }),
      accountExists: async (accountId) => (await get(`/accounts/${accountId}`, {}, accountCheckSchema)).exists,

      uploadRun: (run) => post('/runs', run, uploadResultSchema),
      deleteRun: (runId) => tell({ method: 'DELETE', path: `/runs/${runId}`, token }),
      getRunChanges: (cursor) => get('/runs', { cursor }, runChangesSchema),
      compareRuns: async (digest) => (await get('/runs/index', { digest }, runComparisonSchema)).index,

      getResortsInCell: async (cell) => (await get(`/resorts/cells/${cell}`, {}, cellResortsSchema)).resorts,
      getResortMap: (resortId, version) =>
        get(`/resorts/${encodeURIComponent(resortId)}/map`, { version }, mapDownloadSchema),
      searchResorts: async (q) => (await show('/resorts/search', { q }, resortSearchSchema)).resorts,

      getBoard: (query) => show('/leaderboard', query, boardPageSchema),
      getBestTracks: (resortId, query) => show(bestTracksPath(resortId), query, bestTracksSchema),
      getRiderBestTrack: async (resortId, profileId, query) =>
        (await show(`${bestTracksPath(resortId)}/${profileId}`, query, riderBestTrackSchema)).track,

      hideRider: (profileId, body) => tell({ method: 'PUT', path: `/hidden-riders/${profileId}`, body, token }),
      showRider: (profileId) => tell({ method: 'DELETE', path: `/hidden-riders/${profileId}`, token }),
      listHiddenRiders: async () => (await get('/hidden-riders', {}, hiddenRidersSchema)).riders,
    };
  };
}
