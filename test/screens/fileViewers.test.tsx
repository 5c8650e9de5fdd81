import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { findDocumentPage } from '../support/doubles/pages';
import { launch } from '../support/library';
import { openCard, press, renderLibrary } from '../support/screenSteps';

jest.useFakeTimers();

async function open(fileName) {
  const app = await renderLibrary([{ fileName, content: 'content' }]);
  await openCard(fileName);
  return app;
}

describe('a PDF', () => {
  const nativeSays = (event, value) =>
    act(async () => fireEvent(screen.getByTestId('pdf'), event, value));
  const swipe = () => getByGestureTestId('page-swipe');

  test('turns one page when the native view has also paged during the swipe', async () => {
    await open('book.pdf');
    await nativeSays('load', 42);
    await nativeSays('page', 2);

    swipe().handlers.onBegin({});
    await nativeSays('page', 3);
    act(() => swipe().handlers.onEnd({ translationX: -120, velocityX: 0 }, true));
    expect(screen.getByText('4 / 42')).toBeOnTheScreen();
  });

  test('sends only web and mail links to the system', async () => {
    const { device } = await open('book.pdf');
    await nativeSays('link', 'tel:123');
    await nativeSays('link', 'https://example.com/');
    expect(device.handOff.openLink.mock.calls).toEqual([['https://example.com/']]);
  });
});

test('leaving a book stores its position without waiting for the lazy write', async () => {
  const { storage } = await open('atlas.epub');
  await press('Read here');
  const page = await findDocumentPage();
  await page.tell('moved', 1234);
  await press('Back');
  await act(() => jest.advanceTimersByTimeAsync(100));

  const restarted = await launch(storage.restart());
  expect(restarted.items()[0].lastPosition).toBe(1234);
});

test('the card says when no app can open the file', async () => {
  const { device } = await open('atlas.epub');
  device.handOff.openWith.mockResolvedValue('no-app');
  await press('Open with…');
  expect(await screen.findByText('No app found to open this file')).toBeOnTheScreen();
});

test('the card says when a picture cannot be drawn', async () => {
  jest.spyOn(Image, 'getSize').mockImplementation((uri, succeed, fail) => fail(new Error('TIFF')));
  await open('scan.tif');
  expect(await screen.findByText(/^Can't display this picture/)).toBeOnTheScreen();
  expect(screen.getByText('TIFF · 7 B')).toBeOnTheScreen();
});
