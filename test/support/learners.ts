import {
  DAY_MS,
  dealQuestions,
  EMPTY_SUMMARY,
  evidenceText,
  focusOn,
  foldGames,
  localDay,
  markAnswer,
  scoreAnswers,
} from '../../src/core';
import { sampleGame } from './samples';

/**
 * The summary of some games, each `[skill, marks, daysAgo, format]`, oldest first. A mark is `q` for
 * quick, `s` for slow or `x` for a miss.
 */
export function summaryAfter(...plays) {
  const games = plays.map(([skill, marks, daysAgo = 0, format = 'set'], place) => {
    const topic = focusOn([skill]);
    const finishedAt = Date.now() - daysAgo * DAY_MS;
    const answers = dealQuestions({ ...topic, count: marks.length, seed: place }).map(
      (question, at) =>
        markAnswer(
          question,
          marks[at] === 'x' ? null : question.expected,
          marks[at] === 'q' ? 1500 : 12_000,
          localDay(finishedAt),
        ),
    );
    const id = `game${String(place).padStart(4, '0')}`;
    const played = { id, format, finishedAt, questionCount: marks.length, answers };
    return sampleGame('', { ...topic, ...scoreAnswers(answers), ...played });
  });
  return foldGames(EMPTY_SUMMARY, games).summary;
}

/** Gives a pupil a summary without the games behind it, as the server would have left it. */
export async function storeSummary(db, pupilId, summary) {
  const { rank, totalCorrect, totalAnswered, lastGame } = summary;
  const lastActiveAt = new Date(lastGame.finishedAt);
  const evidence = evidenceText(summary, localDay(Date.now()));
  await db.doc(`summaries/${pupilId}`).set(summary);
  await db
    .doc(`pupils/${pupilId}`)
    .update({ rank, totalCorrect, totalAnswered, lastActiveAt, evidence });
}
