import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { LIMITS } from '@foxleaf/core/limits';

import { controlAppState } from '../support/doubles/appState';
import { findDocumentPage } from '../support/doubles/pages';
import { addFile, addNote, fileNames, launch } from '../support/library';
import { renderApp } from '../support/renderApp';

const pass = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

async function press(name) {
  const control = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(control));
}

async function appWith(add, options) {
  const library = await launch();
  const item = await add(library);
  await library.flush();
  const moveApp = controlAppState();
  const app = await renderApp({ storage: library.storage.restart(), ...options });
  return { ...app, moveApp, item, onDisk: () => app.storage.textAt(item.storagePath) };
}

const addAsh = (library) => addNote(library, 'Ash', 'bark');

async function editAsh(options) {
  const app = await appWith(async (library) => {
    await addNote(library, 'Elm', 'leaf');
    return addAsh(library);
  }, options);
  await press(/^Ash/);
  return { ...app, page: await findDocumentPage() };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the chip says Saved only once the text is on disk, 800 ms after typing', async () => {
  const { page, onDisk } = await editAsh();
  await page.type('!');
  await pass(790);
  expect(screen.getByText('Saving…')).toBeOnTheScreen();
  expect(onDisk()).toBe('bark');
  await pass(20);
  expect(screen.getByText('Saved')).toBeOnTheScreen();
  expect(onDisk()).toBe('bark!');
});

test('Ctrl+S and Back each save without waiting', async () => {
  const { page, onDisk } = await editAsh();
  await page.type('1');
  await page.tell('shortcut', 'save');
  expect(onDisk()).toBe('bark1');
  await page.type('2');
  await press('Back');
  expect(onDisk()).toBe('bark12');
});

test('backgrounding saves with no timer, also an edit that arrives after it', async () => {
  const { page, onDisk, moveApp } = await editAsh();
  await page.type('1');
  await moveApp('background');
  expect(onDisk()).toBe('bark1');
  await page.type('2');
  expect(onDisk()).toBe('bark12');
});

test('text typed while the background save still runs is saved after it', async () => {
  const { page, storage, onDisk, moveApp } = await editAsh();
  const release = storage.holdWhen(({ method }) => method === 'writeFile');
  await page.type('1');
  await moveApp('background');
  await moveApp('active');
  await page.type('2');
  release();
  await pass(10);
  expect(screen.getByText('Saving…')).toBeOnTheScreen();
  await pass(800);
  expect([page.text, onDisk()]).toEqual(['bark12', 'bark12']);
});

test('a failed save keeps the text through leaving, and the chip retries', async () => {
  const { page, storage, onDisk } = await editAsh();
  const mend = storage.failWrites();
  await page.type('!');
  await press('Back');
  await press(/^Ash.*(unsaved|not saved)/i);
  expect((await findDocumentPage()).text).toBe('bark!');
  expect(onDisk()).toBe('bark');

  mend();
  await press('Save failed – retry');
  expect(screen.getByText('Saved')).toBeOnTheScreen();
  expect(onDisk()).toBe('bark!');
});

test.each([
  ['in the middle', 'c'],
  ['at the end', ''],
])('an edit lost on the bridge %s is fetched from the page', async (_, after) => {
  const { page, onDisk } = await editAsh();
  await page.type('a');
  Object.assign(page, { text: `${page.text}b`, revision: page.revision + 1 });
  if (after) await page.type(after);
  await press('Back');
  expect(onDisk()).toBe(`barkab${after}`);
});

test('a page that the system kills comes back with the text, the cursor and the mode', async () => {
  const { page, onDisk } = await editAsh();
  await page.type('1');
  await page.tell('moved', 5);
  await page.tell('shortcut', 'toggleSplit');
  await page.kill();
  const reborn = await findDocumentPage();
  expect(reborn).not.toBe(page);
  expect(reborn.document).toMatchObject({ text: 'bark1', position: 5, layout: { mode: 'split' } });
  await reborn.type('2');
  await pass(810);
  expect(onDisk()).toBe('bark12');
});

