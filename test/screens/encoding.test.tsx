import { screen } from '@testing-library/react-native';

import * as encodingStore from '@foxleaf/mobile/src/stores/encodingStore';

import { findDocumentPage } from '../support/doubles/pages';
import { addFile, launch } from '../support/library';
import { renderApp } from '../support/renderApp';
import { press } from '../support/screenSteps';

jest.useFakeTimers();

async function openLatin1Import(detectEncoding) {
  const library = await launch();
  await addFile(library, 'menu.txt', Uint8Array.of(0x74, 0x68, 0xe9));
  await library.flush();
  await renderApp({ storage: library.storage.restart(), pages: { detectEncoding } });
  await press(/^menu\.txt, /);
}

test('an import is decoded with the encoding that the hidden page detects', async () => {
  await openLatin1Import(() => 'windows-1252');
  expect((await findDocumentPage()).text).toBe('thé');
});

test('a failed detection is retried', async () => {
  const detectEncoding = jest.fn(async () => 'windows-1252');
  detectEncoding.mockRejectedValueOnce(new Error('The WebView was killed'));
  await openLatin1Import(detectEncoding);
  expect((await findDocumentPage()).text).toBe('thé');
});

test('an import does not open with a guessed encoding when detection keeps failing', async () => {
  await openLatin1Import(() => Promise.reject(new Error('The WebView was killed')));
  expect(await screen.findByText("Can't open this file")).toBeOnTheScreen();
});

test('a short file in a code page says that its encoding is a guess', async () => {
  await openLatin1Import(() => 'windows-1252');
  expect(await screen.findByText(/its encoding is a guess/)).toBeOnTheScreen();
});

test('a detection gets a new page at once if its page unmounts while loading', async () => {
  const encoding = encodingStore.detectEncoding(Uint8Array.of(0xe9));
  await jest.advanceTimersByTimeAsync(0);
  encodingStore.unmountEncodingPage();
  await jest.advanceTimersByTimeAsync(0);

  const { pageRequest } = encodingStore.useEncodingStore.getState();
  pageRequest.onReady({ ask: async () => 'windows-1252' });
  expect(await encoding).toBe('windows-1252');
});
