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
 * Opens the app on a device where these children have already played these games, each
 * `{ marks, operation?, level?, daysAgo? }`. The app's own storage code writes them.
 */
export async function openWith(page, gamesByNickname) {
  const disk = memoryDisk();
  const storage = createRecordStore(disk, deviceClock);
  const players = createPlayers(storage, deviceClock, randomUUID);

  for (const [place, [nickname, games]] of Object.entries(gamesByNickname).entries()) {
    const id = players.add({ nickname, avatarId: AVATAR_IDS[place % AVATAR_IDS.length] });
    for (const [seed, { marks, daysAgo = 0, ...topic }] of games.entries()) {
      const lastSettings = { ...FIRST_SETTINGS, ...topic };
      players.changeProfile(id, { lastSettings });
      players.startRound(id, planPractice({ ...lastSettings, length: marks.length }, seed));
      const { round } = players.find(id);
      const playedAt = Date.now() - daysAgo * DAY_MS;
      const answers = round.questions.map((asked, at) =>
        markAnswer(asked, asked.expected + 1 - Number(marks[at]), 2500, localDay(playedAt)),
      );
      players.saveRound(id, { ...round, answers, playedAt });
      players.endRound(id, 'finished');
    }
  }
  await storage.settled();

  await page.goto('/metadata.json');
  await page.evaluate(
    (entries) => void Object.assign(localStorage, JSON.parse(entries)),
    JSON.stringify(Object.fromEntries(disk.entries)),
  );
  await page.goto('/');
}
