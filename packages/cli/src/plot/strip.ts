import { bestWindowTurns, type ScoredRun, type Turn, type TurnSignals } from '@ski/engine';
import { max, range } from 'd3-array';
import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import { elapsedText, formatGRank } from '../wording';
import { PLOT_INK, MARGIN, PAGE_WIDTH, element, text, type Block, type SvgNode } from './svg';

/** A run is wrapped into strips of this length, so that the shortest turn stays wide enough for its label. */
const STRIP_MS = 45_000;
const TICK_MS = 5000;
const LEFT = 144;
const RIGHT = PAGE_WIDTH - MARGIN;
const TOP = 22;
const BOTTOM = 280;
const CENTRED = { 'text-anchor': 'middle' };

type Scale = ScaleLinear<number, number>;

interface Lane {
  name: string;
  unit: string;
  y: Scale;
  ticks: number[];
}

const SCORE: Lane = { name: 'Score', unit: '', y: scaleLinear([0, 100], [BOTTOM, 246]), ticks: [0] };

/** Spans at least 1.5 ticks either way, so that a gentle run looks gentle, and more where the run needs it. */
function signalLane(name: string, unit: string, tick: number, values: number[], yRange: number[]): Lane {
  const limit = Math.max(1.5 * tick, max(values, Math.abs) ?? 0);
  const shownTick = tick * Math.max(1, Math.round(limit / tick / 2));
  return { name, unit, y: scaleLinear([-limit, limit], yRange), ticks: [-shownTick, 0, shownTick] };
}

function drawLane({ name, unit, y, ticks }: Lane, endX: number): SvgNode[] {
  const [bottom, top] = y.range();
  return [
    text(name, MARGIN, (top + bottom) / 2 + 4, { fill: PLOT_INK.ink }),
    ...ticks.flatMap((tick) => [
      element('line', { x1: LEFT, x2: endX, y1: y(tick), y2: y(tick), stroke: PLOT_INK.grid }),
      text(tick === 0 ? '0' : `${tick} ${unit}`, LEFT - 6, y(tick) + 4, { 'text-anchor': 'end' }),
    ]),
  ];
}

function drawSignal(signal: TurnSignals, values: number[], x: Scale, y: Scale, stroke: string): SvgNode[] {
  const [fromT, toT] = x.domain();
  const points = values
    .map((value, i): [number, number] => [signal.startT + i * signal.stepMs, value])
    .filter(([t]) => t >= fromT && t <= toT);
  const d = line(
    ([t]) => x(t),
    ([, value]) => y(value),
  )
    .defined(([, value]) => Number.isFinite(value))
    .digits(1)(points);
  return d ? [element('path', { d, fill: 'none', stroke, 'stroke-width': 1.4, 'stroke-linejoin': 'round' })] : [];
}

function drawTurn(turn: Turn, isBest: boolean, x: Scale): SvgNode[] {
  const span = { x: x(turn.startT) + 0.5, width: Math.max(0, x(turn.endT) - x(turn.startT) - 1) };
  const barY = SCORE.y(turn.score);
  const shapes = [
    element('rect', { ...span, y: TOP, height: BOTTOM - TOP, fill: PLOT_INK[turn.direction] }),
    element('rect', { ...span, y: barY, height: BOTTOM - barY, fill: isBest ? PLOT_INK.best : PLOT_INK.score }),
  ];
  // A turn that is split between two strips is labelled in the one that holds its middle.
  const [fromT, toT] = x.domain();
  const middleT = (turn.startT + turn.endT) / 2;
  if (middleT < fromT || middleT >= toT) return shapes;
  const middleX = span.x + span.width / 2;
  const style = { ...CENTRED, 'font-size': 10, fill: PLOT_INK.ink };
  return [
    ...shapes,
    text(`${turn.index + 1}${turn.direction === 'left' ? 'L' : 'R'}`, middleX, TOP + 13, style),
    text(turn.score.toFixed(0), middleX, barY - 3, style),
  ];
}

function drawBestWindow(best: Turn[], gRank: number | null, x: Scale): SvgNode[] {
  if (best.length === 0) return [];
  const [startX, endX] = [x(best[0].startT), x(best[best.length - 1].endT)];
  const frame = { x: startX, y: TOP, width: endX - startX, height: BOTTOM - TOP };
  const isNearEnd = startX > (LEFT + RIGHT) / 2;
  return [
    element('rect', { ...frame, fill: 'none', stroke: PLOT_INK.best, 'stroke-width': 2 }),
    text(`Best 8: G-Rank ${formatGRank(gRank)}`, isNearEnd ? endX : startX, TOP - 6, {
      fill: PLOT_INK.bestInk,
      'font-weight': 700,
      'text-anchor': isNearEnd ? 'end' : 'start',
    }),
  ];
}

/** The part of a run from `fromT` on: its turns, with the signals over them and the scores below. */
function drawStrip(run: ScoredRun, signals: TurnSignals[], [lateral, heading]: Lane[], fromT: number): Block {
  const toT = fromT + STRIP_MS;
  const x = scaleLinear([fromT, toT], [LEFT, RIGHT]).clamp(true);
  const turns = run.turns.filter((turn) => turn.endT > fromT && turn.startT < toT);
  const best = bestWindowTurns(run.turns, run.bestWindowStartTurn).filter((turn) => turns.includes(turn));
  const nodes = [
    ...turns.flatMap((turn) => drawTurn(turn, best.includes(turn), x)),
    ...[lateral, heading, SCORE].flatMap((lane) => drawLane(lane, x(run.endedAt))),
    ...signals.flatMap((signal) => [
      ...drawSignal(signal, signal.latG, x, lateral.y, PLOT_INK.ink),
      ...drawSignal(signal, signal.headingRateDegS, x, heading.y, PLOT_INK.headingRate),
    ]),
    ...drawBestWindow(best, run.gRank, x),
    ...range(fromT, Math.min(toT, run.endedAt) + 1, TICK_MS).map((t) =>
      text(elapsedText(t - run.startedAt), x(t), BOTTOM + 15, CENTRED),
    ),
  ];
  return { height: BOTTOM + 28, nodes };
}

export function drawStrips(run: ScoredRun, signals: TurnSignals[]): Block[] {
  if (signals.length === 0) return [];
  const latG = signals.flatMap((signal) => signal.latG);
  const headingRateDegS = signals.flatMap((signal) => signal.headingRateDegS);
  const lanes = [
    signalLane('Lateral', 'g', 1, latG, [144, 40]),
    signalLane('Heading rate', '°/s', 100, headingRateDegS, [228, 148]),
  ];
  return range(run.startedAt, run.endedAt, STRIP_MS).map((fromT) => drawStrip(run, signals, lanes, fromT));
}
