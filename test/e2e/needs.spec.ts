import { FieldValue } from 'firebase-admin/firestore';
import { adminDb } from '../support/admin';
import { callAs, signInAdult } from '../support/http';
import { storeSummary, summaryAfter } from '../support/learners';
import { sampleNicknames } from '../support/samples';
import { button, expect, openTab, part, sees, tap, test } from './support/device';
import { look } from './support/look';
import { catchPrinting } from './support/printer';
import { freshName, makeClass } from './support/school';

const pagesOf = (page, kind) =>
  page.frameLocator(`iframe[title="${kind} preview"]`).getByRole('region');

test('from Teacher Home to a task and a booklet for a stuck group, then paper for families', async ({
  page,
}) => {
  test.slow();
  const school = await makeClass(['Ben', 'Isla', 'Omar']);
  const [ben, isla, omar] = school.pupilIds;
  const stuck = summaryAfter(['times-8', 'q'.repeat(22), 2], ['times-8', 'x'.repeat(11), 1]);
  await storeSummary(adminDb, ben, summaryAfter(['doubles', 'qqq', 20]));
  for (const id of [isla, omar]) await storeSummary(adminDb, id, stuck);
  // As an earlier release left him, so that his summary has to be read.
  await adminDb.doc(`pupils/${omar}`).update({ evidence: FieldValue.delete() });
  await school.openOn(page);
  await tap(page, 'Back');
  await expect(button(page, 'Maple class, 0 of 3 played today')).toBeVisible();

  await test.step('four taps set the task', async () => {
    await tap(page, /^Maple class/);
    await openTab(page, 'Needs');
    await expect(part(page, 'stuck-group')).toHaveText([/8 times table.*Isla and Omar/]);
    await expect(part(page, 'worry')).toHaveText([/Ben.*Has not played for \d+ days/]);
    await sees(page, 'is tricky for 2 pupils');
    await look(page, 'needs');
    await tap(page, /^Set a task on/, 'Save task');
    const tasks = adminDb.collection('tasks').where('classId', '==', school.classId);
    await expect
      .poll(async () => (await tasks.get()).docs.map((task) => task.data()))
      .toMatchObject([{ skills: ['times-8'], assignees: [isla, omar] }]);
  });

  await storeSummary(adminDb, ben, stuck);
  await expect(part(page, 'stuck-group')).toHaveText([/Ben, Isla and Omar/]);
  await page.route('**/readSummaries', (call) => call.abort());
  await tap(page, /^Make a booklet on/);
  await expect(part(page, 'stuck-group').getByRole('alert')).toBeVisible();
  await look(page, 'needs-booklet-failed');
  await page.unrouteAll();
  await tap(page, /^Make a booklet on/);
  await expect(pagesOf(page, 'Booklet')).toHaveCount(12);
  await tap(page, 'Back', 'Print', 'A report for each pupil');
  await expect(pagesOf(page, 'Report')).toContainText(['Ben', 'Isla', 'Omar']);
  await look(page, 'paper-reports');
  await tap(page, 'Back', 'Print', 'Letters home');
  const code = await pagesOf(page, 'Letter').locator('.ticket b').first().textContent();

  await test.step('two families follow their letters, and are approved together', async () => {
    for (const nickname of ['Ben', 'Isla']) {
      const name = freshName('Parent');
      const parent = await signInAdult({ sub: name.toLowerCase(), name });
      await callAs(parent, 'setRole', { role: 'parent' });
      await callAs(parent, 'requestLink', { code, nickname });
    }
    await tap(page, 'Back');
    await openTab(page, 'Class');
    await sees(page, '2 parents ask to follow their children');
    await tap(page, 'Approve all', 'Print', 'Letters home');
    await expect(pagesOf(page, 'Letter')).toHaveText([/Dear family of Omar/]);
  });
});

test('a class’s paper opens on its first pages, and an early Print waits for them all', async ({
  page,
}) => {
  const school = await makeClass(sampleNicknames(7));
  await school.openOn(page);
  const printer = await catchPrinting(page, 'section');
  const jobs = () => printer.evaluate((state) => state.jobs);
  const held = [];
  await page.route('**/readSummaries', (call) =>
    call.request().postDataJSON().data.pupilIds.length === 3 ? call.continue() : held.push(call),
  );

  await tap(page, 'Print', 'A report for each pupil');
  await expect(page.getByTitle('The first pages').contentFrame().getByRole('region')).toHaveCount(
    3,
  );
  await sees(page, '7 pages');
  await tap(page, 'Print');
  await expect(button(page, 'Print')).toHaveAttribute('aria-busy', 'true');
  await expect.poll(() => held).toHaveLength(1);
  await held[0].continue();
  await expect.poll(jobs).toEqual([['Kidaa', 7]]);
  await expect(pagesOf(page, 'Report')).toHaveCount(7);

  await tap(page, 'Back', 'Print', 'Letters home');
  await expect(pagesOf(page, 'Letter')).toHaveCount(7);

  await test.step('losing the rest is said, and can be tried again', async () => {
    await tap(page, 'Back', 'Print', 'A report for each pupil');
    await expect.poll(() => held).toHaveLength(2);
    await held[1].abort();
    await page.unrouteAll();
    await tap(page, 'Try again');
    await expect(pagesOf(page, 'Report')).toHaveCount(7);
  });
});
