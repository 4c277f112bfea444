import { fireEvent, render, screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';
import { Text } from 'react-native';
import { ErrorBoundary } from '../../src/components/common/ErrorBoundary';
import '../../src/i18n';
import { memoryDatabase } from '../support/memoryDatabase';

function start(hasCrashReports: boolean, overrides = {}) {
  const firebase = {
    getCrashlytics: jest.fn(() => ({ isCrashlyticsCollectionEnabled: true })),
    recordError: jest.fn(),
    setUserId: jest.fn(async () => null),
    ...overrides,
  };
  const onFatal = jest.fn();
  let handler: (error: unknown, isFatal: boolean) => void = onFatal;
  const trackRejections = jest.fn();
  Object.assign(globalThis, {
    ErrorUtils: { getGlobalHandler: () => handler, setGlobalHandler: (next: typeof handler) => (handler = next) },
    HermesInternal: { enablePromiseRejectionTracker: trackRejections },
  });
  jest.resetModules();
  jest.doMock('expo-constants', () => ({ expoConfig: { extra: { hasCrashReports } } }));
  jest.doMock('@react-native-firebase/crashlytics', () => firebase);
  const reports: typeof import('../../src/device/crashReports') = jest.requireActual('../../src/device/crashReports');
  const recorded = (): Error => firebase.recordError.mock.lastCall[1];
  return { ...reports, firebase, recorded, onFatal, trackRejections, crash: (error: unknown) => handler(error, true) };
}

beforeEach(() => void jest.spyOn(console, 'error').mockImplementation(() => undefined));
afterEach(() => jest.restoreAllMocks());

test('a screen that throws is replaced by a way to try again, and its error is reported', () => {
  const fault = new Error('Broken screen');
  let isBroken = true;
  function Fragile() {
    if (isBroken) throw fault;
    return <Text>Working</Text>;
  }
  render(<Fragile />, { wrapper: ErrorBoundary });
  expect(console.error).toHaveBeenCalledWith(fault);
  isBroken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(screen.getByText('Working')).toBeTruthy();
});

test('a failed query is reported with its cause and its frames, and without its values', async () => {
  const failure = await memoryDatabase()
    .write((db) => db.run(sql`insert into nowhere values (${46.51234}, ${'_p~iF~ps|U'})`))
    .catch((error) => error);
  expect(failure.stack).toContain('46.51234');

  const { reportError, recorded } = start(true);
  reportError(failure);
  expect(recorded().message).toBe('Failed query: insert into nowhere values (?, ?) (no such table: nowhere)');
  expect(recorded().stack).toMatch(/\n\s+at /);
  expect(recorded().stack).not.toMatch(/46\.51234|_p~iF/);
  expect(recorded().cause).toBeUndefined();
});

test.each([
  [new Error('GET /resorts?lat=46&lon=8 failed'), 'GET /resorts?… failed'],
  [new Error('No resort at 46.5123, -8.1'), 'No resort at <number>, <number>'],
  [new Error('No account for ada@example.com'), 'No account for <email>'],
  [{ lat: 46.5123 }, 'A thrown object'],
])('%p is reported as "%s", whether fatal, survived or an unhandled rejection', (error, message) => {
  const { reportError, crash, firebase, onFatal, trackRejections } = start(true);
  reportError(error);
  trackRejections.mock.lastCall[0].onUnhandled(1, error);
  crash(error);
  expect(firebase.recordError.mock.calls.map(([, sent]) => sent.message)).toEqual([message, message]);
  expect(onFatal.mock.calls).toEqual([[new Error(message), true]]);
});

test('reports carry the account id, and none after signing out', () => {
  const { setCrashAccount, firebase } = start(true);
  setCrashAccount('account-1');
  setCrashAccount(null);
  expect(firebase.setUserId.mock.calls.map((call: unknown[]) => call[1])).toEqual(['account-1', '']);
});

test('a build without Firebase never touches it', () => {
  const { reportError, setCrashAccount, firebase } = start(false);
  reportError(new Error('Fault'));
  setCrashAccount('account-1');
  expect(firebase.getCrashlytics).not.toHaveBeenCalled();
});

test('a failure of Firebase itself goes no further', () => {
  const getCrashlytics = jest.fn(() => {
    throw new Error('No Firebase app');
  });
  const { reportError } = start(true, { getCrashlytics });
  expect(() => reportError(new Error('Fault'))).not.toThrow();
  expect(getCrashlytics).toHaveBeenCalledTimes(2);
});
