import { endAt, limit, orderBy, startAfter, type QueryConstraint } from 'firebase/firestore';
import { deviceClock } from '../../clock';
import type { Watch } from '../types';
import { watchBoth } from '../watchBoth';
import type { Connection } from './connection';

/** All that are not yet due, and the latest `pastCount` of the rest. */
export function watchByDue<Value extends { id: string }>(
  { watchList }: Connection,
  path: string,
  filters: QueryConstraint[],
  pastCount: number,
): Watch<Value[]> {
  const now = deviceClock.now();
  const latestFirst = [...filters, orderBy('dueAt', 'desc')];
  const both = watchBoth(
    watchList<Value>(path, [...latestFirst, endAt(now)]),
    watchList<Value>(path, [...latestFirst, startAfter(now), limit(pastCount)]),
  );
  // One whose date is changed can be in both lists for a moment.
  return (onValue, onFailure) =>
    both(
      (lists) => onValue([...new Map(lists.flat().map((each) => [each.id, each])).values()]),
      onFailure,
    );
}
