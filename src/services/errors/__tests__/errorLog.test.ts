import * as v from 'valibot';
import { errorLog, Failure, keepOutOfLog, logError } from '..';

const texts = () => errorLog.getState().entries.map(({ text }) => text);

function thrownBy(work) {
  try {
    work();
  } catch (error) {
    return error;
  }
}

beforeEach(() => errorLog.setState({ entries: [] }));

test('an error keeps its cause, its code and its place, and is logged once on its way up', () => {
  const cause = Object.assign(new Error('Backend fell over'), { code: 'functions/internal' });
  const failure = new Failure('unknown', { cause });
  logError('joinClass', failure);
  logError('action', failure);
  expect(texts()).toEqual([
    expect.stringMatching(
      /unknown\ncaused by Error functions\/internal: Backend fell over\nerrorLog.test.ts:\d+/,
    ),
  ]);
});

test.each([
  thrownBy(() => JSON.parse('{"nickname":Priya}')),
  thrownBy(() => v.parse(v.number(), 'Priya')),
  thrownBy(() => undefined['Priya']),
  new Error('Could not write file:///cache/Help for Priya.pdf'),
  new Error('The file “Help for Priya” was not found'),
  new Error('No account for priya@school.example'),
  new Error('No room for ZOË or Okafor'),
  'zoë',
])('no name is kept from %s', (error) => {
  keepOutOfLog(() => ['Zoë B', 'Sam Okafor']);
  logError('test', error);
  expect(texts()).toEqual([expect.not.stringMatching(/priya|zoë|okafor/i)]);
});

test('the log holds the latest 30, without repeats or being offline', () => {
  for (let count = 1; count <= 40; count += 1) logError('test', `fault ${count}`);
  logError('test', 'fault 39');
  logError('test', new Failure('offline'));
  expect(texts()).toEqual(Array.from({ length: 30 }, (_, place) => `fault ${place + 11}`));
});
