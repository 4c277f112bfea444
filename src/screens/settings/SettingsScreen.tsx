import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountSection } from '../../components/account/AccountSection';
import { DeleteAccountSection } from '../../components/account/DeleteAccountSection';
import { Screen, Text } from '../../components/common';
import { DisplaySettings, RidingSettings } from '../../components/settings/Preferences';
import { ProfileSettings } from '../../components/settings/ProfileSettings';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen isTabRoot title={t('common.tabs.settings')}>
      <AccountSection />
      <ProfileSettings />
      <RidingSettings />
      <DisplaySettings />
      <Text variant="caption" tone="inkSoft" centered testID="app-version">
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </Text>
      <DeleteAccountSection />
    </Screen>
  );
}
