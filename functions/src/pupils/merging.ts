// One transaction swaps a parent's child for a tombstone that names the class pupil. Their records
// are then moved over, again and again if need be.
import { FieldValue, type QueryDocumentSnapshot, type Transaction } from 'firebase-admin/firestore';
import {
  EMPTY_SUMMARY,
  FIRST_TERMS,
  grantHolds,
  keepEarned,
  readSummary,
  type GameDoc,
  type Grant,
} from '@/core';
import { handOverChallenge } from '../challenges/handOver';
import { cutClassTies } from '../classes/ties';
import { writePupil } from '../classes/places';
import { countGame } from '../games/counting';
import { rebuildPupil } from '../games/rebuilding';
import type { Standing } from '../games/standing';
import {
  answersOf,
  challenges,
  db,
  deleteAll,
  games,
  linkRequests,
  pupilBadges,
  pupils,
  read,
  readAll,
  rebuilds,
  summaries,
  taskProgress,
  tasks,
  tombstones,
  type Pupil,
  type Reader,
} from '../platform/store';
import { progressOn, progressRef } from '../tasks/progress';
import { rejudgeGames } from '../tasks/rejudging';
import { markRepeats } from '../tasks/repeats';
import { buryPupil } from './records';
import { nextVersion } from './versions';

const GAMES_AT_ONCE = 20;
const ENDED: Grant = { by: 'parent', term: -1 };

/**
 * Links `heir` to the parent of `child`, and starts merging the child into them. The heir's
 * nickname and choices stand, and the child's fill any gaps. Call it after the transaction's other
 * reads, and `finishMerge` afterwards.
 */
export async function startMerge(tx: Transaction, child: Standing, heir: Standing): Promise<void> {
  const [from, into] = [child.pupil, heir.pupil];
  if (from.classId) await cutClassTies(tx, child.pupilId);

  const before = from.terms ?? FIRST_TERMS;
  const terms = { ...before, teacher: before.teacher + 1 };
  const grant: Grant = { by: 'parent', term: (into.terms ?? FIRST_TERMS).parent };
  buryPupil(tx, child.pupilId, from, {
    pendingFor: null,
    merged: { into: heir.pupilId, terms, grant, done: false },
  });

  const activeAt = (pupil: Pupil) => pupil.lastActiveAt?.toMillis() ?? -Infinity;
  writePupil(tx, heir.pupilId, into, {
    ...nextVersion(heir.pupilId, into),
    guardianId: from.guardianId,
    outfitId: into.outfitId ?? from.outfitId ?? null,
    startSkill: into.startSkill ?? from.startSkill ?? null,
    lastActiveAt: (activeAt(from) > activeAt(into) ? from : into).lastActiveAt,
  });

  // Wins are the one figure that games don't give, so they are added here, exactly once.
  const challengesWon = heir.shown.challengesWon + child.shown.challengesWon;
  tx.set(summaries.doc(heir.pupilId), { challengesWon }, { merge: true });
  const earned = [child.shown, child.rebuild?.earned, heir.rebuild?.earned]
    .map(readSummary)
    .reduce(keepEarned, EMPTY_SUMMARY);
  const { revision } = heir.rebuild ?? heir.shown;
  tx.set(rebuilds.doc(heir.pupilId), { counted: EMPTY_SUMMARY, after: null, earned, revision });
}

interface Heir {
  pupilId: string;
  pupil: Pupil;
  /** What a sign-in under the first id is worth now. */
  grant: Grant | undefined;
  /** The merged ids on the way, oldest first. */
  through: string[];
}

/**
 * The living pupil that an id stands for, or null if they were erased. A merged child's sign-ins
 * reach the class pupil only by the parent's link, so they all end with it.
 */
export async function followMerges(
  reader: Reader,
  pupilId: string,
  grant?: Grant,
): Promise<Heir | null> {
  const [pupil, tombstone] = await readAll(reader, pupils.doc(pupilId), tombstones.doc(pupilId));
  if (pupil) return { pupilId, pupil, grant, through: [] };
  if (!tombstone?.merged) return null;
  const { merged } = tombstone;
  const carried = grantHolds(grant, merged.terms) ? merged.grant : ENDED;
  const heir = await followMerges(reader, merged.into, carried);
  return heir && { ...heir, through: [pupilId, ...heir.through] };
}

