import { createHash } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';
import { DAY_MS } from '@/core';
import { players } from '@/services/players';
import { answer, inFront, openApp, savePin, startGame } from '../../../test/phone/app';
import { native } from '../../../test/phone/native';
import { ANDROID, pressBack, setAppState, tap, wait } from '../../../test/phone/system';

const GROWN_UPS = /^For grown-ups/;
const isLetIn = () => screen.queryByLabelText('Remove Lia') !== null;

async function openGrownUps() {
  await openApp('Lia');
  await tap('Settings', GROWN_UPS, ...'1985');
}

describe('the PIN', () => {
  beforeEach(async () => {
    await openApp('Lia');
    await savePin('2580');
    await tap('Settings', GROWN_UPS);
  });

  test('can be left by Back, half typed', async () => {
    await tap(...'25');
    await (ANDROID ? pressBack() : tap('Back'));
    expect(inFront()).toBe('Settings');
  });

  test('is stored only as a salted hash, and is asked again after a children’s screen', async () => {
    const { salt, ...rest } = JSON.parse(await AsyncStorage.getItem('tallyhop/pin')).data;
    const hash = createHash('sha256').update(`${salt}:2580`).digest('hex');
    expect(rest).toEqual({ hash, misses: 0, lockedAt: null });

    await tap(...'1985'.repeat(4), ...'2580');
    expect(isLetIn()).toBe(true);
    await tap('Back', GROWN_UPS);
    expect(isLetIn()).toBe(false);
  });
});

test.each([
  ['the PIN', '2580', () => savePin('2580')],
  ['the year of birth', '1985', () => {}],
])(
  '%s locks for a minute after five misses, through a restart and a new date',
  async (_, right, setUp) => {
    await openApp('Lia');
    await setUp();
    await tap('Settings', GROWN_UPS, ...'1111'.repeat(5));
    expect(screen.getByText(/Too many tries. Wait 60 s/)).toBeOnTheScreen();
    for (const days of [2, -4]) {
      jest.setSystemTime(Date.now() + days * DAY_MS);
      await tap(...right);
      expect(isLetIn()).toBe(false);
      await openApp();
      await tap('Settings', GROWN_UPS);
    }
    await wait(59_000);
    await tap(...right);
    expect(isLetIn()).toBe(false);
    await wait(1000);
    await openApp();
    await tap('Settings', GROWN_UPS, ...right);
    expect(isLetIn()).toBe(true);
  },
);

test('five minutes in the background lock a screen and its dialog, and the check reopens both', async () => {
  await openGrownUps();
  await tap(/^Error log/);
  setAppState('background');
  jest.setSystemTime(Date.now() + 300_000);
  setAppState('active');
  await wait();
  expect([isLetIn(), screen.queryByLabelText('Close')]).toEqual([false, null]);

  // A tap is over at once in Jest, so one key is held down to have its pressed look checked too.
  const touch = { persist() {}, nativeEvent: {}, currentTarget: { measure() {} } };
  fireEvent(screen.getByLabelText('1'), 'responderGrant', touch);
  await wait();
  await tap(...'1985', 'Close');
  expect(isLetIn()).toBe(true);
});

describe('deleting a profile', () => {
  const button = () => screen.getByLabelText('Delete profile and all games');
  const isHere = () => players.getState().length > 0;

  beforeEach(async () => {
    await openGrownUps();
    await tap('Remove Lia');
  });

  test('takes a whole hold, and short ones do not add up', async () => {
    for (const duration of [1000, 1000]) await userEvent.longPress(button(), { duration });
    await wait(5000);
    expect(isHere()).toBe(true);
    fireEvent(button(), 'pressIn');
    await wait(1300);
    expect(isHere()).toBe(false);
    expect(screen.getByLabelText('Practise at home')).toBeOnTheScreen();
  });

  test('has an action for a screen reader, which can’t hold', async () => {
    const [{ name: actionName }] = button().props.accessibilityActions;
    fireEvent(button(), 'accessibilityAction', { nativeEvent: { actionName } });
    await wait();
    expect(isHere()).toBe(false);
  });
});

