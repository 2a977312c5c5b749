import { useState, type ReactNode } from 'react';
import { byNickname, FIRST_SETTINGS, isInLobby, opponentOf } from '@/core';
import type { Racing } from '@/services/challenge';
import { entryOf, type Player } from '@/services/players';
import { useLive, useOnline, type Classmate } from '@/services/server';
import { EmptyState, FrogOnShore, Loading, Section, useNow, Waiting } from '@/ui';
import { t } from '../strings';
import { useLatestChallenge, useRacing } from '../useRacing';
import { InviteDialog } from './InviteDialog';
import { MateTiles } from './MateTiles';

interface Props {
  player: Player;
  classId: string;
}

/** Listens to the class only while it is mounted. */
export function LobbyTab(props: Props): ReactNode {
  const racing = useRacing(props.player);
  const latest = useLatestChallenge(racing);
  if (!useOnline())
    return (
      <EmptyState mood="asleep" title={t('lobby.offline')} detail={t('lobby.offlineDetail')} />
    );
  if (!racing) return <Loading />;
  if (latest?.state !== 'live') return <Classmates {...props} racing={racing} />;

  const { nickname: name } = latest.faces[opponentOf(latest, racing.pupilId)]!;
  const where = entryOf(props.player, latest.id) ? 'awaited' : 'elsewhere';
  return (
    <EmptyState
      mood="happy"
      title={t(`lobby.${where}`)}
      detail={t(`lobby.${where}Detail`, { name })}
    />
  );
}

function Classmates({ player, classId, racing }: Props & { racing: Racing }): ReactNode {
  const [chosen, setChosen] = useState<Classmate | null>(null);
  const live = useLive(classId, () =>
    racing.setClock().then(() => racing.server.watchClassmates(classId)),
  );
  const now = useNow(5000, racing.now);
  if (!live.value) return <Waiting on={[live]} />;

  const here = byNickname(live.value).filter(
    (pupil) => pupil.id !== racing.pupilId && isInLobby(pupil.seenAt, now),
  );

  return (
    <>
      {here.length === 0 ? (
        <EmptyState mood="waving" title={t('lobby.nobody')} detail={t('lobby.nobodyDetail')} />
      ) : (
        <>
          <Section large title={t('lobby.title')}>
            <MateTiles mates={here} onChoose={setChosen} />
          </Section>
          <FrogOnShore outfit={player.profile.outfitId} />
        </>
      )}
      {chosen && (
        <InviteDialog
          player={player}
          racing={racing}
          mate={chosen}
          starting={
            player.ledger.challenges.at(-1) ?? player.profile.lastSettings ?? FIRST_SETTINGS
          }
          onClose={() => setChosen(null)}
        />
      )}
    </>
  );
}
