import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const GROUND = '#120b1e';
const APP_ID = 'app.stagesoundcue';

// Libraries ask for these; the app needs none of them.
const UNUSED_PERMISSIONS = [
  'RECORD_AUDIO',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'DOWNLOAD_WITHOUT_NOTIFICATION',
  'SYSTEM_ALERT_WINDOW',
  // A debug build loads its code from Metro.
  ...(process.env.STAGECUE_DEBUG ? [] : ['INTERNET']),
];

const config: ExpoConfig = {
  name: 'Stage Sound Cue',
  slug: 'stage-sound-cue',
  scheme: 'stagesoundcue',
  version,
  icon: './assets/icon.png',
  backgroundColor: GROUND,
  userInterfaceStyle: 'automatic',
  // Android has no per-size setting, so `device/orientation` holds phones upright.
  orientation: 'default',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: {
      ITSAppUsesNonExemptEncryption: false,
      UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait'],
      'UISupportedInterfaceOrientations~ipad': [
        'UIInterfaceOrientationPortrait',
        'UIInterfaceOrientationPortraitUpsideDown',
        'UIInterfaceOrientationLandscapeLeft',
        'UIInterfaceOrientationLandscapeRight',
      ],
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: GROUND,
    },
    blockedPermissions: UNUSED_PERMISSIONS.map(
      (name) => `android.permission.${name}`,
    ),
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    'expo-router',
    'expo-sqlite',
    'expo-font',
    'expo-asset',
    'expo-sharing',
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: GROUND,
      },
    ],
    [
      'expo-audio',
      {
        microphonePermission: false,
        recordAudioAndroid: false,
        enableBackgroundPlayback: true,
      },
    ],
    '@config-plugins/react-native-pdf',
    '@config-plugins/react-native-blob-util',
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
