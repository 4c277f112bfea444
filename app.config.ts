import { existsSync } from 'node:fs';
import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';
import { ios as usageTexts } from './locales/en.json';
import { version } from './package.json';
import { listLicences } from './scripts/licences';

const ORANGE = '#FF7A33';
const NEAR_BLACK = '#050505';
const OFF_WHITE = '#FAFAFA';
const SMALL_ICON = './assets/status-icon.png';

/** The texts of the system's permission dialogs, by language. */
const PERMISSION_TEXTS = { en: './locales/en.json', de: './locales/de.json', fr: './locales/fr.json' };

/** expo-location starts no foreground service before Android 8, so a locked phone would stop recording. */
const ANDROID_8 = 26;

/** A setting that is left empty is not set. */
function setting(name: string): string | undefined {
  return process.env[name] || undefined;
}

/** Both or neither, since Firebase's plugins stop a prebuild that lacks either file. */
function firebaseFiles(): { android: string; ios: string } | null {
  const [android, ios] = [setting('GOOGLE_SERVICES_JSON'), setting('GOOGLE_SERVICE_INFO_PLIST')];
  if (!android && !ios) return null;
  if (android && ios && existsSync(android) && existsSync(ios)) return { android, ios };
  throw new Error('Set GOOGLE_SERVICES_JSON and GOOGLE_SERVICE_INFO_PLIST both to files that exist, or set neither.');
}

const appId = setting('APP_ID') ?? 'app.skiruntracker';
const androidMapsKey = setting('ANDROID_MAPS_KEY');
const firebase = firebaseFiles();

const config: ExpoConfig = {
  name: 'Ski Run Tracker',
  slug: 'ski-run-tracker',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: PERMISSION_TEXTS,
  ios: {
    bundleIdentifier: appId,
    googleServicesFile: firebase?.ios,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // Plain HTTP reaches only a development server on the same network.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      // Without it a locked iPhone speaks no run's result. The plugins add the other modes.
      UIBackgroundModes: ['audio'],
    },
  },
  android: {
    package: appId,
    googleServicesFile: firebase?.android,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: NEAR_BLACK,
    },
    // A rider's tracks leave the phone only by sync or export.
    allowBackup: false,
    // The task manager's jobs crash without RECEIVE_BOOT_COMPLETED, which it does not declare.
    permissions: ['ACTIVITY_RECOGNITION', 'POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED', 'WAKE_LOCK'],
    blockedPermissions: ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'].map(
      (name) => `android.permission.${name}`,
    ),
  },
  web: { favicon: './assets/favicon.png' },
  plugins: [
    [
      'expo-location',
      {
        locationWhenInUsePermission: usageTexts.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: usageTexts.NSLocationAlwaysAndWhenInUseUsageDescription,
        locationAlwaysPermission: usageTexts.NSLocationAlwaysAndWhenInUseUsageDescription,
        motionUsagePermission: usageTexts.NSMotionUsageDescription,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: SMALL_ICON,
      },
    ],
    ['expo-sensors', { motionPermission: usageTexts.NSMotionUsageDescription }],
    // Lets the phone's own settings offer a language for this app alone.
    ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
    'expo-background-fetch',
    ['expo-notifications', { icon: SMALL_ICON, color: ORANGE }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: OFF_WHITE,
        dark: { backgroundColor: NEAR_BLACK },
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: androidMapsKey }],
    [
      'expo-build-properties',
      {
        android: { minSdkVersion: ANDROID_8 },
        // iOS 27 ends an app that has no scenes. Firebase comes as Swift packages, which cannot be linked statically.
        ios: { enableSceneSupport: true, ...(firebase && { useFrameworks: 'dynamic' }) },
      },
    ],
    './plugins/withReactHostAtLaunch',
    ...(firebase ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics'] : []),
  ],
  extra: {
    hasAndroidMapsKey: androidMapsKey !== undefined,
    hasCrashReports: firebase !== null,
    licences: listLicences(),
  },
};

// The app's notifications are all local. expo-notifications adds the push entitlement, which needs a paid team to sign.
export default withEntitlementsPlist(config, (entitlements) => {
  delete entitlements.modResults['aps-environment'];
  return entitlements;
});
