import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const bundleIdentifier = process.env.APP_BUNDLE_IDENTIFIER || 'com.example.showday';
const buildNumber = process.env.APP_BUILD_NUMBER || '1';
if (!/^[1-9]\d*$/.test(buildNumber)) {
  throw new Error(`APP_BUILD_NUMBER (${buildNumber}) must be a positive integer`);
}

const COLORS = { primary: '#0667B3', lightBackground: '#ECEEF9', darkBackground: '#0D1324' };

const WIDGET = {
  name: 'NextShift',
  label: 'Next shift',
  description: 'When and where you work next.',
};

const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription:
      'Showday uses the camera to scan receipts and barcodes, and to photograph damage.',
    NSFaceIDUsageDescription: 'Showday uses Face ID to unlock the app.',
    NSPhotoLibraryUsageDescription:
      'Showday uses the photo that you choose for a receipt or report.',
  },
  nl: {
    NSCameraUsageDescription:
      'Showday gebruikt de camera om bonnen en barcodes te scannen en schade te fotograferen.',
    NSFaceIDUsageDescription: 'Showday gebruikt Face ID om de app te ontgrendelen.',
    NSPhotoLibraryUsageDescription:
      'Showday gebruikt de foto die je kiest voor een bon of melding.',
  },
};

/** Permissions that the template or a library's manifest declares and the app does not use. */
const BLOCKED_ANDROID_PERMISSIONS = [
  // Expo's template, expo-file-system and expo-image-picker
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  // NetInfo
  'android.permission.ACCESS_WIFI_STATE',
  // Notifee
  'android.permission.ACCESS_NOTIFICATION_POLICY',
  'android.permission.BROADCAST_CLOSE_SYSTEM_DIALOGS',
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.SCHEDULE_EXACT_ALARM',
  // The install referrer, a dependency of expo-application
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // ShortcutBadger, a dependency of expo-notifications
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

const config: ExpoConfig = {
  name: 'Showday',
  slug: 'showday',
  scheme: 'showday',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: { ios: PERMISSION_TEXTS.en }, nl: { ios: PERMISSION_TEXTS.nl } },
  ios: {
    bundleIdentifier,
    buildNumber,
    appleTeamId: process.env.APPLE_TEAM_ID || undefined,
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...PERMISSION_TEXTS.en },
  },
  android: {
    package: bundleIdentifier,
    versionCode: Number(buildNumber),
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: COLORS.darkBackground,
    },
    allowBackup: false,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: COLORS.lightBackground,
        dark: { backgroundColor: COLORS.darkBackground },
      },
    ],
    ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { microphonePermission: false }],
    'expo-local-authentication',
    ['expo-mlkit-ocr', { iosEngine: 'vision' }],
    '@react-native-community/datetimepicker',
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: COLORS.primary, defaultChannel: 'updates' },
    ],
    [
      'expo-build-properties',
      // Gradle does not find Notifee's bundled core library without this repository.
      { android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] } },
    ],
    [
      'expo-widgets',
      {
        bundleIdentifier: `${bundleIdentifier}.widgets`,
        groupIdentifier: `group.${bundleIdentifier}`,
        widgets: [
          {
            name: WIDGET.name,
            displayName: WIDGET.label,
            description: WIDGET.description,
            ios: { supportedFamilies: ['systemSmall', 'systemMedium'] },
          },
        ],
      },
    ],
    [
      'react-native-android-widget',
      {
        widgets: [
          {
            ...WIDGET,
            minWidth: '140dp',
            minHeight: '110dp',
            targetCellWidth: 3,
            targetCellHeight: 2,
            resizeMode: 'horizontal|vertical',
            // Android's minimum interval.
            updatePeriodMillis: 30 * 60 * 1000,
          },
        ],
      },
    ],
    ['./plugins/withAsyncStorageSize.ts', { sizeMegabytes: 64 }],
    './plugins/withoutDeviceTransfer.ts',
  ],
};

export default config;
