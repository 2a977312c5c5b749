import { CHOICE_NAMES, pickChoices, type ChoiceName, type Choices } from '@/core';
import type { Profile } from './profile';

/** After the pupil chooses on this device. */
export function withChoices(profile: Profile, choices: Partial<Choices>): Profile {
  const unsent = CHOICE_NAMES.filter((name) => name in choices || profile.unsent.includes(name));
  return { ...profile, ...choices, unsent: profile.enrolment ? unsent : [] };
}

/** What is still to send once the server has taken some choices: one may have changed again meanwhile. */
export function unsentAfter(profile: Profile, sent: Partial<Choices>): ChoiceName[] {
  return profile.unsent.filter((name) => profile[name] !== sent[name]);
}

/**
 * Takes the server's choices, but for those that are on their way there. A profile that is only now
 * enrolled brings along each choice that the server lacks.
 */
export function takeChoices(profile: Profile, server: Choices): Partial<Profile> {
  const unsent = profile.enrolment
    ? profile.unsent
    : CHOICE_NAMES.filter((name) => server[name] === null && profile[name] !== null);
  const taken = CHOICE_NAMES.filter((name) => !unsent.includes(name));
  return { ...pickChoices(server, taken), unsent };
}
