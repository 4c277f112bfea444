import { clamp } from '@ski/engine';
import type { ReactElement } from 'react';
import { G, Line, Text as SvgText } from 'react-native-svg';
import { FONT, usePalette, type Palette } from '../../theme';
import type { Plot } from './plot';

const LABEL_SIZE = 11;
/** About half the width of a character, for keeping labels inside the chart. */
const HALF_CHARACTER = 3.3;

interface ChartLabelProps {
  x: number;
  /** The middle of the text's height. */
  y: number;
  anchor?: 'start' | 'middle' | 'end';
  tone?: keyof Palette;
  isBold?: boolean;
  children: string;
}

export function ChartLabel({
  x,
  y,
  anchor = 'middle',
  tone = 'inkSoft',
  isBold,
  children,
}: ChartLabelProps): ReactElement {
  return (
    <SvgText
      x={x}
      y={y + LABEL_SIZE * 0.36}
      textAnchor={anchor}
      fontFamily={isBold ? FONT.bold : FONT.medium}
      fontSize={LABEL_SIZE}
      fill={usePalette()[tone]}
    >
      {children}
    </SvgText>
  );
}

/** The x nearest to `x` at which a centred label stays within the plot. */
export function labelXWithin(plot: Plot, x: number, label: string): number {
  const halfWidth = label.length * HALF_CHARACTER;
  return clamp(x, plot.left + halfWidth, plot.right - halfWidth);
}

interface AxisProps {
  plot: Plot;
  /** Round values by default. */
  ticks?: readonly number[];
  format: (value: number) => string;
}

/** Grid lines, labelled in the left margin. */
export function YAxis({ plot, ticks = plot.y.ticks(3), format }: AxisProps): ReactElement {
  const { outline } = usePalette();
  return (
    <>
      {ticks.map((tick) => (
        <G key={tick}>
          <Line x1={plot.left} x2={plot.right} y1={plot.y(tick)} y2={plot.y(tick)} stroke={outline} />
          <ChartLabel x={plot.left - 6} y={plot.y(tick)} anchor="end">
            {format(tick)}
          </ChartLabel>
        </G>
      ))}
    </>
  );
}

/** Labels in the bottom margin. */
export function XAxis({ plot, ticks = plot.x.ticks(4), format }: AxisProps): ReactElement {
  return (
    <>
      {ticks.map((tick) => (
        <ChartLabel key={tick} x={labelXWithin(plot, plot.x(tick), format(tick))} y={plot.bottom + 13}>
          {format(tick)}
        </ChartLabel>
      ))}
    </>
  );
}
