import { focusWorth, type FocusReport, type NoFocusReason } from '@ski/engine';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCoachWords } from '../../hooks/useCoachWords';
import { useFormats } from '../../hooks/useFormats';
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

function HeldFocus({
  run,
  report,
  reason,
}: RunProp & { report: FocusReport; reason: NoFocusReason | null }): ReactElement {
  const { t } = useTranslation();
  const { delta } = useFormats();
  const words = useCoachWords(run);
  const { focus, trend, isChosen } = report;
  const figures = words.figures(report);
  const advice = words.advice(report);
  const worth = figures === null ? null : focusWorth(run.turns, report);
  const remarks = [
    figures === null && reason && words.noFocus(reason).body,
    figures !== null && trend !== 'new' && t(`coach.trend.${trend}`),
    trend === 'new' && !isChosen && t(`coach.focus.${focus}.seen`),
    worth !== null && t('coach.worth', { points: delta(worth) }),
  ].filter(Boolean);
  return (
    <>
      <View>
        {figures !== null && (
          <Text variant="label" tone={trend === 'better' ? 'good' : 'ink'} testID="focus-figures">
            {figures}
          </Text>
        )}
        {remarks.length > 0 && (
          <Text variant="caption" tone="inkSoft">
            {remarks.join(' ')}
          </Text>
        )}
      </View>
      {(['cue', 'drill'] as const).map((part) => (
        <Text key={part}>
          <Text variant="label" tone="brandInk">{`${t(`coach.${part}`)} `}</Text>
          {advice[part]}
        </Text>
      ))}
    </>
  );
}

/** The one thing to work on, or why there is none. */
export function CoachCard({ run }: RunProp): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const words = useCoachWords(run);
  const coaching = useCoaching(run);
  // The card that explains the missing G-Rank has already said that there was no motion.
  if (!coaching || coaching.habits.noFocusReason === 'noMotion') return null;
  const { held, ended, habits, isLatest } = coaching;
  const noFocus = words.noFocus(habits.noFocusReason ?? 'unclear');
  return (
    <Card style={styles.card} testID="coach">
      {ended && <EndedFocus run={run} report={ended} />}
      <CardHeader title={held ? t('coach.title', { focus: words.title(held) }) : noFocus.title}>
        {isLatest && <FocusPicker run={run} habits={habits} held={held?.focus ?? null} />}
      </CardHeader>
      {held ? (
        <HeldFocus run={run} report={held} reason={habits.noFocusReason} />
      ) : (
        <Text tone="inkSoft">{noFocus.body}</Text>
      )}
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
}));
