import * as Speech from 'expo-speech';
import i18next from 'i18next';

/** Says a line in the app's language, after any that is still being said. */
export function speak(text: string): void {
  // The app's own audio session on iOS is silenced by the lock and would stop the rider's music. The system's ducks it.
  Speech.speak(text, { language: i18next.language, useApplicationAudioSession: false });
}

export function stopSpeaking(): Promise<void> {
  return Speech.stop();
}
