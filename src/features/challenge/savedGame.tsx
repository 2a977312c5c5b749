import { useState, type ReactNode } from 'react';
import { hasSavedGame } from '@/features/practice';
import type { Player } from '@/services/players';
import { Button, Column, Dialog, FrogOnPad, Replies, Txt, useViewport } from '@/ui';
import { StayOrLeave } from './StayOrLeave';
import { t } from './strings';

/** The id of the saved game that its player last agreed to end for a race. */
let givenUp: string | undefined;

export const mustAskFirst = (player: Player): boolean =>
  hasSavedGame(player) && player.round?.id !== givenUp;

interface Props {
  player: Player;
  onRace: () => void;
  onKeep: () => void;
}

/** The body of a dialog titled `saved.title`. The game ends only if the race does begin. */
export function SavedGameQuestion({ player, onRace, onKeep }: Props): ReactNode {
  const { low } = useViewport();
  const title = player.round?.taskTitle;
  return (
    <>
      <Column center>
        {!low && <FrogOnPad mood="thinking" outfit={player.profile.outfitId} size={110} />}
        <Txt center>{title ? t('saved.task', { title }) : t('saved.game')}</Txt>
      </Column>
      <Replies>
        <Button icon="flash" label={t('saved.race')} onPress={() => agree(player, onRace)} />
        <Button hue="white" label={t('saved.keep')} onPress={onKeep} />
      </Replies>
    </>
  );
}

/** For a race that has begun. Keeping the game forfeits it, so Back only leads to a second question. */
export function SavedGameOrRace({ rival, ...choice }: Props & { rival: string }): ReactNode {
  const [leaving, setLeaving] = useState(false);
  return leaving ? (
    <Dialog title={t('live.leaveTitle')} onClose={() => setLeaving(false)}>
      <Txt>{t('live.leaveDetail', { name: rival })}</Txt>
      <StayOrLeave onStay={() => setLeaving(false)} onLeave={choice.onKeep} />
    </Dialog>
  ) : (
    <Dialog title={t('saved.title')} onClose={() => setLeaving(true)}>
      <SavedGameQuestion {...choice} />
    </Dialog>
  );
}

function agree({ round }: Player, onRace: () => void): void {
  givenUp = round?.id;
  onRace();
}

/** For a button that leads to a race. While `question` is given, show it in a dialog. */
export function useAskFirst(
  player: Player,
  onRace: () => void,
  onKeep?: () => void,
): { start: () => void; dismiss: () => void; question: ReactNode } {
  const [asking, setAsking] = useState(false);
  const answering = (then?: () => void) => (): void => {
    setAsking(false);
    then?.();
  };
  return {
    start: () => (hasSavedGame(player) ? setAsking(true) : onRace()),
    dismiss: answering(),
    question: asking && (
      <SavedGameQuestion player={player} onRace={answering(onRace)} onKeep={answering(onKeep)} />
    ),
  };
}
