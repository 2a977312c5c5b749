import { account } from '@/services/accounts';
import { findBooklet, keepBooklet } from '../ownBooklets';

const signInAs = (uid) =>
  account.change({ adult: uid && { uid, role: 'teacher', displayName: '' } });
const make = (seed) =>
  keepBooklet({ title: 'Sums', operation: 'add', level: 1, withAnswers: true, seed });

test('one account neither sees nor pushes out another’s booklets', () => {
  signInAs('first');
  const theirs = make(0);
  signInAs('second');
  const made = Array.from({ length: 11 }, (_, seed) => make(seed));
  expect(made.filter(({ id }) => findBooklet(id))).toEqual(made.slice(1));
  expect(findBooklet(theirs.id)).toBeUndefined();

  signInAs(null);
  expect(findBooklet(theirs.id)).toBeUndefined();
  signInAs('first');
  expect(findBooklet(theirs.id)).toEqual(theirs);
});
