import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { BackHandler } from 'react-native';
import { account } from '@/services/accounts';
import { errorLog } from '@/services/errors';
import { askGoogle } from '@/services/googleSignIn';
import { provideBackend } from '@/services/server';
import {
  answer,
  inFront,
  navigation,
  openApp,
  openAsClassPupil,
  savePin,
  startGame,
} from '../../../test/phone/app';
import { googleGives, googleReturns } from '../../../test/phone/google';
import { native } from '../../../test/phone/native';
import {
  adult,
  changeRace,
  enrolment,
  lobby,
  received,
  startRace,
} from '../../../test/phone/server';
import {
  ANDROID,
  dialogs,
  pressBack,
  setAppState,
  setConnected,
  tap,
  wait,
} from '../../../test/phone/system';
import { ADDRESSES } from '../navigation/addresses';

jest.mock('@/services/server/firebase', () => jest.requireActual('../../../test/phone/server'));
provideBackend({ askGoogle: () => askGoogle({ ios: 'ios-client', web: 'web-client' }) });

const PIN = '2580';
const ADULT = "I'm a teacher/parent";
const chooser = native.NitroGoogleSignin.presentExplicitSignIn;

test('a cancelled, refused or offline sign-in stays on Welcome and says so, and the next works', async () => {
  await openApp();
  googleReturns(null);
  chooser.mockResolvedValue({ type: 'cancelled' });
  await tap(ADULT);
  expect(screen.getByText(/Sign-in was cancelled/)).toBeOnTheScreen();

  googleReturns({ error: 'access_denied' });
  chooser.mockRejectedValue(new Error('DEVELOPER_ERROR'));
  await tap(ADULT);
  expect(screen.getByText(/didn't accept that sign-in/)).toBeOnTheScreen();

  const [token] = Object.values(googleGives('google-token'));
  fetch.mockImplementation(async () => Response.json(token));
  await setConnected(false);
  await tap(ADULT);
  expect(screen.getByText(/You're offline/)).toBeOnTheScreen();

  await setConnected(true);
  await tap(ADULT, ...PIN, ...PIN);
  expect(screen.getByText('Your classes')).toBeOnTheScreen();
});

test.each([
  ['Teacher or parent?', null],
  ['Choose a 4-digit PIN', 'teacher'],
])('Back from “%s” undoes a first sign-in', async (step, role) => {
  const { restore } = jest.replaceProperty(adult, 'role', role);
  const [token] = Object.values(googleGives('google-token'));
  fetch.mockImplementation(async () => Response.json(token));
  await openApp();
  await tap(ADULT);
  restore();
  expect(screen.getByText(step)).toBeOnTheScreen();
  await (ANDROID ? pressBack() : tap('Back'));
  expect([inFront(), account.getState().adult]).toEqual(['Welcome', null]);
});

test('a pupil can’t be challenged while the app is in the background', async () => {
  await openAsClassPupil();
  const listed = [lobby.face?.nickname];
  for (const state of ['background', 'active']) {
    setAppState(state);
    await wait();
    listed.push(lobby.face?.nickname);
  }
  expect(listed).toEqual(['Lia', undefined, 'Lia']);
});

test('a task played in airplane mode waits through a restart, and is sent once', async () => {
  await openAsClassPupil();
  await setConnected(false);
  await openApp();
  await startGame([/^Tasks/, /Number bonds/]);
  for (let asked = 0; asked < 10; asked++) await answer();
  expect(screen.getByTestId('score', { includeHiddenElements: true })).toHaveTextContent('10/10');
  await openApp();
  expect(received).toEqual([]);

  await setConnected(true);
  await wait(60_000);
  expect(received.splice(0)).toMatchObject([{ taskId: 'bonds', correct: 10 }]);
});

test('a kill between any two writes of a game’s end keeps its answers, once', async () => {
  await openApp('Lia');
  await startGame();
  await answer();
  await answer();
  await tap('Pause', 'Quit');

  const disk = () => Object.entries(AsyncStorage.__INTERNAL_MOCK_STORAGE__);
  const kills = [];
  const write = AsyncStorage.setItem.getMockImplementation();
  await AsyncStorage.setItem.withImplementation(
    async (...given) => (kills.push(disk()), await write(...given), kills.push(disk())),
    () => tap('Yes, quit'),
  );
  expect(kills.length).toBeGreaterThan(2);

  for (const left of kills) {
    screen.unmount();
    await jest.advanceTimersByTimeAsync(100);
    await AsyncStorage.clear();
    await AsyncStorage.multiSet(left);
    await openApp();
    if (screen.queryByLabelText('Carry on')) {
      await tap('Carry on', 'Pause', 'Quit', 'Yes, quit');
      await openApp();
    }
    await tap('Me', 'Statistics');
    expect(screen.getByTestId('history-row')).toHaveTextContent(/2\/2/);
  }
});

test('Back leaves every screen, and each draws on a phone', async () => {
  // These follow from a game or a booklet, and other tests go Back from them.
  const REACHED_BY_USE = ['Home', 'Game', 'Results', 'Challenge', 'Preview'];
  // iOS leaves these by a swipe, which is the system's own.
  const NO_BUTTON = ['Picker', 'AdultHome'];

  new File(await native.ExpoAsset.downloadAsync()).write('glyphs');
  const ids = {
    ...enrolment,
    playerId: await openAsClassPupil(),
    taskId: 'bonds',
    operation: 'add',
  };
  act(() => account.change({ adult: { uid: 'teacher', displayName: '', role: 'teacher' } }));
  await act(() => savePin(PIN));
  errorLog.setState({ entries: [] });

  for (const [name, { params }] of Object.entries(ADDRESSES)) {
    if (REACHED_BY_USE.includes(name)) continue;
    const given = Object.fromEntries(Object.keys(params).map((key) => [key, ids[key]]));
    act(() => navigation().navigate(name, given));
    await wait(500);
    if (screen.queryByText('Enter your PIN')) await tap(...PIN);
    await wait(500);
    if (name === 'Class') await tap(/^Needs/);
    if (name === 'Worksheets') {
      await tap('Generate booklet');
      expect(inFront()).toBe('Preview');
      await (ANDROID ? pressBack() : tap('Back'));
    }

    expect([inFront(), dialogs()]).toEqual([name, 0]);

    if (ANDROID) await pressBack();
    else if (NO_BUTTON.includes(name)) act(() => navigation().goBack());
    else await tap('Back');
    expect([name, inFront()]).toEqual([name, 'Home']);
  }
  expect(errorLog.getState().entries).toEqual([]);

  if (!ANDROID) return;
  const exit = jest.spyOn(BackHandler, 'exitApp').mockReturnValue();
  await pressBack();
  expect(exit).toHaveBeenCalledTimes(1);
});

test('a race can’t be left by accident, and Back from its result leads Home', async () => {
  const playerId = await openAsClassPupil();
  await tap(/^Challenge/);
  expect(screen.getByText('Ben')).toBeOnTheScreen();
  act(() => startRace(playerId));
  await wait(200);
  await pressBack();
  expect([inFront(), dialogs()]).toEqual(['Challenge', 0]);

  await wait(3000);
  await startGame([]);
  await answer();
  await (ANDROID ? pressBack() : tap('Leave the challenge'));
  await tap('Yes, leave');
  await wait(5000);
  expect(screen.getByLabelText('Rematch')).toBeOnTheScreen();
  await (ANDROID ? pressBack() : tap('Home'));
  expect(inFront()).toBe('Home');
  act(() => changeRace(null));
});
