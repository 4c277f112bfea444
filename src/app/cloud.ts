import AsyncStorage from '@react-native-async-storage/async-storage';
import { t } from 'i18next';
import { AppState } from 'react-native';
import { appDatabase } from '../db/appDatabase';
import { queryClient } from './queryClient';
import { navigationRef } from '../navigation/navigationRef';
import { refreshAccount, useAccount } from '../stores/account';
import { refreshNetwork, useNetwork } from '../stores/network';
import { loadSettings, useSettings } from '../stores/settings';
import { useSync } from '../stores/sync';
import { showToast } from '../stores/toasts';
import { reportError, setCrashAccount } from '../services/crashReports';
import { ridersApiFor } from '../services/ridersApi';
import { tokenStore } from '../services/tokenStore';
import { createCloud, type Cloud } from '../services/sync/cloud';

/** The first part of the key of every query that the server answers. */
export const SERVER_QUERY = 'server';

let isApplyingProfile = false;
let isInBackgroundFetch = false;

export const cloud: Cloud = createCloud({
  database: appDatabase,
  storage: AsyncStorage,
  tokens: tokenStore,
  apiFor: ridersApiFor,
  reportError,
  canSync: () => useNetwork.getState().isOnline && (AppState.currentState !== 'background' || isInBackgroundFetch),
  onStatus: (status) => useSync.setState(status),
  onStillHidden: () => showToast(t('account.stillHidden'), 'bad'),
  applyProfile(fields) {
    isApplyingProfile = true;
    useSettings.setState(fields);
    isApplyingProfile = false;
  },
});

export function refreshServerQueries(): void {
  const filters = { queryKey: [SERVER_QUERY] };
  // A query's first answer would otherwise be waited for and kept, though it was asked for before the change.
  void queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters));
}

/** The form opens once, when the session ends. A later launch only reminds, since the rider may be about to start. */
function askToSignIn(hasJustExpired: boolean): void {
  showToast(t('account.status.expired'));
  if (!hasJustExpired) return;
  const openForm = (): void => navigationRef.navigate('SignIn');
  if (navigationRef.isReady()) openForm();
  else navigationRef.addListener('ready', openForm);
}

/** Connects sync to what sets it off. Called once, as the bundle loads. */
export async function startSync(): Promise<void> {
  await loadSettings();
  useSettings.subscribe((after, before) => {
    if (isApplyingProfile) return;
    cloud.editProfile(before, after).catch((error: unknown) => {
      reportError(error);
      showToast(t('common.saveFailed'), 'bad');
    });
  });
  useAccount.subscribe(({ account }, before) => {
    if (account?.state === 'expired') askToSignIn(before.account?.state === 'signedIn');
    setCrashAccount(account?.id ?? null);
    void cloud.syncNow();
  });
  useNetwork.subscribe((now, before) => {
    if (now.isOnline !== before.isOnline) void cloud.syncNow();
  });
  useSync.subscribe((now, before) => {
    if (before.isSyncing && !now.isSyncing) refreshServerQueries();
  });
  AppState.addEventListener('change', (state) => {
    if (state === 'active') void refreshNetwork().then(cloud.syncNow);
  });
  appDatabase.onChange(() => void refreshAccount());
  await refreshAccount();
}

export async function syncInBackground(): Promise<void> {
  await Promise.all([loadSettings(), refreshNetwork()]);
  isInBackgroundFetch = true;
  await cloud.syncDue();
  isInBackgroundFetch = false;
}
