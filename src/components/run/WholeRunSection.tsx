import { curveMonotoneX, line } from 'd3-shape';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, Line, Path } from 'react-native-svg';
import { useFormats } from '../../hooks/useFormats';
import { usePalette } from '../../theme';
import { Chart, DASHES, Legend, roundDomain, XAxis, YAxis, type Plot } from '../charts';
import { Card, StatGrid, Text } from '../common';
import type { WindowViewProps } from './types';
import { turnRangeOf } from './windowRange';

const MIN_SPAN_POINTS = 10;

function WindowValuesChart({ best }: WindowViewProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { number, gRank } = useFormats();
  const { windowValues, medianScore } = best.wholeRun;
  const { first } = turnRangeOf(best);
  const bestValue = windowValues[first - 1];

  function draw(plot: Plot): ReactElement {
    const curve = line<number>((_, start) => plot.x(start + 1), plot.y).curve(curveMonotoneX);
    const medianY = plot.y(medianScore);
    return (
      <>
        <YAxis plot={plot} format={number} />
        <XAxis plot={plot} ticks={plot.x.ticks(5).filter(Number.isInteger)} format={number} />
        <Line
          x1={plot.left}
          x2={plot.right}
          y1={medianY}
          y2={medianY}
          stroke={palette.inkSoft}
          strokeWidth={1.5}
          strokeDasharray={DASHES}
        />
        <Path d={curve(windowValues) ?? ''} fill="none" stroke={palette.ink} strokeWidth={2} strokeLinejoin="round" />
        <Circle
          cx={plot.x(first)}
          cy={plot.y(bestValue)}
          r={7}
          fill={palette.brand}
          stroke={palette.card}
          strokeWidth={2}
        />
      </>
    );
  }

  return (
    <>
      <Chart
        summary={t('run.wholeRun.summary', { low: gRank(Math.min(...windowValues)), high: gRank(bestValue), first })}
        height={140}
        margins={{ right: 8 }}
        xDomain={[1, windowValues.length]}
        yDomain={roundDomain([...windowValues, medianScore], MIN_SPAN_POINTS)}
      >
        {draw}
      </Chart>
      <Legend
        entries={[
          { label: t('run.wholeRun.windows'), mark: 'line', tone: 'ink' },
          { label: t('run.best8'), mark: 'dot', tone: 'brand' },
          { label: t('run.wholeRun.median'), mark: 'dashed', tone: 'inkSoft' },
        ]}
      />
    </>
  );
}

/** The best 8 against the rest of the run. */
export function WholeRunSection(view: WindowViewProps): ReactElement {
  const { t } = useTranslation();
  const { number } = useFormats();
  const { wholeRun } = view.best;
  return (
    <Card>
      {wholeRun.windowValues.length > 1 && <WindowValuesChart {...view} />}
      <StatGrid
        columns={2}
        stats={[
          { label: t('run.wholeRun.median'), value: number(wholeRun.medianScore, 1) },
          { label: t('run.wholeRun.rate'), value: number(wholeRun.turnsPerMinute) },
          { label: t('run.wholeRun.firstThird'), value: number(wholeRun.topThirdScore, 1) },
          { label: t('run.wholeRun.lastThird'), value: number(wholeRun.bottomThirdScore, 1) },
        ]}
      />
      <Text variant="caption" tone="inkSoft">
        {t('run.wholeRun.thirds')}
      </Text>
    </Card>
  );
}
