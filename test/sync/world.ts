// Six real devices, the steps of a profile's life, and a model of who should then have what.
import { countStoredGames } from '../support/servedHere';
import { randomUUID } from 'node:crypto';
import { randomFrom } from '@/core/dealing/random';
import { isLeaving } from '@/services/players/profile';
import { openAdult, openDevice } from '../support/devices';
import { sampleNicknames } from '../support/samples';
import { catchUp, loseReplyAfter, options } from './servedDevices';

export const STEPS = 60;
/** These are dealt more than once, since merges are what is most likely to go wrong. */
const EXTRA_TURNS = {
  childJoins: 2,
  merge: 3,
  undoLink: 1,
  playOffline: 1,
  sync: 1,
  addToFamily: 2,
};

export async function openWorld(seed) {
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
      loseReplyAfter(0);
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
        loseReplyAfter(random(0, 7));
        await catchUp(pick(devices));
        loseReplyAfter(Infinity);
      },
    ],
    triggers: [anyone, countStoredGames],
  };

  const turns = Object.keys(steps).flatMap((name) =>
    Array(1 + (EXTRA_TURNS[name] ?? 0)).fill(name),
  );

  /** Takes one step at random, and gives its name. */
  async function step() {
    const name = pick(turns);
    const [suits, act] = steps[name];
    const pupil = suits && pick(living().filter(suits));
    if (suits && !pupil) return step();
    const earlier = pupil ? [...pupil.holders.keys()] : [];
    await act(pupil);

    // Access ends at once, before the device has heard anything.
    for (const { server } of earlier.filter((one) => pupil.deleted || !pupil.holders.has(one)))
      expect([name, await readsGames(server.asPupil(pupil.id))]).toEqual([name, false]);
    return name;
  }

  for (const teacher of teachers) await newClass(teacher);
  return { step, devices, living, adults: [...teachers, ...parents] };
}

export const enrolledOn = ({ players }) =>
  players.getState().filter(({ profile }) => profile.enrolment);
export const readsGames = (records) =>
  records.readGames(1).then(
    (games) => games.length > 0,
    (error) => (['denied', 'signedOut'].includes(error.reason) ? false : Promise.reject(error)),
  );
