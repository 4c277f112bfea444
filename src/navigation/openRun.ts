import { navigationRef } from './navigationRef';

/** Shows a run's details, as soon as there are screens to show them on. */
export function openRun(runId: string): void {
  const open = (): void =>
    navigationRef.navigate('HomeTab', { screen: 'RunDetail', params: { runId }, initial: false });
  if (navigationRef.isReady()) return open();
  const stopWaiting = navigationRef.addListener('ready', () => {
    stopWaiting();
    open();
  });
}
