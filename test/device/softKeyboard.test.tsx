import './phone/install';
import { runInNewContext } from 'node:vm';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';

import { IOS } from './phone/disk';
import { webViewCommands } from './phone/views';
import { WebPage } from '../../apps/mobile/src/device/WebPage';
import { findDocumentPage } from '../support/doubles/pages';
import { note, openCard, press, renderLibrary } from '../support/screenSteps';

jest.useFakeTimers();

const queryOpener = () => screen.queryByTestId('soft-keyboard-opener');

function setKeyboardVisible(isVisible) {
  KeyboardController.isVisible.mockReturnValue(isVisible);
  useKeyboardState.mockImplementation((selector) => selector({ isVisible }));
}

async function createNote() {
  await renderLibrary([], { WebPage });
  await press('Create your first note');
  await findDocumentPage();
}

async function openExistingNote() {
  await renderLibrary([note('Oak')], { WebPage });
  await openCard('Oak');
  await findDocumentPage();
}

/** Runs the injected scripts, and returns how many times they blurred the active element. */
function countPageBlurs() {
  const activeElement = { blur: jest.fn() };
  for (const [script] of webViewCommands.injectJavaScript.mock.calls) {
    runInNewContext(script, { document: { activeElement } });
  }
  return activeElement.blur.mock.calls.length;
}

beforeEach(() => {
  jest.clearAllMocks();
  setKeyboardVisible(false);
});

if (IOS) {
  test('a new note focuses a WebView whose scripts may open the keyboard', async () => {
    await createNote();
    expect(webViewCommands.requestFocus).toHaveBeenCalledTimes(1);
    expect(screen.getByTestId('webview')).toHaveProp('keyboardDisplayRequiresUserAction', false);
  });
} else {
  test('a new note opens the keyboard from a native input, then focuses the WebView', async () => {
    await createNote();
    expect(queryOpener()).toHaveProp('autoFocus', true);
    fireEvent(queryOpener(), 'focus');
    expect(webViewCommands.requestFocus).not.toHaveBeenCalled();

    await act(() => jest.advanceTimersByTimeAsync(100));
    expect(webViewCommands.requestFocus).toHaveBeenCalledTimes(1);
  });

  test('the native input is unmounted once it has lost focus', async () => {
    await createNote();
    fireEvent(queryOpener(), 'blur');
    expect(queryOpener()).toBeNull();
  });
}

test('an existing note takes hardware keys without opening the keyboard', async () => {
  await openExistingNote();
  expect(webViewCommands.requestFocus).toHaveBeenCalledTimes(1);
  expect(queryOpener()).toBeNull();
});

test('"Hide keyboard" blurs the page', async () => {
  setKeyboardVisible(true);
  await openExistingNote();
  await press('Hide keyboard');
  expect(countPageBlurs()).toBe(1);
});

test('a menu blurs the page that it covers', async () => {
  setKeyboardVisible(true);
  await openExistingNote();
  await press('More');
  expect(countPageBlurs()).toBe(1);
});

test('a toolbar button keeps the page focused', async () => {
  setKeyboardVisible(true);
  await openExistingNote();
  await press('Bold');
  expect(countPageBlurs()).toBe(0);
  expect(KeyboardController.dismiss).not.toHaveBeenCalled();
});

test('submitting the title moves focus to the WebView without closing the keyboard', async () => {
  await openExistingNote();
  const titleField = screen.getByLabelText('Title');
  fireEvent(titleField, 'submitEditing');
  expect(titleField).toHaveProp('submitBehavior', 'submit');
  expect(webViewCommands.requestFocus).toHaveBeenCalledTimes(2);
});
