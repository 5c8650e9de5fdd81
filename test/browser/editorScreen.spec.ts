import {
  button,
  createNote,
  documentFrame,
  goBack,
  importFiles,
  openApp,
  row,
  rows,
  startNote,
  tab,
} from '../support/app';
import { expect, test } from '../support/browser';
import { preview, savedChip, source, sourceLines } from '../support/editor';

const PORTRAIT = { width: 390, height: 800 };
const UNDER_KEYBOARD = { width: 390, height: 360 };

const numbered = (count, line) => Array.from({ length: count }, (_, n) => line(n + 1)).join('\n');

const chapters = numbered(40, (n) => `## Chapter ${n}\n\n${'Rain fell on the den. '.repeat(9)}\n`);

async function isSideBySide(page) {
  const [left, right] = [await source(page).boundingBox(), await preview(page).boundingBox()];
  return right.x >= left.x + left.width;
}

async function more(page, action) {
  await button(page, 'More').click();
  await button(page, action).click();
}

test.beforeEach(({ page }) => openApp(page));

test('text typed just before Back is kept, and names the note', async ({ page }) => {
  await startNote(page);
  const back = await button(page, 'Back').elementHandle();
  await page.keyboard.type('plum');
  await back.evaluate((element) => element.click());
  await row(page, 'plum').click();
  await expect(source(page)).toHaveText('plum');
});

test('hardware keys reach the note again after a dialog closes', async ({ page }) => {
  await startNote(page, { text: 'plum' });
  await more(page, 'Rename');
  await expect(page.getByRole('textbox', { name: 'Name' })).toBeFocused();
  await page.keyboard.type('Fruit\n');
  await expect.poll(() => source(page).evaluate(() => document.hasFocus())).toBe(true);
  await page.keyboard.type('s');
  await expect(source(page)).toHaveText('plums');
});

test('rotating and widening keep the text, the cursor and undo', async ({ page }) => {
  await startNote(page);
  await page.keyboard.type('fern');
  await page.keyboard.press('ArrowLeft');
  await page.setViewportSize({ width: 844, height: 390 });
  await page.setViewportSize({ width: 1280, height: 800 });
  await expect(rows(page)).toHaveCount(1);
  await page.keyboard.type('X');
  await expect(source(page)).toHaveText('ferXn');
  await button(page, 'Undo').click();
  await button(page, 'Undo').click();
  await expect(page.getByText('0 words · 0 characters · 0 min')).toBeVisible();
});

test('shortcuts change the mode, and Split follows the orientation but not the keyboard', async ({
  page,
}) => {
  await createNote(page, { title: 'Den', text: '# Den' });
  await row(page, 'Den').click();
  await expect(source(page)).toHaveText('# Den');
  await page.keyboard.press('Control+e');
  await expect(source(page)).toBeHidden();
  await page.keyboard.press('Meta+e');
  await expect(tab(page, 'Edit')).toHaveAttribute('aria-selected', 'true');

  await tab(page, 'Preview').click();
  await page.keyboard.press('Control+\\');
  await expect(source(page)).toBeVisible();
  await page.setViewportSize(UNDER_KEYBOARD);
  await expect(button(page, 'Bold')).toBeInViewport();
  expect(await isSideBySide(page)).toBe(false);
  await page.setViewportSize({ width: 844, height: 390 });
  await expect.poll(() => isSideBySide(page)).toBe(true);
  await page.setViewportSize(PORTRAIT);
  await expect.poll(() => isSideBySide(page)).toBe(false);
});

test('a text note has no preview, and keeps its last line above the keyboard', async ({ page }) => {
  await startNote(page, { kind: 'Text', text: numbered(60, (n) => `line ${n}`) });
  await page.keyboard.press('Control+e');
  await expect(tab(page, 'Preview')).toBeHidden();
  await sourceLines(page).last().click();
  await page.setViewportSize(UNDER_KEYBOARD);
  await expect(source(page).getByText('line 60')).toBeInViewport({ ratio: 0.9 });
  await expect(button(page, 'Undo')).toBeInViewport({ ratio: 1 });
});

