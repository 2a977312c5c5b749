import type { Pupil } from '../platform/store';

export function versionKey(pupilId: string, version: number): string {
  return `${pupilId}_${version}`;
}

/** Makes `checkPupils` report this pupil to every device that holds them as they were. */
export function nextVersion(pupilId: string, pupil: Pupil): Pupil {
  const { pastVersions = [] } = pupil;
  return { ...pupil, pastVersions: [...pastVersions, versionKey(pupilId, pastVersions.length)] };
}
