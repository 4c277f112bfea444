import type {
  Account,
  PasswordCheck,
  PasswordReset,
  ProfileChange,
  SignedIn,
  SignedInWithCode,
  SignIn,
  SignUp,
} from './account';
import type { BestTrack, BestTracks, BoardPeriod, BoardPage, BoardQuery, HiddenRider, Hiding } from './boards';
import type { ResortSummary } from './resort';
import type { ListedResort } from './resortCells';
import type { MapDownload } from './resortMap';
import type { RunChanges, RunUpload, UploadResult } from './run';
import type { RunIndex } from './runIndex';

/** Every call that the app makes, with its route under `/api/v1`. A call that returns nothing answers 204. */
export interface RidersApi {
  /** POST /auth/sign-up, public */
  signUp(request: SignUp): Promise<SignedInWithCode>;
  /** POST /auth/sign-in, public */
  signIn(request: SignIn): Promise<SignedIn>;
  /** POST /auth/reset, public */
  resetPassword(request: PasswordReset): Promise<SignedInWithCode>;
  /** POST /auth/recovery-code. Resolves with a new code, and the old one stops working. */
  replaceRecoveryCode(request: PasswordCheck): Promise<string>;
  /** POST /auth/sign-out */
  signOut(): Promise<void>;
  /** GET /profile */
  getAccount(): Promise<Account>;
  /** PUT /profile. Fields that it leaves out stay as they are. */
  putProfile(change: ProfileChange): Promise<Account>;
  /** DELETE /account */
  deleteAccount(): Promise<void>;
  /** GET /accounts/:id, public. Tells a phone whether the owner of runs that it holds has been deleted. */
  accountExists(accountId: string): Promise<boolean>;

  /** POST /runs. Adds a run, or merges a revision into it. Safe to repeat. */
  uploadRun(run: RunUpload): Promise<UploadResult>;
  /** DELETE /runs/:id. Safe to repeat, and to send before the upload. */
  deleteRun(runId: string): Promise<void>;
  /** GET /runs?cursor= */
  getRunChanges(cursor: number): Promise<RunChanges>;
  /** GET /runs/index?digest=. Null if the server's runs have this `digestOfRuns` too. */
  compareRuns(digest: string): Promise<RunIndex | null>;

  /** GET /resorts/cells/:cell, public */
  getResortsInCell(cell: string): Promise<ListedResort[]>;
  /** GET /resorts/:resortId/map?version=, public */
  getResortMap(resortId: string, version: string): Promise<MapDownload>;
  /** GET /resorts/search?q=, public */
  searchResorts(text: string): Promise<ResortSummary[]>;

  /** GET /leaderboard */
  getBoard(query: BoardQuery): Promise<BoardPage>;
  /** GET /resorts/:resortId/best-tracks */
  getBestTracks(resortId: string, query: BoardPeriod): Promise<BestTracks>;
  /** GET /resorts/:resortId/best-tracks/:profileId */
  getRiderBestTrack(resortId: string, profileId: string, query: BoardPeriod): Promise<BestTrack | null>;

  /** PUT /hidden-riders/:profileId. Leaves the rider out of the caller's boards and tracks. */
  hideRider(profileId: string, hiding: Hiding): Promise<void>;
  /** DELETE /hidden-riders/:profileId */
  showRider(profileId: string): Promise<void>;
  /** GET /hidden-riders */
  listHiddenRiders(): Promise<HiddenRider[]>;
}
