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
}

export function createPlot(width: number, height: number, margins: Edges, xDomain: Domain, yDomain: Domain): Plot {
  const { left, top } = margins;
  const right = width - margins.right;
  const bottom = height - margins.bottom;
  return { left, right, top, bottom, x: scaleLinear(xDomain, [left, right]), y: scaleLinear(yDomain, [bottom, top]) };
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
