import AsyncStorage from '@react-native-async-storage/async-storage';
import { createHash } from 'node:crypto';
import { dealQuestions } from '@/core';
import { dealSheets } from '@/core/booklet/sheets';
import { account, tryDigits } from '@/services/accounts';
import { classTasks, players } from '@/services/players';
import { booklets, preferences } from '@/services/settings';
import { storage } from '@/services/storage';
import questions from '../../../test/fixtures/format-1/questions.json';
import tablet from '../../../test/fixtures/format-1/tablet.json';
import { loadDevice } from '../loadDevice';

const was = (key) => JSON.parse(tablet[`tallyhop/${key}`]).data;
const digest = (dealt) =>
  createHash('sha256')
    .update(dealt.map(({ a, op, b }) => `${a} ${op} ${b}`).join())
    .digest('hex')
    .slice(0, 16);

beforeAll(async () => {
  await AsyncStorage.multiSet(Object.entries(tablet));
  await loadDevice();
});

test('a phone opens every setting, task and booklet that 1.0 stored, and its PIN', async () => {
  const { adult } = was('account');
  expect(account.getState()).toEqual({ adult, pinOwnerId: adult.uid });
  for (const [key, stored] of Object.entries({ booklets, preferences, tasks: classTasks }))
    expect(stored.getState()).toMatchObject(was(key));
  const sevens = { operation: 'mul', level: 4, skills: ['times-7'] };
  expect(players.getState()[2]).toMatchObject({ profile: { lastSettings: sevens }, round: sevens });
  expect(await tryDigits('2468')).toBe(true);
  expect(await storage.listUnreadable()).toEqual([]);
});

test('its booklets, and a seed at any operation and level, deal the same questions', () => {
  const printed = booklets
    .getState()
    .recent.map((booklet) => [
      booklet.id,
      digest(dealSheets(booklet).flatMap((sheet) => sheet.questions)),
    ]);
  expect(Object.fromEntries(printed)).toEqual(questions.booklets);

  // A game with a times table stored its questions, and never its seed.
  const deals = questions.deals.filter(({ table }) => table === null);
  expect(deals.map((deal) => ({ ...deal, digest: digest(dealQuestions(deal)) }))).toEqual(deals);
});
