import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ProfileFields } from '@ski/contract';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { shallow } from 'zustand/shallow';
import type { StoredAccount } from '../db/schema';
import { profileOf, type ProfileEdits } from '../db/syncAccounts';
import type { Language } from '../i18n/languages';

/** An account's profile lives in SQLite, and is only copied here. `displayName` is empty until the rider sets one. */
export interface Settings extends Required<ProfileFields> {
  /** The account whose profile this is. Null while signed out, when the fields wait for a sign-up. */
  profileOwnerId: string | null;
  profileId: string;
  createdAt: number;
  appearance: 'system' | 'light' | 'dark';
  language: Language | 'system';
  /** Each run's result is said aloud, on the lift or at rest. */
  speaksResults: boolean;
  isOnboarded: boolean;
}

/** What must not pass to the next rider of this phone. */
export const NOBODY = { displayName: '', birthYear: null, country: null, publicOnBoards: false } satisfies ProfileEdits;

function defaultSettings(): Settings {
  const [{ measurementSystem, regionCode }] = getLocales();
  // Browsers give no measurement system.
  const isImperial = measurementSystem ? measurementSystem === 'us' : regionCode === 'US';
  return {
    profileOwnerId: null,
    profileId: randomUUID(),
    createdAt: Date.now(),
    ...NOBODY,
    units: isImperial ? 'imperial' : 'metric',
    equipment: 'ski',
    stance: 'regular',
    appearance: 'system',
    language: 'system',
    speaksResults: false,
    isOnboarded: false,
  };
}

/** Change a setting with `useSettings.setState`, and a field of the profile with `editProfile`. */
export const useSettings = create<Settings>()(
  persist(defaultSettings, {
    name: 'settings',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

let loading: Promise<void> | undefined;

/** Resolves once the stored settings are in the store. */
export function loadSettings(): Promise<void> {
  return (loading ??= Promise.resolve(useSettings.persist.rehydrate()));
}

function profileToShow(account: StoredAccount | null, shownOwnerId: string | null): Partial<Settings> {
  if (account?.state === 'signedIn' || account?.state === 'expired') {
    return { ...profileOf(account), profileOwnerId: account.id };
  }
  if (shownOwnerId === null) return {};
  // The rider of a deleted account is asked whether to keep the rest.
  return { ...(account?.state === 'deleted' ? { publicOnBoards: false } : NOBODY), profileOwnerId: null };
}

/** Copies the profile of the account that signed in last, or takes it away if that account has left. */
export function showProfileOf(account: StoredAccount | null): void {
  const before = useSettings.getState();
  const after = { ...before, ...profileToShow(account, before.profileOwnerId) };
  if (!shallow(after, before)) useSettings.setState(after);
}
