import { fireEvent, screen } from '@testing-library/react-native';
import { players } from '@/services/players';
import { answer, openApp, shownSum, startGame } from '../../../test/phone/app';
import { setAppState, tap, wait } from '../../../test/phone/system';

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
