import { account, classNames, loadAccountAndPin } from '@/services/accounts';
import { keepOutOfLog } from '@/services/errors';
import { classTasks, players } from '@/services/players';
import { booklets, preferences } from '@/services/settings';
import { rememberClock, rememberErrors } from '@/services/storage';

/** Reads all that the first screen needs. Ended games are read later, a page at a time. */
export async function loadDevice(): Promise<void> {
  keepOutOfLog(() => [
    account.getState().adult?.displayName ?? '',
    ...players.getState().map(({ profile }) => profile.nickname),
  ]);
  const records = [players, preferences, classNames, classTasks, booklets];
  await Promise.all([
    rememberClock(),
    rememberErrors(),
    loadAccountAndPin(),
    ...records.map((stored) => stored.load()),
  ]);
}
