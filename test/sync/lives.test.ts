// Random lives of profiles on real devices, held against a model of who should have what.
import { countStoredGames, serveCall } from '../support/servedHere';
import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@/core';
import { randomFrom } from '@/core/dealing/random';
import { isLeaving } from '@/services/players/profile';
import { auth, db } from '../../functions/src/platform/store';
import { expirePupils } from '../../functions/src/pupils/expiry';
import { adminAuth } from '../support/admin';
import { closeDevices, openAdult, openClass, openDevice } from '../support/devices';
import { sampleNicknames } from '../support/samples';

const STEPS = 60;
/** These are dealt more than once, since merges are what is most likely to go wrong. */
const EXTRA_TURNS = {
  childJoins: 2,
  merge: 3,
  undoLink: 1,
  playOffline: 1,
  sync: 1,
  addToFamily: 2,
};
const { projectId } = JSON.parse(process.env.FIREBASE_CONFIG);
/** Nothing is retried in the background, so a device is offline until a step syncs it. */
const options = { projectId, clock: { sleep: () => new Promise(() => {}) } };

let repliesUntilLoss = Infinity;
const taken = new Set();

beforeAll(() => {
  const realFetch = fetch;
  jest.spyOn(auth, 'verifyIdToken').mockImplementation((token) => adminAuth.verifyIdToken(token));
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, request) => {
    const { pathname } = new URL(url);
    if (pathname.includes('googleapis.com')) return realFetch(url, request);
    const [, separator, name] = /([/:])(\w+)$/.exec(pathname);
    const reply = await (separator === '/' ? serveCall(name, request) : realFetch(url, request));
    if (repliesUntilLoss-- === 0) throw new TypeError('The reply was lost');
    return reply;
  });
});
afterEach(() => closeDevices().then(() => db.recursiveDelete(db.collection('games'))));
afterAll(() => {
  jest.restoreAllMocks();
  return db.terminate();
});

async function catchUp({ sync }) {
  await sync.checkPupils().catch((error) => expect(error.reason).toBe('offline'));
  await sync.run();
}

