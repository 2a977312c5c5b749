import { randomUUID } from 'node:crypto';
import { adminDb } from '../../support/admin';
import { callAs, signInAdult } from '../../support/http';
import { gameWrites, sampleGame, writeTogether } from '../../support/samples';
import { freshName, signIn } from './school';

const AVATARS = ['fox', 'panda', 'owl', 'turtle'];

const idsOf = async (collection, field, value) =>
  (await adminDb.collection(collection).where(field, '==', value).get()).docs.map(({ id }) => id);

export const gamesOf = async (pupilId) => (await idsOf('games', 'pupilId', pupilId)).length;

/** A parent, and each child with the marks of their games, made without the screens. */
export async function makeFamily(children = {}) {
  const name = freshName('Parent');
  const parent = await signInAdult({ sub: name.toLowerCase(), name });
  await callAs(parent, 'setRole', { role: 'parent' });
  let added = 0;

  const family = {
    name,
    parent,
    async add(nickname, code = null) {
      const child = { requestId: randomUUID(), nickname, avatarId: AVATARS[added++], code };
      return (await callAs(parent, 'joinClass', child)).pupilId;
    },
    play: (pupilId, marks, changes?) =>
      writeTogether(adminDb, gameWrites(sampleGame(marks, changes), pupilId)),
    childIds: () => idsOf('pupils', 'guardianId', parent.uid),
    async approveAt({ teacher }) {
      const [linkId] = await idsOf('linkRequests', 'parentId', parent.uid);
      await callAs(teacher, 'answerLink', { linkId, approve: true });
    },
    async openOn(page) {
      await page.goto('/');
      await signIn(page, name);
    },
  };
  for (const [nickname, games] of Object.entries(children)) {
    const pupilId = await family.add(nickname);
    for (const marks of games) await family.play(pupilId, marks);
  }
  return family;
}