test('a taken title is refused with the reason, and a good one is kept on leaving', async () => {
  const { storage } = await editAsh();
  const title = screen.getByLabelText('Title');
  fireEvent.changeText(title, 'elm');
  expect(screen.getByRole('alert')).toHaveTextContent(/already/);
  await act(async () => fireEvent(title, 'blur'));
  expect(title).toHaveDisplayValue('Ash');

  fireEvent.changeText(title, 'Rowan');
  await press('Back');
  expect(fileNames(await launch(storage.clone())).sort()).toEqual(['Elm.md', 'Rowan.md']);
});

test('a note that cannot be read is not shown as empty, and opens on a retry', async () => {
  const { storage, item } = await appWith(addAsh);
  const mend = storage.failWhen(({ path }) => path === item.storagePath);
  await press(/^Ash/);
  expect(await screen.findByText("Can't open this file")).toBeOnTheScreen();
  mend();
  await press('Try again');
  expect((await findDocumentPage()).text).toBe('bark');
});

test("Export as PDF prints the page's HTML under the note's name", async () => {
  const { device } = await editAsh({ pages: { printableHtml: (title) => `<h1>${title}</h1>` } });
  await press('More');
  await press('Export as PDF');
  await waitFor(() =>
    expect(device.exportPdf).toHaveBeenCalledWith(
      '<h1>Ash</h1>',
      expect.stringMatching(/\/Ash\.pdf$/),
    ),
  );
});

test('text past the limit gets the file card, which names the limit', async () => {
  await appWith((library) =>
    addFile(library, 'huge.log', new Uint8Array(LIMITS.editableBytes + 1).fill(97)),
  );
  await press(/^huge\.log/);
  expect(screen.getByText(/up to 20 MB/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open with…' })).toBeOnTheScreen();
});

test('leaving after a failed save names the unsaved note', async () => {
  const { page, storage } = await editAsh();
  storage.failWrites();
  await page.type('!');
  await press('Back');
  expect(await screen.findByRole('alert')).toHaveTextContent(/Couldn't save “Ash”/);
});

test('a failed retry says what to do', async () => {
  const { page, storage } = await editAsh();
  storage.failWrites();
  await page.type('!');
  await pass(810);
  await press('Save failed – retry');
  expect(await screen.findByRole('alert')).toHaveTextContent(/free up some space/);
});

test('Enter on an invalid title keeps the focus in the field', async () => {
  const { page } = await editAsh();
  const title = screen.getByLabelText('Title');
  fireEvent.changeText(title, 'Lecture 4: limits');
  await act(async () => fireEvent(title, 'submitEditing'));
  expect(title).toHaveProp('submitBehavior', 'submit');
  expect(page.calls).not.toContainEqual(['focus']);
});

test('a truncating label covers the title only while the field is blurred', async () => {
  await editAsh();
  const title = screen.getByLabelText('Title');
  const queryLabel = () => screen.queryByText('Rowan', { includeHiddenElements: true });
  fireEvent.changeText(title, 'Rowan');
  expect(queryLabel()).toHaveProp('numberOfLines', 1);
  fireEvent(title, 'focus');
  expect(queryLabel()).toBeNull();
});

test('the More menu uses a typed title that has not been blurred', async () => {
  await editAsh();
  fireEvent.changeText(screen.getByLabelText('Title'), 'Rowan');
  await press('More');
  await press('Rename');
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Rowan');
});

test('confirming Rename unchanged keeps a name that ends in its own extension', async () => {
  const { storage } = await appWith((library) => addFile(library, 'chart.js.js', 'draw()'));
  await press(/^chart/);
  await press('More');
  await press('Rename');
  await act(async () => fireEvent(screen.getByLabelText('Name'), 'submitEditing'));
  expect(fileNames(await launch(storage.clone()))).toEqual(['chart.js.js']);
});
