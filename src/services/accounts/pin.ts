import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import * as v from 'valibot';
import { randomId } from '../random';
import { storage } from '../storage/deviceStorage';
import * as field from '../storage/fields';
import { storedValue } from '../storage/storedValue';
import { account } from './account';

const NO_PIN = { salt: '', hash: null, misses: 0, lockedAt: null };
/** Stands for the hash of a PIN that can't be read. No digits give it, so the check stays shut. */
const LOST = 'lost';

/** The grown-ups' PIN. It belongs to the device, and outlasts signing out. */
export const pinRecord = storedValue(
  storage,
  'pin',
  v.object({
    salt: v.string(),
    hash: field.textOrNull,
    misses: field.count,
    lockedAt: v.nullable(field.time),
  }),
  NO_PIN,
  { ifUnreadable: { ...NO_PIN, hash: LOST } },
);

export function isPinLost({ hash } = pinRecord.getState()): boolean {
  return hash === LOST;
}

const MISSES_BEFORE_LOCK = 5;
const LOCK_MS = 60_000;
const ADULT_AGES = { least: 18, most: 110 };

const hashPin = (pin: string, salt: string): Promise<string> =>
  digestStringAsync(CryptoDigestAlgorithm.SHA256, `${salt}:${pin}`);

export async function savePin(pin: string): Promise<void> {
  const salt = randomId();
  account.change({ pinOwnerId: account.getState().adult?.uid ?? null });
  pinRecord.change({ salt, hash: await hashPin(pin, salt), misses: 0, lockedAt: null });
}

/** Measured either way from the lock, so that a clock set back can't make it last for ever. */
export function secondsLocked(lockedAt: number | null, now: number): number {
  return lockedAt === null
    ? 0
    : Math.max(0, Math.ceil((LOCK_MS - Math.abs(now - lockedAt)) / 1000));
}

export async function tryPin(pin: string, now: number): Promise<boolean> {
  const { salt, hash, misses, lockedAt } = pinRecord.getState();
  if (secondsLocked(lockedAt, now) > 0) return false;

  const right = (await hashPin(pin, salt)) === hash;
  const locks = !right && misses + 1 >= MISSES_BEFORE_LOCK;
  pinRecord.change({ misses: right || locks ? 0 : misses + 1, lockedAt: locks ? now : null });
  return right;
}

export function isAdultBirthYear(year: number, now: number): boolean {
  const age = new Date(now).getFullYear() - year;
  return age >= ADULT_AGES.least && age <= ADULT_AGES.most;
}
