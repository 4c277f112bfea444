// What a phone build is made from, as far as that can be read without compiling it.
import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { version } from '../../package.json';

const EXPO = 'node_modules/expo/bin/cli';
const AUTOLINKING = 'node_modules/expo/bin/autolinking';
const KOTLIN = 'modules/ride-motion/android/src/main/java/expo/modules/ridemotion';

const folder = mkdtempSync(join(tmpdir(), 'firebase-'));
// Set to nothing, so that a developer's own .env has no say.
const BARE = { GOOGLE_SERVICES_JSON: '', GOOGLE_SERVICE_INFO_PLIST: '', ANDROID_MAPS_KEY: '' };
const FULL = {
  GOOGLE_SERVICES_JSON: join(folder, 'google-services.json'),
  GOOGLE_SERVICE_INFO_PLIST: join(folder, 'GoogleService-Info.plist'),
  ANDROID_MAPS_KEY: 'maps-key',
};
writeFileSync(FULL.GOOGLE_SERVICES_JSON, '{}');
writeFileSync(FULL.GOOGLE_SERVICE_INFO_PLIST, '<plist version="1.0"><dict/></plist>');
afterAll(() => rmSync(folder, { recursive: true }));

async function run(command: string[], settings: Record<string, string>) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1', ...settings };
  const { stdout } = await promisify(execFile)(process.execPath, [...command, '--json'], { env, maxBuffer: 1e8 });
  return JSON.parse(stdout);
}

describe.each([
  ['without Firebase files or a maps key', BARE, false],
  ['with Firebase files and a maps key', FULL, true],
])('%s', (_, settings, isFull) => {
  let config: any;
  beforeAll(async () => {
    config = await run([EXPO, 'config', '--type', 'introspect'], settings);
  });

  test('the Android manifest has what background recording needs, and no more', () => {
    const { manifest } = config._internal.modResults.android.manifest;
    const permissions = manifest['uses-permission']
      .filter(({ $ }: any) => $['tools:node'] !== 'remove')
      .map(({ $ }: any) => $['android:name'].replace('android.permission.', ''));
    expect(permissions.sort()).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACTIVITY_RECOGNITION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
    const [application] = manifest.application;
    expect(application.$['android:allowBackup']).toBe('false');
    expect(application.$).not.toHaveProperty('android:usesCleartextTraffic');
    const mapsKey = application['meta-data'].find(({ $ }: any) => $['android:name'].endsWith('geo.API_KEY'));
    expect(mapsKey?.$['android:value']).toBe(isFull ? 'maps-key' : undefined);
  });

  test('Info.plist has a scene, the background modes and usage texts, and nothing is signed for push', () => {
    const { infoPlist, entitlements } = config._internal.modResults.ios;
    expect(infoPlist.UIBackgroundModes.sort()).toEqual(['audio', 'fetch', 'location']);
    expect(infoPlist).toMatchObject({
      CFBundleShortVersionString: version,
      NSLocationWhenInUseUsageDescription: expect.stringContaining('your runs'),
      NSLocationAlwaysAndWhenInUseUsageDescription: expect.stringContaining('locked'),
      NSMotionUsageDescription: expect.stringContaining('your turns'),
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
      UIApplicationSceneManifest: {
        UISceneConfigurations: {
          UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
        },
      },
    });
    expect(entitlements).toEqual({});
  });

  test('the app is told what it has, and Firebase is linked only with its files', async () => {
    expect(config.extra).toMatchObject({ hasAndroidMapsKey: isFull, hasCrashReports: isFull });
    expect(config._internal.modResults.ios.podfileProperties['ios.useFrameworks']).toBe(isFull ? 'dynamic' : undefined);
    const { dependencies } = await run([AUTOLINKING, 'react-native-config', '--platform', 'ios'], settings);
    expect(Object.keys(dependencies).filter((name) => name.includes('firebase'))).toHaveLength(isFull ? 2 : 0);
  });
});

test('one Firebase file without the other is refused, with the remedy', async () => {
  await expect(run([EXPO, 'config'], { ...FULL, GOOGLE_SERVICES_JSON: '' })).rejects.toThrow('or set neither');
});

describe('the Android motion module', () => {
  const source = ['RideMotionModule.kt', 'Batch.kt'].map((name) => readFileSync(join(KOTLIN, name), 'utf8')).join('');

  test('is found by autolinking, under the name of its class', async () => {
    const { modules } = await run([AUTOLINKING, 'resolve', '--platform', 'android'], BARE);
    const [project] = modules.find(({ packageName }: any) => packageName === 'ride-motion').projects;
    const className = `${source.match(/^package (.+)/)![1]}.${source.match(/class (\w+) : Module\(\)/)![1]}`;
    expect(project.modules).toMatchObject([{ classifier: className }]);
  });

  test('uses each name that the TypeScript side expects', () => {
    const declared = readFileSync('modules/ride-motion/index.ts', 'utf8');
    const expected = [...declared.matchAll(/(?:^ {2}|<\{ |\(')(\w+)[:(']/gm)].map(([, name]) => name);
    const given = [...source.matchAll(/(?<!Suppress\()"(\w+)"/g)].map(([, name]) => name);
    expect(new Set(given)).toEqual(new Set(expected));
  });
});
