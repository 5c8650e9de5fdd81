import { createLiveSearch } from '@foxleaf/core/search/liveSearch';
import { countWords } from '@foxleaf/core/text/words';

import { addFile, addNote, save } from '../../support/library';
import { foundIn, launchSearch, restartSearch } from '../../support/search';

jest.useFakeTimers();

let app;
beforeEach(async () => {
  jest.clearAllTimers();
  app = await launchSearch();
});

const readsUnder = ({ calls }, folder) =>
  calls.filter(({ method, path }) => method === 'read' && path.startsWith(folder)).length;

async function addMany(count, textOf) {
  const adding = Array.from({ length: count }, (_, n) =>
    addFile(app.library, `n${n}.md`, textOf(n)),
  );
  return Promise.all(adding);
}

test('a short note’s row follows a save by itself', async () => {
  const { id } = await addNote(app.library, 'Plan', '# Plan\n\nBuy **ripe** plums.');
  await jest.advanceTimersByTimeAsync(1000);
  expect(app.index.summary(id)).toMatchObject({ words: 4, excerpt: 'Buy ripe plums.' });
});

test('a long note is left alone while it is typed in, and is current on leaving', async () => {
  const { library, storage, index } = app;
  const text = 'Rain fell.\n'.repeat(95_000);
  const { id, storagePath } = await addNote(library, 'Long', text);
  await index.flush();
  createLiveSearch(index, () => {}).ask({ query: 'rain', filter: 'all' });
  await jest.advanceTimersByTimeAsync(1000);
  const reads = storage.count('read', storagePath);
  for (let words = 1; words <= 20; words++) {
    await save(library, id, text + 'more '.repeat(words));
    library.rememberPosition(id, words);
    await jest.advanceTimersByTimeAsync(5000);
  }
  expect(storage.count('read', storagePath)).toBe(reads);

  await index.flush();
  expect(index.summary(id).words).toBe(190_020);
});

test('a long LaTeX note has the count that the editor shows', async () => {
  const text = `\\title{Not counted}\n\\begin{document}\n${'\\emph{One} two % three\n\\begin{document}'.repeat(3000)}`;
  const { id } = await addNote(app.library, 'Paper', text, 'latex');
  await app.index.flush();
  expect(app.index.summary(id).words).toBe(countWords(text, 'latex'));
});

test('a launch reads one key for the top rows, and a search reads no item', async () => {
  await addMany(300, (n) => `Text number ${n}.`);
  const { library, storage, index } = await restartSearch(app);
  await index.ready;
  expect(storage.calls.filter(({ path }) => path.startsWith('index'))).toHaveLength(1);
  expect(index.summary(library.items()[0].id).excerpt).toMatch(/^Text number/);

  const itemReads = readsUnder(storage, 'library/');
  expect(await foundIn(index, 'number 299')).toEqual(['n299']);
  expect([readsUnder(storage, 'index/'), readsUnder(storage, 'library/')]).toEqual([1, itemReads]);
});

test('a row is right in the first frame, though the app died before the index followed', async () => {
  const { id } = await addNote(app.library, 'Plan', 'One');
  await app.index.flush();
  await save(app.library, id, 'One two');
  const { index } = await launchSearch(app.storage.restart());
  await index.ready;
  expect(index.summary(id)).toMatchObject({ words: 2, excerpt: 'One two' });
});

test('a rename while the item is being indexed is not lost', async () => {
  const { library, storage, index } = app;
  const { id, storagePath } = await addNote(library, 'Ash', 'Text');
  await index.flush();
  const release = storage.holdWhen(({ path }) => path === storagePath);
  await library.rename(id, 'Elm');
  await jest.advanceTimersByTimeAsync(0);
  await library.rename(id, 'Ash');
  release();
  await index.flush();
  expect((await index.search('ash')).names).toHaveLength(1);
});

test('past its memory the index reads from disk, and finds the same', async () => {
  await addMany(30, (n) => `${'filler '.repeat(15_000)}mark${n % 3}`);
  const { storage, index } = await restartSearch(app, 300_000);
  expect(await foundIn(index, 'mark1')).toHaveLength(10);
  const reads = readsUnder(storage, 'index/');
  expect(await foundIn(index, 'mark2')).toHaveLength(10);
  expect(readsUnder(storage, 'index/')).toBe(2 * reads);
});

test('a save rewrites at most one shard’s worth of other text', async () => {
  const [{ id }] = await addMany(40, () => 'filler '.repeat(15_000));
  const { library, storage, index } = await restartSearch(app);
  const before = new Set(storage.paths('index').map((path) => storage.bytesAt(path)));
  await save(library, id, 'Short now');
  await index.flush();
  const written = storage
    .paths('index')
    .map((path) => storage.bytesAt(path))
    .filter((bytes) => !before.has(bytes));
  expect(before.size).toBe(4);
  expect(written).toHaveLength(1);
  expect(written[0].length).toBeLessThanOrEqual(1.25 * 1024 * 1024);
});

test('a deleted note leaves no word in the index', async () => {
  const { library, storage, index } = app;
  await addNote(library, 'Kept', 'harmless');
  const { id } = await addNote(library, 'secret name', 'secret draft');
  await index.flush();
  await save(library, id, 'secret text');
  await index.flush();
  await library.delete(id);
  await jest.advanceTimersByTimeAsync(1);

  const stored = [
    storage.values.get('index'),
    ...storage.paths('index').map((path) => storage.textAt(path)),
  ].join();
  expect(stored).toContain('harmless');
  expect(stored).not.toContain('secret');
});

test('a lost index rebuilds itself with no search', async () => {
  const { id } = await addNote(app.library, 'Plan', 'Two words');
  const { storage } = await restartSearch(app);
  storage.values.set('index', '{"version":1,"entries":[{"itemId"');
  await storage.delete('index');

  const next = await launchSearch(storage.restart());
  await jest.runAllTimersAsync();
  expect(next.index.summary(id).words).toBe(2);
  expect(JSON.parse(next.storage.values.get('index')).entries).toMatchObject([
    { itemId: id, nameLower: 'plan', contentLower: { shard: 0 }, indexedAt: expect.any(Number) },
  ]);
  expect(next.storage.textAt('index/0.shard')).toMatch(/two words$/);
});

test('an index that cannot be written stops neither saving nor searching', async () => {
  const { library, storage, index } = app;
  storage.failWhen(({ path }) => path.startsWith('index'));
  const { id } = await addNote(library, 'Plan', 'plum');
  await index.flush();
  await save(library, id, 'pear');
  await jest.runAllTimersAsync();
  expect([await foundIn(index, 'plum'), await foundIn(index, 'pear')]).toEqual([[], ['Plan']]);
});

test('a slow search reports what it has, and how much is left', async () => {
  await addMany(30, () => 'filler '.repeat(15_000));
  const { storage, index } = await restartSearch(app);
  const release = storage.holdWhen(({ path }) => path.endsWith('.shard'));
  const onProgress = jest.fn();
  const searching = index.search('filler', { onProgress });
  await jest.advanceTimersByTimeAsync(100);
  release();
  await jest.advanceTimersByTimeAsync(100);

  const [{ contents, unsearched }] = onProgress.mock.calls[0];
  expect(contents.length).toBeGreaterThan(0);
  expect(unsearched).toBe(30 - contents.length);
  expect(unsearched).toBeGreaterThan(0);
  expect(await searching).toMatchObject({ unsearched: 0, contents: { length: 30 } });
});
