// The app's own services, put together in Node as they are on a device.
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { inMemoryPersistence } from 'firebase/auth';
import { FIRST_SETTINGS, localDay, markAnswer, planPractice } from '@/core';
import { createClock } from '@/services/clock/createClock';
import { createPlayers } from '@/services/players/createPlayers';
import { createServer } from '@/services/server/firebase/server';
import { createRecordStore } from '@/services/storage/recordStore';
import { createSync } from '@/services/sync/createSync';
import { testIdToken } from '../../dev/testLogins';
import { memoryDisk } from './memoryDisk';
import { openNetwork } from './network';
import { sampleTask } from './samples';

const running = new Set<() => Promise<void>>();
/** The emulator now and then misses a write that lands just as a listener opens. */
const REOPEN_MS = 5000;
const reopeners = new Set<() => void>();

export const closeDevices = () => Promise.all([...running].map((close) => close()));

/** Resolves to the first truthy result. */
export async function until(look, patienceMs = 40_000) {
  const reopening = setInterval(() => reopeners.forEach((reopen) => reopen()), REOPEN_MS);
  try {
    for (const end = Date.now() + patienceMs; Date.now() < end; await sleep(10)) {
      const found = await look();
      if (found) return found;
    }
  } finally {
    clearInterval(reopening);
  }
  throw new Error(`Never came true: ${look}`);
}

export async function openDevice({ name = randomUUID(), disk = memoryDisk(), ...given } = {}) {
  const network = await openNetwork(given.projectId);
  const server = createServer(network.settings, inMemoryPersistence, name);
  // After a cut it is the app that must reopen them.
  const reopen = () => network.wasEverBroken() || server.reconnect();
  reopeners.add(reopen);
  const stops = [() => reopeners.delete(reopen)];
  // A closed device's timers never fire, as if the app had been killed.
  const clock = createClock({
    wall: given.clock?.now ?? Date.now,
    monotonic: () => performance.now(),
    sleep: (ms) =>
      new Promise((resolve) => setTimeout(() => running.has(close) && resolve(), ms).unref()),
    ...given.clock,
  });
  const storage = createRecordStore(disk, clock);
  const players = createPlayers(storage, clock, randomUUID);
  const sync = createSync({ players, clock, reachServer: async () => server });
  await players.load();

  async function close() {
    running.delete(close);
    storage.halt();
    stops.forEach((stop) => stop());
    network.close();
    await server.close();
  }
  running.add(close);

  return {
    network,
    server,
    clock,
    disk,
    players,
    sync,
    onClose: (stop) => void stops.push(stop),

    /** Kills the app, and starts it again from its disk and its stored sign-ins. */
    restart: () => close().then(() => openDevice({ name, disk, ...given })),

    /** Signs a pupil in, as a new profile or the given one, and gives the profile's id. */
    async enrol(
      { token, summary, nickname, avatarId, outfitId, startSkill, ...enrolment },
      id = null,
    ) {
      await server.asPupil(enrolment.pupilId).signIn(token);
      id ??= players.add({ nickname, avatarId, outfitId, startSkill });
      players.changeProfile(id, { enrolment });
      return id;
    },

    /** Plays a game with one answer per mark: `'110'` is right, right, wrong. */
    play(id, marks = '1111111100', plan = planPractice({ ...FIRST_SETTINGS, length: 'free' }, 1)) {
      players.startRound(id, plan);
      const day = localDay(players.find(id).round.playedAt);
      const answers = [...marks].map((mark, place) => {
        const question = plan.questions[place];
        return markAnswer(question, question.expected + (mark === '1' ? 0 : 1), 1000, day);
      });
      players.saveRound(id, { ...players.find(id).round, answers });
      return players.endRound(id, 'finished').game;
    },

    /** Syncs until the server has counted every game, and the device has taken the summary. */
    async drain() {
      await sync.run();
      const counted = ({ profile, ledger }) =>
        !profile.enrolment || ledger.stamped === ledger.games;
      do {
        await until(() => players.getState().every(counted), 120_000);
        await sync.run();
      } while (!players.getState().every(counted));
    },
  };
}

export async function openAdult(role, options = {}) {
  const device = await openDevice(options);
  const { uid } = await device.server.signInAdult(testIdToken(randomUUID()));
  const adult = { ...device.server.asAdult(uid), uid, device };
  await adult.call('setRole', { role });
  return adult;
}

export async function openClass(teacher, nicknames) {
  const requestId = randomUUID();
  const { classId, schoolClass } = await teacher.call('createClass', { requestId, name: 'Oak' });
  const { pupilIds } = await teacher.call('addPupils', { requestId, classId, nicknames });
  const { passes } = await teacher.call('issuePasses', { pupilIds });

  async function setTask(changes = {}) {
    const task = { ...sampleTask(teacher.uid, classId), id: randomUUID(), ...changes };
    await teacher.saveTask(task);
    return task;
  }
  return { classId, code: schoolClass.joinCode, passes, setTask };
}

/** A device with one pupil on it. `own` is the server as that pupil sees it. */
export async function openPupil(pass, options = {}) {
  const device = await openDevice(options);
  const { pupilId, classId, nickname, avatarId } = pass;
  const [own, face] = [device.server.asPupil(pupilId), { classId, nickname, avatarId }];
  return { ...device, id: await device.enrol(pass), pupilId, own, face };
}

/** A watch's first value that passes the test. */
export function seen(watch, isReady = () => true) {
  let stop, reopening;
  return new Promise((resolve, reject) => {
    const open = () => {
      stop?.();
      stop = watch((value) => isReady(value) && resolve(value), reject);
    };
    reopening = setInterval(open, REOPEN_MS).unref();
    open();
  }).finally(() => {
    clearInterval(reopening);
    stop();
  });
}
