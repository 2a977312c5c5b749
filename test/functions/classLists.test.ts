import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@/core';
import { sampleNicknames } from '../support/samples';
import {
  addPupils,
  call,
  found,
  join,
  newAdult,
  newClass,
  newTask,
  outcome,
  signInWith,
  stored,
  time,
} from './server';

const namesIn = async ({ classId }) =>
  (await found('pupils', 'classId', classId)).map(({ nickname }) => nickname).sort();

describe('moving pupils', () => {
  async function twoClasses() {
    const oak = await newClass();
    const { teacher } = oak;
    const { classId } = await call(teacher, 'createClass', {
      requestId: randomUUID(),
      name: 'Elm',
    });
    const { pupilIds } = await addPupils(oak, ['Ava', 'Ben']);
    const move = (to = classId) => outcome(call(teacher, 'movePupils', { pupilIds, classId: to }));
    return { oak, elm: { teacher, classId }, pupilIds, move };
  }

  test('swaps their tasks, keeps their tablets signed in, and can be sent twice', async () => {
    const { oak, elm, pupilIds, move } = await twoClasses();
    const [before, after] = [await newTask(oak), await newTask(elm)];
    const ava = signInWith((await call(oak.teacher, 'issuePasses', { pupilIds })).passes[0]);

    expect([await move(), await move()]).toEqual(['ok', 'ok']);
    expect([await namesIn(oak), await namesIn(elm)]).toEqual([[], ['Ava', 'Ben']]);
    expect(await before.progressOf(ava)).toBeUndefined();
    expect(await after.progressOf(ava)).toMatchObject({ state: 'assigned' });
    expect(await call(ava, 'nameMyClass')).toEqual({ classId: elm.classId, name: 'Elm' });
    expect(await outcome(addPupils(oak, ['Ava']))).toBe('ok');
  });

  test.each([
    ['nicknameTaken', ['ben']],
    ['classFull', sampleNicknames(59).map((name) => `Kid ${name}`)],
  ])('moves nobody when it is refused as %s', async (reason, there) => {
    const { oak, elm, move } = await twoClasses();
    await addPupils(elm, there);
    expect(await move()).toBe(reason);
    expect(await namesIn(oak)).toEqual(['Ava', 'Ben']);
  });

  test('needs one teacher to have both classes', async () => {
    const [{ pupilIds, move }, { teacher, classId }] = [await twoClasses(), await newClass()];
    expect(await move(classId)).toBe('notAllowed');
    expect(await outcome(call(teacher, 'movePupils', { pupilIds, classId }))).toBe('notAllowed');
  });
});

describe('a removed pupil', () => {
  async function removedBy(who) {
    const [oak, parent] = [await newClass(), await newAdult('parent')];
    const lia = await oak.enrol('Lia', parent);
    const { teacher, classId } = oak;
    await call({ teacher, parent }[who], 'removeFromClass', { classId, pupilId: lia.uid });
    const list = { requestId: randomUUID(), nicknames: ['Ben'], returningIds: [lia.uid] };
    return {
      oak,
      lia,
      parent,
      offered: () => call(teacher, 'listRemoved', { classId }),
      takeBack: (to = oak) =>
        outcome(call(to.teacher, 'addPupils', { ...list, classId: to.classId })),
    };
  }

  test('comes back on the 30th day, under the name that the teacher knew', async () => {
    const { oak, lia, parent, offered, takeBack } = await removedBy('teacher');
    await call(parent, 'renamePupil', { pupilId: lia.uid, nickname: 'Bunny' });
    time.now += 30 * DAY_MS;
    expect(await offered()).toEqual([{ pupilId: lia.uid, nickname: 'Lia' }]);
    expect(await takeBack(await newClass())).toBe('notAllowed');

    expect([await takeBack(), await takeBack()]).toEqual(['ok', 'ok']);
    expect(await namesIn(oak)).toEqual(['Ben', 'Lia']);
    expect(await stored(`pupils/${lia.uid}`)).toMatchObject({
      classId: oak.classId,
      guardianId: parent.uid,
    });
    expect(await offered()).toEqual([]);
  });

  test.each([
    ['after 30 days', 'teacher', () => (time.now += 30 * DAY_MS + 1)],
    ['if a parent took them out', 'parent', () => {}],
    [
      'once they have joined another class',
      'teacher',
      async ({ lia, parent }) => join(parent, { code: (await newClass()).code, pupilId: lia.uid }),
    ],
  ])('is out of reach %s', async (_, who, meanwhile) => {
    const removal = await removedBy(who);
    await meanwhile(removal);
    expect(await removal.offered()).toEqual([]);
    expect(await removal.takeBack()).toBe('notAllowed');
    expect(await namesIn(removal.oak)).toEqual([]);
  });
});