async function openWorld(seed) {
  const random = randomFrom(seed);
  const pick = (list) => list[random(0, Math.max(list.length - 1, 0))];
  const oneIn = (count) => random(1, count) === 1;
  const two = (open) => Promise.all([open(), open()]);
  const [teachers, parents, ownDevices] = await Promise.all([
    two(() => openAdult('teacher', options)),
    two(() => openAdult('parent', options)),
    two(() => openDevice(options)),
  ]);
  const devices = [...ownDevices, ...[...teachers, ...parents].map(({ device }) => device)];
  const names = sampleNicknames(STEPS);

  /** By id. `holders` maps each device with a right to the pupil to the adult that it comes from. */
  const pupils = new Map();
  const heirOf = (pupil) => (pupil.into ? heirOf(pupil.into) : pupil);
  const living = () => [...pupils.values()].filter(({ into, deleted }) => !into && !deleted);

  /** Half of all calls lose their reply, and are sent again. */
  async function ask(call, name, input) {
    if (oneIn(2)) {
      repliesUntilLoss = 0;
      await expect(call(name, input)).rejects.toMatchObject({ reason: 'offline' });
    }
    return call(name, input);
  }
  async function newClass(teacher) {
    const made = await ask(teacher.call, 'createClass', { requestId: randomUUID(), name: 'Oak' });
    Object.assign(teacher, { classId: made.classId, code: made.schoolClass.joinCode });
  }
  const join = (call, input) => ask(call, 'joinClass', { requestId: randomUUID(), ...input });
  const newFace = () => ({ nickname: names.pop(), avatarId: 'fox' });

  function play(device, { id, profile }) {
    const game = device.play(id, pick(['1', '10', '111']));
    heirOf(pupils.get(profile.enrolment.pupilId)).games.push(game);
  }
  async function put(pass, device, issuer, ties) {
    const { pupilId: id, nickname } = pass;
    if (ties) pupils.set(id, { id, nickname, games: [], holders: new Map(), ...ties });
    pupils.get(id).holders.set(device, issuer);
    const player = device.players.find(await device.sync.redeem(pass));
    play(device, player);
    await device.sync.run();
  }
  function part(pupil, tie) {
    for (const [device, issuer] of pupil.holders)
      if (issuer && issuer === pupil[tie]) pupil.holders.delete(device);
    pupil[tie] = null;
  }
  function leave(pupil, deleteStranded) {
    pupil.deleted = deleteStranded && !pupil.parent;
    part(pupil, 'teacher');
  }
  async function link(pupil, parent, child) {
    const input = { code: pupil.teacher.code, nickname: pupil.nickname, childId: child?.id };
    const { linkId } = await ask(parent.call, 'requestLink', input);
    await ask(pupil.teacher.call, 'answerLink', { linkId, approve: true });
    pupil.parent = parent;
  }

  const unlinked = ({ teacher, parent }) => teacher && !parent;
  const anyone = () => true;
  /** Each step, after the test that a pupil must pass for it. */
  const steps = {
    childJoins: [
      null,
      async () => {
        const [device, teacher] = [pick(ownDevices), pick(teachers)];
        const pass = await join(device.server.callSignedOut, { ...newFace(), code: teacher.code });
        await put(pass, device, null, { teacher });
      },
    ],
    parentAdds: [
      null,
      async () => {
        const parent = pick(parents);
        await put(await join(parent.call, newFace()), parent.device, parent, { parent, own: true });
      },
    ],
    putOnDevice: [
      ({ teacher, parent }) => teacher || parent,
      async ({ id, teacher, parent }) => {
        for (const adult of [teacher, parent].filter(Boolean)) {
          const { passes } = await ask(adult.call, 'issuePasses', { pupilIds: [id] });
          await put(passes[0], adult.device, adult);
        }
      },
    ],
    move: [
      ({ parent }) => parent,
      async (pupil) => {
        const teacher = teachers.find((other) => other !== pupil.teacher);
        await join(pupil.parent.call, { pupilId: pupil.id, code: teacher.code });
        part(pupil, 'teacher');
        pupil.teacher = teacher;
      },
    ],
    link: [unlinked, (pupil) => link(pupil, pick(parents))],
    merge: [
      (pupil) => unlinked(pupil) && living().some(({ parent }) => parent),
      async (pupil) => {
        const child = pick(living().filter(({ parent }) => parent));
        await link(pupil, child.parent, child);
        part(child, 'teacher');
        for (const device of child.holders.keys())
          if (!pupil.holders.has(device)) pupil.holders.set(device, child.parent);
        pupil.games.push(...child.games.splice(0));
        child.into = pupil;
      },
    ],
    undoLink: [
      ({ teacher, parent, own }) => teacher && parent && !own,
      async (pupil) => {
        await ask(pupil.teacher.call, 'undoLink', { pupilId: pupil.id });
        part(pupil, 'parent');
      },
    ],
    addToFamily: [
      ({ teacher, parent, holders }) => !teacher && !parent && [...holders.values()].includes(null),
      async (pupil) => {
        const [device] = [...pupil.holders].find(([, issuer]) => !issuer);
        const pupilToken = await device.server.asPupil(pupil.id).idToken();
        pupil.parent = pick(parents);
        expect(await ask(pupil.parent.call, 'addToFamily', { pupilToken })).toBe('added');
      },
    ],
    remove: [
      ({ teacher }) => teacher,
      async (pupil) => {
        const { id: pupilId, teacher, parent } = pupil;
        const input = { classId: teacher.classId, pupilId, deleteStranded: oneIn(3) };
        await ask(pick([teacher, parent ?? teacher]).call, 'removeFromClass', input);
        leave(pupil, input.deleteStranded);
      },
    ],
    deleteClass: [
      ({ teacher }) => teacher && oneIn(2),
      async ({ teacher }) => {
        const deleteStranded = oneIn(3);
        await ask(teacher.call, 'deleteClass', { classId: teacher.classId, deleteStranded });
        for (const pupil of living()) if (pupil.teacher === teacher) leave(pupil, deleteStranded);
        await newClass(teacher);
      },
    ],
    deletePupil: [
      ({ teacher, parent }) => (teacher || parent) && oneIn(2),
      async (pupil) => {
        await ask((pupil.parent ?? pupil.teacher).call, 'deletePupil', { pupilId: pupil.id });
        pupil.deleted = true;
      },
    ],
    playOffline: [
      anyone,
      () => {
        for (const device of devices) {
          const player = pick(enrolledOn(device).filter(({ profile }) => !isLeaving(profile)));
          if (player) play(device, player);
        }
      },
    ],
    sync: [
      anyone,
      async () => {
        repliesUntilLoss = random(0, 7);
        await catchUp(pick(devices));
        repliesUntilLoss = Infinity;
      },
    ],
    triggers: [anyone, countStoredGames],
  };

  const turns = Object.keys(steps).flatMap((name) =>
    Array(1 + (EXTRA_TURNS[name] ?? 0)).fill(name),
  );

  async function step() {
    const name = pick(turns);
    const [suits, act] = steps[name];
    const pupil = suits && pick(living().filter(suits));
    if (suits && !pupil) return step();
    const earlier = pupil ? [...pupil.holders.keys()] : [];
    await act(pupil);
    taken.add(name);

    // Access ends at once, before the device has heard anything.
    for (const { server } of earlier.filter((one) => pupil.deleted || !pupil.holders.has(one)))
      expect([name, await readsGames(server.asPupil(pupil.id))]).toEqual([name, false]);
  }

  for (const teacher of teachers) await newClass(teacher);
  return { step, devices, living, adults: [...teachers, ...parents] };
}

