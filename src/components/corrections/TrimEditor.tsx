import { pointsBetween, unbrokenParts, type TimeSpan, type TrackPoint } from '@ski/engine';
import { area } from 'd3-shape';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';
import { runEditor } from '../../app/recorder';
import type { RunWithDetail } from '../../db/runs';
import { isSameSpan, spanning } from '../../db/timeSpans';
import { useFormats } from '../../hooks/useFormats';
import { usePalette } from '../../theme';
import { MAP_INK } from '../../theme/mapColors';
import { Chart } from '../charts';
import { roundDomain, type Plot } from '../charts/plot';
import { Button, IconButton, Text } from '../common';
import { routeLines, RouteMap } from '../map';
import { nearerEnd, withEndAt } from '../../services/trimSpan';
import { useCorrection } from './useCorrection';

const STEP_MS = 5000;
const ENDS = [
  { end: 'startedAt', name: 'start' },
  { end: 'endedAt', name: 'end' },
] as const;
const NO_MARGINS = { left: 0, right: 0, top: 0, bottom: 0 };

/** A run's map and profile, with the part that a trim would keep. */
export function TrimEditor({ run }: { run: RunWithDetail }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const palette = usePalette();
  const [kept, setKept] = useState<TimeSpan>(() => spanning([run]));
  const keptPoints = useMemo(() => pointsBetween(run.points, kept.startedAt, kept.endedAt), [run.points, kept]);
  const whole = useMemo(() => routeLines('whole', unbrokenParts(run.points), MAP_INK.faded, 2), [run.points]);
  const lines = useMemo(
    () => [...whole, ...routeLines('kept', unbrokenParts(keptPoints), MAP_INK.ownRoute)],
    [whole, keptPoints],
  );
  const saving = useCorrection(() => runEditor.trim(run.id, kept), t('corrections.trim.saved'));
  const sinceStart = (time: number): string => formats.elapsed(time - run.startedAt);
  const slope = (plot: Plot, points: readonly TrackPoint[]): string =>
    area<TrackPoint>(
      (point) => plot.x(point.t),
      plot.bottom,
      (point) => plot.y(point.altM),
    ).digits(1)(points) ?? '';
  return (
    <>
      <RouteMap lines={lines} label={t('day.mapLabel', { count: 1 })} style={styles.map} />
      <Chart
        testID="trim-profile"
        summary={t('corrections.trim.summary', { from: sinceStart(kept.startedAt), to: sinceStart(kept.endedAt) })}
        height={80}
        margins={NO_MARGINS}
        xDomain={[run.startedAt, run.endedAt]}
        yDomain={roundDomain(
          run.points.map(({ altM }) => altM),
          1,
        )}
        onPick={(time) => setKept(withEndAt(kept, run, nearerEnd(kept, time), time))}
        overlay={(plot) => <Path d={slope(plot, keptPoints)} fill={MAP_INK.ownRoute} />}
      >
        {(plot) => <Path d={slope(plot, run.points)} fill={palette.muted} />}
      </Chart>
      <Text variant="caption" tone="inkSoft">
        {t('corrections.trim.hint')}
      </Text>
      {ENDS.map(({ end, name }) => {
        const step = (byMs: number): void => setKept(withEndAt(kept, run, end, kept[end] + byMs));
        return (
          <View key={end} style={styles.end}>
            <Text variant="label" style={styles.name}>
              {t(`corrections.trim.${name}`)}
            </Text>
            <IconButton
              icon="remove-circle-outline"
              label={t(`corrections.trim.${name}Earlier`)}
              onPress={() => step(-STEP_MS)}
            />
            <Text variant="figure" centered style={styles.time}>
              {sinceStart(kept[end])}
            </Text>
            <IconButton
              icon="add-circle-outline"
              label={t(`corrections.trim.${name}Later`)}
              onPress={() => step(STEP_MS)}
            />
          </View>
        );
      })}
      <Button label={t('corrections.trim.save')} disabled={isSameSpan(kept, run)} {...saving} />
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 180 },
  end: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
  time: { minWidth: 64 },
});
