import type { UserRecord } from 'firebase-admin/auth';
import { auth } from './store';

function allowMissing(error: { code?: string }): undefined {
  if (error.code !== 'auth/user-not-found') throw error;
}

export function findSignIn(uid: string): Promise<UserRecord | undefined> {
  return auth.getUser(uid).catch(allowMissing);
}

export function deleteSignIn(uid: string): Promise<void> {
  return auth.deleteUser(uid).catch(allowMissing);
}
