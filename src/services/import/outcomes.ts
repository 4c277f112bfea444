import type { RefusalCode } from '@ski/ride-files';

export type SkipCause = 'alreadyThere' | 'otherSport' | 'noRuns';

/** `failed` is no fault of the file's content: it could not be read from the disk, or not be saved. */
export type RefusalCause = RefusalCode | 'newerBackup' | 'failed';

interface Additions {
  runCount: number;
  /** The runs of poorer copies that gave way. */
  replacedCount: number;
}

/** What became of a day, or of a whole file. */
export type Verdict =
  | (Additions & { kind: 'added'; dayKey: string; /** The rest of it was there already. */ isPart: boolean })
  | (Additions & { kind: 'restored'; keptRunCount: number; /** Of sessions. */ damagedCount: number })
  | { kind: 'skipped'; cause: SkipCause; dayKey: string | null }
  | { kind: 'refused'; cause: RefusalCause; line: number | null };

/** `path` leads into an archive, and is empty for the picked file itself. */
export type Outcome = Verdict & { fileIndex: number; path: string };
