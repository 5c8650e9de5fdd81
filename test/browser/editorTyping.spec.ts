import { devices } from '@playwright/test';

import { LIMITS } from '@foxleaf/core/limits';

import { expect, test } from '../support/browser';
import { openDocumentPage } from '../support/documentPage';

const textBox = (page) => page.getByRole('textbox', { name: 'Document text' });

async function compose(page, word) {
  const input = await page.context().newCDPSession(page);
  for (let length = 1; length <= word.length; length++) {
    const cursor = { selectionStart: length, selectionEnd: length };
    await input.send('Input.imeSetComposition', { text: word.slice(0, length), ...cursor });
  }
}

/** The text that the app would hold, from the edits that it heard. */
function replay(start, edits) {
  return edits.reduce((before, { revision, spans, resultingLength }, index) => {
    const text = spans.reduceRight(
      (rest, [from, to, insert]) => rest.slice(0, from) + insert + rest.slice(to),
      before,
    );
    expect([revision, resultingLength]).toEqual([index + 1, text.length]);
    return text;
  }, start);
}

test('lists, Tab and pasted CRLF reach the app as numbered edits', async ({ page }) => {
  const { heard, text } = await openDocumentPage(page, '', { mode: 'source' });
  await expect(textBox(page)).toHaveAttribute('spellcheck', 'true');
  await expect(page.getByText('Start writing…')).toBeVisible();

  await page.keyboard.type('- oak\n\n');
  expect(await text()).toBe('- oak\n');

  // Enter as Android's keyboards can send it: as text, with no key.
  await page.keyboard.type('1. elm');
  await page.keyboard.insertText('\n');
  await expect.poll(text).toBe('- oak\n1. elm\n2. ');
  await page.keyboard.insertText('\n');
  await expect.poll(text).toBe('- oak\n1. elm\n');

  for (const key of ['Tab', 'Tab', 'Shift+Tab']) await page.keyboard.press(key);
  await textBox(page).evaluate((box) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData('text/plain', 'a\r\nb\rc');
    box.dispatchEvent(new ClipboardEvent('paste', { clipboardData, cancelable: true }));
  });
  expect(await text()).toBe('- oak\n1. elm\n  a\nb\nc');
  expect(replay('', heard.edited)).toBe(await text());

  for (const key of ['Escape', 'Tab']) await page.keyboard.press(key);
  await expect(textBox(page)).not.toBeFocused();
});

test('a composition ends with only the chosen text, and the counts follow', async ({ page }) => {
  const { channel, heard, text } = await openDocumentPage(page, '');
  await compose(page, 'shan');
  await page.waitForTimeout(2000);
  await channel.ask('settle');
  await page.keyboard.insertText('山');
  await expect.poll(text).toBe('山');
  expect(replay('', heard.edited)).toBe('山');

  await page.keyboard.insertText('上有雪 today');
  await expect.poll(() => heard.counted.at(-1)).toEqual({ words: 5, chars: 10 });
  await page.keyboard.press('ControlOrMeta+a');
  await page.keyboard.insertText('a👍🏽');
  await expect.poll(() => heard.counted.at(-1)).toEqual({ words: 1, chars: 2 });
});

test.describe('with the input handling that CodeMirror uses on Android', () => {
  test.use({ userAgent: devices['Pixel 7'].userAgent });

  test('composed words continue a list, and survive the toolbar', async ({ page }) => {
    const { channel, text } = await openDocumentPage(page, '- ', { mode: 'source', position: 2 });
    await compose(page, 'oak');
    await page.keyboard.insertText('oak\n');
    await expect.poll(text).toBe('- oak\n- ');
    await compose(page, 'elm');
    await channel.ask('run', 'bold');
    await compose(page, 'ash');
    await page.keyboard.insertText('ash');
    await expect.poll(text).toBe('- oak\n- elm**ash**');
  });
});

test('markup is coloured, but not prices or fenced text', async ({ page }) => {
  const note = '# A **b**\n\n$3 and $4, or $x$\n$$\ny\n$$\n```\n**c** $z$\n```';
  await openDocumentPage(page, note, { mode: 'source', position: note.length });
  await page.keyboard.insertText('\nمرحبا');
  await expect(page.locator('.tok-math')).toHaveText(['$x$', '$$', 'y', '$$']);
  await expect(page.locator('.tok-strong')).toHaveText(['b']);
  await expect(page.getByText('مرحبا')).toHaveCSS('direction', 'rtl');
  await expect(page.locator('.cm-line').first()).toHaveCSS('direction', 'ltr');
});

