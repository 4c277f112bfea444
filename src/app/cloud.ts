import AsyncStorage from '@react-native-async-storage/async-storage';
import { t } from 'i18next';
import { AppState } from 'react-native';
import { appDatabase } from '../db/appDatabase';
import { getCurrentAccount, type ProfileEdits } from '../db/syncAccounts';
import { queryClient } from './queryClient';
import { refreshAccount, useAccount } from '../stores/account';
import { refreshNetwork, useNetwork } from '../stores/network';
import { loadSettings, useSettings } from '../stores/settings';
import { useSync } from '../stores/sync';
import { showToast } from '../stores/toasts';
import { reportError, setCrashAccount } from '../device/crashReports';
import { ridersApiFor } from '../services/ridersApi';
import { tokenStore } from '../services/tokenStore';
import { createCloud, type Cloud } from '../services/sync/cloud';

/** The first part of the key of every query that the server answers. */
export const SERVER_QUERY = 'server';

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
});

export function refreshServerQueries(): void {
  const filters = { queryKey: [SERVER_QUERY] };
  // A query's first answer would otherwise be waited for and kept, though it was asked for before the change.
  void queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters));
}

/** The one way to change the profile. It shows at once, and is taken back if the account cannot store it. */
export function editProfile(edits: ProfileEdits): void {
  const before = useSettings.getState();
  useSettings.setState(edits);
  if (useAccount.getState().account === null) return;
  cloud.editProfile(edits).catch((error: unknown) => {
    useSettings.setState(before);
    reportError(error);
    showToast(t('common.saveFailed'), 'bad');
  });
}

/** If this cannot be stored, the rider is only asked again. */
export function confirmRecoveryCode(): Promise<void> {
  return cloud.confirmCode().catch(reportError);
}

/** Release 1.0.0 kept the gear on the phone alone. A snowboard was the rider's choice, whereas skis may be the default. */
async function moveGearToAccount(): Promise<void> {
  const account = await appDatabase.read(getCurrentAccount);
  const { equipment, stance } = useSettings.getState();
  if (account?.profile === null && equipment === 'snowboard')
    void cloud.editProfile({ equipment, stance }).catch(reportError);
}

/** Connects sync to what sets it off. Called once, as the bundle loads. */
export async function startSync(): Promise<void> {
  await loadSettings();
  await moveGearToAccount().catch(reportError);
  useAccount.subscribe(({ account }, before) => {
    if (account === before.account) return;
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
