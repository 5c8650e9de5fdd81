import './phone/install';
import { createBackup } from '@foxleaf/core/backup/createBackup';
import { inspectBackup } from '@foxleaf/core/backup/inspectBackup';
import { restoreBackup } from '@foxleaf/core/backup/restoreBackup';
import { createDrafts } from '@foxleaf/core/saving/createDrafts';

import { disk } from './phone/disk';
import { willPickFiles, willPickFolder } from './phone/otherApps';
import { pickFiles } from '../../apps/mobile/src/device/pickFiles';
import { pickFolder } from '../../apps/mobile/src/device/pickFolder';
import { storage } from '../../apps/mobile/src/device/storage';
import { addNote, launch, textOf } from '../support/library';

test("a library makes the round trip through the phone's own storage and pickers", async () => {
  const library = await launch(storage);
  const texts = ['thé '.repeat(150_000), ''];
  const ids = [];
  for (const text of texts) ids.push((await addNote(library, `Tür [${ids.length}]`, text)).id);

  const place = willPickFolder();
  const folder = await pickFolder();
  await createBackup({ library, drafts: createDrafts(library), folder, appVersion: '1.0.0' });
  for (const id of ids) await library.delete(id);

  willPickFiles({ 'backup.zip': disk.read(disk.children(place)[0]) });
  const [file] = await pickFiles('backup');
  await restoreBackup(library, await inspectBackup(library, file), 'replace');
  await library.flush();
  expect(await Promise.all(ids.map((id) => textOf(library, id)))).toEqual(texts);
});
