import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE, themedStyles } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Choice<T extends string> {
  value: T;
  label: string;
}

export interface ChoiceProps<T extends string> {
  label: string;
  choices: readonly Choice<T>[];
  value: T;
  onChange: (value: T) => void;
}

/** A choice among a few, all in view. `label` is spoken, not shown. */
export function Segmented<T extends string>({ label, choices, value, onChange }: ChoiceProps<T>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.track} role="tablist" aria-label={label}>
      {choices.map((choice) => {
        const isChosen = choice.value === value;
        return (
          <Touchable
            key={choice.value}
            role="tab"
            aria-selected={isChosen}
            style={[styles.segment, isChosen && styles.chosen]}
            onPress={() => onChange(choice.value)}
          >
            <Text variant="label" tone={isChosen ? 'page' : 'inkSoft'} centered isTight>
              {choice.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { flexDirection: 'row', borderRadius: RADIUS.md, backgroundColor: palette.inset },
  // A long label borrows room from the short ones.
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.md,
  },
  chosen: { backgroundColor: palette.ink },
}));
