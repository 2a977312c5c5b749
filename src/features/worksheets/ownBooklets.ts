import { tailorBooklet, type Booklet, type SkillId, type Summary } from '@/core';
import { account } from '@/services/accounts';
import { deviceClock } from '@/services/clock';
import { randomId, randomSeed } from '@/services/random';
import type { Pupil } from '@/services/server';
import { booklets, type BookletRecord } from '@/services/settings';
import { t } from './strings';

const MOST_RECENT = 10;

const signedIn = (): string | null => account.getState().adult?.uid ?? null;

/** A booklet that a signed-in adult made is not shown to anyone else. */
export function bookletsFor(uid: string | null, stored: BookletRecord[]): BookletRecord[] {
  return stored.filter(({ ownerId }) => ownerId === null || ownerId === uid);
}

export function findBooklet(bookletId: string): BookletRecord | undefined {
  return bookletsFor(signedIn(), booklets.getState().recent).find(({ id }) => id === bookletId);
}

/** Adds to the recent booklets. Only the same account's oldest makes way. */
export function keepBooklet(booklet: Booklet & Pick<BookletRecord, 'pupilId'>): BookletRecord {
  const ownerId = signedIn();
  const kept = { ...booklet, id: randomId(), ownerId, createdAt: deviceClock.now() };
  const all = [kept, ...booklets.getState().recent];
  const oldest = all.filter((each) => each.ownerId === ownerId).slice(MOST_RECENT);
  booklets.change({ recent: all.filter((each) => !oldest.includes(each)) });
  return kept;
}

/** Makes a booklet of these pupils' own facts, and gives its id. */
export function makeTailoredBooklet(
  pupils: (Pick<Pupil, 'id' | 'nickname' | 'startSkill'> & { summary: Summary })[],
  skill?: SkillId,
): string {
  const seed = randomSeed();
  const children = pupils.map(({ summary, startSkill }) => ({
    recall: summary.recall,
    startSkill,
  }));
  const { id: pupilId, nickname: name } = pupils[0]!;
  // A group's booklet goes home in several bags, so it names nobody.
  const whose =
    pupils.length > 1 ? { title: t('forGroup') } : { title: t('forOne', { name }), pupilId };
  return keepBooklet({ ...whose, withAnswers: true, seed, ...tailorBooklet(children, seed, skill) })
    .id;
}
