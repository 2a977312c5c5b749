import type { Op, Operation } from '../arithmetic';
import type { Skill } from '../skills';
import { focusSkills, isKnownTopic, type Topic } from './topic';

export const OPERATION_NAMES: Record<Operation, string> = {
  add: 'Add',
  sub: 'Subtract',
  mul: 'Multiply',
  div: 'Divide',
  mixed: 'Mixed',
};

/** A label is also the automatic title of a task or booklet, so it must fit one. */
const LONGEST_LABEL = 60;
/** From this many tables in a row, "2–5" reads better than a list. */
const SHORTEST_RUN = 4;

/** What a topic is called, on screen and on paper: "Add, level 2" or "7 and 8 times tables". */
export function topicLabel(topic: Topic): string {
  if (!topic.skills?.length) return `${OPERATION_NAMES[topic.operation]}, level ${topic.level}`;
  if (!isKnownTopic(topic)) return 'New skills';

  const skills = focusSkills(topic.skills);
  for (let named = skills.length; ; named--) {
    const more = skills.length - named;
    const label = phrasesFor(skills.slice(0, named)).join(', ') + (more ? ` and ${more} more` : '');
    if (label.length <= LONGEST_LABEL || named === 1) return label;
  }
}

/** The sign that stands for a topic. Gap questions are subtractions, but a child sees a plus. */
export function shownOperation(topic: Topic): Operation {
  const skills = isKnownTopic(topic) ? focusSkills(topic.skills ?? []) : [];
  const adds = skills.every(({ operation, sample }) => operation === 'add' || sample.gap);
  return skills.length > 0 && adds ? 'add' : topic.operation;
}

function phrasesFor(skills: Skill[]): string[] {
  const others = skills.filter(({ table }) => !table).map(({ name }) => name);
  return [...tablePhrases(skills), ...others].map((phrase, place) =>
    place === 0 ? phrase : phrase.toLowerCase(),
  );
}

function tablePhrases(skills: Skill[]): string[] {
  const tablesOf = (op: Op): number[] =>
    skills
      .flatMap(({ operation, table }) => (table && operation === op ? [table] : []))
      .sort((a, b) => a - b);
  const times = tablesOf('mul');
  const divide = tablesOf('div');

  if (times.length > 0 && String(times) === String(divide)) return [`× and ÷ by ${listed(times)}`];
  return [
    ...(times.length > 0 ? [`${listed(times)} times table${times.length > 1 ? 's' : ''}`] : []),
    ...(divide.length > 0 ? [`Dividing by ${listed(divide)}`] : []),
  ];
}

/** "7", "3, 4 and 8" or "2–5 and 10". */
function listed(tables: number[]): string {
  const runs: number[][] = [];
  for (const table of tables) {
    const run = runs.at(-1);
    if (run?.at(-1) === table - 1) run.push(table);
    else runs.push([table]);
  }
  const items = runs.flatMap((run) =>
    run.length >= SHORTEST_RUN ? [`${run[0]}–${run.at(-1)}`] : run.map(String),
  );
  const last = items.pop()!;
  return items.length > 0 ? `${items.join(', ')} and ${last}` : last;
}
