import { createHash } from 'node:crypto';

/** A document id that the same parts always give, and that gives none of them away. */
export function digest(...parts: (string | number | null)[]): string {
  return createHash('sha256').update(JSON.stringify(parts)).digest('hex').slice(0, 28);
}
