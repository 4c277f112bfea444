import { existsSync } from 'node:fs';
import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';
import { version } from './package.json';

const ORANGE = '#FF7A33';
const NEAR_BLACK = '#050505';
const OFF_WHITE = '#FAFAFA';
const SMALL_ICON = './assets/status-icon.png';

const LOCATION_WHILE_IN_USE = 'Your location measures the route, speed and vertical drop of your runs.';
const LOCATION_ALWAYS =
  'Between Start and Stop, your location measures your runs while the phone is locked in your pocket.';
const MOTION = 'Motion and air pressure are used to score your turns and to measure vertical drop.';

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

const FIREBASE_PLUGINS: NonNullable<ExpoConfig['plugins']> = [
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
  // Firebase comes as Swift packages, which cannot be linked statically.
  ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
];

const config: ExpoConfig = {
  name: 'Ski Run Tracker',
  slug: 'ski-run-tracker',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    googleServicesFile: firebase?.ios,
    config: { usesNonExemptEncryption: false },
    // Plain HTTP reaches only a development server on the same network.
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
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
        locationWhenInUsePermission: LOCATION_WHILE_IN_USE,
        locationAlwaysAndWhenInUsePermission: LOCATION_ALWAYS,
        locationAlwaysPermission: LOCATION_ALWAYS,
        motionUsagePermission: MOTION,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: SMALL_ICON,
      },
    ],
    ['expo-sensors', { motionPermission: MOTION }],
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
    ...(firebase ? FIREBASE_PLUGINS : []),
  ],
  extra: { hasAndroidMapsKey: androidMapsKey !== undefined, hasCrashReports: firebase !== null },
};

// The app's notifications are all local. expo-notifications adds the push entitlement, which needs a paid team to sign.
export default withEntitlementsPlist(config, (entitlements) => {
  delete entitlements.modResults['aps-environment'];
  return entitlements;
});
