// The entry for `npm start` and the browser tests: the same app, on the emulators.
import Constants from 'expo-constants';
import { createElement } from 'react';
import { launch } from '@/app';
import { AccountChooser, chooseTestAccount } from './AccountChooser';
import { emulatorSettings } from './emulatorSettings';

// The emulators run on the computer that serves the app. They listen on IPv4 only.
const served =
  Constants.expoConfig?.hostUri?.split(':')[0] ?? globalThis.location?.hostname ?? 'localhost';
const host = served === 'localhost' ? '127.0.0.1' : served;

launch(
  {
    firebase: emulatorSettings(host),
    askGoogle: chooseTestAccount,
  },
  createElement(AccountChooser),
);
