import { FIRST_SETTINGS, type PlaySettings, type Round } from '../practice';
import { trickyReview, type Review } from './review';
import type { Summary } from './summary';

export type Suggestion<Task> =
  | { kind: 'resume'; round: Round }
  | { kind: 'task'; task: Task }
  | { kind: 'tricky'; review: Review }
  | { kind: 'again' | 'first'; settings: PlaySettings };

interface Situation<Task> {
  round: Round | null;
  /** The open task that is due soonest. */
  task: Task | null;
  lastSettings: PlaySettings | null;
  summary: Summary;
}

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
  const review = trickyReview(summary.recall);
  if (review && review.questions.length >= TRICKY_FROM) return { kind: 'tricky', review };
  return { kind: lastSettings ? 'again' : 'first', settings };
}
