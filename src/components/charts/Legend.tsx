import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Rect } from 'react-native-svg';
import { SPACE, usePalette, type Palette } from '../../theme';
import { Text } from '../common';

/** The dash pattern of every line that a legend calls `dashed`. */
export const DASHES = '5 4';

export interface LegendEntry {
  label: string;
  mark: 'line' | 'dashed' | 'dot' | 'area';
  tone: keyof Palette;
}

function Mark({ mark, tone }: LegendEntry): ReactElement {
  const color = usePalette()[tone];
  if (mark === 'dot') return <Circle cx={10} cy={6} r={4} fill={color} />;
  if (mark === 'area') return <Rect x={4} width={12} height={12} rx={3} fill={color} />;
  const dashes = mark === 'dashed' ? DASHES : undefined;
  return <Line x1={2} x2={18} y1={6} y2={6} stroke={color} strokeWidth={dashes ? 2 : 3} strokeDasharray={dashes} />;
}

export function Legend({ entries }: { entries: readonly LegendEntry[] }): ReactElement {
  return (
    <View style={styles.legend}>
      {entries.map((entry, index) => (
        <View key={index} style={styles.entry}>
          <Svg width={20} height={12}>
            <Mark {...entry} />
          </Svg>
          <Text variant="caption" tone="inkSoft" style={styles.label}>
            {entry.label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md, rowGap: SPACE.xs },
  entry: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  label: { flexShrink: 1 },
});