/** If the heir is erased meanwhile this stops, and the erasure takes what is left. */
export async function finishMerge(childId: string): Promise<void> {
  if ((await read(tombstones.doc(childId)))?.merged?.done !== false) return;

  const unmoved = games.where('pupilId', '==', childId).limit(GAMES_AT_ONCE);
  for (let page = await unmoved.get(); !page.empty; page = await unmoved.get()) {
    if (!(await moveGames(childId, page.docs))) return;
  }
  const heirId = await withHeir(childId, (tx, heir) => moveTasks(tx, childId, heir));
  if (!heirId) return;
  await withHeir(childId, (tx, heir) => markRepeats(tx, heir.pupilId));
  const raced = await challenges.where('players', 'array-contains', childId).select().get();
  for (const { id } of raced.docs)
    await withHeir(childId, (tx, heir) => handOverChallenge(tx, id, childId, heir.pupilId));
  await rebuildPupil(heirId);
  await rejudgeGames(games.where('pupilId', '==', heirId));
  await deleteAll(pupilBadges.where('pupilId', '==', childId));
  await deleteAll(linkRequests.where('pupilId', '==', childId));
  await withHeir(childId, async (tx) => {
    tx.update(tombstones.doc(childId), { 'merged.done': true });
  });
}

export async function finishMerges(): Promise<void> {
  const { docs } = await tombstones.where('merged.done', '==', false).get();
  for (const { id } of docs) await finishMerge(id);
}

/** Finds the heir inside the transaction, so nothing is moved to a pupil who has just gone. */
function withHeir(
  childId: string,
  work: (tx: Transaction, heir: Heir) => Promise<void>,
): Promise<string | undefined> {
  return db.runTransaction(async (tx) => {
    const heir = await followMerges(tx, childId);
    if (heir) await work(tx, heir);
    return heir?.pupilId;
  });
}

async function moveGames(
  childId: string,
  page: QueryDocumentSnapshot<GameDoc>[],
): Promise<boolean> {
  const stamped = page.filter((doc) => doc.data().stamp);
  const pupilId = await withHeir(childId, async (tx, heir) => {
    const owner = { pupilId: heir.pupilId };
    const refs = stamped.flatMap((doc) => answersOf(doc.id, doc.data()));
    const answers = await readAll(tx, ...refs);
    refs.filter((_, place) => answers[place]).forEach((ref) => tx.update(ref, owner));
    // The child's revisions mean nothing to the heir, and no device asks before the merge is done.
    for (const { ref } of stamped) tx.update(ref, { ...owner, 'stamp.revision': 0 });
  });
  if (!pupilId) return false;
  // The trigger of such a game found no pupil. Once it is counted, the next page moves it.
  for (const doc of page.filter((each) => !stamped.includes(each)))
    await countGame(doc.id, { ...doc.data(), pupilId }, doc.createTime.toMillis());
  return true;
}

async function moveTasks(tx: Transaction, childId: string, heir: Heir): Promise<void> {
  const { pupilId, pupil } = heir;
  const [records, named] = await Promise.all([
    tx.get(taskProgress.where('pupilId', '==', childId)),
    tx.get(tasks.where('assignees', 'array-contains', childId)),
  ]);
  const keys = records.docs.map((doc) => ({ taskId: doc.data().taskId, pupilId }));
  const [theirTasks, held] = await Promise.all([
    readAll(tx, ...keys.map(({ taskId }) => tasks.doc(taskId))),
    readAll(tx, ...keys.map(progressRef)),
  ]);

  records.docs.forEach((doc, place) => {
    const [key, task, work] = [keys[place]!, theirTasks[place], doc.data()];
    tx.delete(doc.ref);
    if (!task || work.finishedAt === null) return;
    if (work.finishedAt >= (held[place]?.finishedAt ?? Infinity)) return;
    const teacherId = task.classId === pupil.classId ? task.ownerId : null;
    tx.set(progressRef(key), { ...progressOn(key, task, work, work.finishedAt), teacherId });
  });
  for (const { ref } of named.docs) {
    tx.update(ref, { assignees: FieldValue.arrayRemove(childId) });
    tx.update(ref, { assignees: FieldValue.arrayUnion(pupilId) });
  }
}
