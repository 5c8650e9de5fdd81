import { recentItems } from '@foxleaf/core/search/recent';

import { addFile, addNote } from '../../support/library';
import { firstSnippet, foundIn, launchSearch, namesOf } from '../../support/search';

jest.useFakeTimers();

let library, index;
beforeEach(async () => ({ library, index } = await launchSearch()));

test('finds content in any case, and shows it in its own', async () => {
  await addNote(library, 'Fruit', 'One ripe\n\nBanana   a day');
  await addNote(library, 'Trees', 'Oak');
  expect(await foundIn(index, ' BANANA ')).toEqual(['Fruit']);
  expect(await firstSnippet(index, 'BANANA')).toEqual({
    text: 'One ripe [Banana] a day',
    page: null,
  });
});

test.each([
  ['creme', 'Ça, c’est la crème brûlée', 'Ça, c’est la [crème] brûlée'],
  ['c++', 'C and C++ differ', 'C and [C++] differ'],
  ['a.b', 'axb or a.b', 'axb or [a.b]'],
  ['\\frac', 'so $\\frac12$', 'so $[\\frac]12$'],
  ['雪', '山上有雪。', '山上有[雪]。'],
  ['كتاب', 'هذا كِتَاب جديد', 'هذا [كِتَاب] جديد'],
  ['end', 'Straße\uffff ﬁn\xadal end', 'Straße\uffff ﬁnal [end]'],
])('%s is highlighted in %s', async (query, text, snippet) => {
  await addNote(library, 'Note', text);
  expect((await firstSnippet(index, query)).text).toBe(snippet);
});

test('tür finds a file whose name has a loose accent', async () => {
  await addFile(library, 'Tu\u0308r.md', 'Wood');
  const { names, contents } = await index.search('tür');
  expect([names.length, contents.length]).toEqual([1, 0]);
});

test('an import is searched in its own encoding', async () => {
  await addFile(
    library,
    'menu.txt',
    Buffer.from('Le thé est prêt. Un café\r\nà côté de la fenêtre', 'latin1'),
  );
  expect((await firstSnippet(index, 'cafe a')).text).toBe(
    'Le thé est prêt. Un [café à] côté de la fenêtre',
  );
});

test('ranks pinned first, then name hits, then by frequency', async () => {
  const pinned = await addNote(library, 'Pinned', 'fern');
  await addNote(library, 'Often', 'fern fern fern');
  await addNote(library, 'Fern care', 'fern');
  await addNote(library, 'Twice', 'fern fern');
  await addFile(library, 'fern.png', 'fern fern fern fern');
  await library.setPinned(pinned.id, true);

  const { names, contents } = await index.search('fern');
  expect(namesOf(names)).toEqual(['Fern care', 'fern']);
  expect(namesOf(contents)).toEqual(['Pinned', 'Fern care', 'Often', 'Twice']);
  expect(contents.map(({ count }) => count)).toEqual([1, 1, 3, 2]);
});

test('a filter narrows results and recent items alike', async () => {
  await addNote(library, 'elm note', '');
  for (const name of ['elm read.md', 'elm code.py', 'elm paper.pdf', 'elm song.mp3']) {
    jest.advanceTimersByTime(5);
    await addFile(library, name, 'x');
  }
  const expected = {
    notes: ['elm read', 'elm note'],
    code: ['elm code'],
    pdfs: ['elm paper'],
    other: ['elm song'],
  };
  for (const [filter, names] of Object.entries(expected)) {
    expect(namesOf((await index.search('elm', { filter })).names)).toEqual(names);
    expect(recentItems(library.items(), filter).map(({ name }) => name)).toEqual(names);
  }
});

test.each([
  ['words', 'many words '.repeat(9000), 'needle'],
  ['one long word', 'x'.repeat(500), 'needle'],
  ['emoji', '👍'.repeat(300), 'needle'],
  ['Chinese', '山上有雪'.repeat(99), '林'],
  ['a long query', 'many words '.repeat(20), 'needle '.repeat(30).trim()],
])('a snippet among %s keeps within 120 whole characters', async (_, filler, query) => {
  await addNote(library, 'Long', filler + query + filler);
  const { before, match, after } = await index.snippet((await index.search(query)).contents[0]);
  const shown = before + match + after;
  expect(query.startsWith(match.replace('…', ''))).toBe(true);
  expect(shown.length).toBeLessThanOrEqual(120);
  expect(shown.length).toBeGreaterThan(30);
  expect(shown.isWellFormed()).toBe(true);
});

test('the first 2 MB are searched, and the whole note is counted', async () => {
  const text = `early\n${'- **Rain** fell on the [hill](a b).\n'.repeat(62_000)}late`;
  const { id } = await addNote(library, 'Long', text);
  expect(await foundIn(index, 'early')).toEqual(['Long']);
  expect(await foundIn(index, 'late')).toEqual([]);
  expect(index.summary(id)).toMatchObject({ coverage: 'start', words: 62_000 * 5 + 2 });
});

test('a query of nothing but accents or spaces finds nothing', async () => {
  await addNote(library, 'Note', 'é e');
  expect(await index.search(' \u0301')).toMatchObject({ names: [], contents: [] });
});
