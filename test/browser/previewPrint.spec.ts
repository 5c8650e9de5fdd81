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
