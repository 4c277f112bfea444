import type { ComponentProps, ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '../common';

type FieldProps<Input extends FieldValues, Output> = Omit<ComponentProps<typeof FormField<Input, Output>>, 'label'>;

export function EmailField<Input extends FieldValues, Output>(props: FieldProps<Input, Output>): ReactElement {
  const { t } = useTranslation();
  return (
    <FormField
      label={t('account.email')}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Input extends FieldValues, Output>({
  isNew,
  ...props
}: FieldProps<Input, Output> & { isNew?: boolean; label?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <FormField
      label={t('account.password')}
      hint={isNew ? t('account.passwordHint') : undefined}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      secureTextEntry
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
