import { createContext, use, useEffect } from 'react';
import { addStrings } from '../text/strings';

/** What leaving would lose: entries that are not saved, or the answer to a request. */
export type Stake = 'unsaved' | 'sending';

export const stakeText = addStrings('leaving', {
  unsaved: {
    title: 'Leave without saving?',
    detail: 'What you have entered here will be lost.',
    stay: 'Keep editing',
    leave: 'Discard',
  },
  sending: {
    title: 'Still working',
    detail: 'Closing won’t stop this, and you won’t hear if it fails.',
    stay: 'Keep waiting',
    leave: 'Close anyway',
  },
});

/** Notes a stake with the dialog around, until the returned function is called. */
export const NoteStake = createContext<((stake: Stake) => () => void) | null>(null);

/** While `held`, the dialog that the caller is in asks before it closes. Elsewhere it does nothing. */
export function useAtStake(stake: Stake, held = true): void {
  const note = use(NoteStake);
  useEffect(() => (held ? note?.(stake) : undefined), [note, stake, held]);
}
