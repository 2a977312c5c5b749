import type { ReactNode } from 'react';
import { joinAsNewPupil, joinWithProfile, needRoomFor } from '@/services/accounts';
import { players, usePlayer } from '@/services/players';
import { NewProfileScreen } from './NewProfileScreen';
import { t } from './strings';

interface Props {
  onReady: (playerId: string) => void;
  onBack: () => void;
}

/** Makes a profile that needs no account, and that nothing leaves the device about. */
export function HomePlayerScreen({ onReady, onBack }: Props): ReactNode {
  return (
    <NewProfileScreen
      title={t('form.newPlayer')}
      onBack={onBack}
      onSubmit={async (identity) => {
        needRoomFor(1);
        onReady(players.add(identity));
      }}
    />
  );
}

/** Joins a class as a new pupil, or as an existing player with all that they have played. */
export function JoinScreen({
  playerId,
  onReady,
  onBack,
}: Props & { playerId?: string }): ReactNode {
  const player = usePlayer(playerId);
  return (
    <NewProfileScreen
      title={t('form.join')}
      withCode
      starting={player}
      onBack={onBack}
      onSubmit={async (identity, { code }) =>
        onReady(
          await (player ? joinWithProfile(player, identity, code) : joinAsNewPupil(identity, code)),
        )
      }
    />
  );
}
