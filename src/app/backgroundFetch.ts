import { BackgroundFetchResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-fetch';
import { defineTask, isTaskRegisteredAsync } from 'expo-task-manager';
import { createSerialQueue } from '../db/serialQueue';
import { useAccount } from '../stores/account';
import { useSync } from '../stores/sync';
import { reportError } from '../device/crashReports';
import { syncInBackground } from './cloud';

const TASK = 'sync';
/** The least that either system allows. It is a wish: the system picks the moment. */
const INTERVAL_S = 15 * 60;

// At module scope, since the system may start the app with no screen, and drops a task that is not defined by then.
defineTask(TASK, async () => {
  await syncInBackground();
  return useSync.getState().retryAt === null ? BackgroundFetchResult.NewData : BackgroundFetchResult.Failed;
});

async function setRegistered(isWanted: boolean): Promise<void> {
  if (isWanted === (await isTaskRegisteredAsync(TASK))) return;
  if (!isWanted) return unregisterTaskAsync(TASK);
  return registerTaskAsync(TASK, { minimumInterval: INTERVAL_S, stopOnTerminate: false, startOnBoot: true });
}

const inTurn = createSerialQueue();
// A phone that is signed out is never woken.
useAccount.subscribe(({ account }) => {
  inTurn(() => setRegistered(account?.state === 'signedIn')).catch(reportError);
});
