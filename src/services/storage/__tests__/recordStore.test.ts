import * as v from 'valibot';
import { memoryDisk } from '../../../../test/support/memoryDisk';
import { createRecordStore } from '../recordStore';
import { storedValue } from '../storedValue';

const ANY = { schema: v.unknown() };
let disk, clock, storage;
const stored = async (key) => (await createRecordStore(disk, clock).read(key, ANY)).value;

beforeEach(() => {
  disk = memoryDisk();
  clock = { now: () => 0, sleep: jest.fn(async () => {}) };
  storage = createRecordStore(disk, clock);
});

test('a read sees a write, a removal or an erasure that has yet to reach the disk', async () => {
  for (const key of ['gone', 'folder/gone'])
    disk.entries.set(`tallyhop/${key}`, '{"v":1,"data":1}');
  disk.apply = () => new Promise(() => {});
  storage.write('new', ANY, 2);
  storage.remove(['gone']);
  storage.erase('folder/');
  expect(await storage.read('new', ANY)).toEqual({ value: 2, flaw: null });
  expect(await storage.read('gone', ANY)).toEqual({ value: null, flaw: null });
  expect(await storage.read('folder/gone', ANY)).toEqual({ value: null, flaw: null });
});

describe('a record with two steps', () => {
  const format = {
    steps: [(name) => [name.trim()], (names) => ({ names })],
    schema: v.object({ names: v.array(v.string()), shown: v.optional(v.boolean(), true) }),
  };
  const whole = { value: { names: ['Lia'], shown: true }, flaw: null };

  test.each([
    ['{"v":1,"data":" Lia"}', whole],
    ['{"v":2,"data":["Lia"]}', whole],
    ['{"v":3,"data":{"names":["Lia"]}}  ', whole],
    ['{"v":4,"data":{"names":["Lia"]}}', { value: null, flaw: 'newer' }],
    ['{"v":0,"data":["Lia"]}', { value: null, flaw: 'damaged' }],
    ['{"v":1,"data":7}', { value: null, flaw: 'damaged' }],
    ['{"v":3,"data":{"nam', { value: null, flaw: 'damaged' }],
  ])('reads %s, and leaves it as it was', async (text, found) => {
    disk.entries.set('tallyhop/names', text);
    expect(await storage.read('names', format)).toEqual(found);
    await storage.settled();
    expect([...disk.entries.values()]).toEqual([text]);
  });

  test('is written as version 3', async () => {
    storage.write('names', format, whole.value);
    await storage.settled();
    expect(JSON.parse(disk.entries.get('tallyhop/names'))).toEqual({ v: 3, data: whole.value });
  });
});

test('a failing write is retried ever more slowly, and no later one overtakes it', async () => {
  const apply = jest.spyOn(disk, 'apply');
  for (let failure = 0; failure < 7; failure++) apply.mockRejectedValueOnce(new Error('Full'));
  storage.write('count', ANY, 1);
  storage.write('count', ANY, 2);
  await storage.settled();
  expect(clock.sleep.mock.calls.flat()).toEqual([250, 500, 1000, 2000, 4000, 5000, 5000]);
  expect(await stored('count')).toBe(2);
});

test('a damaged record is not replaced until its copy is safe, which is listed until removed', async () => {
  disk.entries.set('tallyhop/count', 'smudge');
  await storage.read('count', ANY);
  jest.spyOn(disk, 'apply').mockRejectedValueOnce(new Error('Full'));
  storage.write('count', ANY, 1);
  await storage.settled();

  const later = createRecordStore(disk, clock);
  const key = 'count.damaged-0';
  expect(await later.listUnreadable()).toEqual([{ key, flaw: 'damaged', text: 'smudge' }]);
  later.remove([key]);
  expect(await later.listUnreadable()).toEqual([]);
  expect(await stored('count')).toBe(1);
});

test('a disk that can’t be read is an error, and not an empty record', async () => {
  disk.read = () => Promise.reject(new Error('Locked'));
  await expect(storage.read('count', ANY)).rejects.toThrow('Locked');
});

test('a halted store writes nothing more', async () => {
  storage.write('count', ANY, 1);
  storage.halt();
  storage.hurry();
  await storage.settled();
  expect(disk.entries.size).toBe(0);
});

test('two quick changes to a stored value both last', async () => {
  const schema = v.object({ sound: v.boolean(), haptics: v.boolean() });
  const value = storedValue(storage, 'choices', schema, { sound: true, haptics: true });
  await value.load();
  value.change({ sound: false });
  value.change({ haptics: false });
  await storage.settled();
  expect(await stored('choices')).toEqual({ sound: false, haptics: false });
});
