import { EMPTY_SUMMARY } from '@/core';
import { findBooklet, makeTailoredBooklet } from '@/features/worksheets';
import { account, deleteAccount, deletePupil, eraseLostBooklets } from '@/services/accounts';
import { Failure } from '@/services/errors';
import { reachServer } from '@/services/server/setup';

jest.mock('@/services/server/setup');

const call = jest.fn();
const bookletOf = (id) =>
  makeTailoredBooklet([{ id, nickname: 'Lia', startSkill: null, summary: EMPTY_SUMMARY }]);
let fate;

beforeEach(() => {
  call.mockReset();
  account.change({ adult: { uid: 'parent', role: 'parent', displayName: '' } });
  // A pupil's id says how a read of them fails.
  const recordsOf = (id) => ({
    watchPupil(onValue, onFailure) {
      if (id === 'mine') onValue({});
      else onFailure(new Failure(id));
      return () => {};
    },
  });
  reachServer.mockResolvedValue({
    asAdult: () => ({ call, recordsOf }),
    callSignedOut: async (name) =>
      name === 'checkAccount' ? fate : { changes: [], now: Date.now() },
    signOutAdult: async () => {},
  });
});

test('a retry that finds the adult signed out succeeds only if the account has gone', async () => {
  call.mockRejectedValueOnce(new Failure('offline')).mockRejectedValue(new Failure('signedOut'));
  fate = 'exists';
  await expect(deleteAccount()).rejects.toMatchObject({ reason: 'signedOut' });
  fate = 'gone';
  await deleteAccount();
  expect(account.getState().adult).toBeNull();
});

test('a child’s booklet goes when the adult loses or deletes them, and not when offline', async () => {
  const made = ['mine', 'denied', 'offline'].map(bookletOf);
  const kept = () => made.flatMap((id) => findBooklet(id)?.pupilId ?? []);
  await eraseLostBooklets();
  expect(kept()).toEqual(['mine', 'offline']);
  await deletePupil('mine');
  expect(kept()).toEqual(['offline']);
});
