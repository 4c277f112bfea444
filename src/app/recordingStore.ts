import { AppState } from 'react-native';
import { create } from 'zustand';
import { recorder } from './recorder';
import type { RecorderStatus } from '../recorder/types';

const LIVE_UPDATE_MS = 500;

/** The recorder's state. The live figures in it move only while a screen calls `followLiveFigures`. */
export const useRecording = create<RecorderStatus>(recorder.status);

function update(): void {
  useRecording.setState(recorder.status());
}

function updateIfInFront(): void {
  if (AppState.currentState !== 'background') update();
}

// Nothing is drawn for a phone in a pocket, and the refresh on return brings the store up to date.
recorder.subscribe(updateIfInFront);
AppState.addEventListener('change', (state) => {
  if (state === 'active') void recorder.refresh();
});

/** Keeps the live figures moving, however fast samples arrive, until the returned function is called. */
export function followLiveFigures(): () => void {
  update();
  const timer = setInterval(updateIfInFront, LIVE_UPDATE_MS);
  return () => clearInterval(timer);
}
