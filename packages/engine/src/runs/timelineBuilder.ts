import type { LiveReading } from '../results';
import type { DerivedDay } from '../timeline';
import { AirScale } from '../track/airScale';
import { groundDistanceM } from '../track/geo';
import type { TrackSample } from '../track/trackSample';
import type { ShakeMeter } from './evidence/shaking';
import { Labeller } from './labeller';
import { LiveFigures } from './liveFigures';
import { START_SPEED_MPS } from './runRules';
import { SegmentWriter, type Sources } from './segmentWriter';
import { SpanMaker } from './spanMaker';
import { gapSpan } from './spans';

/** After a long silence within this of the last fix, the rider was resting, perhaps indoors. */
const STAYED_M = 150;

/** Takes the settled track through labels and spans to segments. */
export class TimelineBuilder {
  private readonly airScale = new AirScale();
  private readonly figures = new LiveFigures();
  private readonly writer: SegmentWriter;
  private readonly spans: SpanMaker;
  /** Null while the track is broken. */
  private labeller: Labeller | null = null;
  private last: TrackSample | null = null;

  constructor(
    private readonly sources: Sources,
    private readonly shakeMeter: ShakeMeter,
  ) {
    const airScale = (): number => this.airScale.read();
    this.writer = new SegmentWriter(sources, airScale);
    this.spans = new SpanMaker(airScale, (span) => this.writer.addSpan(span));
  }

  add(sample: TrackSample): void {
    this.airScale.add(sample);
    this.writer.addSample(sample);
    this.labeller ??= this.startTrackAt(sample);
    this.last = sample;
    this.labeller.add(sample);
  }

  /** The next sample does not join the last one. */
  breakTrack(): void {
    this.labeller?.close();
    this.labeller = null;
  }

  finish(): void {
    this.breakTrack();
    this.spans.closeRide();
    this.writer.finish();
  }

  take(): DerivedDay {
    return this.writer.take();
  }

  /** No descent that is still to be returned begins before this. */
  descentsFromT(): number {
    return Math.min(this.labeller?.movingFromT() ?? Infinity, this.spans.descendingFromT(), this.writer.waitingFromT());
  }

  live(): LiveReading {
    const leg = this.labeller?.openLeg();
    const speedMps = this.last?.paceMps ?? null;
    const run = leg?.carrier === 'snow' ? this.figures.read(this.writer.samples, leg.fromT) : null;
    if (run)
      return { kind: 'run', isInRun: true, distanceM: run.distanceM, verticalM: run.verticalM, speedMs: speedMps };
    const onSnow = leg && (speedMps ?? 0) > START_SPEED_MPS ? 'practice' : this.last && 'rest';
    const kind = leg && leg.carrier !== 'snow' ? leg.carrier : onSnow;
    return { kind, isInRun: false, distanceM: 0, verticalM: 0, speedMs: speedMps };
  }

  private startTrackAt(sample: TrackSample): Labeller {
    const { last, spans, writer } = this;
    if (last && (sample.resumed || groundDistanceM(last, sample) > STAYED_M)) spans.addSpan(gapSpan(last.t, sample.t));
    return new Labeller(this.shakeMeter, this.sources.mountain, (legs, next) => {
      spans.add(legs, next);
      const { steps } = legs[legs.length - 1];
      writer.writeUntil(Math.min(steps[steps.length - 1].to.t, spans.openFromT()));
    });
  }
}
