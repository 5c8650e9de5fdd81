import './phone/hermesGlobals';
import './phone/install';
import { Buffer } from 'node:buffer';

import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

import { disk, IOS } from './phone/disk';
import { system, willPickFiles, willPickFolder } from './phone/otherApps';
import { controlAppState } from '../support/doubles/appState';
import { findDocumentPage } from '../support/doubles/pages';
import { cardNames, chooseAction, openCard, press } from '../support/screenSteps';

const PDF = '%PDF 42 pages';
const TEXT = '# Plum 🦊';

jest.useFakeTimers();

const register = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('../../apps/mobile');
const Root = register.mock.calls.find(([name]) => name === 'main')[1]();

const isOnDisk = (text) => [...disk.files.values()].some(({ bytes }) => String(bytes) === text);

/** React Native accepts strings only inside `<Text>`, but the test renderer accepts them anywhere. */
const findBareStrings = () =>
  screen.root
    .findAll(({ type }) => type !== 'Text')
    .flatMap(({ children }) => children.filter((child) => typeof child === 'string'));

async function openPdf() {
  await press(/^Report \[final]\.pdf, /);
  const layout = { width: 390, height: 700 };
  fireEvent(screen.getByTestId('pdf-frame'), 'layout', { nativeEvent: { layout } });
}

test('the phone entry writes, imports, reads, hands over, backs up and restores', async () => {
  const moveApp = controlAppState();
  render(<Root />);

  await press('Create your first note');
  await (await findDocumentPage()).type(TEXT);
  expect(findBareStrings()).toEqual([]);
  expect(isOnDisk(TEXT)).toBe(false);
  await moveApp('background');
  expect(isOnDisk(TEXT)).toBe(true);
  await moveApp('active');
  await press('Back');

  willPickFiles({ 'Report [final].pdf': PDF });
  await press('Add');
  await press('Import file');
  await screen.findByText('1 of 1 imported');
  await press('Done');

  await openPdf();
  await press('Next page');
  await press('Next page');
  await press('Open with…');
  expect(system.received).toEqual([
    {
      way: IOS ? 'share sheet' : 'view intent',
      name: 'Report [final].pdf',
      mimeType: 'application/pdf',
      bytes: Buffer.from(PDF),
    },
  ]);
  await press('Back');

  const folder = willPickFolder();
  await press('Settings', 'tab');
  await press('Backup');
  await press('Back up now');
  await press('Done');
  const [backup] = disk.children(folder);

  await press('Library', 'tab');
  await chooseAction('Plum 🦊', 'Delete');
  await press('Delete');
  expect(isOnDisk(TEXT)).toBe(false);

  willPickFiles({ 'Foxleaf backup.zip': disk.read(backup) });
  await press('Settings', 'tab');
  await press('Restore');
  await press('Choose backup file');
  await press('Replace');
  await press('Replace');
  await press('Done');

  screen.unmount();
  render(<Root />);
  await waitFor(() => expect(cardNames()).toEqual(['Report [final].pdf', 'Plum 🦊']));
  await openPdf();
  expect(screen.getByText('3 / 42')).toBeOnTheScreen();
  await press('Back');
  await openCard('Plum 🦊');
  expect((await findDocumentPage()).text).toBe(TEXT);
});
