import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import type { FieldValues, UseFormHandleSubmit } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { appDatabase } from '../../db/appDatabase';
import { countUnownedRuns } from '../../db/syncAccounts';
import { useAction } from '../../hooks/useAction';
import { useAccount } from '../../stores/account';
import { Button, Failure, Screen, Text } from '../common';
import { AdoptSheet } from './AdoptSheet';
import { RecoveryCode } from './RecoveryCode';

const FORM_ROUTES = ['SignIn', 'SignUp', 'ResetPassword'];

interface AccountFormProps<Input extends FieldValues, Output> {
  title: string;
  intro: string;
  submitLabel: string;
  handleSubmit: UseFormHandleSubmit<Input, Output>;
  /** Signs the rider in, and resolves with a recovery code where the server issued one. */
  onSubmit: (values: Output) => Promise<string | void>;
  /** The fields. `submit` is for the last one's return key. */
  children: (submit: () => void) => ReactNode;
  /** Ways to the other forms. */
  footer?: ReactNode;
}

/** A screen that ends signed in: its form, then any recovery code, then the question about the phone's runs. */
export function AccountForm<Input extends FieldValues, Output>(props: AccountFormProps<Input, Output>): ReactElement {
  const { title, intro, submitLabel, handleSubmit, onSubmit, children, footer } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount((state) => state.account);
  const [recoveryCode, setRecoveryCode] = useState<string | null>(null);
  const [unownedCount, setUnownedCount] = useState(0);

  function leave(): void {
    const openForms = navigation.getState()?.routes.filter((route) => FORM_ROUTES.includes(route.name));
    if (openForms?.length) navigation.dispatch(StackActions.pop(openForms.length));
  }

  async function offerAdoption(): Promise<void> {
    // Settings makes the same offer, so a failed read must not keep the rider here.
    const runCount = await appDatabase.read(countUnownedRuns).catch(() => 0);
    if (runCount > 0) setUnownedCount(runCount);
    else leave();
  }

  const send = useAction(async (values: Output) => {
    const code = await onSubmit(values);
    if (code) setRecoveryCode(code);
    else await offerAdoption();
  });
  const submit = (): void => void handleSubmit(send.run)();

  return (
    // The key scrolls the code into view, wherever the form was left.
    <Screen key={recoveryCode} title={recoveryCode ? t('account.recovery.title') : title}>
      {recoveryCode ? (
        <RecoveryCode code={recoveryCode} onSaved={() => void offerAdoption()} />
      ) : (
        <>
          <Text tone="inkSoft">{intro}</Text>
          {children(submit)}
          <Failure message={send.failure} />
          <Button label={submitLabel} isBusy={send.isBusy} onPress={submit} testID="account-submit" />
          {footer}
        </>
      )}
      {account && unownedCount > 0 && <AdoptSheet account={account} runCount={unownedCount} onClose={leave} />}
    </Screen>
  );
}
