import { callAs } from '../support/http';
import {
  button,
  expect,
  field,
  heading,
  hold,
  sees,
  storedText,
  tap,
  test,
  text,
} from './support/device';
import { look } from './support/look';
import { freshName, makeClass, signIn } from './support/school';

test('a picker that is left open follows a rename, a removal and a deletion within a minute', async ({
  page,
}) => {
  const { teacher, classId, pupilIds, openOn } = await makeClass(['Ana', 'Ben', 'Cyrus', 'Dina']);
  const [ana, ben, cyrus] = pupilIds;
  const checks = new Set();
  page.on('request', (request) => request.url().endsWith('/checkPupils') && checks.add(request));
  for (const end of ['requestfinished', 'requestfailed'])
    page.on(end, (request) => checks.delete(request));
  await page.clock.install();
  await openOn(page);
  await tap(page, 'More', 'Add class to this device', 'Add to this device');
  await sees(page, 'Ready to play on this device.');
  await tap(page, 'Back', 'Go to the players');
  await expect(button(page, 'Ben')).toBeVisible();
  await expect.poll(() => checks.size).toBe(0);

  await callAs(teacher, 'renamePupil', { pupilId: ana, nickname: 'Anna' });
  await callAs(teacher, 'removeFromClass', { classId, pupilId: ben });
  await callAs(teacher, 'deletePupil', { pupilId: cyrus });
  await page.clock.fastForward(45_000);
  await expect(button(page, 'Anna')).toBeVisible();
  await sees(page, 'Ben has left the class');
  await sees(page, 'The profile of Cyrus was deleted');
  await expect(button(page, /^(Ben|Cyrus)$/)).toHaveCount(0);
  await expect.poll(() => storedText(page)).not.toMatch(new RegExp(`${ben}|${cyrus}`));
  await look(page, 'picker-departures');
  await tap(page, 'OK');
  await expect(text(page, 'left the class')).toHaveCount(0);

  await callAs(teacher, 'deleteClass', { classId });
  await page.clock.fastForward(45_000);
  await sees(page, '2 players have left the class');
  await expect(button(page, /^(Anna|Dina)$/)).toHaveCount(0);
});

test('Delete account ends in the true state though its reply is lost', async ({ page }) => {
  await page.goto('/');
  await signIn(page, freshName('Parent'), 'parent');
  await tap(page, 'Add a child');
  await field(page, 'First name or nickname').fill('Liana');
  await tap(page, 'Add child');
  await expect(button(page, 'Play here as Liana')).toBeVisible();

  const loseReply = (route) => route.fetch().then(() => route.abort());
  await page.route(/\/deleteAccount$/, loseReply, { times: 1 });
  await tap(page, 'Settings', 'Delete account');
  await sees(page, 'This deletes your account');
  await hold(page, 'Delete account');
  await expect(heading(page, 'Tallyhop')).toBeVisible();
  await expect.poll(() => storedText(page)).not.toContain('Liana');
  await look(page, 'welcome-after-deleting');
});
