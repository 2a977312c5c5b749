/** How many times a pupil has parted from a parent, and from a teacher. */
export interface Terms {
  parent: number;
  teacher: number;
}

export const FIRST_TERMS: Terms = { parent: 0, teacher: 0 };

/**
 * The claim in a sign-in that an adult issued. A child's own sign-in has none, and nor has one
 * from format 1.
 */
export interface Grant {
  by: keyof Terms;
  term: number;
}

/** A sign-in lasts for as long as the adult who issued it. `signInHolds` in the rules is the same. */
export function grantHolds(grant: Grant | undefined, terms = FIRST_TERMS): boolean {
  return !grant || grant.term === terms[grant.by];
}
