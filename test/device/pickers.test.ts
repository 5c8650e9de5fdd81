import './phone/install';
import { CACHE, coded, disk, IOS } from './phone/disk';
import { FileSystem } from './phone/fileSystem';
import { ExpoDocumentPicker, INBOX, willPickFiles, willPickFolder } from './phone/otherApps';
import { dropOldPicks, pickFiles } from '../../apps/mobile/src/device/pickFiles';
import { pickFolder } from '../../apps/mobile/src/device/pickFolder';
import { storage } from '../../apps/mobile/src/device/storage';

const textAt = async (path) => Buffer.from(await storage.read(path)).toString();
const temporaryFiles = () =>
  [...disk.files.keys()].filter((path) => path.startsWith(CACHE) || path.startsWith(INBOX));

describe('picking files', () => {
  test.each([
    ['any', '*/*', true],
    ['picture', 'image/*', false],
    ['backup', '*/*', false],
  ])(
    'asks for %s without a cache copy, and a cancel gives none',
    async (wanted, type, multiple) => {
      expect(await pickFiles(wanted)).toEqual([]);
      expect(ExpoDocumentPicker.getDocumentAsync).toHaveBeenLastCalledWith(
        expect.objectContaining({ type: [type], multiple, copyToCacheDirectory: false }),
      );
    },
  );

  test('a pick can still be copied after iOS has emptied its inbox', async () => {
    willPickFiles({ '50% [draft].md': 'first', 'b.txt': 'second' });
    const [first, second] = await pickFiles('any');
    disk.remove(INBOX);

    expect(first).toMatchObject({ name: '50% [draft].md', size: IOS ? 5 : null });
    await first.copyTo('scratch/1');
    await first.discard();
    await second.discard();
    expect(await textAt('scratch/1')).toBe('first');
    expect(temporaryFiles()).toEqual([]);
  });

  test('a pick that is gone fails alone', async () => {
    const assets = [{ uri: IOS ? `file://${INBOX}/gone` : 'content://gone', name: 'gone' }];
    ExpoDocumentPicker.getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets });
    const [gone] = await pickFiles('any');
    await expect(gone.copyTo('scratch/1')).rejects.toThrow('No such file');
  });

  test('picks that a killed app left behind go at the next launch', async () => {
    willPickFiles({ 'film.mov': 'frames' });
    await pickFiles('any');
    expect(temporaryFiles()).toHaveLength(IOS ? 1 : 0);
    await dropOldPicks();
    expect(temporaryFiles()).toEqual([]);
  });
});

describe('picking a folder', () => {
  async function folderWithOlderBackup(name = 'Foxleaf.zip') {
    const place = willPickFolder();
    disk.write(`${place}/older.zip`, 'older');
    await storage.writeFile(`scratch/${name}`, 'the archive');
    return { place, folder: await pickFolder() };
  }

  test('a cancel gives none, and any other rejection is passed on', async () => {
    expect(await pickFolder()).toBeNull();
    FileSystem.pickDirectoryAsync.mockRejectedValueOnce(coded('ERR_PICKING_IN_PROGRESS'));
    await expect(pickFolder()).rejects.toThrow('ERR_PICKING_IN_PROGRESS');
  });

  test("measures and deletes its own copy, and not the folder's other files", async () => {
    const { place, folder } = await folderWithOlderBackup('My backup.zip');
    expect(await folder.fileNames()).toEqual(['older.zip']);

    const delivered = await folder.receive('scratch/My backup.zip');
    expect(delivered.size).toBe('the archive'.length);
    await delivered.delete();
    expect(disk.children(place)).toEqual([`${place}/older.zip`]);
  });

  test('a copy that fails half way is removed', async () => {
    const { place, folder } = await folderWithOlderBackup();
    disk.capacity -= disk.free() - 4;
    await expect(folder.receive('scratch/Foxleaf.zip')).rejects.toThrow();
    expect(disk.children(place)).toEqual([`${place}/older.zip`]);
  });

  test('a file that is synced in while a copy fails is left alone', async () => {
    const { place, folder } = await folderWithOlderBackup();
    const receiving = folder.receive('scratch/absent.zip');
    disk.write(`${place}/synced.txt`, 'from another device');
    await expect(receiving).rejects.toThrow();
    expect(disk.children(place)).toEqual([`${place}/older.zip`, `${place}/synced.txt`]);
  });
});
