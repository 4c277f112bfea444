import {
  FULL_PEAK_LAT_G,
  G_FORCE_POINTS,
  MAX_TURN_MS,
  MIN_PEAK_LAT_G,
  MIN_TURN_MS,
  RHYTHM_POINTS,
  WINDOW_TURNS,
} from '@ski/engine';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTurnFormats } from '../../hooks/useTurnFormats';
import { RADIUS, SPACE, themedStyles } from '../../theme';
import { Icon, IconButton, Sheet, Text } from '../common';

const STEPS = [
  { step: 'gForce', icon: 'speedometer-outline' },
  { step: 'rhythm', icon: 'pulse-outline' },
  { step: 'window', icon: 'stats-chart-outline' },
] as const;

/** An info button, and the sheet that it opens. */
export function HowGRankWorks(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { g, seconds } = useTurnFormats();
  const [isOpen, setIsOpen] = useState(false);
  const rules = {
    gForcePoints: G_FORCE_POINTS,
    rhythmPoints: RHYTHM_POINTS,
    turns: WINDOW_TURNS,
    minG: g(MIN_PEAK_LAT_G),
    fullG: g(FULL_PEAK_LAT_G, 1),
    shortest: seconds(MIN_TURN_MS),
    longest: seconds(MAX_TURN_MS, 0),
  };
  return (
    <>
      <IconButton icon="information-circle-outline" label={t('run.how.title')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t('run.how.title')} onClose={() => setIsOpen(false)}>
          {STEPS.map(({ step, icon }) => (
            <View key={step} style={styles.step}>
              <View style={styles.disc}>
                <Icon name={icon} size={20} tone="brandInk" />
              </View>
              <View style={styles.words}>
                <Text variant="label">{t(`run.how.${step}.title`, rules)}</Text>
                <Text tone="inkSoft">{t(`run.how.${step}.body`, rules)}</Text>
              </View>
            </View>
          ))}
          <Text variant="caption" tone="inkSoft" style={styles.limits}>
            {t('run.how.limits')}
          </Text>
        </Sheet>
      )}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.md },
  disc: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.brandTint,
  },
  words: { flex: 1, gap: 2 },
  limits: { padding: SPACE.md, borderRadius: RADIUS.md, backgroundColor: palette.inset },
}));
