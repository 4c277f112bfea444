import { AppState } from 'react-native';
import { setLanguage } from '../i18n/riderFormats';
import { loadSettings, useSettings } from '../stores/settings';

function follow(): void {
  setLanguage(useSettings.getState().language);
}

/** Keeps the app in the rider's language. Android changes the phone's without starting the app again. */
export function followLanguage(): void {
  follow();
  useSettings.subscribe(follow);
  // A start with no screen needs the rider's choice too, for its notifications.
  void loadSettings();
  AppState.addEventListener('change', (state) => state === 'active' && follow());
}
