import type { RunUpload } from '@ski/contract';
import { MIN_TURN_MS } from '@ski/engine';

/** Phones give one position a second, and the loggers of racers 25. */
const MAX_MEAN_POINTS_PER_S = 25;
/** Another version may allow shorter turns than today's. */
const SHORTEST_TURN_MS = MIN_TURN_MS / 2;
/** Motion is sampled at 50 Hz. */
const SHORTEST_TRACE_STEP_MS = 20;
/** Points, turns and the trace may reach a little past either end of the run. */
const SPAN_SLACK_MS = 5000;
/** A polyline takes at most 6 characters for each coordinate. */
const MAX_POLYLINE_CHARS_PER_POINT = 12;

/** Names the list that is longer than a run of this duration can fill, or returns null. */
export function sizeFault({ startedAt, endedAt, points, turns, bestWindowTrace, polyline }: RunUpload): string | null {
  const spanMs = endedAt - startedAt + SPAN_SLACK_MS;
  const traceStepMs = Math.max(SHORTEST_TRACE_STEP_MS, bestWindowTrace?.stepMs ?? 0);
  const lists: [name: string, length: number, limit: number][] = [
    ['points', points.length, (MAX_MEAN_POINTS_PER_S * spanMs) / 1000],
    ['turns', turns.length, spanMs / SHORTEST_TURN_MS],
    ['bestWindowTrace', bestWindowTrace?.latG.length ?? 0, spanMs / traceStepMs],
    ['polyline', polyline.length, MAX_POLYLINE_CHARS_PER_POINT * points.length],
  ];
  const [name] = lists.find(([, length, limit]) => length > limit) ?? [];
  return name ? `${name} is longer than this run can fill.` : null;
}
