// Stand-ins for the native modules alone. Expo's JavaScript, the device layer and all above it are the real ones.
import type { Device } from '../../src/device/types';
import { nativeModule, standIn } from './standIn';

export const SYSTEMS = ['ios', 'android'] as const;
export type System = (typeof SYSTEMS)[number];

export const NO_READINGS = {
  fixes: [],
  accelerometer: [],
  gyroscope: [],
  attitude: [],
  pressure: [],
  bootNs: 0,
  wallMs: 0,
};

/** A permission as expo-modules-core reports it. */
export function answer(status: string, more = {}) {
  return { status, granted: status === 'granted', canAskAgain: status !== 'denied', expires: 'never', ...more };
}

/** What outlives the app's process. */
function systemState(system: System) {
  const precise = system === 'ios' ? { ios: { accuracy: 'full' } } : { android: { accuracy: 'fine' } };
  return {
    foreground: answer('granted', precise),
    background: answer('granted'),
    motion: answer('granted'),
    notifications: answer('granted'),
    isLocationOn: true,
    batteryLevel: 0.8,
    isGpsOffWhenLocked: false,
    keyValues: new Map<string, string>(),
    /** The registered location task. */
    task: null as { name: string; options: Record<string, unknown> } | null,
  };
}

type SystemState = ReturnType<typeof systemState>;

function nativeModules(system: System, state: SystemState, appState: { currentState: string }) {
  const call = (body: (...args: any[]) => unknown = () => undefined) => jest.fn(async (...args) => body(...args));
  return {
    ExpoGo: null,
    ExpoLocation: nativeModule({
      getForegroundPermissionsAsync: call(() => state.foreground),
      getBackgroundPermissionsAsync: call(() => state.background),
      requestForegroundPermissionsAsync: call(() => state.foreground),
      requestBackgroundPermissionsAsync: call(() => state.background),
      hasServicesEnabledAsync: call(() => state.isLocationOn),
      hasStartedLocationUpdatesAsync: call(() => state.task !== null),
      startLocationUpdatesAsync: call((name, options) => {
        if (system === 'android' && appState.currentState !== 'active') throw new Error('Not from the background');
        state.task = { name, options };
      }),
      stopLocationUpdatesAsync: call(() => {
        if (!state.task) throw new Error('Task not found');
        state.task = null;
      }),
      watchPositionImplAsync: call(() => {
        if (!state.foreground.granted) throw new Error('Not authorized');
      }),
      removeWatchAsync: call(),
    }),
    ExpoTaskManager: nativeModule({
      EVENT_NAME: 'executeTask',
      notifyTaskFinishedAsync: call(),
      unregisterTaskAsync: call(),
    }),
    ExponentDeviceMotion: nativeModule({
      setUpdateInterval: call(),
      getPermissionsAsync: call(() => state.motion),
      requestPermissionsAsync: call(() => state.motion),
    }),
    ExpoBarometer: nativeModule({}),
    RideMotion: nativeModule({
      start: call(),
      stop: call(() => NO_READINGS),
      isGpsOffWhenLocked: call(() => state.isGpsOffWhenLocked),
    }),
    ExpoBattery: nativeModule({ getBatteryLevelAsync: call(() => state.batteryLevel) }),
    ExpoNotificationPermissionsModule: nativeModule({
      getPermissionsAsync: call(() => state.notifications),
      requestPermissionsAsync: call(() => state.notifications),
    }),
    ExpoNotificationScheduler: nativeModule({
      scheduleNotificationAsync: call(),
      cancelScheduledNotificationAsync: call(),
    }),
    ExpoNotificationPresenter: nativeModule({ dismissNotificationAsync: call() }),
    ExpoNotificationChannelManager: nativeModule({ setNotificationChannelAsync: call() }),
    ExpoNotificationsHandlerModule: nativeModule({ handleNotificationAsync: call() }),
  };
}

/** Starts a new process of the app, as far as the device layer. */
export function launch(system: System, state = systemState(system), currentState = 'active') {
  jest.resetModules();
  const core = jest.requireMock('expo-modules-core');
  const { AppState, Platform } = jest.requireActual('react-native');
  const select = (choices: Record<string, unknown>) => (system in choices ? choices[system] : choices.default);
  for (const platform of [Platform, core.Platform]) Object.assign(platform, { OS: system, select });
  const watchers = new Set<(state: string) => void>();
  Object.assign(AppState, {
    currentState,
    addEventListener: (_: string, watcher: (state: string) => void) => {
      watchers.add(watcher);
      return { remove: () => watchers.delete(watcher) };
    },
  });

  const native = nativeModules(system, state, AppState);
  standIn(native);
  // Jest resolves files as for iOS.
  const channels = 'expo-notifications/build/setNotificationChannelAsync';
  jest.doMock(channels, () => jest.requireActual(system === 'android' ? `${channels}.android` : channels));
  jest.doMock('expo-notifications/build/NotificationChannelManager', () => native.ExpoNotificationChannelManager);

  jest.doMock('expo-sqlite/kv-store', () => ({
    Storage: {
      getItemSync: (key: string) => state.keyValues.get(key) ?? null,
      setItemSync: (key: string, value: string) => state.keyValues.set(key, value),
    },
  }));

  jest.requireActual('../../src/i18n');
  const device: Device = jest.requireActual('../../src/device').device;
  let eventCount = 0;
  let deferred: { timestamp: number }[] = [];
  let reportedT: number | null = null;

  function runTask(data: unknown, error: unknown = null) {
    if (!state.task) return;
    const executionInfo = { eventId: `event ${eventCount++}`, taskName: state.task.name };
    native.ExpoTaskManager.emit('executeTask', { data, error, executionInfo });
  }

  return {
    device,
    native,
    state,
    moveTo(nextState: string) {
      AppState.currentState = nextState;
      watchers.forEach((watcher) => watcher(nextState));
    },
    /** Android ends the JavaScript of a start with no screen 2 s after this has fallen to 0. */
    unfinishedTaskCount: () => eventCount - native.ExpoTaskManager.notifyTaskFinishedAsync.mock.calls.length,
    taskCount: () => eventCount,
    runTask,
    /** As expo-location's task consumer does on either system: at once in front, else after the task's interval. */
    locate(location: { timestamp: number }) {
      if (!state.task) return;
      deferred.push(location);
      const waitedMs = location.timestamp - (reportedT ?? deferred[0].timestamp);
      if (AppState.currentState !== 'active' && waitedMs < Number(state.task.options.deferredUpdatesInterval ?? 0))
        return;
      runTask({ locations: deferred });
      deferred = [];
      reportedT = location.timestamp;
    },
  };
}

export type NativePhone = ReturnType<typeof launch>;
