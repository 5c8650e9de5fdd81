import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { fileNames, idOf, launch, textOf } from '../support/library';
import { renderApp } from '../support/renderApp';
import { card, cardNames, chooseAction, note, press, renderLibrary } from '../support/screenSteps';

const TREES = [note('Ash'), note('Elm', { hoursAgo: 24 }), note('Oak', { hoursAgo: 24 * 400 })];

const headings = () => screen.getAllByRole('heading').map(({ props }) => props.children);
const stored = (storage) => launch(storage.clone());

beforeEach(() => jest.useFakeTimers({ now: new Date(2030, 5, 15, 14, 8) }));

describe('the list', () => {
  test('an empty library shows the fox, and a cancelled import changes nothing', async () => {
    const { device } = await renderApp();
    expect(screen.getByRole('img', { name: 'A welcoming fox' })).toBeOnTheScreen();
    await press('Import a file');
    expect(device.pickers.files).toHaveBeenCalledWith('any');
    expect(screen.getByRole('button', { name: 'Create your first note' })).toBeOnTheScreen();
  });

  test('is grouped by day, under the pins with the latest on top', async () => {
    await renderLibrary(TREES);
    expect(headings()).toEqual(['Library', 'Today', 'Yesterday', '11 May 2029']);
    await waitFor(() => expect(card('Ash')).toHaveAccessibleName('Ash, Markdown · 3 words, 14:08'));
    expect(screen.getByText('All about Ash')).toBeOnTheScreen();

    await chooseAction('Elm', 'Pin');
    jest.setSystemTime(Date.now() + 1000);
    await chooseAction('Oak', 'Pin');
    expect(cardNames()).toEqual(['Oak', 'Elm', 'Ash']);
    expect(headings()).toEqual(['Library', 'Pinned', 'Today']);

    await chooseAction('Oak', 'Unpin');
    expect(cardNames()).toEqual(['Elm', 'Ash', 'Oak']);

    jest.setSystemTime(new Date(2030, 5, 15, 23, 59, 30));
    await act(() => jest.advanceTimersByTimeAsync(120_000));
    expect(headings()).toEqual(['Library', 'Pinned', 'Yesterday', '11 May 2029']);
  });

  test('shows counts and excerpts after a restart without reading a note', async () => {
    const first = await renderLibrary(TREES);
    await act(() => jest.advanceTimersByTimeAsync(30_000));
    first.unmount();
    const { storage } = await renderApp({ storage: first.storage.restart() });
    expect(card('Oak')).toHaveTextContent(/All about Oak.*3 words/);
    expect(storage.calls.filter(({ path }) => path.endsWith('.md'))).toEqual([]);
  });

  test('scrolls to its top for a new note', async () => {
    await renderLibrary(TREES);
    const scrollToOffset = jest.spyOn(FlatList.prototype, 'scrollToOffset');
    await press('Add');
    await press('New Text');
    expect(scrollToOffset).toHaveBeenCalledWith({ offset: 0, animated: false });
  });

  test('is narrowed by a chip, and says when nothing is left', async () => {
    await renderLibrary([note('Ash'), { fileName: 'run.py', content: 'pass', hoursAgo: 1 }]);
    await press('Code', 'radio');
    expect(cardNames()).toEqual(['run.py']);
    await press('PDFs', 'radio');
    expect(screen.getByText('No PDFs yet')).toBeOnTheScreen();
    await press('Show everything');
    expect(cardNames()).toEqual(['Ash', 'run.py']);
  });
});

