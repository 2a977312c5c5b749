import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APP_ID = 'app.tallyhop';
const PAGE = '#FBF3E6';

const config: ExpoConfig = {
  name: 'Tallyhop',
  slug: 'tallyhop',
  version,
  icon: './assets/icon.png',
  orientation: 'default',
  userInterfaceStyle: 'light',
  backgroundColor: PAGE,
  ios: {
    bundleIdentifier: APP_ID,
    // Google returns from sign-in to a URL whose scheme is the app's id.
    scheme: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // TLS for everything on the internet. A development build reaches its server over the LAN.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    versionCode: 2,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#CDEAF6' },
    allowBackup: false,
    predictiveBackGestureEnabled: false,
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      // Comes with expo-application, which is used only for the app's id.
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  web: { favicon: './assets/favicon.png', lang: 'en-GB', themeColor: PAGE },
  plugins: [
    './plugins/withAndroidStorage',
    // An app built with the iOS 27 SDK does not start without scenes.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-local-authentication', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 200, backgroundColor: PAGE },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
  ],
};

export default config;
