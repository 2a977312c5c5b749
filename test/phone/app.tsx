import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import { loadDevice } from '@/app/loadDevice';
import { Tallyhop } from '@/app/Tallyhop';
import { players } from '@/services/players';
import { storage } from '@/services/storage';
import { enrolment } from './server';
import { tap, wait } from './system';

export { savePin } from '@/services/accounts';

// The pictures' paths are most of a screen's tree, and art.phone.test draws each of them once.
jest.mock('react-native-svg', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-svg'),
  SvgAst: 'SvgAst',
}));

const complaints = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];

afterEach(async () => {
  const heard = complaints.flatMap((spy) => spy.mock.calls);
  await storage.settled();
  await AsyncStorage.clear();
  jest.clearAllMocks();
  expect(heard).toEqual([]);
});

/** Starts the whole app from what is on the disk, after adding any players named. */
export async function openApp(...nicknames) {
  cleanup();
  await storage.settled();
  await loadDevice();
  for (const nickname of nicknames) players.add({ nickname, avatarId: 'fox' });
  render(<Tallyhop />);
  await wait();
  await wait(200);
}

export async function openAsClassPupil() {
  await openApp();
  screen.unmount();
  const playerId = players.add({ nickname: 'Lia', avatarId: 'fox', enrolment });
  await openApp();
  return playerId;
}

export const navigation = () =>
  screen.UNSAFE_root.findAll(({ props }) => props.navigation?.isFocused?.()).at(-1).props
    .navigation;
export const inFront = () => navigation().getState().routes.at(-1).name;

export async function startGame(buttons = ['Add', 'Start']) {
  await tap(...buttons);
  // Nothing is laid out in Jest, and the question waits to hear how much room it has.
  const layout = { width: 340, height: 260 };
  fireEvent(screen.UNSAFE_getByProps({ 'aria-live': 'polite' }), 'layout', {
    nativeEvent: { layout },
  });
}

export const shownSum = () =>
  screen.getByTestId('question').props.children.split(' + ').map(Number);

/** Answers an addition on the keypad, and moves on. */
export async function answer({ wrongly = false } = {}) {
  const [a, b] = shownSum();
  await tap(...String(a + b + Number(wrongly)), 'Submit');
  await wait(wrongly ? 5000 : 399);
  if (wrongly) await tap('Next');
}
