export type Issuer = 'parent' | 'teacher';

/** How many times a pupil has parted from a parent, and from a teacher. */
export interface Terms extends Record<Issuer, number> {
  /** Set by undoing a format 1 link. A sign-in since then that names no adult may be that parent's. */
  ownBefore?: number;
}

export const FIRST_TERMS: Terms = { parent: 0, teacher: 0 };

/** What a sign-in as a pupil rests on. `since` is in epoch seconds, as a token's times are. */
export type Grant = { by: Issuer; term: number } | { by: 'child'; since: number };

/** A child's first sign-in claims no grant, and nor does any from format 1. */
export function grantOf(token: { grant?: Grant; auth_time: number }): Grant {
  return token.grant ?? { by: 'child', since: token.auth_time };
}

/** A sign-in lasts for as long as the adult who issued it. `signInHolds` in the rules is the same. */
export function grantHolds(grant: Grant | undefined, terms = FIRST_TERMS): boolean {
  if (grant?.by === 'child') return terms.ownBefore === undefined || grant.since < terms.ownBefore;
  return !grant || grant.term === terms[grant.by];
}
