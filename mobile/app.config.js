const path = require('node:path');

const APP_ID = process.env.APP_ID || 'org.prelude.app';
const FONT_NAMES = ['Inter-Regular', 'Inter-Medium', 'Inter-SemiBold', 'Lora-SemiBold'];

// expo-notifications brings these in with ShortcutBadger. Prelude sets no badge.
const LAUNCHER_BADGE_PERMISSIONS = [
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

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (apiUrl && !/^(https:\/\/|http:\/\/(localhost|127\.0\.0\.1)(:|\/|$))/.test(apiUrl)) {
  throw new Error(`EXPO_PUBLIC_API_URL must start with https://, but is "${apiUrl}"`);
}

/** Absolute, because the dev workspace loads this config too. */
function resolveAsset(fileName) {
  return path.join(__dirname, 'assets', fileName);
}

module.exports = {
  name: 'Prelude',
  slug: 'prelude',
  version: '1.0.0',
  scheme: 'prelude',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  icon: resolveAsset('icon.png'),
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
    privacyManifests: { NSPrivacyTracking: false },
  },
  android: {
    package: APP_ID,
    // A backup would copy a ward's private notes, and this device's id, to other phones.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: resolveAsset('adaptive-icon.png'),
      monochromeImage: resolveAsset('adaptive-icon.png'),
      backgroundColor: '#5B39E0',
    },
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.gms.permission.AD_ID',
      ...LAUNCHER_BADGE_PERMISSIONS,
    ],
  },
  web: { output: 'single', favicon: resolveAsset('favicon.png') },
  plugins: [
    ['expo-font', { fonts: FONT_NAMES.map((fontName) => resolveAsset(`fonts/${fontName}.ttf`)) }],
    [
      'expo-splash-screen',
      {
        image: resolveAsset('splash-icon.png'),
        imageWidth: 112,
        backgroundColor: '#C7D2FE',
        dark: { backgroundColor: '#0B1026' },
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: 'Prelude uses the camera only to scan your ward’s QR code.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Prelude uses your location to find wards near you, or to set your own ward’s location.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: resolveAsset('notification-icon.png'), color: '#4F46E5', defaultChannel: 'announcements' },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    '@react-native-community/datetimepicker',
    require.resolve('./plugins/withLargerStorage'),
    require.resolve('./plugins/withoutPushAutoInit'),
  ],
};
