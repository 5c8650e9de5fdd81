import { withContinuationRows } from '@foxleaf/core/storage/rows';

import fixture from '../../fixtures/library-v1.json';
import {
  addFile,
  addNote,
  fileNames,
  launch,
  relaunch,
  save,
  storageHolding,
  textOf,
} from '../../support/library';
import { MemoryStorage } from '../../support/memoryStorage';

jest.useFakeTimers();

test('a launch with 10,000 items looks only at the note that was being written', async () => {
  const first = await launch(storageHolding(10_000));
  await save(first, 'Note 7000', 'one');
  await first.flush();
  const listed = first.item('Note 7000');
  await save(first, 'Note 7000', 'two');
  expect(first.item('Note 7000').updatedAt).toBeGreaterThan(listed.updatedAt);
  expect(first.storage.count('set')).toBe(1);

  const library = await relaunch(first);
  expect(library.items()[0].updatedAt).toBeGreaterThan(listed.updatedAt);
  expect(library.storage.calls.map(({ method, path }) => `${method} ${path}`)).toEqual([
    'get items',
    'get settings',
    'list library',
    'list library/1/journal',
    'stat library/1/note-7000.md',
  ]);
});

test('positions are written and leftovers removed without a flush', async () => {
  const first = await launch();
  const { id, updatedAt } = await addFile(first, 'a.pdf', '%PDF');
  await first.storage.writeFile(first.scratchPath(), 'left over');
  const second = await relaunch(first);
  const inUse = second.scratchPath();
  await second.storage.writeFile(inUse, 'being imported');
  second.rememberPosition(id, 2);
  await jest.advanceTimersByTimeAsync(3000);
  expect(second.storage.paths('scratch')).toEqual([inUse]);
  expect((await relaunch(second)).item(id)).toMatchObject({ lastPosition: 2, updatedAt });
});

test.each([null, '', '{"version":1,"ite', 'null', '[]', '{"version":1,"items":[null]}'])(
  'the library is rebuilt when its keys come back as %j',
  async (value) => {
    const first = await launch();
    const ash = await addNote(first, 'Ash', 'ash');
    await first.setPinned(ash.id, true);
    await first.changeSettings({ theme: 'dark' });
    await first.delete((await addNote(first, 'Gone', 'gone')).id);
    await addFile(first, 'map.pdf', '%PDF');
    first.storage.values.set('items', value).set('settings', value);
    const library = await relaunch(first);
    expect([library.items(), library.settings()]).toEqual([first.items(), first.settings()]);
  },
);

test('files outlive the loss of both the list and its copy', async () => {
  const first = await launch();
  await addNote(first, 'Ash', 'ash');
  first.storage.values.clear();
  await first.storage.writeFile('library/1/items.json', '{"vers');
  const library = await relaunch(first);
  await library.flush();
  expect(fileNames(library)).toEqual(['Recovered 1.md']);
  expect(await textOf(library, library.items()[0].id)).toBe('ash');
});

test('a file that an out-of-date list lacks is listed, not deleted', async () => {
  const first = await launch();
  await addNote(first, 'Ash', 'ash');
  const older = first.storage.values.get('items');
  const elm = await addNote(first, 'Elm', 'elm');
  first.storage.values.set('items', older);
  const library = await relaunch(first);
  await library.flush();
  expect(fileNames(library).sort()).toEqual(['Ash.md', 'Recovered 1.md']);
  expect(library.storage.textAt(elm.storagePath)).toBe('elm');
});

test.each([
  ['set', 'items'],
  ['set', 'settings'],
  ['writeFile', 'library/1/items.json'],
])('a newer format is refused and left alone (%s %s)', async (method, place) => {
  const storage = new MemoryStorage();
  await storage[method](place, '{"version":2}');
  const { values, files } = storage.clone();
  await expect(launch(storage)).rejects.toThrow('newer Foxleaf');
  await jest.advanceTimersByTimeAsync(60_000);
  expect([storage.values, storage.files]).toEqual([values, files]);
});

test.each(['kept', 'lost'])('a library of format 1 opens whole with its keys %s', async (keys) => {
  const storage = new MemoryStorage();
  if (keys === 'kept') storage.values = new Map(Object.entries(fixture.values));
  for (const [path, base64] of Object.entries(fixture.files)) {
    await storage.writeFile(path, Buffer.from(base64, 'base64'));
  }
  const library = await launch({ ...storage, ...withContinuationRows(storage) });
  await library.flush();
  expect(library.settings()).toEqual({ theme: 'dark', fontSize: 18, wpm: 250 });
  expect(fileNames(library)).toEqual(['Sets.tex', 'Plan.md', 'menu.TXT']);
  expect(library.items()).toMatchObject([
    { kind: 'latex', pinned: true, lastPosition: 3 },
    { kind: 'markdown', sizeBytes: 14 },
    { kind: 'imported', sizeBytes: 3 },
  ]);
  const texts = await Promise.all(library.items().map(({ id }) => textOf(library, id)));
  expect(texts).toEqual(['$x^2$', '# Plan\n\n山上', 'thé']);
});

test('what an interrupted atomic write leaves on iOS is removed', async () => {
  const library = await launch();
  await addNote(library, 'Ash', 'ash');
  const leftovers = ['.dat.nosync1f.Xb', 'library/1/items.json.sb-4c-Qe'];
  for (const path of [...leftovers, 'backup.json']) await library.storage.writeFile(path, '{}');
  const next = await relaunch(library);
  await next.flush();
  expect(next.storage.paths().filter((path) => leftovers.includes(path))).toEqual([]);
  expect(next.storage.paths()).toContain('backup.json');
});
