import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const appIdentifier = process.env.APP_IDENTIFIER ?? 'com.example.sandglass';

/** Without these, a store build would install and then fail to start or to draw its maps. */
const RELEASE_VARIABLES = [
  'APP_IDENTIFIER',
  'EXPO_PUBLIC_API_URL',
  'EXPO_PUBLIC_CONTACT_EMAIL',
  'EXPO_PUBLIC_OPERATOR_NAME',
  'GOOGLE_MAPS_ANDROID_API_KEY',
  'GOOGLE_MAPS_IOS_API_KEY',
];

const missingVariables = RELEASE_VARIABLES.filter((name) => !process.env[name]);
if (process.env.EAS_BUILD_PROFILE === 'production' && missingVariables.length > 0) {
  throw new Error(`A production build needs these variables: ${missingVariables.join(', ')}`);
}

const COLORS = { primary: '#0B7A75', dayBackground: '#F3FAF9', nightBackground: '#08161F' };

/** The text of iOS's location prompt. Its keys are the app's languages. */
const LOCATION_PURPOSES = {
  en: 'Sandglass uses your location to find beaches near you.',
  pt: 'O Sandglass usa a tua localização para encontrar praias perto de ti.',
  es: 'Sandglass usa tu ubicación para encontrar playas cerca de ti.',
  fr: 'Sandglass utilise votre position pour trouver les plages proches de vous.',
  de: 'Sandglass nutzt deinen Standort, um Strände in deiner Nähe zu finden.',
};

// The API's host serves the link pages. The systems verify links for https hosts only.
const linkHosts = apiUrl?.startsWith('https://') ? [new URL(apiUrl).hostname] : [];

const config: ExpoConfig = {
  name: 'Sandglass',
  slug: 'sandglass',
  scheme: 'sandglass',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  backgroundColor: COLORS.dayBackground,
  primaryColor: COLORS.primary,
  icon: './assets/icon.png',
  locales: Object.fromEntries(
    Object.entries(LOCATION_PURPOSES).map(([language, purpose]) => [
      language,
      { ios: { NSLocationWhenInUseUsageDescription: purpose } },
    ]),
  ),
  ios: {
    bundleIdentifier: appIdentifier,
    supportsTablet: true,
    icon: { light: './assets/icon.png', dark: './assets/icon-dark.png' },
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    // Lets a reminder through a Focus mode and the scheduled summary.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appIdentifier,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-foreground.png',
      backgroundImage: './assets/adaptive-background.png',
      monochromeImage: './assets/adaptive-monochrome.png',
      backgroundColor: COLORS.primary,
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: [
        { scheme: 'https', host, path: '/sign-in' },
        { scheme: 'https', host, path: '/setup' },
        { scheme: 'https', host, pathPrefix: '/plan/' },
      ],
    })),
  },
  plugins: [
    'expo-router',
    'expo-background-task',
    ['expo-localization', { supportedLocales: Object.keys(LOCATION_PURPOSES) }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_PURPOSES.en,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: COLORS.primary }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 200,
        backgroundColor: COLORS.dayBackground,
        dark: { image: './assets/splash-dark.png', backgroundColor: COLORS.nightBackground },
      },
    ],
    [
      'react-native-maps',
      {
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_API_KEY,
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY,
      },
    ],
    [
      '@sentry/react-native/expo',
      { organization: process.env.SENTRY_ORG, project: process.env.SENTRY_PROJECT },
    ],
  ],
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
};

export default config;
