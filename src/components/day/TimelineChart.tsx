import type { OutlinePoint, TimeSpan } from '@ski/engine';
import { least } from 'd3-array';
import { scaleUtc } from 'd3-scale';
import { area, line } from 'd3-shape';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Line, Path, Rect } from 'react-native-svg';
import type { DayRun } from '../../db/days';
import type { StoredSegment } from '../../db/schema';
import { overlaps, spanning } from '../../db/timeSpans';
import { useFormats } from '../../hooks/useFormats';
import type { WholeDay } from '../../hooks/useWholeDay';
import { UNIT_SIZES } from '../../i18n/formats';
import { useSettings } from '../../stores/settings';
import { usePalette } from '../../theme';
import { MAP_INK, runColor } from '../../theme/mapColors';
import { Chart, ChartLabel, labelXWithin, XAxis, YAxis } from '../charts';
import { roundDomain, type Plot } from '../charts/plot';
import { marksToLabel } from './scoreLabels';

const MINUTE_MS = 60_000;
/** Keeps the noise of a level day from filling the chart. */
const MIN_HEIGHT_SPAN = 30;
/** The axis ends at a fine step, so that the day fills the chart. */
const DOMAIN_STEPS = 12;
/** In points: "88.8" with some air, and the height of the row of scores. */
const SCORE_LABEL = { width: 29, height: 20 };

interface TimelineChartProps {
  day: WholeDay;
  height: number;
  selectedId?: string;
  onSelect?: (runId: string) => void;
  /** Whether a sideways drag selects too. */
  followsDrag?: boolean;
}

function middleOf({ startedAt, endedAt }: TimeSpan): number {
  return (startedAt + endedAt) / 2;
}

/** Altitude against the time of day: runs in their colours under their G-Rank, with lifts and rests between. */
export function TimelineChart(props: TimelineChartProps): ReactElement | null {
  const { day, height, selectedId, onSelect, followsDrag } = props;
  const { t } = useTranslation();
  const formats = useFormats();
  const palette = usePalette();
  const unitM = UNIT_SIZES[useSettings((settings) => settings.units)].vertical;
  const { segments, utcOffsetMin, timeSpent } = day.timeline;
  const drawn = segments.filter(({ kind, outline }) => kind !== 'gap' && outline.length > 1);
  if (drawn.length === 0) return null;

  const { startedAt, endedAt } = spanning(segments);
  const timeOfDay = (time: number): string => formats.timeOfDay(time, utcOffsetMin);
  const offsetMs = (utcOffsetMin ?? 0) * MINUTE_MS;
  const roundTimes = scaleUtc([startedAt + offsetMs, endedAt + offsetMs], [0, 1]).ticks(4);
  const ticks = roundTimes.map((tick) => tick.getTime() - offsetMs).filter((tick) => tick % MINUTE_MS === 0);
  const selected = day.runs.find(({ id }) => id === selectedId);

  function selectAt(time: number): void {
    const nearest = least(day.runs, (run) => Math.max(run.startedAt - time, time - run.endedAt));
    if (nearest) onSelect?.(nearest.id);
  }

  function drawSegment(segment: StoredSegment, plot: Plot): ReactElement {
    const x = (point: OutlinePoint): number => plot.x(point.t);
    const y = (point: OutlinePoint): number => plot.y(point.altM / unitM);
    const key = `${segment.sessionId} ${segment.startedAt}`;
    const run = segment.kind === 'run' && day.runs.find((each) => overlaps(each, segment));
    if (run || segment.kind === 'practice') {
      const slope = area(x, plot.bottom, y).digits(1)(segment.outline) ?? '';
      const fill = run ? runColor(run.numberInDay) : palette.muted;
      return <Path key={key} d={slope} fill={fill} stroke={MAP_INK.casing} strokeWidth={0.4} />;
    }
    const path = line(x, y).digits(1)(segment.outline) ?? '';
    const dashes = segment.kind === 'rest' ? undefined : [2, 2];
    return <Path key={key} d={path} fill="none" stroke={palette.inkSoft} strokeWidth={1.2} strokeDasharray={dashes} />;
  }

  function drawScores(runs: readonly DayRun[], plot: Plot): ReactElement[] {
    const marks = runs.flatMap(({ id, gRank, ...run }) => {
      const text = formats.gRank(gRank);
      return gRank === null ? [] : [{ id, gRank, text, x: labelXWithin(plot, plot.x(middleOf(run)), text) }];
    });
    return marksToLabel(marks, SCORE_LABEL.width * plot.textScale, selectedId).map(({ id, x, text }) => (
      <ChartLabel key={id} {...{ plot, x }} y={plot.top / 2} tone={id === day.bestRun?.id ? 'brandInk' : 'ink'} isBold>
        {text}
      </ChartLabel>
    ));
  }

  return (
    <Chart
      testID="day-timeline"
      summary={t('day.timeline.summary', {
        from: timeOfDay(startedAt),
        to: timeOfDay(endedAt),
        runs: t('common.runCount', { count: day.runs.length }),
        lifts: t('day.timeline.liftCount', { count: timeSpent.liftCount }),
      })}
      height={height}
      margins={{ left: unitM < 1 ? 44 : 38, top: day.bestRun ? SCORE_LABEL.height : 8 }}
      xDomain={[startedAt, endedAt]}
      yDomain={roundDomain(
        drawn.flatMap(({ outline }) => outline.map(({ altM }) => altM / unitM)),
        MIN_HEIGHT_SPAN,
        DOMAIN_STEPS,
      )}
      onTap={(x, _y, plot) => selectAt(plot.x.invert(x))}
      onPick={followsDrag ? selectAt : undefined}
      overlay={(plot) => (
        <>
          {selected && (
            <Rect
              x={plot.x(selected.startedAt) - 1.5}
              width={plot.x(selected.endedAt) - plot.x(selected.startedAt) + 3}
              y={plot.top}
              height={plot.bottom - plot.top}
              rx={2}
              fill="none"
              stroke={palette.ink}
              strokeWidth={2}
            />
          )}
          {drawScores(day.runs, plot)}
        </>
      )}
    >
      {(plot) => (
        <>
          <YAxis plot={plot} format={(altitude) => formats.number(altitude)} />
          <XAxis plot={plot} ticks={ticks} format={timeOfDay} />
          {drawn.map((segment) => drawSegment(segment, plot))}
          <Line x1={plot.left} x2={plot.right} y1={plot.bottom} y2={plot.bottom} stroke={palette.outline} />
        </>
      )}
    </Chart>
  );
}
