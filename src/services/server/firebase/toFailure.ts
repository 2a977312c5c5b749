import { FirebaseError } from 'firebase/app';
import type { RefusalDetails } from '@/core';
import { Failure, type FailureReason } from '../../errors';

const REASONS: Record<string, FailureReason> = {
  'permission-denied': 'denied',
  unauthenticated: 'signedOut',
  unavailable: 'offline',
  'deadline-exceeded': 'offline',
  // What Firestore calls a request that got no reply at all.
  unknown: 'offline',
  'functions/unavailable': 'offline',
  'functions/deadline-exceeded': 'offline',
  'functions/unauthenticated': 'signedOut',
  'auth/network-request-failed': 'offline',
  'auth/user-token-expired': 'signedOut',
  'auth/invalid-user-token': 'signedOut',
  'auth/invalid-refresh-token': 'signedOut',
  'auth/user-disabled': 'signedOut',
};

export function toFailure(cause: unknown): Failure {
  return cause instanceof Failure ? cause : new Failure(reasonFor(cause), { cause });
}

function reasonFor(error: unknown): FailureReason {
  if (!(error instanceof FirebaseError)) return 'unknown';
  // A call that got no reply is "internal", like a crash, but ends with the HTTP status 0.
  if (error.code === 'functions/internal' && error.message.endsWith('[0]')) return 'offline';
  return (
    (error as { details?: RefusalDetails }).details?.reason ?? REASONS[error.code] ?? 'unknown'
  );
}
