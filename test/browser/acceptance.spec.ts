import fs from 'node:fs';

import { textPdf } from '../../dev/samples/textPdf';
import {
  button,
  chooseAction,
  createNote,
  goBack,
  importFiles,
  openApp,
  row,
  rows,
  startNote,
  tab,
} from '../support/app';
import { backUpNow, chooseBackup, restoreBy } from '../support/backupSteps';
import { expect, test } from '../support/browser';
import { preview, savedChip, selectedText, source, sourceLines } from '../support/editor';
import { zipWith } from '../support/zipTool';

const THREE_NOTES = [
  { title: 'Apples', text: 'crisp' },
  { title: 'Shopping', text: 'one ripe banana, please' },
  { title: 'Cherries', text: 'sweet' },
];

async function createNotes(page, notes) {
  for (const note of notes) await createNote(page, note);
}

test.beforeEach(({ page }) => openApp(page));

test('1. a fresh install shows the fox and two buttons', async ({ page }) => {
  await expect(page.getByRole('img', { name: /fox/i })).toBeVisible();
  await expect(button(page, 'Create your first note')).toBeVisible();
  await expect(button(page, 'Import a file')).toBeVisible();
});

test('2. typed text is saved by itself and outlives the app', async ({ page }) => {
  await startNote(page);
  await page.keyboard.type('# Hi');
  await expect(page.getByText('1 word · 4 characters')).toBeVisible();
  await expect(savedChip(page)).toBeVisible();

  await page.reload();
  await rows(page).click();
  await expect(source(page)).toHaveText('# Hi');
});

test('3. a note of 400 words takes 2 min', async ({ page }) => {
  await createNote(page, { title: 'Essay', text: Array(400).fill('maple').join(' ') });
  await row(page, 'Essay').click();
  await expect(page.getByText('400 words · 2,399 characters · 2 min')).toBeVisible();
});

test('4. a checkbox list continues, and ends on an empty item', async ({ page }) => {
  const lines = () => sourceLines(page).allTextContents();
  await startNote(page);
  await page.keyboard.type('- [ ] a\n');
  await expect.poll(lines).toEqual(['- [ ] a', '- [ ] ']);
  await page.keyboard.press('Enter');
  await expect.poll(async () => (await lines()).join('\n').trimEnd()).toBe('- [ ] a');
});

test('5. Ctrl+K wraps the selection as a link and selects "url"', async ({ page }) => {
  await startNote(page, { text: 'word' });
  await page.keyboard.press('Shift+Home');
  await page.keyboard.press('Control+k');
  await expect(source(page)).toHaveText('[word](url)');
  expect(await selectedText(page)).toBe('url');
});

test('6. Ctrl+\\ splits a LaTeX note into its heading and typeset math', async ({ page }) => {
  await startNote(page, { kind: 'LaTeX' });
  await page.keyboard.type('\\section{A}\n$x^2$');
  await page.keyboard.press('Control+\\');
  await expect(source(page)).toBeVisible();
  await expect(preview(page).getByRole('heading', { name: 'A', exact: true })).toBeVisible();
  await expect(preview(page).locator('.katex .msupsub')).toHaveText('2');
});

test('7. a PDF outlives its original and reopens at page 3', async ({ page }, testInfo) => {
  const original = testInfo.outputPath('Tracks.pdf');
  fs.writeFileSync(original, textPdf(['Fox', 'Hare', 'Deer', 'Owl']));
  await importFiles(page, [original]);
  fs.rmSync(original);

  await row(page, 'Tracks.pdf').click();
  for (const number of [1, 2]) {
    await expect(page.getByRole('img', { name: `Page ${number}` })).toBeVisible();
    await button(page, 'Next page').click();
  }
  await expect(page.getByText('3 / 4')).toBeVisible();
  await goBack(page);
  await row(page, 'Tracks.pdf').click();
  await expect(page.getByText('3 / 4')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Page 3' })).toBeVisible();
});

test('8. "BANANA" is found in content, and highlighted', async ({ page }) => {
  await createNotes(page, THREE_NOTES);
  await tab(page, 'Search').click();
  await page.getByLabel('Search files').fill('BANANA');
  await expect(page.getByText('Content matches')).toBeVisible();
  await expect(page.getByTestId('mark')).toHaveCount(1);
  await expect(row(page, 'Shopping').getByTestId('mark')).toHaveText('banana');
});

test('9. the oldest item comes first once pinned', async ({ page }) => {
  await createNotes(page, THREE_NOTES);
  await expect(rows(page)).toContainText(['Cherries', 'Shopping', 'Apples']);
  await chooseAction(page, 'Apples', 'Pin');
  await expect(rows(page)).toContainText(['Apples', 'Cherries', 'Shopping']);
});

test('10. "Notes (copy)" is unpinned and has the same content', async ({ page }) => {
  await createNote(page, { title: 'Notes', text: 'moss and fern' });
  await chooseAction(page, 'Notes', 'Pin');
  await chooseAction(page, 'Notes', 'Duplicate');
  await expect(row(page, 'Notes')).toHaveAccessibleName(/pinned/i);
  await expect(row(page, 'Notes (copy)')).not.toHaveAccessibleName(/pinned/i);
  await row(page, 'Notes (copy)').click();
  await expect(source(page)).toHaveText('moss and fern');
});

test('11. five deleted items return from a backup with Replace', async ({ page }) => {
  const kinds = ['Markdown', 'Text', 'LaTeX'];
  const notes = ['Oak', 'Elm', 'Ash', 'Yew', 'Fir'].map((title, index) => ({
    title,
    kind: kinds[index % 3],
    text: `Leaves of the ${title} 🍂`,
  }));
  await createNotes(page, notes);

  const backup = await backUpNow(page);
  await goBack(page);

  await tab(page, 'Library').click();
  for (const { title } of notes) {
    await chooseAction(page, title, 'Delete');
    await button(page, 'Delete').click();
  }
  await expect(button(page, 'Create your first note')).toBeVisible();

  await chooseBackup(page, backup);
  await restoreBy(page, 'Replace');
  await button(page, 'Done').click();
  await expect(rows(page)).toHaveCount(5);
  for (const { title, text } of notes) {
    await row(page, title).click();
    await expect(source(page)).toHaveText(text);
    await goBack(page);
  }
});

test('12. a zip that is no backup is refused and changes nothing', async ({ page }) => {
  await createNote(page, { title: 'Kept', text: 'still here' });
  const buffer = await zipWith({ 'holiday.txt': 'sand' });
  await chooseBackup(page, { name: 'holiday.zip', mimeType: 'application/zip', buffer });
  await expect(page.getByText('Not a valid backup')).toBeVisible();

  await page.reload();
  await expect(rows(page)).toContainText(['Kept']);
  await rows(page).click();
  await expect(source(page)).toHaveText('still here');
});
