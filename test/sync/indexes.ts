// The emulator runs any query, but Firestore runs only those that an index serves.
import { fieldOverrides, indexes } from '../../firestore.indexes.json';

/** Every query that was built with a noted SDK. */
export const queries = [];

const parts = new WeakMap();

export function notingQueries(sdk) {
  const noted =
    (make, describe) =>
    (field, ...rest) => {
      const constraint = make(field, ...rest);
      // Every index ends with the document's id, the one field that is not given as text.
      if (typeof field === 'string') parts.set(constraint, { field, kind: describe(rest[0]) });
      return constraint;
    };
  const filters = { '==': 'EQUAL', in: 'EQUAL', 'array-contains': 'CONTAINS' };

  return {
    ...sdk,
    where: noted(sdk.where, (test) => filters[test] ?? 'ASCENDING'),
    orderBy: noted(sdk.orderBy, (way) => (way === 'desc' ? 'DESCENDING' : 'ASCENDING')),
    query(from, ...constraints) {
      const fields = constraints.flatMap((constraint) => parts.get(constraint) ?? []);
      queries.push({ collection: from.id, fields });
      return sdk.query(from, ...constraints);
    },
  };
}

export function isServed({ collection, fields }) {
  const here = ({ collectionGroup }) => collectionGroup === collection;
  const fits = (kind, { order, arrayConfig }) =>
    kind === 'EQUAL' ? Boolean(order) : kind === (order ?? arrayConfig);

  function hasOwnIndex({ field, kind }) {
    const override = (path) => fieldOverrides.filter(here).find((one) => one.fieldPath === path);
    return (override(field) ?? override('*'))?.indexes.some((one) => fits(kind, one)) ?? true;
  }
  const matches = (index) =>
    index.fields.length === fields.length &&
    index.fields.every(
      (one, at) => one.fieldPath === fields[at].field && fits(fields[at].kind, one),
    );

  // Firestore can combine the indexes of single fields, unless the query sorts.
  const sorts = fields.some(({ kind }) => kind.endsWith('SCENDING'));
  return sorts && fields.length > 1
    ? indexes.filter(here).some(matches)
    : fields.every(hasOwnIndex);
}
