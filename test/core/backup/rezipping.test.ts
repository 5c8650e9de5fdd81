import { createMultibyteEncoder } from '@exodus/bytes/multi-byte.js';

import { openZip } from '@foxleaf/core/zip/openZip';
import { bytesSource } from '@foxleaf/core/zip/source';

import { backUp, messageOf, restoreFrom, unzipped, wholeOf } from '../../support/backup';
import { addFile, addNote, launch } from '../../support/library';
import { zipWith } from '../../support/zipTool';

const UTF8_FLAG = 0x800;

async function unzippedBackupOf(names) {
  const library = await launch();
  for (const [index, name] of names.entries()) await addNote(library, name, `note ${index}`);
  await addNote(library, 'Blank', '');
  await addFile(library, 'manifest.json', '{"name": "A web app"}');
  await addFile(library, 'count.csv', Array.from({ length: 60_000 }, (_, n) => n).join());
  await library.flush();
  return { library, files: await unzipped((await backUp(library)).bytes) };
}

async function expectToRestore(names, rezip) {
  const { library, files } = await unzippedBackupOf(names);
  const before = wholeOf(library);
  await restoreFrom(library, rezip(files), 'replace');
  expect(library.items()[0].storagePath).toMatch(/^library\/2\//);
  expect(wholeOf(library)).toEqual(before);
}

const renamed = (files, rename) =>
  Object.fromEntries(Object.entries(files).map(([name, bytes]) => [rename(name), bytes]));

function asFinder(files) {
  const own = renamed({ '': '', '.DS_Store': 'Bud1', ...files }, (name) => `Sauvegardé/${name}`);
  const twins = Object.keys(own).map((name) => [
    `__MACOSX/${name.replace(/[^/]+$/, '._$&')}`,
    'Mac OS X',
  ]);
  const spell = (name) => name.normalize('NFD');
  return zipWith({ ...Object.fromEntries(twins), ...own }, { descriptors: true, spell });
}

const asQuestionMarks = (name) => name.replace(/[^ -~]/g, '?');

test.each([
  ['as Finder does', asFinder],
  [
    'with the UTF-8 flag and a comment',
    (files) => zipWith(files, { flags: UTF8_FLAG, comment: 'Kept' }),
  ],
  ['with ZIP64 records', (files) => zipWith(files, { zip64: true })],
  [
    'uncompressed, two folders deep',
    (files) => zipWith(files, { method: 0, spell: (name) => `a/b/${name}` }),
  ],
  [
    'with backslashes',
    (files) => zipWith(files, { spell: (name) => `top/${name}`.replaceAll('/', '\\') }),
  ],
  ['with ./ before each name', (files) => zipWith(files, { spell: (name) => `./${name}` })],
  [
    'with the true names in an extra field',
    (files) => zipWith(files, { unicodeField: true, spell: asQuestionMarks }),
  ],
  [
    'with a byte-order mark in the manifest',
    (files) => zipWith({ ...files, 'manifest.json': `\ufeff${files['manifest.json']}` }),
  ],
])('a backup that was zipped again %s restores', (_, rezip) =>
  expectToRestore(['Tür', 'Tör', '일기', 'Fox 🦊'], rezip),
);

// The second byte of 表 and of ソ is a backslash in Shift JIS.
test.each([
  ['shift_jis', ['表紙', 'ソフ']],
  ['gbk', ['日记', '笔记']],
  ['euc-kr', ['일기', '메모']],
])('so does one with names in the %s code page of Windows', (label, names) => {
  const spell = (name) => createMultibyteEncoder(label)(`${names[0]}/${name}`);
  return expectToRestore(names, (files) => zipWith(files, { spell }));
});

const inCp850 = (name) => Buffer.from(name.replace(/ü/g, '\x81').replace(/ö/g, '\x94'), 'latin1');

test('so does one with names in a DOS code page', () =>
  expectToRestore(['Tür', 'Föhn'], (files) =>
    zipWith(files, { spell: (name) => inCp850(`Bücher/${name}`) }),
  ));

test('two files that such a zip does not tell apart are named, and never swapped', async () => {
  const { library, files } = await unzippedBackupOf(['Tür', 'Tör']);
  const restoring = restoreFrom(library, zipWith(files, { spell: inCp850 }), 'replace');
  expect(await messageOf(restoring)).toMatch(/can't be told apart.*“Tör”, “Tür”/);
});

test('an entry is read into memory only up to the size that the caller allows', async () => {
  const zip = await openZip(bytesSource(zipWith({ 'a.xml': 'a'.repeat(2 ** 19) })));
  expect(Buffer.from(await zip.bytesOf(zip.entries[0], 2 ** 19)).toString()).toBe(
    'a'.repeat(2 ** 19),
  );
  await expect(zip.bytesOf(zip.entries[0], 2 ** 19 - 1)).rejects.toMatchObject({
    fault: 'too-large',
  });
});
