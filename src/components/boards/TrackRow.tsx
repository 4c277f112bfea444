import type { BestTrack } from '@ski/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../hooks/useFormats';
import { SPACE } from '../../theme';
import { Text } from '../common';

/** Who rode a track, when, and its score. */
export function TrackRow({ track }: { track: BestTrack }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <View style={styles.row}>
      <View style={styles.lines}>
        <Text variant="heading" numberOfLines={2}>
          {track.displayName}
        </Text>
        <Text variant="caption" tone="inkSoft">
          {track.dayKey === null ? t('boards.tracks.noDate') : formats.day(track.dayKey)}
        </Text>
      </View>
      <View style={styles.score}>
        <Text variant="figure">{formats.gRank(track.gRank)}</Text>
        <Text variant="caption" tone="inkSoft">
          {t('common.gRank')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  lines: { flex: 1 },
  score: { alignItems: 'flex-end' },
});
