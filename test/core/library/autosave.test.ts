import { createDrafts } from '@foxleaf/core/saving/createDrafts';

import { addFile, addNote, launch, relaunch, textOf } from '../../support/library';

jest.useFakeTimers();

const wait = (milliseconds) => jest.advanceTimersByTimeAsync(milliseconds);

async function editing(add = (library) => addNote(library, 'Note', '')) {
  const library = await launch();
  const { storage } = library;
  const { id, storagePath } = await add(library);
  const drafts = createDrafts(library);
  const draft = await drafts.open(id);
  let { length } = draft.restart();
  let revision = 0;
  const type = (text) => {
    const spans = [[length, length, text]];
    return draft.apply({ revision: ++revision, spans, resultingLength: (length += text.length) });
  };
  const state = () => drafts.states()[id];
  const onDisk = () => storage.textAt(storagePath);
  const holdSaves = () => storage.holdWhen(({ to }) => to === storagePath);
  return { library, storage, id, storagePath, drafts, draft, type, state, onDisk, holdSaves };
}

test('saves after 800 ms without typing', async () => {
  const { type, state, onDisk } = await editing();
  expect(state()).toBe('idle');
  type('a');
  await wait(700);
  type('b');
  await wait(799);
  expect([state(), onDisk()]).toEqual(['dirty', '']);
  await wait(1);
  expect([state(), onDisk()]).toEqual(['saved', 'ab']);
});

test('saves every 5 s when typing never pauses', async () => {
  const { type, onDisk } = await editing();
  for (let typed = 1; typed <= 30; typed++) {
    type('x');
    await wait(500);
    expect(onDisk()).toHaveLength(typed - (typed % 10));
  }
});

test('leaving at once and reopening shows the text', async () => {
  const { type, draft, drafts, id, onDisk } = await editing();
  type('plum');
  const closing = draft.close();
  expect((await drafts.open(id)).restart()).toBe('plum');
  await closing;
  expect(onDisk()).toBe('plum');
});

test('typing during a slow save is written last, and only then shows as saved', async () => {
  const { type, drafts, state, onDisk, holdSaves } = await editing();
  const release = holdSaves();
  type('one');
  const backgrounded = drafts.saveAll();
  await wait(0);
  expect(state()).toBe('saving');
  type(' two');
  release();
  await backgrounded;
  expect([state(), onDisk()]).toEqual(['dirty', 'one']);
  await wait(800);
  expect([state(), onDisk()]).toEqual(['saved', 'one two']);
});

test('a failed save keeps the text after leaving, and is retried', async () => {
  const { storage, type, draft, drafts, id, state, onDisk } = await editing();
  const heal = storage.failWrites();
  type('kept');
  await draft.close();
  expect([state(), onDisk(), await drafts.save(id)]).toEqual(['error', '', false]);
  const again = await drafts.open(id);
  expect(again.restart()).toBe('kept');
  await again.close();
  heal();
  await wait(5000);
  expect([state(), onDisk()]).toEqual([undefined, 'kept']);
});

test('deleting a file from a full disk lets a failed save through', async () => {
  const { library, storage, type, state, onDisk } = await editing();
  const film = await addFile(library, 'film.mp4', new Uint8Array(9000));
  storage.leaveFree(2);
  type('more than fits');
  await wait(800);
  expect(state()).toBe('error');
  await library.delete(film.id);
  await wait(0);
  expect([state(), onDisk()]).toEqual(['saved', 'more than fits']);
});

