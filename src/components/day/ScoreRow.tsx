import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useFormats } from '../../hooks/useFormats';
import { SPACE, themedStyles } from '../../theme';
import { Icon, Text, Touchable } from '../common';

interface ScoreRowProps {
  /** A picture at the start of the row. */
  leading?: ReactNode;
  title: string;
  subtitle: string;
  /** Further lines, which also run under the score. */
  children?: ReactNode;
  /** Null shows a dash. Leave it out where no score could be expected. */
  gRank?: number | null;
  gRankLabel: string;
  isBest?: boolean;
  onPress: () => void;
  testID: string;
}

/** A run or a day in a list, with its G-Rank at the end. */
export function ScoreRow(props: ScoreRowProps): ReactElement {
  const { leading, title, subtitle, children, gRank, gRankLabel, isBest, onPress, testID } = props;
  const styles = useStyles();
  const formats = useFormats();
  return (
    <Touchable testID={testID} style={styles.row} onPress={onPress}>
      {leading}
      <View style={styles.words}>
        <View style={styles.head}>
          <View style={styles.words}>
            <Text variant="label" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="caption" tone="inkSoft" numberOfLines={3}>
              {subtitle}
            </Text>
          </View>
          {gRank !== undefined && (
            <View style={styles.score}>
              <Text variant="figure" tone={isBest ? 'brandInk' : 'ink'} testID={`${testID}-g-rank`}>
                {formats.gRank(gRank)}
              </Text>
              <Text variant="caption" tone={isBest ? 'brandInk' : 'inkSoft'} isTight>
                {gRankLabel}
              </Text>
            </View>
          )}
          <Icon name="chevron-forward" size={16} tone="inkSoft" />
        </View>
        {children}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.md,
    borderBottomWidth: 1,
    borderColor: palette.outline,
  },
  head: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  words: { flex: 1, gap: 2 },
  score: { alignItems: 'flex-end' },
}));
