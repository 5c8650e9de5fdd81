import { act, screen, waitFor } from '@testing-library/react-native';

import { importPicture } from '../../apps/mobile/src/stores/importStore';
import { pickedFile } from '../support/doubles/picked';
import { renderApp } from '../support/renderApp';
import { press } from '../support/screenSteps';

const MB = 1024 * 1024;

const button = (name) => screen.getByRole('button', { name });

jest.useFakeTimers();

let device, storage;
beforeEach(async () => void ({ device, storage } = await renderApp()));

async function pick(...files) {
  device.pickers.files.mockResolvedValueOnce(files.map((file) => pickedFile(storage, ...file)));
  await press('Add');
  await press('Import file');
}

/** A copy that writes 3 of 4 KB and then waits to be failed. */
function stalledCopy() {
  const stall = {
    size: 4096,
    async copyTo(path) {
      await storage.writeFile(path, new Uint8Array(3072));
      await new Promise((_, reject) => (stall.fail = () => reject(new Error('Offline'))));
    },
  };
  return stall;
}

test('a cancelled picker changes nothing', async () => {
  await pick();
  expect(screen.queryByText(/imported/)).toBeNull();
  expect(button('Create your first note')).toBeOnTheScreen();
});

test('each card shows its progress or its reason, and Done waits for them all', async () => {
  storage.leaveFree(50 * MB);
  await pick(
    ['a.md', '# A'],
    ['film.mov', '', { size: 60 * MB }],
    ['atlas.epub', '', stalledCopy()],
  );

  expect(await screen.findByText('3 KB of 4 KB')).toBeOnTheScreen();
  expect(screen.getByLabelText('Copying atlas.epub')).toHaveAccessibilityValue({ now: 75 });
  expect(screen.getByText('Not enough space')).toBeOnTheScreen();
  expect(screen.getByText('1 of 3 imported')).toBeOnTheScreen();
  expect(button('Done')).toBeDisabled();

  await press('Cancel atlas.epub');
  expect(screen.getByText('Cancelled')).toBeOnTheScreen();
  await press('Done');
  expect(await screen.findByRole('button', { name: /^a\.md, / })).toBeOnTheScreen();
  expect(screen.queryByText('atlas.epub')).toBeNull();
});

test('each file over 200 MB is asked about in turn', async () => {
  const large = { size: 201 * MB, copyTo: async (path) => storage.put(path, { length: 201 * MB }) };
  await pick(['one.zip', '', large], ['two.zip', '', large]);

  expect(await screen.findByText(/“one\.zip” will take 201 MB/)).toBeOnTheScreen();
  await press('Cancel');
  expect(await screen.findByText(/“two\.zip” will take 201 MB/)).toBeOnTheScreen();
  await press('Import');
  await waitFor(() => expect(button('Done')).toBeEnabled());
  expect(button(/^two\.zip/)).toBeOnTheScreen();
  expect(screen.getByText('1 of 2 imported')).toBeOnTheScreen();
});

test('a copy that fails after the screen was left is still reported', async () => {
  const stall = stalledCopy();
  await pick(['atlas.epub', '', stall]);
  await screen.findByText('Copying');
  await press('Back');
  await act(async () => stall.fail());
  expect(await screen.findByText(/^Couldn't import “atlas\.epub”/)).toBeOnTheScreen();
});

test('a picture for a note becomes an item, or says why not', async () => {
  const pickPicture = (overrides) => {
    device.pickers.files.mockResolvedValueOnce([pickedFile(storage, 'plot.png', 'png', overrides)]);
    return act(importPicture);
  };
  expect(await pickPicture()).toMatchObject({ name: 'plot', mimeType: 'image/png' });
  storage.leaveFree(50 * MB);
  expect(await pickPicture({ size: 60 * MB })).toBeNull();
  expect(screen.getByText('Not enough space')).toBeOnTheScreen();
});

test('Back from one of several imported files returns to their list', async () => {
  await pick(['a.md', '# A'], ['b.md', '# B']);
  await press(/^a\.md/);
  await press('Back');
  expect(await screen.findByText('2 of 2 imported')).toBeOnTheScreen();
});

test('Back from the only imported file returns to the Library', async () => {
  await pick(['a.md', '# A']);
  await press(/^a\.md/);
  await press('Back');
  expect(button('Add')).toBeOnTheScreen();
});

test('an empty file says that it is empty', async () => {
  await pick(['a.md', '']);
  await press(/^a\.md/);
  expect(await screen.findByText('This file is empty')).toBeOnTheScreen();
});
