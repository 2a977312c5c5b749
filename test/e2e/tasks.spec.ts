import {
  button,
  expect,
  field,
  heading,
  hold,
  openTab,
  part,
  radio,
  restart,
  sees,
  tap,
  test,
  text,
} from './support/device';
import { look } from './support/look';
import { answer, chooseTopic, quit, right } from './support/playing';
import { freshName, joinClass, makeClass, signIn } from './support/school';
import { travelTo } from './support/time';
import { DAY_MS } from '../../src/core';
import { adminDb } from '../support/admin';

test('acceptance 6: a task goes from the teacher to the pupil and comes back done', async ({
  page,
  newDevice,
}) => {
  await page.goto('/');
  await signIn(page, freshName('Teacher'), 'teacher');
  await sees(page, 'No classes yet');
  await look(page, 'teacher-home-empty');
  await tap(page, 'New class', 'Create class');
  await sees(page, 'Give the class a name.');
  await look(page, 'new-class');
  await field(page, 'Class name').fill('Maple class');
  await tap(page, 'Create class');
  const code = await part(page, 'class-code').textContent();
  await look(page, 'class-empty');

  const pupil = await newDevice();
  await joinClass(pupil, code, 'Lia');
  await openTab(pupil, 'Tasks');
  await look(pupil, 'tasks-empty');
  await openTab(pupil, 'Play');

  await tap(page, 'New task');
  await field(page, 'Title').fill('Tables warm-up');
  await chooseTopic(page, 'Multiply', 3);
  await look(page, 'task-editor');
  await tap(page, 'Save task');
  await expect(part(page, 'roster-row')).toHaveText(/Lia.*Assigned/);

  await expect(part(pupil, 'up-next')).toHaveText(/Tables warm-up.*Due today/);
  await look(pupil, 'home-task');
  await tap(pupil, '1 task due', 'Start Tables warm-up');
  const asked = await answer(pupil, `${right(9)}0`);
  expect(asked.filter(({ sign, a, b }) => sign !== '×' || Math.min(a, b) > 5)).toEqual([]);

  await expect(part(page, 'roster-row')).toHaveText(/Lia.*Done · 9\/10/);
  await sees(page, '1 of 1');
  await expect(part(page, 'missed-fact')).toHaveText(`${asked[9].a} × ${asked[9].b}1 pupil`);
  await look(page, 'class-one-pupil');
  await tap(pupil, 'Home');
  await expect(part(pupil, 'task')).toContainText('Done · 9/10');
  await expect(button(pupil, 'Practise again: Tables warm-up')).toBeVisible();

  await tap(page, 'Edit Tables warm-up');
  await field(page, 'Number of questions').fill('20');
  await look(page, 'task-editor-locked');
  await tap(page, 'Save task');
  await expect(button(page, 'Set as a new task')).toBeVisible();
  await tap(page, 'Keep editing', 'Delete task');
  await hold(page, 'Delete task');
  await sees(pupil, 'No tasks right now');
  await expect(async () => {
    await part(page, 'roster-row').click();
    const line = await part(page, 'history-row').textContent();
    await tap(page, 'Back');
    expect(line).toContain('Deleted task: Tables warm-up');
  }).toPass();
  await pupil.context().setOffline(true);
  await openTab(pupil, 'Me');
  await tap(pupil, /^Statistics/);
  await sees(pupil, 'Deleted task: Tables warm-up');
});

test('acceptance 7: an overdue task is missed, and late once it is played', async ({
  page,
  newDevice,
}) => {
  const school = await makeClass();
  const pupil = await newDevice();
  await joinClass(pupil, school.code, 'Lia');
  await (await school.pupil('Lia')).update({ joinedAt: Date.now() - 7 * DAY_MS });
  await school.setTask({
    questionCount: 5,
    createdAt: Date.now() - 7 * DAY_MS,
    dueAt: Date.now() - 2 * DAY_MS,
  });

  await school.openOn(page);
  await expect(part(page, 'roster-row')).toHaveText(/Lia.*Missed/);
  // Her date of joining was changed behind the server's back, so a reply on its way can undo it.
  await restart(pupil);
  await sees(pupil, '1 task to catch up');
  await look(pupil, 'home-missed-task');
  await tap(pupil, '1 task to catch up, Number bonds');
  await expect(part(pupil, 'task')).toContainText('Missed');
  await tap(pupil, 'Start Number bonds');
  await answer(pupil, right(5));
  await expect(part(page, 'roster-row')).toHaveText(/Lia.*Late · 5\/5/);

  // From Teacher Home, last week's task is set again in three taps.
  await tap(page, 'Back');
  await tap(page, /^Maple class/, 'Set again: Number bonds', 'Save task');
  await expect(part(page, 'task-card')).toHaveText([/5 questions.*Due.*0 of 1/, /Was due.*1 of 1/]);
  await tap(pupil, 'Home');
  await expect(part(pupil, 'task')).toHaveText([/Due.*Start/, /Late · 5\/5/]);
});

