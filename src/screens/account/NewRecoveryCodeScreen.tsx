import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from '@react-navigation/native';
import { passwordCheckSchema, type PasswordCheck } from '@ski/contract';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PasswordField } from '../../components/account/CredentialFields';
import { RecoveryCode } from '../../components/account/RecoveryCode';
import { Button, Failure, Screen, Text } from '../../components/common';
import { useAction } from '../../hooks/useAction';
import type { ScreenProps } from '../../app/routes';
import { isApiError } from '../../services/ridersApiError';
import { cloud } from '../../app/cloud';
import { showToast } from '../../stores/toasts';

export function NewRecoveryCodeScreen({ navigation, route }: ScreenProps<'NewRecoveryCode'>): ReactElement {
  const { t } = useTranslation();
  const [code, setCode] = useState<string | null>(null);
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(passwordCheckSchema),
    defaultValues: { password: '' },
  });
  const send = useAction(async (request: PasswordCheck) => {
    try {
      setCode(await cloud.replaceRecoveryCode(route.params.accountId, request));
    } catch (error) {
      if (!isApiError(error, 'wrongCredentials')) throw error;
      setError('password', { message: 'passwordWrong' });
    }
  });
  const submit = (): void => void handleSubmit(send.run)();
  // The old code may be gone already, so leaving now would leave the rider with none.
  usePreventRemove(send.isBusy, () => showToast(t('account.recovery.wait')));

  return (
    <Screen key={code} title={t(code ? 'account.recovery.title' : 'account.newCode.title')}>
      {code ? (
        <RecoveryCode code={code} onSaved={navigation.goBack} />
      ) : (
        <>
          <Text tone="inkSoft">{t('account.newCode.intro')}</Text>
          <PasswordField control={control} name="password" onSubmitEditing={submit} />
          <Failure message={send.failure} />
          <Button label={t('account.newCode.action')} isBusy={send.isBusy} onPress={submit} />
        </>
      )}
    </Screen>
  );
}
