import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { useChartTextScale } from '../../theme';
import { PickSurface } from './PickSurface';
import { createPlot, type Domain, type Edges, type Plot } from './plot';

/** Room for `YAxis` and `XAxis`. */
const AXIS_MARGINS: Edges = { left: 30, right: 4, top: 10, bottom: 22 };

interface ChartProps {
  /** What the chart shows, in a sentence for screen readers. */
  summary: string;
  height: number;
  xDomain: Domain;
  yDomain: Domain;
  margins?: Partial<Edges>;
  children: (plot: Plot) => ReactNode;
  /** Drawn in a layer of its own, so that a marker can move without the chart being painted again. */
  overlay?: (plot: Plot) => ReactNode;
  /** Called with the x value under a tap, and under the finger all through a sideways drag. */
  onPick?: (xValue: number) => void;
  /** Called in place of `onPick` for a tap, with its position in points. */
  onTap?: (x: number, y: number, plot: Plot) => void;
  testID?: string;
}

/** An SVG frame as wide as its parent. Its margins and labels grow with the system's text size. */
export function Chart({
  summary,
  height,
  xDomain,
  yDomain,
  margins,
  children,
  overlay,
  onPick,
  onTap,
  testID,
}: ChartProps): ReactElement {
  const [width, setWidth] = useState(0);
  const textScale = useChartTextScale();
  const plot = createPlot({ width, height, margins: { ...AXIS_MARGINS, ...margins }, textScale }, xDomain, yDomain);
  const pick = (x: number): void => onPick?.(plot.x.copy().clamp(true).invert(x));
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      testID={testID}
      style={{ height: plot.height }}
      // A screen that another covers reports no width, and is shown again as it was.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      {width > 0 &&
        [children, overlay].map(
          (draw, layer) =>
            draw && (
              <Svg key={layer} width={width} height={plot.height} style={StyleSheet.absoluteFill}>
                {draw(plot)}
              </Svg>
            ),
        )}
      {width > 0 && (onPick || onTap) && (
        <PickSurface onTap={onTap ? (x, y) => onTap(x, y, plot) : pick} onDrag={onPick && pick} />
      )}
    </View>
  );
}
