import { FOCUSES, focusValue, subjectIn, type Focus, type RunHabits } from '@ski/engine';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { appDatabase } from '../../db/appDatabase';
import { chooseFocus } from '../../db/coaching';
import { useAction } from '../../hooks/useAction';
import { useCoachWords } from '../../hooks/useCoachWords';
import { SPACE } from '../../theme';
import { Failure, Icon, IconButton, Sheet, Text, Touchable } from '../common';
import type { RunViewProps } from './types';

interface FocusPickerProps extends Pick<RunViewProps, 'run'> {
  habits: RunHabits;
  held: Focus | null;
}

/** A button, and the sheet in which the rider chooses what to work on. */
export function FocusPicker({ run, habits, held }: FocusPickerProps): ReactElement {
  const { t } = useTranslation();
  const words = useCoachWords(run);
  const [isOpen, setIsOpen] = useState(false);
  const choice = useAction(async (focus: Focus) => {
    if (focus !== held) await appDatabase.write((db) => chooseFocus(db, run.id, focus));
    setIsOpen(false);
  });

  function option(focus: Focus): ReactElement {
    const subject = subjectIn(habits, focus);
    const habit = habits.measures[focus];
    const figures = habit && words.figures({ focus, from: null, now: focusValue(subject, habit), trend: 'new' });
    return (
      <Touchable
        key={focus}
        role="radio"
        aria-checked={focus === held}
        style={styles.option}
        onPress={() => choice.run(focus)}
      >
        <Icon
          name={focus === held ? 'radio-button-on' : 'radio-button-off'}
          tone={focus === held ? 'brandInk' : 'inkSoft'}
        />
        <View style={styles.words}>
          <Text variant="label">{words.title(subject)}</Text>
          <Text variant="caption" tone="inkSoft">
            {figures ?? t(`coach.focus.${focus}.measure`)}
          </Text>
        </View>
      </Touchable>
    );
  }

  return (
    <>
      <IconButton icon="swap-horizontal" label={t('coach.pick.open')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t('coach.pick.title')} onClose={() => setIsOpen(false)}>
          <Failure message={choice.failure} />
          <View role="radiogroup">{FOCUSES.map(option)}</View>
          <Text variant="caption" tone="inkSoft">
            {t('coach.pick.safety')}
          </Text>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.sm },
  words: { flex: 1 },
});
