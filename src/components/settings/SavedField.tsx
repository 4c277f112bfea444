import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppState, type TextInputProps } from 'react-native';
import { z } from 'zod';
import { showToast } from '../../stores/toasts';
import { FormField } from '../common';

interface SavedFieldProps<Value> extends TextInputProps {
  label: string;
  hint: string;
  savedText: string;
  schema: z.ZodType<Value, string>;
  onSave: (value: Value) => void;
}

/** Saves its text when the rider leaves the field, the screen or the app. Refused text stays, with the reason under it. */
export function SavedField<Value>({ savedText, schema, onSave, ...props }: SavedFieldProps<Value>): ReactElement {
  const { label } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { control, handleSubmit, getValues, reset } = useForm({
    resolver: zodResolver(z.object({ text: schema })),
    values: { text: savedText },
    // A profile that arrives from another phone must not replace what is being typed.
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });

  function showAsSaved(text: string): void {
    reset({ text }, { keepDirtyValues: false, keepErrors: false });
  }

  function save(onRefused?: () => void): void {
    if (getValues('text') === savedText) return showAsSaved(savedText);
    void handleSubmit(({ text: value }) => {
      onSave(value as Value);
      showAsSaved(String(value ?? ''));
      showToast(t('settings.saved', { label }), 'good');
    }, onRefused)();
  }

  // A phone's field keeps its focus when a tab is pressed or the app is left.
  useEffect(() => {
    const saveOrWarn = (): void => save(() => showToast(t('settings.notSaved', { label }), 'bad'));
    const stopWatchingScreen = navigation.addListener('blur', saveOrWarn);
    const appWatch = AppState.addEventListener('change', (state) => state === 'background' && save());
    return () => {
      stopWatchingScreen();
      appWatch.remove();
    };
  });

  return <FormField control={control} name="text" returnKeyType="done" onBlur={() => save()} {...props} />;
}
