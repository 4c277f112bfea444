import type * as Firebase from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';
import { scrubError } from './crashReportsScrub';

interface RejectionTracking {
  enablePromiseRejectionTracker?(options: { allRejections: true; onUnhandled(id: number, error: unknown): void }): void;
}

/** Reporting must never be the next thing that fails. */
function withCrashlytics(call: (firebase: typeof Firebase, crashlytics: Firebase.Crashlytics) => unknown): void {
  if (Constants.expoConfig?.extra?.hasCrashReports !== true) return;
  try {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- a build without Firebase throws on loading it
    const firebase: typeof Firebase = require('@react-native-firebase/crashlytics');
    Promise.resolve(call(firebase, firebase.getCrashlytics())).catch(() => undefined);
  } catch {
    // The report is dropped.
  }
}

/** Reports an error that the app survived. */
export function reportError(error: unknown): void {
  if (__DEV__) console.error(error);
  withCrashlytics((firebase, crashlytics) => firebase.recordError(crashlytics, scrubError(error)));
}

/** The only identifier that reports carry. */
export function setCrashAccount(accountId: string | null): void {
  withCrashlytics((firebase, crashlytics) => firebase.setUserId(crashlytics, accountId ?? ''));
}

// Crashlytics installs its handler of fatal errors as it starts, so this one goes in front of it.
withCrashlytics((_, crashlytics) => {
  if (!crashlytics.isCrashlyticsCollectionEnabled) return;
  const reportFatal = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => reportFatal(scrubError(error), isFatal));
  // Crashlytics itself watches only a Promise polyfill, which Hermes does not use.
  (HermesInternal as RejectionTracking | null)?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_id, error) => reportError(error),
  });
});