const enrolledOn = ({ players }) => players.getState().filter(({ profile }) => profile.enrolment);
const idsOf = (list) => list.map(({ id }) => id).sort();
const readsGames = (records) =>
  records.readGames(1).then(
    (games) => games.length > 0,
    (error) => (['denied', 'signedOut'].includes(error.reason) ? false : Promise.reject(error)),
  );

test.each([1, 2])(
  'seed %i loses and doubles no game, and leaves nobody a right that they lost',
  async (seed) => {
    const { step, devices, living, adults } = await openWorld(seed);
    for (let count = 0; count < STEPS; count += 1) await step();
    await Promise.all(devices.map(catchUp));
    await countStoredGames();
    await Promise.all(devices.map(catchUp));

    const { docs } = await db.collection('games').get();
    expect(idsOf(docs)).toEqual(idsOf(living().flatMap(({ games }) => games)));

    for (const { id, games, teacher, parent } of living()) {
      expect(idsOf(docs.filter((game) => game.get('pupilId') === id))).toEqual(idsOf(games));
      expect((await db.doc(`summaries/${id}`).get()).data()).toMatchObject({
        games: games.length,
        totalAnswered: games.reduce((sum, game) => sum + game.answered, 0),
      });
      expect(await Promise.all(adults.map((adult) => readsGames(adult.recordsOf(id))))).toEqual(
        adults.map((adult) => adult === teacher || adult === parent),
      );
    }
    for (const device of devices) {
      const held = enrolledOn(device);
      expect(held.map(({ profile }) => profile.enrolment.pupilId).sort()).toEqual(
        idsOf(living().filter(({ holders }) => holders.has(device))),
      );
      for (const { profile, ledger } of held) {
        expect(ledger).toMatchObject({ stamped: ledger.games, refused: [] });
        expect(await readsGames(device.server.asPupil(profile.enrolment.pupilId))).toBe(true);
      }
    }
  },
  180_000,
);

test('between them, the seeds took every kind of step', () => {
  expect(taken.size).toBe(14);
});

test('a family’s profile that merges into a class copy on its device outlasts the class', async () => {
  const [teacher, parent] = await Promise.all([
    openAdult('teacher', options),
    openAdult('parent', options),
  ]);
  const { device } = parent;
  const { classId, code, passes } = await openClass(teacher, ['Mimi']);
  const home = await parent.call('joinClass', {
    requestId: randomUUID(),
    nickname: 'Mia',
    avatarId: 'owl',
  });
  for (const pass of [...passes, home]) await device.sync.redeem(pass);

  const { linkId } = await parent.call('requestLink', {
    code,
    nickname: 'Mimi',
    childId: home.pupilId,
  });
  await teacher.call('answerLink', { linkId, approve: true });
  await catchUp(device);
  await teacher.call('deleteClass', { classId });
  await catchUp(device);
  expect(device.players.getState().map(({ profile }) => profile.enrolment)).toMatchObject([
    { pupilId: passes[0].pupilId, classId: null, placedBy: 'parent' },
  ]);
});

test('an expired pupil stays on their device, and can join a class again with their games', async () => {
  const [teacher, device] = await Promise.all([openAdult('teacher', options), openDevice(options)]);
  const made = await teacher.call('createClass', { requestId: randomUUID(), name: 'Oak' });
  const input = { code: made.schoolClass.joinCode, nickname: 'Lia', avatarId: 'owl' };
  const join = () =>
    device.server.callSignedOut('joinClass', { ...input, requestId: randomUUID() });
  const pass = await join();
  const id = await device.sync.redeem(pass);
  const game = device.play(id);
  await device.sync.run();

  await teacher.call('deleteClass', { classId: made.classId });
  await expirePupils(Date.now() + 367 * DAY_MS);
  await catchUp(device);
  expect(device.players.find(id)).toMatchObject({
    profile: { enrolment: null },
    ledger: { games: 1 },
  });

  const next = await teacher.call('createClass', { requestId: randomUUID(), name: 'Elm' });
  input.code = next.schoolClass.joinCode;
  const again = await join();
  await device.sync.redeem(again, id);
  await device.sync.run();
  expect((await db.doc(`games/${game.id}`).get()).get('pupilId')).toBe(again.pupilId);
});
