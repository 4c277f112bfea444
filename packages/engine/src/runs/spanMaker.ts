import { least } from 'd3-array';
import { REST_SPEED_MPS } from '../track/smoother';
import { isMostlyDescent, ownSpeedMps, type TrackSample } from '../track/trackSample';
import type { Leg } from './bestLabels';
import { goesDown, goesOn, rideSpans, withoutStations, type Ride } from './rideSpans';
import { MAX_STOP_MS, REST_MS } from './runRules';
import { snowSpans } from './snowSpans';
import { gapSpan, type Span } from './spans';
import { samplesOf, type Step } from './steps';

/** The slowest sample of a ride's first or last step, where the rider gets on or off without standing still. */
function stationIn({ samples }: Step): number {
  return samples.indexOf(least(samples, ownSpeedMps) ?? samples[0]);
}

/** Next to a ride, a silence this long holds some of the ride and some of the slope, and nothing says how much. */
function hidesStation({ from, to, isMoving }: Step): boolean {
  return isMoving && to.t - from.t > REST_MS && Math.min(from.paceMps, to.paceMps) >= REST_SPEED_MPS;
}

/** Such a silence still belongs to the descent if it was mostly that, unless a ride down explains its fall. */
function isUnknown(step: Step, isRideFalling: boolean): boolean {
  return hidesStation(step) && (isRideFalling || !isMostlyDescent(step.from, step.to));
}

/** Turns final legs into spans, in order. A ride stays open until it is clear that it has not just stopped. */
export class SpanMaker {
  private ride: Ride | null = null;
  private isDescending = false;
  /** The end of the last span passed on. */
  private passedT = -Infinity;

  constructor(
    private readonly airScale: () => number,
    private readonly pass: (span: Span) => void,
  ) {}

  /** The start of the open ride. */
  openFromT(): number {
    return this.ride?.steps[0].from.t ?? Infinity;
  }

  /** The same, if its motion is to be kept. */
  descendingFromT(): number {
    return this.ride && this.isDescending ? this.openFromT() : Infinity;
  }

  /** `next` is the step after the legs. */
  add(legs: readonly Leg[], next: Step | null): void {
    legs.forEach(({ carrier, steps }, i) => {
      if (carrier === 'snow') this.addSnow(steps, legs[i + 1]?.steps[0] ?? (next?.isAscent ? next : null));
      else this.addRide({ kind: carrier, steps: steps.filter(({ isMoving, isAscent }) => isMoving || isAscent) });
    });
    const { steps } = legs[legs.length - 1];
    if (steps[steps.length - 1].to.t - (this.rideEnd()?.t ?? Infinity) > MAX_STOP_MS) this.closeRide();
  }

  /** Passes on a span that is known without labels, after all that came before it. */
  addSpan(span: Span): void {
    this.closeRide(span.startedAt);
    this.passSpan(span);
  }

  closeRide(untilT = Infinity): void {
    const { ride } = this;
    this.ride = null;
    for (const span of ride ? rideSpans(withoutStations(ride)) : [])
      this.passSpan({ ...span, endedAt: Math.min(span.endedAt, untilT) });
  }

  private rideEnd(): TrackSample | null {
    return this.ride && this.ride.steps[this.ride.steps.length - 1].to;
  }

  private addRide(next: Ride): void {
    if (next.steps.length === 0) return;
    if (this.ride && !goesOn(this.ride, next)) this.closeRide();
    this.ride = { kind: next.kind, steps: [...(this.ride?.steps ?? []), ...next.steps] };
    this.isDescending = goesDown(this.ride.steps);
  }

  private addSnow(steps: readonly Step[], rideStart: Step | null): void {
    const rideEnd = this.ride && this.rideEnd() === steps[0].from ? this.ride.steps[this.ride.steps.length - 1] : null;
    const [first, last] = [steps[0], steps[steps.length - 1]];
    const hiddenTop = rideEnd && isUnknown(first, this.isDescending) ? [first] : [];
    const hiddenFoot = rideStart && isUnknown(last, rideStart.riseM < 0) && !hiddenTop.includes(last) ? [last] : [];
    const samples = [
      ...(rideEnd && hiddenTop.length === 0 && !hidesStation(rideEnd)
        ? rideEnd.samples.slice(stationIn(rideEnd), -1)
        : []),
      ...samplesOf(steps.slice(hiddenTop.length, steps.length - hiddenFoot.length)),
      ...(rideStart && hiddenFoot.length === 0 && !hidesStation(rideStart)
        ? rideStart.samples.slice(1, stationIn(rideStart) + 1)
        : []),
    ];
    const gapOf = ({ from, to }: Step): Span => gapSpan(from.t, to.t);
    const spans = [...hiddenTop.map(gapOf), ...snowSpans(samples, this.airScale()), ...hiddenFoot.map(gapOf)];
    for (const span of spans) this.addSpan(span);
  }

  private passSpan(span: Span): void {
    const startedAt = Math.max(span.startedAt, this.passedT);
    if (span.endedAt <= startedAt) return;
    this.passedT = span.endedAt;
    this.pass({ ...span, startedAt });
  }
}
