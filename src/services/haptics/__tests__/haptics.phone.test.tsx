import * as Haptics from 'expo-haptics';
import { buzz, setHapticsOn } from '..';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(async () => {}),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));

const CUES = [
  ['tap', 'selectionAsync', []],
  ['right', 'impactAsync', ['medium']],
  ['wrong', 'notificationAsync', ['warning']],
  ['reward', 'notificationAsync', ['success']],
];

beforeEach(() => {
  jest.clearAllMocks();
  setHapticsOn(true);
});

test.each(CUES)('%s calls %s', (cue, method, values) => {
  buzz(cue);
  expect(Haptics[method].mock.calls).toEqual([values]);
});

test.each(CUES)('%s does nothing while haptics are off', (cue, method) => {
  setHapticsOn(false);
  buzz(cue);
  expect(Haptics[method]).not.toHaveBeenCalled();
});
