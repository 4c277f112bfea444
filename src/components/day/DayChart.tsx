import { line } from 'd3-shape';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, G, Path } from 'react-native-svg';
import type { DayRun } from '../../db/days';
import { useFormats } from '../../hooks/useFormats';
import { TOUCH_SIZE, useChartTextScale, usePalette } from '../../theme';
import { MAP_INK, runColor } from '../../theme/mapColors';
import { Chart, ChartLabel, labelXWithin, XAxis, YAxis } from '../charts';
import { Card, Section } from '../common';
import { dotNear, G_RANK_MARGINS, gRankDomain, paddedDomain } from './gRankPlot';

/** More dots than this have no room for their numbers. */
const MAX_NUMBERED_DOTS = 16;

interface DayChartProps {
  runs: readonly DayRun[];
  bestRun: DayRun;
  onOpenRun: (runId: string) => void;
}

/** G-Rank against the time of day. It takes two scored runs to show anything. */
export function DayChart({ runs, bestRun, onOpenRun }: DayChartProps): ReactElement | null {
  const { t } = useTranslation();
  const formats = useFormats();
  const palette = usePalette();
  const textScale = useChartTextScale();
  const dots = runs.flatMap(({ id, numberInDay, startedAt, gRank }) =>
    gRank === null ? [] : [{ id, numberInDay, x: startedAt, gRank }],
  );
  if (dots.length < 2) return null;

  const [first, last] = [dots[0], dots[dots.length - 1]];
  const best = formats.gRank(bestRun.gRank);
  const isNumbered = dots.length <= MAX_NUMBERED_DOTS / textScale;
  const radius = isNumbered ? 9 * textScale : 4.5;
  return (
    <Section title={t('day.chart.title')}>
      <Card>
        <Chart
          testID="day-chart"
          summary={t('day.chart.summary', {
            first: formats.gRank(first.gRank),
            last: formats.gRank(last.gRank),
            best,
            time: formats.timeOfDay(bestRun.startedAt),
          })}
          height={170}
          margins={G_RANK_MARGINS}
          xDomain={paddedDomain(first.x, last.x)}
          yDomain={gRankDomain(dots.map((dot) => dot.gRank))}
          onTap={(x, y, plot) => {
            const dot = dotNear(dots, x, y, plot, TOUCH_SIZE / 2);
            if (dot) onOpenRun(dot.id);
          }}
        >
          {(plot) => (
            <>
              <YAxis plot={plot} ticks={plot.y.ticks(4)} format={(gRank) => formats.number(gRank)} />
              <XAxis plot={plot} ticks={[first.x, last.x]} format={formats.timeOfDay} />
              <Path
                d={line()(dots.map((dot) => [plot.x(dot.x), plot.y(dot.gRank)])) ?? ''}
                fill="none"
                stroke={palette.inkSoft}
                strokeWidth={1.5}
              />
              {dots.map(({ id, numberInDay, x, gRank }) => (
                <G key={id}>
                  <Circle
                    cx={plot.x(x)}
                    cy={plot.y(gRank)}
                    r={radius}
                    fill={runColor(numberInDay)}
                    stroke={MAP_INK.casing}
                    strokeWidth={1.5}
                  />
                  {isNumbered && (
                    <ChartLabel plot={plot} x={plot.x(x)} y={plot.y(gRank)} tone="onBrand" isBold>
                      {formats.number(numberInDay)}
                    </ChartLabel>
                  )}
                  {id === bestRun.id && (
                    <ChartLabel
                      plot={plot}
                      x={labelXWithin(plot, plot.x(x), best)}
                      y={plot.y(gRank) - radius - 8 * textScale}
                      tone="ink"
                      isBold
                    >
                      {best}
                    </ChartLabel>
                  )}
                </G>
              ))}
            </>
          )}
        </Chart>
      </Card>
    </Section>
  );
}
