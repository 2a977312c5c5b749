import * as v from 'valibot';
import { memoryDisk } from '../../../../test/support/memoryDisk';
import { createRecordStore } from '../recordStore';
import { storedValue } from '../storedValue';

let disk, clock, storage;
const stored = async (key) => (await createRecordStore(disk, clock).read(key, v.unknown())).value;

beforeEach(() => {
  disk = memoryDisk();
  clock = { now: () => 0, sleep: jest.fn(async () => {}) };
  storage = createRecordStore(disk, clock);
});

test('a read sees a write or a removal that has yet to reach the disk', async () => {
  disk.entries.set('tallyhop/gone', '{"v":1,"data":1}');
  disk.setItem = () => new Promise(() => {});
  storage.write('new', 2);
  storage.write('gone', null);
  expect(await storage.read('new', v.number())).toEqual({ exists: true, value: 2 });
  expect(await storage.read('gone', v.number())).toEqual({ exists: false, value: null });
});

test('a failing write is retried ever more slowly, and no later one overtakes it', async () => {
  const setItem = jest.spyOn(disk, 'setItem');
  for (let failure = 0; failure < 7; failure++) setItem.mockRejectedValueOnce(new Error('Full'));
  storage.write('count', 1);
  storage.write('count', 2);
  await storage.settled();
  expect(clock.sleep.mock.calls.flat()).toEqual([250, 500, 1000, 2000, 4000, 5000, 5000]);
  expect(await stored('count')).toBe(2);
});

test('a damaged record is not replaced until its copy is safe', async () => {
  disk.entries.set('tallyhop/count', 'smudge');
  await storage.read('count', v.number());
  jest.spyOn(disk, 'setItem').mockRejectedValueOnce(new Error('Full'));
  storage.write('count', 1);
  await storage.settled();
  expect(disk.entries.get('tallyhop/count.damaged-0')).toBe('smudge');
  expect(await stored('count')).toBe(1);
});

test('a disk that can’t be read is an error, and not an empty record', async () => {
  disk.getItem = () => Promise.reject(new Error('Locked'));
  await expect(storage.read('count', v.number())).rejects.toThrow('Locked');
});

test('a halted storage writes nothing more', async () => {
  storage.write('count', 1);
  storage.halt();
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
