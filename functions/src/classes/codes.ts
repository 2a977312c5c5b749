import { randomInt } from 'node:crypto';
import type { Transaction } from 'firebase-admin/firestore';
import {
  JOIN_CODE_ALPHABET,
  JOIN_CODE_LENGTH,
  JOIN_CODE_LIFE_MS,
  readJoinCode,
  type ClassDoc,
} from '@/core';
import { refuse, type Context } from '../platform/call';
import { claims, classes, read } from '../platform/store';
import { throttled } from './throttle';

export type Code = Pick<ClassDoc, 'joinCode' | 'codeExpiresAt'>;

const claimOn = (code: string) => claims.doc(`code_${code}`);

/** The transaction fails if another class has the same code, so run it under `retryOnClash`. */
export function claimCode(tx: Transaction, classId: string, now: number): Code {
  const pick = () => JOIN_CODE_ALPHABET[randomInt(JOIN_CODE_ALPHABET.length)];
  const joinCode = Array.from({ length: JOIN_CODE_LENGTH }, pick).join('');
  tx.create(claimOn(joinCode), { holderId: classId });
  return { joinCode, codeExpiresAt: now + JOIN_CODE_LIFE_MS };
}

export function releaseCode(tx: Transaction, { joinCode }: Code): void {
  if (joinCode) tx.delete(claimOn(joinCode));
}

export async function classIdForCode(text: string, { address, clock }: Context): Promise<string> {
  const code = readJoinCode(text);
  if (!code.ok) refuse('codeNotFound');

  const classId = await throttled(code.value, address, clock(), async () => {
    const claim = await read(claimOn(code.value));
    if (!claim) return null;
    const expiresAt = (await read(classes.doc(claim.holderId)))?.codeExpiresAt;
    return expiresAt && clock() < expiresAt ? claim.holderId : null;
  });
  return classId ?? refuse('codeNotFound');
}
