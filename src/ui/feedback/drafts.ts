import { createContext, use, useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';

// A lock takes an open dialog down, and its fields with it. Their text waits here, by label.

interface Drafts {
  typed: Map<string, string>;
  kept: Map<string, string>;
}

export const DialogDrafts = createContext<Drafts | null>(null);

export function useDrafts(shown: boolean): Drafts {
  const [drafts] = useState<Drafts>(() => ({ typed: new Map(), kept: new Map() }));
  // This runs before the fields' own effects have been cleaned up.
  useLayoutEffect(() => {
    if (!shown) drafts.typed.forEach((text, label) => drafts.kept.set(label, text));
  }, [drafts, shown]);
  return drafts;
}

/** Gives a dialog's field its text back after a lock. Elsewhere it does nothing. */
export function useDraft(label: string, text = '', restore?: (text: string) => void): void {
  const drafts = use(DialogDrafts);
  const takeBack = useEffectEvent(() => {
    const kept = drafts?.kept.get(label);
    drafts?.kept.delete(label);
    if (kept !== undefined && kept !== text) restore?.(kept);
  });
  useEffect(() => takeBack(), []);
  useEffect(() => {
    drafts?.typed.set(label, text);
    return () => void drafts?.typed.delete(label);
  }, [drafts, label, text]);
}
