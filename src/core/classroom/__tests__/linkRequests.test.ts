import { plainRequests } from '..';

test('a merge, a second parent and rival claims are not approved with the rest', () => {
  const pupils = [...'abcde'].map((id) => ({ id, guardianId: id === 'c' ? 'parent' : null }));
  const requests = [...'abcddez'].map((pupilId) => ({
    pupilId,
    childId: pupilId === 'b' ? 'atHome' : null,
  }));
  expect(plainRequests(requests, pupils).map(({ pupilId }) => pupilId)).toEqual(['a', 'e']);
});
