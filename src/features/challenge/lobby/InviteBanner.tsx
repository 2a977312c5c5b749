import { use, type ReactNode } from 'react';
import type { Player } from '@/services/players';
import { ScreenInUse } from '@/ui';
import { callingEntry } from '../useChallenges';
import { useLatestChallenge, useRacing } from '../useRacing';
import { InviteCard } from './InviteCard';
import { useInvite } from './useInvite';

/** The invite that is waiting, sent or received, on whichever tab is open. */
export function InviteBanner({ player }: { player: Player }): ReactNode {
  const racing = useRacing(player);
  const invite = useInvite(racing);
  if (!racing || !invite) return null;
  return <InviteCard key={invite.id} player={player} racing={racing} invite={invite} />;
}

/** Any dialog in here steps aside for an invite, and comes back as it was if no race follows. */
export function UnderInvites(props: { player: Player; children: ReactNode }): ReactNode {
  const racing = useRacing(props.player);
  const invite = useInvite(racing);
  const called = callingEntry(props.player, useLatestChallenge(racing));
  const ringing = invite !== null && invite.toPupil === racing?.pupilId;
  return (
    <ScreenInUse value={use(ScreenInUse) && !ringing && !called}>{props.children}</ScreenInUse>
  );
}
