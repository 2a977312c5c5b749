import { FirebaseError } from 'firebase/app';
import { REFUSALS, type RefusalDetails } from '@/core';
import { Failure, type FailureReason } from '../../errors';
import { serverFaultIn } from './serverFaults';

/** `offline` is only for a request that got no reply. */
const REASONS: Record<string, FailureReason> = {
  'permission-denied': 'denied',
  unauthenticated: 'signedOut',
  // What Firestore calls a request that got no reply at all.
  unknown: 'offline',
  'functions/unauthenticated': 'signedOut',
  'auth/network-request-failed': 'offline',
  'auth/user-token-expired': 'signedOut',
  'auth/invalid-user-token': 'signedOut',
  'auth/invalid-refresh-token': 'signedOut',
  'auth/user-disabled': 'signedOut',
};

export function toFailure(cause: unknown): Failure {
  if (cause instanceof Failure) return cause;
  if (!(cause instanceof FirebaseError)) return new Failure('unknown', { cause });
  const fault = serverFaultIn(cause);
  return new Failure(fault ? 'unknown' : reasonFor(cause), { cause: fault ?? cause });
}

function reasonFor(error: FirebaseError & { details?: RefusalDetails }): FailureReason {
  // A call that got no reply is "internal", like a crash, but ends with the HTTP status 0.
  if (error.code === 'functions/internal' && error.message.endsWith('[0]')) return 'offline';
  const refusal = REFUSALS.find((known) => known === error.details?.reason);
  return refusal ?? REASONS[error.code] ?? 'unknown';
}
