import type { DerivedDay, ScoredRun, Segment } from '@ski/engine';
import { group, max, sum } from 'd3-array';
import {
  NO_G_RANK,
  NO_G_RANK_CAUSES,
  NO_RUN_CAUSES,
  counted,
  formatBestWindow,
  formatClock,
  isoDateOf,
  elapsedText,
  formatGRank,
} from './wording';

const HEADINGS = ['Run', 'Start', 'Time', 'Distance', 'Vertical', 'Max speed', 'Turns', 'G-Rank', 'Best 8'];
const KMH_PER_MPS = 3.6;

/** The figures of one run, or the sums and bests of several. */
function figures(runs: ScoredRun[]): string[] {
  return [
    elapsedText(sum(runs, (run) => run.endedAt - run.startedAt)),
    `${(sum(runs, (run) => run.distanceM) / 1000).toFixed(2)} km`,
    `${sum(runs, (run) => run.verticalM).toFixed(0)} m`,
    `${((max(runs, (run) => run.maxSpeedMs) ?? 0) * KMH_PER_MPS).toFixed(1)} km/h`,
    String(sum(runs, (run) => run.turnCount)),
    formatGRank(max(runs, (run) => run.gRank) ?? null),
  ];
}

function runTable(runs: ScoredRun[]): string[] {
  const rows = [
    HEADINGS,
    ...runs.map((run, i) => [String(i + 1), formatClock(run.startedAt), ...figures([run]), formatBestWindow(run)]),
  ];
  if (runs.length > 1) rows.push(['All', '', ...figures(runs), '']);
  const widths = HEADINGS.map((_, column) => max(rows, (row) => row[column].length) ?? 0);
  return rows.map((row) => row.map((cell, column) => cell.padStart(widths[column])).join('  '));
}

function noGRankNotes(runs: ScoredRun[]): string[] {
  return [...group(runs, (run) => run.quality.noGRankReason)].flatMap(([reason, alike]) => {
    if (reason === null) return [];
    const numbers = `run${alike.length > 1 ? 's' : ''} ${alike.map((run) => runs.indexOf(run) + 1).join(', ')}`;
    return `${NO_G_RANK} No G-Rank${alike.length < runs.length ? ` for ${numbers}` : ''}: ${NO_G_RANK_CAUSES[reason]}.`;
  });
}

function noRunNotes(segments: Segment[]): string[] {
  const descents = segments.filter(({ isDescent }) => isDescent);
  if (descents.length === 0) {
    return ['No descent was found. For part of a descent, or a file without positions, use --single-run.'];
  }
  return [...group(descents, ({ kind }) => kind)].map(
    ([kind, alike]) => `${counted(alike.length, 'descent')} did not count: ${NO_RUN_CAUSES[kind]}.`,
  );
}

export function tableReport(file: string, { segments, runs }: DerivedDay): string {
  if (runs.length === 0) return [`${file}: no runs`, ...noRunNotes(segments), ''].join('\n');
  const dates = [...new Set(runs.map((run) => isoDateOf(run.startedAt)))].join(', ');
  const title = `${file}: ${counted(runs.length, 'run')} on ${dates} (times in UTC)`;
  const notes = noGRankNotes(runs);
  const lines = [title, '', ...runTable(runs), '', ...(notes.length > 0 ? [...notes, ''] : [])];
  return lines.map((line) => line.trimEnd()).join('\n');
}
