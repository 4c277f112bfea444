import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SeasonComparison } from '../../db/seasons';
import { useFormats } from '../../hooks/useFormats';
import { SPACE } from '../../theme';
import { Icon, Text } from '../common';
import { BestGRank } from '../day/BestGRank';

const LOOKS = {
  improved: { icon: 'arrow-up-circle', tone: 'good' },
  lower: { icon: 'arrow-down-circle', tone: 'caution' },
  level: { icon: 'remove-circle', tone: 'inkSoft' },
} as const;

/** Whether the best G-Rank improved from one season to the other. */
export function SeasonChange({ comparison }: { comparison: SeasonComparison }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { later, earlier, bestGRankChange } = comparison;
  if (bestGRankChange === null) {
    const unscored = later.bestGRank === null ? later : earlier;
    return (
      <View testID="season-change">
        <BestGRank gRank={later.bestGRank} testID="season-change-figure" />
        <Text tone="inkSoft">{t('history.change.unscored', { season: unscored.seasonKey })}</Text>
      </View>
    );
  }
  const trend = bestGRankChange > 0 ? 'improved' : bestGRankChange < 0 ? 'lower' : 'level';
  return (
    <View accessible testID="season-change">
      <Text variant="hero" testID="season-change-figure">
        {formats.delta(bestGRankChange)}
      </Text>
      <View style={styles.verdict}>
        <Icon name={LOOKS[trend].icon} size={20} tone={LOOKS[trend].tone} />
        <Text variant="heading" tone={LOOKS[trend].tone} style={styles.words}>
          {t(`history.change.${trend}`, { season: earlier.seasonKey })}
        </Text>
      </View>
      <Text tone="inkSoft">
        {t('history.change.figures', { from: formats.gRank(earlier.bestGRank), to: formats.gRank(later.bestGRank) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  verdict: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, marginBottom: SPACE.xs },
  words: { flexShrink: 1 },
});
