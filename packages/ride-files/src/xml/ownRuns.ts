// The app's own GPX says where its runs are, since it lacks the motion, the map and the corrections that decided them.
import type { Correction, TimeSpan } from '@ski/engine';
import type { FilePoint } from '../tracks/pointTable';

/** A run may coast up a counter-slope. A track that climbs more has a lift in it. */
const MAX_CLIMB_IN_RUN_M = 25;

export interface OwnRuns {
  startTrack(): void;
  /** The times that the track's extension gives. */
  mark(run: TimeSpan): void;
  add(point: FilePoint): void;
  /** For the engine: these runs, and no others. */
  corrections(): Correction[];
}

interface Track extends TimeSpan {
  firstM: number;
  lowestM: number;
  climbM: number;
}

const isDescent = ({ firstM, lowestM, climbM }: Track): boolean => firstM > lowestM && climbM <= MAX_CLIMB_IN_RUN_M;

export function createOwnRuns(): OwnRuns {
  const marked: TimeSpan[] = [];
  const tracks: Track[] = [];
  let track: Track | null = null;

  /** Release 1.0.0 marked nothing, and wrote a day as one track for each run. */
  function runSpans(): TimeSpan[] {
    if (marked.length > 0) return marked;
    return tracks.length > 1 && tracks.every(isDescent) ? tracks : [];
  }

  return {
    startTrack: () => void (track = null),
    mark(run) {
      if (run.endedAt > run.startedAt) marked.push(run);
    },
    add({ t, altM }) {
      if (Number.isNaN(altM)) return;
      if (!track) tracks.push((track = { startedAt: t, endedAt: t, firstM: altM, lowestM: altM, climbM: 0 }));
      track.endedAt = t;
      track.lowestM = Math.min(track.lowestM, altM);
      track.climbM = Math.max(track.climbM, altM - track.lowestM);
    },
    corrections() {
      const runs = runSpans().sort((a, b) => a.startedAt - b.startedAt);
      if (runs.length === 0) return [];
      const all: Correction = { startedAt: 0, endedAt: Number.MAX_SAFE_INTEGER, verdict: 'notRun' };
      // Where two corrections overlap, the later one holds.
      return [all, ...runs.map(({ startedAt, endedAt }): Correction => ({ startedAt, endedAt, verdict: 'run' }))];
    },
  };
}
