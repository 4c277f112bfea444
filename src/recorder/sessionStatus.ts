import { sum } from 'd3-array';
import type { OpenSession } from './openSession';
import type { Sampling } from './sampling';
import { WARNINGS, type SessionStatus, type Warning } from './types';

export function sessionStatus(session: OpenSession, sampling: Sampling, now: number): SessionStatus {
  const { signals } = sampling;
  const live = session.live();
  const runs = [...session.savedRuns, ...session.unsavedRuns()];
  const fix = live && signals.fix(now);
  const motionRateHz = live && signals.motionRateHz(now);
  const holds: Partial<Record<Warning, boolean>> = {
    ...(live && sampling.troubles(now)),
    saveFailed: session.hasSaveFailed,
    lowSpace: session.isOnReserve && !session.hasSaveFailed,
    samplesLost: now < session.samplesLostUntilT,
    permission: session.row.pauseReason === 'permission' && !sampling.hasLocationAccess,
  };
  return {
    id: session.row.id,
    state: session.row.state,
    elapsedMs: session.elapsedMs(now),
    runCount: runs.length,
    distanceM: sum(runs, (run) => run.distanceM) + (live?.distanceM ?? 0),
    verticalM: sum(runs, (run) => run.verticalM) + (live?.verticalM ?? 0),
    speedMps: fix && (fix.speedMs ?? live?.speedMs ?? null),
    segmentKind: live?.kind ?? null,
    fix,
    motionRateHz,
    lastRun: session.savedRuns[0] ?? null,
    warnings: WARNINGS.filter((warning) => holds[warning]),
  };
}
