import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { App } from '../../apps/mobile/src/App';
import { controlAppState } from '../support/doubles/appState';
import { findDocumentPage } from '../support/doubles/pages';
import { idOf, launch, textOf } from '../support/library';
import { renderApp } from '../support/renderApp';
import {
  card,
  cardNames,
  chooseAction,
  note,
  openCard,
  press,
  renderLibrary,
} from '../support/screenSteps';

async function storedText(storage, name) {
  const library = await launch(storage.clone());
  return textOf(library, idOf(library, name));
}

async function typeInto(name, text) {
  await openCard(name);
  await (await findDocumentPage()).type(text);
}

let moveTo;

beforeEach(() => {
  jest.useFakeTimers();
  moveTo = controlAppState();
});

test('a library that cannot be read is left alone, and opens on a second try', async () => {
  const { device, storage, unmount } = await renderLibrary([note('Ash')]);
  unmount();
  const next = storage.restart();
  const mend = next.failWhen(({ method }) => method === 'get');
  render(<App device={{ ...device, storage: next }} />);
  expect(await screen.findByText("Can't open your library")).toBeOnTheScreen();
  expect(next.count('set') + next.count('delete')).toBe(0);

  mend();
  await press('Try again');
  await waitFor(() => expect(cardNames()).toEqual(['Ash']));
});

test('going to the background saves, though no timer runs', async () => {
  const { storage } = await renderLibrary([note('Ash', { content: 'Ripe ' })]);
  await typeInto('Ash', 'plum');
  expect(await storedText(storage, 'Ash')).toBe('Ripe ');
  await moveTo('background');
  expect(await storedText(storage, 'Ash')).toBe('Ripe plum');
});

test('a hand-off carries the words typed a moment ago', async () => {
  const { device, storage } = await renderLibrary([note('Ash', { content: 'Ripe ' })]);
  await typeInto('Ash', 'plum');
  await press('More');
  await press('Open with…');
  expect(storage.textAt(device.handOff.openWith.mock.calls[0][0])).toBe('Ripe plum');
});

test('text that could not be saved marks its card, and no stale copy goes out', async () => {
  const { device, storage } = await renderLibrary([note('Ash')]);
  await typeInto('Ash', '!');
  storage.failWrites();
  await press('Back');
  await waitFor(() => expect(card('Ash')).toHaveAccessibleName(/unsaved/));
  await chooseAction('Ash', 'Share');
  expect(screen.getByRole('alert')).toHaveTextContent(/no copy was made/);
  expect(device.handOff.share).not.toHaveBeenCalled();
});

test('unsaved text outlasts Android rebuilding the screens', async () => {
  const { device, storage, unmount } = await renderLibrary([note('Ash', { content: 'Ripe ' })]);
  await typeInto('Ash', 'plum');
  storage.failWrites();
  await act(async () => unmount());
  render(<App device={device} />);
  await waitFor(() => expect(card('Ash')).toHaveAccessibleName(/unsaved/));
  await openCard('Ash');
  expect((await findDocumentPage()).text).toBe('Ripe plum');
});

test('a screen that fails saves the pending text and offers a way back', async () => {
  const PdfView = () => {
    throw new Error('The view broke');
  };
  const samples = [note('Ash', { content: 'Ripe ' }), { fileName: 'map.pdf', content: '%PDF' }];
  const { storage } = await renderLibrary(samples, { PdfView });
  await typeInto('Ash', 'plum');
  const mend = storage.failWrites();
  await press('Back');
  await waitFor(() => expect(card('Ash')).toHaveAccessibleName(/unsaved/));
  mend();

  const log = jest.spyOn(console, 'error').mockImplementation(() => {});
  await openCard('map.pdf');
  log.mockRestore();
  expect(screen.getByText('Everything you wrote is saved.')).toBeOnTheScreen();
  expect(await storedText(storage, 'Ash')).toBe('Ripe plum');
  await press('Back to the Library');
  expect(cardNames()).toContain('Ash');
});

test('two quick taps make one note', async () => {
  const { storage } = await renderApp();
  const create = screen.getByRole('button', { name: 'Create your first note' });
  await act(async () => [create, create].forEach((control) => fireEvent.press(control)));
  expect((await launch(storage.clone())).items()).toHaveLength(1);
});

if (Platform.OS === 'android') {
  test("Android's Back closes a sheet, then the screen, then the tab, then leaves", async () => {
    let handlers = [];
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
      handlers.unshift(handler);
      return { remove: () => (handlers = handlers.filter((other) => other !== handler)) };
    });
    const back = () => act(async () => handlers.some((handler) => handler()));
    await renderLibrary([note('Ash')]);
    await press('Search', 'tab');
    await openCard('Ash');
    await press('More');

    await back();
    expect(screen.queryByLabelText('Duplicate')).toBeNull();
    expect(screen.getByLabelText('Title')).toBeOnTheScreen();
    await back();
    expect(await screen.findByRole('tab', { name: 'Search' })).toBeSelected();
    await back();
    expect(screen.getByRole('tab', { name: 'Library' })).toBeSelected();
    expect(await back()).toBe(false);
  });
}
