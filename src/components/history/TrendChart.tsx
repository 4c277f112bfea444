import type { TypicalDay } from '@ski/engine';
import { line } from 'd3-shape';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Path } from 'react-native-svg';
import { useFormats } from '../../hooks/useFormats';
import { usePalette } from '../../theme';
import { Chart, roundDomain, XAxis, YAxis, type Plot } from '../charts';
import { discs, paddedDomain } from './gRankPlot';

/** The chart spans at least this share of the values' size, so that noise does not fill it. */
const MIN_SPAN_SHARE = 0.2;

interface TrendChartProps {
  /** At least one. */
  days: readonly TypicalDay[];
  format: (value: number) => string;
}

/** One value a day, with the days evenly spaced. */
export function TrendChart({ days, format }: TrendChartProps): ReactElement {
  const { t } = useTranslation();
  const { shortDay } = useFormats();
  const palette = usePalette();
  const values = days.map((day) => day.value);
  const last = days.length - 1;

  function draw(plot: Plot): ReactElement {
    const path = line<number>((_, place) => plot.x(place), plot.y)(values);
    const ticks = [...new Set([0, Math.floor(last / 2), last])];
    return (
      <>
        <YAxis plot={plot} format={format} />
        <XAxis plot={plot} ticks={ticks} format={(place) => shortDay(days[place].dayKey)} />
        <Path d={path ?? ''} fill="none" stroke={palette.ink} strokeWidth={2} strokeLinejoin="round" />
        <Path d={discs(values, (value, place) => [plot.x(place), plot.y(value)], 3)} fill={palette.ink} />
      </>
    );
  }

  return (
    <Chart
      testID="trend-chart"
      summary={t('coach.trends.summary', { first: format(values[0]), last: format(values[last]) })}
      height={140}
      margins={{ left: 38 }}
      xDomain={paddedDomain(0, last)}
      yDomain={roundDomain(values, MIN_SPAN_SHARE * Math.max(...values.map(Math.abs)))}
    >
      {draw}
    </Chart>
  );
}
