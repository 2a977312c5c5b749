import { useEffect, useState } from 'react';
import type { Racing } from '@/services/challenge';
import type { ClassChallenge } from '@/services/server';
import { useLatestChallenge } from '../useRacing';

/** The invite that is waiting, sent or received. It lapses on time even if the server is unheard. */
export function useInvite(racing: Racing | null): ClassChallenge | null {
  const latest = useLatestChallenge(racing);
  const [lapsedId, setLapsedId] = useState<string>();
  const invite = latest?.state === 'invited' && latest.id !== lapsedId ? latest : null;

  useEffect(() => {
    if (!racing || !invite) return;
    const timer = setTimeout(() => setLapsedId(invite.id), invite.expiresAt - racing.now());
    return () => clearTimeout(timer);
  }, [racing, invite]);
  return invite;
}
