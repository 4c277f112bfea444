import { clamp } from '@ski/engine';
import type { ReactElement } from 'react';
import { G, Line, Text as SvgText } from 'react-native-svg';
import { FONT, usePalette, type Palette } from '../../theme';
import { thinnedToFit, type Plot } from './plot';

const LABEL_SIZE = 11;
/** About the width of a character, for keeping labels apart and inside the chart. */
const CHARACTER_WIDTH = 6.6;
const LABEL_GAP = 4;
const LINE_HEIGHT = 16;

interface ChartLabelProps {
  plot: Plot;
  x: number;
  /** The middle of the text's height. */
  y: number;
  anchor?: 'start' | 'middle' | 'end';
  tone?: keyof Palette;
  isBold?: boolean;
  children: string;
}

export function ChartLabel({
  plot,
  x,
  y,
  anchor = 'middle',
  tone = 'inkSoft',
  isBold,
  children,
}: ChartLabelProps): ReactElement {
  const fontSize = LABEL_SIZE * plot.textScale;
  return (
    <SvgText
      x={x}
      y={y + fontSize * 0.36}
      textAnchor={anchor}
      fontFamily={isBold ? FONT.bold : FONT.medium}
      fontSize={fontSize}
      fill={usePalette()[tone]}
    >
      {children}
    </SvgText>
  );
}

function labelWidth(plot: Plot, label: string): number {
  return label.length * CHARACTER_WIDTH * plot.textScale;
}

/** The y of a label in the bottom margin. */
export function labelYUnder(plot: Plot): number {
  return plot.bottom + 13 * plot.textScale;
}

/** The x nearest to `x` at which a centred label stays within the plot. */
export function labelXWithin(plot: Plot, x: number, label: string): number {
  const halfWidth = labelWidth(plot, label) / 2;
  return clamp(x, plot.left + halfWidth, plot.right - halfWidth);
}

interface AxisProps {
  plot: Plot;
  /** Round values by default. Some are left out where their labels would touch. */
  ticks?: readonly number[];
  format: (value: number) => string;
}

/** Grid lines, labelled in the left margin. */
export function YAxis({ plot, ticks = plot.y.ticks(3), format }: AxisProps): ReactElement {
  const { outline } = usePalette();
  const labels = ticks.map((tick) => ({ tick, at: plot.y(tick), room: LINE_HEIGHT * plot.textScale }));
  return (
    <>
      {thinnedToFit(labels).map(({ tick, at }) => (
        <G key={tick}>
          <Line x1={plot.left} x2={plot.right} y1={at} y2={at} stroke={outline} />
          <ChartLabel plot={plot} x={plot.left - 6} y={at} anchor="end">
            {format(tick)}
          </ChartLabel>
        </G>
      ))}
    </>
  );
}

/** Labels in the bottom margin. */
export function XAxis({ plot, ticks = plot.x.ticks(4), format }: AxisProps): ReactElement {
  const labels = ticks.map((tick) => {
    const text = format(tick);
    return { tick, text, at: labelXWithin(plot, plot.x(tick), text), room: labelWidth(plot, text) + LABEL_GAP };
  });
  return (
    <>
      {thinnedToFit(labels).map(({ tick, text, at }) => (
        <ChartLabel key={tick} plot={plot} x={at} y={labelYUnder(plot)}>
          {text}
        </ChartLabel>
      ))}
    </>
  );
}
