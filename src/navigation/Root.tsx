import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToastClock } from '../hooks/useToastClock';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { useSettings } from '../stores/settings';
import { useIsDark, usePalette } from '../theme';
import { AccountPrompts } from './AccountPrompts';
import { navigationRef } from './navigationRef';
import { Tabs } from './Tabs';

export function Root(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const isOnboarded = useSettings((settings) => settings.isOnboarded);
  useToastClock();
  const theme: Theme = {
    ...DefaultTheme,
    dark: useIsDark(),
    colors: {
      primary: palette.brandInk,
      background: palette.page,
      card: palette.page,
      text: palette.ink,
      border: palette.outline,
      notification: palette.brand,
    },
  };
  if (!isOnboarded) return <OnboardingScreen />;
  return (
    <NavigationContainer ref={navigationRef} theme={theme} documentTitle={{ formatter: () => t('common.appName') }}>
      <Tabs />
      <AccountPrompts />
    </NavigationContainer>
  );
}
