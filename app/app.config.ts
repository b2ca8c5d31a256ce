import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.forereel';
const BACKGROUND_COLOR = '#000000';
const LINK_PATHS = ['/open/', '/auth/link'];

// The systems verify only https hosts, so a build for a local server claims none.
const linkBaseUrls = [process.env.EXPO_PUBLIC_API_URL ?? '']
  .filter(url => url.startsWith('https://'))
  .map(url => new URL(url));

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
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    usesAppleSignIn: true,
    associatedDomains: linkBaseUrls.map(url => `applinks:${url.hostname}`),
    googleServicesFile: process.env.GOOGLE_SERVICES_PLIST,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    // Expo's template asks for these, and the app uses none.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    intentFilters: linkBaseUrls.map(url => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: LINK_PATHS.map(path => ({
        scheme: 'https',
        host: url.hostname,
        pathPrefix: url.pathname.replace(/\/$/, '') + path,
      })),
    })),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
  },
  plugins: [
    // Plugins edit AppDelegate.swift in reverse order. Scene support deletes the
    // line at which Firebase inserts its start-up, so it must be listed first.
    [
      'expo-build-properties',
      // The Firebase iOS SDK requires frameworks, and the iOS 27 SDK scenes.
      { ios: { useFrameworks: 'dynamic', enableSceneSupport: true } },
    ],
    '@react-native-firebase/app',
    '@react-native-firebase/crashlytics',
    '@react-native-vector-icons/ionicons',
    'expo-apple-authentication',
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-sqlite',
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
