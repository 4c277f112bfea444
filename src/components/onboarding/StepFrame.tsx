import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE, themedStyles } from '../../theme';
import { Icon, Text } from '../common';
import { Scene } from './Scene';
import { STEPS, type Step } from './steps';
import { SYSTEM } from './system';

interface StepFrameProps {
  step: Step;
  /** Takes the place of the explanation and the tip. */
  blocker?: ReactNode;
  /** The buttons, which stay in view. */
  children: ReactNode;
}

function Progress({ step }: { step: Step }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const reached = STEPS.indexOf(step);
  const label = t('onboarding.progress', { step: reached + 1, count: STEPS.length });
  return (
    <View style={styles.progress} accessible role="progressbar" aria-label={label}>
      {STEPS.map((name, index) => (
        <View key={name} style={[styles.segment, index <= reached && styles.reached]} />
      ))}
    </View>
  );
}

function Tip({ step }: { step: Step }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const namesSystemDialog = step === 'location' || step === 'motion';
  return (
    <View style={styles.tip}>
      <Icon name="information-circle" size={20} tone="brandInk" />
      <Text variant="caption" style={styles.fill}>
        {namesSystemDialog ? t(`onboarding.${step}.tip.${SYSTEM}`) : t(`onboarding.${step}.tip`)}
      </Text>
    </View>
  );
}

export function StepFrame({ step, blocker, children }: StepFrameProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const title = t(`onboarding.${step}.title`);
  // A screen reader's focus stays on the button while the step changes around it.
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <View style={[styles.page, { paddingTop: top + SPACE.lg, paddingBottom: bottom + SPACE.lg }]}>
      <Progress step={step} />
      <ScrollView key={step} contentContainerStyle={styles.content}>
        <Text variant="display" role="heading">
          {title}
        </Text>
        {!blocker && <Text tone="inkSoft">{t(`onboarding.${step}.body`)}</Text>}
        <View style={styles.stage}>
          <View style={styles.picture}>
            <View style={StyleSheet.absoluteFill}>
              <Scene step={step} />
            </View>
          </View>
        </View>
        {blocker ?? <Tip step={step} />}
      </ScrollView>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  fill: { flex: 1 },
  progress: { flexDirection: 'row', gap: SPACE.sm, marginHorizontal: SPACE.gutter },
  segment: { flex: 1, height: 4, borderRadius: RADIUS.pill, backgroundColor: palette.raised },
  reached: { backgroundColor: palette.brand },
  content: { flexGrow: 1, gap: SPACE.sm, padding: SPACE.gutter, paddingBottom: SPACE.md },
  stage: { flexGrow: 1, justifyContent: 'center', paddingVertical: SPACE.sm },
  picture: { flexGrow: 1, minHeight: 64, maxHeight: 300 },
  tip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    borderRadius: RADIUS.md,
    backgroundColor: palette.brandTint,
  },
  buttons: { gap: SPACE.xs, paddingHorizontal: SPACE.gutter },
}));
