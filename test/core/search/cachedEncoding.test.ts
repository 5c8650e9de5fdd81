import { LIMITS } from '@foxleaf/core/limits';
import { createDrafts } from '@foxleaf/core/saving/createDrafts';

import * as encodingPart from '../../../packages/pages/src/parts/encoding';
import { addFile, save } from '../../support/library';
import { foundIn, launchSearch, restartSearch } from '../../support/search';

jest.useFakeTimers();

const TEXT = 'Le garçon a déjà préparé une crème brûlée à côté de la fenêtre.';

afterEach(() => jest.restoreAllMocks());

async function importAndRestart(bytes) {
  const app = await launchSearch();
  const { id } = await addFile(app.library, 'letter.txt', bytes);
  const restarted = await restartSearch(app);
  await restarted.index.ready;
  return { ...restarted, id };
}

async function openText({ library, index, id }) {
  return (await createDrafts(library, index.getCachedEncoding).open(id)).restart();
}

test('an indexed import opens without running the encoding detector', async () => {
  const detectEncoding = jest.spyOn(encodingPart, 'detectEncoding');
  const app = await importAndRestart(Buffer.from(TEXT, 'latin1'));
  expect(detectEncoding).toHaveBeenCalledTimes(1);
  expect(await openText(app)).toBe(TEXT);
  expect(detectEncoding).toHaveBeenCalledTimes(1);
});

test('a save that is not indexed yet invalidates the cached encoding', async () => {
  const app = await importAndRestart(Buffer.from(TEXT, 'latin1'));
  await save(app.library, app.id, TEXT);
  expect(await openText(app)).toBe(TEXT);
});

test('no encoding is cached for a file of which only the start is indexed', async () => {
  const { index, id } = await importAndRestart('word\n'.repeat(LIMITS.indexedBytes / 4));
  expect(index.summary(id).coverage).toBe('start');
  expect(index.getCachedEncoding(id)).toBeUndefined();
});

test('an import whose detection failed is indexed after the next launch', async () => {
  const detectEncoding = jest.spyOn(encodingPart, 'detectEncoding').mockImplementation(() => {
    throw new Error('The WebView was killed');
  });
  const app = await launchSearch();
  await addFile(app.library, 'letter.txt', TEXT);
  expect(await foundIn(app.index, 'creme')).toEqual([]);
  detectEncoding.mockRestore();
  const { index } = await restartSearch(app);
  expect(await foundIn(index, 'creme')).toEqual(['letter']);
});

test('a save during detection is indexed as UTF-8', async () => {
  const { library, index } = await launchSearch();
  jest.spyOn(encodingPart, 'detectEncoding').mockImplementationOnce(async () => {
    await save(library, library.items()[0].id, 'Un thé');
    return 'koi8-r';
  });
  await addFile(library, 'letter.txt', 'Rain fell');
  await index.search('rain');
  expect(await foundIn(index, 'thé')).toEqual(['letter']);
});
