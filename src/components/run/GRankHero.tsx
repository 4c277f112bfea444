import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RunReport } from '../../db/runComparisons';
import { useFormats } from '../../hooks/useFormats';
import { RADIUS, SPACE, themedStyles } from '../../theme';
import { Icon, Text } from '../common';

function Delta({ points, label, testID }: { points: number; label: string; testID: string }): ReactElement {
  const styles = useStyles();
  const value = useFormats().delta(points);
  return (
    <View style={styles.delta} accessible aria-label={`${value} ${label}`}>
      <Text variant="figureSmall" tone={points > 0 ? 'good' : 'ink'} testID={testID} style={styles.points}>
        {value}
      </Text>
      <Text variant="caption" tone="inkSoft" style={styles.shrinks}>
        {label}
      </Text>
    </View>
  );
}

/** The score, and how it stands against the previous run and the personal best. */
export function GRankHero({ run, deltas }: Pick<RunReport, 'run' | 'deltas'>): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const gRank = useFormats().gRank(run.gRank);
  const spoken = run.gRank === null ? t('run.hero.none') : `${t('common.gRank')} ${gRank}`;
  const { previous, bestBefore, personalBest } = deltas;
  const holdsBest = personalBest === null;
  const best = personalBest ?? bestBefore;
  return (
    <View style={styles.hero}>
      <View accessible aria-label={spoken}>
        <Text variant="section" tone="inkSoft" isTight>
          {t('common.gRank')}
        </Text>
        <Text variant="hero" tone={run.gRank === null ? 'inkSoft' : 'ink'} testID="run-g-rank">
          {gRank}
        </Text>
      </View>
      <View style={styles.standing}>
        {bestBefore !== null && bestBefore > 0 && (
          <View style={styles.award}>
            <Icon name="trophy" size={14} tone="onBrand" />
            <Text variant="caption" tone="onBrand" style={styles.shrinks}>
              {t(holdsBest ? 'run.hero.newBest' : 'run.hero.formerBest')}
            </Text>
          </View>
        )}
        {best !== null && (
          <View>
            {previous !== null && <Delta points={previous} label={t('run.hero.previous')} testID="delta-previous" />}
            <Delta
              points={best}
              label={t(holdsBest ? 'run.hero.bestBefore' : 'run.hero.personalBest')}
              testID="delta-best"
            />
          </View>
        )}
        {best === null && run.gRank !== null && (
          <Text variant="caption" tone="inkSoft" style={styles.first}>
            {t('run.hero.first')}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  hero: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: SPACE.sm,
  },
  standing: { flexShrink: 1, alignItems: 'flex-start', gap: SPACE.xs, paddingBottom: SPACE.sm },
  delta: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.xs },
  award: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.award,
  },
  points: { flexShrink: 0, minWidth: 34, textAlign: 'right' },
  shrinks: { flexShrink: 1 },
  first: { maxWidth: 130 },
}));
