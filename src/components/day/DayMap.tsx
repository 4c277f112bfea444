import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { DayRun } from '../../db/days';
import { Section } from '../common';
import { RouteMap } from '../map';
import { dayMapShapes } from './dayMapShapes';
import { useResortNames } from './useResortNames';

interface DayMapProps {
  runs: readonly DayRun[];
  resortNames: readonly string[];
  onOpenRun: (runId: string) => void;
}

export function DayMap({ runs, resortNames, onOpenRun }: DayMapProps): ReactElement | null {
  const { t } = useTranslation();
  const placeName = useResortNames()(resortNames);
  const shapes = useMemo(() => dayMapShapes(runs), [runs]);
  if (shapes.lines.length === 0) return null;
  return (
    <Section title={placeName}>
      <RouteMap
        {...shapes}
        testID="day-map"
        label={t('day.mapLabel', { count: runs.length })}
        onLinePress={onOpenRun}
        style={styles.map}
      />
    </Section>
  );
}

const styles = StyleSheet.create({ map: { height: 280 } });
