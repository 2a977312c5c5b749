// Who may do what to a pupil. The functions and the screens ask here, the rules repeat the `read`
// row, and docs/profiles.md prints the table.

/** `child` is any device whose sign-in as the pupil still holds. */
export const PARTIES = ['child', 'parent', 'teacher'] as const;
export type Party = (typeof PARTIES)[number];

export interface Ties {
  id: string;
  guardianId: string | null;
  teacherId: string | null;
  madeBy?: Party;
}

const CONDITIONS = {
  always: () => true,
  withNoParent: ({ guardianId }) => guardianId === null,
  withNoClass: ({ teacherId }) => teacherId === null,
  withNoAdult: ({ guardianId, teacherId }) => guardianId === null && teacherId === null,
  // A parent who made the profile was never linked, so no teacher can take it from them.
  ifLinked: ({ guardianId, madeBy }) => guardianId !== null && madeBy !== 'parent',
} satisfies Record<string, (pupil: Ties) => boolean>;

type Row = Partial<Record<Party, keyof typeof CONDITIONS>>;

export const AUTHORITY = {
  read: { child: 'always', parent: 'always', teacher: 'always' },
  putOnDevice: { parent: 'always', teacher: 'always' },
  rename: { parent: 'always', teacher: 'always' },
  setStart: { child: 'always', parent: 'always', teacher: 'always' },
  join: { child: 'withNoClass', parent: 'withNoClass' },
  move: { parent: 'always', teacher: 'always' },
  leave: { parent: 'always', teacher: 'always' },
  addToFamily: { child: 'withNoParent' },
  approveLink: { teacher: 'always' },
  undoLink: { teacher: 'ifLinked' },
  delete: { child: 'withNoAdult', parent: 'always', teacher: 'withNoParent' },
} as const satisfies Record<string, Row>;

export type PupilAction = keyof typeof AUTHORITY;

/** What this user is to a pupil. A teacher can be a parent of their own pupil. */
export function partiesOf(uid: string | undefined, pupil: Ties): Party[] {
  const ids = { child: pupil.id, parent: pupil.guardianId, teacher: pupil.teacherId };
  return PARTIES.filter((party) => ids[party] === uid);
}

export function may(uid: string | undefined, action: PupilAction, pupil: Ties): boolean {
  const row: Row = AUTHORITY[action];
  return partiesOf(uid, pupil).some((party) => row[party] && CONDITIONS[row[party]](pupil));
}

/** Those who would have no adult once they had left this teacher. */
export function strandedBy<Pupil extends Ties>(teacherId: string, pupils: Pupil[]): Pupil[] {
  return pupils.filter((pupil) => pupil.teacherId === teacherId && pupil.guardianId === null);
}
