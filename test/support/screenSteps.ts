import { act, fireEvent, screen } from '@testing-library/react-native';

import { launch } from './library';
import { renderApp } from './renderApp';
import { fillLibrary } from '../../dev/samples/fillLibrary';

export const note = (name, more = {}) => ({
  fileName: `${name}.md`,
  kind: 'markdown',
  content: `All about ${name}`,
  ...more,
});

/** Starts the app on a library that holds these samples. */
export async function renderLibrary(samples, parts = {}) {
  const library = await launch();
  await fillLibrary(library, samples);
  return renderApp({ storage: library.storage.restart(), ...parts });
}

export async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export const card = (name) =>
  screen.getByLabelText(new RegExp(`^${name.replace(/[().]/g, '\\$&')}, `));

export const cardNames = () =>
  screen.queryAllByLabelText(/ · /).map(({ props }) => props.accessibilityLabel.split(', ')[0]);

export const openCard = (name) => act(async () => fireEvent.press(card(name)));

/** Opens a card's menu as a screen reader does, and picks from it. */
export async function chooseAction(name, action) {
  fireEvent(card(name), 'accessibilityAction', { nativeEvent: { actionName: 'longpress' } });
  await press(action);
}
