import { LIMITS } from '@foxleaf/core/limits';
import { createDrafts } from '@foxleaf/core/saving/createDrafts';
import { CHUNK_BYTES } from '@foxleaf/core/zip/chunks';

import {
  backUp,
  messageOf,
  pickedFolder,
  restoreFrom,
  unzipped,
  wholeOf,
} from '../../support/backup';
import { addFile, addNote, idOf, launch } from '../../support/library';

const FILM = Buffer.alloc(5 * CHUNK_BYTES + 7, 'frame after frame ');

let library;
let storage;
let folder;

beforeEach(async () => {
  library = await launch();
  ({ storage } = library);
  folder = pickedFolder(storage);
  await addNote(library, 'Ash', 'ash');
  await addFile(library, 'film.mp4', FILM);
});

afterEach(async () => {
  jest.restoreAllMocks();
  expect(storage.paths('scratch')).toEqual([]);
  await library.flush();
});

async function typeIntoAsh() {
  const drafts = createDrafts(library);
  const draft = await drafts.open(idOf(library, 'Ash'));
  draft.apply({ revision: 1, spans: [[3, 3, ' tree']], resultingLength: 8 });
  return drafts;
}

test('the zip holds the manifest, and the files under their own names', async () => {
  const { bytes, size, itemCount, createdAt, fileName } = await backUp(library);
  const { 'manifest.json': manifest, ...files } = await unzipped(bytes);
  const [film, ash] = library.items();
  expect(JSON.parse(manifest)).toStrictEqual({
    format: 'notes-backup',
    version: 1,
    createdAt,
    appVersion: '1.0.0',
    items: [
      { ...film, storagePath: 'files/film.mp4' },
      { ...ash, storagePath: 'notes/Ash.md' },
    ],
    settings: { theme: 'system', fontSize: 16, wpm: 200 },
  });
  expect(Object.keys(files)).toEqual(['files/film.mp4', 'notes/Ash.md']);
  expect(files['files/film.mp4'].equals(FILM)).toBe(true);
  expect([size, itemCount]).toEqual([bytes.length, 2]);
  expect(fileName).toMatch(/^foxleaf-backup-\d{4}-\d\d-\d\d-\d{6}\.zip$/);
});

test('names are safe and unique on Windows and macOS, and return as they were', async () => {
  const long = '林'.repeat(110);
  const notes = [
    'CON',
    'aux.old',
    '._draft',
    'Straße',
    'STRASSE',
    `${long}一`,
    `${long}二`,
    'a\ud800',
  ];
  for (const name of notes) await addNote(library, name, name);
  for (const name of ['..', 'to be continued...', '.DS_Store', 'nul', 'manifest.json', '.env']) {
    await addFile(library, name, name);
  }
  const { bytes } = await backUp(library);
  expect(Object.keys(await unzipped(bytes)).slice(1, -2)).toEqual([
    'files/.env',
    'files/manifest.json',
    'files/_nul',
    'files/_.DS_Store',
    'files/to be continued.._',
    'files/_._',
    'notes/a\ufffd.md',
    `notes/${'林'.repeat(79)}.md`,
    `notes/${'林'.repeat(79)} (2).md`,
    'notes/STRASSE.md',
    'notes/Straße (2).md',
    'notes/_._draft.md',
    'notes/_aux.old.md',
    'notes/_CON.md',
  ]);
  const before = wholeOf(library);
  await restoreFrom(library, bytes, 'replace');
  expect(wholeOf(library)).toEqual(before);
});

test('no read or write moves much more than a chunk, in either direction', async () => {
  const { bytes } = await backUp(library);
  const [read, append] = [jest.spyOn(storage, 'read'), jest.spyOn(storage, 'append')];
  await backUp(library, { folder: { ...folder, receive: async () => ({ size: bytes.length }) } });
  await restoreFrom(library, bytes, 'replace');
  const lengths = [...read.mock.calls, ...append.mock.calls]
    .filter(([path]) => !path.endsWith('items.json'))
    .map(([, { length }]) => length);
  expect(lengths.length).toBeGreaterThan(20);
  expect(Math.max(...lengths)).toBeLessThan(2 * CHUNK_BYTES);
});

test('a second backup in the same second leaves the first alone', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(new Date(2027, 0, 2, 9, 5, 7).getTime());
  await backUp(library, { folder });
  await backUp(library, { folder });
  expect(await folder.fileNames()).toEqual([
    'foxleaf-backup-2027-01-02-090507.zip',
    'foxleaf-backup-2027-01-02-090507 2.zip',
  ]);
});

test('unsaved text is saved first, and named if that fails', async () => {
  const drafts = await typeIntoAsh();
  const mend = storage.failWrites();
  expect(await messageOf(backUp(library, { drafts }))).toMatch(
    /^Some text is not saved yet.*“Ash”/,
  );
  mend();
  const files = await unzipped((await backUp(library, { drafts })).bytes);
  expect(files['notes/Ash.md'].toString()).toBe('ash tree');
});

test.each([
  ['is missing', (film) => storage.files.delete(film)],
  [
    'fails midway',
    (film) => storage.failWhen(({ path }) => path === film && storage.count('read', path) > 2),
  ],
])('an item whose file %s is named, and the rest restores', async (_, damage) => {
  damage(library.item(idOf(library, 'film')).storagePath);
  const { bytes, itemCount, unreadable } = await backUp(library);
  expect([itemCount, unreadable.map(({ name }) => name)]).toEqual([1, ['film']]);
  await restoreFrom(library, bytes, 'replace');
  expect(wholeOf(library).items).toMatchObject([{ name: 'Ash', content: 'ash' }]);
});

test.each([
  ['The folder kept only part', () => (folder = pickedFolder(storage, (all) => all.slice(0, -1)))],
  [
    "Couldn't write to that folder",
    () => (folder.receive = () => Promise.reject(new Error('EIO'))),
  ],
  ['Nothing could be read', () => storage.failWhen(({ method }) => method === 'read')],
  [
    "The backup didn't pass its check",
    () => {
      const { append } = storage;
      storage.append = (path, bytes) => append(path, bytes.fill(0, 5000, 5001));
    },
  ],
])('“%s” leaves nothing in the folder', async (message, sabotage) => {
  sabotage();
  expect(await messageOf(backUp(library, { folder }))).toContain(message);
  expect(folder.files.size).toBe(0);
});

test.each([
  [/^Not enough space: This needs 5\.3 MB .* Free up 4\.3 MB/, () => storage.leaveFree(2 ** 20)],
  [
    /^Too large for one backup: .* under 4 GB, and this one needs 6 GB/,
    () => jest.spyOn(storage, 'stat').mockResolvedValue({ size: LIMITS.backupBytes * 0.75 }),
  ],
])('%s is said before anything is written', async (message, sabotage) => {
  sabotage();
  expect(await messageOf(backUp(library))).toMatch(message);
  expect(storage.count('append')).toBe(0);
});

test.each(['preparing', 'packing', 'checking', 'delivering'])(
  'Cancel while %s leaves nothing behind',
  async (when) => {
    const control = new AbortController();
    const onProgress = ({ stage }) => stage === when && control.abort();
    expect(await backUp(library, { folder, signal: control.signal, onProgress })).toBeNull();
    expect(folder.files.size).toBe(0);
  },
);

test('progress only rises, and in many steps', async () => {
  const percents = [];
  await backUp(library, { onProgress: ({ percent }) => percents.push(percent) });
  expect(percents).toEqual([...percents].sort((a, b) => a - b));
  expect(new Set(percents).size).toBeGreaterThan(10);
});
