// The emulator runs any query, but Firestore runs only those that an index serves.
import { fieldOverrides, indexes } from '../../firestore.indexes.json';
import { queriesIn } from '../support/sourceQueries';

const sorts = ({ kind }) => kind.endsWith('SCENDING');
const fits = (kind, { order, arrayConfig }) =>
  kind === 'EQUAL' ? Boolean(order) : kind === (order ?? arrayConfig);

function isServed({ collection, fields: given }) {
  const here = ({ collectionGroup }) => collectionGroup === collection;
  // A field that has a range and is then sorted takes the sort's direction.
  const fields = [...new Map(given.map((one) => [one.field, one])).values()];
  const [filtered, sorted] = [fields.filter((one) => !sorts(one)), fields.filter(sorts)];

  function hasOwnIndex({ field, kind }) {
    const override = (path) => fieldOverrides.filter(here).find((one) => one.fieldPath === path);
    const nearest = override(field) ?? override(field.split('.')[0]) ?? override('*');
    return nearest?.indexes.some((one) => fits(kind, one)) ?? true;
  }
  const holds =
    ({ field, kind }) =>
    (one) =>
      one.fieldPath === field && fits(kind, one);
  const matches = (index) =>
    index.fields.length === fields.length &&
    filtered.every((one) => index.fields.some(holds(one))) &&
    sorted.every((one, at) => holds(one)(index.fields[filtered.length + at]));

  // Firestore can combine the indexes of single fields, unless the query sorts or has a range.
  return sorted.length > 0 && fields.length > 1
    ? indexes.filter(here).some(matches)
    : fields.every(hasOwnIndex);
}

const shape = (collection, kinds) => ({
  collection,
  fields: Object.entries(kinds).map(([field, kind]) => ({ field, kind })),
});

test.each([
  [
    'src/services/server/firebase',
    shape('tasks', { ownerId: 'EQUAL', classId: 'EQUAL', dueAt: 'DESCENDING' }),
  ],
  ['functions/src', shape('games', { taskId: 'EQUAL', 'stamp.unassigned': 'EQUAL' })],
])('an index serves every query in %s', (folder, builtAcrossFiles) => {
  const queries = queriesIn(folder);
  expect(queries).toContainEqual(expect.objectContaining(builtAcrossFiles));
  expect(queries.filter((query) => !isServed(query))).toEqual([]);
});

test.each([
  ['answers', { pupilId: 'EQUAL' }],
  ['games', { pupilId: 'EQUAL', startedAt: 'DESCENDING' }],
  ['games', { finishedAt: 'EQUAL', pupilId: 'ASCENDING' }],
  ['challenges', { players: 'CONTAINS', createdAt: 'ASCENDING' }],
])('the check turns down %s by %j', (collection, kinds) => {
  expect(isServed(shape(collection, kinds))).toBe(false);
});
