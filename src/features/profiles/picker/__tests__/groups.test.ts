import { groupPlayers } from '../groups';

const player = ([nickname, classId], id) => ({
  id,
  profile: { nickname, avatarId: 'fox', enrolment: classId && { classId } },
});

function tiles(...people) {
  const names = { oak: 'Oak', elm: 'Elm', otherOak: 'Oak' };
  return groupPlayers(people.map(player), (classId) => names[classId] ?? 'None').map(
    ({ title, faces }) => [
      title,
      ...faces.map(({ nickname, note }) => (note ? `${nickname}, ${note}` : nickname)),
    ],
  );
}

test('classes come in order, and namesakes in two of them carry their class', () => {
  expect(tiles(['Zoe'], ['Ben', 'oak'], ['Ava', 'oak'], ['ava', 'elm'])).toEqual([
    ['Elm', 'ava, Elm'],
    ['Oak', 'Ava, Oak', 'Ben'],
    ['None', 'Zoe'],
  ]);
});

test('players and classes that would look the same are numbered as they arrived', () => {
  expect(tiles(['Lia'], ['Lia'], ['Ava', 'oak'], ['Ava', 'otherOak'])).toEqual([
    ['Oak', 'Ava, Oak'],
    ['Oak (2)', 'Ava, Oak (2)'],
    ['None', 'Lia', 'Lia (2)'],
  ]);
});
