import { delay } from '@foxleaf/core/async/pacing';
import { createImporter } from '@foxleaf/core/importing/createImporter';
import { LIMITS } from '@foxleaf/core/limits';

import { pickedFile } from '../support/doubles/picked';
import { addNote, fileNames, launch, save, textOf } from '../support/library';

const LARGE = LIMITS.unconfirmedImportBytes + 1;

let library, storage, confirmLarge, start;

beforeEach(async () => {
  jest.useFakeTimers();
  library = await launch();
  storage = library.storage;
  confirmLarge = jest.fn(async () => true);
  start = createImporter(library, confirmLarge);
});
afterEach(() => jest.useRealTimers());

const settle = (milliseconds = 0) => jest.advanceTimersByTimeAsync(milliseconds);
const file = (...args) => pickedFile(storage, ...args);

/** Its copy stops after four of eight bytes, until `finish` is called. */
function slowFile(name) {
  const slow = file(name, '12345678', {
    async copyTo(path) {
      await storage.writeFile(path, '1234');
      await new Promise((resolve) => (slow.finish = resolve));
      await storage.writeFile(path, '12345678');
    },
  });
  return slow;
}

/** Has the length without taking the memory. */
const largeFile = (name, size, length = size) =>
  file(name, '', { size, copyTo: jest.fn(async (path) => storage.put(path, { length })) });

test('imports empty files, unknown sizes and unusual names', async () => {
  const files = [
    file('empty.txt'),
    file('.gitignore', 'dist', { size: null }),
    file('Makefile', 'all:', { size: 0 }),
    file('site.tar.gz', 'not sniffed'),
    file('SCAN.PDF', '%PDF'),
    file('firmware.xyz', Uint8Array.of(1, 0, 2)),
  ];
  const outcomes = await Promise.all(files.map((each) => start(each).outcome));
  expect(
    outcomes.map(({ item }) => [item.name, item.extension, item.sizeBytes, item.isTextual]),
  ).toEqual([
    ['empty', 'txt', 0, true],
    ['.gitignore', '', 4, true],
    ['Makefile', '', 4, true],
    ['site', 'tar.gz', 11, false],
    ['SCAN', 'PDF', 4, false],
    ['firmware', 'xyz', 3, false],
  ]);
  expect(storage.paths('scratch')).toEqual([]);
});

