/** @jest-environment ./test/support/domEnvironment.js */
import { bytesSource } from '@foxleaf/core/zip/source';

import { locate, openEpubArchive } from '../../../packages/pages/src/preview/books/epubArchive';
import { readPackage } from '../../../packages/pages/src/preview/books/epubPackage';
import { createEncryptionFile, createEpubFiles } from '../../support/books';
import { zipWith } from '../../support/zipTool';

const FILES = createEpubFiles([
  { title: 'Spring', body: '' },
  { title: 'Autumn', body: '' },
]);
const CHAPTER_PATHS = ['book/text/0.xhtml', 'book/text/1.xhtml'];

const openFiles = (files) => openEpubArchive(bytesSource(new Uint8Array(zipWith(files))));

const readPackageWith = async (overrides) =>
  readPackage(await openFiles({ ...FILES, ...overrides }));

test('reads the contents of an EPUB 3', async () => {
  expect((await readPackageWith({})).contents).toMatchObject([
    { level: 1, title: 'Spring', href: 'text/0.xhtml' },
    { level: 1, title: 'Autumn', href: 'text/1.xhtml' },
  ]);
});

test('reads the nested contents of an EPUB 2', async () => {
  const createPoint = (title, source, children = '') =>
    `<navPoint><navLabel><text>${title}</text></navLabel><content src="${source}"/>${children}</navPoint>`;
  const { contents } = await readPackageWith({
    'book/package.opf': '<package><item id="toc" href="toc.ncx"/></package>',
    'book/toc.ncx': `<ncx><navMap>${createPoint('Spring', 'a', createPoint('May', 'a#may'))}</navMap></ncx>`,
  });
  expect(contents).toMatchObject([
    { level: 1, title: 'Spring', href: 'a' },
    { level: 2, title: 'May', href: 'a#may' },
  ]);
});

test('orders chapters by the spine, not the manifest', async () => {
  const { chapters } = await readPackageWith({
    'book/package.opf': `<opf:package><opf:item id="a" href="text/0.xhtml"/><opf:item id="b" href="text/1.xhtml"/>
      <opf:itemref idref="b"/><opf:itemref idref="a"/></opf:package>`,
  });
  expect(chapters).toEqual([CHAPTER_PATHS[1], CHAPTER_PATHS[0]]);
});

test('reports an encrypted chapter as DRM', async () => {
  expect(await readPackageWith(createEncryptionFile(CHAPTER_PATHS[1]))).toBe('protected');
});

test('does not report an obfuscated font as DRM', async () => {
  const { chapters } = await readPackageWith(createEncryptionFile('book/serif.otf'));
  expect(chapters).toEqual(CHAPTER_PATHS);
});

test('reads a book that was zipped with its parent directory', async () => {
  const entries = Object.entries(FILES).map(([path, content]) => [`Seasons/${path}`, content]);
  const { chapters } = await readPackage(await openFiles(Object.fromEntries(entries)));
  expect(chapters).toEqual(CHAPTER_PATHS);
});

test.each([
  ['a declared encoding', Buffer.from('<?xml version="1.0" encoding="ISO-8859-1"?>thé', 'latin1')],
  ['a UTF-16 byte-order mark', Buffer.from('\ufeff<p>thé</p>', 'utf16le')],
  ['an HTML entity', '<p>th&eacute;</p>'],
  ['a self-closed script', '<script src="a.js"/><p>thé</p>'],
])('reads a chapter with %s', async (_, content) => {
  const archive = await openFiles({ ...FILES, chapter: content });
  expect((await archive.markup('chapter')).textContent).toBe('thé');
});

test.each([
  ['../Images/A%20B.png', { path: 'book/images/a b.png', fragment: '' }],
  ['1.xhtml?x=1#note', { path: 'book/text/1.xhtml', fragment: 'note' }],
  ['#note', { path: 'book/text/0.xhtml', fragment: 'note' }],
  ['../../../../a', { path: 'a', fragment: '' }],
])('resolves the link %s inside the archive', (href, expected) => {
  expect(locate(href, 'book/text/0.xhtml')).toEqual(expected);
});
