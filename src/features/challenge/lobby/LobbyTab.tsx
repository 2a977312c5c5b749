import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { byNickname, FIRST_SETTINGS, isInLobby } from '@/core';
import type { ChallengeClient } from '@/services/challenge';
import type { Player } from '@/services/players';
import { useLive, useOnline, type Classmate } from '@/services/server';
import {
  Avatar,
  Loading,
  EmptyState,
  Section,
  space,
  surfaces,
  Tag,
  Tappable,
  Tiles,
  Txt,
  useNow,
  useViewport,
  Waiting,
} from '@/ui';
import { t } from '../strings';
import { useChallengeClient } from '../useChallenges';
import { InviteDialog } from './InviteDialog';

interface Props {
  player: Player;
  classId: string;
}

/** Listens to the class only while it is mounted. */
export function LobbyTab(props: Props): ReactNode {
  const client = useChallengeClient();
  if (!useOnline())
    return (
      <EmptyState mood="asleep" title={t('lobby.offline')} detail={t('lobby.offlineDetail')} />
    );
  return client ? <Classmates {...props} client={client} /> : <Loading />;
}

function Classmates({ player, classId, client }: Props & { client: ChallengeClient }): ReactNode {
  const { width } = useViewport();
  const [chosen, setChosen] = useState<Classmate | null>(null);
  const live = useLive(classId, () =>
    client.setClock().then(() => client.server.watchClassmates(classId)),
  );
  const now = useNow(10_000, client.now);
  if (!live.value) return <Waiting on={[live]} />;

  const here = byNickname(live.value).filter(
    (pupil) => pupil.id !== client.pupilId && isInLobby(pupil.seenAt, now),
  );

  return (
    <>
      {here.length === 0 ? (
        <EmptyState mood="waving" title={t('lobby.nobody')} detail={t('lobby.nobodyDetail')} />
      ) : (
        <Section large title={t('lobby.title')}>
          <Tiles columns={Math.min(6, Math.max(2, Math.floor(width / 180)))}>
            {here.map((pupil) => (
              <Tappable
                key={pupil.id}
                aria-label={t('lobby.challengeName', { name: pupil.nickname })}
                onPress={() => setChosen(pupil)}
                style={[surfaces.card, styles.mate]}
              >
                <Avatar id={pupil.avatarId} size={84} />
                <Txt
                  look={pupil.nickname.length > 10 ? 'strong' : 'name'}
                  center
                  style={styles.name}
                >
                  {pupil.nickname}
                </Txt>
                <Tag hue="gold" icon="flash" label={t('lobby.challenge')} />
              </Tappable>
            ))}
          </Tiles>
        </Section>
      )}
      {chosen && (
        <InviteDialog
          client={client}
          mate={chosen}
          starting={player.profile.lastSettings ?? FIRST_SETTINGS}
          onClose={() => setChosen(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  mate: { flexGrow: 1, alignItems: 'center', gap: space.xs, paddingHorizontal: space.xs },
  name: { alignSelf: 'stretch', flexGrow: 1 },
});
