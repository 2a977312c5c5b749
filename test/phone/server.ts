// Stands in for services/server/firebase, with one small class. The real one is tested on the emulators.
import { CHALLENGE_MS, DAY_MS, EMPTY_SUMMARY, foldGames } from '@/core';
import { Failure } from '@/services/errors';
import { useOnline } from '@/services/server';
import { sampleGame, sampleTask } from '../support/samples';

const always = (value) => (onValue) => (onValue(value), () => {});
const online =
  (reply) =>
  async (...given) => {
    if (!useOnline.getState()) throw new Failure('offline');
    return reply(...given);
  };

const game = sampleGame();
const { summary } = foldGames(EMPTY_SUMMARY, [game]);
const task = { ...sampleTask('teacher', 'oak'), id: 'bonds' };
const teacher = { uid: 'teacher', displayName: 'Test Teacher', role: 'teacher' };
const oak = { id: 'oak', name: 'Oak', joinCode: 'ABC234', codeExpiresAt: Date.now() + DAY_MS };
export const enrolment = { pupilId: 'lia', classId: 'oak', guardianId: 'teacher', joinedAt: 1 };
const lia = {
  ...summary,
  ...enrolment,
  id: 'lia',
  nickname: 'Lia',
  avatarId: 'fox',
  outfitId: null,
  startSkill: null,
  teacherId: 'teacher',
  lastActiveAt: game.finishedAt,
};

/** The games that have arrived. */
export const received = [];
let race = null;
const followers = new Set();

function followRace(pick) {
  return (onValue) => {
    const tell = () => onValue(pick());
    followers.add(tell);
    tell();
    return () => followers.delete(tell);
  };
}

export function changeRace(changes) {
  race = changes && { ...race, ...changes };
  followers.forEach((tell) => tell());
  return { challengeId: race?.id, challenge: race, now: Date.now() };
}

/** Lia has accepted Ben's invite, on this profile. */
export function startRace(profileId) {
  const startsAt = Date.now() + 3000;
  changeRace({
    id: 'race',
    state: 'live',
    operation: 'add',
    level: 1,
    seed: 1,
    classId: 'oak',
    fromPupil: 'ben',
    toPupil: 'lia',
    players: ['ben', 'lia'],
    faces: { lia, ben: { nickname: 'Ben', avatarId: 'owl' } },
    profiles: { lia: profileId },
    createdAt: Date.now(),
    expiresAt: startsAt,
    startsAt,
    endsAt: startsAt + CHALLENGE_MS,
    progress: {},
    winnerId: null,
    reason: null,
  });
}

const NO_SCORE = { answered: 0, correct: 0, tookMs: null };
const CALLS = {
  serverTime: () => ({ now: Date.now() }),
  checkPupils: () => ({ changes: [], now: Date.now() }),
  nameMyClass: () => ({ classId: 'oak', name: 'Oak' }),
  readSchoolwork: () => ({ className: 'Oak', tasks: [] }),
  readSummaries: () => ({ lia: summary }),
  listRemoved: () => [],
  leaveChallenge: () =>
    changeRace({
      state: 'finished',
      reason: 'forfeit',
      winnerId: 'ben',
      progress: { lia: NO_SCORE, ben: NO_SCORE },
    }),
};
const call = online((name) => CALLS[name]());

const records = {
  watchPupil: always(lia),
  watchSummary: always(summary),
  readGames: online(() => [game]),
  readAnswers: online(() => game.answers),
};
const asPupil = {
  ...records,
  call,
  sendGame: online((sent) => received.push(sent)),
  readStamp: online(() => summary.revision + 1),
  readSummary: online(() => summary),
  watchTasks: () => always([task]),
  watchTaskProgress: () => always([]),
  showInLobby: online(() => {}),
  watchClassmates: () =>
    always([{ id: 'ben', nickname: 'Ben', avatarId: 'owl', seenAt: Date.now() }]),
  watchLatestChallenge: followRace(() => (race ? [race] : [])),
  watchChallenge: () => followRace(() => race),
  watchProgress: () => always({ ...NO_SCORE, beats: [Date.now()] }),
  sendProgress: online(() => {}),
};
const asAdult = {
  call,
  recordsOf: () => records,
  watchSelf: always(teacher),
  watchChildren: always([lia]),
  watchOwnRequests: always([]),
  watchUnfinished: () => always([]),
  watchClasses: always([oak]),
  watchClass: () => always(oak),
  watchTaught: always([lia]),
  watchRoster: () => always([lia]),
  watchPendingRequests: () => always([]),
  watchTasks: () => always([task]),
  watchTask: () => always(task),
  watchTaskProgress: () => always([]),
  countFinished: online(() => 0),
};

export const createServer = () => ({
  callSignedOut: call,
  signInAdult: online(() => teacher),
  signOutAdult: async () => {},
  asAdult: () => asAdult,
  asPupil: () => asPupil,
  reconnect() {},
});
