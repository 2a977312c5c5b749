import { openChallengeClient, openProgressFeed } from '@/services/challenge';
import { seen, until } from './devices';

/** Gives a pupil's device the client that Home opens. */
export function withClient(pupil) {
  const client = openChallengeClient(pupil.own, pupil.pupilId, pupil.clock);
  pupil.onClose(client.close);
  return { ...pupil, client };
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

/** Opens the feed that the live screen holds. `refusals` counts the calls of `onRefused`. */
export function joinChallenge({ client, clock, onClose }, tally = { answered: 0, correct: 0 }) {
  const needs = {
    client,
    clock,
    challenge: client.getState().challenge,
    onRefused: () => (feed.refusals += 1),
  };
  const feed = { ...openProgressFeed(needs, tally), refusals: 0 };
  onClose(feed.stop);
  return feed;
}
