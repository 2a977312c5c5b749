import { LEVELS } from '../arithmetic';
import { FIRST_SETTINGS, type PlaySettings, type Round } from '../practice';
import { trickyReview, type Review } from './review';
import { RECENT_ANSWERS, recentKey, type Summary } from './summary';

export type Suggestion<Task> =
  | { kind: 'resume'; round: Round }
  | { kind: 'task'; task: Task }
  | { kind: 'tricky'; review: Review }
  | { kind: 'easier' | 'harder' | 'again' | 'first'; settings: PlaySettings };

interface Situation<Task> {
  round: Round | null;
  /** The open task that is due soonest. */
  task: Task | null;
  lastSettings: PlaySettings | null;
  summary: Summary;
}

const EASIER_UNDER = 10;
const HARDER_FROM = 18;
const TRICKY_FROM = 5;

/** What Home's big card offers: the first of these that applies. */
export function upNext<Task>({
  round,
  task,
  lastSettings,
  summary,
}: Situation<Task>): Suggestion<Task> {
  // A challenge is picked up by the challenge screen, for as long as it is live.
  if (round && round.type !== 'challenge') return { kind: 'resume', round };
  if (task) return { kind: 'task', task };

  const settings = lastSettings ?? FIRST_SETTINGS;
  const marks = summary.recent[recentKey(settings.operation, settings.level)] ?? '';
  const judged = lastSettings !== null && marks.length === RECENT_ANSWERS;
  const right = [...marks].filter((mark) => mark === '1').length;
  const below = LEVELS.find((level) => level === settings.level - 1);
  const above = LEVELS.find((level) => level === settings.level + 1);
  const review = trickyReview(summary.tricky, settings.level);

  if (judged && below && right < EASIER_UNDER) {
    return { kind: 'easier', settings: { ...settings, level: below, table: null } };
  }
  if (review && review.questions.length >= TRICKY_FROM) return { kind: 'tricky', review };
  if (judged && above && right >= HARDER_FROM) {
    return { kind: 'harder', settings: { ...settings, level: above, table: null } };
  }
  return { kind: lastSettings ? 'again' : 'first', settings };
}
