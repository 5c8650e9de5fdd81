import { coverageNote } from '@foxleaf/core/search/coverage';

import { addFile, stage } from '../../support/library';
import {
  barredPages,
  extractAll,
  firstSnippet,
  foundIn,
  launchSearch,
  restartSearch,
} from '../../support/search';

jest.useFakeTimers();

let app;
beforeEach(async () => {
  jest.clearAllTimers();
  app = await launchSearch();
});

const never = () => new Promise(() => {});

async function addPdf(name, pages) {
  const item = await addFile(app.library, `${name}.pdf`, pages);
  await app.index.flush();
  return item;
}

test('a PDF is found by name at once, and by text and page once it is read', async () => {
  const { index, storage } = app;
  await addPdf('Sets', 'Cover||An open\nset.|Another open set');
  expect(await index.search('set')).toMatchObject({
    names: { length: 1 },
    contents: [],
    waiting: 1,
  });

  await extractAll(index, barredPages(storage));
  expect(await index.search('open set')).toMatchObject({ contents: [{ count: 2 }], waiting: 0 });
  expect(await firstSnippet(index, 'an open')).toEqual({
    text: 'Cover [An open] set. Another open set',
    page: 2,
  });
});

test('its text outlives a rename, a restart and the loss of its shard', async () => {
  const { id } = await addPdf('Sets', 'compact');
  await extractAll(app.index, barredPages(app.storage));
  await app.library.rename(id, 'Spaces');
  const { index, storage } = await restartSearch(app);
  for (const path of storage.paths('index'))
    if (path.endsWith('.shard')) await storage.delete(path);
  expect(await foundIn(index, 'compact')).toEqual(['Spaces']);
  expect(index.waitingCount()).toBe(0);
});

test('a snippet that finds the extracted text gone has the file read again', async () => {
  const { index, storage } = app;
  await addPdf('Sets', '|compact');
  await extractAll(index, barredPages(storage));
  await storage.delete(storage.paths('index').find((path) => path.endsWith('.txt')));
  expect(await index.snippet((await index.search('compact')).contents[0])).toBeNull();
  await extractAll(index, barredPages(storage));
  expect(await firstSnippet(index, 'compact')).toEqual({ text: '[compact]', page: 1 });
});

test.each([
  ['a scan', 'opened', 'no text layer'],
  ['a protected file', 'locked', 'password'],
  ['a damaged file', 'unreadable', 'could not be read'],
])('%s is found by name only, and is tried once', async (_, opening, reason) => {
  const { id } = await addPdf('Scan', ' | ');
  const source = { ...barredPages(app.storage), open: jest.fn(async () => opening) };
  await extractAll(app.index, source);
  const { index } = await restartSearch(app);
  await extractAll(index, source);
  expect(source.open).toHaveBeenCalledTimes(1);
  expect(coverageNote(index.summary(id).coverage)).toContain(reason);
  expect((await index.search('scan')).names).toHaveLength(1);
});

test('reading stops after 2 MB of text', async () => {
  const { id } = await addPdf('Endless', '');
  const source = {
    open: async () => 'opened',
    nextPages: jest.fn(async () => ['word '.repeat(100_000)]),
  };
  await extractAll(app.index, source);
  expect(source.nextPages).toHaveBeenCalledTimes(5);
  expect(app.index.summary(id).coverage).toBe('start');
});

test('a stalled file times out, and goes behind the others', async () => {
  const { index, storage } = app;
  await addPdf('Stuck', 'a');
  await addPdf('Fine', 'longer');
  const stalled = index.extractNext({ open: never });
  await jest.advanceTimersByTimeAsync(60_000);
  expect(await stalled).toBe(false);

  await index.extractNext(barredPages(storage));
  expect(await index.search('longer')).toMatchObject({ contents: { length: 1 }, waiting: 1 });
});

test('a file that takes the app down is tried three times in all', async () => {
  const { id } = await addPdf('Killer', 'a');
  const open = jest.fn(never);
  for (let launches = 0; launches < 5; launches++) {
    void app.index.extractNext({ open });
    await jest.advanceTimersByTimeAsync(1);
    app = await launchSearch(app.storage.restart());
  }
  await app.index.ready;
  expect(open).toHaveBeenCalledTimes(3);
  expect(app.index.summary(id).coverage).toBe('unreadable');
});

test('a full disk puts extraction off until the next launch', async () => {
  await addPdf('Sets', 'compact');
  for (let launches = 0; launches < 4; launches++) {
    app.storage.failWhen(({ method, path }) => method === 'writeFile' && path.startsWith('index/'));
    await extractAll(app.index, barredPages(app.storage));
    app = await launchSearch(app.storage.restart());
  }
  await extractAll(app.index, barredPages(app.storage));
  expect(await foundIn(app.index, 'compact')).toEqual(['Sets']);
});

test('text that was being read during a restore is not given to the restored file', async () => {
  const { library, storage, index } = app;
  const old = await addPdf('Sets', 'before');
  const pages = barredPages(storage);
  const open = async (item) => {
    await pages.open(item);
    await library.replace([await stage(library, old, 'afters')], library.settings());
    return 'opened';
  };
  await index.extractNext({ ...pages, open });
  await extractAll(index, pages);
  expect([await foundIn(index, 'before'), await foundIn(index, 'afters')]).toEqual([[], ['Sets']]);
});
