import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { needRoomFor, useAdult } from '@/services/accounts';
import { daysLeft, players, type Player } from '@/services/players';
import {
  Avatar,
  Button,
  Card,
  Dialog,
  Irreversible,
  MenuRow,
  Problem,
  Section,
  showToast,
  Txt,
  useAction,
  useNow,
} from '@/ui';
import { t } from './strings';

/** The device-only profiles that can still be brought back. Draws nothing when there are none. */
export function RemovedProfiles(): ReactNode {
  const now = useNow(60_000);
  const removed = useStore(players.removed).filter((player) => daysLeft(player, now) > 0);
  const [chosenId, setChosenId] = useState<string>();
  const chosen = removed.find(({ id }) => id === chosenId);
  if (removed.length === 0) return null;

  return (
    <Section title={t('removed.title')}>
      {removed.map((player) => (
        <MenuRow
          key={player.id}
          lead={<Avatar id={player.profile.avatarId} size={44} />}
          label={player.profile.nickname}
          detail={t('removed.daysLeft', { count: daysLeft(player, now) })}
          onPress={() => setChosenId(player.id)}
        />
      ))}
      {chosen && <Choices player={chosen} onClose={() => setChosenId(undefined)} />}
    </Section>
  );
}

function Choices({ player, onClose }: { player: Player; onClose: () => void }): ReactNode {
  const adult = useAdult();
  const action = useAction();
  const name = player.profile.nickname;

  async function bringBack(): Promise<void> {
    needRoomFor(1);
    players.bringBack(player.id);
    showToast(t('removed.back', { name }));
    onClose();
  }

  return (
    <Dialog named title={name} onClose={onClose}>
      <Txt>{t('removed.about', { name })}</Txt>
      <Problem text={action.problem} />
      <Button icon="refresh" label={t('removed.bringBack')} onPress={() => action.run(bringBack)} />
      {adult ? (
        <Card>
          <EraseNow playerId={player.id} name={name} />
        </Card>
      ) : (
        <Txt look="small" soft>
          {t('removed.eraseNeedsAdult')}
        </Txt>
      )}
    </Dialog>
  );
}

export function EraseNow({ playerId, name }: { playerId: string; name: string }): ReactNode {
  async function erase(): Promise<void> {
    players.remove(playerId);
    showToast(t('removed.erased', { name }));
  }
  return (
    <Irreversible
      warning={t('removed.eraseWarning', { name })}
      label={t('removed.erase')}
      work={erase}
    />
  );
}
