import { may, strandedBy } from '..';

const lia = { id: 'lia', guardianId: 'mum', teacherId: 'sir' };

test.each([
  [lia, 'mum'],
  [{ ...lia, guardianId: null }, 'sir'],
  [{ ...lia, guardianId: 'sir' }, 'sir'],
  [{ ...lia, guardianId: null, teacherId: null }, 'lia'],
])('%j can be deleted by %s alone', (pupil, uid) => {
  const users = ['lia', 'mum', 'sir', 'stranger', undefined];
  expect(users.filter((user) => may(user, 'delete', pupil))).toEqual([uid]);
});

test('a teacher strands only their own pupils who have no parent', () => {
  const alone = { ...lia, guardianId: null };
  expect(strandedBy('sir', [lia, alone, { ...alone, teacherId: 'other' }])).toEqual([alone]);
});
