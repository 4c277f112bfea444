import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS, SPACE, themedStyles } from '../../theme';
import { Text } from '../common';

/** How far an import or a backup has come. */
export function WorkProgress({ percent, label }: { percent: number; label: string }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View
      style={styles.frame}
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      aria-valuemin={0}
      aria-valuemax={100}
    >
      <Text variant="display" centered>
        {t('files.import.percent', { percent })}
      </Text>
      <View style={styles.track}>
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
      <Text tone="inkSoft" centered>
        {label}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { flexGrow: 1, justifyContent: 'center', gap: SPACE.md, padding: SPACE.lg },
  track: { height: 8, borderRadius: RADIUS.pill, backgroundColor: palette.raised, overflow: 'hidden' },
  done: { height: '100%', backgroundColor: palette.brand },
}));
