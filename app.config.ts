import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withGradleProperties } from 'expo/config-plugins';

const APP_ID = 'app.tallyhop';
const PAGE = '#FBF3E6';

const config: ExpoConfig = {
  name: 'Tallyhop',
  slug: 'tallyhop',
  version: '1.0.0',
  // Google returns from sign-in to a URL whose scheme is the app's id.
  scheme: APP_ID,
  icon: './assets/icon.png',
  orientation: 'default',
  userInterfaceStyle: 'light',
  backgroundColor: PAGE,
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // TLS for everything on the internet. A development build reaches its server over the LAN.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#CDEAF6' },
    // A device-only profile must not leave the device, in a backup either.
    allowBackup: false,
    predictiveBackGestureEnabled: false,
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { favicon: './assets/favicon.png', lang: 'en-GB', themeColor: PAGE },
  plugins: [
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

// Android caps AsyncStorage at 6 MB, which a class tablet would fill within a year.
export default withGradleProperties(config, (gradle) => {
  AndroidConfig.BuildProperties.updateAndroidBuildProperty(
    gradle.modResults,
    'AsyncStorage_db_size_in_MB',
    '256',
  );
  return gradle;
});
