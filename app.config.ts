import { existsSync } from 'node:fs';
import type { ConfigContext, ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, withEntitlementsPlist } from 'expo/config-plugins';

const PAGE_COLOUR = '#0D0D0D';
const ACTION_COLOUR = '#00C9B1';
const PHOTOS_REASON = 'Choose photos for your progress, your posts and messages to the coach team.';

/** Libraries and the native template declare these, and the app uses none of them. */
const UNUSED_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // expo-notifications brings remote push, the install referrer and launchers' icon badges.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

function setting(name: string, usual: string, form: RegExp, wanted: string): string {
  const value = process.env[name] || usual;
  if (!form.test(value)) throw new Error(`${name} must be ${wanted}.`);
  return value;
}

/** A release that could never reach its server fails to build. Phones refuse plain http in one. */
function serverAddress(): string | undefined {
  // Expo tells a config nothing about its command. Xcode and Gradle bundle by `export:embed`.
  const isRelease = / export:embed (?!.*--dev[ =]true)/.test(process.argv.join(' '));
  if (!isRelease) return process.env.EXPO_PUBLIC_API_URL;
  const wanted = 'the server’s https address in a release, such as https://coach.example.com';
  return setting('EXPO_PUBLIC_API_URL', '', /^https:\/\/[^\s/?#]+(\/[^\s?#]*)?$/, wanted);
}

/** Reminders are local, but expo-notifications sets up remote push on both phones. */
function withoutRemotePush(config: ExpoConfig): ExpoConfig {
  const withoutEntitlement = withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
  return withAndroidManifest(withoutEntitlement, (manifest) => {
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults),
      'firebase_messaging_auto_init_enabled',
      'false',
    );
    return manifest;
  });
}

const FIREBASE_PLUGINS: NonNullable<ExpoConfig['plugins']> = [
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
  ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
];

export default function appConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const appId = setting(
    'APP_ID',
    'com.example.homeworkoutmealplan',
    /^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i,
    'words of letters and digits joined by dots, such as com.yourname.coach',
  );
  const build = setting('BUILD_NUMBER', '1', /^[1-9]\d{0,8}$/, 'a whole number from 1');
  // react-native.config.js links Firebase by the same two files.
  const [appleFirebase, androidFirebase] = [
    './GoogleService-Info.plist',
    './google-services.json',
  ].map((file) => (existsSync(`${projectRoot}/${file}`) ? file : undefined));

  return withoutRemotePush({
    name: 'Home Workout Meal Plan',
    slug: 'home-workout-meal-plan',
    scheme: 'homeworkoutmealplan',
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    backgroundColor: PAGE_COLOUR,
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: appId,
      buildNumber: build,
      usesAppleSignIn: true,
      googleServicesFile: appleFirebase,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: appId,
      versionCode: Number(build),
      adaptiveIcon: {
        foregroundImage: './assets/mark.png',
        monochromeImage: './assets/mark.png',
        backgroundColor: PAGE_COLOUR,
      },
      // The server is the backup, and a member's figures stay out of Google's.
      allowBackup: false,
      blockedPermissions: UNUSED_PERMISSIONS,
      googleServicesFile: androidFirebase,
    },
    web: { output: 'single', favicon: './assets/icon.png' },
    plugins: [
      'expo-router',
      'expo-apple-authentication',
      ['expo-audio', { microphonePermission: false, recordAudioAndroid: false }],
      [
        'expo-image-picker',
        { photosPermission: PHOTOS_REASON, microphonePermission: false, cameraPermission: false },
      ],
      ['expo-notifications', { icon: './assets/mark.png', color: ACTION_COLOUR }],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        { image: './assets/mark.png', imageWidth: 200, backgroundColor: PAGE_COLOUR },
      ],
      ...(appleFirebase || androidFirebase ? FIREBASE_PLUGINS : []),
    ],
    extra: { serverUrl: serverAddress() },
    experiments: { reactCompiler: true },
  });
}
