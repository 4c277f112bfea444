// Generates both native projects from Expo's own template, with and without Firebase, and checks what the plugins wrote.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const SOURCES = ['app.config.ts', 'package.json', 'assets', 'locales', 'plugins', 'scripts'];
const FIREBASE_FILES = {
  GOOGLE_SERVICES_JSON: '{}',
  GOOGLE_SERVICE_INFO_PLIST: '<plist version="1.0"><dict/></plist>',
};

/** @type {(project: string, hasFirebase: boolean) => void} */
function prebuild(project, hasFirebase) {
  for (const source of SOURCES) cpSync(source, join(project, source), { recursive: true });
  symlinkSync(resolve('node_modules'), join(project, 'node_modules'), 'junction');
  /** @type {NodeJS.ProcessEnv} */
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  for (const [name, text] of Object.entries(FIREBASE_FILES)) {
    writeFileSync(join(project, name), text);
    env[name] = hasFirebase ? join(project, name) : '';
  }
  const template = resolve('node_modules/expo/template.tgz');
  const command = [resolve('node_modules/expo/bin/cli'), 'prebuild', '--no-install', '--template', template];
  execFileSync(process.execPath, command, { cwd: project, env, stdio: ['ignore', 'ignore', 'inherit'] });
}

for (const hasFirebase of [false, true]) {
  const project = mkdtempSync(join(tmpdir(), 'prebuild-'));
  /** @type {(path: string) => string} */
  const read = (path) => readFileSync(join(project, path), 'utf8');
  try {
    prebuild(project, hasFirebase);
    const appDelegate = read('ios/SkiRunTracker/AppDelegate.swift');
    const steps = /FirebaseApp\.configure|initializeReactHost|startReactNative|didFinishLaunchingWithOptions: launch/g;
    assert.deepEqual(appDelegate.match(steps), [
      ...(hasFirebase ? ['FirebaseApp.configure'] : []),
      'initializeReactHost',
      'didFinishLaunchingWithOptions: launch',
    ]);
    assert.match(appDelegate, /class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider/);
    assert.match(read('ios/SkiRunTracker/Info.plist'), /EXExpoAppSceneDelegate/);
    for (const language of ['en', 'de', 'fr']) {
      const permissionTexts = read(`ios/SkiRunTracker/Supporting/${language}.lproj/InfoPlist.strings`);
      for (const text of Object.values(JSON.parse(read(`locales/${language}.json`)).ios)) {
        assert.ok(permissionTexts.includes(text), text);
      }
      assert.ok(read('ios/SkiRunTracker/Info.plist').includes(`<string>${language}</string>`));
      assert.ok(read('android/app/src/main/res/xml/locales_config.xml').includes(`"${language}"`));
    }
    assert.match(read('android/gradle.properties'), /^android\.minSdkVersion=26$/m);
    console.log(`Both native projects prebuild ${hasFirebase ? 'with' : 'without'} Firebase.`);
  } finally {
    rmSync(project, { recursive: true });
  }
}
