import { zodResolver } from '@hookform/resolvers/zod';
import { signInSchema } from '@ski/contract';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccountForm } from '../../components/account/AccountForm';
import { EmailField, PasswordField } from '../../components/account/CredentialFields';
import { Button } from '../../components/common';
import type { ScreenProps } from '../../app/routes';
import { cloud } from '../../app/cloud';
import { useAccount } from '../../stores/account';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const account = useAccount((state) => state.account);
  const { control, handleSubmit, getValues } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: account?.email ?? '', password: '' },
  });
  const openForm = (name: 'SignUp' | 'ResetPassword'): void => navigation.navigate(name, { email: getValues('email') });
  return (
    <AccountForm
      title={t('account.signIn.action')}
      intro={t(account?.state === 'expired' ? 'account.signIn.expiredIntro' : 'account.signIn.intro')}
      submitLabel={t('account.signIn.action')}
      handleSubmit={handleSubmit}
      onSubmit={cloud.signIn}
      footer={
        <>
          <Button label={t('account.signUp.action')} kind="secondary" onPress={() => openForm('SignUp')} />
          <Button label={t('account.signIn.forgot')} kind="bare" onPress={() => openForm('ResetPassword')} />
        </>
      }
    >
      {(submit) => (
        <>
          <EmailField control={control} name="email" />
          <PasswordField control={control} name="password" onSubmitEditing={submit} />
        </>
      )}
    </AccountForm>
  );
}
