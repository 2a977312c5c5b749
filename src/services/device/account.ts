import * as v from 'valibot';
import { useStore } from 'zustand';
import { ADULT_ROLES } from '@/core';
import type { Adult } from '../firebase';
import { field, storedValue } from '../storage';
import { shelf } from './shelf';

/** Who is signed in, kept here so that knowing it needs neither Firebase nor a network. */
export const account = storedValue(
  shelf,
  'account',
  v.object({
    adult: v.nullable(
      v.object({
        uid: v.string(),
        displayName: v.string(),
        role: v.nullable(v.picklist(ADULT_ROLES)),
      }),
    ),
    handedOver: v.boolean(),
  }),
  { adult: null, handedOver: false },
);

export function useAdult(): Adult | null {
  return useStore(account).adult;
}

/** The grown-ups' PIN. It belongs to the device, and outlasts signing out. */
export const pinRecord = storedValue(
  shelf,
  'pin',
  v.object({
    salt: v.string(),
    hash: field.textOrNull,
    misses: field.count,
    lockedAt: v.nullable(field.time),
  }),
  { salt: '', hash: null, misses: 0, lockedAt: null },
);