test('the only profile comes back whole, from Welcome, on the last of its 30 days', async () => {
  await openApp('Lia');
  await startGame();
  await answer();
  await tap('Pause', 'Quit', 'Yes, quit');
  await openApp();
  const before = players.getState();
  await tap('Settings', GROWN_UPS, ...'1985', 'Remove Lia');
  fireEvent(screen.getByLabelText('Delete profile and all games'), 'pressIn');
  await wait(1300);

  for (let day = 1; day <= 29; day += 1) {
    jest.setSystemTime(Date.now() + DAY_MS);
    setAppState('active');
  }
  jest.setSystemTime(Date.now() + 0.9 * DAY_MS);
  await openApp();
  await tap('Settings', GROWN_UPS, ...'1985', /^Lia, .* 1 more day$/, 'Bring back');
  await openApp();
  expect(players.getState()).toEqual(before);
  expect(await players.readGame(before[0].id, 0)).toMatchObject({ answered: 1 });
});

describe('a booklet', () => {
  const { print, printToFileAsync } = native.ExpoPrint;
  const { shareAsync } = native.ExpoSharing;
  const previewed = () => screen.UNSAFE_getByType(WebView).props.source.html;
  const failure = (code) => Object.assign(new Error(code), { code });

  beforeEach(async () => {
    new File(await native.ExpoAsset.downloadAsync()).write('glyphs');
    printToFileAsync.mockImplementation(async ({ html }) => {
      const pdf = new File(Paths.cache, 'unnamed.pdf');
      pdf.write(html);
      return { uri: pdf.uri };
    });
    await openGrownUps();
    await tap(/^Worksheets/);
    fireEvent.changeText(screen.getByLabelText('Title'), '美咲 #1: 100%? [a/b] Łucja’s × & ÷');
    await tap('Generate booklet');
  });

  test('is printed and shared as previewed, on A4, with its fonts and a readable name', async () => {
    await tap('Print', 'Share');
    const [[{ uri }]] = print.mock.calls;
    // Android parses this as a java.net.URI, and iOS 16 as a URL. Both refuse anything unescaped.
    expect(uri).toMatch(/^file:[\w/%&.-]+$/);
    expect(decodeURIComponent(uri)).toBe(
      `${Paths.cache.uri}Tallyhop - 美咲 1 100 a b Łucja’s × & ÷.pdf`,
    );
    expect(shareAsync.mock.calls).toEqual([
      [uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }],
    ]);
    expect(printToFileAsync.mock.lastCall[0]).toMatchObject({ width: 595, height: 842 });
    expect(await new File(uri).text()).toBe(previewed());
    expect(previewed().split(`base64,${btoa('glyphs')})`)).toHaveLength(4);
  });

  test('has a blank back to each page on iOS, which prints on both sides', async () => {
    await tap('Print');
    const printed = await new File(print.mock.lastCall[0].uri).text();
    expect(printed.match(/class="page"/g)).toHaveLength(Platform.OS === 'ios' ? 19 : 10);
  });

  test('says nothing when iOS’s print sheet is cancelled', async () => {
    print.mockRejectedValueOnce(failure('ERR_PRINT_INCOMPLETE'));
    await tap('Print');
    expect(print).toHaveBeenCalledTimes(1);
    expect(screen.queryByText(/couldn't be/)).toBeNull();
  });

  test.each([
    ['ERR_PDF_NOT_RENDERED', 'Print', printToFileAsync, /couldn't be printed/],
    ['ERR_PRINTING_JOB_FAILED', 'Print', print, /couldn't be printed/],
    ['ERR_SHARING_FAILED', 'Share', shareAsync, /couldn't be shared/],
  ])('after %s shows a toast, stays open and can %s again', async (code, button, step, toast) => {
    step.mockRejectedValueOnce(failure(code));
    await tap(button);
    expect(screen.getByText(toast)).toBeOnTheScreen();
    expect(previewed()).toContain('Sheet 10 of 10');
    await wait(5000);
    await tap(button);
    expect(step).toHaveBeenCalledTimes(2);
    expect(screen.queryByText(toast)).toBeNull();
  });
});
