import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { TokenStore } from './accountSession';

// By default the keychain is closed while the phone is locked, which is when a background fetch runs.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore: TokenStore = {
  getItem: (key) => getItemAsync(key, OPTIONS),
  setItem: (key, token) => setItemAsync(key, token, OPTIONS),
  removeItem: (key) => deleteItemAsync(key, OPTIONS),
};
