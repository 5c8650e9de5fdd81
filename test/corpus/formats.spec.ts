import fs from 'node:fs';
import path from 'node:path';

import { toStoredText } from '@foxleaf/core/text/lineEnds';

import { decodeFile } from '../../packages/pages/src/parts/encoding';
import { goBack, importFiles, openApp, row } from '../support/app';
import { expect, test } from '../support/browser';
import { corpusFacts, corpusPath } from '../support/corpus';
import { openBookPage, openDocumentPage } from '../support/documentPage';
import { preview } from '../support/editor';
import { searchFor } from '../support/searchSteps';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

const readBytes = (file) => fs.readFileSync(corpusPath(file));

function openPreview(page, format, file) {
  const { text } = toStoredText(decodeFile(readBytes(file)));
  const options = { format, language: 'plain', mode: 'preview', editable: false };
  return openDocumentPage(page, text, options);
}

/** Runs in the page. A chapter's id is its index in the spine, followed by a slash. */
const getSpineNumber = (element) => Number(/\d+/.exec(element.closest('[id$="/"]').id)) + 1;

test('every EPUB phrase is found, and opens in its chapter', async ({ page }) => {
  const books = Object.entries(corpusFacts().epub);
  await openApp(page);
  await importFiles(
    page,
    books.map(([file]) => corpusPath(file)),
  );
  for (const [file, { phrase, phraseSpineItem }] of books) {
    await searchFor(page, phrase);
    await row(page, path.basename(file)).getByTestId('mark').click();
    const hit = preview(page).locator('mark.current');
    await expect(hit).toHaveText(phrase);
    await expect(hit).toBeInViewport();
    expect(await hit.evaluate(getSpineNumber), file).toBe(phraseSpineItem);
    await goBack(page);
  }
});

test('the Word file shows its text', async ({ page }) => {
  await openBookPage(page, 'docx', readBytes('other/lorem-ipsum.docx'));
  await expect(page.getByText('Variatio Ipsius')).toBeInViewport();
});

// The counts are those of Python's csv module.
for (const [file, columnCount, rowCount] of [
  ['other/quoted-commas-movies.csv', 15, 1794],
  ['other/semicolon-durham-election.csv', 5, 1505],
  ['other/windows1252-events.csv', 8, 74],
]) {
  test(`${file} shows all its columns and rows`, async ({ page }) => {
    const { channel } = await openPreview(page, 'table', file);
    const article = page.getByRole('article', { name: 'Preview' });
    await expect(article.locator('th')).toHaveCount(columnCount);
    channel.tell('jumpTo', readBytes(file).length);
    await expect(article.locator('tr').last()).toHaveAttribute('data-number', String(rowCount));
  });
}

test('the notebook renders every saved plot and formula', async ({ page }) => {
  const file = 'other/notebook-scipy.ipynb';
  const { channel } = await openPreview(page, 'notebook', file);
  const html = await channel.ask('printableHtml', file);
  const plotCount = String(readBytes(file)).match(/"image\/png": ["[]/g).length;
  expect(html.match(/ src="data:image\/png/g)).toHaveLength(plotCount);
  expect(html).toContain('class="katex"');
  expect(html).not.toContain('class="math-error"');
});

test('the SVG is drawn', async ({ page }) => {
  await openPreview(page, 'svg', 'other/transformer.svg');
  const getWidth = () => page.locator('figure img').evaluate(({ naturalWidth }) => naturalWidth);
  await expect.poll(getWidth).toBeGreaterThan(100);
});
