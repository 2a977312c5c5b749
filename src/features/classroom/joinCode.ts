import type { SchoolClass } from '@/services/server';
import { t } from './strings';

export interface ShownCode {
  /** In two halves, which are easier to copy. */
  text: string;
  spoken: string;
  msLeft: number;
}

/** Null when the code has expired or been ended. */
export function workingCode(
  { joinCode, codeExpiresAt }: SchoolClass,
  now: number,
): ShownCode | null {
  if (joinCode === null || codeExpiresAt === null || codeExpiresAt <= now) return null;
  return {
    text: `${joinCode.slice(0, 3)} ${joinCode.slice(3)}`,
    spoken: t('code.spoken', { letters: [...joinCode].join(' ') }),
    msLeft: codeExpiresAt - now,
  };
}
