import type { ExpoConfig } from 'expo/config';

// Expo evaluates this file without Metro, so it cannot import the workspace's TypeScript packages.
// app-config.test.ts checks these values against them.
const SCHEME = 'projectdocs';
const PRIMARY_COLOR = '#12469B';
const WIDGET_NAME = 'QuickAccess';
const PUSH_CHANNEL_ID = 'messages';

const APP_NAME = 'Project Documentation';
const MAX_SHARED_FILE_COUNT = 100;

const identifier = process.env.APP_IDENTIFIER ?? 'com.example.projectdocumentation';
const appGroup = `group.${identifier}`;

const permissionTexts = {
  en: {
    NSCameraUsageDescription: 'The camera records photos and videos for your projects, and scans QR labels.',
    NSMicrophoneUsageDescription: 'The microphone records audio memos and the sound of videos.',
    NSLocationWhenInUseUsageDescription: 'Your position finds the nearest project and is stored with new memos.',
    NSLocalNetworkUsageDescription: "The app connects to your company's server, also if it is in the local network.",
    NSPhotoLibraryUsageDescription: 'You can import photos and videos from your library into a project.',
  },
  de: {
    NSCameraUsageDescription: 'Die Kamera nimmt Fotos und Videos für Ihre Projekte auf und scannt QR-Etiketten.',
    NSMicrophoneUsageDescription: 'Das Mikrofon nimmt Sprachmemos und den Ton von Videos auf.',
    NSLocationWhenInUseUsageDescription:
      'Ihr Standort zeigt das nächstgelegene Projekt und wird mit neuen Memos gespeichert.',
    NSLocalNetworkUsageDescription: 'Die App verbindet sich mit dem Server Ihrer Firma, auch im lokalen Netzwerk.',
    NSPhotoLibraryUsageDescription: 'Sie können Fotos und Videos aus Ihrer Mediathek in ein Projekt importieren.',
  },
};

const config: ExpoConfig = {
  name: APP_NAME,
  slug: 'project-documentation',
  version: '1.0.0',
  scheme: SCHEME,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: { ios: permissionTexts.en }, de: { ios: permissionTexts.de } },
  ios: {
    bundleIdentifier: identifier,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: permissionTexts.en,
  },
  android: {
    package: identifier,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: PRIMARY_COLOR },
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    // The template and libraries add these. The app uses the system pickers and its own directories.
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'DOWNLOAD_WITHOUT_NOTIFICATION',
      'SYSTEM_ALERT_WINDOW',
    ].map((name) => `android.permission.${name}`),
  },
  plugins: [
    './plugins/with-background-uploads.js',
    './plugins/with-backup-disabled.js',
    'expo-camera',
    'expo-image-picker',
    ['expo-audio', { enableBackgroundPlayback: false }],
    ['expo-localization', { supportedLocales: ['en', 'de'] }],
    [
      'expo-location',
      { locationAlwaysAndWhenInUsePermission: false, locationAlwaysPermission: false, motionUsagePermission: false },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: PRIMARY_COLOR, defaultChannel: PUSH_CHANNEL_ID },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: PRIMARY_COLOR }],
    [
      'expo-sharing',
      {
        ios: {
          enabled: true,
          appGroupId: appGroup,
          activationRule: {
            supportsText: true,
            supportsImageWithMaxCount: MAX_SHARED_FILE_COUNT,
            supportsMovieWithMaxCount: MAX_SHARED_FILE_COUNT,
            supportsFileWithMaxCount: MAX_SHARED_FILE_COUNT,
          },
        },
        android: { enabled: true, singleShareMimeTypes: ['*/*'], multipleShareMimeTypes: ['*/*'] },
      },
    ],
    [
      'expo-widgets',
      {
        groupIdentifier: appGroup,
        bundleIdentifier: `${identifier}.widgets`,
        widgets: [
          {
            name: WIDGET_NAME,
            displayName: APP_NAME,
            description: 'New photo memo and favourites',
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
            name: WIDGET_NAME,
            label: APP_NAME,
            minWidth: '180dp',
            minHeight: '64dp',
            targetCellWidth: 3,
            targetCellHeight: 2,
            resizeMode: 'horizontal|vertical',
          },
        ],
      },
    ],
  ],
};

export default config;
