import { StackActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import type { FieldValues, UseFormHandleSubmit } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { appDatabase } from '../../db/appDatabase';
import { findUnownedRides, type UnownedRides } from '../../db/syncOwnership';
import { useAction } from '../../hooks/useAction';
import { useAccount } from '../../stores/account';
import { showToast } from '../../stores/toasts';
import { Button, Failure, Screen, Text } from '../common';
import { AdoptSheet } from './AdoptSheet';
import { RecoveryCode } from './RecoveryCode';

export const FORM_ROUTES = ['SignIn', 'SignUp', 'ResetPassword'];

interface AccountFormProps<Input extends FieldValues, Output> {
  title: string;
  intro: string;
  submitLabel: string;
  /** The server answers with a recovery code, so the rider cannot leave while it is on its way. */
  issuesCode?: boolean;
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
  const { title, intro, submitLabel, issuesCode = false, handleSubmit, onSubmit, children, footer } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount((state) => state.account);
  const [recoveryCode, setRecoveryCode] = useState<string | null>(null);
  const [unowned, setUnowned] = useState<UnownedRides | null>(null);

  function leave(): void {
    const openForms = navigation.getState()?.routes.filter((route) => FORM_ROUTES.includes(route.name));
    if (openForms?.length) navigation.dispatch(StackActions.pop(openForms.length));
  }

  async function offerAdoption(): Promise<void> {
    // Settings makes the same offer, so a failed read must not keep the rider here.
    const rides = await appDatabase.read(findUnownedRides).catch(() => null);
    if (rides) setUnowned(rides);
    else leave();
  }

  const send = useAction(async (values: Output) => {
    const code = await onSubmit(values);
    if (code) setRecoveryCode(code);
    else await offerAdoption();
  });
  const submit = (): void => void handleSubmit(send.run)();
  usePreventRemove(issuesCode && send.isBusy, () => showToast(t('account.recovery.wait')));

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
      {account && unowned && <AdoptSheet account={account} rides={unowned} onClose={leave} />}
    </Screen>
  );
}
