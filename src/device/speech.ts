import * as Speech from 'expo-speech';
import { currentLocale } from '../i18n/riderFormats';

/** Says a line in the app's language, after any that is still being said. */
export function speak(text: string): void {
  // With no region: few pairs of language and region have a voice, and without one the phone's own language reads it.
  const { language } = currentLocale();
  // The app's own audio session on iOS is silenced by the lock and would stop the rider's music. The system's ducks it.
  Speech.speak(text, { language, useApplicationAudioSession: false });
}

export function stopSpeaking(): Promise<void> {
  return Speech.stop();
}
