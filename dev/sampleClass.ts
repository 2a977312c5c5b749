// Fills the emulators with a class and a family, through the app's own client and functions.
// Every id and date follows from the class, so a run that was cut short is completed by the next.
import { setTimeout as sleep } from 'node:timers/promises';
import { inMemoryPersistence } from 'firebase/auth';
import * as core from '@/core';
import { randomFrom } from '@/core/dealing/random';
import type { AdultServer } from '@/services/server/adultServer';
import { createServer } from '@/services/server/firebase/server';
import type { ClassTask } from '@/services/server/types';
import { emulatorSettings } from './emulatorSettings';
import { SAMPLE_PARENT, SAMPLE_TEACHER, testIdToken } from './testLogins';

interface Child {
  nickname: string;
  level: core.Level;
  percentRight: number;
  /** Two weeks, ending today: `p` is practice, `f` is free play, and a digit is that task. */
  days: string;
}

const CLASS: Child[] = [
  { nickname: 'Amara', level: 4, percentRight: 95, days: 'ff.fff.ff0fff1' },
  { nickname: 'Ben', level: 3, percentRight: 72, days: '.p...p..0..p.1' },
  { nickname: 'Chloé', level: 4, percentRight: 91, days: 'f...f...0.f..1' },
  { nickname: 'Dev', level: 2, percentRight: 42, days: '..p....p....0.' },
  { nickname: 'Elif', level: 3, percentRight: 84, days: 'pp.fp..f.0pp.1' },
  { nickname: 'Finn', level: 3, percentRight: 64, days: '.p..p..p......' },
  { nickname: 'Grace', level: 4, percentRight: 91, days: '...p.....0..21' },
  { nickname: 'Hugo', level: 2, percentRight: 38, days: '.....p.....p..' },
  { nickname: 'Isla', level: 3, percentRight: 76, days: '..p.....0..p..' },
  { nickname: 'Jun', level: 5, percentRight: 90, days: '.f...f...0.f.1' },
  { nickname: 'Kofi', level: 3, percentRight: 68, days: '....p......0.1' },
  { nickname: 'Łucja', level: 4, percentRight: 85, days: 'p......p.0..1.' },
  { nickname: 'Mateo', level: 2, percentRight: 58, days: '......p..0....' },
  { nickname: 'Noor', level: 3, percentRight: 82, days: '...p....0...p1' },
  { nickname: 'Oscar', level: 1, percentRight: 0, days: '..............' },
  { nickname: 'Zoë', level: 3, percentRight: 61, days: '.....p......0.' },
];
const LINKED_CHILD = 'Elif';
const HOME_PUPIL: Child = { nickname: 'Emre', level: 1, percentRight: 74, days: '.p..pp...p.pp.' };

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
const MINUTE_MS = 60_000;

type SetTask = Omit<ClassTask, 'ownerId'>;

const device = (name: string) =>
  createServer(emulatorSettings('127.0.0.1'), inMemoryPersistence, name);

async function signIn(name: string): Promise<AdultServer & { role: core.AdultRole | null }> {
  const server = device(name);
  const { uid, role } = await server.signInAdult(testIdToken(name));
  return { ...server.asAdult(uid), role };
}

function gamesOf(child: Child, pupilId: string, tasks: SetTask[], madeAt: number): core.Game[] {
  const random = randomFrom([...CLASS, HOME_PUPIL].indexOf(child));

  function plan(mark: string): core.RoundPlan {
    const task = tasks[Number(mark)];
    if (task) return core.planTask(task, random(0, 9999));
    const operation = core.OPERATIONS[random(0, core.OPERATIONS.length - 1)]!;
    const length = mark === 'f' ? 'free' : random(0, 1) ? 20 : 30;
    const settings = { ...core.FIRST_SETTINGS, operation, level: child.level, length } as const;
    return core.planPractice(settings, random(0, 9999));
  }

  function answer(question: core.Question, daysAgo: number): core.Answer {
    const ease = { add: 7, sub: 2, mul: 3, div: -2 }[question.op];
    const right = random(1, 100) <= child.percentRight + ease - daysAgo / 2;
    const given = question.expected + (right ? 0 : [1, 2, 10][random(0, 2)]!);
    const day = core.addDays(core.localDay(madeAt), -daysAgo);
    return core.markAnswer(question, given, random(1500, 7000), day);
  }

  return [...child.days].flatMap((mark, place) => {
    if (mark === '.') return [];
    const daysAgo = child.days.length - 1 - place;
    const dayEnd = core.endOfLocalDay(core.addDays(core.localDay(madeAt), -daysAgo));
    const playedAt = Math.min(dayEnd - random(8 * 60, 14 * 60) * MINUTE_MS, madeAt);
    const planned = plan(mark);
    const answers = planned.questions
      .slice(0, random(105, 120))
      .map((question) => answer(question, daysAgo));
    const startedAt = playedAt - core.scoreAnswers(answers).durationMs;
    const round = { id: `${pupilId}-${place}`, recordToBeat: 0, startedAt, playedAt, answers };
    return core.closeRound({ ...planned, ...round }, 'finished');
  });
}

/** Sends the games that the server lacks, and waits until it has counted them. */
async function send({ pupilId, token }: core.PupilPass, games: core.Game[]): Promise<void> {
  const pupil = device(pupilId).asPupil(pupilId);
  await pupil.signIn(token);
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
    send(pass, gamesOf(child, pass.pupilId, tasks, madeAt));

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
