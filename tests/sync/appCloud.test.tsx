import { probes, runTask, setConnected, system } from '../device/cloudModules';
import '../../src/i18n';
import '../../src/app/backgroundFetch';
import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure, waitFor } from '@testing-library/react-native';
import { BackgroundFetchResult } from 'expo-background-fetch';
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY } from 'expo-secure-store';
import { AppState } from 'react-native';
import { appDatabase } from '../../src/db/appDatabase';
import { getRunWithDetail, insertRun } from '../../src/db/runs';
import { isCodeUnconfirmed } from '../../src/db/syncAccounts';
import { setCrashAccount } from '../../src/device/crashReports';
import { cloud, confirmRecoveryCode, editProfile, startSync } from '../../src/app/cloud';
import { useAccount } from '../../src/stores/account';
import { useSettings } from '../../src/stores/settings';
import { madeUpRun } from '../support/madeUpRun';

configure({ asyncUtilTimeout: 30_000 });

jest.mock('../../src/device/crashReports', () => ({ reportError: jest.fn(), setCrashAccount: jest.fn() }));
jest.mock('../../src/services/ridersApi', () => {
  const server = jest.requireActual('../../src/services/ridersApiMemory').createMemoryRidersApi();
  return { server, ridersApiFor: server.apiFor };
});
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-GB', measurementSystem: 'metric' }] }));

const { server } = jest.requireMock('../../src/services/ridersApi');
const PROFILE = { displayName: 'Ada', birthYear: 1990, country: 'CH', units: 'imperial', publicOnBoards: true };

function setAppState(state) {
  AppState.currentState = state;
  AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state));
}

/** Saves a run, and returns a way to read its sync state. */
async function record() {
  const run = madeUpRun(Date.UTC(2025, 0, 15), { sessionId: randomUUID() });
  await appDatabase.write((db) => insertRun(db, run));
  await cloud.syncDue();
  return async () => (await appDatabase.read((db) => getRunWithDetail(db, run.id))).syncState;
}

beforeAll(startSync);
beforeEach(async () => {
  system.isLocked = false;
  setAppState('active');
  await cloud.signUp({ email: `${randomUUID()}@example.com`, password: 'powder day', profile: PROFILE });
  await waitFor(() => expect(useAccount.getState().account).toBeTruthy());
  await cloud.syncNow();
});
afterEach(async () => {
  await cloud.signOut();
  await waitFor(() => expect(useAccount.getState().account).toBeNull());
});

test('NetInfo probes no host', () => {
  setConnected(true);
  expect(probes).not.toHaveBeenCalled();
});

test('the token is only in the keychain, on this device alone, and goes at sign-out', async () => {
  const [{ value: token, access }] = [...system.keychain].find(([key]) => key.startsWith('token.'))!.slice(1);
  expect(access).toBe(AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY);
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(token);
  await cloud.signOut();
  expect(JSON.stringify([...system.keychain])).not.toContain(token);
});

test('crash reports and the background fetch follow signing in and out', async () => {
  expect(setCrashAccount).toHaveBeenLastCalledWith(useAccount.getState().account.id);
  expect(system.tasks.get('sync')).toMatchObject({ minimumInterval: 900 });
  await cloud.signOut();
  await waitFor(() => expect(system.tasks.size).toBe(0));
  expect(setCrashAccount).toHaveBeenLastCalledWith(null);
});

test.each([
  ['the app comes to the foreground', () => setAppState('background'), () => setAppState('active')],
  ['the phone reconnects', () => setConnected(false), () => setConnected(true)],
])('a run waits until %s', async (_, leave, comeBack) => {
  leave();
  const syncState = await record();
  expect(await syncState()).toBe('local');
  comeBack();
  await waitFor(async () => expect(await syncState()).toBe('synced'));
});

test('a background fetch sends the runs of a locked phone that came online while the app slept', async () => {
  setAppState('background');
  setConnected(false);
  const syncState = await record();
  Object.assign(system, { isLocked: true, isConnected: true });
  expect(await runTask('sync')).toBe(BackgroundFetchResult.NewData);
  expect(await syncState()).toBe('synced');
});

test("the account's profile fills the settings without being sent back, and an edit is sent", async () => {
  expect(useSettings.getState()).toMatchObject(PROFILE);
  expect(server.calls.map((call) => call.name)).not.toContain('putProfile');
  editProfile({ birthYear: null });
  const rider = server.riders.get(useAccount.getState().account.email);
  await waitFor(() => expect(rider.account.profile).toEqual({ ...PROFILE, birthYear: null }));
});

test("signing out leaves nothing of the profile for the phone's next rider, and signing in brings it back", async () => {
  const { email } = useAccount.getState().account;
  await cloud.signOut();
  await waitFor(() =>
    expect(useSettings.getState()).toMatchObject({
      displayName: '',
      birthYear: null,
      country: null,
      publicOnBoards: false,
    }),
  );
  await cloud.signIn({ email, password: 'powder day' });
  await waitFor(() => expect(useSettings.getState()).toMatchObject(PROFILE));
});

test('an edit that cannot be stored is taken back, so the switch does not show a visible rider as hidden', async () => {
  await cloud.syncNow();
  jest.spyOn(appDatabase, 'write').mockRejectedValueOnce(new Error('The disk is full.'));
  editProfile({ publicOnBoards: false });
  expect(useSettings.getState().publicOnBoards).toBe(false);
  await waitFor(() => expect(useSettings.getState().publicOnBoards).toBe(true));
});

test('a recovery code that is saved before the screens know of the account is not asked for again', async () => {
  const { email } = useAccount.getState().account;
  const isOwed = () => appDatabase.read((db) => isCodeUnconfirmed(db, email));
  expect(await isOwed()).toBe(true);
  useAccount.setState({ account: null, lastAccount: null });
  await confirmRecoveryCode();
  expect(await isOwed()).toBe(false);
});
