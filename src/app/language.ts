import { AppState } from 'react-native';
import { setLanguage } from '../i18n/riderFormats';
import { useSettings } from '../stores/settings';

function follow(): void {
  setLanguage(useSettings.getState().language);
}

/** Keeps the app in the rider's language. Android changes the phone's without starting the app again. */
export function followLanguage(): void {
  follow();
  useSettings.subscribe(follow);
  AppState.addEventListener('change', (state) => state === 'active' && follow());
}
