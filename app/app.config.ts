import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.forereel';
const BACKGROUND_COLOR = '#000000';

const config: ExpoConfig = {
  name: 'Forereel',
  slug: 'forereel',
  scheme: 'forereel',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    usesAppleSignIn: true,
    googleServicesFile: process.env.GOOGLE_SERVICES_PLIST,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
  },
  plugins: [
    '@react-native-firebase/app',
    '@react-native-firebase/crashlytics',
    'expo-apple-authentication',
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-sqlite',
    // The Firebase iOS SDK requires frameworks.
    ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: '#E50914' },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: BACKGROUND_COLOR,
      },
    ],
  ],
};

export default config;
