import * as v from 'valibot';
import { addDays, type Day } from '../days';
import type { Summary } from '../progress';
import { skillStars } from '../recall';
import { byHeartFacts } from '../recall/facts';
import { SKILLS } from '../skills';
import { factLetters } from './classFacts';
import { slowSkills, WEEK } from './concerns';
import { troublesIn } from './stuck';

/** Raise this when `evidenceOf` gives anything else for the same summary. */
const EVIDENCE_FORMAT = 1;
/** How far a teacher's calendar can be behind the server's. */
const DAYS_BEHIND = 2;

const number = v.number();

// Skills and facts go by their places, since a roster carries sixty of these.
const schema = v.object({
  /** See `factLetters`. */
  facts: v.string(),
  /** A digit for each skill. */
  stars: v.string(),
  /** The skills whose facts are mostly worked out, not recalled. */
  slow: v.array(number),
  /** Skills with their misses: what was missed, on which `dayNumber`, and if it was tried on another. */
  troubles: v.array(v.tuple([number, v.array(v.tuple([number, number, v.boolean()]))])),
  lastPlayed: v.optional(v.string()),
  week: v.record(v.string(), v.object({ answered: number, correct: number, hops: number })),
  lastTasks: v.array(v.string()),
});
const stored = v.pipe(v.string(), v.parseJson(), schema);

/** What Needs reads of a summary. It is small enough for the pupil's own document. */
export type Evidence = v.InferOutput<typeof schema>;

/** It holds from `today` on, for as long as the summary does. */
export function evidenceOf({ recall, perDay, lastTasks }: Summary, today: Day): Evidence {
  const earliest = addDays(today, -DAYS_BEHIND);
  const since = addDays(earliest, -WEEK);
  const week = Object.entries(perDay).flatMap(([day, { ms, ...tally }]) =>
    day > since ? [[day, tally] as const] : [],
  );
  return {
    facts: factLetters(recall),
    stars: SKILLS.map(({ id }) => skillStars(recall, id)).join(''),
    slow: slowSkills(recall),
    troubles: troublesIn(recall, earliest),
    lastPlayed: Object.keys(perDay).sort().at(-1),
    week: Object.fromEntries(week),
    lastTasks,
  };
}

let catalogueSum: number | undefined;

/** Names what the text was made by and from. With other skills, its places would mean other things. */
function heading(totalAnswered: number): string {
  catalogueSum ??= [...`${SKILLS.map(({ id }) => id)}${[...byHeartFacts().keys()]}`].reduce(
    (sum, letter) => (Math.imul(sum, 31) + letter.charCodeAt(0)) >>> 0,
    0,
  );
  return `${EVIDENCE_FORMAT} ${catalogueSum} ${totalAnswered} `;
}

export function evidenceText(summary: Summary, today: Day): string {
  return heading(summary.totalAnswered) + JSON.stringify(evidenceOf(summary, today));
}

/** Null when a pupil's document has none that this release can use, and their summary must be read. */
export function readEvidence(pupil: {
  totalAnswered: number;
  evidence?: unknown;
}): Evidence | null {
  const [text, start] = [String(pupil.evidence), heading(pupil.totalAnswered)];
  const read = text.startsWith(start) && v.safeParse(stored, text.slice(start.length));
  return read && read.success ? read.output : null;
}
