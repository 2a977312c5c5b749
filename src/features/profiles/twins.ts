import { nicknameKey } from '@/core';
import { players, type Identity } from '@/services/players';
import { t } from './strings';

/** What to say when another player here has this nickname and picture, so their tiles would match. */
export function twinProblem({ nickname, avatarId }: Identity, ownId?: string): string | null {
  const twin = players
    .getState()
    .find(
      ({ id, profile }) =>
        id !== ownId &&
        profile.avatarId === avatarId &&
        nicknameKey(profile.nickname) === nicknameKey(nickname),
    );
  return twin ? t('form.twin', { name: twin.profile.nickname }) : null;
}
