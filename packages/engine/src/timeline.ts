// A recording as an unbroken row of segments, and the rider's word on it. Times are Unix milliseconds.
import type { ScoredRun, TrackPoint } from './results';

export interface TimeSpan {
  startedAt: number;
  endedAt: number;
}

/** A `lift` goes up, down or level. A `rest` includes walking. A `gap` is a pause, or travel that no fix saw. */
export const SEGMENT_KINDS = ['run', 'practice', 'lift', 'vehicle', 'rest', 'gap'] as const;
export type SegmentKind = (typeof SEGMENT_KINDS)[number];

export type OutlinePoint = Pick<TrackPoint, 't' | 'lat' | 'lon' | 'altM'>;

/** Each segment starts where the last ends. A `run` has the times of its run. */
export interface Segment extends TimeSpan {
  kind: SegmentKind;
  /** The height lost. For a lift, the height between its ends, whichever way it went. */
  verticalM: number;
  distanceM: number;
  /** Valid turns of a run or of practice. Null for other kinds, and where motion was not measured. */
  turnCount: number | null;
  /** It went downhill, on snow or not, so its motion is worth keeping: it may yet be found or declared to be a run. */
  isDescent: boolean;
  /** The mapped lift. */
  lift: { id: string; name: string | null } | null;
  /** A few points, enough to draw the segment on a map and in the day's altitude timeline. */
  outline: OutlinePoint[];
}

/** The rider's word on a span of the recording, which overrules the evidence and the minimums. */
export interface Correction extends TimeSpan {
  /** `run`: exactly this span is one run. `notRun`: no run has any part of this span. A trim is a `run` between two `notRun`s. */
  verdict: 'run' | 'notRun';
}

export interface DerivedDay {
  segments: Segment[];
  runs: ScoredRun[];
}
