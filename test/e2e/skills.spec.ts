import { button, expect, field, openTab, part, tap, test } from './support/device';
import { look } from './support/look';
import { answer, chooseTopic, makeProfile, quit, right } from './support/playing';
import { joinClass, makeClass } from './support/school';

const skill = (page, name) => page.getByRole('checkbox', { name: new RegExp(`^${name},`) });
const outsideTables = (questions, tables) =>
  questions.filter(({ a, sign, b }) => sign !== '×' || !(tables.includes(a) || tables.includes(b)));

test('the 3, 4 and 8 times tables are set, played, raced and printed', async ({
  page,
  newDevice,
}) => {
  const [tables, label] = [[3, 4, 8], '3, 4 and 8 times tables'];
  async function chooseTables(device) {
    await chooseTopic(device, 'Multiply', 4);
    await expect(skill(device, 'Everything')).toBeChecked();
    for (const table of tables) await skill(device, `${table} times table`).click();
  }
  const school = await makeClass();
  const [lia, omar] = [await newDevice(), await newDevice()];
  await Promise.all([
    school.openOn(page),
    joinClass(lia, school.code, 'Lia'),
    joinClass(omar, school.code, 'Omar'),
  ]);

  await tap(page, 'New task');
  await chooseTables(page);
  await expect(field(page, 'Title')).toHaveValue(label);
  await look(page, 'task-editor-tables');
  await tap(page, 'Save task');
  await expect(button(page, `Edit ${label}`)).toBeVisible();
  await school.setTask({ title: 'Squares', skills: ['from-a-later-release'] });

  await openTab(lia, 'Tasks');
  await expect(part(lia, 'task').filter({ hasText: 'Squares' })).toContainText('Update the app');
  await expect(button(lia, 'Start Squares')).toHaveCount(0);
  await look(lia, 'tasks-focus');
  await tap(lia, `Start ${label}`);
  expect(outsideTables(await answer(lia, right(10)), tables)).toEqual([]);
  await expect(async () => {
    await part(page, 'roster-row').filter({ hasText: 'Lia' }).click();
    await expect(part(page, 'history-row'))
      .toHaveText(new RegExp(`^${label}.*10/10$`), { timeout: 3000 })
      .finally(() => tap(page, 'Back'));
  }).toPass();
  await look(page, 'class-focus');

  await lia.goto('/');
  await openTab(lia, 'Challenge');
  await tap(lia, 'Challenge Omar');
  await chooseTables(lia);
  await look(lia, 'invite-tables');
  await tap(lia, 'Send invite');
  await expect(part(omar, 'invite')).toContainText(label);
  await tap(omar, 'Accept');
  const [hers, his] = await Promise.all([answer(lia, right(3)), answer(omar, right(3))]);
  expect([his, outsideTables(hers, tables)]).toEqual([hers, []]);

  await tap(page, 'Back', /^Worksheets/);
  await chooseTables(page);
  await look(page, 'worksheets-tables');
  await tap(page, 'Generate booklet');
  const paper = page.frameLocator('iframe[title="Booklet preview"]');
  await expect(paper.locator('li')).toHaveCount(200);
  await expect(paper.locator('header').first()).toContainText(label);
  const printed = (await paper.locator('li').allTextContents()).map((line) => {
    const [, a, sign, b] = line.split(/\s+/);
    return { a: Number(a), sign, b: Number(b) };
  });
  expect(outsideTables(printed, tables)).toEqual([]);
});

test('a focus is remembered, and History names it and shows its gaps', async ({ page }) => {
  await makeProfile(page);
  await tap(page, 'Mixed');
  await chooseTopic(page, 'Mixed', 3);
  await skill(page, '× and ÷ by 5').click();
  await look(page, 'setup-mixed');
  await chooseTopic(page, 'Add', 1);
  await skill(page, 'Pairs that make 10').click();
  await look(page, 'setup');
  await tap(page, 'Start');

  const asked = await answer(page, '10');
  await quit(page);
  await tap(page, 'Home', 'Add');
  await expect(skill(page, 'Pairs that make 10')).toBeChecked();
  await tap(page, 'Back', 'Subtract');
  await expect(skill(page, 'Everything')).toBeChecked();

  await tap(page, 'Back');
  await openTab(page, 'Me');
  await tap(page, /^Statistics/, /^Pairs that make 10, /);
  await expect(page.getByRole('dialog').getByRole('listitem')).toContainText(
    asked.map(({ a }) => `${a} + ${10 - a} = 10`),
  );
});
