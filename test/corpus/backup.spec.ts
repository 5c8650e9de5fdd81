import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { backUp, restoreFrom } from '../support/backup';
import { expect, test } from '../support/browser';
import { corpusPath } from '../support/corpus';
import { addFile, launch } from '../support/library';

test('every file comes back byte for byte, and unzip accepts the archive', async () => {
  const source = await launch();
  const originals = new Map();
  for (const file of fs.readdirSync(corpusPath(), { recursive: true })) {
    if (!fs.statSync(corpusPath(file)).isFile()) continue;
    const content = fs.readFileSync(corpusPath(file));
    originals.set((await addFile(source, path.basename(file), content)).id, content);
  }
  expect(source.items().map(({ extension }) => extension)).toContain('epub');

  const { bytes } = await backUp(source);
  const archive = test.info().outputPath('backup.zip');
  fs.writeFileSync(archive, bytes);
  const report = execFileSync('unzip', ['-t', archive], { encoding: 'utf8' });
  expect(report.match(/ OK$/gm)).toHaveLength(originals.size + 1);

  const library = await launch();
  await restoreFrom(library, bytes, 'replace');
  expect(library.items()).toHaveLength(originals.size);
  for (const { id, name, storagePath } of library.items()) {
    expect(originals.get(id).equals(library.storage.bytesAt(storagePath)), name).toBe(true);
  }
});
