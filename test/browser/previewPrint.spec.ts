import { expect, test } from '../support/browser';
import { openDocumentPage } from '../support/documentPage';

const DOT = 'data:image/gif;base64,R0lGODlhAQABAAAAACH5BAEKAAEALAAAAAABAAEAAAICTAEAOw==';
const FILLER = `${'Plain words fill this paragraph. '.repeat(10)}\n\n`.repeat(130);

async function pagesOf(pdf) {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const document = await getDocument({ data: new Uint8Array(pdf) }).promise;
  const pages = [];
  while (pages.length < document.numPages) {
    const { items } = await (await document.getPage(pages.length + 1)).getTextContent();
    pages.push(items.map(({ str }) => str).join(''));
  }
  return pages;
}

/** Exports from the dark theme with the preview hidden, and puts the result in the page's place. */
async function showExport(page, text, language) {
  const options = { language, mode: 'source', theme: 'dark', linked: { 'dot.gif': DOT } };
  const { channel } = await openDocumentPage(page, text, options);
  const html = await channel.ask('printableHtml', 'Oak & </title>');
  await page.goto('about:blank');
  await page.setContent(html);

  expect(html).not.toContain('<script');
  expect(html.match(/font-display: swap/g)).toHaveLength(html.match(/@font-face/g).length);
  await expect(page).toHaveTitle('Oak & </title>');
  await expect(page.locator('article')).toHaveCSS('color', 'rgb(0, 0, 0)');
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(255, 255, 255)');
  await expect(page.locator('.katex')).toHaveCount(1);
  await expect(page.locator('img')).toHaveJSProperty('naturalWidth', 1);
}

test('exported Markdown prints whole and finished', async ({ page }) => {
  const ending = [
    '$$e^{i\\pi}$$ ![Dot](dot.gif)',
    '```mermaid\ngraph LR\nAcorn --> Oak\n```',
    `\`\`\`js\nconst wide = '${'long '.repeat(60)}' + farRight;\n\`\`\``,
    `|${'Heading|'.repeat(19)}Rightmost|\n|${'-|'.repeat(20)}`,
    '<details><summary>More</summary>Was folded</details>',
    'The very last line.',
  ];
  await showExport(page, FILLER + ending.join('\n\n'), 'markdown');
  await expect(page.locator('.tok-keyword')).toHaveText('const');

  const pages = await pagesOf(await page.pdf());
  expect(pages.length).toBeGreaterThan(5);
  expect(pages.join('')).toMatch(/Acorn.*farRight.*Rightmost.*Was folded.*The very last line\./);
  expect(pages.join('')).not.toContain('Copy');
});

test('exported LaTeX prints to its last line', async ({ page }) => {
  const body = `See \\ref{end}.\n\n${FILLER}\\section{End}\\label{end} $x^2$ \\includegraphics{dot.gif}`;
  await showExport(page, `${body}\n\nThe very last line.`, 'latex');
  const pages = await pagesOf(await page.pdf());
  expect(pages[0]).toContain('See 1.');
  expect(pages.at(-1)).toContain('The very last line.');
});

test('a formula and a table that are wider than the page print whole', async ({ page }) => {
  const formula = `\\begin{align*}${'x_i + '.repeat(40)}\\text{FormulaEnd}\\end{align*}`;
  const table = `\\begin{tabular}{*{20}c}${'0.12345 & '.repeat(19)}TableEnd\\end{tabular}`;
  await showExport(page, `${formula}\n\n${table}\\includegraphics{dot.gif}`, 'latex');
  expect((await pagesOf(await page.pdf()))[0]).toMatch(/FormulaEnd.*TableEnd|TableEnd.*FormulaEnd/);
});

test('a page break starts a page, and never a blank one', async ({ page }) => {
  const source = '\\newpage One\\includegraphics{dot.gif}\\newpage\n\n\\clearpage $2$\\newpage';
  await showExport(page, source, 'latex');
  const pages = await pagesOf(await page.pdf());
  expect(pages).toEqual([expect.stringContaining('One'), expect.stringContaining('2')]);
});

test('a large photo is downscaled for printing', async ({ page }) => {
  const photo = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 3200, height: 100 });
    const pixels = new ImageData(canvas.width, canvas.height);
    pixels.data.forEach((_, index) => (pixels.data[index] = (Math.sin(index) * 1e9) & 255));
    canvas.getContext('2d').putImageData(pixels, 0, 0);
    return canvas.toDataURL();
  });
  const options = { mode: 'source', linked: { 'photo.png': photo } };
  const { channel } = await openDocumentPage(page, '![](photo.png)', options);
  await page.setContent(await channel.ask('printableHtml', 'Photo'));
  await expect(page.locator('img')).toHaveJSProperty('naturalWidth', 1600);
});
