import * as v from 'valibot';
import { useStore } from 'zustand';
import { ADULT_ROLES } from '@/core';
import type { Adult } from '../server/server';
import { storage } from '../storage/deviceStorage';
import { storedValue } from '../storage/storedValue';

/** Who is signed in, kept here so that knowing it needs neither Firebase nor a network. */
export const account = storedValue(
  storage,
  'account',
  v.pipe(
    v.object({
      adult: v.nullable(
        v.object({
          uid: v.string(),
          googleId: v.optional(v.string()),
          displayName: v.string(),
          role: v.nullable(v.picklist(ADULT_ROLES)),
        }),
      ),
      /** Who set the PIN. It is kept apart from the PIN, so that it outlasts damage to that record. */
      pinOwnerId: v.optional(v.nullable(v.string())),
    }),
    // Version 1.0 did not note that, but let whoever was signed in replace the PIN.
    v.transform(({ adult, pinOwnerId = adult?.uid ?? null }) => ({ adult, pinOwnerId })),
  ),
  { adult: null, pinOwnerId: null },
);

export function useAdult(): Adult | null {
  return useStore(account).adult;
}
