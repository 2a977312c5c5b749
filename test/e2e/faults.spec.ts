// A server in trouble, and a device whose clock is wrong.
import {
  button,
  expect,
  field,
  figure,
  openTab,
  part,
  restart,
  sees,
  tap,
  test,
  toggle,
} from './support/device';
import { look } from './support/look';
import { answer, makeProfile, quit, readQuestion, right } from './support/playing';
import { joinClass, makeClass, PIN } from './support/school';
import { daysAgo, travelTo } from './support/time';

/** The next such request gets this status, in Google's words. Resolves to how many have. */
async function failOnce(page, address, status) {
  const failed = [];
  const json = { error: { code: status, message: 'The service is currently unavailable.' } };
  const headers = { 'access-control-allow-origin': '*' };
  await page.route(address, (route) => failed.push(route.fulfill({ status, json, headers })), {
    times: 1,
  });
  return () => failed.length;
}

test('a failing server loses neither the form nor the sign-in, and the causes can be copied', async ({
  page,
  context,
}) => {
  const school = await makeClass(['Priya']);
  await school.openOn(page);
  await tap(page, 'New task');
  await field(page, 'Title').fill('Help for Priya');
  await failOnce(page, /documents:commit/, 500);
  await tap(page, 'Save task');
  await sees(page, 'Something went wrong');
  await expect(field(page, 'Title')).toHaveValue('Help for Priya');
  await tap(page, 'Save task');
  await expect(button(page, 'Edit Help for Priya')).toBeVisible();

  const failures = await failOnce(page, /accounts:lookup/, 503);
  await restart(page);
  await tap(page, ...PIN);
  await expect(button(page, /^Maple class/)).toBeVisible();
  expect(failures()).toBe(1);

  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await tap(page, 'Settings');
  await look(page, 'settings-errors');
  await tap(page, /^Error log/);
  await look(page, 'error-log');
  await tap(page, 'Copy errors');
  await sees(page, 'Copied');
  const copied = await page.evaluate(() => navigator.clipboard.readText());
  expect(copied).toMatch(/answered 503.*caused by The server answered 500/s);
  expect(copied).not.toMatch(/Priya|Maple|Teacher/);
});

test("the server's day decides what is missed and late, and an old task can still be done", async ({
  page,
}) => {
  const school = await makeClass();
  await school.setTask({ title: 'Open' });
  for (let days = 2; days <= 12; days += 1)
    await school.setTask({ title: `Old ${days}`, dueAt: daysAgo(days), questionCount: 5 });
  await page.clock.setSystemTime(daysAgo(-3));
  await joinClass(page, school.code, 'Lia');
  const pupil = await school.pupil('Lia');
  await pupil.update({ joinedAt: daysAgo(99) });
  await openTab(page, 'Tasks');
  await expect(part(page, 'task').first()).toHaveText(/^\W*Open(?!.*Missed).*Due/);

  await page.clock.setSystemTime(daysAgo(30));
  const failures = await failOnce(page, /accounts:lookup/, 503);
  await restart(page);
  await openTab(page, 'Tasks');
  await expect(part(page, 'task')).toHaveCount(11);
  await button(page, 'Show older tasks').scrollIntoViewIfNeeded();
  await look(page, 'tasks-older');
  await tap(page, 'Show older tasks', 'Start Old 12');
  await answer(page, right(5));
  await expect.poll(async () => (await pupil.get()).get('totalCorrect')).toBe(5);
  expect(failures()).toBe(1);
  await restart(page);
  await openTab(page, 'Tasks');
  await tap(page, 'Show older tasks');
  await expect(part(page, 'task').last()).toHaveText(/Old 12.*Late/);

  await travelTo(page, daysAgo(-5));
  await expect(part(page, 'task').first()).toHaveText(/Open.*Missed/);
});

test('the timer runs on when the clock is put back, and Today rolls over on an open screen', async ({
  page,
}) => {
  await page.clock.install({ time: '2027-03-10T15:00' });
  await makeProfile(page);
  await tap(page, 'Add');
  await toggle(page, 'Show timer').click();
  await tap(page, 'Start');
  await readQuestion(page);
  await page.clock.setSystemTime('2027-03-10T12:00');
  await page.clock.fastForward('10:00');
  await expect(figure(page, /^Time 1\d:\d\d$/)).toBeVisible();
  await answer(page, '1');
  await quit(page);

  await tap(page, 'Home');
  await openTab(page, 'Me');
  await tap(page, /Statistics/i);
  await expect(part(page, 'history-row')).toContainText('Today');
  await page.clock.fastForward('24:00:00');
  await expect(part(page, 'history-row')).toContainText('Yesterday');
});
