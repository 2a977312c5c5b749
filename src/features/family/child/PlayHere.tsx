import type { ReactNode } from 'react';
import { addToDevice } from '@/services/accounts';
import { players } from '@/services/players';
import type { Pupil } from '@/services/server';
import { sync } from '@/services/sync';
import { Button, Problem, Row, useAction } from '@/ui';
import { t } from '../strings';

interface Props {
  child: Pupil;
  onPlay: (playerId: string) => void;
  /** A button to stand beside it. */
  children: ReactNode;
}

/** Hands the device to a child, first signing them in on it if they are not. */
export function PlayHere({ child: { id, nickname }, onPlay, children }: Props): ReactNode {
  const action = useAction();

  async function open(): Promise<void> {
    const here = players.findPupil(id);
    if (!here || sync.signedOut.getState()[here.id]) await addToDevice({ pupilIds: [id] });
    const player = players.findPupil(id);
    if (player) onPlay(player.id);
  }

  return (
    <>
      <Problem text={action.problem} />
      <Row wrap>
        <Button
          grow
          icon="play"
          label={t('play')}
          spoken={t('playAs', { name: nickname })}
          busy={action.busy}
          onPress={() => action.run(open)}
        />
        {children}
      </Row>
    </>
  );
}
