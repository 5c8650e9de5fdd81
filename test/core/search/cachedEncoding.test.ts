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

test('the cached encoding accounts for bytes after the indexed part', async () => {
  const app = await importAndRestart(`${'word\n'.repeat(LIMITS.indexedBytes / 4)}${TEXT}`);
  expect(app.index.summary(app.id)).toMatchObject({ coverage: 'start', encoding: 'utf-8' });
  expect((await openText(app)).slice(-TEXT.length)).toBe(TEXT);
});

test('opening an import while it is indexed runs the detector once', async () => {
  const detectEncoding = jest.spyOn(encodingPart, 'detectEncoding');
  const app = await launchSearch();
  const { id } = await addFile(app.library, 'letter.txt', TEXT);
  await Promise.all([app.index.search('creme'), openText({ ...app, id })]);
  expect(detectEncoding).toHaveBeenCalledTimes(1);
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
