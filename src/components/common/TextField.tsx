import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import type { en } from '../../i18n/en';
import { FONT, RADIUS, SPACE, themedStyles, usePalette } from '../../theme';
import { Text } from './Text';

interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
}

export function TextField({ label, hint, error, ...props }: TextFieldProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const note = error ?? hint;
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <TextInput
        aria-label={label}
        placeholderTextColor={palette.inkSoft}
        style={[styles.input, error !== undefined && styles.invalid]}
        {...props}
      />
      {note ? (
        <Text variant="caption" tone={error ? 'bad' : 'inkSoft'} role={error ? 'alert' : undefined}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

interface FormFieldProps<Input extends FieldValues, Output> extends TextFieldProps {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
}

/** A text field of a form whose schema gives its errors as codes. */
export function FormField<Input extends FieldValues, Output>({
  control,
  name,
  error,
  ...props
}: FormFieldProps<Input, Output>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const code = fieldState.error?.message as keyof typeof en.common.invalid | undefined;
  return (
    <TextField
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={code ? t(`common.invalid.${code}`) : error}
      {...props}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  field: { gap: SPACE.sm },
  input: {
    minHeight: 52,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.md,
    borderWidth: 1.5,
    borderColor: palette.outline,
    backgroundColor: palette.inset,
    color: palette.ink,
    fontFamily: FONT.medium,
    fontSize: 17,
  },
  invalid: { borderColor: palette.bad },
}));
