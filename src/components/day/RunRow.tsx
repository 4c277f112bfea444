import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DayRun } from '../../db/days';
import { useFormats } from '../../hooks/useFormats';
import { useRunName } from '../../hooks/useRunName';
import { RADIUS, SPACE, themedStyles, useHasLargeText } from '../../theme';
import { runColor } from '../../theme/mapColors';
import { SyncBadge } from '../account/SyncBadge';
import { Text } from '../common';
import { MapBadge, RouteThumbnail } from '../map';
import { ScoreRow } from './ScoreRow';

const THUMBNAIL_SIZE = 56;

interface RunRowProps {
  run: DayRun;
  isBest: boolean;
  onOpenRun: (runId: string) => void;
}

export function RunRow({ run, isBest, onOpenRun }: RunRowProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const formats = useFormats();
  const runName = useRunName();
  const polylines = useMemo(() => [run.polyline], [run.polyline]);
  const color = runColor(run.numberInDay);
  const badge = <MapBadge text={String(run.numberInDay)} color={color} />;
  const hasLargeText = useHasLargeText();
  return (
    <ScoreRow
      testID="run-row"
      title={runName(run)}
      subtitle={t('day.runWhen', { time: formats.timeOfDay(run.startedAt), count: run.turnCount })}
      gRank={run.gRank}
      gRankLabel={t(isBest ? 'day.best' : 'common.gRank')}
      isBest={isBest}
      onPress={() => onOpenRun(run.id)}
      leading={
        hasLargeText ? (
          <View aria-hidden>{badge}</View>
        ) : (
          <View style={styles.thumbnail} aria-hidden>
            <RouteThumbnail polylines={polylines} width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} color={color} />
            <View style={styles.number}>{badge}</View>
          </View>
        )
      }
    >
      <Text variant="caption" tone="inkSoft">
        {t('day.runFigures', {
          distance: formats.distance(run.distanceM).text,
          vertical: formats.vertical(run.verticalM).text,
          speed: formats.speed(run.maxSpeedMs).text,
        })}
      </Text>
      <SyncBadge run={run} />
    </ScoreRow>
  );
}

const useStyles = themedStyles((palette) => ({
  thumbnail: { marginRight: SPACE.xs, borderRadius: RADIUS.sm, backgroundColor: palette.inset },
  number: { position: 'absolute', top: -SPACE.md, left: -SPACE.sm },
}));
