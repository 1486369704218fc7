import type { ExpoConfig } from 'expo/config';

import { androidFile, iosFile, isCrashlyticsLinked } from './firebase.config.js';

const APP_ID = 'jp.sekimap.app';
const BRAND_COLOR = '#0369A1';
const BACKDROP_COLOR = '#DAE5F3';

const ENGLISH_PERMISSION_TEXTS = {
  NSCameraUsageDescription: 'Sekimap uses the camera to photograph the parts that you survey.',
  NSPhotoLibraryUsageDescription: 'Sekimap adds the photos that you choose to your survey.',
};
const JAPANESE_PERMISSION_TEXTS = {
  NSCameraUsageDescription: '調査する部位を撮影するためにカメラを使用します。',
  NSPhotoLibraryUsageDescription: '選択した写真を調査記録に追加するために写真を使用します。',
};

// Libraries and the native template declare these. The system pickers need no storage permission.
const UNUSED_ANDROID_PERMISSIONS = [
  'DOWNLOAD_WITHOUT_NOTIFICATION',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];

const INTER_FONTS = ['400Regular', '500Medium', '600SemiBold', '700Bold'].map((style) => ({
  path: `./node_modules/@expo-google-fonts/inter/${style}/Inter_${style}.ttf`,
  weight: parseInt(style, 10),
}));

const CRASHLYTICS_PLUGINS: ExpoConfig['plugins'] = [
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
  ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
];

const apiUrl = process.env.SEKIMAP_API_URL;
if (process.env.NODE_ENV === 'production' && !apiUrl?.startsWith('https://')) {
  throw new Error(`A release build requires an HTTPS URL in SEKIMAP_API_URL, received ${apiUrl}`);
}

const config: ExpoConfig = {
  name: 'Sekimap',
  slug: 'sekimap',
  scheme: 'sekimap',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  locales: { en: { ios: ENGLISH_PERMISSION_TEXTS }, ja: { ios: JAPANESE_PERMISSION_TEXTS } },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    googleServicesFile: iosFile,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    googleServicesFile: androidFile,
    // A restored database would resend an old queue from another device.
    allowBackup: false,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      backgroundColor: BRAND_COLOR,
      foregroundImage: './assets/android-icon-foreground.png',
      monochromeImage: './assets/android-icon-monochrome.png',
    },
  },
  plugins: [
    [
      'expo-camera',
      {
        cameraPermission: ENGLISH_PERMISSION_TEXTS.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-font',
      {
        ios: { fonts: INTER_FONTS.map(({ path }) => path) },
        android: { fonts: [{ fontFamily: 'Inter', fontDefinitions: INTER_FONTS }] },
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: ENGLISH_PERMISSION_TEXTS.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'ja'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: BACKDROP_COLOR },
    ],
    'expo-sqlite',
    '@config-plugins/react-native-pdf',
    ...(isCrashlyticsLinked ? CRASHLYTICS_PLUGINS : []),
  ],
  extra: { apiUrl, isCrashlyticsLinked },
};

export default config;
