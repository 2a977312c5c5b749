import { openDesk, openLiveLink } from '@/services/challenge';
import { seen, until } from './devices';

/** Gives a pupil's device the desk that Home opens. */
export function withDesk(pupil) {
  const desk = openDesk(pupil.own, pupil.pupilId, pupil.clock);
  pupil.onClose(desk.close);
  return { ...pupil, desk };
}

/** The desk's challenge, once it is in that state. */
export function duelWhen({ desk }, state) {
  return until(() => desk.getState().duel?.state === state && desk.getState().duel);
}

export async function startDuel(from, to) {
  // The emulator can miss an invite that lands while the desk's listener is still opening.
  if (!to.desk.getState().duel) await seen(to.own.watchLatestChallenge);
  await from.desk.invite(to.pupilId, { operation: 'mul', level: 3 });
  await to.desk.answer('acceptInvite', (await duelWhen(to, 'invited')).id);
  return duelWhen(from, 'live');
}

/** Opens the link that the live screen holds. `refusals` counts the calls of `onRefused`. */
export function joinDuel({ desk, clock, onClose }, tally = { answered: 0, correct: 0 }) {
  const needs = { desk, clock, duel: desk.getState().duel, onRefused: () => (link.refusals += 1) };
  const link = { ...openLiveLink(needs, tally), refusals: 0 };
  onClose(link.stop);
  return link;
}