test.each([
  ['cannot be read', { copyTo: () => Promise.reject(new Error('EIO /x')) }, /^Couldn't read/],
  ['arrives short', { size: 99 }, /^Only part of this file arrived/],
])('a file that %s fails with a reason, and the next one is imported', async (_, fault, reason) => {
  const bad = file('bad.txt', 'text', fault);
  const [first] = await Promise.all([start(bad).outcome, start(file('good.txt')).outcome]);
  expect(first).toEqual({ state: 'failed', reason: expect.stringMatching(reason) });
  expect(fileNames(library)).toEqual(['good.txt']);
  expect(bad.discard).toHaveBeenCalled();
  expect(storage.paths('scratch')).toEqual([]);
});

describe('a full disk', () => {
  const FULL = { state: 'failed', reason: 'Not enough space' };
  beforeEach(() => storage.leaveFree(6_000_000));

  test('refuses a file of known size before copying it', async () => {
    const film = largeFile('film.mov', 7_000_000);
    expect(await start(film).outcome).toEqual(FULL);
    expect(film.copyTo).not.toHaveBeenCalled();
  });

  test('keeps no part of a file of unknown size', async () => {
    const film = file('film.mov', new Uint8Array(7_000_000), { size: null });
    expect(await start(film).outcome).toEqual(FULL);
    expect(await storage.freeSpace()).toBe(6_000_000);
  });

  test('still takes a copy that the picker has already made', async () => {
    await storage.writeFile('inbox', new Uint8Array(5_000_000));
    const copyTo = (path) => storage.rename('inbox', path);
    const film = file('film.mov', '', { size: 5_000_000, needsNoSpace: true, copyTo });
    expect((await start(film).outcome).state).toBe('done');
  });
});

describe('a file over 200 MB', () => {
  test('waits for its answer, while one of exactly 200 MB goes ahead', async () => {
    let answer;
    confirmLarge.mockReturnValue(new Promise((resolve) => (answer = resolve)));
    const over = largeFile('over.zip', LARGE);
    const { outcome } = start(over);
    await start(largeFile('exact.zip', LARGE - 1)).outcome;
    expect(confirmLarge.mock.calls).toEqual([['over.zip', LARGE]]);
    expect(over.copyTo).not.toHaveBeenCalled();

    answer(true);
    expect((await outcome).item.sizeBytes).toBe(LARGE);
    expect(confirmLarge).toHaveBeenCalledTimes(1);
  });

  test.each([LARGE, null, 0])('that is declined leaves nothing (stated size %p)', async (size) => {
    confirmLarge.mockResolvedValue(false);
    expect(await start(largeFile('over.zip', size, LARGE)).outcome).toEqual({ state: 'cancelled' });
    expect(confirmLarge.mock.calls).toEqual([['over.zip', LARGE]]);
    expect([library.items(), storage.paths('scratch')]).toEqual([[], []]);
  });
});

describe('a slow copy', () => {
  test("shows its progress, and does not delay a note's save", async () => {
    const note = await addNote(library, 'Plan', '');
    const slow = slowFile('slow.zip');
    const onStatus = jest.fn();
    const { outcome } = start(slow, onStatus);
    await settle(200);
    expect(onStatus).toHaveBeenLastCalledWith({ state: 'copying', copiedBytes: 4 });
    await save(library, note.id, 'saved meanwhile');
    expect(await textOf(library, note.id)).toBe('saved meanwhile');

    slow.finish();
    await settle(1000);
    expect(onStatus).toHaveBeenLastCalledWith({ state: 'done', item: (await outcome).item });
  });

  test('is cancelled at once, lets the next file go, and is thrown away when it ends', async () => {
    const [slow, waiting] = [slowFile('slow.zip'), file('waiting.txt')];
    const running = [slow, waiting, file('next.txt')].map((each) => start(each));
    await settle();
    running[1].cancel();
    running[0].cancel();
    const outcomes = await Promise.all(running.map(({ outcome }) => outcome));
    expect(outcomes.map(({ state }) => state)).toEqual(['cancelled', 'cancelled', 'done']);
    expect(waiting.copyTo).not.toHaveBeenCalled();

    slow.finish();
    await settle();
    expect([fileNames(library), storage.paths('scratch')]).toEqual([['next.txt'], []]);
  });
});

test('200 files share writes of the item list', async () => {
  const release = storage.holdWhen(({ method }) => method === 'set');
  const outcomes = Array.from({ length: 200 }, (_, n) => start(file(`${n}.txt`, 'x')).outcome);
  await settle();
  release();
  await Promise.all(outcomes);
  expect(library.items()).toHaveLength(200);
  expect(storage.count('set', 'items')).toBeLessThan(5);
});

test('files that are picked together share their writes of the item list', async () => {
  const createSlowFile = (index) =>
    file(`${index}.txt`, 'text', {
      copyTo: (path) => delay(10).then(() => storage.writeFile(path, 'text')),
    });
  const writeCountBefore = storage.count('set', 'items');
  for (let index = 0; index < 40; index++) start(createSlowFile(index));
  await settle(450);
  expect(library.items()).toHaveLength(40);
  expect(storage.count('set', 'items') - writeCountBefore).toBeLessThanOrEqual(2);
});

test('a copied file does not wait for a slow copy behind it', async () => {
  start(file('quick.txt', 'text'));
  start(slowFile('slow.txt'));
  await settle(150);
  expect(fileNames(library)).toEqual(['quick.txt']);
});

test('copies that are slowed by a write of the item list still form one batch', async () => {
  const createSlowFile = (index) =>
    file(`${index}.txt`, 'text', {
      copyTo: (path) => delay(200).then(() => storage.writeFile(path, 'text')),
    });
  const adopt = jest.spyOn(library, 'adopt');
  const finishWrite = storage.holdWhen(({ method, path }) => method === 'set' && path === 'items');
  for (let index = 0; index < 10; index++) start(createSlowFile(index));
  await settle(1500);
  expect(adopt).toHaveBeenCalledTimes(1);
  finishWrite();
  await settle(1000);
  expect(library.items()).toHaveLength(10);
});
