import { focusWorth, type FocusReport, type RunHabits } from '@ski/engine';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCoachWords } from '../../hooks/useCoachWords';
import { useFormats } from '../../hooks/useFormats';
import { joinSentences } from '../../i18n/liftLine';
import { SPACE, themedStyles } from '../../theme';
import { Card, Icon, Text } from '../common';
import { CardHeader } from './CardHeader';
import { FocusPicker } from './FocusPicker';
import type { RunViewProps } from './types';
import { useCoaching } from './useCoaching';

type RunProp = Pick<RunViewProps, 'run'>;

function EndedFocus({ run, report }: RunProp & { report: FocusReport }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const words = useCoachWords(run);
  const isMet = report.trend === 'better';
  return (
    <View style={styles.ended} accessible testID="focus-ended">
      <Icon name={isMet ? 'checkmark-circle' : 'checkmark'} size={20} tone={isMet ? 'good' : 'inkSoft'} />
      <View style={styles.words}>
        <Text variant="label">
          {t(isMet ? 'coach.ended.met' : 'coach.ended.faded', { focus: words.title(report) })}
        </Text>
        <Text variant="caption" tone="inkSoft">
          {words.figures(report)}
        </Text>
      </View>
    </View>
  );
}

/** The focus's measure, with the way to move it, whether it has moved and what it is worth. */
function FocusMeasure({ run, report }: RunProp & { report: FocusReport }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { delta } = useFormats();
  const words = useCoachWords(run);
  const worth = focusWorth(run.turns, report);
  const remarks = joinSentences(
    t(`coach.focus.${report.focus}.aim`),
    words.verdict(report),
    worth !== null && t('coach.worth', { points: delta(worth) }),
  );
  return (
    <View style={styles.measure}>
      <View style={styles.figures} accessible testID="focus-figures">
        <Text variant="label" style={styles.measureName}>
          {t(`coach.focus.${report.focus}.measure`)}
        </Text>
        <Text variant="figureSmall" tone={report.trend === 'better' ? 'good' : 'ink'}>
          {words.values(report)}
        </Text>
      </View>
      <Text variant="caption" tone="inkSoft">
        {remarks}
      </Text>
    </View>
  );
}

function HeldFocus({ run, report, habits }: RunProp & { report: FocusReport; habits: RunHabits }): ReactElement {
  const { t } = useTranslation();
  const words = useCoachWords(run);
  const observation = words.observation(report, habits);
  const advice = words.advice(report);
  return (
    <>
      {observation && <Text tone="inkSoft">{observation}</Text>}
      {(['cue', 'drill'] as const).map((part) => (
        <Text key={part}>
          <Text variant="label" tone="brandInk">{`${t(`coach.${part}`)} `}</Text>
          {advice[part]}
        </Text>
      ))}
      {report.now !== null && <FocusMeasure run={run} report={report} />}
    </>
  );
}

/** The one thing to work on, or why there is none. */
export function CoachCard({ run }: RunProp): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const words = useCoachWords(run);
  const coaching = useCoaching(run);
  if (!coaching) return null;
  const { held, ended, habits, isLatest } = coaching;
  const noFocus = words.noFocus(habits.noFocusReason ?? 'unclear');
  return (
    <Card style={styles.card} testID="coach">
      {ended && <EndedFocus run={run} report={ended} />}
      <CardHeader title={held ? t('coach.title', { focus: words.title(held) }) : noFocus.title}>
        {isLatest && <FocusPicker run={run} habits={habits} held={held?.focus ?? null} />}
      </CardHeader>
      {held ? <HeldFocus run={run} report={held} habits={habits} /> : <Text tone="inkSoft">{noFocus.body}</Text>}
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { gap: SPACE.sm },
  ended: {
    flexDirection: 'row',
    gap: SPACE.sm,
    marginBottom: SPACE.xs,
    paddingBottom: SPACE.md,
    borderBottomWidth: 1,
    borderColor: palette.outline,
  },
  words: { flex: 1 },
  measure: {
    gap: SPACE.xs,
    marginTop: SPACE.xs,
    paddingTop: SPACE.md,
    borderTopWidth: 1,
    borderColor: palette.outline,
  },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.md },
  measureName: { flexGrow: 1, flexBasis: '50%' },
}));
