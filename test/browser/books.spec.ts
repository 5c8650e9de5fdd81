import { LIMITS } from '@foxleaf/core/limits';

import { button, goBack, importFiles, openApp, row } from '../support/app';
import {
  createDocx,
  createEncryptionFile,
  createEpub,
  createParagraph,
  createWordPart,
  PNG_BASE64,
} from '../support/books';
import { expect, test } from '../support/browser';
import { openBookPage } from '../support/documentPage';
import { preview } from '../support/editor';
import { searchFor } from '../support/searchSteps';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

const FILLER = 'Rain fell on the hills all day. '.repeat(10);
const CHAPTERS = ['Spring', 'Summer', 'Autumn'].map((title) => ({
  title,
  body: `<p>${FILLER}</p>`.repeat(20),
}));

const getNaturalWidth = (image) => image.evaluate(({ naturalWidth }) => naturalWidth);

async function readBook(page, name) {
  await row(page, name).click();
  await button(page, 'Read here').click();
}

test('a book reopens at the chapter that was chosen from its contents', async ({ page }) => {
  await openApp(page);
  await importFiles(page, [{ name: 'seasons.epub', content: createEpub(CHAPTERS) }]);
  await readBook(page, 'seasons.epub');
  await button(page, 'Outline').click();
  await button(page, 'Summer').click();
  const heading = preview(page).getByRole('heading', { name: 'Summer' });
  await expect(heading).toBeInViewport();

  await goBack(page);
  await readBook(page, 'seasons.epub');
  await expect(heading).toBeInViewport();
});

test('a book with DRM says so on its card', async ({ page }) => {
  const content = createEpub(CHAPTERS, createEncryptionFile('book/text/1.xhtml'));
  await openApp(page);
  await importFiles(page, [{ name: 'bought.epub', content }]);
  await readBook(page, 'bought.epub');
  await expect(page.getByText('protected by DRM')).toBeVisible();
  await expect(button(page, 'Open with…')).toBeVisible();
});

test('a search result opens a Word file at the hit', async ({ page }) => {
  const content = createDocx(createParagraph(FILLER).repeat(40) + createParagraph('A kingfisher'));
  await openApp(page);
  await importFiles(page, [{ name: 'birds.docx', content }]);
  await searchFor(page, 'KINGFISHER');
  await row(page, 'birds.docx').getByTestId('mark').click();
  await expect(preview(page).locator('mark', { hasText: 'kingfisher' })).toBeInViewport();
});

test('a link leads to a picture in another chapter', async ({ page }) => {
  const chapters = [
    { title: 'Preface', body: '<a href="4.xhtml#map">See the map</a>' },
    ...CHAPTERS,
    { title: 'Maps', body: '<p id="map"><img src="../Map%201.png" alt="Map"/></p>' },
  ];
  const picture = { 'book/map 1.png': Buffer.from(PNG_BASE64, 'base64') };
  await openBookPage(page, 'epub', createEpub(chapters, picture));
  await page.getByRole('link', { name: 'See the map' }).click();
  await expect(page.getByAltText('Map')).toBeInViewport();
  await expect.poll(() => getNaturalWidth(page.getByAltText('Map'))).toBe(1);
});

test('a Word file loses no number, equation, picture or chart', async ({ page }) => {
  const numbering = `
    <w:abstractNum w:abstractNumId="0">
      <w:lvl w:ilvl="0"><w:start w:val="4"/><w:lvlText w:val="%1)"/></w:lvl>
    </w:abstractNum>
    <w:num w:numId="1"><w:abstractNumId w:val="0"/></w:num>`;
  const body = `
    ${createParagraph('Solve', '<w:numPr><w:ilvl w:val="0"/><w:numId w:val="1"/></w:numPr>')}
    <w:p><m:oMath><m:rad><m:e><m:r><m:t>x</m:t></m:r></m:e></m:rad></m:oMath></w:p>
    <w:p><w:r><w:pict><v:shape><v:imagedata r:id="picture"/></v:shape></w:pict></w:r></w:p>
    <w:p><w:r><w:drawing><a:graphicData uri="drawingml/2006/chart"/></w:drawing></w:r></w:p>`;
  const files = { 'word/numbering.xml': createWordPart('numbering', numbering) };
  await openBookPage(page, 'docx', createDocx(body, files));
  await expect(page.getByRole('listitem')).toHaveText('4) Solve');
  await expect(page.locator('.katex annotation')).toHaveText('\\sqrt{x}');
  await expect.poll(() => getNaturalWidth(page.locator('.picture img'))).toBe(1);
  await expect(page.locator('.picture-chip')).toHaveText('Chart');
});

/** Zip options that declare `bytes` as the size of the main text entry. */
const declareTextSize = (bytes) => ({
  statedSize: (path, size) => (/(document\.xml|2\.xhtml)$/.test(path) ? bytes : size),
});

for (const [format, createBook] of [
  ['epub', (zipOptions) => createEpub(CHAPTERS, {}, zipOptions)],
  ['docx', (zipOptions) => createDocx(createParagraph(FILLER), {}, zipOptions)],
]) {
  for (const [description, bytes, expected] of [
    ['is truncated', createBook().subarray(0, 300), 'unreadable'],
    ['unpacks past its declared size', createBook(declareTextSize(10)), 'unreadable'],
    [
      'exceeds the text limit',
      createBook(declareTextSize(LIMITS.bookTextBytes)),
      'unpacksTooLarge',
    ],
  ]) {
    test(`${format}: a file that ${description} is refused`, async ({ page }) => {
      expect((await openBookPage(page, format, bytes)).opening).toBe(expected);
    });
  }
}
