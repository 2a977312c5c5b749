// The made-up children of the sample class, and four weeks of their play.
import * as core from '@/core';
import { randomFrom, type Random } from '@/core/dealing/random';

export interface Child {
  nickname: string;
  start: core.SkillId | null;
  percentRight: number;
  /** How many of the right answers are quick. */
  percentQuick: number;
  /**
   * Ending today: `h` is a hop, `p` a set of the child's tables or sums, `r` the class's revision,
   * `f` free play, a digit that task, and `b` both a hop and today's task.
   */
  days: string;
}

function child(
  nickname: string,
  start: Child['start'],
  percentRight: number,
  percentQuick: number,
  days: string,
): Child {
  return { nickname, start, percentRight, percentQuick, days };
}

// prettier-ignore
export const CLASS = [
  child('Amara', 'times-2',   95, 95, 'hfhhh..hhfhhrhhfrhhhrhf0hhhb'),
  child('Ben',   'times-2',   72, 60, '.h..h...h..h...h...prr0rhh.b'),
  child('Chloé', 'times-10',  91, 85, 'h.h.f..h.h.h..f.h.h.rr0rh.hb'),
  child('Dev',   'times-10',  38, 25, '................p....h..h.0.'),
  child('Elif',  'times-2',   84, 80, 'hh.hh..hhf.hh.hh.fhrrhr0hhhb'),
  child('Finn',  'times-2',   64, 50, '.h.h.h..h......h..p.rhrr....'),
  child('Grace', 'times-8',   91, 80, '.......h.h.h..h..f.hrrr0.h2b'),
  child('Hugo',  'add-to-10', 48, 30, '.........h..h......h..h..h..'),
  child('Isla',  'times-2',   93, 8,  '.......hh.h.h..hh.h...0.hh..'),
  child('Jun',   'times-6',   92, 90, 'h.hh.h.h.hh.h..f.h.hrrr0.h.b'),
  child('Kofi',  'times-3',   68, 60, '...........h..h...p.rhrr.0h1'),
  child('Łucja', 'times-10',  85, 75, '.h...h..h..h..f..h.rrhr0.h1h'),
  child('Mateo', 'add-teens', 58, 45, '..........h..h...h..h..0....'),
  child('Noor',  'times-3',   82, 70, '..h..h...h.h..h..p.hrr0r.hhb'),
  child('Oscar', null,        0,  0,  '............................'),
  child('Zoë',   'times-2',   61, 55, '............h......hrrhr..0.'),
];
export const HOME_PUPIL = child('Emre', 'add-to-5', 78, 55, '..h.hh..h.hh...h..hp..hh.hh.');

const REVISION = core.focusOn(['times-2', 'times-5', 'times-10']);

/** A child is surer of what they have met, and everyone finds the same facts easy or hard. */
function answer(
  who: Child,
  asked: core.Question,
  met: core.FactState,
  day: core.Day,
  random: Random,
): core.Answer {
  const among = (...numbers: number[]): number =>
    [asked.a, asked.b].filter((number) => numbers.includes(number)).length;
  const ease =
    { new: 2, tricky: 0, growing: 8, known: 16 }[met] +
    24 * among(2, 5, 10) -
    17 * among(6, 7, 8, 12);
  const right = random(1, 100) <= who.percentRight + ease;
  const quick = random(1, 100) <= who.percentQuick + ease;
  const given = asked.expected + (right ? 0 : [1, 2, 10][random(0, 2)]!);
  return core.markAnswer(asked, given, quick ? random(1500, 3900) : random(6500, 14_000), day);
}

export function gamesOf(
  who: Child,
  pupilId: string,
  tasks: Parameters<typeof core.planTask>[0][],
  madeAt: number,
): core.Game[] {
  const random = randomFrom([...CLASS, HOME_PUPIL].indexOf(who));
  let recall = core.NO_RECALL;

  function plan(mark: string, day: core.Day): core.RoundPlan {
    const [task, seed] = [tasks[Number(mark)], random(0, 9999)];
    if (task) return core.planTask(task, seed);
    if (mark === 'h') return core.planHop(recall, who.start, day, seed);
    if (mark === 'r') return core.planPractice({ ...REVISION, length: 30, timer: false }, seed);
    const { level } = core.currentSkill(recall, who.start);
    const settings =
      mark === 'f'
        ? ({ operation: 'mixed', length: 'free' } as const)
        : ({ operation: level < 3 ? 'add' : 'mul', length: 20 } as const);
    return core.planPractice({ ...settings, level, timer: false }, seed);
  }

  function play(mark: string, place: number): core.Game {
    const day = core.addDays(core.localDay(madeAt), place + 1 - who.days.length);
    const playedAt = Math.min(core.endOfLocalDay(day) - random(8 * 60, 14 * 60) * 60_000, madeAt);
    const id = `${pupilId}-${place}${mark}`;
    let round: core.Round = {
      ...plan(mark, day),
      id,
      recordToBeat: 0,
      startedAt: playedAt,
      playedAt,
      answers: [],
    };
    const length = Math.min(core.roundLength(round), random(105, 120));
    while (round.answers.length < length) {
      const asked = round.questions[round.answers.length]!;
      const given = answer(who, asked, core.factState(recall, asked), day, random);
      round = core.withNextQuestion({ ...round, answers: [...round.answers, given] });
    }
    const startedAt = playedAt - core.scoreAnswers(round.answers).durationMs;
    const game = core.closeRound({ ...round, startedAt }, 'finished');
    recall = core.foldRecall(recall, game);
    return game;
  }

  return [...who.days].flatMap((marks, place) =>
    [...marks.replace('.', '').replace('b', 'h1')].map((mark) => play(mark, place)),
  );
}
