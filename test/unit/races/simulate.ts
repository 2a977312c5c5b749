// Prints what became of each race. Its arguments are the number of races and the seed.
import { fairVerdicts } from './oracle';
import { dice, END, tellStory } from './stories';
import { createTime, stageRace } from './world';

/** How long a pupil who was connected waited, after the last thing that could decide the race. */
function longestWait({ story, pupils }) {
  const backAt = ({ outages }) => outages.at(-1)?.to ?? 0;
  const doneAt = ({ answers, leavesAt }) => leavesAt ?? answers[9]?.at ?? END;
  const decidedBy = Math.min(END + 20_000, Math.max(...story.map(backAt), ...story.map(doneAt)));
  return Math.max(...pupils.map(({ at }, place) => at - Math.max(decidedBy, backAt(story[place]))));
}

async function simulate(count, seed) {
  const chance = dice(seed);
  const found = { races: 0, open: 0, reasons: {}, split: [], unfair: [], stuck: [], quiet: true };
  while (found.races < count) {
    const time = createTime();
    const race = stageRace(tellStory(chance), time, chance);
    if (!(await time.runUntil(15 * 60_000))) found.quiet = false;

    const { story, pupils } = race;
    const seen = [...new Set(pupils.flatMap(({ verdicts }) => [...verdicts]))];
    const fair = fairVerdicts(story);
    const reason = seen[0]?.split(' ')[1];
    const note = (faults) => faults.push(JSON.stringify({ seen, fair, pupils, story }));
    found.races += 1;
    found.open += fair.length > 1;
    found.reasons[reason] = (found.reasons[reason] ?? 0) + 1;
    if (seen.length !== 1) note(found.split);
    if (!fair.includes(seen[0])) note(found.unfair);
    if (longestWait(race) > 10_000 || pupils.some(({ refused }) => refused)) note(found.stuck);
  }
  return found;
}

void simulate(...process.argv.slice(2).map(Number)).then((found) =>
  process.stdout.write(JSON.stringify(found)),
);
