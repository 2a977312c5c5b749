import { account } from '@/services/accounts';
import { booklets, type BookletRecord } from '@/services/settings';

/** A booklet that a signed-in adult made is not shown to anyone else. */
export function bookletsFor(uid: string | null, stored: BookletRecord[]): BookletRecord[] {
  return stored.filter(({ ownerId }) => ownerId === null || ownerId === uid);
}

export function findBooklet(bookletId: string): BookletRecord | undefined {
  const uid = account.getState().adult?.uid ?? null;
  return bookletsFor(uid, booklets.getState().recent).find(({ id }) => id === bookletId);
}
