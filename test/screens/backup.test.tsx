import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { backUp, pickedFolder } from '../support/backup';
import { pickedFile } from '../support/doubles/picked';
import { addNote, idOf, launch, save } from '../support/library';
import { renderApp } from '../support/renderApp';
import { cardNames, note, press, renderLibrary } from '../support/screenSteps';
import { zipWith } from '../support/zipTool';

const isAppend = ({ method }) => method === 'append';
const see = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();

async function open(name) {
  await press('Settings', 'tab');
  await press(name);
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 2, 9, 30) }));
afterEach(() => jest.useRealTimers());

describe('Backup', () => {
  async function start(keep) {
    const app = await renderLibrary([note('Ash', { hoursAgo: 15 * 24 }), note('Elm')]);
    const folder = pickedFolder(app.storage, keep);
    app.device.pickers.folder.mockResolvedValue(folder);
    return { ...app, folder };
  }

  test('ends the reminder, and Settings tells its date after a restart', async () => {
    const { storage, unmount } = await start();
    await press(/^Time for a backup/);
    await press('Back up now');
    await see(/^2 items · [\d.]+ KB$/);
    await see(/only backup there is/);
    unmount();

    await renderApp({ storage: storage.restart() });
    await press('Settings', 'tab');
    await see('Last: 2 Jan');
    await press('Library', 'tab');
    expect(screen.queryByText('Time for a backup')).toBeNull();
  });

  test('its reminder can be dismissed', async () => {
    await start();
    await press('Dismiss reminder');
    expect(screen.queryByText('Time for a backup')).toBeNull();
  });

  test('fails when the folder keeps only part of the zip', async () => {
    await start((bytes) => bytes.slice(0, 100));
    await open('Backup');
    await press('Back up now');
    await see('The folder kept only part of the backup');
    await press('Back');
    await see('None yet');
  });

  test('names an item that it could not read', async () => {
    const { storage } = await start();
    storage.files.delete(
      storage.paths('library').find((path) => storage.textAt(path) === 'All about Ash'),
    );
    await open('Backup');
    await press('Back up now');
    await see('Backed up all but 1 item');
    await see(/couldn't read “Ash”/);
  });

  test('can be cancelled, and goes on when the screen is merely left', async () => {
    const { storage, folder } = await start();
    await open('Backup');
    const release = storage.holdWhen(isAppend);
    await press('Back up now');
    await screen.findByRole('progressbar', { name: 'Packing your library' });
    await press('Cancel');
    await press('Back up now');
    await press('Back');
    await act(async () => release());
    await see('Backup complete');
    expect(folder.files.size).toBe(1);
  });
});

describe('Restore', () => {
  /** The backup holds Ash and Elm. Since then Ash was edited, Elm deleted and Fir written. */
  async function choose(otherFile) {
    const library = await launch();
    for (const name of ['Ash', 'Elm']) await addNote(library, name, 'old');
    const making = backUp(library);
    await jest.advanceTimersByTimeAsync(100);
    const { bytes } = await making;
    await save(library, idOf(library, 'Ash'), 'new');
    await library.delete(idOf(library, 'Elm'));
    await addNote(library, 'Fir', 'new');

    const { device, storage } = await renderApp({ storage: library.storage.restart() });
    device.pickers.files.mockResolvedValue([pickedFile(storage, 'mine.zip', otherFile ?? bytes)]);
    await open('Restore');
    await press('Choose backup file');
    return storage;
  }

  const confirm = (name) =>
    act(async () => fireEvent.press(screen.getAllByRole('button', { name }).at(-1)));

  test.each([
    [
      'Merge',
      /^1 item will be added. 1 item is here already/,
      '1 item restored. 1 item was here already.',
      ['Fir', 'Ash', 'Elm'],
    ],
    [
      'Replace',
      /^2 current items will be deleted. 2 have changes that this backup lacks/,
      '2 items restored, with your settings.',
      ['Elm', 'Ash'],
    ],
  ])('%s asks first, and sums up afterwards', async (verb, question, summary, names) => {
    await choose();
    await see('2 items · 2 Jan 2027, 09:30');
    await press(verb);
    await see(question);
    await confirm(verb);
    await see(summary);
    await press('Done');
    expect(cardNames()).toEqual(names);
  });

  test('refuses a zip that is not a backup, and offers another try', async () => {
    await choose(zipWith({ 'holiday.jpg': 'sun' }));
    await see('Not a valid backup');
    await see('Choose backup file');
  });

  test.each([
    ['Cancel', 'How to restore it'],
    ['Back', 'Restore cancelled. Nothing was changed.'],
  ])('%s during a Replace keeps the library', async (way, sign) => {
    const storage = await choose();
    const before = storage.values.get('items');
    const release = storage.holdWhen(isAppend);
    await press('Replace');
    await confirm('Replace');
    await waitFor(() => expect(screen.queryByText('Replace your library?')).toBeNull());
    await press(way);
    await act(async () => release());
    await see(sign);
    if (way === 'Cancel') await press('Back');
    expect([storage.values.get('items'), storage.paths('scratch')]).toEqual([before, []]);
  });
});