describe.each([
  ['a missed change', { revision: 3, spans: [[0, 0, 'x']], resultingLength: 5 }],
  ['a wrong length', { revision: 2, spans: [[0, 0, 'x']], resultingLength: 9 }],
  ['a span past the end', { revision: 2, spans: [[7, 7, 'x']], resultingLength: 5 }],
])('after %s', (_, change) => {
  async function inGap() {
    const editor = await editing();
    editor.type('good');
    expect(editor.draft.apply(change)).toBe(false);
    return editor;
  }

  test('nothing is saved until the resync', async () => {
    const { type, draft, drafts, state, onDisk } = await inGap();
    expect(type('!')).toBe(false);
    await wait(9000);
    expect([await drafts.saveAll(), state(), onDisk()]).toEqual([false, 'dirty', '']);
    draft.resync('good day', 7);
    const spans = [
      [0, 1, 'G'],
      [5, 8, 'night'],
    ];
    expect(draft.apply({ revision: 8, spans, resultingLength: 10 })).toBe(true);
    await wait(800);
    expect([state(), onDisk()]).toEqual(['saved', 'Good night']);
  });

  test.each(['restart', 'close'])('a dead page keeps the last good text on %s', async (call) => {
    const { draft, onDisk } = await inGap();
    await wait(9000);
    await draft[call]();
    await wait(800);
    expect(onDisk()).toBe('good');
  });
});

test.each([
  ['a\r\nb', 'a\r\nbc'],
  ['a\rb', 'a\rbc'],
  ['a\r\n\r\nb\n', 'a\r\n\r\nb\r\nc'],
  ['a\n\nb\r\n', 'a\n\nb\nc'],
  [Uint8Array.of(0x74, 0x68, 0xe9), 'théc'],
])('an edit of the import %j is stored as %j', async (content, stored) => {
  const { library, id, type, draft, onDisk } = await editing((l) => addFile(l, 'a.txt', content));
  type('c');
  await draft.close();
  expect(onDisk()).toBe(stored);
  expect(await textOf(await relaunch(library), id)).toBe(stored.replace(/\r\n?/g, '\n'));
});

test('an import that is not edited keeps its bytes and its modified time', async () => {
  const bytes = [0x74, 0x68, 0xe9, 0x0d, 0x0a, 0x0a];
  const editor = await editing((library) => addFile(library, 'a.txt', Uint8Array.from(bytes)));
  const { library, storage, storagePath, id, draft, drafts } = editor;
  const before = library.item(id);
  draft.resync(draft.restart(), 0);
  await drafts.save(id);
  await draft.close();
  expect([...storage.bytesAt(storagePath)]).toEqual(bytes);
  expect(library.item(id)).toBe(before);
});

test('a note that cannot be read does not open as an empty one', async () => {
  const library = await launch();
  const { id } = await addNote(library, 'Ash', 'ash');
  library.storage.failWhen(({ method }) => method === 'read');
  await expect(createDrafts(library).open(id)).rejects.toThrow('read failed');
});

test.each([
  ['markdown', '\n# Plan: **spring** [trip](a.md) ##\nmore', 'Plan spring trip'],
  ['markdown', '> - [ ] call _the_ `snake_case` vet', 'call the snake_case vet'],
  ['markdown', '---\ndate: 1\ntitle: "Oaks"\n---\ntext', 'Oaks'],
  ['markdown', '---\ndate: 1\n---\n\nElms', 'Elms'],
  ['markdown', '# taken', 'taken 2'],
  ['markdown', '# \n***\n', 'Untitled'],
  ['text', '# 1 fan', '# 1 fan'],
  ['text', 'x'.repeat(9000), 'x'.repeat(120)],
  ['latex', '% draft\n\\section*{Sets \\& \\textbf{maps}}', 'Sets & maps'],
  ['latex', '\\documentclass{article}\n\\title{On \\LaTeX}\n\\begin{document}\nHi', 'On LaTeX'],
  ['latex', '\\documentclass{article}\n\\begin{document}\n\\maketitle\nHi', 'Hi'],
])('an untitled %s note takes its first line on leaving (%#)', async (kind, text, name) => {
  const { library, id, type, draft } = await editing((library) => library.createNote(kind));
  await addNote(library, 'Taken', '');
  type(text);
  await draft.close();
  expect((await relaunch(library)).item(id).name).toBe(name);
});

test('a title typed just before leaving outranks the first line', async () => {
  const { library, id, type, draft } = await editing((library) => library.createNote('text'));
  type('first line');
  await Promise.all([library.rename(id, 'Mine'), draft.close()]);
  expect(library.item(id).name).toBe('Mine');
});
