import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { create } from 'zustand';

import { useIsShort } from '../../apps/mobile/src/hooks/useIsShort';
import { findDocumentPage } from '../support/doubles/pages';
import { note, openCard, renderLibrary } from '../support/screenSteps';

const PORTRAIT = { width: 390, height: 844 };
const LANDSCAPE = { width: 844, height: 390 };

const useFakeKeyboard = create(() => ({ isVisible: false, height: 0 }));
useKeyboardState.mockImplementation(useFakeKeyboard);

const setKeyboardHeight = (height) =>
  act(() => useFakeKeyboard.setState({ isVisible: height > 0, height }));

const setWindowSize = (size) => Dimensions.set({ window: { ...size, scale: 2, fontScale: 1 } });

async function openEditor(windowSize) {
  setWindowSize(windowSize);
  setKeyboardHeight(0);
  await renderLibrary([note('Ash')]);
  await openCard('Ash');
  await findDocumentPage();
}

jest.useFakeTimers();

test.each([
  [LANDSCAPE, true],
  [{ width: 568, height: 320 }, true],
  [{ width: 375, height: 360 }, false],
])('the landscape layout in a window of %j: %s', (windowSize, expected) => {
  setWindowSize(windowSize);
  expect(renderHook(useIsShort).result.current).toBe(expected);
});

describe("the Editor's header, with the soft keyboard visible", () => {
  test('is hidden in landscape until the keyboard closes', async () => {
    await openEditor(LANDSCAPE);
    setKeyboardHeight(210);
    expect(screen.queryByLabelText('Title')).toBeNull();
    expect(screen.getByText('Saved')).toBeOnTheScreen();
    setKeyboardHeight(0);
    expect(screen.getByLabelText('Title')).toBeOnTheScreen();
  });

  test('stays in landscape while the title is focused', async () => {
    await openEditor(LANDSCAPE);
    fireEvent(screen.getByLabelText('Title'), 'focus');
    setKeyboardHeight(210);
    expect(screen.getByLabelText('Title')).toBeOnTheScreen();
  });

  test('stays in portrait', async () => {
    await openEditor(PORTRAIT);
    setKeyboardHeight(336);
    expect(screen.getByLabelText('Title')).toBeOnTheScreen();
  });
});
