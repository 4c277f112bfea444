import type { BoardMetric, BoardRow } from '@ski/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useFormats } from '../../hooks/useFormats';
import { shortResortName } from '../../i18n/shortResortName';
import { MEDALS, RADIUS, SPACE, themedStyles } from '../../theme';
import { RiderActions } from '../account/RiderActions';
import { Text, Touchable } from '../common';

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
  // A run's distance is in metres or feet too, since in kilometres whole pages of riders would look tied.
  const { value, unit } =
    metric === 'grank' ? { value: formats.gRank(row.value), unit: '' } : formats.vertical(row.value);
  const rank = formats.number(row.rank);
  const medal = MEDALS.at(row.rank - 1);
  const resort = row.resort ? shortResortName(row.resort.name) : t('common.unknownArea');
  const place = isOwn ? t('boards.you', { resort }) : resort;
  return (
    <View style={[styles.frame, isOwn && styles.own, style]}>
      <Touchable
        style={styles.row}
        aria-label={t('boards.rowLabel', { rank, name: row.displayName, value: `${value} ${unit}`.trim(), place })}
        accessibilityHint={t('boards.rowHint')}
        onPress={() => onPress(row)}
        testID={testID}
      >
        <View style={[styles.rank, { backgroundColor: medal }]}>
          <Text variant="figureSmall" tone={medal ? 'onBrand' : isOwn ? 'brandInk' : 'inkSoft'} testID="rider-rank">
            {rank}
          </Text>
        </View>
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
      </Touchable>
      <RiderActions rider={row} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { flexDirection: 'row', borderBottomWidth: 1, borderColor: palette.rule },
  row: {
    flex: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: SPACE.gutter,
    paddingVertical: SPACE.sm,
  },
  own: { backgroundColor: palette.brandTint },
  rank: { minWidth: 28, minHeight: 28, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  lines: { flex: 1 },
}));
