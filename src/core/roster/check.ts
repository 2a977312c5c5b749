import { MOST_CLASS_PUPILS } from '../classroom';
import { nicknameKey, readNickname, type NicknameProblem } from '../input';

/** Room for a full class with every column of a school's register. */
export const LONGEST_ROSTER = 30_000;

export type RosterProblem = NicknameProblem | 'repeated' | 'overLimit' | 'oneOrTwo' | 'whichOne';

/** A line of a list, or one of several names on a line, before it is held against the class. */
export interface RosterDraft {
  line: number;
  /** As pasted, surname and all. It is for showing, and is never saved. */
  text: string;
  nickname: string;
  /** Why it makes no pupil. */
  skipped?: 'heading' | 'notAName' | 'leftOut';
  /** It may be one child's two names, or two children. */
  unclear?: boolean;
  /** A pupil of the class whom this entry and another both fit. */
  couldBe?: string;
}

export interface RosterEntry extends RosterDraft {
  state: 'new' | 'present' | 'ignored' | 'problem';
  reason?: RosterProblem;
}

/** What would become of each entry in a class that has `takenNicknames`. */
export function checkRoster(
  drafts: readonly RosterDraft[],
  takenNicknames: readonly string[],
): RosterEntry[] {
  const taken = new Set(takenNicknames.map(nicknameKey));
  const listed = new Set<string>();
  let room = MOST_CLASS_PUPILS - takenNicknames.length;

  const isAccountedFor = (pupil: string) =>
    drafts.some(({ skipped, couldBe, nickname }) =>
      skipped ? couldBe === pupil : nicknameKey(nickname) === nicknameKey(pupil),
    );

  function judge(draft: RosterDraft): RosterProblem | 'new' | 'present' | 'ignored' {
    if (draft.skipped) return 'ignored';
    if (draft.unclear) return 'oneOrTwo';
    const name = readNickname(draft.nickname);
    if (!name.ok) return name.reason;
    const key = nicknameKey(name.value);
    if (listed.has(key)) return 'repeated';
    listed.add(key);
    if (taken.has(key)) return 'present';
    if (draft.couldBe && !isAccountedFor(draft.couldBe)) return 'whichOne';
    return room-- > 0 ? 'new' : 'overLimit';
  }

  return drafts.map((draft) => {
    const verdict = judge(draft);
    return verdict === 'new' || verdict === 'present' || verdict === 'ignored'
      ? { ...draft, state: verdict, reason: undefined }
      : { ...draft, state: 'problem', reason: verdict };
  });
}
