import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import { speak, speaking, stopSpeaking } from '..';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn(async () => {}) }));

beforeEach(() => jest.clearAllMocks());

test.each([
  ['en-GB', undefined],
  ['pl-PL', 'en'],
])(
  'on a device set to %s it reads slowly in English, apart from the sound effects',
  (locale, android) => {
    jest.spyOn(Intl, 'DateTimeFormat').mockReturnValue({ resolvedOptions: () => ({ locale }) });
    speak('7 times 8');
    const language = Platform.OS === 'android' ? android : 'en-GB';
    expect(Speech.speak.mock.calls).toMatchObject([
      ['7 times 8', { language, rate: 0.85, useApplicationAudioSession: false }],
    ]);
  },
);

test('it stops before it speaks, since the phone would queue the text', () => {
  speak('7 times 8');
  expect(Speech.stop.mock.invocationCallOrder[0]).toBeLessThan(
    Speech.speak.mock.invocationCallOrder[0],
  );
});

test('stopping says nothing more', () => {
  stopSpeaking();
  expect(Speech.stop).toHaveBeenCalledTimes(1);
  expect(Speech.speak).not.toHaveBeenCalled();
});

test('it is speaking only while the latest text is heard', () => {
  speak('7 times 8');
  speak('6 times 9');
  const [earlier, latest] = Speech.speak.mock.calls.map(([, options]) => options);
  expect(speaking.getState()).toBe(false);
  latest.onStart();
  earlier.onStopped();
  expect(speaking.getState()).toBe(true);
  latest.onDone();
  expect(speaking.getState()).toBe(false);
});
