import { screen } from '@testing-library/react-native';
import { players } from '@/services/players';
import { answer, openApp, startGame } from '../../../test/phone/app';
import { tap } from '../../../test/phone/system';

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
