import fs from 'node:fs';

import { expect, test } from '@playwright/test';

import { corpusFiles, corpusPath } from '../support/corpus';
import { addFile, launch, textOf } from '../support/library';

const BINARY = /\.(pdf|epub|png|jpg|docx)$/i;

/** The corpus says in a file's name when it is not UTF-8. */
function encodingOf(file) {
  if (/utf16le/.test(file)) return 'utf-16le';
  return /latin1|windows1252/.test(file) ? 'windows-1252' : 'utf-8';
}

test('every text in the corpus reads with no garbled character', async () => {
  const library = await launch();
  for (const file of ['markdown', 'latex', 'other'].flatMap((folder) => corpusFiles(folder))) {
    const bytes = fs.readFileSync(corpusPath(file));
    const { id, isTextual } = await addFile(library, file, bytes);
    expect.soft(isTextual, file).toBe(!BINARY.test(file));
    if (!isTextual) continue;
    // Streaming, because Node's one-shot decoder takes windows-1252 for Latin-1.
    const decoder = new TextDecoder(encodingOf(file), { fatal: true });
    const expected = decoder.decode(bytes, { stream: true }).replace(/\r\n?/g, '\n');
    expect.soft((await textOf(library, id)) === expected, file).toBe(true);
  }
});
