import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Animated, Platform, View } from 'react-native';
import type { SessionRun } from '../../db/sessions';
import { useFormats } from '../../hooks/useFormats';
import { RADIUS, SPACE, themedStyles } from '../../theme';
import { Icon, Text, Touchable } from '../common';

/** Springs in as a run is saved, and stays, since the rider only looks once on the lift. Key it by the run. */
export function LastRunToast({ run }: { run: SessionRun }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useNavigation();
  const [scale] = useState(() => new Animated.Value(0.85));
  const gRank = formats.gRank(run.gRank);
  const figures = t('record.lastRunFigures', {
    distance: formats.distance(run.distanceM).text,
    vertical: formats.vertical(run.verticalM).text,
  });
  const label = t(run.gRank === null ? 'record.lastRunUnscored' : 'record.lastRunScored', { gRank, figures });
  useEffect(() => {
    Animated.spring(scale, { toValue: 1, useNativeDriver: Platform.OS !== 'web' }).start();
    AccessibilityInfo.announceForAccessibility(label);
  }, [label, scale]);
  return (
    <Animated.View style={{ transform: [{ scale }] }}>
      <Touchable
        testID="last-run"
        aria-label={label}
        style={styles.toast}
        onPress={() => navigation.navigate('RunDetail', { runId: run.id })}
      >
        <Text variant="figureLarge" tone="brandInk" testID="last-run-g-rank">
          {gRank}
        </Text>
        <View style={styles.words}>
          <Text variant="label">{t('record.lastRun')}</Text>
          <Text variant="caption" tone="inkSoft">
            {figures}
          </Text>
        </View>
        <Icon name="chevron-forward" size={20} tone="inkSoft" />
      </Touchable>
    </Animated.View>
  );
}

const useStyles = themedStyles((palette) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.md,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.card,
    backgroundColor: palette.brandTint,
  },
  words: { flex: 1 },
}));
