import { useNavigation } from '@react-navigation/native';
import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DayRun } from '../../db/days';
import { RADIUS, SPACE, themedStyles } from '../../theme';
import { runColor } from '../../theme/mapColors';
import { Icon, Text, Touchable } from '../common';
import { routeLines, RouteMap } from '../map';

/** Today's runs so far, as the way to the Day Summary from the lift. */
export const TodayMap = memo(function TodayMap({ dayKey, runs }: { dayKey: string; runs: DayRun[] }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lines = useMemo(
    () => runs.flatMap((run) => routeLines(run.id, run.routeParts, runColor(run.numberInDay))),
    [runs],
  );
  return (
    <Touchable
      testID="open-today"
      aria-label={t('record.openToday')}
      style={styles.frame}
      onPress={() => navigation.navigate('DaySummary', { dayKey })}
    >
      <RouteMap lines={lines} label={t('record.mapLabel')} style={styles.map} />
      <View style={styles.link}>
        <Text variant="label">{t('record.today')}</Text>
        <Icon name="chevron-forward" size={16} />
      </View>
    </Touchable>
  );
});

const useStyles = themedStyles((palette) => ({
  frame: { flexGrow: 1, minHeight: 160 },
  map: { flex: 1, pointerEvents: 'none' },
  link: {
    position: 'absolute',
    top: SPACE.md,
    right: SPACE.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingVertical: SPACE.sm,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.card,
  },
}));
