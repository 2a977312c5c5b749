import type { ReactNode } from 'react';
import { Irreversible, useAction } from '@/features/account';
import { deletePupil, reachAsPupil, sync } from '@/services/backend';
import { players, useAdult } from '@/services/device';
import { Failure } from '@/services/failure';
import type { Player } from '@/services/players';
import { waitingGames } from '@/services/sync';
import { Avatar, Button, Card, Column, Problem, Screen, showToast, TitleBar, Txt } from '@/ui';
import { t } from './strings';

/** Its owner leaves this screen when the profile is gone. */
export function RemoveProfileScreen({
  player,
  onBack,
}: {
  player: Player;
  onBack: () => void;
}): ReactNode {
  const { nickname, avatarId, link } = player.profile;
  return (
    <Screen column header={<TitleBar title={t('remove.title')} onBack={onBack} />}>
      <Column center gap="xs">
        <Avatar id={avatarId} size={96} />
        <Txt look="name" center>
          {nickname}
        </Txt>
      </Column>
      {link && <TakeOff player={player} />}
      <Card>
        <Delete player={player} />
      </Card>
    </Screen>
  );
}

function TakeOff({ player }: { player: Player }): ReactNode {
  const action = useAction();
  const { nickname: name, link } = player.profile;
  const unsent = waitingGames(player);
  const refused = player.ledger.refused.length;

  async function takeOff(): Promise<void> {
    players.endRound(player.id, 'abandoned');
    await sync.run();
    const synced = players.find(player.id);
    if (synced && waitingGames(synced) > 0)
      throw new Failure(sync.signedOut.getState()[player.id] ? 'signedOut' : 'offline');
    await sync.forget(player.id);
    showToast(t('remove.takenOff', { name }));
  }

  // Where something would be lost for good, taking off asks as much as deleting does.
  const losses = [
    !link?.classId && !link?.guardianId && t('remove.takeOffOrphan', { name }),
    refused > 0 && t('remove.refused', { count: refused }),
  ].filter(Boolean);

  return (
    <Card>
      {unsent > 0 && <Txt look="strong">{t('remove.unsent', { count: unsent })}</Txt>}
      {losses.length > 0 ? (
        <Irreversible warning={losses.join(' ')} label={t('remove.takeOff')} work={takeOff} />
      ) : (
        <>
          <Txt>{t('remove.takeOffDetail', { name })}</Txt>
          <Problem text={action.problem} />
          <Button
            hue="sand"
            icon="phone-portrait"
            label={t('remove.takeOff')}
            busy={action.busy}
            onPress={() => action.run(takeOff)}
          />
        </>
      )}
    </Card>
  );
}

function Delete({ player }: { player: Player }): ReactNode {
  const adult = useAdult();
  const { nickname: name, link } = player.profile;

  if (link?.guardianId && link.guardianId !== adult?.uid)
    return <Txt soft>{t('remove.needsParent', { name })}</Txt>;
  if (link?.classId && !link.guardianId && adult?.role !== 'teacher')
    return <Txt soft>{t('remove.needsTeacher', { name })}</Txt>;

  async function erase(): Promise<void> {
    if (link?.guardianId || link?.classId) return deletePupil(link.pupilId);
    if (link)
      await (await reachAsPupil(link.pupilId)).call('deletePupil', { pupilId: link.pupilId });
    await sync.forget(player.id);
  }
  return <DeleteProfile name={name} erase={erase} />;
}

export function DeleteProfile({
  name,
  erase,
}: {
  name: string;
  erase: () => Promise<unknown>;
}): ReactNode {
  return (
    <Irreversible
      warning={t('remove.deleteDetail', { name })}
      label={t('remove.delete')}
      work={() => erase().then(() => showToast(t('remove.deleted', { name })))}
    />
  );
}
