import { closeDevices, openAdult, openClass, openPupil, seen } from '../support/devices';
import { sampleNicknames } from '../support/samples';

/** One class for the whole test file. Each test takes pupils from it that no other has used. */
export const school = {};
export const CLASS_SIZE = 40;

beforeAll(async () => {
  const teacher = await openAdult('teacher');
  Object.assign(school, { teacher }, await openClass(teacher, sampleNicknames(CLASS_SIZE)));
});
afterAll(closeDevices);

export const newPass = () => school.passes.pop();
export const newPupil = (options) => openPupil(newPass(), options);

const totals = ({ totalCorrect, totalAnswered }) => `${totalCorrect}/${totalAnswered}`;
export const shownTotals = ({ players }, id) => totals(players.find(id).ledger.summary);

/** What the teacher's report holds. */
export async function reportOn(pupilId) {
  const records = school.teacher.recordsOf(pupilId);
  return {
    games: (await records.readGames(50)).length,
    totals: totals(await seen(records.watchSummary)),
  };
}
