import { defineConfig } from 'vitest/config';

/** These mock no module and keep no state in one, so a worker loads their imports once for all of them. */
const SHARING_MODULES = ['{packages,src/db,src/recorder,src/services}/**/*.test.ts'];

// Everything that runs without React Native. Tests that need it are named *.test.tsx and run under Jest.
export default defineConfig({
  test: {
    // By default one core is left idle, which on two halves the speed.
    maxWorkers: '100%',
    testTimeout: 120_000,
    hookTimeout: 120_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'isolated',
          include: ['{backend,src,tests}/**/*.test.ts'],
          exclude: [...SHARING_MODULES, '**/node_modules/**'],
          // Optimising the embedded PostgreSQL's WebAssembly costs more than a test gains from it.
          execArgv: ['--liftoff-only'],
        },
      },
      { extends: true, test: { name: 'shared', include: SHARING_MODULES, isolate: false, restoreMocks: true } },
    ],
  },
});
