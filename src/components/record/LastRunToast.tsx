import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Animated, Platform, View } from 'react-native';
import { getRunBrief } from '../../db/runBrief';
import type { SessionRun } from '../../db/sessions';
import { useDbQuery } from '../../hooks/useDbQuery';
import { useFormats } from '../../hooks/useFormats';
import { joinSentences, liftLineOf } from '../../i18n/liftLine';
import { RADIUS, SPACE, themedStyles } from '../../theme';
import { Icon, Text, Touchable } from '../common';
import { HeroFigure } from '../day/LeadFigure';

/** Springs in as a run is saved, and stays, since the rider only looks once on the lift. Key it by the run. */
export function LastRunToast({ run }: { run: SessionRun }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useNavigation();
  const [scale] = useState(() => new Animated.Value(0.85));
  const brief = useDbQuery(['runBrief', run.id], (db) => getRunBrief(db, run.id)).data;
  const line = brief && liftLineOf(t, formats, brief);
  const label = line && joinSentences(line.result, line.change, line.focus);
  const vertical = formats.vertical(run.verticalM);
  const isScored = run.gRank !== null;
  const size = t('record.lastRunFigures', { distance: formats.distance(run.distanceM).text, vertical: vertical.text });
  useEffect(() => Animated.spring(scale, { toValue: 1, useNativeDriver: Platform.OS !== 'web' }).start(), [scale]);
  useEffect(() => {
    if (label) AccessibilityInfo.announceForAccessibility(label);
  }, [label]);
  return (
    <Animated.View style={{ transform: [{ scale }] }}>
      <Touchable
        testID="last-run"
        aria-label={label ?? t('record.lastRun')}
        style={styles.toast}
        onPress={() => navigation.navigate('RunDetail', { runId: run.id })}
      >
        <View style={styles.head}>
          {isScored ? (
            <HeroFigure value={formats.gRank(run.gRank)} tone="brandInk" testID="last-run-g-rank" />
          ) : (
            <HeroFigure {...vertical} tone="brandInk" testID="last-run-vertical" />
          )}
          <Text variant="caption" tone="inkSoft" style={styles.words}>
            {isScored && t('record.lastRun')}
          </Text>
          <Icon name="chevron-forward" size={20} tone="inkSoft" />
        </View>
        <Text variant="label">{isScored ? line?.change || size : t('record.lastRunUnscored')}</Text>
        {line?.focus ? <Text variant="label">{line.focus}</Text> : null}
        {line?.figures ? (
          <Text variant="caption" tone="inkSoft">
            {line.figures}
          </Text>
        ) : null}
      </Touchable>
    </Animated.View>
  );
}

const useStyles = themedStyles((palette) => ({
  toast: {
    gap: 2,
    paddingVertical: SPACE.md,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.card,
    backgroundColor: palette.brandTint,
  },
  head: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  words: { flex: 1 },
}));
