import type { Turn } from '@ski/engine';
import { extent } from 'd3-array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Line, Path, Rect } from 'react-native-svg';
import { useFormats } from '../../hooks/useFormats';
import { TOUCH_SIZE, usePalette } from '../../theme';
import { Chart, type Plot } from '../charts';
import { useSelectedTurnIndex, useStripStart, type TurnSelection } from './turnSelection';
import type { RunViewProps } from './types';

const MARGINS = { left: 3, right: 3, top: 6, bottom: 6 };
/** Narrower bars are drawn touching, as one outline. */
const MIN_SPACED_WIDTH = 3;

function barsPath(plot: Plot, turns: readonly Turn[]): string {
  const slot = plot.x(1) - plot.x(0);
  const width = slot < MIN_SPACED_WIDTH ? slot : slot - 1;
  return turns
    .map(
      ({ index, score }) =>
        `M${plot.x(index + 0.5) - width / 2} ${plot.bottom}V${plot.y(score)}h${width}V${plot.bottom}Z`,
    )
    .join('');
}

function StripFrame({ plot, selection }: { plot: Plot; selection: TurnSelection }): ReactElement {
  const palette = usePalette();
  const start = useStripStart(selection);
  const turnIndex = useSelectedTurnIndex(selection);
  const x = turnIndex === null ? null : plot.x(turnIndex + 0.5);
  return (
    <>
      <Rect
        x={plot.x(start) - 1}
        y={plot.top - 3}
        width={plot.x(start + selection.stripTurns) - plot.x(start) + 2}
        height={plot.bottom - plot.top + 6}
        rx={4}
        fill="none"
        stroke={palette.inkSoft}
        strokeWidth={1.5}
      />
      {x !== null && <Line x1={x} x2={x} y1={plot.top - 3} y2={plot.bottom + 3} stroke={palette.ink} strokeWidth={2} />}
    </>
  );
}

/** Every turn of a long run at a glance, with a frame around those that the strip shows. */
export function TurnOverview({ run: { turns }, analysis, selection }: RunViewProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { number } = useFormats();
  const [low = 0, high = 0] = extent(turns, (turn) => turn.score);
  return (
    <Chart
      testID="turn-overview"
      summary={t('run.turns.overview', { count: turns.length, low: number(low), high: number(high) })}
      height={TOUCH_SIZE}
      margins={MARGINS}
      xDomain={[0, turns.length]}
      yDomain={[0, high || 1]}
      onPick={(x) => selection.select(Math.floor(x))}
      overlay={(plot) => <StripFrame plot={plot} selection={selection} />}
    >
      {(plot) => (
        <>
          <Path d={barsPath(plot, turns)} fill={palette.muted} />
          <Path d={barsPath(plot, analysis.window?.turns ?? [])} fill={palette.brand} />
        </>
      )}
    </Chart>
  );
}
