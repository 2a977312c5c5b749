import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

// What truly happens in a race, in milliseconds from when its invite is accepted.
export const START = 3000;
export const END = 123_000;
export const TICK_MS = 50;
export const SLOWEST_MESSAGE_MS = 500;

export function dice(seed) {
  const generator = mersenne(seed);
  const whole = (least, most) => uniformInt(generator, least, most);
  return {
    chance: (percent) => whole(1, 100) <= percent,
    time: (least, most) => whole(least / TICK_MS, most / TICK_MS) * TICK_MS,
    pick: (...choices) => choices[whole(0, choices.length - 1)],
  };
}

/** In an outage a request fails at once, or hangs, or there is no app to send it. */
const KINDS = ['refusing', 'hanging', 'closed'];

export function tellStory({ chance, time, pick }) {
  const length = () =>
    time(...pick([500, 3000], [9000, 15_000], [14_000, 22_000], [21_000, 150_000]));
  const pace = pick(3000, 6000, 9000, 20_000);
  const begins = () => time(0, Math.min(END, pace * 6));
  const classWide = chance(30) && { from: begins(), ms: length() };

  return [0, 1].map(() => {
    const outages = [];
    const add = (from, ms, kind) => outages.push({ from, to: from + ms, kind });
    if (classWide) {
      const slowerBack = pick(0, time(0, 5000), time(0, 30_000));
      add(classWide.from + time(0, 1000), classWide.ms + slowerBack, pick('refusing', 'hanging'));
    }
    while (outages.length < 3 && chance(35))
      add(
        Math.max(begins(), (outages.at(-1)?.to ?? 0) + time(3000, 9000)),
        length(),
        pick(...KINDS),
      );

    // Nothing can be tapped while the app is closed, or until it is back in the race.
    const whenAble = (wished) =>
      outages.reduce(
        (at, { from, to, kind }) =>
          kind === 'closed' && at >= from && at < to + 2000 ? to + 2000 : at,
        wished,
      );
    const quitsAt = chance(6) ? whenAble(START + begins()) : Infinity;
    const answers = [];
    for (let at = START; answers.length < 10;) {
      at = whenAble(at + time(500, pace));
      if (at >= Math.min(END - 1000, quitsAt)) break;
      answers.push({ at, right: chance(85) });
    }
    const leavesAt = answers.length < 10 && quitsAt < END - 1000 ? quitsAt : null;
    return { outages, answers, leavesAt };
  });
}
