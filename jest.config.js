const preset = require('jest-expo/jest-preset');

const ES_MODULES = 'supercluster|kdbush|flatbush|flatqueue|d3-[a-z-]+|internmap|uuid|';

// Tests that need React Native are named *.test.tsx. The rest run under Vitest.
module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/src', '<rootDir>/tests'],
  testMatch: ['**/*.test.tsx'],
  setupFiles: ['<rootDir>/tests/support/jestSetup.js'],
  // A global is slow to reach from inside Jest's sandbox, and the engine reads these for every sample.
  sandboxInjectedGlobals: ['Math', 'Number', 'Object', 'Array', 'Float64Array', 'Float32Array', 'Symbol', 'Reflect'],
  maxWorkers: '100%',
  testTimeout: 120_000,
  transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ES_MODULES}`),
  ),
};
