import { expect, test } from '../support/browser';
import { openDocumentPage } from '../support/documentPage';

const NOTE = Array.from(
  { length: 200 },
  (_, part) => `## Part ${part}.\n\n${'Rain fell on the hills. '.repeat(1 + (part % 5))}\n`,
).join('\n');

const inSource = (page, text) => page.locator('.cm-line', { hasText: text });
const inPreview = (page, name) => page.getByRole('heading', { name });
const layout = (mode, sideBySide = false) => ({ mode, sideBySide, wrap: true });

/** The number of the first heading that shows in a pane. */
const topPart = (page, pane) =>
  page.locator(pane).evaluate((box) => {
    const { top } = box.getBoundingClientRect();
    const first = [...box.querySelectorAll('.cm-line, h2')].find(
      (line) => /Part/.test(line.textContent) && line.getBoundingClientRect().bottom > top,
    );
    return Number(/\d+/.exec(first?.textContent));
  });

test('the panes scroll together both ways, and modes keep the place', async ({ page }) => {
  const { channel } = await openDocumentPage(page, NOTE);
  const tops = () => Promise.all([topPart(page, '.source-pane'), topPart(page, '.preview-pane')]);
  let reached = 0;
  for (const pane of ['.source-pane', '.preview-pane']) {
    await page.locator(pane).hover();
    await page.mouse.wheel(0, 3000);
    await expect(async () => {
      const [source, preview] = await tops();
      expect(source).toBeGreaterThan(reached + 10);
      expect(Math.abs(source - preview)).toBeLessThanOrEqual(1);
      reached = source;
    }).toPass({ timeout: 15_000 });
  }

  const { position } = (await channel.ask('outline'))[120];
  await channel.ask('jumpTo', position);
  await expect.poll(tops).toEqual([120, 120]);

  await channel.ask('setLayout', layout('preview'));
  await expect(inPreview(page, 'Part 120.')).toBeInViewport();
  await page.mouse.wheel(0, 2000);
  await expect.poll(() => topPart(page, '.preview-pane')).toBeGreaterThan(130);
  const read = await topPart(page, '.preview-pane');
  await channel.ask('setLayout', layout('split'));
  await expect(inSource(page, `Part ${read}.`)).toBeInViewport();

  await page.keyboard.press('End');
  await page.keyboard.type(' Edited');
  await expect(inSource(page, 'Part 120. Edited')).toBeInViewport();
  await expect(inPreview(page, 'Part 120. Edited')).toBeInViewport();
});

test('the cursor stays in view above the keyboard, and rotation loses nothing', async ({
  page,
}) => {
  const lines = Array.from({ length: 60 }, (_, line) => `line ${line + 1} `).join('\n');
  const { channel, heard, text } = await openDocumentPage(page, lines, { mode: 'source' });
  await page.locator('.source-pane').hover();
  await page.mouse.wheel(0, 2000);
  await inSource(page, 'line 60').click();
  await page.setViewportSize({ width: 390, height: 380 });
  await expect(inSource(page, 'line 60')).toBeInViewport({ ratio: 1 });

  await page.keyboard.type('fern');
  await page.setViewportSize({ width: 800, height: 160 });
  await channel.ask('setLayout', layout('source', true));
  await expect(inSource(page, 'fern')).toBeInViewport({ ratio: 1 });
  await channel.ask('settle');
  expect(heard.moved.at(-1)).toBe(lines.length + 4);
  await channel.ask('run', 'undo');
  expect(await text()).not.toContain('fern');
});

test('a note opens at its cursor, and takes hardware keys there', async ({ page }) => {
  await openDocumentPage(page, NOTE, { position: NOTE.indexOf('Part 150.'), focus: false });
  await expect(inSource(page, 'Part 150.')).toBeInViewport();
  await expect(inPreview(page, 'Part 150.')).toBeInViewport();
  await page.keyboard.type('A ');
  await expect(inSource(page, '## A Part 150.')).toBeVisible();
});

for (const mode of ['source', 'preview']) {
  test(`a library search opens at its first hit, in ${mode}`, async ({ page }) => {
    const text = `${NOTE}\nCrème brûlée\n\n${NOTE}`;
    await openDocumentPage(page, text, { mode, query: 'creme' });
    await expect(page.locator(`.${mode}-pane mark`)).toHaveText('Crème');
    await expect(page.locator(`.${mode}-pane mark`)).toBeInViewport();
  });
}

test('code is numbered, coloured and read-only, and keeps its place', async ({ page }) => {
  const line = (_, number) => `def step_${number}(): return "${'long '.repeat(20)}"`;
  const code = Array.from({ length: 3000 }, line).join('\n');
  const position = code.indexOf('def step_2000(');
  const options = { language: 'python', editable: false, position };
  const { channel, heard, text } = await openDocumentPage(page, code, options);
  await expect(inSource(page, 'step_2000(').locator('.tok-keyword').first()).toBeInViewport();
  await expect(page.locator('.cm-gutters').getByText('2001')).toBeInViewport();
  await expect(page.getByRole('textbox')).toHaveAttribute('spellcheck', 'false');

  await page.keyboard.type('x');
  await channel.ask('run', 'indent');
  expect(await text()).toBe(code);

  await channel.ask('setLayout', { ...layout('source'), wrap: false });
  await expect(inSource(page, 'step_2025(')).toBeInViewport();
  await channel.ask('settle');
  expect(heard.moved).toEqual([]);
  await page.locator('.source-pane').hover();
  await page.mouse.wheel(0, 256);
  await expect.poll(() => heard.moved.at(-1)).toBe(code.indexOf('def step_2010('));
});
