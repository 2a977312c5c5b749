// Fills the emulators with a class and a family, through the app's own client and functions.
// Every id and date follows from the class, so a run that was cut short is completed by the next.
import { setTimeout as sleep } from 'node:timers/promises';
import { inMemoryPersistence } from 'firebase/auth';
import * as core from '@/core';
import type { AdultServer } from '@/services/server/adultServer';
import { createServer } from '@/services/server/firebase/server';
import type { ClassTask } from '@/services/server/types';
import { emulatorSettings } from './emulatorSettings';
import { CLASS, gamesOf, HOME_PUPIL, type Child } from './samplePupils';
import { SAMPLE_PARENT, SAMPLE_TEACHER, testIdToken } from './testLogins';

const LINKED_CHILD = 'Elif';

const TASKS = [
  { title: 'Sums to 100', operation: 'add', level: 3, questionCount: 15, dueInDays: -4 },
  {
    title: 'Times tables check',
    ...core.focusOn(['times-3', 'times-4', 'times-8']),
    questionCount: 10,
    dueInDays: 0,
  },
  { title: 'Sharing equally', operation: 'div', level: 3, questionCount: 12, dueInDays: 5 },
] as const;

const REQUEST_ID = '00000000-0000-4000-a000-000000000001';

type SetTask = Omit<ClassTask, 'ownerId'>;

const device = (name: string) =>
  createServer(emulatorSettings('127.0.0.1'), inMemoryPersistence, name);

async function signIn(name: string): Promise<AdultServer & { role: core.AdultRole | null }> {
  const server = device(name);
  const { uid, role } = await server.signInAdult(testIdToken(name));
  return { ...server.asAdult(uid), role };
}

/** Sends the games that the server lacks, and waits until it has counted them. */
async function send(
  { pupilId, token }: core.PupilPass,
  { start }: Child,
  games: core.Game[],
): Promise<void> {
  const pupil = device(pupilId).asPupil(pupilId);
  await pupil.signIn(token);
  const outfitId = core.openOutfits(games.reduce(core.foldRecall, core.NO_RECALL)).at(-1) ?? null;
  await pupil.saveChoices({ startSkill: start, outfitId });
  const stored = (await pupil.readGames(100)).map(({ id }) => id);
  for (const game of games) if (!stored.includes(game.id)) await pupil.sendGame(game);

  const last = games.findLast(({ id }) => !stored.includes(id));
  for (let tries = 0; last && (await pupil.readStamp(last.id)) === null; tries += 1) {
    if (tries === 120) throw new Error('The functions did not count its games.');
    await sleep(1000);
  }
}

async function makeSamples(): Promise<void> {
  const [teacher, parent] = await Promise.all([signIn(SAMPLE_TEACHER), signIn(SAMPLE_PARENT)]);
  await teacher.call('setRole', { role: 'teacher' });
  await parent.call('setRole', { role: 'parent' });

  const request = { requestId: REQUEST_ID };
  const { classId, schoolClass } = await teacher.call('createClass', {
    ...request,
    name: 'Year 4 Otters',
  });
  const madeAt = schoolClass.createdAt;
  const nicknames = CLASS.map(({ nickname }) => nickname);
  const { pupilIds } = await teacher.call('addPupils', { ...request, classId, nicknames });

  const tasks = TASKS.map(({ dueInDays, ...task }, place): SetTask => {
    const dueDate = core.addDays(core.localDay(madeAt), dueInDays);
    return {
      ...task,
      id: `${classId}-${place}`,
      classId,
      dueDate,
      dueAt: core.endOfLocalDay(dueDate),
      // A task for everyone would pass over these pupils, who joined after it was due.
      assignees: dueInDays < 0 ? pupilIds : 'all',
      createdAt: madeAt + (dueInDays - 7) * core.DAY_MS,
    };
  });
  await Promise.all(tasks.map(teacher.saveTask));

  const play = (pass: core.PupilPass, child: Child) =>
    send(pass, child, gamesOf(child, pass.pupilId, tasks, madeAt));

  async function makeFamily(): Promise<void> {
    const { nickname } = HOME_PUPIL;
    const pass = await parent.call('joinClass', { ...request, nickname, avatarId: 'dinosaur' });
    const link = { code: schoolClass.joinCode ?? '', nickname: LINKED_CHILD };
    const { linkId } = await parent.call('requestLink', link);
    await teacher.call('answerLink', { linkId, approve: true });
    await parent.call('dismissLink', { linkId });
    await play(pass, HOME_PUPIL);
  }

  const { passes } = await teacher.call('issuePasses', { pupilIds });
  await Promise.all([makeFamily(), ...passes.map((pass, place) => play(pass, CLASS[place]!))]);
}

async function main(): Promise<void> {
  // This account gets its role last, as a note in the emulators' own data that the work is done.
  // Later runs then leave alone whatever a developer has renamed or deleted.
  const marker = await signIn('Sample data marker');
  if (marker.role) return;
  await makeSamples();
  await marker.call('setRole', { role: 'parent' });
}

main().then(
  () => {
    console.log(`The sample class is ready: sign in as "${SAMPLE_TEACHER}" or "${SAMPLE_PARENT}".`);
    process.exit(0);
  },
  (error: Error) => {
    console.error(`The sample class is unfinished, and the next start goes on with it. ${error}`);
    process.exit(1);
  },
);
