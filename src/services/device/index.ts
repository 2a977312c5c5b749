import { account, pinRecord } from './account';
import { booklets } from './booklets';
import { classTasks } from './classTasks';
import { players } from './players';
import { preferences } from './preferences';

export * from './account';
export * from './booklets';
export * from './classTasks';
export * from './otherWindow';
export * from './players';
export * from './preferences';
export * from './shelf';

/** Reads all that the first screen needs. Ended games are read later, a page at a time. */
export async function loadDevice(): Promise<void> {
  await Promise.all(
    [players, preferences, account, pinRecord, classTasks, booklets].map((stored) => stored.load()),
  );
}
