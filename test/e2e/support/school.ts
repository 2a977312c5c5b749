import { randomUUID } from 'node:crypto';
import { adminDb } from '../../support/admin';
import { callAs, signInAdult } from '../../support/http';
import { sampleTask } from '../../support/samples';
import { expect, field, heading, sees, tap } from './device';

export const PIN = '2468';

/** Each name is an account of its own, and tests share one database. */
export const freshName = (role) => `${role} ${randomUUID().slice(0, 6)}`;

export async function signInAs(page, name) {
  await field(page, 'Or any other name').fill(name);
  await tap(page, 'Sign in');
}

export async function setPin(page, pin = PIN) {
  await sees(page, 'Choose a 4-digit PIN');
  await tap(page, ...pin, ...pin);
}

/** From Welcome to the adult's home. `role` is for an account that has not chosen one yet. */
export async function signIn(page, name, role?) {
  await tap(page, "I'm a teacher/parent");
  await signInAs(page, name);
  if (role) await tap(page, new RegExp(`^I'm a ${role},`));
  await setPin(page);
}

/** A teacher with a class, made through the real functions rather than the screens. */
export async function makeClass(nicknames = [], className = 'Maple class') {
  const name = freshName('Teacher');
  const teacher = await signInAdult({ sub: name.toLowerCase(), name });
  await callAs(teacher, 'setRole', { role: 'teacher' });
  const { classId, schoolClass } = await callAs(teacher, 'createClass', {
    requestId: randomUUID(),
    name: className,
  });
  const added =
    nicknames.length > 0 &&
    (await callAs(teacher, 'addPupils', { requestId: randomUUID(), classId, nicknames }));

  return {
    teacher,
    classId,
    code: schoolClass.joinCode,
    pupilIds: added ? added.pupilIds : [],
    setTask: (changes) =>
      adminDb.collection('tasks').add(sampleTask(teacher.uid, classId, changes)),
    async pupil(nickname) {
      const found = await adminDb
        .collection('pupils')
        .where('classId', '==', classId)
        .where('nickname', '==', nickname)
        .get();
      expect(found.size).toBe(1);
      return found.docs[0].ref;
    },
    async openOn(page) {
      await page.goto('/');
      await signIn(page, name);
      await tap(page, new RegExp(`^${className}`));
      await expect(heading(page, className)).toBeVisible();
    },
  };
}

export async function fillJoin(page, code, nickname) {
  await field(page, 'Class code').fill(code);
  await field(page, 'First name or nickname').fill(nickname);
}

export async function joinClass(page, code, nickname, avatar?) {
  await page.goto('/');
  await tap(page, "I'm a pupil");
  await fillJoin(page, code, nickname);
  if (avatar) await page.getByRole('radio', { name: avatar }).click();
  await tap(page, "Let's go");
  await expect(heading(page, nickname)).toBeVisible();
}
