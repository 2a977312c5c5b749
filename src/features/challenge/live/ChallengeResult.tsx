import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CHALLENGE_QUESTIONS as total, opponentOf } from '@/core';
import { RecordTag, ResultsLayout } from '@/features/practice';
import type { Outcome, Player } from '@/services/players';
import type { ClassChallenge } from '@/services/server';
import { Avatar, Button, Card, space, Tag, Tiles, Txt, words } from '@/ui';
import { t } from '../strings';

interface Props {
  challenge: ClassChallenge;
  pupilId: string;
  player: Player;
  outcome: Outcome | null;
  onLobby: () => void;
  onHome: () => void;
}

const MOODS = { won: 'cheering', lost: 'waving', draw: 'happy', cancelled: 'thinking' } as const;

function reasonText({ reason }: ClassChallenge, won: boolean, name: string): string {
  switch (reason) {
    case 'higherScore':
    case 'quicker':
    case 'disconnect':
    case 'forfeit':
      return t(`result.${won ? 'winning' : 'losing'}.${reason}`, { name });
    case 'draw':
      return t('result.level');
    case 'bothSilent':
      return t('result.bothSilent');
    default:
      return t('result.stopped');
  }
}

export function ChallengeResult({
  challenge,
  pupilId,
  player,
  outcome,
  onLobby,
  onHome,
}: Props): ReactNode {
  const rivalId = opponentOf(challenge, pupilId);
  const won = challenge.winnerId === pupilId;
  const verdict = challenge.winnerId
    ? won
      ? 'won'
      : 'lost'
    : challenge.state === 'finished'
      ? 'draw'
      : 'cancelled';

  return (
    <ResultsLayout
      mood={MOODS[verdict]}
      player={player}
      level={challenge.level}
      known={outcome?.known ?? []}
      triumph={won}
      actions={
        <>
          <Button icon="flash" label={t('result.again')} onPress={onLobby} />
          <Button hue="white" icon="home" label={words('home')} onPress={onHome} />
        </>
      }
    >
      <Card center gap="xs">
        <Txt role="heading" look="title" center>
          {t(`result.${verdict}`)}
        </Txt>
        <Txt soft center>
          {reasonText(challenge, won, challenge.faces[rivalId]!.nickname)}
        </Txt>
        {outcome?.record && <RecordTag />}
      </Card>
      <Tiles columns={2}>
        {[pupilId, rivalId].map((id) => (
          <ScoreCard key={id} challenge={challenge} pupilId={id} />
        ))}
      </Tiles>
    </ResultsLayout>
  );
}

function ScoreCard({ challenge, pupilId }: Pick<Props, 'challenge' | 'pupilId'>): ReactNode {
  const { nickname: name, avatarId } = challenge.faces[pupilId]!;
  const correct = challenge.progress[pupilId]?.correct ?? 0;
  const winner = challenge.winnerId === pupilId;
  const spoken = [winner && t('result.winner'), t('result.score', { name, correct, total })]
    .filter(Boolean)
    .join(', ');
  return (
    <Card
      accessible
      role="img"
      aria-label={spoken}
      hue={winner ? 'gold' : undefined}
      gap="xs"
      style={styles.card}
    >
      <Avatar id={avatarId} size={72} />
      <Txt look="strong" center style={styles.name}>
        {name}
      </Txt>
      <Txt look="figure">
        {correct}/{total}
      </Txt>
      {winner && <Tag hue="white" icon="flag" label={t('result.winner')} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', paddingHorizontal: space.sm },
  name: { alignSelf: 'stretch' },
});
