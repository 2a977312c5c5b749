import { nicknameKey } from '@/core';
import { useAdult, useAdultLive } from '@/services/accounts';
import type { Live, Pupil } from '@/services/server';
import { t } from './strings';

/** What to warn a parent of when another of their children has this nickname. */
export function siblingWarning(nickname: string, siblings: { nickname: string }[]): string | null {
  const namesake = siblings.find((each) => nicknameKey(each.nickname) === nicknameKey(nickname));
  return namesake ? t('form.sibling', { name: namesake.nickname }) : null;
}

/** The signed-in adult's children. Screens that ask at the same time share one query. */
export function useChildren(): Live<Pupil[]> {
  return useAdultLive(useAdult()?.uid ?? null, (server) => server.watchChildren);
}
