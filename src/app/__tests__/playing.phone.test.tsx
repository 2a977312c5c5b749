import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { createAudioPlayer } from 'expo-audio';
import { players } from '@/services/players';
import { preferences } from '@/services/settings';
import { answer, openApp, shownSum, startGame } from '../../../test/phone/app';
import { native } from '../../../test/phone/native';
import { ANDROID, pressBack, setAppState, tap, wait } from '../../../test/phone/system';

const play = jest.fn();
createAudioPlayer.mockReturnValue({ play, pause() {}, seekTo: async () => {} });

const buzzes = () => Object.values(native.ExpoHaptics).flatMap((method) => method.mock.calls);

test('a child makes a profile, sets up a round, plays it and sees their progress', async () => {
  await openApp();
  await tap('Practise at home');
  fireEvent.changeText(screen.getByLabelText('First name or nickname'), ' Łucja ');
  await tap('Owl', "Let's go");
  expect(screen.getByText('Łucja')).toBeOnTheScreen();

  await tap('Add', /^Level 2/, 'Show timer');
  await startGame(['Start']);
  for (let number = 1; number <= 10; number++) await answer({ wrongly: number % 5 === 0 });
  expect(screen.getByTestId('score')).toHaveTextContent('8/10');
  expect(screen.getByText('High')).toBeOnTheScreen();
  expect(screen.getByText('New record!')).toBeOnTheScreen();

  await wait(500);
  await tap('Home', 'Me', 'Statistics');
  expect(screen.getByTestId('history-row')).toHaveTextContent(/Add, level 2.*8\/10/);
});

