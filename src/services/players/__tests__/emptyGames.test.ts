import { mergeHistory } from '../history';

test('games with no answer have no row, and older games fill the page', async () => {
  const games = Array.from({ length: 40 }, (_, age) => ({
    id: `game${age}`,
    finishedAt: 100 - age,
    answered: age % 10 === 9 ? 5 : 0,
  }));
  const idsOf = async (count) => {
    const report = jest.fn();
    await mergeHistory([async (wanted) => games.slice(0, wanted)], count, report);
    return report.mock.lastCall[0].lines.map(({ id }) => id);
  };

  expect(await idsOf(3)).toEqual(['game9', 'game19', 'game29']);
  expect(await idsOf(15)).toEqual(['game9', 'game19', 'game29', 'game39']);
});
