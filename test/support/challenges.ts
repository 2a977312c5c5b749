import { localDay, markAnswer } from '@/core';
import { openRacing } from '@/services/challenge';
import { openChallengeClient } from '@/services/challenge/client';
import { openProgressFeed } from '@/services/challenge/progressFeed';
import { seen, until } from './devices';

/** Gives a pupil's device a client alone, which keeps no games. */
export function withClient(pupil) {
  const client = openChallengeClient(
    pupil.own,
    { pupilId: pupil.pupilId, profileId: pupil.id },
    pupil.clock,
  );
  pupil.onClose(client.close);
  return { ...pupil, client };
}

/** Gives a pupil's device all that the app opens for their challenges. */
export function withRacing(pupil) {
  const { own: server, pupilId, id: profileId, players, clock } = pupil;
  const client = openRacing({ server, pupilId, profileId, players, clock, onRefused: () => {} });
  pupil.onClose(client.close);
  return { ...pupil, client };
}

/** Saves the next answer of the pupil's game, as the Game does. */
export function answerNext({ players, id, clock }, right = true) {
  const { round } = players.find(id);
  const [question, playedAt] = [round.questions[round.answers.length], clock.now()];
  const answer = markAnswer(
    question,
    question.expected + (right ? 0 : 1),
    1000,
    localDay(playedAt),
  );
  players.saveRound(id, { ...round, playedAt, answers: [...round.answers, answer] });
}

/** The client's challenge, once it is in that state. */
export function challengeWhen({ client }, state) {
  return until(() => client.getState().challenge?.state === state && client.getState().challenge);
}

export async function startChallenge(from, to) {
  // The emulator can miss an invite that lands while the client's listener is still opening.
  if (!to.client.getState().challenge) await seen(to.own.watchLatestChallenge);
  await from.client.invite(to.pupilId, { operation: 'mul', level: 3 });
  await to.client.accept(await challengeWhen(to, 'invited'));
  return challengeWhen(from, 'live');
}

export const score = (answered, correct, tookMs = answered === 10 ? 9000 : null) => ({
  answered,
  correct,
  tookMs,
});

/** Opens the feed of a live challenge. `refusals` counts the calls of `onRefused`. */
export function joinChallenge({ client, clock, onClose }, starting = score(0, 0)) {
  const needs = {
    client,
    clock,
    challenge: client.getState().challenge,
    onRefused: () => (feed.refusals += 1),
  };
  const feed = { ...openProgressFeed(needs, starting), refusals: 0 };
  onClose(feed.stop);
  return feed;
}
