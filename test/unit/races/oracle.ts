// The rule as the guide gives it, applied to what truly happened. It knows nothing of heartbeats.
import { END } from './stories';

const TOO_LONG_MS = 15_000;
/** A shorter outage is a lost message, and no cut. */
const BLIP_MS = 3000;
/** Within this much over a limit, either verdict is fair. */
const ALLOWANCE_MS = 5000;
const LAST_CALL = END + TOO_LONG_MS + ALLOWANCE_MS;

// Each question has three answers, since the allowance leaves some open.
const [NO, MAYBE, YES] = [0, 1, 2];
const exceeds = (value, limit, allowance = ALLOWANCE_MS) =>
  value <= limit ? NO : value > limit + allowance ? YES : MAYBE;

function factsOf({ outages, answers, leavesAt }) {
  const doneAt = leavesAt ?? answers[9]?.at ?? END;
  const cuts = outages.flatMap(({ from, to }) => {
    // One that begins just after a pupil's last word may still catch that word on its way.
    const real = YES - exceeds(from, doneAt - 1, 1500);
    return real === NO ? [] : [{ from, to, real }];
  });
  const heardAt = (least) =>
    Math.max(doneAt, ...cuts.filter(({ real }) => real >= least).map(({ to }) => to));
  return {
    cuts,
    doneAt,
    left: leavesAt !== null,
    heard: { earliest: heardAt(YES), latest: heardAt(MAYBE) + ALLOWANCE_MS },
    rightBy: (time) => answers.filter(({ at, right }) => right && at < time).length,
  };
}

/** Whether the rival was cut off too, within the first 15 s of this cut. */
function isShared(cut, rival) {
  const overlaps = ({ from, to, real }) =>
    Math.min(
      real,
      exceeds(to - from, BLIP_MS),
      exceeds(to, cut.from - 2000),
      exceeds(cut.from + TOO_LONG_MS + ALLOWANCE_MS + 1000, from, 2 * ALLOWANCE_MS - 2000),
    );
  return Math.max(NO, ...rival.cuts.map(overlaps));
}

/** Each way in which a pupil may lose outright, and between which times. */
function losses(pupil, rival, winner) {
  const absences = pupil.cuts.map((cut) => ({
    verdict: `${winner} disconnect`,
    holds: Math.min(
      cut.real,
      exceeds(Math.min(cut.to, END) - cut.from, TOO_LONG_MS),
      YES - isShared(cut, rival),
    ),
    earliest: cut.from + TOO_LONG_MS,
    latest: cut.from + TOO_LONG_MS + ALLOWANCE_MS,
  }));
  const inTime = YES - exceeds(pupil.heard.latest, LAST_CALL, Infinity);
  const forfeit = { verdict: `${winner} forfeit`, holds: pupil.left ? inTime : NO, ...pupil.heard };
  return [...absences, forfeit].filter(({ holds }) => holds !== NO);
}

/** The scores that a pupil may have at the last call. Null if a shared cut has kept theirs away. */
function scores(pupil, rival) {
  const whole = { right: pupil.rightBy(Infinity), doneAt: pupil.doneAt };
  if (pupil.heard.latest <= LAST_CALL) return [whole];
  const cut = pupil.cuts.at(-1);
  const shared = isShared(cut, rival);
  const heard = [0, 500, 1000].map((ms) => ({ right: pupil.rightBy(cut.from - ms), doneAt: END }));
  return [
    ...(pupil.heard.earliest < LAST_CALL ? [whole] : []),
    ...(shared === NO ? [] : [null]),
    ...(shared === YES ? [] : heard),
  ];
}

function compare(ana, ben) {
  if (!ana || !ben) return 'nobody bothSilent';
  if (ana.right !== ben.right) return `${ana.right > ben.right ? 'ana' : 'ben'} higherScore`;
  if (ana.doneAt === ben.doneAt) return 'nobody draw';
  return `${ana.doneAt < ben.doneAt ? 'ana' : 'ben'} quicker`;
}

/** The fair verdicts. There is one, unless something fell within the allowance. */
export function fairVerdicts(story) {
  const [ana, ben] = story.map(factsOf);
  const outright = [...losses(ana, ben, 'ben'), ...losses(ben, ana, 'ana')];
  const overBy = Math.min(...outright.filter(({ holds }) => holds === YES).map((it) => it.latest));
  const verdicts = outright.filter(({ earliest }) => earliest <= overBy).map((it) => it.verdict);
  if (overBy === Infinity)
    for (const hers of scores(ana, ben))
      for (const his of scores(ben, ana)) verdicts.push(compare(hers, his));
  return [...new Set(verdicts)];
}
