import { useEffect, type ReactNode } from 'react';
import type { ChallengeResult as Result } from '@/core';
import { ResultsLayout } from '@/features/practice';
import { markTold } from '@/services/challenge';
import { players, type ChallengeEntry, type Player } from '@/services/players';
import { Row, useViewport } from '@/ui';
import { useInvite } from '../lobby/useInvite';
import { Racer } from '../Racer';
import { useAvailability } from '../useAvailability';
import { useRacing } from '../useRacing';
import { ResultActions } from './ResultActions';
import { ResultCard } from './ResultCard';
import { YourHops } from './YourHops';

interface Props {
  player: Player;
  entry: ChallengeEntry;
  result: Result;
  onHome: () => void;
}

/** The pupil's frog, and then the rival's. Nobody is drawn sad. */
const MOODS = {
  won: ['cheering', 'waving'],
  lost: ['waving', 'happy'],
  drawn: ['cheering', 'cheering'],
  stopped: ['thinking', 'thinking'],
} as const;

export function ChallengeResult({ player, entry, result, onHome }: Props): ReactNode {
  const racing = useRacing(player);
  const outcome = racing?.outcomeOf(entry.id) ?? null;
  const invite = useInvite(racing);
  // On a phone on its side, an invite needs some of the frogs' room.
  const scale = useViewport().low && invite ? 0.6 : 0.9;
  const [mine, theirs] = MOODS[result.end];
  useAvailability(player, true);
  useEffect(() => markTold(players, player.id, entry.id), [player.id, entry.id]);

  return (
    <ResultsLayout
      player={player}
      level={entry.level}
      known={outcome?.known ?? []}
      triumph={result.end === 'won'}
      frogs={(size) => (
        <Row center>
          <Racer
            face={player.profile}
            mood={mine}
            size={size * scale}
            trophy={result.end === 'won'}
          />
          <Racer
            rival
            face={result.rival}
            mood={theirs}
            size={size * scale * 0.85}
            trophy={result.end === 'lost'}
          />
        </Row>
      )}
      more={<YourHops answers={outcome?.game.answers ?? []} />}
      actions={
        <ResultActions player={player} entry={entry} name={result.rival.nickname} onHome={onHome} />
      }
    >
      <ResultCard me={player.profile} result={result} outcome={outcome} />
    </ResultsLayout>
  );
}
