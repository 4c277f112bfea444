jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('../../src/db/appDatabase', () => ({ appDatabase: require('./memoryDatabase').memoryDatabase() }));
// The icon font loads after the first render, outside any test's act().
jest.mock('@expo/vector-icons/Ionicons', () => () => null);
jest.mock('expo-sqlite/kv-store', () => ({ Storage: { getItemSync: () => null, setItemSync: () => undefined } }));
