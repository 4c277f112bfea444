import { defineConfig } from 'vitest/config';

// Everything that runs without React Native. Tests that need it are named *.test.tsx and run under Jest.
export default defineConfig({
  test: {
    include: ['{packages,backend,src,tests}/**/*.test.ts'],
    // By default one core is left idle, which on two halves the speed.
    maxWorkers: '100%',
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
