import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';
import { RADIUS, usePalette } from '../../theme';
import type { Plot } from '../charts';
import { useSelectedTurnIndex, type TurnSelection } from './turnSelection';

interface SelectedColumnProps {
  plot: Plot;
  selection: TurnSelection;
  /** The turn whose column runs from 0 to 1 on the x axis. */
  firstTurn?: number;
  top?: number;
}

/** Outlines the selected turn, on a chart that gives each turn one unit of x. */
export function SelectedColumn({
  plot,
  selection,
  firstTurn = 0,
  top = plot.top,
}: SelectedColumnProps): ReactElement | null {
  const { ink } = usePalette();
  const turnIndex = useSelectedTurnIndex(selection);
  if (turnIndex === null) return null;
  const [column, [start, end]] = [turnIndex - firstTurn, plot.x.domain()];
  if (column < start || column >= end) return null;
  return (
    <Rect
      testID="selected-column"
      x={plot.x(column)}
      y={top}
      width={plot.x(column + 1) - plot.x(column)}
      height={plot.bottom + 2 - top}
      rx={RADIUS.xs}
      fill="none"
      stroke={ink}
      strokeWidth={2}
    />
  );
}
