import type { Sides } from '@ski/engine';
import { max } from 'd3-array';
import { area, curveMonotoneX, line } from 'd3-shape';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Path } from 'react-native-svg';
import { useTurnFormats } from '../../hooks/useTurnFormats';
import type { RunGear } from '../../i18n/turnFormats';
import { usePalette } from '../../theme';
import { Chart, DASHES, Legend, XAxis, YAxis, type LegendEntry, type Plot } from '../charts';
import { Text } from '../common';

const PLACES = ['start', 'middle', 'end'] as const;

/** The turn that the rider's own are held against. */
export interface BestCurve {
  name: string;
  loadCurveG: number[];
}

interface TypicalTurnChartProps {
  gear: RunGear;
  sides: Sides;
  best: BestCurve | null;
}

/** The load through a typical turn: the left as a line over the right as an area, against the rider's best. */
export function TypicalTurnChart({ gear, sides, best }: TypicalTurnChartProps): ReactElement | null {
  const { t } = useTranslation();
  const palette = usePalette();
  const { g, side } = useTurnFormats(gear);
  const [leftG, rightG, bestG] = [sides.left, sides.right, best].map((turn) => turn?.loadCurveG ?? []);
  if (leftG.length + rightG.length === 0) return null;

  const legend: LegendEntry[] = [
    { label: side('left'), mark: 'line', tone: 'ink' },
    { label: side('right'), mark: 'area', tone: 'muted' },
  ];
  if (best) legend.push({ label: best.name, mark: 'dashed', tone: 'brand' });

  function draw(plot: Plot): ReactElement {
    const x = (_: number, step: number, curve: number[]): number =>
      plot.x(((PLACES.length - 1) * step) / (curve.length - 1));
    const curve = line(x, plot.y).curve(curveMonotoneX);
    return (
      <>
        <YAxis plot={plot} format={(loadG) => g(loadG, 1)} />
        <XAxis plot={plot} ticks={[...PLACES.keys()]} format={(place) => t(`run.typical.${PLACES[place]}`)} />
        <Path
          d={area(x, plot.bottom, plot.y).curve(curveMonotoneX)(rightG) ?? ''}
          fill={palette.muted}
          fillOpacity={0.8}
        />
        <Path d={curve(leftG) ?? ''} fill="none" stroke={palette.ink} strokeWidth={3} />
        <Path d={curve(bestG) ?? ''} fill="none" stroke={palette.brand} strokeWidth={2.5} strokeDasharray={DASHES} />
      </>
    );
  }

  const peaks = [leftG, rightG, bestG].map((curveG) => max(curveG) ?? 0);
  return (
    <>
      <Text variant="caption" tone="inkSoft">
        {t('run.typical.caption')}
      </Text>
      <Chart
        testID="typical-turn"
        summary={t('run.typical.summary', {
          peaks: legend.map(({ label }, place) => `${label} ${g(peaks[place])}`).join(', '),
        })}
        height={170}
        margins={{ left: 36 }}
        xDomain={[0, PLACES.length - 1]}
        yDomain={[0, 1.05 * Math.max(...peaks)]}
      >
        {draw}
      </Chart>
      <Legend entries={legend} />
    </>
  );
}
