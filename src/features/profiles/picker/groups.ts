import { byNickname, nicknameKey, type AvatarId } from '@/core';
import type { Player } from '@/services/players';

export interface Face {
  playerId: string;
  avatarId: AvatarId;
  /** Numbered, where an earlier player in the group has it too. */
  nickname: string;
  /** The group's title, where a player in another group has the same nickname. */
  note?: string;
}

export interface PickerGroup {
  classId: string | null;
  title: string;
  faces: Face[];
}

/** More of one class than a family would have. */
const CLASSFUL = 4;

/** Lia, Ben and Lia become Lia, Ben and Lia (2). */
function numbered(names: string[]): string[] {
  const keys = names.map(nicknameKey);
  return names.map((name, place) => {
    const earlier = keys.slice(0, place).filter((key) => key === keys[place]).length;
    return earlier > 0 ? `${name} (${earlier + 1})` : name;
  });
}

const classOf = ({ profile }: Player): string | null => profile.enrolment?.classId ?? null;

/** The players by class, with no two tiles alike however their names came about. */
export function groupPlayers(
  everyone: readonly Player[],
  titleOf: (classId: string | null) => string,
): PickerGroup[] {
  const classIds = [...new Set(everyone.map(classOf))];
  const titles = numbered(classIds.map(titleOf));

  const groups = classIds.map((classId, at): PickerGroup => {
    const title = titles[at]!;
    const members = everyone.filter((player) => classOf(player) === classId);
    const others = everyone.filter((player) => classOf(player) !== classId);
    const elsewhere = new Set(others.map(({ profile }) => nicknameKey(profile.nickname)));
    const nicknames = numbered(members.map(({ profile }) => profile.nickname));
    const faces = members.map(({ id, profile }, place) => ({
      playerId: id,
      avatarId: profile.avatarId,
      nickname: nicknames[place]!,
      note: elsewhere.has(nicknameKey(profile.nickname)) ? title : undefined,
    }));
    return { classId, title, faces: byNickname(faces) };
  });
  return groups.sort(
    (one, other) =>
      Number(!one.classId) - Number(!other.classId) || one.title.localeCompare(other.title, 'en'),
  );
}

/** A family's few children look better side by side than each under a heading. */
export function isClassDevice(everyone: readonly Player[], groups: PickerGroup[]): boolean {
  return (
    everyone.some(({ profile }) => profile.enrolment?.placedBy === 'teacher') ||
    groups.some(({ classId, faces }) => classId && faces.length >= CLASSFUL)
  );
}
