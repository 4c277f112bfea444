import { overlayShape, WINDOW_TURNS, type WindowAnalysis, type WindowShape } from '@ski/engine';
import { max, range } from 'd3-array';
import { area, line } from 'd3-shape';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Path } from 'react-native-svg';

import { useTurnFormats } from '../../hooks/useTurnFormats';
import type { RunGear } from '../../i18n/turnFormats';
import { usePalette } from '../../theme';
import { Chart, DASHES, Legend, XAxis, YAxis, type LegendEntry, type Plot } from '../charts';
import { Text } from '../common';
import { SelectedColumn } from './SelectedColumn';
import type { TurnSelection } from './turnSelection';

const AXIS_STEP_G = 0.5;
const TURN_MIDDLES = range(0.5, WINDOW_TURNS);

interface NamedWindow {
  name: string;
  best: WindowAnalysis;
}

interface ShapeChartProps extends NamedWindow {
  gear: RunGear;
  other: NamedWindow | null;
  selection?: TurnSelection;
}

/** Lateral g through the best 8 turns, with another run's laid over it. */
export function ShapeChart({ gear, name, best, other, selection }: ShapeChartProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();

  const { g, side, turnNumber } = useTurnFormats(gear);
  const overlay = overlayShape(best.shape, other?.best.shape ?? []);
  const highestG = max([...best.shape, ...overlay.shape], ([, latG]) => Math.abs(latG)) || AXIS_STEP_G;
  const tickG = Math.max(1, Math.floor(highestG / AXIS_STEP_G)) * AXIS_STEP_G;
  const reachG = Math.max(highestG, tickG);
  const firstTurn = best.turns[0].index;

  const peak = g(best.averages.peakLatG);
  const legend: LegendEntry[] = [{ label: name, mark: 'line', tone: 'brand' }];
  if (other && overlay.shape.length > 0) {
    const label = overlay.isMirrored ? t('run.window.mirrored', { name: other.name }) : other.name;
    legend.push({ label, mark: 'dashed', tone: 'ink' });
  }

  function draw(plot: Plot): ReactElement {
    const x = ([progress]: WindowShape[number]): number => plot.x(progress);
    const y = ([, latG]: WindowShape[number]): number => plot.y(latG);
    return (
      <>
        <YAxis plot={plot} ticks={[-tickG, 0, tickG]} format={(latG) => g(Math.abs(latG), latG ? 1 : 0)} />
        <XAxis
          plot={plot}
          ticks={TURN_MIDDLES}
          format={(at) => turnNumber((selection ? firstTurn : 0) + Math.floor(at))}
        />
        <Path d={area(x, plot.y(0), y)(best.shape) ?? ''} fill={palette.brand} fillOpacity={0.16} />
        <Path
          d={line(x, y)(best.shape) ?? ''}
          fill="none"
          stroke={palette.brand}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        <Path
          d={line(x, y)(overlay.shape) ?? ''}
          fill="none"
          stroke={palette.ink}
          strokeWidth={1.5}
          strokeDasharray={DASHES}
        />
      </>
    );
  }

  return (
    <>
      <Chart
        summary={
          other
            ? t('run.window.shapeAgainst', { peak, other: other.name, otherPeak: g(other.best.averages.peakLatG) })
            : t('run.window.shape', { peak })
        }
        height={180}
        margins={{ left: 36 }}
        xDomain={[0, WINDOW_TURNS]}
        yDomain={[-reachG, reachG]}
        onPick={selection && ((at) => selection.select(firstTurn + Math.min(WINDOW_TURNS - 1, Math.floor(at))))}
        overlay={selection && ((plot) => <SelectedColumn plot={plot} selection={selection} firstTurn={firstTurn} />)}
      >
        {draw}
      </Chart>
      <Legend entries={legend} />
      <Text variant="caption" tone="inkSoft">
        {t('run.window.caption', { up: side('left'), down: side('right', 'sideInSentence') })}
      </Text>
    </>
  );
}
