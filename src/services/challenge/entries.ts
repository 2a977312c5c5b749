import {
  CHALLENGE_MS,
  CHALLENGE_QUESTIONS,
  foldSummary,
  isComplete,
  opponentOf,
  planChallenge,
  scoreAnswers,
  topicOf,
  withoutRewards,
  type ChallengeReason,
  type ChallengeResult,
  type GameEnding,
  type Reward,
  type RoundPlan,
} from '@/core';
import type { Clock } from '../clock';
import { entryOf, type ChallengeEntry } from '../players/challengeEntry';
import type { Players } from '../players/createPlayers';
import type { Outcome } from '../players/outcome';
import type { ClassChallenge } from '../server/types';
import type { Standing } from './progressFeed';

/** A page of History. Older results are read from the server. */
const MOST_ENTRIES = 15;
const PLAYED_OUT: (ChallengeReason | null)[] = ['higherScore', 'quicker', 'draw'];
const FIRST_WIN: Reward = { kind: 'badge', id: 'firstWin' };

/** What one profile keeps of its challenges: an entry and a game for each. */
export interface Entries {
  enter(challenge: ClassChallenge): void;
  /** Starts the game, in place of any saved one. */
  play(challenge: ClassChallenge): void;
  /** Puts the game away. That forfeits the challenge, unless it was finished or the time is up. */
  leave(challenge: ClassChallenge): void;
  /** Null until the game has begun. */
  standingIn(challenge: ClassChallenge): Standing | null;
  keepFinish(challengeId: string, finish: ChallengeEntry['finish']): void;
  conclude(challenge: ClassChallenge, result: ChallengeResult): void;
  /** For an invite that led to no race here, or a race erased before its end was heard. */
  forget(challengeId: string): void;
  /** Of a game that has ended since the profile was opened. */
  outcomeOf(challengeId: string): Outcome | null;
}

const changed = (entries: ChallengeEntry[], id: string, changes: Partial<ChallengeEntry>) =>
  entries.map((entry) => (entry.id === id ? { ...entry, ...changes } : entry));

export function markTold(players: Players, playerId: string, challengeId: string): void {
  players.changeLedger(playerId, ({ challenges }) => ({
    challenges: changed(challenges, challengeId, { told: true }),
  }));
}

export function createEntries(
  players: Players,
  playerId: string,
  clock: Pick<Clock, 'now'>,
): Entries {
  const outcomes = new Map<string, Outcome | null>();
  const isPlaying = (id: string): boolean => players.find(playerId)?.round?.challengeId === id;
  const hasPlayed = (id: string): boolean => players.find(playerId)?.ledger.lastChallengeId === id;
  const planOf = (challenge: ClassChallenge): RoundPlan =>
    planChallenge(challenge, CHALLENGE_QUESTIONS, challenge.seed!);

  function endGame(challenge: ClassChallenge, ending: GameEnding): void {
    const { id } = challenge;
    if (isPlaying(id)) outcomes.set(id, players.endRound(playerId, ending));
    else if (!hasPlayed(id)) players.addUnplayed(playerId, planOf(challenge));
  }

  function standingIn({ id, startsAt }: ClassChallenge): Standing | null {
    const player = players.find(playerId);
    const finish = entryOf(player, id)?.finish;
    if (finish) return finish;
    if (player?.round?.challengeId !== id) return hasPlayed(id) ? 'left' : null;
    const { answered, correct } = scoreAnswers(player.round.answers);
    // An answer is dated by the device's clock, which may have leapt ahead of the race's.
    const answeredAt = Math.min(player.round.playedAt, clock.now());
    const ms = Math.min(CHALLENGE_MS, Math.max(0, Math.round(answeredAt - startsAt!)));
    return { answered, correct, tookMs: isComplete(player.round) ? ms : null };
  }

  const keepFinish: Entries['keepFinish'] = (id, finish) =>
    players.changeLedger(playerId, ({ challenges }) => ({
      challenges: changed(challenges, id, { finish }),
    }));

  return {
    standingIn,
    keepFinish,

    enter: (challenge) =>
      players.changeLedger(playerId, ({ challenges, summary }) => {
        const { pupilId } = players.find(playerId)!.profile.enrolment!;
        const entry = {
          id: challenge.id,
          ...topicOf(challenge),
          rivalId: opponentOf(challenge, pupilId),
          winsBefore: summary.challengesWon,
          finish: null,
          result: null,
          told: false,
        };
        return { challenges: [...challenges, entry] };
      }),

    play(challenge) {
      if (!isPlaying(challenge.id) && !hasPlayed(challenge.id))
        players.startRound(playerId, planOf(challenge));
    },

    leave(challenge) {
      players.saveHeldRound(playerId);
      const standing = standingIn(challenge);
      const playedOut = standing && standing !== 'left' && clock.now() >= challenge.endsAt!;
      if (playedOut)
        keepFinish(challenge.id, { ...standing, tookMs: standing.tookMs ?? CHALLENGE_MS });
      endGame(challenge, playedOut ? 'finished' : 'abandoned');
    },

    conclude(challenge, result) {
      const won = result.end === 'won';
      endGame(challenge, won || PLAYED_OUT.includes(result.reason) ? 'finished' : 'abandoned');
      players.changeLedger(playerId, (ledger) => {
        const challenges = changed(ledger.challenges, challenge.id, { result }).slice(
          -MOST_ENTRIES,
        );
        if (!won) return { challenges };
        const { winsBefore } = entryOf({ ledger }, challenge.id)!;
        const counted = ledger.summary.challengesWon > winsBefore;
        const rewards = winsBefore === 0 ? [FIRST_WIN] : [];
        return {
          challenges,
          summary: counted
            ? ledger.summary
            : foldSummary(ledger.summary, { kind: 'challengeWon', at: clock.now() }),
          unseen: [...withoutRewards(ledger.unseen, rewards), ...rewards],
        };
      });
    },

    forget(id) {
      if (isPlaying(id)) players.endRound(playerId, 'abandoned');
      players.changeLedger(playerId, ({ challenges }) => ({
        challenges: challenges.filter((entry) => entry.id !== id),
      }));
    },

    outcomeOf: (id) => outcomes.get(id) ?? null,
  };
}
