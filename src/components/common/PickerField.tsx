import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, themedStyles, TOUCH_SIZE, useHasLargeText } from '../../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import type { Choice, ChoiceProps } from './Segmented';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PickerFieldProps<T extends string> extends ChoiceProps<T> {
  /** A pill as wide as its value, for filters. Its label is then spoken, not shown. */
  isChip?: boolean;
  /** Marks a chip whose filter is on. */
  isActive?: boolean;
  hint?: string;
  testID?: string;
}

function itemsOf(choices: readonly Choice<string>[]): ReactElement[] {
  return choices.map(({ value, label }) => <Picker.Item key={value} value={value} label={label} />);
}

/** iOS draws a tall wheel, so it gets a sheet, and the choice counts once the wheel is left. */
function WheelSheet<T extends string>(props: ChoiceProps<T> & { onClose: () => void }): ReactElement {
  const { label, choices, value, onChange, onClose } = props;
  const styles = useStyles();
  const { t } = useTranslation();
  const [draft, setDraft] = useState(value);
  function choose(): void {
    onClose();
    if (draft !== value) onChange(draft);
  }
  return (
    <Sheet title={label} onClose={onClose}>
      <Picker<T> accessibilityLabel={label} selectedValue={draft} onValueChange={setDraft} itemStyle={styles.wheelItem}>
        {itemsOf(choices)}
      </Picker>
      <Button label={t('common.done')} onPress={choose} />
    </Sheet>
  );
}

type PickerFaceProps = Pick<PickerFieldProps<string>, 'isChip' | 'isActive'> & { text: string; isOpen?: boolean };

/** The look of a picker, also for a choice that is made some other way. */
export function PickerFace({ text, isChip, isActive, isOpen }: PickerFaceProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const tone = isActive ? 'onBrand' : 'ink';
  return (
    <View
      aria-hidden
      style={[
        styles.face,
        isChip ? styles.chip : styles.box,
        isChip && hasLargeText && styles.snug,
        isActive && styles.active,
        isOpen && styles.open,
      ]}
    >
      <Text
        variant={isChip ? 'label' : 'body'}
        tone={tone}
        numberOfLines={isChip ? 1 : 2}
        isTight={isChip}
        style={styles.value}
      >
        {text}
      </Text>
      <Icon name="chevron-down" size={18} tone={tone} />
    </View>
  );
}

/** A choice among many, made in the system's own picker. Use '' as the value of "none". */
export function PickerField<T extends string>(props: PickerFieldProps<T>): ReactElement {
  const { label, choices, value, onChange, isChip, isActive, hint, testID } = props;
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const shown = choices.find((choice) => choice.value === value)?.label ?? label;
  const face = <PickerFace text={shown} {...{ isChip, isActive, isOpen }} />;
  return (
    <View style={styles.field}>
      {!isChip && <Text variant="label">{label}</Text>}
      {Platform.OS === 'ios' ? (
        <Touchable testID={testID} aria-label={label} aria-valuetext={shown} onPress={() => setIsOpen(true)}>
          {face}
        </Touchable>
      ) : (
        <View>
          {face}
          {/* The system's control cannot be styled, so it lies unseen over the face and takes the tap. */}
          <Picker<T>
            testID={testID}
            aria-label={label}
            accessibilityLabel={label}
            prompt={label}
            selectedValue={value}
            onValueChange={(chosen) => onChange(chosen)}
            onFocus={() => setIsOpen(true)}
            onBlur={() => setIsOpen(false)}
            style={styles.unseen}
          >
            {itemsOf(choices)}
          </Picker>
        </View>
      )}
      {hint ? (
        <Text variant="caption" tone="inkSoft">
          {hint}
        </Text>
      ) : null}
      {Platform.OS === 'ios' && isOpen && <WheelSheet {...props} onClose={() => setIsOpen(false)} />}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  field: { gap: SPACE.sm, flexShrink: 1 },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.xs,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.md,
    borderWidth: 1.5,
    borderColor: palette.outline,
    backgroundColor: palette.inset,
  },
  box: { minHeight: 52, paddingVertical: SPACE.sm, borderRadius: RADIUS.md },
  chip: { minHeight: TOUCH_SIZE, borderRadius: RADIUS.pill },
  snug: { gap: 0, paddingLeft: SPACE.md, paddingRight: SPACE.xs },
  active: { borderColor: palette.brand, backgroundColor: palette.brand },
  open: { borderColor: palette.ink },
  value: { flexShrink: 1 },
  unseen: { ...StyleSheet.absoluteFill, width: '100%', height: '100%', opacity: 0 },
  wheelItem: { color: palette.ink },
}));
