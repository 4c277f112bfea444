import type { TimeSpan } from '@ski/engine';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { runEditor } from '../../app/recorder';
import { durationMs } from '../../db/dayTimeline';
import type { Run, StoredSegment } from '../../db/schema';
import { useFormats } from '../../hooks/useFormats';
import { SPACE, themedStyles } from '../../theme';
import { Button, Text } from '../common';
import { useCorrection } from './useCorrection';

interface DescentRowProps {
  descent: (StoredSegment | Run) & TimeSpan;
  utcOffsetMin: number | null;
}

/** A segment that the rider can count as a run, or a dismissed run that they can bring back. */
export function DescentRow({ descent, utcOffsetMin }: DescentRowProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const formats = useFormats();
  const isSegment = 'kind' in descent;
  const correction = useCorrection(
    () => (isSegment ? runEditor.count(descent.sessionId, descent) : runEditor.restore(descent.id)),
    t(isSegment ? 'corrections.counted' : 'corrections.restored'),
  );
  const name = isSegment ? descent.lift?.name : descent.name;
  const figures = [
    formats.timeOfDay(descent.startedAt, utcOffsetMin),
    t('common.minutes', { minutes: formats.elapsed(durationMs(descent)) }),
    formats.vertical(descent.verticalM).text,
  ];
  return (
    <View style={styles.row} testID="uncounted-descent">
      <View style={styles.words}>
        <Text variant="label">{t(`corrections.kinds.${isSegment ? descent.kind : 'dismissed'}`)}</Text>
        <Text variant="caption" tone="inkSoft">
          {[...(name ? [name] : []), ...figures].join(' · ')}
        </Text>
      </View>
      <Button
        kind="bare"
        label={t(isSegment ? 'corrections.count' : 'corrections.undo')}
        style={styles.action}
        {...correction}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderBottomWidth: 1,
    borderColor: palette.outline,
  },
  words: { flex: 1, gap: 2 },
  action: { maxWidth: '50%', paddingHorizontal: 0 },
}));
