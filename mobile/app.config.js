const path = require('node:path');
const { withGradleProperties } = require('expo/config-plugins');

const APP_ID = process.env.APP_ID || 'org.prelude.app';
const FONT_NAMES = ['Inter-Regular', 'Inter-Medium', 'Inter-SemiBold', 'Lora-SemiBold'];

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (apiUrl && !/^(https:\/\/|http:\/\/(localhost|127\.0\.0\.1)(:|\/|$))/.test(apiUrl)) {
  throw new Error(`EXPO_PUBLIC_API_URL must start with https://, but is "${apiUrl}"`);
}

/** Absolute, because the dev workspace loads this config too. */
function resolveAsset(fileName) {
  return path.join(__dirname, 'assets', fileName);
}

/** AsyncStorage's default on Android is 6 MB, which an editor of many large wards could fill. */
function withLargerStorage(config) {
  const property = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '64' };
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter(({ key }) => key !== property.key),
      property,
    ];
    return gradleConfig;
  });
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
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.gms.permission.AD_ID',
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
    withLargerStorage,
  ],
};
