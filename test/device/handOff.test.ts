import './phone/install';
import { CACHE, disk, IOS } from './phone/disk';
import { system } from './phone/otherApps';
import { exportPdf } from '../../apps/mobile/src/device/exportPdf';
import { handOff } from '../../apps/mobile/src/device/handOff';
import { storage } from '../../apps/mobile/src/device/storage';

const name = 'Tür [2] 100% #1.pdf';
const path = `scratch/1/${name}`;
const mimeType = 'application/pdf';
const bytes = Buffer.from('%PDF <p>Hi</p>');

test('Open with… sends a view intent on Android, and the share sheet on iOS', async () => {
  await storage.writeFile(path, bytes);
  expect(await handOff.openWith(path, mimeType)).toBe('opened');
  const way = IOS ? 'share sheet' : 'view intent';
  expect(system.received).toEqual([{ way, name, mimeType, bytes }]);
});

test('only Android can tell that no app opens the file', async () => {
  await storage.writeFile(path, bytes);
  system.hasViewer = false;
  expect(await handOff.openWith(path, mimeType)).toBe(IOS ? 'opened' : 'no-app');
});

test('another failure is not taken for a missing app', async () => {
  await expect(handOff.openWith(path, mimeType)).rejects.toThrow('No such file');
});

test('an exported PDF is offered under its own name, and leaves nothing in the cache', async () => {
  await exportPdf('<p>Hi</p>', path);
  expect(system.received).toEqual([{ way: 'share sheet', name, mimeType, bytes }]);
  expect(disk.children(CACHE)).toEqual([]);
});

test('HTML just under 15 MB is exported whole', async () => {
  const html = 'x'.repeat(15 * 1024 * 1024 - 1024);
  await exportPdf(html, path);
  expect(system.received[0].bytes.length).toBeGreaterThan(html.length);
});

if (!IOS) {
  test('HTML over 15 MB of UTF-8 is refused instead of exported as a blank PDF', async () => {
    await expect(exportPdf('山'.repeat(5 * 1024 * 1024), path)).rejects.toThrow('over 15 MB');
    expect(system.received).toEqual([]);
  });
}
