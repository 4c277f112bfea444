import { zodResolver } from '@hookform/resolvers/zod';
import { passwordResetSchema } from '@ski/contract';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccountForm } from '../../components/account/AccountForm';
import { EmailField, PasswordField } from '../../components/account/CredentialFields';
import { FormField } from '../../components/common';
import { cloud } from '../../app/cloud';
import type { ScreenProps } from '../../app/routes';

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(passwordResetSchema),
    defaultValues: { email: route.params.email, recoveryCode: '', password: '' },
  });
  return (
    <AccountForm
      title={t('account.reset.title')}
      intro={t('account.reset.intro')}
      submitLabel={t('account.reset.action')}
      issuesCode
      handleSubmit={handleSubmit}
      onSubmit={cloud.resetPassword}
    >
      {(submit) => (
        <>
          <EmailField control={control} name="email" />
          <FormField
            control={control}
            name="recoveryCode"
            label={t('account.reset.code')}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
          />
          <PasswordField
            control={control}
            name="password"
            label={t('account.reset.newPassword')}
            isNew
            onSubmitEditing={submit}
          />
        </>
      )}
    </AccountForm>
  );
}
