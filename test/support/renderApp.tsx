import { randomUUID } from 'node:crypto';

import { render, screen } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { View } from 'react-native';

import { webPageDouble } from './doubles/pages';
import { MemoryStorage } from './memoryStorage';
import { App } from '../../apps/mobile/src/App';

/** A test plays the native view with `fireEvent(screen.getByTestId('pdf'), 'load', 3)`. */
function PdfView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ showPage: props.onPage }));
  return <View testID="pdf" {...props} />;
}

/**
 * Mounts the whole app on doubles and waits for the Library. Pickers are cancelled unless a test
 * gives their mocks a result. `pages` holds answers for the page doubles, such as `printableHtml`.
 */
export async function renderApp({ storage = new MemoryStorage(), pages, ...parts } = {}) {
  const device = {
    storage,
    pickers: { files: jest.fn(async () => []), folder: jest.fn(async () => null) },
    handOff: {
      openWith: jest.fn(async () => 'opened'),
      share: jest.fn(async () => {}),
      openLink: jest.fn(async () => {}),
      copyText: jest.fn(async () => {}),
    },
    WebPage: webPageDouble(pages),
    PdfView,
    newId: () => randomUUID(),
    exportPdf: jest.fn(async () => {}),
    addressOf: async (path) => ({ uri: `memory:${path}`, release() {} }),
    ...parts,
  };
  const { unmount } = render(<App device={device} />);
  await screen.findByRole('button', { name: 'Add' });
  return { device, storage, unmount };
}
