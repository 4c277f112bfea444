import AsyncStorage from '@react-native-async-storage/async-storage';
import type { TokenStore } from './accountSession';

/** A browser has no keychain, so the preview keeps its token with the site's other data. */
export const tokenStore: TokenStore = AsyncStorage;
