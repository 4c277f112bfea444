import { turnSignals, type ScoredRun } from '@ski/engine';
import type { RunListener } from '../analyzeSamples';
import { NO_G_RANK_CAUSES, counted, formatClock, elapsedText, formatGRank } from '../wording';
import { drawStrips } from './strip';
import { PLOT_INK, MARGIN, stack, text, toSvg, type Block } from './svg';

const LEGEND =
  'Left is up. Shaded bands are valid turns, numbered and marked L or R. Time counts from the start of the run.';

export interface FilePlot {
  addRun: RunListener;
  draw(): Block;
}

function heading(content: string, fontSize: number, fill: string = PLOT_INK.ink): Block {
  const style = { 'font-size': fontSize, 'font-weight': fill === PLOT_INK.ink ? 700 : 400, fill };
  return { height: fontSize * 2, nodes: [text(content, MARGIN, fontSize * 1.6, style)] };
}

function runHeadings(run: ScoredRun, runNumber: number): Block[] {
  const { noGRankReason, skippedTurns, motionRateHz } = run.quality;
  const cause = noGRankReason === null ? '' : ` (${NO_G_RANK_CAUSES[noGRankReason]})`;
  const facts = [
    `${formatClock(run.startedAt)} UTC`,
    elapsedText(run.endedAt - run.startedAt),
    counted(run.turnCount, 'turn'),
  ];
  if (motionRateHz !== null) {
    const { tooLong, tooShort, tooGentle } = skippedTurns;
    facts.push(`not counted: ${tooLong} too long, ${tooShort} too short, ${tooGentle} too gentle`);
    facts.push(`motion at ${motionRateHz.toFixed(0)} Hz`);
  }
  return [
    heading(`Run ${runNumber}: G-Rank ${formatGRank(run.gRank)}${cause}`, 15),
    heading(facts.join(' · '), 12, PLOT_INK.inkSoft),
  ];
}

/** Draws each run as it is found, so that its samples need not be kept. */
export function createFilePlot(file: string): FilePlot {
  const runs: Block[] = [];
  return {
    addRun(run, samples) {
      const strips = drawStrips(run, turnSignals(samples, run));
      runs.push(stack([...runHeadings(run, runs.length + 1), ...strips]));
    },
    draw: () =>
      stack([heading(file, 20), heading(runs.length > 0 ? LEGEND : 'No runs.', 12, PLOT_INK.inkSoft), ...runs]),
  };
}

export function plotToSvg(plots: FilePlot[]): string {
  return toSvg(stack([...plots.map((plot) => plot.draw()), { height: MARGIN, nodes: [] }]));
}
