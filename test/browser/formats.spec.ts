import { LIMITS } from '@foxleaf/core/limits';

import { importFiles, openApp, row } from '../support/app';
import { PNG_BASE64 } from '../support/books';
import { expect, test } from '../support/browser';
import { openDocumentPage } from '../support/documentPage';
import { preview } from '../support/editor';
import { queryBox, searchFor } from '../support/searchSteps';

const NOTEBOOK = JSON.stringify({
  cells: [
    { cell_type: 'markdown', source: '# Rainfall\n\nThe mean is $\\mu$.' },
    {
      cell_type: 'code',
      source: 'import weather',
      outputs: [
        { output_type: 'stream', name: 'stdout', text: 'Zürich 1134' },
        { output_type: 'display_data', data: { 'image/png': PNG_BASE64, 'text/plain': 'Plot' } },
      ],
    },
  ],
});

const openPreview = (page, format, text) =>
  openDocumentPage(page, text, { format, language: 'plain', mode: 'preview', editable: false });

const getArticle = (page) => page.getByRole('article', { name: 'Preview' });

test('a table keeps its header over its columns while it scrolls both ways', async ({ page }) => {
  const createRow = (prefix) => Array.from({ length: 12 }, (_, index) => prefix + index).join();
  await openPreview(page, 'table', createRow('head') + `\n${createRow('cell')}`.repeat(500));
  await page.getByRole('cell', { name: 'cell0' }).first().hover();
  await page.mouse.wheel(2000, 4000);

  const header = page.locator('.preview-pinned th', { hasText: 'head11' });
  await expect(header).toBeVisible();
  await expect(header).toBeInViewport({ ratio: 0.9 });
  const cell = page.getByRole('cell', { name: 'cell11' }).last();
  const getOffset = async () => (await header.boundingBox()).x - (await cell.boundingBox())?.x;
  await expect.poll(getOffset).toBe(0);
});

test('a notebook shows its Markdown, math, code and outputs', async ({ page }) => {
  await openPreview(page, 'notebook', NOTEBOOK);
  const article = getArticle(page);
  await expect(article.getByRole('heading')).toHaveText('Rainfall');
  await expect(article.locator('.katex annotation')).toHaveText('\\mu');
  await expect(article.locator('code span').first()).toHaveText('import');
  await expect(article.getByText('Zürich 1134')).toBeVisible();
  await expect(article.getByAltText('Plot')).toBeVisible();
});

test('search reads the outputs of a UTF-16 notebook, but not its pictures', async ({ page }) => {
  const content = Buffer.from(`\ufeff${NOTEBOOK}`, 'utf16le');
  await openApp(page);
  await importFiles(page, [{ name: 'rain.ipynb', content }]);
  await searchFor(page, 'Zürich');
  const snippetHit = row(page, 'rain.ipynb').getByTestId('mark');
  await expect(snippetHit).toHaveText('Zürich');
  await queryBox(page).fill(PNG_BASE64.slice(0, 12));
  await expect(page.getByText('Nothing found')).toBeVisible();

  await queryBox(page).fill('Zürich');
  await snippetHit.click();
  await expect(preview(page).locator('mark')).toHaveText('Zürich');
});

// The `page` fixture fails a test on any outside request or content policy error.
test('nothing in an HTML file runs or loads', async ({ page }) => {
  const html = `<!doctype html><meta http-equiv="refresh" content="0;url=https://example.invalid/">
    <link rel="stylesheet" href="https://example.invalid/a.css">
    <style>@import "https://example.invalid/b.css"; h1 { background: url(https://example.invalid/c) }</style>
    <script>window.hasRun = true</script>
    <h1 onclick="window.hasRun = true">Menu</h1>
    <img src="https://example.invalid/d.png" alt="Soup" onerror="window.hasRun = true">
    <iframe src="https://example.invalid/"></iframe>`;
  await openPreview(page, 'html', html);
  await getArticle(page).getByRole('heading').click();
  await expect(page.locator('.picture-chip')).toHaveText('Soup');
  expect(await page.evaluate('window.hasRun')).toBeUndefined();
});

test('nothing in an SVG file runs or loads', async ({ page }) => {
  const svg = `<svg width="40" height="30" onload="top.hasRun = true">
    <script>top.hasRun = true</script><image href="https://example.invalid/a.png"/></svg>`;
  await openPreview(page, 'svg', svg);
  await expect(page.getByAltText('Drawing')).toHaveJSProperty('naturalWidth', 40);
  expect(await page.evaluate('window.hasRun')).toBeUndefined();
});

test('a tap zooms a drawing in, and a second tap zooms it out', async ({ page }) => {
  await openPreview(page, 'svg', '<svg width="900" height="300"/>');
  const drawing = page.getByAltText('Drawing');
  const width = await drawing.evaluate(({ offsetWidth }) => offsetWidth);
  await page.locator('.picture').click();
  await expect(drawing).toHaveJSProperty('offsetWidth', 3 * width);
  await page.locator('.picture').click();
  await expect(drawing).toHaveJSProperty('offsetWidth', width);
});

test('an HTML layout table is flattened, and a data table inside it is kept', async ({ page }) => {
  const prices = '<table><tr><td>Tea</td><td>3</td></tr></table>';
  await openPreview(page, 'html', `<table><tr><td>Receipt</td><td>${prices}</td></tr></table>`);
  await expect(getArticle(page).getByRole('cell')).toHaveText(['Tea', '3']);
  await expect(getArticle(page).getByText('Receipt')).toBeVisible();
});

test('an HTML file past the preview limit is reported', async ({ page }) => {
  const line = `<p>${'a'.repeat(1020)}\n`;
  const { heard } = await openPreview(page, 'html', line.repeat(LIMITS.previewBytes / 1024 + 1));
  await expect.poll(() => heard.passedLimit).toEqual(['previewBytes']);
});
