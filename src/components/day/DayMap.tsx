import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DayRun } from '../../db/days';
import { RADIUS, SPACE, themedStyles } from '../../theme';
import { IconButton, Section } from '../common';
import { groupByArea, RouteMap } from '../map';
import { dayMapShapes } from './dayMapShapes';
import { useResortNames } from './useResortNames';

interface DayMapProps {
  runs: readonly DayRun[];
  resortNames: readonly string[];
  /** Opens the full map with a run selected, or with only that run's area in view. */
  onOpen: (at: { runId: string; isSelected: boolean }) => void;
}

/** The day's runs, on one map for each area that was ridden. */
export function DayMap({ runs, resortNames, onOpen }: DayMapProps): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const placeName = useResortNames()(resortNames);
  const areas = useMemo(
    () => groupByArea(runs, (run) => run.routeParts[0]?.[0]).map((area) => ({ area, shapes: dayMapShapes(area) })),
    [runs],
  );
  if (areas.length === 0) return null;
  return (
    <Section title={placeName}>
      {areas.map(({ area, shapes }) => {
        const openArea = (): void => onOpen({ runId: area[0].id, isSelected: false });
        return (
          <View key={area[0].id}>
            <RouteMap
              {...shapes}
              testID="day-map"
              label={t('day.mapLabel', { count: area.length })}
              onLinePress={(runId) => onOpen({ runId, isSelected: true })}
              onPress={openArea}
              style={styles.map}
            />
            <IconButton icon="expand-outline" label={t('day.openMap')} onPress={openArea} style={styles.open} />
          </View>
        );
      })}
    </Section>
  );
}

const useStyles = themedStyles((palette) => ({
  map: { aspectRatio: 1.1, maxHeight: 360, width: '100%' },
  open: {
    position: 'absolute',
    top: SPACE.sm,
    right: SPACE.sm,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
}));
