import { expect, test } from '../support/browser';
import { openDocumentPage } from '../support/documentPage';

const DETAILS = '<details><summary>More</summary>\n\nInside[^b]\n\n</details>\n\n';

const getPreview = (page) => page.getByRole('article', { name: 'Preview' });
const getOpenFlags = (page) =>
  page.locator('details').evaluateAll((elements) => elements.map(({ open }) => open));

/** Opens a note that ends with `markdown`, several screens below the cursor. */
async function openNoteEndingWith(page, markdown) {
  await openDocumentPage(page, `${'Line\n\n'.repeat(60)}Distant\n\n${markdown}`);
  await expect(getPreview(page)).toContainText('Distant');
}

async function unmountByTyping(page, text) {
  await page.keyboard.insertText(text);
  await expect(getPreview(page)).not.toContainText('Distant');
}

const remountBlocks = (page) => page.locator('.preview-scroller').focus();

test('an open details element stays open when its HTML changes while unmounted', async ({
  page,
}) => {
  await openNoteEndingWith(page, `${DETAILS}[^a]: One\n\n[^b]: Two`);
  await page.locator('details').evaluate((details) => (details.open = true));
  await unmountByTyping(page, '!');
  await page.keyboard.insertText(`${'A renumbering citation '.repeat(10)}[^a] `);
  await expect(getPreview(page).getByRole('link', { name: 'Footnote 1' })).toBeVisible();
  await remountBlocks(page);
  await expect.poll(() => getOpenFlags(page)).toEqual([true]);
});

test('identical details elements each keep their own state', async ({ page }) => {
  await openNoteEndingWith(page, DETAILS.repeat(3));
  await page
    .locator('details')
    .first()
    .evaluate((details) => (details.open = true));
  await unmountByTyping(page, '!');
  await remountBlocks(page);
  await expect.poll(() => getOpenFlags(page)).toEqual([true, false, false]);
});

test('a code block keeps its horizontal scroll offset', async ({ page }) => {
  await openNoteEndingWith(page, `~~~js\n${'run(); '.repeat(100)}\n~~~`);
  await page.locator('pre').evaluate((pre) => (pre.scrollLeft = 300));
  await unmountByTyping(page, '!');
  await remountBlocks(page);
  await expect(page.locator('pre')).toHaveJSProperty('scrollLeft', 300);
});

test('an invalid diagram is remounted with its error, not its placeholder', async ({ page }) => {
  await openNoteEndingWith(page, '~~~mermaid\ngraph TD\na -->\n~~~');
  await expect(page.locator('.diagram')).toContainText('Can’t draw this diagram');
  await unmountByTyping(page, '!');
  await getPreview(page).evaluate((article) => {
    const recordText = () => (window.firstText ??= article.querySelector('.diagram')?.textContent);
    new MutationObserver(recordText).observe(article, { childList: true });
  });
  await remountBlocks(page);
  await expect.poll(() => page.evaluate('window.firstText')).toMatch(/^Can’t draw this diagram/);
});
