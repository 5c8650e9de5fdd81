import './phone/install';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { rows } from './phone/asyncStorage';
import { disk, DOCUMENTS, IOS } from './phone/disk';
import { system } from './phone/otherApps';
import { keepOutOfCloudBackups } from '../../apps/mobile/src/device/sandbox';
import { storage } from '../../apps/mobile/src/device/storage';
import { addFile, addNote, itemLike, launch, save, textOf } from '../support/library';
import { MemoryStorage } from '../support/memoryStorage';
import { describeStorage } from '../support/storageContract';

describeStorage("the phone's storage", () => storage);
describeStorage('the in-memory storage', () => new MemoryStorage(storage));

test('a list of 10,000 items is read back, although Android could not read it as one row', async () => {
  const items = Array.from({ length: 10_000 }, (_, n) => itemLike({ name: `林の記録 🦊 ${n}` }));
  const json = JSON.stringify({ items });
  await AsyncStorage.setItem('plain', json);
  const plain = await AsyncStorage.getItem('plain').catch(({ message }) => message);
  expect(plain === json || plain).toBe(IOS || 'Row too big to fit into CursorWindow');

  await storage.set('items', json);
  expect((await storage.get('items')) === json).toBe(true);
  await storage.remove('items');
  expect([...rows.keys()]).toEqual(['plain']);
});

test('a save on a full disk says so, and keeps the old text', async () => {
  const library = await launch(storage);
  const { id } = await addNote(library, 'Plan', 'old text');
  await library.flush();
  disk.capacity -= disk.free() - 1000;

  await expect(save(library, id, 'new '.repeat(1000))).rejects.toThrow('Not enough space');
  expect(await textOf(library, id)).toBe('old text');
  await library.flush();
});

test.each([
  ['windows-1252', Buffer.of(0x74, 0x68, 0xe9), 'thé'],
  ['utf-16le', Buffer.from('\ufeffTür 🦊', 'utf16le'), 'Tür 🦊'],
  ['shift_jis', Buffer.from('82b182f182c982bf82cd814190a28a458142', 'hex'), 'こんにちは、世界。'],
])("%s is decoded although Expo's TextDecoder is UTF-8 only", async (encoding, bytes, text) => {
  const library = await launch(storage);
  const { id } = await addFile(library, 'old.txt', bytes);
  expect((await library.readText(id, undefined, encoding)).text).toBe(text);
  await library.flush();
});

test('an append that does not fit rejects', async () => {
  disk.capacity = 10;
  await expect(storage.append('backup.zip', new Uint8Array(11))).rejects.toThrow();
});

test('iOS is told to leave the sandbox out of iCloud', async () => {
  await keepOutOfCloudBackups();
  expect(system.notBackedUp).toEqual(IOS ? [`${DOCUMENTS}/foxleaf`] : []);
});
