import Constants from 'expo-constants';

export interface Licence {
  name: string;
  text: string;
  /** Each with its copyright line. */
  libraries: string[];
}

export const APP_VERSION: string = Constants.expoConfig?.version ?? '';
export const LICENCES: Licence[] = Constants.expoConfig?.extra?.licences ?? [];
/** How riders can reach whoever publishes this build and runs its server. Empty if the build does not say. */
export const OPERATOR_CONTACT: string = process.env.EXPO_PUBLIC_OPERATOR_CONTACT ?? '';
