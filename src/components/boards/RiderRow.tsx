import type { BoardMetric, BoardRow } from '@ski/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useFormats } from '../../hooks/useFormats';
import { SPACE, themedStyles } from '../../theme';
import { Icon, Text, Touchable } from '../common';

interface RiderRowProps {
  row: BoardRow;
  metric: BoardMetric;
  isOwn: boolean;
  onPress: (row: BoardRow) => void;
  style?: StyleProp<ViewStyle>;
  testID: string;
}

export function RiderRow({ row, metric, isOwn, onPress, style, testID }: RiderRowProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const formats = useFormats();
  const { value, unit } =
    metric === 'grank' ? { value: formats.gRank(row.value), unit: '' } : formats[metric](row.value);
  const rank = formats.number(row.rank);
  const resort = row.resort?.name ?? t('common.unknownArea');
  const place = isOwn ? t('boards.you', { resort }) : resort;
  return (
    <Touchable
      style={[styles.row, isOwn && styles.own, style]}
      aria-label={t('boards.rowLabel', { rank, name: row.displayName, value: `${value} ${unit}`.trim(), place })}
      accessibilityHint={t('boards.rowHint')}
      onPress={() => onPress(row)}
      testID={testID}
    >
      <Text variant="figureSmall" tone={isOwn ? 'brandInk' : 'inkSoft'} style={styles.rank} testID="rider-rank">
        {rank}
      </Text>
      <View style={styles.lines}>
        <Text variant="label" numberOfLines={1}>
          {row.displayName}
        </Text>
        <Text variant="caption" tone="inkSoft" numberOfLines={1}>
          {place}
        </Text>
      </View>
      <Text variant="figure" testID="rider-value">
        {value}
        {unit ? <Text variant="caption" tone="inkSoft">{` ${unit}`}</Text> : null}
      </Text>
      <Icon name="chevron-forward" size={16} tone="inkSoft" />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.sm,
    borderBottomWidth: 1,
    borderColor: palette.rule,
  },
  own: { backgroundColor: palette.brandTint },
  rank: { minWidth: 28 },
  lines: { flex: 1 },
}));
