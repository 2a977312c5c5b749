import { FieldPath, type Query } from 'firebase-admin/firestore';
import { read, upgrades } from './store';

const DOCUMENTS_AT_ONCE = 10;

/**
 * Goes through a collection once for each `name`. It notes its place, so a run that times out is
 * carried on by the next.
 */
export async function upgradeAll<Doc>(
  name: string,
  collection: Query<Doc>,
  upgrade: (page: { id: string }[]) => Promise<unknown>,
): Promise<void> {
  const ref = upgrades.doc(name);
  const inOrder = collection.orderBy(FieldPath.documentId()).select().limit(DOCUMENTS_AT_ONCE);
  for (let place = await read(ref); !place?.done; await ref.set(place)) {
    const { docs } = await (place?.after ? inOrder.startAfter(place.after) : inOrder).get();
    await upgrade(docs);
    place = { after: docs.at(-1)?.id ?? null, done: docs.length < DOCUMENTS_AT_ONCE };
  }
}
