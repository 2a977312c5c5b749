import { focusOn } from '../../src/core';
import { button, expect, figure, part, radio, restart, tap, test, toggle } from './support/device';
import { look } from './support/look';
import { enter, moveOn } from './support/playing';
import { openWith } from './support/stored';

const GREEN = 'rgb(228, 244, 230)';
const CORAL = 'rgb(252, 229, 225)';

test('a gap question is drawn, shown with counters, read aloud and corrected in green', async ({
  page,
}) => {
  await openWith(page, { Lia: [{ marks: '1', ...focusOn(['make-10']) }], Max: [] });
  await tap(page, 'Lia', 'Settings');
  await toggle(page, /^Read aloud/).click();
  await look(page, 'settings-read-aloud');
  await restart(page);
  const spoken = await page.evaluateHandle(() => {
    const said = [];
    speechSynthesis.speak = ({ text }) => said.push(text);
    return said;
  });
  await tap(page, 'Lia', 'Subtract');
  await radio(page, '10 questions').click();
  await tap(page, 'Start');

  await expect(part(page, 'question')).toHaveText(/^\d \+ \? = 10$/);
  const given = parseInt(await part(page, 'question').textContent());
  await look(page, 'game-gap');
  await tap(page, 'Show me');
  await expect(figure(page, `Counters showing ${given} + ? = 10`)).toBeVisible();
  await look(page, 'game-show-me');

  await enter(page, 14);
  await expect(part(page, 'correction')).toHaveText(`${given} + ${10 - given} = 10`);
  await expect(figure(page, `The answer is ${10 - given}`)).toHaveCSS('background-color', GREEN);
  await expect(part(page, 'verdict')).toHaveCSS('background-color', CORAL);
  await look(page, 'correction-gap');
  await moveOn(page);
  await expect(button(page, 'Show me')).toBeVisible();
  await expect
    .poll(() => spoken.jsonValue())
    .toEqual([
      `${given} plus what makes 10?`,
      `Not quite. ${given} plus ${10 - given} is 10`,
      expect.stringMatching(/^\d plus what makes 10\?$/),
    ]);

  await restart(page);
  await tap(page, 'Max', 'Settings');
  await expect(toggle(page, /^Read aloud/)).not.toBeChecked();
});
