import type { PupilDoc } from './documents';

type Ties = { id: string } & Pick<PupilDoc<never>, 'guardianId' | 'teacherId'>;

/** Who may delete a pupil: their guardian; with none, their teacher; with neither, the pupil. */
export function whoMayDelete({ id, guardianId, teacherId }: Ties): string {
  return guardianId ?? teacherId ?? id;
}
