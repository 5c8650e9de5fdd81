import fc from 'fast-check';

import { shownNameOf } from '@foxleaf/core/items/item';
import { fold } from '@foxleaf/core/text/fold';

import { addFile, save, stage, textOf } from '../../support/library';
import { barredPages, extractAll, launchSearch } from '../../support/search';

jest.useFakeTimers();

const WORDS = ['Fern', 'fern', 'crème', 'CREME', 'oak', '山雪', 'a.b', 'ﬁr', '\n', '  '];
const QUERIES = ['fern', 'e', 'creme oak', '雪', 'a.b', 'fir'];

const words = fc.array(fc.constantFrom(...WORDS), { maxLength: 8 }).map((list) => list.join(' '));
const pickFrom = (list, n) => list[n % list.length];
const indexPaths = ({ path }) => path.startsWith('index');

/** Each takes the running app, one of its items, a text and a number. */
const ACTIONS = {
  create: async ({ library }, _, text) =>
    save(library, (await library.createNote('markdown')).id, text),
  import: ({ library }, _, text, n) =>
    addFile(library, `oak.${pickFrom(['md', 'py', 'pdf', 'pdf', 'png'], n)}`, text),
  save: ({ library }, item, text) => item?.isTextual && save(library, item.id, text),
  rename: ({ library }, item, _, n) => {
    const name = `${pickFrom(QUERIES, n)} ${n}`;
    return item && !library.nameProblem(item.id, name) && library.rename(item.id, name);
  },
  duplicate: ({ library }, item) => item && library.duplicate(item.id),
  pin: ({ library }, item) => item && library.setPinned(item.id, !item.pinned),
  delete: ({ library }, item) => item && library.delete(item.id),
  merge: async ({ library }, _, text, n) =>
    library.merge([await stage(library, { name: `m${n}` }, text)]),
  // The same id, date and size, with other content.
  replace: async ({ library }, item, text) =>
    item &&
    library.replace(
      [
        await stage(
          library,
          item,
          Buffer.alloc(item.sizeBytes, `e${fold(text).replace(/山雪/g, '')}`),
        ),
      ],
      library.settings(),
    ),
  extract: ({ index, storage }) => index.extractNext(barredPages(storage)),
  flush: ({ index }) => index.flush(),
  wait: (_, __, ___, n) => jest.advanceTimersByTimeAsync(n * 200),
  search: (app, _, __, n) => expectAgreement(app, pickFrom(QUERIES, n)),
  kill: (app, _, __, n) => kill(app, n),
  damageFile: ({ storage }, _, __, n) => {
    const path = pickFrom(storage.paths('index'), n);
    const harm = [
      (bytes) => bytes.slice(0, n >> 2),
      (bytes) => bytes.map((byte, at) => byte ^ (at === n % bytes.length)),
    ];
    return (
      path &&
      (n % 3 === 2 ? storage.delete(path) : storage.put(path, harm[n % 3](storage.bytesAt(path))))
    );
  },
  damageKey: (app, _, __, n) => {
    const { values } = app.storage;
    values.set('index', n % 2 ? (app.olderKey ?? '') : (values.get('index') ?? '').slice(0, n * 9));
    return kill(app, n);
  },
  rememberKey: (app) => (app.olderKey = app.storage.values.get('index')),
  // The library changes while the index is part-way through some work.
  overlap: async (app, item, text, n) => {
    let calls = 0;
    const release = app.storage.holdWhen((call) => indexPaths(call) && calls++ >= n % 5);
    const work = ACTIONS[pickFrom(['flush', 'extract', 'glance'], n)](app);
    await jest.advanceTimersByTimeAsync(0);
    await ACTIONS[pickFrom(['save', 'delete', 'rename', 'replace'], n)](app, item, text, n);
    release();
    await work;
  },
  glance: ({ index }) => index.search('e'),
  tornWrite: async (app, _, __, n) => {
    let calls = 0;
    app.storage.failWhen((call) => indexPaths(call) && calls++ >= n % 6);
    await app.index.flush();
    await kill(app, n);
  },
};

async function kill(app, n) {
  jest.clearAllTimers();
  Object.assign(app, await launchSearch(app.storage.restart(), n % 4 === 0 ? 0 : undefined));
}

async function plainText({ library, storage }, item) {
  if (item.isTextual) return textOf(library, item.id);
  return item.extension === 'pdf' ? storage.textAt(item.storagePath) : '';
}

async function expectAgreement(app, query) {
  const expected = { names: [], contents: [] };
  for (const item of app.library.items()) {
    if (fold(shownNameOf(item)).includes(query)) expected.names.push(item.id);
    const count = fold(await plainText(app, item)).split(query).length - 1;
    if (count > 0) expected.contents.push(`${item.id} ${count}`);
  }
  // A search is what notices a damaged file, and it may queue a PDF again.
  await extractAll(app.index, barredPages(app.storage));
  const { names, contents, unsearched, waiting } = await app.index.search(query);
  expect(names.map(({ item }) => item.id).sort()).toEqual(expected.names.sort());
  expect(contents.map(({ item, count }) => `${item.id} ${count}`).sort()).toEqual(
    expected.contents.sort(),
  );
  expect(unsearched + waiting).toBe(0);
}

test('after any actions, crashes and damage, search agrees with a plain scan', async () => {
  const step = fc.tuple(
    fc.constantFrom('create', 'import', 'save', 'flush', ...Object.keys(ACTIONS)),
    fc.nat(99),
    words,
    fc.nat(99),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 40, size: 'max' }), async (steps) => {
      jest.clearAllTimers();
      const app = await launchSearch();
      for (const [action, pick, text, n] of steps) {
        await ACTIONS[action](app, pickFrom(app.library.items(), pick), text, n);
      }
      for (const query of QUERIES) await expectAgreement(app, query);
    }),
    { seed: 11, numRuns: 150 },
  );
});
