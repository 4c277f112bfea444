import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DayRun } from '../../db/days';
import { useFormats } from '../../hooks/useFormats';
import { useRunName } from '../../hooks/useRunName';
import { RADIUS, SPACE, themedStyles, useHasLargeText } from '../../theme';
import { Icon, Text, Touchable } from '../common';
import { BestGRank } from './BestGRank';

interface BestRunProps {
  run: DayRun;
  onOpenRun: (runId: string) => void;
}

/** The day's best G-Rank, beside the way to the run that set it. */
export function BestRun({ run, onOpenRun }: BestRunProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const formats = useFormats();
  const runName = useRunName();
  const hasLargeText = useHasLargeText();
  return (
    <View style={hasLargeText ? styles.stack : styles.row}>
      <BestGRank gRank={run.gRank} testID="day-best-g-rank" />
      <Touchable testID="best-run" style={styles.link} onPress={() => onOpenRun(run.id)}>
        <View style={styles.words}>
          <Text variant="caption" tone="brandInk">
            {t('day.bestRun')}
          </Text>
          <Text variant="label" numberOfLines={2}>
            {runName(run)}
          </Text>
          <Text variant="caption" tone="inkSoft">
            {formats.timeOfDay(run.startedAt, run.utcOffsetMin)}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} tone="brandInk" />
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACE.lg },
  stack: { gap: SPACE.sm },
  link: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.sm,
    paddingVertical: SPACE.sm,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.sm,
    borderRadius: RADIUS.md,
    backgroundColor: palette.brandTint,
  },
  words: { flexShrink: 1 },
}));
