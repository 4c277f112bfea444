import { execSync } from 'node:child_process';
import { resolve } from 'node:path';
import { defineConfig } from '@playwright/test';

const APP_URL = 'http://localhost:8081';
const TIME_ZONE = 'Europe/Zurich';
// The tests work out day keys too, and must agree with the browser on the date.
process.env.TZ = TIME_ZONE;
/** Outside CI, the tests use the servers of `npm start` where those are running. */
const reuseExistingServer = !process.env.CI;

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  forbidOnly: !reuseExistingServer,
  projects: [
    { name: 'acceptance', testMatch: 'acceptance/*.spec.ts' },
    { name: 'browser', testIgnore: 'acceptance/**' },
  ],
  webServer: [
    {
      command: 'npm run -s start -w @ski/backend',
      url: 'http://localhost:8787/api/v1/health',
      // Playwright empties this folder before each run.
      env: {
        DATA_DIR: resolve('test-results/server'),
        DATABASE_URL: '',
        PORT: '8787',
        DEMO_MODE: 'true',
        LOG_LEVEL: 'error',
      },
      gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
      reuseExistingServer,
    },
    {
      command: 'npx expo export --platform web --output-dir dist/web && npx expo serve dist/web --port 8081',
      url: APP_URL,
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' },
      timeout: 600_000,
      reuseExistingServer,
    },
  ],
  use: {
    baseURL: APP_URL,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: TIME_ZONE,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? execSync('command -v chromium', { encoding: 'utf8' }).trim(),
      args: [
        '--disable-gpu',
        '--disable-quic',
        '--no-first-run',
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
      ],
    },
  },
});
