import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NO_VALUE } from '../../i18n/formats';
import { RADIUS, SPACE, themedStyles, usePalette, type Palette } from '../../theme';
import { Text } from '../common';

type Pair<T> = readonly [T, T];

export interface VersusRow<T> {
  label: string;
  /** A row that neither subject has a value for is left out. */
  read: (subject: T) => number | null;
  format: (value: number) => string;
}

/** The headings of the two columns. */
export function VersusNames({ names }: { names: Pair<string> }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.figures} aria-hidden>
      {names.map((name, place) => (
        <Text key={place} variant="label" tone="inkSoft" style={[styles.figure, place > 0 && styles.second]}>
          {name}
        </Text>
      ))}
    </View>
  );
}

interface VersusRowsProps<T> {
  /** Spoken with each figure. */
  names: Pair<string>;
  tones: Pair<keyof Palette>;
  subjects: Pair<T | null>;
  rows: readonly VersusRow<T>[];
}

/** Two sets of figures side by side, over bars that grow from the middle. */
export function VersusRows<T>({ names, tones, subjects, rows }: VersusRowsProps<T>): ReactElement[] {
  const palette = usePalette();
  const styles = useStyles();
  const { t } = useTranslation();
  return rows.flatMap(({ label, read, format }) => {
    const values = subjects.map((subject) => (subject === null ? null : read(subject)));
    if (values.every((value) => value === null)) return [];
    const [first, second] = values.map((value) => (value === null ? NO_VALUE : format(value)));
    const sizes = values.map((value) => Math.max(0, value ?? 0));
    const largest = Math.max(...sizes);
    const spoken = t('run.compare.spokenRow', { label, first, second, firstName: names[0], secondName: names[1] });
    return (
      <View key={label} style={styles.row} accessible aria-label={spoken}>
        <View style={styles.figures}>
          <Text variant="figureSmall" style={styles.figure}>
            {first}
          </Text>
          <Text variant="caption" tone="inkSoft" centered style={styles.label}>
            {label}
          </Text>
          <Text variant="figureSmall" style={[styles.figure, styles.second]}>
            {second}
          </Text>
        </View>
        <View style={styles.bars}>
          {sizes.map((size, place) => (
            <View key={place} style={[styles.track, place === 0 && styles.firstTrack]}>
              <View
                style={[
                  styles.bar,
                  { width: `${largest && (100 * size) / largest}%`, backgroundColor: palette[tones[place]] },
                ]}
              />
            </View>
          ))}
        </View>
      </View>
    );
  });
}

const useStyles = themedStyles((palette) => ({
  row: { gap: SPACE.xs },
  figures: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.xs },
  figure: { flex: 3 },
  second: { textAlign: 'right' },
  label: { flex: 5 },
  bars: { flexDirection: 'row', gap: SPACE.xs },
  track: { flex: 1, borderRadius: RADIUS.pill, backgroundColor: palette.inset },
  firstTrack: { alignItems: 'flex-end' },
  bar: { height: 6, borderRadius: RADIUS.pill },
}));
