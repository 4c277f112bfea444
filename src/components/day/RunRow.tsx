import { pitchDeg } from '@ski/engine';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DayRun } from '../../db/days';
import { durationMs } from '../../db/dayTimeline';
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
  const duration = t('common.minutes', { minutes: formats.elapsed(durationMs(run)) });
  const turns = run.hasMotion ? t('day.turnCount', { count: run.turnCount }) : t('day.turnsNotMeasured');
  return (
    <ScoreRow
      testID="run-row"
      title={runName(run)}
      subtitle={[formats.timeOfDay(run.startedAt, run.utcOffsetMin), duration, turns].join(' · ')}
      gRank={run.hasMotion ? run.gRank : undefined}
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
          pitch: formats.number(pitchDeg(run)),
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
