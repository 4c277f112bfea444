import { Platform } from 'react-native';

/** Whose wording the text follows, since the two systems name their dialogs and settings differently. */
export const SYSTEM = Platform.OS === 'android' ? 'android' : 'ios';
