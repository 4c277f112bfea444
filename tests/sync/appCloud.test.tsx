import '../../src/i18n';
import '../../src/app/backgroundFetch';
import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { addEventListener, configure } from '@react-native-community/netinfo';
import { configure as configureWaits, waitFor } from '@testing-library/react-native';
import { BackgroundFetchResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-fetch';
import { setItemAsync } from 'expo-secure-store';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';
import { appDatabase } from '../../src/db/appDatabase';
import { getRunWithDetail, insertRun } from '../../src/db/runs';
import { setCrashAccount } from '../../src/services/crashReports';
import { cloud, editProfile, startSync } from '../../src/app/cloud';
import { useAccount } from '../../src/stores/account';
import { useSettings } from '../../src/stores/settings';
import { madeUpRun } from '../support/madeUpRun';

configureWaits({ asyncUtilTimeout: 30_000 });

jest.mock('../../src/services/crashReports', () => ({ reportError: jest.fn(), setCrashAccount: jest.fn() }));
jest.mock('../../src/services/ridersApi', () => {
  const server = jest.requireActual('../../src/services/ridersApiMemory').createMemoryRidersApi();
  return { server, ridersApiFor: server.apiFor };
});
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-GB', measurementSystem: 'metric' }] }));
jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => items.set(key, value)),
    deleteItemAsync: async (key) => items.delete(key),
  };
});
jest.mock('expo-background-fetch', () => ({
  BackgroundFetchResult: { NewData: 2, Failed: 3 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({
  defineTask: jest.fn(),
  isTaskRegisteredAsync: async () => {
    const { registerTaskAsync, unregisterTaskAsync } = jest.requireMock('expo-background-fetch');
    return registerTaskAsync.mock.calls.length > unregisterTaskAsync.mock.calls.length;
  },
}));

const { server } = jest.requireMock('../../src/services/ridersApi');
const PROFILE = { displayName: 'Ada', birthYear: 1990, country: 'CH', units: 'imperial', publicOnBoards: true };

function setAppState(state) {
  AppState.currentState = state;
  AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state));
}
const setConnected = (isConnected) => addEventListener.mock.calls[0][0]({ isConnected });

/** Saves a run, and returns a way to read its sync state. */
async function record() {
  const run = madeUpRun(Date.UTC(2025, 0, 15), { sessionId: randomUUID() });
  await appDatabase.write((db) => insertRun(db, run));
  await cloud.syncDue();
  return async () => (await appDatabase.read((db) => getRunWithDetail(db, run.id))).syncState;
}

beforeAll(startSync);
beforeEach(async () => {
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
  expect(configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
});

test('the token is only in the keychain, where a locked phone can read it', async () => {
  const [key, token, options] = setItemAsync.mock.lastCall;
  expect([key, options]).toEqual([expect.stringMatching(/^[\w.-]+$/), { keychainAccessible: 'afterFirstUnlock' }]);
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(token);
});

test('crash reports and the background fetch follow signing in and out', async () => {
  expect(setCrashAccount).toHaveBeenLastCalledWith(useAccount.getState().account.id);
  expect(registerTaskAsync).toHaveBeenLastCalledWith('sync', expect.objectContaining({ minimumInterval: 900 }));
  await cloud.signOut();
  await waitFor(() => expect(unregisterTaskAsync).toHaveBeenCalledTimes(registerTaskAsync.mock.calls.length));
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

test('a background fetch sends the runs of a pocketed phone', async () => {
  setAppState('background');
  const syncState = await record();
  const [, runTask] = defineTask.mock.calls.find(([name]) => name === 'sync');
  expect(await runTask()).toBe(BackgroundFetchResult.NewData);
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
