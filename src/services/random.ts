import { getRandomValues } from 'expo-crypto';

/** A version 4 UUID. Browsers offer randomUUID only over HTTPS, but random bytes everywhere. */
export function randomId(): string {
  const bytes = getRandomValues(new Uint8Array(36));
  return 'xxxxxxxx-xxxx-4xxx-axxx-xxxxxxxxxxxx'.replace(/x/g, (_, at: number) =>
    (bytes[at]! % 16).toString(16),
  );
}

export function randomSeed(): number {
  return getRandomValues(new Uint32Array(1))[0]!;
}
