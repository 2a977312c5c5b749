import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import * as v from 'valibot';
import { deviceClock } from '../clock';
import { randomId } from '../random';
import type { Adult } from '../server/server';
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

export function hasPin({ hash } = pinRecord.getState()): boolean {
  return hash !== null;
}

export function isPinLost({ hash } = pinRecord.getState()): boolean {
  return hash === LOST;
}

const MISSES_BEFORE_LOCK = 5;
const LOCK_MS = 60_000;
const ADULT_AGES = { least: 18, most: 110 };

const hashPin = (pin: string, salt: string): Promise<string> =>
  digestStringAsync(CryptoDigestAlgorithm.SHA256, `${salt}:${pin}`);

/** Makes the signed-in adult the one who can reset the PIN. */
export function claimPin(): void {
  const { adult } = account.getState();
  // Google's id stays the same if the adult deletes their account here and makes it again.
  account.change({ pinOwnerId: adult?.googleId ?? adult?.uid ?? null });
}

export async function savePin(pin: string): Promise<void> {
  const salt = randomId();
  claimPin();
  pinRecord.change({ salt, hash: await hashPin(pin, salt), misses: 0, lockedAt: null });
}

export function ownsPin({ uid, googleId }: Adult): boolean {
  const { pinOwnerId } = account.getState();
  return pinOwnerId === uid || pinOwnerId === googleId;
}

/** A role is chosen before a PIN is, so an account with none can't be a PIN's unknown owner. */
export function mayResetPin(adult: Adult): boolean {
  return account.getState().pinOwnerId === null ? adult.role !== null : ownsPin(adult);
}

// A lock runs on the monotonic clock, which no setting moves, and starts over when the app does.
let lockEnds = 0;

export function secondsLocked(): number {
  if (pinRecord.getState().lockedAt === null) return 0;
  return Math.max(0, Math.ceil((lockEnds - deviceClock.monotonic()) / 1000));
}

async function serveLock(): Promise<void> {
  lockEnds = deviceClock.monotonic() + LOCK_MS;
  while (secondsLocked() > 0) await deviceClock.sleep(secondsLocked() * 1000);
  pinRecord.change({ lockedAt: null });
}

export async function loadAccountAndPin(): Promise<void> {
  await Promise.all([account.load(), pinRecord.load()]);
  if (pinRecord.getState().lockedAt !== null) void serveLock();
}

function isAdultBirthYear(year: number): boolean {
  const age = new Date(deviceClock.now()).getFullYear() - year;
  return age >= ADULT_AGES.least && age <= ADULT_AGES.most;
}

/** Tries digits as the PIN or, on a device that has none, as a year of birth. */
export async function tryDigits(digits: string): Promise<boolean> {
  const { salt, hash } = pinRecord.getState();
  const right = hasPin()
    ? (await hashPin(digits, salt)) === hash
    : isAdultBirthYear(Number(digits));
  if (secondsLocked() > 0) return false;

  const misses = right ? 0 : pinRecord.getState().misses + 1;
  const locks = misses >= MISSES_BEFORE_LOCK;
  pinRecord.change({ misses: locks ? 0 : misses, lockedAt: locks ? deviceClock.now() : null });
  if (locks) void serveLock();
  return right;
}
