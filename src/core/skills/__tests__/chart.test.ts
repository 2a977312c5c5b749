import { factChart, factKey, factsOf, OPS, SKILLS } from '../..';

test.each(OPS)('the chart of %s holds the facts learnt by heart, and no others', (op) => {
  const byHeart = SKILLS.filter(({ kind, operation }) => kind === 'fact' && operation === op);
  const charted = factChart(op).rows.flatMap(({ facts }) => facts.map(factKey));
  expect(new Set(charted)).toEqual(new Set(byHeart.flatMap(({ id }) => factsOf(id).map(factKey))));
});
