import type { Flaw } from '../storage/format';
import type { RecordStore } from '../storage/recordStore';
import type { Players } from './createPlayers';
import { keys, readKey } from './player';
import { profileFormat } from './profile';

/** What each record is to an adult, by the name in its key. */
const KINDS = {
  profile: 'profile',
  ledger: 'totals',
  checkpoint: 'totals',
  round: 'round',
  hop: 'round',
  game: 'game',
  page: 'page',
  pin: 'pin',
  booklets: 'booklets',
  tasks: 'tasks',
} as const;
type Named = keyof typeof KINDS;

/** Stored records of one kind and one child that can't be read, as an adult is told of them. */
export interface Unreadable {
  id: string;
  kind: (typeof KINDS)[Named] | 'other';
  flaw: Flaw;
  nickname: string | null;
  keys: string[];
  /** Set when the whole profile is closed, and goes as one. */
  profile: { playerId: string; pupilId: string | null } | null;
}

/** Picks a field's text out of JSON that may be cut short or of an unknown shape. */
function salvage(name: string, text: string): string | null {
  return new RegExp(`"${name}":"([^"\\\\]+)"`).exec(text)?.[1] ?? null;
}

export async function findUnreadable(
  storage: RecordStore,
  players: Players,
): Promise<Unreadable[]> {
  // Nothing may have read these yet. They are few: the latest games, and any that packing passed over.
  const alone = (await storage.keysUnder(keys.everyone)).map(readKey);
  await Promise.all(
    alone
      .filter(({ name }) => name === 'game')
      .map(({ playerId, number }) => players.readGame(playerId!, number)),
  );

  const records = await storage.listUnreadable();
  async function profileText(playerId: string): Promise<string> {
    const key = keys.profile(playerId);
    const flawed = records.find((record) => record.key === key);
    return flawed?.text ?? JSON.stringify((await storage.read(key, profileFormat)).value);
  }

  const found = new Map<string, Unreadable>();
  for (const playerId of players.unopened.getState()) {
    const text = await profileText(playerId);
    const theirs = records.filter(({ key }) => key.startsWith(keys.folder(playerId)));
    found.set(playerId, {
      id: playerId,
      kind: 'profile',
      flaw: theirs.some(({ flaw }) => flaw === 'newer') ? 'newer' : 'damaged',
      nickname: salvage('nickname', text),
      keys: [],
      profile: { playerId, pupilId: salvage('pupilId', text) },
    });
  }
  for (const { key, flaw } of records) {
    const { name, playerId = '' } = readKey(key);
    if (found.has(playerId)) continue;
    const kind = name in KINDS ? KINDS[name as Named] : 'other';
    const id = `${playerId}/${kind}/${flaw}`;
    const nickname = players.find(playerId)?.profile.nickname ?? null;
    const others = found.get(id)?.keys ?? [];
    found.set(id, { id, kind, flaw, nickname, keys: [...others, key], profile: null });
  }
  return [...found.values()];
}
