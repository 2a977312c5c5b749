import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CHALLENGE_QUESTIONS as total, type ChallengeFace, type ChallengeResult } from '@/core';
import { RecordTag } from '@/features/practice';
import type { Outcome } from '@/services/players';
import {
  Avatar,
  Card,
  Column,
  hues,
  palette,
  Picture,
  radius,
  Row,
  space,
  Txt,
  useViewport,
} from '@/ui';
import { t } from '../strings';

interface Props {
  me: ChallengeFace;
  result: ChallengeResult;
  outcome: Outcome | null;
}

function reasonText({ end, reason, rival }: ChallengeResult): string {
  switch (reason) {
    case 'higherScore':
    case 'quicker':
    case 'disconnect':
    case 'forfeit':
      return t(`result.${end === 'won' ? 'winning' : 'losing'}.${reason}`, {
        name: rival.nickname,
      });
    case 'draw':
    case 'bothSilent':
      return t(`result.nobody.${reason}`);
    default:
      return t('result.nobody.other');
  }
}

export function ResultCard({ me, result, outcome }: Props): ReactNode {
  const { end, own, rival } = result;
  const late = (outcome?.game.correct ?? 0) - own.correct;
  return (
    <Card center gap="sm" style={styles.card}>
      <Column gap="none">
        <Txt role="heading" look="title" center>
          {t(`result.${end}`)}
        </Txt>
        <Txt look="small" soft center>
          {reasonText(result)}
        </Txt>
      </Column>
      <Row style={styles.scores}>
        <Score {...me} correct={own.correct} winner={end === 'won'} />
        <Score {...rival} winner={end === 'lost'} />
      </Row>
      {(late > 0 || (end !== 'won' && own.correct > 0)) && (
        <Txt look="small" center>
          {late > 0
            ? t('result.late', { count: late })
            : t('result.counted', { count: own.correct })}
        </Txt>
      )}
      {outcome?.record && <RecordTag />}
    </Card>
  );
}

type ScoreProps = ChallengeFace & { correct: number; winner: boolean };

function Score({ nickname: name, avatarId, correct, winner }: ScoreProps): ReactNode {
  const { tablet, tight } = useViewport();
  return (
    <Column
      grow
      center
      accessible
      role="img"
      aria-label={t(winner ? 'result.winningScore' : 'result.score', { name, correct, total })}
      gap="none"
      style={[styles.score, winner && styles.winner]}
    >
      <Row gap="xs" style={styles.who}>
        <Avatar id={avatarId} size={tablet ? 44 : 26} />
        <Txt look="strong" numberOfLines={1} style={styles.name}>
          {name}
        </Txt>
      </Row>
      <Row gap="xs">
        {winner && <Picture name="trophy" size={tablet ? 32 : 20} />}
        <Txt look="figure" zoom={tablet ? 1.4 : tight ? 0.8 : 1.1}>
          {correct}/{total}
        </Txt>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.gap },
  scores: { alignSelf: 'stretch' },
  score: {
    padding: space.xs,
    borderRadius: radius.md,
    borderWidth: 2,
    borderColor: palette.page,
    backgroundColor: palette.page,
  },
  winner: { borderColor: hues.gold.face, backgroundColor: hues.gold.tint },
  who: { maxWidth: '100%' },
  name: { flexShrink: 1 },
});
