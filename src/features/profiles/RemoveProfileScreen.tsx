import type { ReactNode } from 'react';
import { may } from '@/core';
import { deletePupil, takeOffDevice, useAdult } from '@/services/accounts';
import { DAYS_KEPT, players, type Player } from '@/services/players';
import { reachAsPupil, useLive, type Pupil } from '@/services/server';
import { sync, waitingGames } from '@/services/sync';
import {
  Avatar,
  Button,
  Card,
  Column,
  InfoCard,
  Irreversible,
  Problem,
  Screen,
  showToast,
  SparePond,
  TitleBar,
  Txt,
  useAction,
  Waiting,
} from '@/ui';
import { classLossText } from './classLoss';
import { EraseNow } from './RemovedProfiles';
import { t } from './strings';

/** Its owner leaves this screen when the profile is gone. */
export function RemoveProfileScreen({
  player,
  onBack,
}: {
  player: Player;
  onBack: () => void;
}): ReactNode {
  const { nickname, avatarId, enrolment } = player.profile;
  return (
    <Screen column header={<TitleBar title={t('remove.title')} onBack={onBack} />}>
      <Column center gap="xs">
        <Avatar id={avatarId} size={96} />
        <Txt look="name" center>
          {nickname}
        </Txt>
      </Column>
      {enrolment ? (
        <EnrolledChoices player={player} pupilId={enrolment.pupilId} />
      ) : (
        <DeviceOnlyChoices player={player} />
      )}
      <SparePond mood="thinking" />
    </Screen>
  );
}

// A year of birth is easy to guess, so only a signed-in adult can do what can't be undone.
function DeviceOnlyChoices({ player: { id, profile } }: { player: Player }): ReactNode {
  const adult = useAdult();
  const kept = { name: profile.nickname, days: DAYS_KEPT };

  async function putAside(): Promise<void> {
    players.putAside(id);
    showToast(t('removed.done', kept));
  }

  return (
    <>
      <Card>
        <Irreversible
          warning={t('removed.warning', kept)}
          label={t('remove.delete')}
          work={putAside}
        />
      </Card>
      {adult && (
        <Card>
          <EraseNow playerId={id} name={profile.nickname} />
        </Card>
      )}
    </>
  );
}

// What is safe depends on who the pupil's adults are now, which only the server knows.
function EnrolledChoices({ player, pupilId }: { player: Player; pupilId: string }): ReactNode {
  const live = useLive(pupilId, async () => (await reachAsPupil(pupilId)).watchPupil);
  const unsent = waitingGames(player);
  const outOfReach =
    live.value === null || live.failure === 'signedOut' || live.failure === 'denied';
  return (
    <>
      {unsent > 0 && <InfoCard icon="cloud-upload" text={t('remove.unsent', { count: unsent })} />}
      {live.value || outOfReach ? (
        <TakeOff player={player} pupil={live.value} />
      ) : (
        <Waiting on={[live]} />
      )}
      {live.value && (
        <Card>
          <Delete playerId={player.id} pupil={live.value} />
        </Card>
      )}
    </>
  );
}

function TakeOff({ player, pupil }: { player: Player; pupil?: Pupil | null }): ReactNode {
  const action = useAction();
  const name = player.profile.nickname;
  const refused = player.ledger.refused.length;

  async function takeOff(): Promise<void> {
    await takeOffDevice([player.id]);
    showToast(t('remove.takenOff', { name }));
  }

  // Where something would be lost for good, taking off asks as much as deleting does.
  const losses = [
    !pupil && t('remove.takeOffUnknown', { name }),
    pupil && !pupil.teacherId && !pupil.guardianId && t('remove.takeOffOrphan', { name }),
    refused > 0 && t('remove.refused', { count: refused }),
  ].filter(Boolean);

  return (
    <Card>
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

function Delete({ playerId, pupil }: { playerId: string; pupil: Pupil }): ReactNode {
  const uid = useAdult()?.uid;
  const { id: pupilId, nickname: name, guardianId } = pupil;
  const needsAdult = !may(pupilId, 'delete', pupil);
  if (needsAdult && !may(uid, 'delete', pupil))
    return <Txt soft>{t(guardianId ? 'remove.needsParent' : 'remove.needsTeacher', { name })}</Txt>;

  async function erase(): Promise<void> {
    if (needsAdult) return deletePupil(pupilId);
    await (await reachAsPupil(pupilId)).call('deletePupil', { pupilId });
    await sync.forget(playerId);
  }
  return <DeleteProfile name={name} pupil={pupil} erase={erase} />;
}

export function DeleteProfile({
  name,
  pupil,
  erase,
}: {
  name: string;
  pupil?: Pupil;
  erase: () => Promise<unknown>;
}): ReactNode {
  return (
    <Irreversible
      warning={`${t('remove.deleteDetail', { name })} ${classLossText(pupil ? [pupil] : [])}`}
      label={t('remove.delete')}
      work={() => erase().then(() => showToast(t('remove.deleted', { name })))}
    />
  );
}
