import { useEffect, type ReactNode } from 'react';
import type { ChallengeResult as Result } from '@/core';
import { ResultsLayout } from '@/features/practice';
import { markTold } from '@/services/challenge';
import { players, type ChallengeEntry, type Player } from '@/services/players';
import { Row } from '@/ui';
import { Racer } from '../Racer';
import { useAvailability } from '../useAvailability';
import { useRacing } from '../useRacing';
import { ResultActions } from './ResultActions';
import { ResultCard } from './ResultCard';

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
  const outcome = useRacing(player)?.outcomeOf(entry.id) ?? null;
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
          <Racer face={player.profile} mood={mine} size={size} trophy={result.end === 'won'} />
          <Racer
            rival
            face={result.rival}
            mood={theirs}
            size={size * 0.8}
            trophy={result.end === 'lost'}
          />
        </Row>
      )}
      actions={
        <ResultActions player={player} entry={entry} name={result.rival.nickname} onHome={onHome} />
      }
    >
      <ResultCard me={player.profile} result={result} outcome={outcome} />
    </ResultsLayout>
  );
}