test('a failed save is shown until it works, and the game resumes after a restart', async () => {
  await openApp('Lia');
  await startGame();
  await answer();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await tap('Skip');
  await wait(50);
  expect(screen.getByText(/can't save/)).toBeOnTheScreen();
  await wait(1000);
  expect(screen.queryByText(/can't save/)).toBeNull();

  await openApp();
  await startGame(['Carry on']);
  expect(screen.getByLabelText('Question 3 of 10')).toBeOnTheScreen();
  expect(screen.getByLabelText('Streak 0')).toBeOnTheScreen();
});

test.each([
  ['Sound', { sound: false, haptics: true }],
  ['Haptics', { sound: true, haptics: false }],
])('%s, once switched off, is stored and stays out of the next start’s game', async (name, on) => {
  await openApp('Lia');
  await tap('Settings', new RegExp(`^${name}`));
  expect(JSON.parse(await AsyncStorage.getItem('tallyhop/preferences')).data).toEqual(on);

  await openApp();
  expect(preferences.getState()).toEqual(on);
  await startGame();
  await answer();
  await answer({ wrongly: true });
  await tap('Pause', 'Quit', 'Yes, quit');
  expect(screen.getByTestId('score')).toHaveTextContent('1/2');
  expect({ sound: play.mock.calls.length > 0, haptics: buzzes().length > 0 }).toEqual(on);
});

test('the speaker button reads the question, until it is answered or the app is left', async () => {
  await openApp('Lia');
  await startGame();
  await tap('Read the question aloud');
  expect(native.ExpoSpeech.speak.mock.calls.map(([, text]) => text)).toEqual([
    shownSum().join(' plus '),
  ]);
  native.ExpoSpeech.stop.mockClear();
  await answer();
  expect(native.ExpoSpeech.stop).toHaveBeenCalled();

  await tap('Read the question aloud');
  native.ExpoSpeech.stop.mockClear();
  await leaveFor(1000);
  expect(native.ExpoSpeech.stop).toHaveBeenCalled();
});

const nativeViews = () => screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string');
const savedAnswers = () => players.getState()[0].round.answers;

test('a digit redraws only the answer box, and Submit shows its verdict before it saves', async () => {
  await openApp('Lia');
  await startGame();
  const [a, b] = shownSum();
  const drawn = new Set(nativeViews().map(({ props }) => props));
  await tap(...String(a + b));
  const redrawn = nativeViews().filter(({ props }) => !drawn.has(props));
  expect(redrawn.map(({ props }) => props.testID ?? props['aria-label'])).toEqual([
    `Your answer: ${a + b}`,
    'entry',
  ]);

  fireEvent.press(screen.getByLabelText('Submit'));
  expect(screen.getByText('Right!')).toBeOnTheScreen();
  expect(savedAnswers()).toHaveLength(0);
  setAppState('background');
  expect(savedAnswers()).toHaveLength(1);
  await wait(100);
});

test('a moment passes by itself, and one that a closed app cut off comes next time', async () => {
  async function playOne() {
    await openApp();
    await startGame();
    await answer({ wrongly: true });
    await tap('Pause', 'Quit', 'Yes, quit');
  }
  await openApp('Lia');
  screen.unmount();
  players.changeLedger(players.getState()[0].id, () => ({
    unseen: [
      { kind: 'friend', id: 2 },
      { kind: 'rank', id: 'Explorer' },
    ],
  }));

  await playOne();
  expect(screen.getByTestId('moment')).toHaveTextContent('A new rank!Explorer');
  await playOne();
  expect(screen.getByTestId('moment')).toHaveTextContent('A new friend!Duck');
  await wait(2200);
  expect(screen.queryByTestId('moment')).toBeNull();
  expect(screen.getByLabelText('New friend: Duck')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^New rank/)).toBeNull();
});

test("a first hop earns a hat, and a pad's sheet warns before it ends the saved hop", async () => {
  await openApp('Lia');
  await startGame(['Start', /Tadpole Shallows/]);
  for (let asked = 0; asked < 4; asked++) await answer();

  await openApp();
  await tap('My pond', 'Party hat');
  expect(screen.getByTestId('frog-pad')).toHaveAccessibleName(/^Sums to 5, 1 of 3 stars/);
  expect(screen.getByTestId('pond-path').props.contentOffset.y).toBeGreaterThan(5000);

  await tap(/^7 times table/);
  expect(screen.getByText(/saved game/)).toBeOnTheScreen();
  const profile = () => players.getState()[0].profile;
  expect(profile()).toMatchObject({ startSkill: 'add-to-5', outfitId: 'party' });
  await tap('Hop on from here');
  expect(profile().startSkill).toBe('times-7');
  expect(screen.getByLabelText('Question 1 of 20')).toBeOnTheScreen();
});

async function leaveFor(ms) {
  setAppState('background');
  jest.setSystemTime(Date.now() + ms);
  setAppState('active');
  await wait();
}

test('the background pauses a game, and five minutes of it return a shared device to the picker', async () => {
  await openApp('Lia', 'Max');
  await tap('Max');
  await startGame();
  await answer();
  await leaveFor(299_000);
  expect(screen.getByText('Paused')).toBeOnTheScreen();
  expect(screen.queryByTestId('question')).toBeNull();

  await leaveFor(300_000);
  expect(screen.getByText('Who is playing?')).toBeOnTheScreen();
  await tap('Max');
  expect(screen.getByText('You were on question 2')).toBeOnTheScreen();
});

test('a device with one player stays on their paused game', async () => {
  await openApp('Lia');
  await startGame();
  await leaveFor(3_600_000);
  await tap('Keep playing');
  expect(screen.getByTestId('question')).toBeOnTheScreen();
});

if (ANDROID) {
  test('Back pauses the Game, closes its dialog, and leads from Results to Home', async () => {
    await openApp('Lia');
    await startGame();
    await pressBack();
    expect(screen.getByText('Paused')).toBeOnTheScreen();
    await pressBack();
    await answer();
    await tap('Pause', 'Quit', 'Yes, quit');
    await pressBack();
    expect(screen.getByText('Daily hop')).toBeOnTheScreen();
  });
}
