import { useEffect } from 'react';
import { noteRole, signOutAdult, useAdultLive } from '@/services/accounts';
import { failureText, showToast } from '@/ui';

/** Follows the adult's own account, which another of their devices may change or delete. */
export function useOwnAccount(uid: string): void {
  const { value, failure } = useAdultLive(uid, (server) => server.watchSelf);
  const gone = value === null || failure === 'signedOut';
  const role = value?.role;

  useEffect(() => {
    if (role) noteRole(role);
    if (gone) void signOutAdult();
    if (failure === 'signedOut') showToast(failureText(failure), 'bad');
  }, [role, gone, failure]);
}
