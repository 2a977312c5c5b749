// Stands in for services/server/firebase, with two small classes. The real one is tested on the emulators.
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
export const adult = { uid: 'teacher', displayName: 'Test Teacher', role: 'teacher' };
const oak = { id: 'oak', name: 'Oak', joinCode: 'ABC234', codeExpiresAt: Date.now() + DAY_MS };
export const classes = [oak, { ...oak, id: 'elm', name: 'Elm' }];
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

const ben = { ...lia, id: 'ben', nickname: 'Ben', avatarId: 'owl', guardianId: 'parent' };

/** The changes that were asked for. Each waits for the test to call its `reject`. */
export const requests = [];
const request = (name) => new Promise((_, reject) => requests.push({ name, reject }));

/** The games that have arrived. */
export const received = [];
/** How Lia is listed for her classmates. */
export const lobby = { face: null };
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
export function startRace(profileId, changes = {}) {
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
    faces: { lia, ben },
    profiles: { lia: profileId },
    createdAt: Date.now(),
    expiresAt: startsAt,
    startsAt,
    endsAt: startsAt + CHALLENGE_MS,
    progress: {},
    winnerId: null,
    reason: null,
    ...changes,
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
const call = online((name) => (CALLS[name] ?? request)(name));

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
  showInLobby: online((face) => void (lobby.face = face)),
  watchClassmates: () =>
    always([{ id: 'ben', nickname: 'Ben', avatarId: 'owl', seenAt: Date.now() }]),
  watchLatestChallenge: followRace(() => (race ? [race] : [])),
  watchChallenge: () => followRace(() => race),
  watchProgress: () => always({ ...NO_SCORE, beats: [Date.now()] }),
  sendProgress: online(() => {}),
};
const asAdult = {
  call,
  recordsOf: (id) => ({ ...records, watchPupil: always({ lia, ben }[id]) }),
  watchSelf: always(adult),
  watchChildren: always([lia]),
  watchOwnRequests: always([]),
  watchUnfinished: () => always([]),
  watchClasses: always(classes),
  watchClass: () => always(oak),
  watchTaught: always([lia]),
  watchRoster: () => always([lia]),
  watchPendingRequests: () => always([]),
  watchTasks: () => always([task]),
  watchTask: () => always(task),
  watchTaskProgress: () => always([]),
  countFinished: online(() => 0),
  renameClass: () => call('renameClass'),
  saveTask: () => call('saveTask'),
  editTask: () => call('editTask'),
  deleteTask: () => call('deleteTask'),
};

export const createServer = () => ({
  callSignedOut: call,
  signInAdult: online(() => ({ ...adult })),
  signOutAdult: async () => {},
  asAdult: () => asAdult,
  asPupil: () => asPupil,
  reconnect() {},
});
