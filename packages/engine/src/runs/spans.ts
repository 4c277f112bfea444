import type { Lift } from '../map/mountain';
import type { SegmentKind, TimeSpan } from '../timeline';
import type { RunTrack } from '../track/runTrack';

/** A labelled part of the recording, before it is measured. Time that is in no span is rest. */
export interface Span extends TimeSpan {
  kind: SegmentKind;
  isDescent: boolean;
  /** Of a run or of practice. */
  track?: RunTrack;
  lift?: Lift | null;
}

export function gapSpan(startedAt: number, endedAt: number): Span {
  return { kind: 'gap', startedAt, endedAt, isDescent: false };
}
