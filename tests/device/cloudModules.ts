// The native halves of the keychain, NetInfo and background fetch, as their iOS source behaves. Import this first.
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { nativeModule, standIn } from './standIn';

jest.mock('@react-native-community/netinfo', () => jest.requireActual('@react-native-community/netinfo'));

const ACCESS = { AFTER_FIRST_UNLOCK: 0, AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1, WHEN_UNLOCKED: 5 };

export const system = {
  isLocked: false,
  isConnected: true,
  keychain: new Map<string, { value: string; access: number }>(),
  /** The options of each registered task. */
  tasks: new Map<string, object>(),
};

const finishers = new Map<string, (result: unknown) => void>();

const taskManager = nativeModule({
  EVENT_NAME: 'executeTask',
  isTaskRegisteredAsync: async (name: string) => system.tasks.has(name),
  notifyTaskFinishedAsync: async (_name: string, { eventId, result }) => finishers.get(eventId)!(result),
});

standIn({
  ExpoGo: null,
  ExpoTaskManager: taskManager,
  ExpoBackgroundFetch: {
    registerTaskAsync: async (name: string, options: object) => void system.tasks.set(name, options),
    async unregisterTaskAsync(name: string) {
      if (!system.tasks.delete(name)) throw new Error(`Task '${name}' not found.`);
    },
  },
  ExpoSecureStore: {
    ...ACCESS,
    async getValueWithKeyAsync(key: string) {
      const item = system.keychain.get(key);
      if (system.isLocked && item?.access === ACCESS.WHEN_UNLOCKED) throw new Error('User interaction is not allowed.');
      return item?.value ?? null;
    },
    /** Overwriting an item keeps its class. */
    async setValueWithKeyAsync(value: string, key: string, { keychainAccessible = ACCESS.WHEN_UNLOCKED }) {
      system.keychain.set(key, { value, access: system.keychain.get(key)?.access ?? keychainAccessible });
    },
    deleteValueWithKeyAsync: async (key: string) => void system.keychain.delete(key),
  },
});

/** iOS does not say whether the internet can be reached, which is when NetInfo would probe a host. */
const networkState = () => ({ type: system.isConnected ? 'cellular' : 'none', isConnected: system.isConnected });

Object.assign(NativeModules.RNCNetInfo, { getCurrentState: async () => networkState() });

export function setConnected(isConnected: boolean) {
  system.isConnected = isConnected;
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', networkState());
}

/** Resolves with the result that the task reports to the system. */
export function runTask(taskName: string) {
  if (!system.tasks.has(taskName)) throw new Error('The system runs only a registered task.');
  const eventId = `event ${finishers.size}`;
  return new Promise((resolve) => {
    finishers.set(eventId, resolve);
    taskManager.emit('executeTask', { data: {}, error: null, executionInfo: { eventId, taskName } });
  });
}

export const probes = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('No test has a network.'));
// expo-background-fetch says that it is deprecated.
jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
