import { isCounting, type RejectionReason, type RunUpload } from '@ski/contract';
import { ALGORITHM_VERSION, measureTrack } from '@ski/engine';
import { figuresFault, scoreFault } from './agreement';
import { claimsFault, minimumsFault, timeFault, trackFault, turnsFault } from './plausibility';
import { sizeFault } from './size';

/** How far ahead a phone's clock may be. */
const CLOCK_SLACK_MS = 15 * 60_000;

export interface Rejection {
  reason: RejectionReason;
  detail: string;
}

export const OVERLAP: Rejection = { reason: 'overlapsRun', detail: 'Another run covers the same time.' };

function rejectAs(reason: RejectionReason, detail: string | null): Rejection | null {
  return detail === null ? null : { reason, detail };
}

/** Why a run cannot even be stored, or null. */
export function checkForm(run: RunUpload): Rejection | null {
  return rejectAs('impossible', timeFault(run) ?? sizeFault(run));
}

/** Why a run cannot be accepted, judged on the run alone, or null. */
export function checkRun(run: RunUpload, nowT: number): Rejection | null {
  const malformed = checkForm(run);
  // Nothing that its figures say may keep a run on the boards once it has stopped counting.
  if (malformed || !isCounting(run.standing)) return malformed;
  if (run.quality.mocked) return rejectAs('mockedLocation', 'Another app supplied the positions.');
  if (run.endedAt > nowT + CLOCK_SLACK_MS) return rejectAs('inFuture', 'The run ends in the future.');

  const measured = measureTrack(run.points);
  const impossible = rejectAs('impossible', minimumsFault(run) ?? trackFault(run, measured) ?? turnsFault(run));
  if (impossible) return impossible;
  // A later engine may honestly differ from this one, and its runs are not ranked.
  if (run.algorithmVersion > ALGORITHM_VERSION) return rejectAs('impossible', claimsFault(run, measured));
  // Earlier versions give the same figures and scores, but for the top speed, which no board ranks.
  const expected = run.algorithmVersion < ALGORITHM_VERSION ? { ...measured, maxSpeedMs: run.maxSpeedMs } : measured;
  return rejectAs('figuresMismatch', figuresFault(run, expected)) ?? rejectAs('scoreMismatch', scoreFault(run));
}
