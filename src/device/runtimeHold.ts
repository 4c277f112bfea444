import { AppState, Platform } from 'react-native';

/**
 * When Android starts the app with no screen, it ends the JavaScript 2 s after the last task has finished, and with it
 * the motion sensors. So one task is left unfinished for as long as such a start is recording.
 */
interface RuntimeHold {
  /** For each task to await. It is pending for the first one only, until the app is opened or `release` is called. */
  take(): Promise<void> | undefined;
  release(): void;
}

export function createRuntimeHold(): RuntimeHold {
  let isWanted = Platform.OS === 'android' && AppState.currentState !== 'active';
  let finishTask: (() => void) | undefined;

  function release(): void {
    isWanted = false;
    finishTask?.();
  }

  if (isWanted) AppState.addEventListener('change', (state) => state === 'active' && release());
  return {
    take: () => (isWanted && !finishTask ? new Promise((resolve) => (finishTask = resolve)) : undefined),
    release,
  };
}
