import { clamp, WINDOW_TURNS, type Turn } from '@ski/engine';
import { range } from 'd3-array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { G, Rect } from 'react-native-svg';
import { useFormats } from '../../hooks/useFormats';
import { useTurnFormats } from '../../hooks/useTurnFormats';
import { RADIUS, usePalette } from '../../theme';
import { Chart, ChartLabel, DASHES, labelYUnder, type Plot } from '../charts';
import { SelectedColumn } from './SelectedColumn';
import { useStripStart } from './turnSelection';
import type { RunViewProps } from './types';

/** The top margin holds the figure over a bar of 100. */
const MARGINS = { left: 1, right: 1, top: 20, bottom: 22 };
const BAR_INSET = 2;
const LETTER_ROOM = 18;
/** The points of width that a digit of a turn's number needs. */
const DIGIT_ROOM = 8;

function barOf(plot: Plot, turnIndex: number, score: number): Record<'x' | 'y' | 'width' | 'height' | 'rx', number> {
  const height = Math.max(2, plot.bottom - plot.y(score));
  const width = plot.x(turnIndex + 1) - plot.x(turnIndex) - 2 * BAR_INSET;
  return { x: plot.x(turnIndex) + BAR_INSET, y: plot.bottom - height, width, height, rx: 4 };
}

/** A bar for each of a few turns, around the best 8 or the selected one. */
export function TurnStrip({ run, analysis, selection }: RunViewProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { number } = useFormats();
  const { side, turnNumber } = useTurnFormats(run);
  const start = useStripStart(selection);
  const turns = run.turns.slice(start, start + selection.stripTurns);
  const end = start + Math.max(turns.length, WINDOW_TURNS);
  const lastIndex = start + turns.length - 1;
  const shownBest = turns.filter((turn) => analysis.window?.turns.includes(turn));

  function drawTurn(plot: Plot, turn: Turn): ReactElement {
    const isBest = shownBest.includes(turn);
    const bar = barOf(plot, turn.index, turn.score);
    const x = plot.x(turn.index + 0.5);
    const hasRoom = bar.width + 2 * BAR_INSET >= DIGIT_ROOM * plot.textScale * turnNumber(lastIndex).length;
    // Long numbers go under every other bar, and not under the last, where they would be cut off.
    const isNumbered = hasRoom || ((turn.index - start) % 2 === 1 && turn.index < lastIndex);
    const ink = { tone: isBest ? 'ink' : 'inkSoft', isBold: isBest } as const;
    return (
      <G key={turn.index - start}>
        <Rect
          {...bar}
          fill={isBest ? palette.brand : palette.muted}
          testID={`${isBest ? 'best' : 'other'}-turn-bar-${turn.index + 1}`}
        />
        <ChartLabel plot={plot} x={x} y={bar.y - 9 * plot.textScale} {...ink}>
          {number(turn.score)}
        </ChartLabel>
        {bar.height >= LETTER_ROOM * plot.textScale && (
          <ChartLabel
            plot={plot}
            x={x}
            y={plot.bottom - 10 * plot.textScale}
            tone={isBest ? 'onBrand' : 'ink'}
            isBold={isBest}
          >
            {side(turn.direction, 'sideLetter')}
          </ChartLabel>
        )}
        {isNumbered && (
          <ChartLabel plot={plot} x={x} y={labelYUnder(plot)} {...ink}>
            {turnNumber(turn.index)}
          </ChartLabel>
        )}
      </G>
    );
  }

  return (
    <Chart
      testID="turn-chart"
      summary={t('run.turns.summary', {
        first: turnNumber(start),
        last: turnNumber(lastIndex),
        scores: turns.map((turn) => number(turn.score)).join(', '),
      })}
      height={140}
      margins={MARGINS}
      xDomain={[start, end]}
      yDomain={[0, 100]}
      onPick={(x) => selection.select(clamp(Math.floor(x), start, lastIndex))}
      overlay={(plot) => <SelectedColumn plot={plot} selection={selection} top={1} />}
    >
      {(plot) => (
        <>
          {shownBest.length > 0 && (
            <Rect
              x={plot.x(shownBest[0].index)}
              y={0}
              width={plot.x(shownBest.length) - plot.x(0)}
              height={plot.height}
              rx={RADIUS.xs}
              fill={palette.brandTint}
            />
          )}
          {turns.map((turn) => drawTurn(plot, turn))}
          {range(lastIndex + 1, end).map((missing) => (
            <Rect
              key={missing}
              {...barOf(plot, missing, 50)}
              fill="none"
              stroke={palette.inkSoft}
              strokeDasharray={DASHES}
            />
          ))}
        </>
      )}
    </Chart>
  );
}
