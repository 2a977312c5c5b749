// Runs the app's own client, feed and judge through a story, on a clock that skips the waiting.
import { closingTime, judgeChallenge, judgeLeaving } from '@/core/challenge';
import { openChallengeClient } from '@/services/challenge/client';
import { openProgressFeed } from '@/services/challenge/progressFeed';
import { Failure } from '@/services/errors';
import { END, SLOWEST_MESSAGE_MS, START, TICK_MS } from './stories';

const PLAYERS = ['ana', 'ben'];
const [OFFLINE, DENIED] = [new Failure('offline'), new Failure('denied')];
const PATIENCE_MS = { write: 4000, call: 60_000 };
const SWEEP_MS = 60_000;

/** Resolves once every promise that can go on has done so. */
const settled = () => new Promise((resolve) => process.nextTick(resolve));

export function createTime() {
  const due = [];
  let tick = 0;
  const after = (ms, act) => (due[tick + Math.max(1, Math.ceil(ms / TICK_MS))] ??= []).push(act);
  const now = () => tick * TICK_MS;
  return {
    now,
    after,
    monotonic: now,
    sleep: (ms) => new Promise((wake) => after(ms, wake)),
    setBy: (reply) => reply,
    isSure: () => true,
    /** False if something is still going on by then. */
    async runUntil(end) {
      await settled();
      for (; tick < due.length && now() < end; tick += 1) {
        if (!due[tick]) continue;
        due[tick].forEach((act) => act());
        due[tick] = undefined;
        await settled();
      }
      return tick >= due.length;
    },
  };
}

/** The database, its rules and the functions, for one race. */
function openServer(time, dice) {
  const unstarted = { answered: 0, correct: 0, tookMs: null, beats: [] };
  const documents = {
    race: {
      id: 'race',
      state: 'live',
      players: PLAYERS,
      fromPupil: 'ana',
      createdAt: 0,
      startsAt: START,
      endsAt: END,
    },
    ana: unstarted,
    ben: unstarted,
  };
  const watchers = new Set();
  function write(name, changes) {
    documents[name] = { ...documents[name], ...changes };
    watchers.forEach((watcher) => watcher.name === name && watcher.tell());
  }
  function settle(leaver) {
    const { race } = documents;
    if (race.state !== 'live') return race;
    const verdict =
      judgeChallenge(race, documents, time.now()) ??
      (leaver && judgeLeaving(race, documents, leaver));
    if (verdict) write('race', verdict);
    return documents.race;
  }
  const sweep = () => settle().state === 'live' && time.after(SWEEP_MS, sweep);
  time.after(dice.time(0, SWEEP_MS), sweep);

  function takeProgress(pupilId, score) {
    const before = documents[pupilId];
    const running = documents.race.state === 'live' && time.now() <= closingTime(END);
    if (!running || before.tookMs !== null || score.answered < before.answered) return DENIED;
    if (before.beats.includes(time.now())) return DENIED;
    write(pupilId, { ...score, beats: [...before.beats, time.now()] });
  }
  return { documents, watchers, settle, takeProgress };
}

/** One device's way to the server. Messages are late, overtake each other, and die in an outage. */
function connect(server, pupilId, outages, time, dice) {
  const outageAt = (at) => outages.find(({ from, to }) => from <= at && at < to);
  const carry = (arrive, lost) => {
    const passing = (next) => () => {
      const outage = outageAt(time.now());
      return outage ? lost(outage) : next();
    };
    passing(() => time.after(dice.time(0, SLOWEST_MESSAGE_MS), passing(arrive)))();
  };
  const request = (patienceMs, serve) =>
    new Promise((resolve, reject) => {
      const lost = ({ kind }) =>
        time.after(kind === 'hanging' ? patienceMs : 0, () => reject(OFFLINE));
      carry(() => {
        const reply = serve();
        carry(() => (reply === DENIED ? reject : resolve)(reply), lost);
      }, lost);
    });
  const watch = (name) => (onValue) => {
    let [sent, shown, cutOff] = [0, 0, false];
    function reconnect({ to }) {
      if (!cutOff) time.after(to - time.now(), () => ((cutOff = false), tell()));
      cutOff = true;
    }
    function tell() {
      const [value, place] = [server.documents[name], ++sent];
      carry(() => {
        if (place > shown && server.watchers.has(watcher)) onValue(value);
        if (place > shown) shown = place;
      }, reconnect);
    }
    const watcher = { name, tell };
    server.watchers.add(watcher);
    tell();
    return () => server.watchers.delete(watcher);
  };

  return {
    watchLatestChallenge: (onValue) => watch('race')((race) => onValue([race])),
    watchProgress: (_, playerId) => watch(playerId),
    sendProgress: (_, score) =>
      request(PATIENCE_MS.write, () => server.takeProgress(pupilId, score)),
    call: (name) =>
      request(PATIENCE_MS.call, () => ({
        challengeId: 'race',
        challenge: server.settle(name === 'leaveChallenge' && pupilId),
        now: time.now(),
      })),
  };
}

function playPupil(server, pupilId, { outages, answers, leavesAt }, time, dice) {
  const seen = { verdicts: new Set(), at: Infinity, refused: false };
  const link = connect(server, pupilId, outages, time, dice);
  let saved = { answered: 0, correct: 0, tookMs: null };
  let app;

  function openApp() {
    const mine = (app = {});
    // A closed app's timers never fire.
    const sleep = (ms) => new Promise((wake) => time.after(ms, () => app === mine && wake()));
    const clock = { ...time, sleep };
    const client = (mine.client = openChallengeClient(
      link,
      { pupilId, profileId: pupilId },
      clock,
    ));
    const onRefused = () => (seen.refused = true);
    client.subscribe(({ challenge }) => {
      if (app !== mine) return;
      if (challenge.state === 'live')
        return void (mine.feed ??= openProgressFeed(
          { client, challenge, clock, onRefused },
          saved,
        ));
      mine.feed?.stop();
      seen.verdicts.add(`${challenge.winnerId ?? 'nobody'} ${challenge.reason}`);
      seen.at = Math.min(seen.at, time.now());
    });
  }
  function closeApp() {
    app.feed?.stop();
    app.client.close();
    app = null;
  }
  const save = (standing) => ((saved = standing), app.feed?.report(standing));

  openApp();
  for (const { from, to } of outages.filter(({ kind }) => kind === 'closed')) {
    time.after(from, closeApp);
    time.after(to, openApp);
  }
  answers.forEach(({ at, right }, place) => {
    const tookMs = place === 9 ? at - START : null;
    time.after(at, () => save({ answered: place + 1, correct: saved.correct + right, tookMs }));
  });
  if (leavesAt) time.after(leavesAt, () => save('left'));
  return seen;
}

/** Sets a race going. What it returns fills in as the time runs. */
export function stageRace(story, time, dice) {
  const server = openServer(time, dice);
  const pupils = story.map((part, place) => playPupil(server, PLAYERS[place], part, time, dice));
  return { story, pupils };
}
