import { useNavigation } from '@react-navigation/native';
import { displayNameSchema } from '@ski/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { editProfile } from '../../app/cloud';
import { useAccount } from '../../stores/account';
import { useSettings } from '../../stores/settings';
import { Card, Section, SwitchField } from '../common';
import { birthYearTextSchema } from '../../services/birthYearText';
import { CountryField } from './CountryField';
import { SavedField } from './SavedField';

/** Who the rider is on the boards. */
export function ProfileSettings(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { displayName, birthYear, country, publicOnBoards, profileOwnerId } = useSettings();
  // Signed out there is no server to tell, and signing in brings the account's own choice.
  const hasAccount = useAccount(({ account }) => Boolean(account));
  return (
    <Section title={t('settings.profile')}>
      {/* The key drops any text that the last rider typed and could not save. */}
      <Card key={profileOwnerId}>
        <SavedField
          label={t('account.signUp.displayName')}
          hint={t('account.signUp.displayNameHint')}
          autoComplete="nickname"
          autoCorrect={false}
          savedText={displayName}
          schema={displayNameSchema}
          onSave={(name) => editProfile({ displayName: name })}
        />
        <SavedField
          label={t('settings.birthYear')}
          hint={t('settings.birthYearHint')}
          inputMode="numeric"
          autoComplete="birthdate-year"
          savedText={String(birthYear ?? '')}
          schema={birthYearTextSchema}
          onSave={(year) => editProfile({ birthYear: year })}
        />
        <CountryField value={country} onChange={(code) => editProfile({ country: code })} />
        <SwitchField
          label={t('account.signUp.visibility')}
          hint={t(hasAccount ? 'settings.visibilityHint' : 'settings.visibilitySignedOut')}
          value={hasAccount && publicOnBoards}
          onChange={(isPublic) =>
            hasAccount ? editProfile({ publicOnBoards: isPublic }) : navigation.navigate('SignIn')
          }
        />
      </Card>
    </Section>
  );
}
