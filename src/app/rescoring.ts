import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';
import { appDatabase } from '../db/appDatabase';
import { createRescorer } from '../recorder/rederive/rescorer';
import { reportError } from '../device/crashReports';
import { useRescoring } from '../stores/rescoring';
import { recorder } from './recorder';

/** Lets the first screen draw, and a burst of writes end. */
const SETTLE_MS = 1000;

const rescorer = createRescorer({
  database: appDatabase,
  newId: randomUUID,
  mayWork() {
    const { isLoaded, session } = recorder.status();
    return isLoaded && session?.state !== 'recording' && AppState.currentState !== 'background';
  },
  onRescored: (runCount) =>
    useRescoring.setState(({ untoldCount }) => ({ untoldCount: untoldCount + runCount, isCaughtUp: false })),
  reportError,
});

let timer: ReturnType<typeof setTimeout> | undefined;

async function catchUp(): Promise<void> {
  if (await rescorer.catchUp()) useRescoring.setState({ isCaughtUp: true });
}

function catchUpSoon(): void {
  clearTimeout(timer);
  timer = setTimeout(() => void catchUp(), SETTLE_MS);
}

/** Derives days again after an update, a Stop or another phone's correction. Called once, as the bundle loads. */
export async function startRescoring(): Promise<void> {
  await useRescoring.persist.rehydrate();
  appDatabase.onChange(catchUpSoon);
  recorder.subscribe(catchUpSoon);
  AppState.addEventListener('change', catchUpSoon);
  catchUpSoon();
}
