import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'de.vorbohne.app';
const BACKGROUND_COLOR = '#120B07';

const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription: 'Vorbohne uses the camera to scan pickup codes at the counter.',
    NSLocationWhenInUseUsageDescription: 'Vorbohne uses your location to show cafés near you.',
  },
  de: {
    NSCameraUsageDescription: 'Vorbohne nutzt die Kamera, um Abholcodes an der Theke zu scannen.',
    NSLocationWhenInUseUsageDescription:
      'Vorbohne nutzt deinen Standort, um dir Cafés in deiner Nähe zu zeigen.',
  },
};

const config: ExpoConfig = {
  name: 'Vorbohne',
  slug: 'vorbohne',
  description: 'Kaffee vorbestellen, mit PayPal bezahlen und ohne Anstehen abholen.',
  version: '1.0.0',
  scheme: 'vorbohne',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  locales: { en: { ios: PERMISSION_TEXTS.en }, de: { ios: PERMISSION_TEXTS.de } },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    // A backup would copy saved orders and pickup codes off the device.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
  },
  web: {
    bundler: 'metro',
    output: 'single',
    favicon: './assets/favicon.png',
    themeColor: BACKGROUND_COLOR,
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BACKGROUND_COLOR },
    ],
    [
      'expo-camera',
      {
        cameraPermission: PERMISSION_TEXTS.en.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PERMISSION_TEXTS.en.NSLocationWhenInUseUsageDescription,
        motionUsagePermission: false,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-localization', { supportedLocales: ['de', 'en'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-font',
    'expo-web-browser',
  ],
};

export default config;
