import fs from 'node:fs';
import path from 'node:path';

import { backUp, messageOf, restoreFrom, unzipped, wholeOf } from '../../support/backup';
import { addFile, addNote, fileNames, idOf, launch, save, textOf } from '../../support/library';
import { zipWith } from '../../support/zipTool';

const BOOK = zipWith({ mimetype: 'application/epub+zip', 'one.xhtml': '<p>Once</p>' });

let original;
let archive;
let files;
let library;

beforeAll(async () => {
  const source = await launch();
  await addFile(source, 'book.epub', BOOK);
  await source.setPinned((await addNote(source, 'Ash', 'ash grows fast')).id, true);
  await addNote(source, 'Blank', '', 'text');
  source.rememberPosition((await addFile(source, 'map.pdf', '%PDF-1.7')).id, 2);
  await source.changeSettings({ theme: 'dark', wpm: 250 });
  await source.flush();
  original = wholeOf(source);
  archive = (await backUp(source)).bytes;
  files = await unzipped(archive);
});

beforeEach(async () => {
  library = await launch();
  await addNote(library, 'Elm', 'elm');
  await library.flush();
});

afterEach(() => expect(library.storage.paths('scratch')).toEqual([]));

test('Replace brings back items, pins, dates, positions and settings', async () => {
  const outcome = await restoreFrom(library, archive, 'replace');
  expect(wholeOf(library)).toEqual(original);
  expect([outcome.added.length, outcome.skipped, outcome.renamed]).toEqual([4, 0, 0]);
});

test('Merge skips ids that exist, renames on a clash, and keeps the settings', async () => {
  await restoreFrom(library, archive, 'merge');
  await save(library, idOf(library, 'Ash'), 'newer');
  await library.delete(idOf(library, 'map'));
  await addFile(library, 'MAP.pdf', 'another');

  const outcome = await restoreFrom(library, archive, 'merge');
  expect(outcome).toMatchObject({ added: [{ name: 'map (copy)' }], skipped: 3, renamed: 1 });
  expect(await textOf(library, idOf(library, 'Ash'))).toBe('newer');
  expect(fileNames(library)).toContain('Elm.md');
  expect(library.settings().theme).toBe('system');
});

test('a backup made by version 1.0.0 restores whole', async () => {
  const fixture = fs.readFileSync(path.join(__dirname, '../../fixtures/backup-v1.zip'));
  await restoreFrom(library, fixture, 'replace');
  expect(wholeOf(library)).toMatchObject({
    settings: { theme: 'dark', fontSize: 18, wpm: 250 },
    items: [
      { name: 'Tür', kind: 'markdown', pinned: true, content: '# Door\n', lastPosition: 3 },
      { name: 'map', extension: 'pdf', isTextual: false, content: '%PDF\0\xff', lastPosition: 2 },
      { name: 'menu', kind: 'imported', isTextual: true, content: 'th\xe9\r\n' },
      { name: 'CON', kind: 'latex', content: '$x^2$' },
      { name: 'Blank', kind: 'text', content: '', createdAt: Date.UTC(2027, 0, 2) },
    ],
  });
});

function withManifest(change) {
  const manifest = JSON.parse(files['manifest.json']);
  const changed = JSON.stringify({ ...manifest, ...change(manifest.items) });
  return zipWith({ ...files, 'manifest.json': changed });
}

const flipped = (bytes, text) =>
  Buffer.from(bytes).fill(0, bytes.lastIndexOf(text), bytes.lastIndexOf(text) + 1);
const inFolder = (top) => Object.entries(files).map(([name, bytes]) => [`${top}/${name}`, bytes]);
const without = (gone) =>
  Object.fromEntries(Object.entries(files).filter(([name]) => name !== gone));

