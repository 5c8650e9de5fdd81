import { LIMITS } from '@foxleaf/core/limits';
import { DEFAULT_SETTINGS } from '@foxleaf/core/settings/settings';

import {
  addFile,
  addNote,
  fileNames,
  launch,
  PLATFORMS,
  relaunch,
  save,
  stage,
  storageHolding,
  textOf,
} from '../../support/library';
import { MemoryStorage } from '../../support/memoryStorage';

jest.useFakeTimers();

const settle = () => jest.advanceTimersByTimeAsync(0);

test('200 imports that overlap share their writes of the list', async () => {
  const library = await launch(storageHolding(10_000));
  await Promise.all(Array.from({ length: 200 }, (_, n) => addFile(library, `${n % 50}.c`, 'int')));
  expect(library.storage.count('set', 'items')).toBeLessThanOrEqual(2);
  expect(new Set(fileNames(await relaunch(library))).size).toBe(10_200);
  jest.clearAllTimers();
});

test('a full library refuses more, and names its limit', async () => {
  const library = await launch(storageHolding(LIMITS.items));
  await expect(library.createNote('text')).rejects.toThrow('50,000 items');
  const staged = await stage(library, { name: 'Fir' }, 'fir');
  await expect(library.merge([staged])).rejects.toThrow('50,000 items');
  jest.clearAllTimers();
});

describe.each(PLATFORMS)('on %s', (_, atomicCall) => {
  let storage, library, ash;

  beforeEach(async () => {
    storage = new MemoryStorage({ atomicCall });
    library = await launch(storage);
    ash = await addNote(library, 'Ash', 'ash');
  });

  async function slowSave(text) {
    const release = storage.holdWhen(
      ({ method, path, to }) => method === atomicCall && (to ?? path) === ash.storagePath,
    );
    const saving = save(library, ash.id, text).catch((error) => error.message);
    await settle();
    return () => (release(), saving);
  }

  test('a save waits for neither a slow duplicate nor a slow write of the list', async () => {
    storage.holdWhen(({ method }) => method === 'copy' || method === 'set');
    void library.duplicate(ash.id);
    void library.setPinned(ash.id, true);
    await settle();
    await save(library, ash.id, 'at once');
    expect(storage.textAt(ash.storagePath)).toBe('at once');
  });

  test('saves around a delete do not bring the item back', async () => {
    const finish = await slowSave('early');
    const deleting = library.delete(ash.id);
    const late = save(library, ash.id, 'late').catch((error) => error.message);
    await Promise.all([finish(), deleting]);
    expect(await late).toContain('no longer in the library');
    expect([library.items(), storage.paths()]).toEqual([[], ['library/1/items.json']]);
  });

  test('a save that is under way does not touch what Replace restores', async () => {
    const finish = await slowSave('stale');
    const staged = await stage(library, { id: ash.id, name: 'Ash' }, 'restored');
    const { added } = await library.replace([staged], DEFAULT_SETTINGS);
    await finish();
    await settle();
    expect([library.items(), await textOf(library, ash.id)]).toEqual([added, 'restored']);
    expect(storage.paths('library/1')).toEqual([]);
  });

  test('a snapshot takes in a save that is under way, and no later one', async () => {
    const finish = await slowSave('second');
    const taking = library.snapshot();
    await Promise.all([finish(), save(library, ash.id, 'the third')]);
    const snapshot = await taking;
    const bytes = await snapshot.read(ash.id, { start: 0, length: 99 });
    expect(Buffer.from(bytes).toString()).toBe('second');
    expect([snapshot.items[0].sizeBytes, await snapshot.size(ash.id)]).toEqual([6, 6]);
    await snapshot.release();
    expect(storage.paths('scratch')).toEqual([]);
  });

  test('when a file cannot be set aside, the snapshot fails and the save does not', async () => {
    const snapshot = await library.snapshot();
    storage.failWhen(({ method }) => method === 'copy');
    await save(library, ash.id, 'new');
    await expect(snapshot.read(ash.id, { start: 0, length: 9 })).rejects.toThrow('does not hold');
    expect(await textOf(library, ash.id)).toBe('new');
  });

  test('a full disk says so, and leaves no partial file', async () => {
    storage.leaveFree(1);
    await expect(save(library, ash.id, 'far too long')).rejects.toThrow('Not enough space');
    await expect(library.duplicate(ash.id)).rejects.toThrow('Not enough space');
    expect([storage.paths('scratch'), await textOf(library, ash.id)]).toEqual([[], 'ash']);
  });

  test('Merge skips known ids, renames clashes and takes no path from a manifest', async () => {
    const odd = { id: '../x', name: '../y', extension: '/../z', storagePath: ash.storagePath };
    const outcome = await library.merge([
      await stage(library, { id: ash.id, name: 'Old ash' }, 'old'),
      await stage(library, { name: 'ASH' }, 'other'),
      await stage(library, odd, 'odd'),
    ]);
    expect(outcome).toMatchObject({ skipped: 1, renamed: 2 });
    expect(fileNames(library).sort()).toEqual(['.._y._.._z', 'ASH (copy).md', 'Ash.md']);
    expect(library.item('../x').storagePath).toMatch(/^library\/1\/[\w-]+\.1\.bin$/);
    expect(await textOf(library, ash.id)).toBe('ash');
  });
});