describe('item actions', () => {
  test('a name that is taken or illegal is refused with the reason', async () => {
    const { storage } = await renderLibrary(TREES);
    await chooseAction('Ash', 'Rename');
    const field = screen.getByLabelText('Name');
    fireEvent.changeText(field, 'elm');
    await press('Rename');
    expect(screen.getByRole('alert')).toHaveTextContent(/already exists/);
    fireEvent.changeText(field, 'a/b');
    expect(screen.getByRole('alert')).toHaveTextContent(/cannot contain/);

    fireEvent.changeText(field, 'Birch');
    await press('Rename');
    expect(cardNames()).toEqual(['Birch', 'Elm', 'Oak']);
    expect(fileNames(await stored(storage))).toEqual(['Birch.md', 'Elm.md', 'Oak.md']);
  });

  test.each([
    ['stack', 'stack.yml'],
    ['stack.YML', 'stack.yml'],
    ['stack.v2', 'stack.v2.yml'],
  ])('an import renamed to %s is listed as %s', async (typedName, expectedName) => {
    await renderLibrary([{ fileName: 'compose.yml', content: 'a: 1' }]);
    await chooseAction('compose.yml', 'Rename');
    fireEvent.changeText(screen.getByLabelText('Name'), typedName);
    await press('Rename');
    expect(cardNames()).toEqual([expectedName]);
  });

  test('the position of the tap that closes a dialog is blocked for 300 ms', async () => {
    await renderLibrary(TREES);
    await chooseAction('Ash', 'Delete');
    const cancelButton = screen.getByRole('button', { name: 'Cancel' });
    const touch = { nativeEvent: { pageX: 100, pageY: 400 } };
    fireEvent(cancelButton, 'startShouldSetResponderCapture', touch);
    fireEvent.press(cancelButton);
    expect(screen.getByTestId('double-tap-guard')).toHaveStyle({ left: 78, top: 378, width: 44 });
    await act(() => jest.advanceTimersByTimeAsync(300));
    expect(screen.queryByTestId('double-tap-guard')).toBeNull();
  });

  test('a duplicate is unpinned and has the same text', async () => {
    const { storage } = await renderLibrary([note('Notes', { pinned: true })]);
    await chooseAction('Notes', 'Duplicate');
    expect(card('Notes (copy)')).not.toHaveAccessibleName(/pinned/);
    const library = await stored(storage);
    expect(await textOf(library, idOf(library, 'Notes (copy)'))).toBe('All about Notes');
  });

  test('deleting asks first', async () => {
    const { storage } = await renderLibrary(TREES);
    await chooseAction('Elm', 'Delete');
    await press('Cancel');
    expect(cardNames()).toContain('Elm');
    await chooseAction('Elm', 'Delete');
    await press('Delete');
    expect(cardNames()).toEqual(['Ash', 'Oak']);
    expect(fileNames(await stored(storage))).toEqual(['Ash.md', 'Oak.md']);
  });

  test('another app gets a copy under a name of at most 255 bytes', async () => {
    const name = '林'.repeat(100);
    const { device, storage } = await renderLibrary([note(name, { content: 'woods' })]);
    await chooseAction(name, 'Share');
    const [path, mimeType] = device.handOff.share.mock.calls[0];
    const fileName = path.split('/').at(-1);
    expect(fileName).toMatch(/^林+\.md$/);
    expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
    expect([storage.textAt(path), mimeType]).toEqual(['woods', 'text/markdown']);
  });

  test('a hand-off says why it failed, and leaves no copies behind', async () => {
    const { device, storage } = await renderLibrary([note('Ash')]);
    device.handOff.openWith.mockResolvedValue('no-app');
    await chooseAction('Ash', 'Open with…');
    expect(screen.getByRole('alert')).toHaveTextContent('No app found to open this file');

    storage.capacity = 1;
    await chooseAction('Ash', 'Share');
    expect(screen.getByRole('alert')).toHaveTextContent('Not enough space');
    expect(device.handOff.share).not.toHaveBeenCalled();
    expect(storage.paths().filter((path) => path.endsWith('/Ash.md'))).toEqual([]);
  });

  test('Details says when search knows a file by name only', async () => {
    await renderLibrary([{ fileName: 'song.mp3', content: new Uint8Array(2048) }]);
    await chooseAction('song.mp3', 'Details');
    expect(screen.getByText('2 KB')).toBeOnTheScreen();
    expect(await screen.findByText(/by name only/)).toBeOnTheScreen();
  });
});

describe('settings', () => {
  test('apply at once and are kept', async () => {
    const { storage } = await renderApp();
    await press('Settings', 'tab');
    await press('Dark', 'radio');
    await press('Increase font size');
    expect(screen.getByText('The quick brown fox')).toHaveStyle({ fontSize: 17, color: '#F6EEE6' });

    await press('Reading speed: 200 wpm');
    fireEvent.changeText(screen.getByLabelText('From 50 to 1000'), '7');
    await press('Set');
    expect(screen.getByRole('alert')).toHaveTextContent('Enter a whole number from 50 to 1000');
    fireEvent.changeText(screen.getByLabelText('From 50 to 1000'), '50');
    await press('Set');
    expect(screen.getByRole('button', { name: 'Decrease reading speed' })).toBeDisabled();
    expect((await stored(storage)).settings()).toEqual({ theme: 'dark', fontSize: 17, wpm: 50 });
  });

  test('go back, with a message, when they cannot be stored', async () => {
    const { storage } = await renderApp();
    await press('Settings', 'tab');
    storage.failWrites();
    await press('Dark', 'radio');
    expect(screen.getByRole('alert')).toHaveTextContent("Couldn't save this setting");
    expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
  });
});
