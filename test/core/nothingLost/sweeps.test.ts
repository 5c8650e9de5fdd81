import { fileNameOf } from '@foxleaf/core/items/item';

import { ACTIONS } from './actions';
import { contentsOf, nextLaunch, startApp } from './app';
import { backUp, pickedFolder, restoreFrom } from '../../support/backup';
import { addFile, addNote, idOf, PLATFORMS, save } from '../../support/library';
import { MemoryStorage } from '../../support/memoryStorage';

// jszip starts and ends its stream with this.
jest.useFakeTimers({ doNotFake: ['setImmediate'] });

describe.each(PLATFORMS)('on %s', (_, atomicCall) => {
  let stored;
  let before;
  let earlier;

  beforeAll(async () => {
    const app = await startApp(new MemoryStorage({ atomicCall }));
    await addNote(app.library, 'Ash', 'ash');
    await addNote(app.library, 'Elm', 'elm');
    await addFile(app.library, 'map.pdf', '%PDF-1.7');
    await app.library.changeSettings({ fontSize: 20 });
    await app.library.flush();
    stored = app.storage.restart();
    before = contentsOf(app);

    const { library } = await startApp(stored.clone());
    await save(library, idOf(library, 'Ash'), 'ash, as it once was');
    await library.delete(idOf(library, 'Elm'));
    await addNote(library, 'Elm', 'another elm');
    await library.setPinned((await addNote(library, 'Fir', '')).id, true);
    await library.changeSettings({ theme: 'light' });
    earlier = (await backUp(library)).bytes;
  });

  async function attempt(action, sabotage = () => {}, from = stored) {
    const app = await startApp(from.clone());
    const folder = pickedFolder(app.storage);
    const start = app.storage.calls.length;
    sabotage(app.storage);
    const [{ status, value }] = await Promise.allSettled([action({ ...app, earlier, folder })]);
    const succeeded = status === 'fulfilled' && !app.storage.stopped;
    await app.library.flush();
    return { app, folder, value, succeeded, calls: app.storage.calls.length - start };
  }

  describe.each(Object.entries(ACTIONS))('%s', (_, action) => {
    let after;
    let everyCall;

    beforeAll(async () => {
      const { app, succeeded, calls } = await attempt(action);
      expect(succeeded).toBe(true);
      after = contentsOf(app);
      everyCall = Array.from({ length: calls }, (_, index) => index + 1);
    });

    test('happens or says that it failed, whichever call fails', async () => {
      for (const n of everyCall) {
        const { app, succeeded } = await attempt(action, (storage) => storage.failAt(n));
        const expected = { n, ...(succeeded ? after : before) };
        expect({ n, ...contentsOf(app) }).toEqual(expected);
        expect({ n, ...contentsOf(await nextLaunch(app.storage)) }).toEqual(expected);
      }
    });

    test('leaves the old state or the new one, wherever the app dies', async () => {
      for (const n of everyCall) {
        const { app, succeeded } = await attempt(action, (storage) => storage.stopAt(n));
        const found = contentsOf(await nextLaunch(app.storage));
        expect(succeeded ? [after] : [before, after]).toContainEqual(found);
      }
    });

    test('loses no text when the app dies and the key-value store is lost too', async () => {
      const texts = ({ items }) => Object.values(items).map(({ text }) => text);
      for (const n of everyCall) {
        const { app } = await attempt(action, (storage) => storage.stopAt(n));
        app.storage.values.clear();
        const found = texts(contentsOf(await nextLaunch(app.storage)));
        const lost = [before, after].map((all) => texts(all).filter((t) => !found.includes(t)));
        expect(lost).toContainEqual([]);
      }
    });
  });

  test('a backup restores whole and names what it lacks, or is not there at all', async () => {
    const { calls } = await attempt(ACTIONS.backup);
    for (let n = 1; n <= calls; n++) {
      const { folder, value: backup } = await attempt(ACTIONS.backup, (storage) =>
        storage.failAt(n),
      );
      expect(folder.files.size).toBe(backup ? 1 : 0);
      if (!backup) continue;
      const elsewhere = await startApp(new MemoryStorage());
      await restoreFrom(elsewhere.library, backup.bytes, 'replace');
      const items = { ...before.items };
      for (const item of backup.unreadable) delete items[fileNameOf(item)];
      expect(contentsOf(elsewhere)).toEqual({ ...before, items });
    }
  });

  test.each(['merge', 'replace'])('on a new phone, %s is all or nothing too', async (mode) => {
    const blank = new MemoryStorage({ atomicCall });
    const { app, calls } = await attempt(ACTIONS[mode], undefined, blank);
    const outcomes = [contentsOf(await nextLaunch(blank)), contentsOf(app)];
    for (let n = 1; n <= calls; n++) {
      const killed = await attempt(ACTIONS[mode], (storage) => storage.stopAt(n), blank);
      expect(outcomes).toContainEqual(contentsOf(await nextLaunch(killed.app.storage)));
    }
  });

  test.each(['kept', 'lost'])('a launch may fail at any call, with the store %s', async (store) => {
    const left = stored.clone();
    if (store === 'lost') left.values.clear();
    const { calls } = (await nextLaunch(left)).storage;
    for (let n = 1; n <= calls.length; n++) {
      for (const sabotage of ['failAt', 'stopAt']) {
        const storage = left.clone();
        storage[sabotage](n);
        const app = await startApp(storage).catch(() => null);
        if (app) expect(contentsOf(app)).toEqual(before);
        else expect([storage.values, storage.files]).toEqual([left.values, left.files]);
        await app?.library.flush();
        expect(contentsOf(await nextLaunch(storage))).toEqual(before);
      }
    }
  });
});
