import { installNativeModules } from './native';

installNativeModules();

// No test reaches the network. One that expects a request says what the reply is.
globalThis.fetch = jest.fn(() => Promise.reject(new TypeError('Network request failed')));

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// expo-audio reaches for its native classes on import, and jest-expo has no stand-in for them.
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => {}),
  createAudioPlayer: jest.fn(() => ({
    play: jest.fn(),
    pause: jest.fn(),
    seekTo: jest.fn(async () => {}),
  })),
}));

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: (name) => jest.requireActual('./native').native[name] },
  getHostComponent: (name) => name,
}));
