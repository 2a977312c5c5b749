import { createHash, randomFillSync } from 'node:crypto';
import { DeviceEventEmitter, NativeModules } from 'react-native';

const resolving = (value = undefined) => jest.fn(async () => value);
const emitter = {
  addListener: () => ({ remove() {} }),
  removeAllListeners() {},
  listenerCount: () => 0,
};

/** Stand-ins for the Swift and Kotlin halves of native modules. Their JavaScript runs for real. */
export const native = {
  ExpoApplication: { applicationId: 'app.tallyhop' },
  ExpoAsset: { downloadAsync: resolving('file:///mock/bundle/font.ttf') },
  ExpoCrypto: {
    getRandomValues: randomFillSync,
    digestStringAsync: async (algorithm, text, { encoding }) =>
      createHash(algorithm).update(text).digest(encoding),
  },
  ExpoHaptics: {
    selectionAsync: resolving(),
    impactAsync: resolving(),
    notificationAsync: resolving(),
  },
  ExpoLocalAuthentication: { authenticateAsync: resolving({ success: true }) },
  ExpoNetwork: {
    addListener: (event, listener) => DeviceEventEmitter.addListener(event, listener),
    getNetworkStateAsync: resolving({ isConnected: true }),
  },
  ExpoPrint: { print: resolving(), printToFileAsync: jest.fn() },
  ExpoSharing: { shareAsync: resolving() },
  ExpoSpeech: { ...emitter, speak: resolving(), stop: resolving() },
  ExpoWebBrowser: { openAuthSessionAsync: jest.fn() },
  NitroGoogleSignin: {
    configure: jest.fn(),
    checkPlayServices: resolving(),
    presentExplicitSignIn: jest.fn(),
    signOut: resolving(),
  },
};

export function installNativeModules() {
  const core = jest.requireMock('expo-modules-core');
  for (const finder of ['requireNativeModule', 'requireOptionalNativeModule']) {
    const findStock = core[finder];
    core[finder] = (name) => native[name] ?? findStock(name);
  }
  for (const picker of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
    NativeModules[`RNC${picker}Picker`] = { open: jest.fn(), dismiss: resolving() };
  }
  NativeModules.RNCWebViewModule = {};
}
