import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SeasonComparison } from '../../db/seasons';
import { useFormats } from '../../hooks/useFormats';
import { SPACE } from '../../theme';
import { Icon, Text } from '../common';
import { BestGRank } from '../day/BestGRank';

const LOOKS = {
  higher: { icon: 'arrow-up-circle', tone: 'good' },
  lower: { icon: 'arrow-down-circle', tone: 'caution' },
  unclear: { icon: 'help-circle', tone: 'inkSoft' },
} as const;

/** Whether the typical G-Rank improved from one season to the other, with the best beside it. */
export function SeasonChange({ comparison }: { comparison: SeasonComparison }): ReactElement {
  const { t } = useTranslation();
  const { delta, gRank } = useFormats();
  const { later, earlier, change } = comparison;
  if (change === null) {
    const unscored = later.bestGRank === null ? later : earlier;
    return (
      <View testID="season-change">
        {later.bestGRank !== null && <BestGRank gRank={later.bestGRank} testID="season-change-figure" />}
        <Text tone="inkSoft">{t('history.change.unscored', { season: unscored.seasonKey })}</Text>
      </View>
    );
  }
  const { icon, tone } = LOOKS[change.verdict];
  return (
    <View accessible testID="season-change">
      <Text variant="hero" tone={change.verdict === 'unclear' ? 'inkSoft' : 'ink'} testID="season-change-figure">
        {delta(change.after - change.before)}
      </Text>
      <View style={styles.verdict}>
        <Icon name={icon} size={20} tone={tone} />
        <Text variant="heading" tone={tone} style={styles.words}>
          {t(`history.change.${change.verdict}`, { season: earlier.seasonKey })}
        </Text>
      </View>
      <Text tone="inkSoft">{t('history.change.typical', { from: gRank(change.before), to: gRank(change.after) })}</Text>
      <Text tone="inkSoft">
        {t('history.change.best', { from: gRank(earlier.bestGRank), to: gRank(later.bestGRank) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  verdict: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, marginBottom: SPACE.xs },
  words: { flexShrink: 1 },
});
