import { pairs } from 'd3-array';
import { scaleLinear, type ScaleLinear } from 'd3-scale';

export type Domain = readonly [number, number];

export interface Edges {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** Where a chart draws, in points from its top left corner, and the scales that lead there from the data. */
export interface Plot extends Edges {
  x: ScaleLinear<number, number>;
  y: ScaleLinear<number, number>;
  /** Of the whole chart, with its margins. */
  height: number;
  /** How much larger than usual its labels are. Whatever makes room for a label is multiplied by it. */
  textScale: number;
}

/** `height` and `margins` are those for usual text. Larger text widens the margins, and adds to the height. */
interface Frame {
  width: number;
  height: number;
  margins: Edges;
  textScale: number;
}

export function createPlot({ width, height, margins, textScale }: Frame, xDomain: Domain, yDomain: Domain): Plot {
  const [left, top] = [margins.left * textScale, margins.top * textScale];
  const right = width - margins.right * textScale;
  const bottom = top + height - margins.top - margins.bottom;
  const [x, y] = [scaleLinear(xDomain, [left, right]), scaleLinear(yDomain, [bottom, top])];
  return { left, right, top, bottom, x, y, textScale, height: bottom + margins.bottom * textScale };
}

/** A label along an axis: where its middle is, and how much of the axis it needs. */
interface AxisLabel {
  at: number;
  room: number;
}

/** Every label, or else every second, third and so on: as many as fit without touching. */
export function thinnedToFit<T extends AxisLabel>(labels: readonly T[], stride: number = 1): T[] {
  const kept = labels.filter((_, index) => index % stride === 0);
  const touches = pairs(kept).some(([a, b]) => Math.abs(b.at - a.at) < (a.room + b.room) / 2);
  return touches ? thinnedToFit(labels, stride + 1) : kept;
}

/** A domain with round ends that holds every value, and is at least `minSpan` wide so that noise does not fill it. */
export function roundDomain(values: readonly number[], minSpan: number, tickCount: number = 3): Domain {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const padding = Math.max(0, minSpan - (high - low)) / 2;
  const start = low >= 0 ? Math.max(0, low - padding) : low - padding;
  const [roundLow, roundHigh] = scaleLinear([start, Math.max(high, start + minSpan)], [0, 1])
    .nice(tickCount)
    .domain();
  return [roundLow, roundHigh];
}
