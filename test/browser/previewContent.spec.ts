import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from '../support/browser';
import { openDocumentPage } from '../support/documentPage';

const DOT = 'data:image/gif;base64,R0lGODlhAQABAAAAACH5BAEKAAEALAAAAAABAAEAAAICTAEAOw==';
const FILLER = 'Plain words fill this paragraph.\n\n'.repeat(2000);
const fence = (language, code) => `\`\`\`${language}\n${code}\n\`\`\`\n\n`;

const preview = (page) => page.getByRole('article', { name: 'Preview' });

test('tasks, code, pictures, links and wide parts all work', async ({ page }) => {
  const code = `const wide = '${'<b>'.repeat(40)}';`;
  const note =
    '- [ ] Buy plums\n- [x] Feed the fox\n\n' +
    `![Kept](img/dot.gif) ![Inline](${DOT}) ![Remote](https://example.com/a.png) ![](gone.png)\n\n` +
    '[Out](https://example.com/) [Other](other.md) [Down](#größe)\n\nمرحبا بالعالم\n\n' +
    fence('js', code) +
    `$$${'x+'.repeat(60)}y$$\n\n|${'Heading|'.repeat(12)}\n|${'-|'.repeat(12)}\n\n` +
    `${FILLER}## Größe\n\n${FILLER}`;
  const options = { mode: 'preview', linked: { 'img/dot.gif': DOT } };
  const { heard, text } = await openDocumentPage(page, note, options);

  await page.getByRole('checkbox', { name: 'Buy plums' }).check();
  await page.getByRole('checkbox', { name: 'Feed the fox' }).uncheck();
  await expect.poll(text).toContain('- [x] Buy plums\n- [ ] Feed the fox');

  await expect(preview(page).locator('.tok-keyword')).toHaveText('const');
  await page.getByRole('button', { name: 'Copy' }).click();
  await expect.poll(() => heard.copy).toEqual([code]);

  for (const name of ['Kept', 'Inline']) {
    await expect(page.getByRole('img', { name })).toHaveJSProperty('naturalWidth', 1);
  }
  await expect(page.locator('.picture-chip')).toHaveText(['Remote', 'gone.png']);
  await expect(preview(page).getByText('مرحبا')).toHaveCSS('direction', 'rtl');

  await expect(preview(page).locator('[tabindex="0"]')).toHaveCount(3);
  const axe = new AxeBuilder({ page }).include('.preview-scroller').withTags(['wcag2a', 'wcag2aa']);
  expect((await axe.analyze()).violations).toEqual([]);

  for (const name of ['Out', 'Other', 'Down']) await page.getByRole('link', { name }).click();
  await expect(page.getByRole('heading', { name: 'Größe' })).toBeInViewport({ ratio: 1 });
  expect(heard.follow).toEqual(['https://example.com/', 'other.md']);
  expect(page.url()).toBe('about:blank');
});

test('a code block too long to be mounted is copied and scrolled as one', async ({ page }) => {
  const line = (_, index) => (index % 7 ? `x = ${index} # ${'wide '.repeat(20)}` : '');
  const code = Array.from({ length: 1000 }, line).join('\n');
  const { heard } = await openDocumentPage(page, fence('py', code), { mode: 'preview' });
  await page.getByRole('button', { name: 'Copy' }).click();
  await expect.poll(() => heard.copy).toEqual([code]);

  const parts = preview(page).locator('pre');
  await parts.first().evaluate((part) => part.scrollTo(120, 0));
  await page.mouse.wheel(0, 600);
  await expect(page.locator('.preview-scroller')).toHaveJSProperty('scrollTop', 600);
  expect(await parts.count()).toBeGreaterThan(1);
  await expect(parts.last()).toHaveJSProperty('scrollLeft', 120);
});

test('find counts what the reader sees, and shows each match', async ({ page }) => {
  const note =
    `One cr**è**me, [a link](creme.md) and $creme$.\n\n${FILLER}${fence('js', 'let creme;')}` +
    `${FILLER}<details><summary>More</summary>\n\nFolded CREME\n\n</details>\n`;
  const { channel, heard } = await openDocumentPage(page, note, { mode: 'preview' });
  const current = page.locator('.found.current');
  const expectMatch = async (number, parts) => {
    await expect.poll(() => heard.found.at(-1)).toEqual({ current: number, total: 3 });
    await expect(current).toHaveText(parts);
    await expect(current.first()).toBeInViewport();
  };

  channel.tell('find', 'creme');
  await expectMatch(1, ['cr', 'è', 'me']);
  channel.tell('stepFind', -1);
  await expectMatch(3, ['CREME']);
  channel.tell('stepFind', -1);
  await expectMatch(2, ['creme']);
  channel.tell('find', '');
  await expect(page.locator('.found')).toHaveCount(0);
});

test('a diagram stays while it is edited, and a bad one says why', async ({ page }) => {
  const note = fence('mermaid', 'graph LR\nOak --> Elm') + fence('mermaid', 'graph LR\nA[open');
  await openDocumentPage(page, note, { position: note.indexOf('Elm') + 3 });
  const drawing = page.getByRole('img', { name: 'Diagram' });
  await expect(drawing).toContainText('Elm');
  await expect(page.locator('.diagram-error')).toContainText('line 2');

  await preview(page).evaluate((article) => {
    const check = () => (window.flickered ||= !article.querySelector('.diagram > svg'));
    new MutationObserver(check).observe(article, { childList: true, subtree: true });
  });
  await page.keyboard.type('wood');
  await expect(drawing).toContainText('Elmwood');
  expect(await page.evaluate('flickered')).toBe(false);
});
