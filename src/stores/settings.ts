import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Gear, ProfileFields } from '@ski/contract';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** `displayName` is empty until the rider sets one. */
export interface Settings extends ProfileFields, Gear {
  profileId: string;
  createdAt: number;
  appearance: 'system' | 'light' | 'dark';
  isOnboarded: boolean;
}

function defaultSettings(): Settings {
  const [{ measurementSystem, regionCode }] = getLocales();
  // Browsers give no measurement system.
  const isImperial = measurementSystem ? measurementSystem === 'us' : regionCode === 'US';
  return {
    profileId: randomUUID(),
    createdAt: Date.now(),
    displayName: '',
    birthYear: null,
    country: null,
    units: isImperial ? 'imperial' : 'metric',
    publicOnBoards: false,
    equipment: 'ski',
    stance: 'regular',
    appearance: 'system',
    isOnboarded: false,
  };
}

/** Change a setting with `useSettings.setState`. */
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
