import { curveStepAfter, line } from 'd3-shape';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, Line, Path } from 'react-native-svg';
import type { ProgressRun } from '../../db/progress';
import { useFormats } from '../../hooks/useFormats';
import { TAP_SLOP, TOUCH_SIZE, usePalette } from '../../theme';
import { Chart, DASHES, XAxis, YAxis, type Plot } from '../charts';
import { discs, dotNear, gRankDomain, paddedDomain } from './gRankPlot';

/** With more runs than this, their dots shrink so that the day's bests still stand out. */
const CROWDED_RUNS = 150;

/** A run at its place in the season. Runs are evenly spaced, since on a calendar a day's runs would share one spot. */
export type ProgressDot = ProgressRun & { x: number };

interface MarksProps {
  plot: Plot;
  dots: readonly ProgressDot[];
  lastSeasonBest: number | null;
}

const Marks = memo(
  function Marks({ plot, dots, lastSeasonBest }: MarksProps): ReactElement {
    const formats = useFormats();
    const palette = usePalette();
    const isCrowded = dots.length > CROWDED_RUNS;
    const [first, last] = [dots[0], dots[dots.length - 1]];
    const centreOf = (dot: ProgressDot): [number, number] => [plot.x(dot.x), plot.y(dot.gRank)];
    const personalBest = line().curve(curveStepAfter)([
      [plot.left, plot.y(first.personalBest)],
      ...dots.filter((dot) => dot.gRank === dot.personalBest).map(centreOf),
      [plot.right, plot.y(last.personalBest)],
    ]);
    const ticks = [...new Map([first, dots[Math.floor(last.x / 2)], last].map((dot) => [dot.dayKey, dot.x])).values()];
    return (
      <>
        <YAxis plot={plot} ticks={plot.y.ticks(4)} format={(gRank) => formats.number(gRank)} />
        <XAxis plot={plot} ticks={ticks} format={(x) => formats.shortDay(dots[x].dayKey)} />
        <Path d={discs(dots, centreOf, isCrowded ? 1.1 : 2.5)} fill={palette.inkSoft} opacity={0.75} />
        {lastSeasonBest !== null && (
          <Line
            x1={plot.left}
            x2={plot.right}
            y1={plot.y(lastSeasonBest)}
            y2={plot.y(lastSeasonBest)}
            stroke={palette.inkSoft}
            strokeWidth={2}
            strokeDasharray={DASHES}
          />
        )}
        <Path d={personalBest ?? ''} fill="none" stroke={palette.ink} strokeWidth={2} strokeLinejoin="round" />
        <Path
          d={discs(
            dots.filter((dot) => dot.isDayBest),
            centreOf,
            isCrowded ? 3.5 : 5,
          )}
          fill={palette.brandInk}
          stroke={palette.card}
        />
      </>
    );
  },
  // The plot is a new object on every selection, but changes only with the data, the width and the text size.
  (a, b) =>
    a.dots === b.dots &&
    a.lastSeasonBest === b.lastSeasonBest &&
    a.plot.right === b.plot.right &&
    a.plot.textScale === b.plot.textScale,
);

interface ProgressChartProps extends Omit<MarksProps, 'plot'> {
  selected: ProgressDot;
  /** Called with a place in the season, all through a drag. */
  onPick: (x: number) => void;
  onOpen: (dot: ProgressDot) => void;
}

export function ProgressChart({ dots, lastSeasonBest, selected, onPick, onOpen }: ProgressChartProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const palette = usePalette();
  const [first, last] = [dots[0], dots[dots.length - 1]];
  const dayBests = dots.filter((dot) => dot.isDayBest);
  const gRanks = [...dots.map((dot) => dot.gRank), last.personalBest, lastSeasonBest ?? last.personalBest];
  return (
    <Chart
      testID="progress-chart"
      summary={t('history.progress.summary', {
        count: dots.length,
        first: formats.gRank(first.gRank),
        last: formats.gRank(last.gRank),
        best: formats.gRank(last.personalBest),
      })}
      height={230}
      xDomain={paddedDomain(first.x, last.x)}
      yDomain={gRankDomain(gRanks)}
      onPick={onPick}
      onTap={(x, y, plot) => {
        // A finger on a day's best also covers the specks around it, and some of them lie nearer to its middle.
        const dayBestReach = dots.length > CROWDED_RUNS ? TOUCH_SIZE / 2 : TAP_SLOP;
        const dot = dotNear(dayBests, x, y, plot, dayBestReach) ?? dotNear(dots, x, y, plot, TOUCH_SIZE / 2);
        if (dot) onOpen(dot);
        else onPick(plot.x.invert(x));
      }}
      overlay={(plot) => (
        <>
          <Line
            x1={plot.x(selected.x)}
            x2={plot.x(selected.x)}
            y1={plot.y(selected.gRank) + 8}
            y2={plot.bottom}
            stroke={palette.muted}
          />
          <Circle
            testID="progress-ring"
            cx={plot.x(selected.x)}
            cy={plot.y(selected.gRank)}
            r={8}
            fill="none"
            stroke={palette.ink}
            strokeWidth={2}
          />
        </>
      )}
    >
      {(plot) => <Marks plot={plot} dots={dots} lastSeasonBest={lastSeasonBest} />}
    </Chart>
  );
}