test('the toolbar formats, keeps the focus and links a picture', async ({ page }) => {
  await startNote(page);
  await button(page, 'Bold').click();
  await expect(source(page)).toHaveText('****');
  await page.keyboard.type('owl');
  await expect(source(page)).toHaveText('**owl**');
  await page.keyboard.press('End');

  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Image').click();
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="24" height="24"/>';
  await (
    await chooser
  ).setFiles({ name: 'my plot (1).svg', mimeType: 'image/svg+xml', buffer: Buffer.from(svg) });
  await expect(source(page)).toContainText('plot');
  await tab(page, 'Split').click();
  await expect(preview(page).locator('img')).toHaveJSProperty('naturalWidth', 24);
});

test('find and replace count their matches, and the outline jumps', async ({ page }) => {
  await startNote(page, { text: chapters });
  await more(page, 'Outline');
  await button(page, 'Chapter 7').click();
  await expect(source(page).getByText('Chapter 7')).toBeInViewport();

  await more(page, 'Find');
  await page.getByRole('textbox', { name: 'Find' }).fill('chapter');
  await expect(page.getByText('7 of 40')).toBeVisible();
  await page.keyboard.press('Enter');
  await expect(page.getByText('8 of 40')).toBeVisible();
  await page.getByRole('textbox', { name: 'Replace with' }).fill('Part');
  await button(page, 'Replace all').click();
  await expect(page.getByText('No matches')).toBeVisible();
  await expect(source(page)).toContainText('Part 8');
});

test('a link opens the item it names, or says that there is none', async ({ page }) => {
  await importFiles(page, [
    { name: 'index.md', content: '[next](docs/other.md) and [gone](lost.md)' },
    { name: 'other.md', content: '# The other one' },
  ]);
  await row(page, 'index.md').click();
  await preview(page).getByRole('link', { name: 'gone' }).click();
  await expect(page.getByText("“lost.md” isn't in your library")).toBeVisible();
  await preview(page).getByRole('link', { name: 'next' }).click();
  await expect(preview(page).getByRole('heading')).toHaveText('The other one');
  await tab(page, 'Source').click();
  await expect(source(page)).toHaveText('# The other one');
});

test('an import is read-only until Edit, and keeps its accents over a restart', async ({
  page,
}) => {
  await importFiles(page, [{ name: 'menu.txt', content: [0x74, 0x68, 0xe9] }]);
  await row(page, 'menu.txt').click();
  await source(page).click();
  await page.keyboard.type('zz');
  await expect(source(page)).toHaveText('thé');

  await button(page, 'Edit').click();
  await expect(page.getByText('1 word · 3 characters')).toBeVisible();
  await source(page).click();
  await page.keyboard.type(' vert');
  await expect(page.getByText('2 words · 8 characters')).toBeVisible();
  await page.keyboard.press('Control+s');
  await expect(savedChip(page)).toBeVisible();
  await page.reload();
  await row(page, 'menu.txt').click();
  await expect(source(page)).toHaveText('thé vert');
});

test('the Viewer returns to the place that was being read', async ({ page }) => {
  await importFiles(page, [
    { name: 'story.md', content: chapters },
    { name: 'count.py', content: numbered(400, (n) => `value_${n} = 0`) },
  ]);
  await row(page, 'story.md').click();
  await button(page, 'Outline').click();
  await button(page, 'Chapter 9').click();
  await goBack(page);
  await row(page, 'story.md').click();
  await expect(preview(page).getByRole('heading', { name: 'Chapter 9' })).toBeInViewport();
  await goBack(page);

  await row(page, 'count.py').click();
  await expect(documentFrame(page).locator('.cm-lineNumbers')).toBeVisible();
  await source(page).hover({ position: { x: 20, y: 20 } });
  await page.mouse.wheel(0, 50_000);
  await expect(source(page).getByText('value_399')).toBeInViewport();
  await goBack(page);
  await row(page, 'count.py').click();
  await expect(source(page).getByText('value_395')).toBeInViewport();
});
