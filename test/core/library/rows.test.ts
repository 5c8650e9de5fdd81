import { withContinuationRows } from '@foxleaf/core/storage/rows';

import { launch, storageHolding } from '../../support/library';
import { MemoryStorage } from '../../support/memoryStorage';

jest.useFakeTimers();

/** Rows pass through UTF-8, and one over 2 MB can be written but not read, as on Android. */
const androidRows = ({ get, set, remove }) =>
  withContinuationRows({
    remove,
    set: (key, value) => set(key, Buffer.from(value).toString()),
    async get(key) {
      const value = await get(key);
      if (Buffer.byteLength(value ?? '') > 2 * 1024 * 1024) throw new Error('Row too big');
      return value;
    },
  });

test('10,000 items fit in rows of at most 512 KB', async () => {
  const raw = new MemoryStorage();
  const storage = storageHolding(10_000);
  await androidRows(raw).set('items', storage.values.get('items'));
  await (await launch({ ...storage, ...androidRows(raw) })).createNote('text');
  storage.files.delete('library/1/items.json');
  const { items } = await launch({ ...storage, ...androidRows(raw) });
  expect([items().length, items()[0].name]).toEqual([10_001, 'Untitled']);
  const sizes = [...raw.values.values()].map((row) => Buffer.byteLength(row));
  expect(Math.max(...sizes)).toBeLessThanOrEqual(512 * 1024);
});

test('any value reads back, and leaves no rows once it is replaced', async () => {
  const raw = new MemoryStorage();
  const rows = androidRows(raw);
  const pairs = '👍'.repeat(200_000);
  for (const value of [pairs, `a${pairs}`, '林'.repeat(800_000), '@rows:a:1:1', '']) {
    await rows.set('key', value);
    expect((await rows.get('key')) === value).toBe(true);
    expect([...raw.values.values()].every((row) => Buffer.byteLength(row) <= 512 * 1024)).toBe(
      true,
    );
  }
  expect([...raw.values.keys()]).toEqual(['key']);
});

test('a value with a row missing is absent, and one that cannot be read is an error', async () => {
  const raw = new MemoryStorage();
  await androidRows(raw).set('key', 'a'.repeat(400_000));
  raw.failAt(3);
  await expect(androidRows(raw).get('key')).rejects.toThrow('get failed');
  raw.values.delete('key:a:1');
  expect(await androidRows(raw).get('key')).toBeNull();
});

test.each(['failAt', 'stopAt'])('a write is all or nothing under %s', async (sabotage) => {
  const [old, next] = ['o'.repeat(600_000), 'n'.repeat(400_000)];
  for (let n = 1; n <= 12; n++) {
    const raw = new MemoryStorage();
    await androidRows(raw).set('key', old);
    raw[sabotage](n);
    const [{ status }] = await Promise.allSettled([androidRows(raw).set('key', next)]);
    const later = raw.restart();
    expect((await androidRows(later).get('key')) === (status === 'fulfilled' ? next : old)).toBe(
      true,
    );
    await androidRows(later).remove('key');
    expect(later.values.size).toBe(0);
  }
});
