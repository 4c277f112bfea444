import { zodResolver } from '@hookform/resolvers/zod';
import { profileFieldsSchema, signUpSchema } from '@ski/contract';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccountForm } from '../../components/account/AccountForm';
import { EmailField, PasswordField } from '../../components/account/CredentialFields';
import { FormField, SwitchField } from '../../components/common';
import { birthYearTextSchema } from '../../services/birthYearText';
import { CountryField } from '../../components/settings/CountryField';
import { cloud } from '../../app/cloud';
import type { ScreenProps } from '../../app/routes';
import { useSettings } from '../../stores/settings';

const formSchema = signUpSchema.extend({ profile: profileFieldsSchema.extend({ birthYear: birthYearTextSchema }) });

/** Shows all that others could learn of the new rider, since the settings that fill it may be somebody else's. */
export function SignUpScreen({ route }: ScreenProps<'SignUp'>): ReactElement {
  const { t } = useTranslation();
  const { displayName, birthYear, country, units, equipment, stance } = useSettings();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      email: route.params?.email ?? '',
      password: '',
      profile: {
        displayName,
        birthYear: String(birthYear ?? ''),
        country,
        units,
        equipment,
        stance,
        publicOnBoards: false,
      },
    },
  });
  return (
    <AccountForm
      title={t('account.signUp.action')}
      intro={t('account.signUp.intro')}
      submitLabel={t('account.signUp.action')}
      issuesCode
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
          <FormField
            control={control}
            name="profile.birthYear"
            label={t('settings.birthYear')}
            hint={t('account.signUp.birthYearHint')}
            inputMode="numeric"
            autoComplete="birthdate-year"
          />
          <Controller
            control={control}
            name="profile.country"
            render={({ field: { value, onChange } }) => <CountryField value={value} onChange={onChange} />}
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
