import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFormats } from '../../hooks/useFormats';
import { useRunName } from '../../hooks/useRunName';
import type { WholeDay } from '../../hooks/useWholeDay';
import { SPACE } from '../../theme';
import { Text } from '../common';
import { groupByArea, RouteMap } from '../map';
import { dayMapShapes } from './dayMapShapes';
import { RunChips } from './RunChips';
import { ScoreRow } from './ScoreRow';
import { TimelineChart } from './TimelineChart';

/** The timeline's share of the screen's height. */
const TIMELINE_SHARE = 0.15;

interface DayExplorerProps {
  day: WholeDay;
  /** The run whose area is in view at first. */
  runId: string;
  isSelected: boolean;
  onOpenRun: (runId: string) => void;
}

/** The day's map, timeline and runs, which share one selection. */
export function DayExplorer({ day, runId, isSelected, onOpenRun }: DayExplorerProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const runName = useRunName();
  const { height } = useWindowDimensions();
  const [view, setView] = useState({ runId, isSelected });
  const select = (id?: string): void => setView({ runId: id ?? view.runId, isSelected: id !== undefined });
  const selected = view.isSelected ? day.runs.find(({ id }) => id === view.runId) : undefined;
  const areas = useMemo(() => groupByArea(day.runs, (run) => run.routeParts[0]?.[0]), [day.runs]);
  const area = areas.find((runs) => runs.some(({ id }) => id === view.runId)) ?? day.runs;
  const inView = useMemo(
    () => (selected ? [selected] : area).flatMap((run) => run.routeParts.flat()),
    [area, selected],
  );
  const shapes = useMemo(() => dayMapShapes(area, selected?.id), [area, selected?.id]);
  const lift =
    selected &&
    day.timeline.segments.findLast((each) => each.endedAt <= selected.startedAt && each.kind !== 'rest')?.lift;
  return (
    <>
      <RouteMap
        {...shapes}
        isInteractive
        testID="full-day-map"
        label={t('day.mapLabel', { count: area.length })}
        fitTo={inView}
        onLinePress={select}
        onPress={() => select()}
        style={styles.map}
      />
      <View style={styles.panel}>
        <TimelineChart
          day={day}
          height={height * TIMELINE_SHARE}
          selectedId={selected?.id}
          onSelect={select}
          followsDrag
        />
        <RunChips runs={day.runs} selectedId={selected?.id} onSelect={select} />
        <View style={styles.selection} aria-live="polite">
          {selected ? (
            <ScoreRow
              testID="selected-run"
              title={runName(selected)}
              subtitle={[
                formats.timeOfDay(selected.startedAt, selected.utcOffsetMin),
                formats.vertical(selected.verticalM).text,
                ...(lift?.name ? [t('day.afterLift', { lift: lift.name })] : []),
              ].join(' · ')}
              gRank={selected.hasMotion ? selected.gRank : undefined}
              gRankLabel={t('common.gRank')}
              onPress={() => onOpenRun(selected.id)}
            />
          ) : (
            <Text tone="inkSoft" centered>
              {t('day.selectHint')}
            </Text>
          )}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  panel: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.sm },
  selection: { minHeight: 68, justifyContent: 'center' },
});
