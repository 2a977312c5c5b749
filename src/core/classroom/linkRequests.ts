/**
 * The link requests that are safe to approve together. One that merges two profiles, or that names a
 * pupil whom another adult has or asks for, needs the teacher's own look.
 */
export function plainRequests<Request extends { pupilId: string; childId?: string | null }>(
  requests: readonly Request[],
  pupils: readonly { id: string; guardianId: string | null }[],
): Request[] {
  return requests.filter(
    (request) =>
      !request.childId &&
      pupils.some(({ id, guardianId }) => id === request.pupilId && guardianId === null) &&
      !requests.some((other) => other !== request && other.pupilId === request.pupilId),
  );
}
