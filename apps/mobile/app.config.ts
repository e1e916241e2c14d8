import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';
import { version } from './package.json';

const APP_ID = process.env.APP_ID ?? 'app.wineryguide.mobile';
const WINE = '#5D1D2E';
const iosMapsKey = process.env.GOOGLE_MAPS_IOS_KEY;
const androidMapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY;
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const server = apiUrl?.startsWith('https://') ? new URL(apiUrl).hostname : undefined;

const config: ExpoConfig = {
  name: 'Winery Guide',
  slug: 'winery-guide',
  scheme: 'wineryguide',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    // Only a build without an https server, which is one for development, may reach a local one in the clear.
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: !server },
    },
    associatedDomains: server ? [`applinks:${server}`] : undefined,
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: WINE,
    },
    // Backups would carry cached messages off the phone.
    allowBackup: false,
    blockedPermissions: ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'].map(
      (name) => `android.permission.${name}`,
    ),
    intentFilters: server
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: ['/wineries', '/trails', '/day'].map((pathPrefix) => ({
              scheme: 'https',
              host: server,
              pathPrefix,
            })),
          },
        ]
      : undefined,
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  extra: { googleMaps: { ios: Boolean(iosMapsKey), android: Boolean(androidMapsKey) } },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: WINE }],
    [
      'expo-build-properties',
      { ios: { enableSceneSupport: true }, android: { usesCleartextTraffic: false } },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { iosGoogleMapsApiKey: iosMapsKey, androidGoogleMapsApiKey: androidMapsKey }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Your location is used to list the tasting rooms nearest to you.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // The library links Apple's motion API, and the App Store refuses an upload that gives no reason for it.
        motionUsagePermission:
          'The guide does not read your motion or fitness activity, and works without it.',
      },
    ],
    [
      'expo-calendar',
      {
        writeOnlyAccess: true,
        writeOnlyCalendarPermission: 'Winery events that you choose are added to your calendar.',
        calendarPermission: 'Winery events that you choose are added to your calendar.',
        remindersPermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Photos that you choose are sent in a message or shown on your winery’s page.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
  ],
};

// Android caps AsyncStorage at 6 MB, less than a large region's list, pins and trails.
export default withGradleProperties(config, (gradle) => {
  const key = 'AsyncStorage_db_size_in_MB';
  gradle.modResults = gradle.modResults.filter((line) => !('key' in line && line.key === key));
  gradle.modResults.push({ type: 'property', key, value: '64' });
  return gradle;
});
