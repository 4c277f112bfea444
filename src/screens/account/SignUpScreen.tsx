import { zodResolver } from '@hookform/resolvers/zod';
import { signUpSchema } from '@ski/contract';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccountForm } from '../../components/account/AccountForm';
import { EmailField, PasswordField } from '../../components/account/CredentialFields';
import { FormField, SwitchField } from '../../components/common';
import { cloud } from '../../services/sync/appCloud';
import { useSettings } from '../../stores/settings';

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation();
  const { displayName, birthYear, country, units } = useSettings();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: {
      email: '',
      password: '',
      profile: { displayName, birthYear, country, units, publicOnBoards: false },
    },
  });
  return (
    <AccountForm
      title={t('account.signUp.action')}
      intro={t('account.signUp.intro')}
      submitLabel={t('account.signUp.action')}
      handleSubmit={handleSubmit}
      onSubmit={cloud.signUp}
    >
      {() => (
        <>
          <EmailField control={control} name="email" />
          <PasswordField control={control} name="password" isNew />
          <FormField
            control={control}
            name="profile.displayName"
            label={t('account.signUp.displayName')}
            hint={t('account.signUp.displayNameHint')}
            autoComplete="nickname"
          />
          <Controller
            control={control}
            name="profile.publicOnBoards"
            render={({ field: { value, onChange } }) => (
              <SwitchField
                label={t('account.signUp.visibility')}
                hint={t('account.signUp.visibilityHint')}
                value={value}
                onChange={onChange}
              />
            )}
          />
        </>
      )}
    </AccountForm>
  );
}
