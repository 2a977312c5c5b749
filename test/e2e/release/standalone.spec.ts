import { expect, openTab, part, sees, tap, test } from '../support/device';
import { look } from '../support/look';
import { answer, makeProfile, right } from '../support/playing';

test('a build with no backend says that classes are not set up, and still practises', async ({
  page,
}) => {
  for (const choice of ["I'm a pupil", "I'm a teacher/parent"]) {
    await page.goto('/');
    await tap(page, choice);
    await sees(page, 'Classes and accounts are not set up');
  }
  await look(page, 'welcome-no-backend');

  await makeProfile(page);
  await openTab(page, 'Tasks');
  await sees(page, 'Classes and accounts are not set up');
  await openTab(page, 'Play');
  await tap(page, 'Add', 'Start');
  await answer(page, right(10));
  await expect(part(page, 'score')).toHaveText('10/10');
});