describe.each(['merge', 'replace'])('%s changes nothing', (mode) => {
  test.each([
    ['a text file', /^Not a valid backup:/, () => Buffer.from('Dear diary')],
    ['an empty file', /^Not a valid backup:/, () => Buffer.alloc(0)],
    ['an empty zip', /^Not a valid backup:/, () => zipWith({})],
    ['an EPUB', /^Not a valid backup:/, () => BOOK],
    ['a web app', /^Not a valid backup:/, () => zipWith({ 'manifest.json': '{"version": 3}' })],
    ['broken JSON', /^Not a valid backup:/, () => zipWith({ ...files, 'manifest.json': '{' })],
    ['a misshapen item', /^Not a valid backup:/, () => withManifest(() => ({ items: [{}] }))],
    [
      'one id twice',
      /^Not a valid backup:/,
      () => withManifest(([a, b]) => ({ items: [a, { ...b, id: a.id }] })),
    ],
    ['version 2', /newer version/, () => withManifest(() => ({ version: 2, items: 'new' }))],
    ['half a backup', /is cut off/, () => archive.subarray(0, archive.length >> 1)],
    [
      'a backup that stops after an EPUB',
      /is cut off/,
      () => archive.subarray(0, archive.indexOf(BOOK) + BOOK.length),
    ],
    ['a changed byte', /is damaged/, () => flipped(archive, 'grows')],
    ['a broken directory', /is damaged/, () => flipped(archive, 'PK\x01\x02')],
    ['a missing file', /^A file is missing.*“Ash”/, () => zipWith(without('notes/Ash.md'))],
    ['a shortened file', /was changed.*“Ash”/, () => zipWith({ ...files, 'notes/Ash.md': 'a' })],
    ['a password', /has a password/, () => zipWith(files, { flags: 1 })],
    ['LZMA', /can't unpack/, () => zipWith(files, { method: 14 })],
    [
      'two backups',
      /several backups/,
      () => zipWith(Object.fromEntries([...inFolder('a'), ...inFolder('b')])),
    ],
    ['5 GB', /^Too large/, () => withManifest(([a]) => ({ items: [{ ...a, sizeBytes: 5e9 }] }))],
  ])('for %s', async (_, message, make) => {
    const before = library.storage.clone();
    expect(await messageOf(restoreFrom(library, make(), mode))).toMatch(message);
    expect([library.storage.files, library.storage.values]).toEqual([before.files, before.values]);
    expect(fileNames(library)).toEqual(['Elm.md']);
  });

  test.each([1000, 4 * 2 ** 20 + 8000])('with %d bytes free', async (free) => {
    library.storage.leaveFree(free);
    expect(await messageOf(restoreFrom(library, archive, mode))).toMatch(
      /^Not enough space: This needs 4 MB/,
    );
    expect([library.storage.count('append'), fileNames(library)]).toEqual([0, ['Elm.md']]);
  });

  test('when cancelled', async () => {
    const control = new AbortController();
    const onProgress = ({ percent }) => percent > 50 && control.abort();
    expect(
      await restoreFrom(library, archive, mode, { signal: control.signal, onProgress }),
    ).toBeNull();
    expect(fileNames(library)).toEqual(['Elm.md']);
  });
});

test('Merge reports damage even in an item that it would skip', async () => {
  await restoreFrom(library, archive, 'merge');
  expect(await messageOf(restoreFrom(library, flipped(archive, 'grows'), 'merge'))).toMatch(
    /is damaged/,
  );
});

test('an entry that understates its size is stopped before any of it is written', async () => {
  const statedSize = (name) => files[name].length;
  const swollen = zipWith({ ...files, 'notes/Ash.md': Buffer.alloc(2 ** 24) }, { statedSize });
  expect(await messageOf(restoreFrom(library, swollen, 'merge'))).toMatch(/is damaged/);
  expect(library.storage.count('append')).toBe(0);
});

test('no id, name or path from an archive becomes a path', async () => {
  const manifest = JSON.parse(files['manifest.json']);
  const up = '../../outside';
  manifest.items = [{ ...manifest.items[0], id: up, name: up, extension: up, storagePath: up }];
  const zip = zipWith({ 'manifest.json': JSON.stringify(manifest), [up]: files['notes/Ash.md'] });
  await restoreFrom(library, zip, 'merge');
  expect(await textOf(library, up)).toBe('ash grows fast');
  expect(JSON.stringify(library.storage.calls)).not.toContain('outside');
});

test('whichever byte is changed, the backup restores whole or says why not', async () => {
  for (let at = 0; at < archive.length; at += 3) {
    const changed = Buffer.from(archive).fill(archive[at] ^ 0x55, at, at + 1);
    const message = await messageOf(restoreFrom(library, changed, 'replace'));
    if (message === 'It succeeded') expect(wholeOf(library)).toEqual(original);
    else expect(message).not.toMatch(/^Unexplained/);
  }
});
