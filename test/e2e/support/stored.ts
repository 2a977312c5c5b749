import { randomUUID } from 'node:crypto';
import {
  AVATAR_IDS,
  DAY_MS,
  FIRST_SETTINGS,
  localDay,
  markAnswer,
  planPractice,
} from '../../../src/core';
import { deviceClock } from '../../../src/services/clock';
import { createPlayers } from '../../../src/services/players/createPlayers';
import { createRecordStore } from '../../../src/services/storage/recordStore';
import { memoryDisk } from '../../support/memoryDisk';

/**
 * What a device stores once these children have played these games, each
 * `{ marks, operation?, level?, daysAgo?, format?, startSkill? }`. The app's own storage code
 * writes them.
 */
export async function recordsOf(gamesByNickname) {
  const disk = memoryDisk();
  const storage = createRecordStore(disk, deviceClock);
  const players = createPlayers(storage, deviceClock, randomUUID);

  for (const [place, [nickname, games]] of Object.entries(gamesByNickname).entries()) {
    const id = players.add({ nickname, avatarId: AVATAR_IDS[place % AVATAR_IDS.length] });
    for (const [
      seed,
      { marks, daysAgo = 0, format = 'set', startSkill, ...topic },
    ] of games.entries()) {
      const lastSettings = { ...FIRST_SETTINGS, ...topic };
      players.changeProfile(id, { lastSettings });
      if (startSkill) players.choose(id, { startSkill });
      players.startRound(id, {
        ...planPractice({ ...lastSettings, length: marks.length }, seed),
        format,
      });
      const { round } = players.find(id);
      // Games that end in the same millisecond would be counted in the order of their random ids.
      const playedAt = Date.now() - daysAgo * DAY_MS - (games.length - seed);
      const answers = round.questions.map((asked, at) =>
        markAnswer(asked, asked.expected + 1 - Number(marks[at]), 2500, localDay(playedAt)),
      );
      players.saveRound(id, { ...round, answers, playedAt });
      players.endRound(id, 'finished');
    }
    players.changeLedger(id, () => ({ unseen: [] }));
  }
  await players.tidy();
  await storage.settled();
  return Object.fromEntries(disk.entries);
}

/** Closes the app, and puts these records into the browser's database. */
export async function putRecords(page, records) {
  await page.goto('/metadata.json');
  await page.evaluate(
    (json) =>
      new Promise((resolve, reject) => {
        const opening = indexedDB.open('tallyhop');
        opening.onupgradeneeded = () => opening.result.createObjectStore('records');
        opening.onsuccess = () => {
          const writing = opening.result.transaction('records', 'readwrite');
          for (const [key, text] of Object.entries(JSON.parse(json)))
            writing.objectStore('records').put(text, key);
          writing.oncomplete = () => resolve();
          writing.onabort = () => reject(writing.error);
          opening.result.close();
        };
      }),
    JSON.stringify(records),
  );
}

/** Opens the app on a device where these children have already played these games. */
export async function openWith(page, gamesByNickname) {
  await putRecords(page, await recordsOf(gamesByNickname));
  await page.goto('/');
}
