import type { ReactNode } from 'react';
import { topicLabel } from '@/core';
import type { Racing } from '@/services/challenge';
import type { ChallengeEntry, Player } from '@/services/players';
import { Button, Dialog, Problem, Row, useAction, useViewport, words } from '@/ui';
import { InviteCard } from '../lobby/InviteCard';
import { useInvite } from '../lobby/useInvite';
import { useAskFirst } from '../savedGame';
import { t } from '../strings';
import { useRacing } from '../useRacing';

interface Props {
  player: Player;
  entry: ChallengeEntry;
  /** The rival's nickname. */
  name: string;
  onHome: () => void;
}

async function askForRematch(racing: Racing, entry: ChallengeEntry): Promise<void> {
  await racing.invite(entry.rivalId, entry);
  // When both ask at once, each has said yes already.
  const { challenge } = racing.getState();
  const crossed = challenge?.state === 'invited' && challenge.toPupil === racing.pupilId;
  if (crossed && topicLabel(challenge) === topicLabel(entry)) await racing.accept(challenge);
}

/** A rematch or Home, and in their place any invite that is waiting. */
export function ResultActions({ player, entry, name, onHome }: Props): ReactNode {
  const racing = useRacing(player);
  const invite = useInvite(racing);
  const { tight } = useViewport();
  const asking = useAction();
  const { start, dismiss, question } = useAskFirst(player, () =>
    asking.run(() => askForRematch(racing!, entry)),
  );

  if (racing && invite)
    return <InviteCard key={invite.id} compact player={player} racing={racing} invite={invite} />;
  return (
    <>
      <Problem
        text={asking.failure === 'opponentAway' ? t('result.gone', { name }) : asking.problem}
      />
      <Row>
        {racing && (
          <Button
            grow
            icon="flash"
            label={t('result.rematch')}
            busy={asking.busy}
            onPress={start}
          />
        )}
        <Button
          grow={!racing}
          iconOnly={tight && racing !== null}
          hue="white"
          icon="home"
          label={words('home')}
          onPress={onHome}
        />
      </Row>
      {question && (
        <Dialog title={t('saved.title')} onClose={dismiss}>
          {question}
        </Dialog>
      )}
    </>
  );
}