test('tasks reach late joiners and the selected only, and can be played offline', async ({
  page,
  context,
}) => {
  const school = await makeClass(['Omar']);
  const task = await school.setTask({ questionCount: 5 });
  await school.setTask({ title: 'Just for Omar', assignees: school.pupilIds });
  await school.setTask({ title: 'Before her time', dueAt: Date.now() - 2 * DAY_MS });
  await school.setTask({
    title: 'Take-aways to 100',
    operation: 'sub',
    level: 3,
    dueAt: Date.now() + 4 * DAY_MS,
  });
  await joinClass(page, school.code, 'Lia');
  await tap(page, '2 tasks due');
  await expect(part(page, 'task')).toHaveText([/^Number bonds/, /^Take-aways/]);
  await look(page, 'tasks');

  await context.setOffline(true);
  await sees(page, "You're offline.");
  await tap(page, 'Start Number bonds');
  await answer(page, right(2));
  await quit(page);
  await tap(page, 'Home', 'Start Number bonds');
  await answer(page, '11110');
  await tap(page, 'Home');
  await sees(page, 'Done · 4/5');
  await look(page, 'tasks-offline');

  await context.setOffline(false);
  const progress = adminDb.doc(`taskProgress/${task.id}_${(await school.pupil('Lia')).id}`);
  await expect
    .poll(async () => (await progress.get()).data())
    .toMatchObject({ state: 'done', score: 4 });
});

test('the Task editor puts each error beside its field and loses nothing', async ({
  page,
  context,
}) => {
  const school = await makeClass(['Lia', 'Omar']);
  await school.openOn(page);
  await tap(page, 'New task');
  await field(page, 'Title').fill('  ');
  await field(page, 'Number of questions').fill('4');
  await page.getByLabel('Due date').fill('2020-01-01');
  await radio(page, 'Selected pupils').click();
  await tap(page, 'Save task');
  for (const message of [
    'Give the task a title.',
    'at least 5 questions',
    'Pick today or a later day.',
    'Select at least one pupil.',
  ]) {
    await sees(page, message);
  }
  await look(page, 'task-editor-problems');
  await field(page, 'Number of questions').fill('51');
  await sees(page, '50 questions at most');

  await field(page, 'Title').fill('<i>Halves</i> & {{more}}');
  await field(page, 'Number of questions').fill(' 12 ');
  await page.getByLabel('Due date').fill('2099-01-01');
  await page.getByRole('checkbox', { name: 'Omar' }).click();
  await tap(page, 'Back');
  await look(page, 'leave-question');
  await tap(page, 'Keep editing');
  await context.setOffline(true);
  await tap(page, 'Save task');
  await sees(page, "You're offline. Check");

  await context.setOffline(false);
  await tap(page, 'Save task');
  await expect(part(page, 'roster-row')).toHaveText([/Lia.*Not set/, /Omar.*Assigned/]);
  await tap(page, 'Edit <i>Halves</i> & {{more}}');
  await expect(field(page, 'Number of questions')).toHaveValue('12');
  await radio(page, 'All pupils').click();
  await tap(page, 'Save task');
  await expect(text(page, 'Assigned')).toHaveCount(2);
});

for (const [timezoneId, moment, end] of [
  ['Etc/GMT+8', '2026-03-10T23:30-08:00', '2026-03-10T23:59:59.999-08:00'],
  ['Etc/GMT-13', '2026-03-10T00:30+13:00', '2026-03-10T23:59:59.999+13:00'],
]) {
  test(`"today" is the teacher's own day at ${moment}`, async ({ newDevice }) => {
    const school = await makeClass();
    const page = await newDevice({ timezoneId });
    await travelTo(page, moment);
    await school.openOn(page);
    await tap(page, 'New task', 'Save task');
    await expect(heading(page, 'Maple class')).toBeVisible();
    await expect(button(page, 'Edit Add, level 1')).toBeVisible();
    await sees(page, 'Due today');

    const { docs } = await adminDb.collection('tasks').where('classId', '==', school.classId).get();
    expect(docs.map((task) => task.data())).toMatchObject([
      { dueDate: '2026-03-10', dueAt: Date.parse(end) },
    ]);
  });
}
