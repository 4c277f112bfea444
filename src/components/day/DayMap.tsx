import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { DayRun } from '../../db/days';
import { Section } from '../common';
import { groupByArea, RouteMap } from '../map';
import { dayMapShapes } from './dayMapShapes';
import { useResortNames } from './useResortNames';

interface DayMapProps {
  runs: readonly DayRun[];
  resortNames: readonly string[];
  onOpenRun: (runId: string) => void;
}

/** The day's runs, on one map for each area that was ridden. */
export function DayMap({ runs, resortNames, onOpenRun }: DayMapProps): ReactElement | null {
  const { t } = useTranslation();
  const placeName = useResortNames()(resortNames);
  const areas = useMemo(
    () => groupByArea(runs, (run) => run.stretches[0]?.[0]).map((area) => ({ area, shapes: dayMapShapes(area) })),
    [runs],
  );
  if (areas.length === 0) return null;
  return (
    <Section title={placeName}>
      {areas.map(({ area, shapes }) => (
        <RouteMap
          key={area[0].id}
          {...shapes}
          testID="day-map"
          label={t('day.mapLabel', { count: area.length })}
          onLinePress={onOpenRun}
          style={styles.map}
        />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({ map: { height: 280 } });
