import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';
import { warn } from 'firebase-functions/logger';
import * as v from 'valibot';
import {
  grantHolds,
  type CallName,
  type Calls,
  type Grant,
  type Refusal,
  type RefusalDetails,
} from '@/core';
import { adults, pupils, read } from './store';

export type Clock = () => number;

/**
 * A `newcomer` has signed in with Google and has no role yet. A `formerPupil` holds a sign-in from
 * an adult who is no longer the pupil's.
 */
type CallerKind = 'nobody' | 'pupil' | 'formerPupil' | 'newcomer' | 'parent' | 'teacher';

export const ADULTS = ['parent', 'teacher'] as const;
export const ANYONE = ['nobody', 'pupil', 'formerPupil', 'newcomer', ...ADULTS] as const;

/** What is known of a request besides its input. */
interface Visit {
  signIn: { uid: string; provider: string; grant?: Grant } | null;
  address: string;
  clock: Clock;
}

export interface Context extends Omit<Visit, 'signIn'> {
  /** Empty for nobody, so that it matches no document's owner. */
  uid: string;
  isPupil: boolean;
  grant: Grant | undefined;
}

interface Handling<Input, Output> {
  callers: readonly CallerKind[];
  input: v.GenericSchema<unknown, Input>;
  run: (input: Input, context: Context) => Promise<Output>;
}

export type Handler<Name extends CallName> = Handling<Calls[Name]['input'], Calls[Name]['output']>;

const ERROR_CODES: Partial<Record<Refusal, FunctionsErrorCode>> = {
  badInput: 'invalid-argument',
  signInNeeded: 'unauthenticated',
  teachersOnly: 'permission-denied',
  notAllowed: 'permission-denied',
  tooManyTries: 'resource-exhausted',
};

export function refuse(reason: Refusal): never {
  const details: RefusalDetails = { reason };
  throw new HttpsError(ERROR_CODES[reason] ?? 'failed-precondition', reason, details);
}

/** Checks the kind of caller and the shape of the input. Handlers check who owns what. */
export async function runCall<Name extends CallName>(
  handler: Handler<Name>,
  data: unknown,
  { signIn, ...visit }: Visit,
): Promise<Calls[Name]['output']> {
  // Only this server makes custom tokens, and only for pupils.
  const isPupil = signIn?.provider === 'custom';
  const { callers } = handler;

  if (callers !== ANYONE) {
    const kind = !signIn ? 'nobody' : await (isPupil ? pupilKind : adultKind)(signIn);
    if (!callers.includes(kind)) refuse(whyNot(kind, callers));
  }
  const input = v.safeParse(handler.input, data, { abortEarly: true });
  if (!input.success) {
    // The platform logs whatever else is thrown. A value could be a name, so it is left out.
    const [{ type, expected, path }] = input.issues;
    warn('badInput', { field: path?.[0].key, type, expected });
    refuse('badInput');
  }
  return handler.run(input.output, {
    ...visit,
    uid: signIn?.uid ?? '',
    isPupil,
    grant: signIn?.grant,
  });
}

async function pupilKind({ uid, grant }: NonNullable<Visit['signIn']>): Promise<CallerKind> {
  if (!grant) return 'pupil';
  const pupil = await read(pupils.doc(uid));
  // A child's own sign-in can repeat the call that deleted them.
  const holds = pupil ? grantHolds(grant, pupil.terms) : grant.by === 'child';
  return holds ? 'pupil' : 'formerPupil';
}

async function adultKind({ uid, provider }: NonNullable<Visit['signIn']>): Promise<CallerKind> {
  if (provider !== 'google.com') refuse('signInNeeded');
  return (await read(adults.doc(uid)))?.role ?? 'newcomer';
}

function whyNot(kind: CallerKind, callers: readonly CallerKind[]): Refusal {
  if (kind === 'nobody') return 'signInNeeded';
  if (kind === 'pupil' || kind === 'formerPupil' || !callers.includes('teacher'))
    return 'notAllowed';
  return kind === 'newcomer' ? 'roleNeeded' : 'teachersOnly';
}
