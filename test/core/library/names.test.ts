import * as fc from 'fast-check';

import {
  copyName,
  foldName,
  outgoingFileName,
  spellingProblem,
  splitFileName,
} from '@foxleaf/core/items/names';
import { resolveReference } from '@foxleaf/core/items/resolve';

import { addFile, addNote, fileNames, itemLike, launch, textOf } from '../../support/library';

jest.useFakeTimers();

const awkward = fc.constantFrom(...'/\\:*?"<>|. \n\0aZ林👍', ' (copy)', 'u\u0308');
const anyName = fc.oneof(
  fc.string({ unit: awkward, maxLength: 200, size: 'max' }),
  fc.string({ unit: awkward }),
  fc.string({ unit: 'binary', maxLength: 200, size: 'max' }),
);
const forAnyName = (check) => fc.assert(fc.property(anyName, check), { seed: 3, numRuns: 200 });

test('any file name is mended into allowed names that never clash', () =>
  forAnyName((fileName) => {
    const taken = new Set();
    for (let copies = 1; copies <= 4; copies++) {
      const name = copyName(splitFileName(fileName).name, (name) => taken.has(foldName(name)));
      expect(name).toMatch(/^[^/\\:*?"<>|\n\0\p{Cs}]{1,120}$/u);
      expect(spellingProblem(name)).toBeNull();
      expect(taken.add(foldName(name)).size).toBe(copies);
    }
  }));

test('any name leaves the app as one path segment of at most 255 bytes', () => {
  expect(outgoingFileName({ name: '林'.repeat(100), extension: 'md' })).toBe(
    `${'林'.repeat(84)}.md`,
  );
  expect(outgoingFileName({ name: '..', extension: '' })).toBe('Untitled');
  forAnyName((name) => {
    const fileName = outgoingFileName({ name, extension: name });
    expect(fileName).toMatch(/^[^/\\\0\p{Cs}]+$/u);
    expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
  });
});

test.each([
  ['elm', '“elm” already exists'],
  ['TU\u0308R', 'already exists'],
  [' ', 'Enter a name'],
  ['a/b', 'cannot contain'],
  ['x'.repeat(121), 'at most 120 characters'],
])('a bad name is refused with its reason, and every note survives (%#)', async (name, reason) => {
  const library = await launch();
  await addNote(library, 'Elm', 'elm');
  await addNote(library, 'Tür', 'door');
  const { id } = await addNote(library, 'Ash', 'ash');
  expect(library.nameProblem(id, name)).toContain(reason);
  await expect(library.rename(id, name)).rejects.toThrow(reason);
  expect(fileNames(library)).toEqual(['Ash.md', 'Tür.md', 'Elm.md']);
  expect(library.nameProblem(id, 'ASH')).toBeNull();
});

test('new notes are numbered, and two cannot take one name at once', async () => {
  const library = await launch();
  const notes = await Promise.all(['text', 'text'].map(library.createNote));
  expect(fileNames(library)).toEqual(['Untitled 2.txt', 'Untitled.txt']);
  await Promise.allSettled(notes.map(({ id }) => library.rename(id, 'Oak')));
  expect(fileNames(library)).toEqual(['Untitled 2.txt', 'Oak.txt']);
});

test('duplicates are unpinned, numbered copies', async () => {
  const library = await launch();
  const { id } = await addNote(library, 'Notes', 'same');
  await library.setPinned(id, true);
  const copy = await library.duplicate(id);
  await library.duplicate(copy.id);
  expect(fileNames(library)).toEqual(['Notes.md', 'Notes (copy 2).md', 'Notes (copy).md']);
  expect([copy.pinned, await textOf(library, copy.id)]).toEqual([false, 'same']);
});

test.each([
  ['README.MD', '# a', 'README', 'MD', 'text/markdown', true],
  ['.gitignore', 'dist', '.gitignore', '', 'picked/type', true],
  ['.eslintrc.json', '{}', '.eslintrc', 'json', 'application/json', true],
  ['Makefile', 'all:', 'Makefile', '', 'text/plain', true],
  ['site.v2.tar.gz', 'abc', 'site.v2', 'tar.gz', 'application/gzip', false],
  ['plain.pdf', '%PDF', 'plain', 'pdf', 'application/pdf', false],
  ['empty.xyz', '', 'empty', 'xyz', 'picked/type', true],
  ['core.xyz', 'a\0b', 'core', 'xyz', 'picked/type', false],
  ['wide.xyz', Buffer.from('\ufeffhi', 'utf16le'), 'wide', 'xyz', 'picked/type', true],
  ['Dr. Elm said', 'a', 'Dr. Elm said', '', 'picked/type', true],
  ['../a:b?.txt', 'a', '.._a_b_', 'txt', 'text/plain', true],
])('imports %s', async (fileName, content, name, extension, mimeType, isTextual) => {
  const item = await addFile(await launch(), fileName, content, 'picked/type');
  expect(item).toMatchObject({ kind: 'imported', name, extension, mimeType, isTextual });
  expect(item.storagePath).toMatch(new RegExp(`^library/1/${item.id}\\.[a-z.]+$`));
});

describe('references', () => {
  const items =
    'plot.pdf,plot.PNG,a b.md,other.tex,other.md,macros.md,macros.tex,C# 100%.md,v1.2.md'
      .split(',')
      .map((id) => itemLike({ id, ...splitFileName(id), isTextual: !id.startsWith('plot') }));

  test.each([
    ['img/plot.png', 'picture', 'plot.PNG'],
    ['img\\plot.png?raw=true', 'picture', 'plot.PNG'],
    ['plot', 'picture', 'plot.PNG'],
    ['./a%20b.md#x', 'any', 'a b.md'],
    ['other', 'any', 'other.md'],
    ['[[Other#part|label]]', 'any', 'other.md'],
    ['macros', 'text', 'macros.tex'],
    ['C# 100%', 'any', 'C# 100%.md'],
    ['v1.2', 'any', 'v1.2.md'],
    ['plot', 'text', undefined],
    ['https://example.com/plot.png', 'picture', undefined],
    ['#other', 'any', undefined],
  ])('%s as %s is %s', (reference, wanted, id) => {
    expect(resolveReference(items, reference, wanted)?.id).toBe(id);
  });
});
