import { pairs, sum } from 'd3-array';
import type { MountainIndex } from '../map/mountain';
import type { MotionBuffer } from '../motion/motionBuffer';
import type { Correction, DerivedDay, Segment, TimeSpan } from '../timeline';
import { groundDistanceM } from '../track/geo';
import { withoutDisplaced } from '../track/jumps';
import { roundTo } from '../track/numbers';
import { toRunTrack, type RunTrack } from '../track/runTrack';
import { dropUntil, indexAfter } from '../track/timeOrder';
import type { TrackSample } from '../track/trackSample';
import { corrected, declaredRuns, outside, withoutOverlaps } from './corrections';
import { outlineOfPoints, outlineOfSamples } from './outline';
import { scoreRun } from './scoreRun';
import { judgeDescent } from './snowSpans';
import type { Span } from './spans';

export interface Sources {
  corrections: readonly Correction[];
  mountain: MountainIndex | null;
  motion: MotionBuffer;
  /** Nothing before this is written. */
  resumeAtT: number | null;
}

const byStart = (first: TimeSpan, second: TimeSpan): number => first.startedAt - second.startedAt;

/** Corrects, measures and scores spans, and fills the time between them with rest. */
export class SegmentWriter {
  private written: DerivedDay = { segments: [], runs: [] };
  /** Since the last segment that was written. */
  readonly samples: TrackSample[] = [];
  private readonly corrections: Correction[];
  /** In order. A declared run waits here until the labels have passed its end. */
  private readonly waiting: Span[];
  private writtenT: number | null;

  constructor(
    private readonly sources: Sources,
    private readonly airScale: () => number,
  ) {
    this.corrections = withoutOverlaps(sources.corrections);
    this.waiting = declaredRuns(this.corrections).sort(byStart);
    this.writtenT = sources.resumeAtT;
  }

  /** The start of the first span that is not yet written. */
  waitingFromT(): number {
    return this.waiting.length > 0 ? this.waiting[0].startedAt : Infinity;
  }

  addSample(sample: TrackSample): void {
    this.samples[this.samples.length] = sample;
  }

  addSpan(span: Span): void {
    const judgeAgain = (part: Span): Span | null =>
      judgeDescent(withoutDisplaced(this.samplesIn(part)), part.startedAt, part.endedAt, this.airScale());
    for (const part of outside(span, [{ startedAt: -Infinity, endedAt: this.writtenT ?? -Infinity }])) {
      const whole = part === span || !span.track ? part : judgeAgain(part);
      if (whole) this.waiting.push(...corrected(whole, this.corrections, judgeAgain));
    }
    this.waiting.sort(byStart);
    this.writeUntil(span.endedAt);
  }

  /** No span still to be added begins before `t`. */
  writeUntil(t: number): void {
    while (this.waiting.length > 0 && this.waiting[0].endedAt <= t) this.write(this.waiting.splice(0, 1)[0]);
  }

  finish(): void {
    this.writeUntil(Infinity);
    if (this.samples.length > 0) this.restUntil(this.samples[this.samples.length - 1].t);
  }

  /** What has been written since the last call. */
  take(): DerivedDay {
    const { written } = this;
    this.written = { segments: [], runs: [] };
    return written;
  }

  private samplesIn({ startedAt, endedAt }: TimeSpan): TrackSample[] {
    return this.samples.slice(indexAfter(this.samples, Math.ceil(startedAt) - 1), indexAfter(this.samples, endedAt));
  }

  private restUntil(endedAt: number): void {
    const startedAt = this.writtenT ?? this.samples[0].t;
    if (endedAt > startedAt) this.push(this.measure({ kind: 'rest', startedAt, endedAt, isDescent: false }));
  }

  private write(span: Span): void {
    const { startedAt, endedAt } = span;
    let { track } = span;
    if (span.kind === 'run' && !track) {
      const samples = withoutDisplaced(this.samplesIn(span));
      // A declared run whose samples were erased, or that was written before the engine was resumed.
      if (samples.length < 2 || startedAt < (this.writtenT ?? startedAt)) return;
      track = toRunTrack(samples, startedAt, endedAt, this.airScale());
    }
    this.restUntil(startedAt);
    this.push(track ? this.score(span, track) : this.measure(span));
  }

  private push(segment: Segment): void {
    this.written.segments.push(segment);
    this.writtenT = segment.endedAt;
    dropUntil(this.samples, segment.endedAt - 1);
  }

  private score({ kind, startedAt, endedAt }: Span, track: RunTrack): Segment {
    const run = scoreRun(startedAt, endedAt, track, this.sources.motion);
    const { verticalM, distanceM, points, quality } = run;
    if (kind === 'run') this.written.runs.push({ ...run, pistes: this.sources.mountain?.pistesAlong(points) ?? null });
    const turnCount = quality.motionRateHz === null ? null : run.turnCount;
    const outline = outlineOfPoints(points);
    return { kind, startedAt, endedAt, verticalM, distanceM, turnCount, isDescent: true, lift: null, outline };
  }

  private measure(span: Span): Segment {
    const { kind, startedAt, endedAt, isDescent, lift } = span;
    const isMoving = isDescent || kind === 'lift' || kind === 'vehicle';
    const outline = outlineOfSamples(this.samplesIn(span), isMoving, this.airScale());
    const fallM = isMoving && outline.length > 0 ? outline[0].altM - outline[outline.length - 1].altM : 0;
    return {
      kind,
      startedAt,
      endedAt,
      verticalM: roundTo(kind === 'lift' ? Math.abs(fallM) : Math.max(0, fallM), 10),
      distanceM: isMoving ? roundTo(sum(pairs(outline, groundDistanceM)), 10) : 0,
      turnCount: null,
      isDescent,
      lift: lift ? { id: lift.id, name: lift.name } : null,
      outline,
    };
  }
}