test('LaTeX is completed and not spell-checked, and its items continue', async ({ page }) => {
  const { text } = await openDocumentPage(page, '', { language: 'latex' });
  await expect(textBox(page)).toHaveAttribute('spellcheck', 'false');
  await page.keyboard.type('\\begin{ite');
  await page.getByRole('option', { name: 'itemize' }).click();
  await page.keyboard.type('a\nb\n\nc');
  expect(await text()).toBe('\\begin{itemize}\n  \\item a\n  \\item b\n\\end{itemize}\nc');
});

test('shortcuts work with Ctrl and Meta, and in Preview', async ({ page }) => {
  const { channel, heard, text } = await openDocumentPage(page, 'word', { mode: 'source' });
  await page.keyboard.press('Shift+End');
  await page.keyboard.press('Control+k');
  await page.keyboard.type('a.md');
  expect(await text()).toBe('[word](a.md)');

  for (const key of ['Control+s', 'Meta+e', 'Control+Alt+s']) await page.keyboard.press(key);
  await channel.ask('setLayout', { mode: 'preview', sideBySide: false, wrap: true });
  for (const key of ['Control+\\', 'Meta+f', 'Meta+k', 'x']) await page.keyboard.press(key);
  await channel.ask('setLayout', { mode: 'source', sideBySide: false, wrap: true });
  await page.keyboard.type('x');
  expect(await text()).toBe('[word](a.mdx)');
  expect(heard.shortcut).toEqual(['save', 'cycleMode', 'toggleSplit', 'find']);
});

test('ticking a task in the preview is an edit that can be undone', async ({ page }) => {
  const { channel, text } = await openDocumentPage(page, '- [ ] Read');
  await page.getByRole('checkbox').click();
  await expect.poll(text).toBe('- [x] Read');
  await channel.ask('run', 'undo');
  expect(await text()).toBe('- [ ] Read');
  await expect(page.getByRole('checkbox')).not.toBeChecked();
});

test('find counts, steps and replaces', async ({ page }) => {
  const gap = '\n'.repeat(200);
  const { channel, heard, text } = await openDocumentPage(page, `oak${gap}Oak${gap}oak`);
  await channel.ask('find', 'OAK');
  expect(heard.found.at(-1)).toEqual({ current: 1, total: 3 });
  await channel.ask('stepFind', 1);
  await expect(page.locator('.cm-current-match')).toHaveText('Oak');
  await expect(page.locator('.cm-current-match')).toBeInViewport();

  await channel.ask('replace', 'elm', 'current');
  expect(heard.found.at(-1)).toEqual({ current: 2, total: 2 });
  await channel.ask('replace', 'ash', 'all');
  expect(heard.found.at(-1)).toEqual({ current: 0, total: 0 });
  expect(await text()).toBe(`ash${gap}elm${gap}ash`);
  await channel.ask('run', 'undo');
  expect(await text()).toBe(`oak${gap}elm${gap}oak`);
});

test('a note cannot grow past the size at which it can be opened', async ({ page }) => {
  // Three bytes a character, with room left for two bytes.
  const full = `${'山'.repeat(341)}\n`.repeat(LIMITS.editableBytes / 1024).slice(1) + 'a';
  const { channel, heard } = await openDocumentPage(page, full, { language: 'text' });
  await page.keyboard.type('bcd');
  await channel.ask('settle');
  expect(heard.edited.map(({ spans }) => spans[0][2])).toEqual(['b', 'c']);
  expect(heard.passedLimit).toEqual(['editableBytes']);
  await expect(textBox(page)).toContainText(/^bc山/);
});

test('the preview stops past its limit, and resumes below it', async ({ page }) => {
  const full = `${'山'.repeat(42)}\n\n`.repeat(LIMITS.previewBytes / 128);
  const { heard } = await openDocumentPage(page, full);
  const preview = page.getByRole('article', { name: 'Preview' });
  await expect(preview).toBeVisible();
  await page.keyboard.type('ab');
  await expect(preview).toBeHidden();
  for (const key of ['Backspace', 'Backspace']) await page.keyboard.press(key);
  await expect(preview).toBeVisible();
  expect(heard.passedLimit).toEqual(['previewBytes']);
});
