// Every read and write that the app makes, through the rules.
import { planTask } from '@/core';
import { openAdult, seen } from '../support/devices';
import { sampleGame } from '../support/samples';
import { CLASS_SIZE, newPupil, school } from './school';

const ids = (list) => list.map(({ id }) => id);

describe('the rules allow', () => {
  test("a teacher's classes and roster", async () => {
    const { teacher, classId } = school;
    await teacher.renameClass(classId, 'Elm');
    expect((await seen(teacher.watchSelf)).role).toBe('teacher');
    expect(ids(await seen(teacher.watchClasses))).toEqual([classId]);
    expect((await seen(teacher.watchClass(classId))).name).toBe('Elm');
    expect(await seen(teacher.watchRoster(classId))).toHaveLength(CLASS_SIZE);
    expect(await seen(teacher.watchTaught)).toHaveLength(CLASS_SIZE);
  });

  test('setting, playing, editing and deleting a task', async () => {
    const { teacher, classId } = school;
    const [lia, task] = [await newPupil(), await school.setTask()];
    await teacher.editTask(task.id, { operation: 'add', level: 1, skills: ['add-to-5'] });
    await teacher.editTask(task.id, { operation: 'add', level: 1, title: 'Doubles' });
    await teacher.editTask(task.id, {});
    expect(await seen(lia.own.watchTasks(classId, 10))).toEqual([{ ...task, title: 'Doubles' }]);

    lia.play(lia.id, '1111111100', planTask(task, 1));
    await lia.drain();
    expect(await seen(lia.own.watchTaskProgress(classId, 10))).toMatchObject([{ state: 'done' }]);
    await seen(teacher.watchTaskProgress(task.id), (records) => records.length === CLASS_SIZE);
    expect(await teacher.countFinished(task.id)).toBe(1);
    await teacher.saveTask(task);
    const denied = { reason: 'denied' };
    await expect(teacher.editTask(task.id, { questionCount: 20 })).rejects.toMatchObject(denied);

    void teacher.device.network.lose('reply', 'commit');
    await expect(teacher.deleteTask(task.id)).rejects.toMatchObject({ reason: 'offline' });
    await teacher.deleteTask(task.id);
    await expect(teacher.editTask(task.id, {})).rejects.toMatchObject(denied);
    expect(await seen(teacher.watchTasks(classId))).toEqual([]);
  });

  test("linking a parent, and a pupil's records for all who may see them", async () => {
    const { teacher, classId, code } = school;
    const [lia, parent] = [await newPupil(), await openAdult('parent')];
    // The same moment for all three, so that only the id can tell the pages apart.
    const games = ['1', '10', '110'].map((marks) => sampleGame(marks, { finishedAt: 1e12 }));
    for (const game of games) await lia.own.sendGame(game);
    const asParent = parent.recordsOf(lia.pupilId);
    await expect(asParent.readGames(1)).rejects.toMatchObject({ reason: 'denied' });
    await expect(seen(asParent.watchSummary)).rejects.toMatchObject({ reason: 'denied' });
    await expect(seen(parent.watchUnfinished(lia.pupilId))).rejects.toMatchObject({
      reason: 'denied',
    });

    const { nickname } = lia.players.find(lia.id).profile;
    const { linkId } = await parent.call('requestLink', { code, nickname });
    expect(ids(await seen(parent.watchOwnRequests))).toEqual([linkId]);
    expect(ids(await seen(teacher.watchPendingRequests(classId)))).toEqual([linkId]);
    await teacher.call('answerLink', { linkId, approve: true });
    expect(ids(await seen(parent.watchChildren))).toEqual([lia.pupilId]);
    const task = await school.setTask();
    await seen(parent.watchUnfinished(lia.pupilId), (owed) => owed[0]?.taskId === task.id);

    for (const records of [lia.own, asParent, teacher.recordsOf(lia.pupilId)]) {
      expect((await seen(records.watchPupil)).nickname).toBe(nickname);
      await seen(records.watchSummary, ({ totalAnswered }) => totalAnswered === 6);
      const page = await records.readGames(2);
      page.push(...(await records.readGames(2, page.at(-1))));
      expect(ids(page)).toEqual(ids(games).sort().reverse());
      expect(await records.readAnswers(games[2].id)).toEqual(games[2].answers);
    }
  });

  test('the lobby and a challenge', async () => {
    const [ana, ben] = [await newPupil(), await newPupil()];
    await ben.own.showInLobby(ben.face);
    expect(await seen(ana.own.watchClassmates(school.classId))).toEqual([
      { ...ben.face, id: ben.pupilId, seenAt: expect.any(Number) },
    ]);

    const invite = { toPupil: ben.pupilId, operation: 'add', level: 1 };
    const { challengeId } = await ana.own.call('sendInvite', invite);
    expect(ids(await seen(ben.own.watchLatestChallenge))).toEqual([challengeId]);
    await ben.own.call('acceptInvite', { challengeId });
    expect((await seen(ana.own.watchChallenge(challengeId))).state).toBe('live');
    await ana.own.sendProgress(challengeId, { answered: 10, correct: 6, tookMs: 9000 });
    expect(await seen(ben.own.watchProgress(challengeId, ana.pupilId))).toMatchObject({
      correct: 6,
      beats: [expect.any(Number)],
    });
  });
});

test('each failure has its reason', async () => {
  const { own, network } = await newPupil();
  const reasons = (...requests) =>
    Promise.all(requests.map((request) => request.catch(({ reason }) => reason)));
  const tryAll = () => [own.readSummary(), own.showInLobby(null), own.call('serverTime', null)];

  expect(await reasons(own.call('setRole', { role: 'teacher' }))).toEqual(['notAllowed']);
  network.cut();
  const timers = jest.spyOn(globalThis, 'setTimeout').mock;
  expect(await reasons(...tryAll(), own.signIn('token'))).toEqual(Array(4).fill('offline'));
  // Auth leaves a timer running after a failed request, which would keep Jest from exiting.
  for (const { value } of timers.results) value.unref();
  await own.signOut();
  expect(await reasons(...tryAll(), seen(own.watchPupil))).toEqual(Array(4).fill('signedOut'));
});
