import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountSection } from '../../components/account/AccountSection';
import { DeleteAccountSection } from '../../components/account/DeleteAccountSection';
import { HiddenRidersSection } from '../../components/account/HiddenRidersSection';
import { Screen } from '../../components/common';
import { NotificationsOff } from '../../components/settings/NotificationsOff';
import { PhoneSettings } from '../../components/settings/PhoneSettings';
import { DataSection } from '../../components/import/DataSection';
import { DisplaySettings, RidingSettings } from '../../components/settings/Preferences';
import { ProfileSettings } from '../../components/settings/ProfileSettings';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen isTabRoot title={t('common.tabs.settings')}>
      <NotificationsOff why={t('onboarding.notifications.offHint')} />
      <AccountSection />
      <ProfileSettings />
      <HiddenRidersSection />
      <RidingSettings />
      <DisplaySettings />
      <DataSection />
      <PhoneSettings />
      <DeleteAccountSection />
    </Screen>
  );
}
