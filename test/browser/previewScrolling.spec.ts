import { expect, test } from '../support/browser';
import { openDocumentPage } from '../support/documentPage';

// Sections differ a lot in height per character, so no estimate of the length can be right.
const section = (index) =>
  `## Part ${index}\n\n` +
  (Math.floor(index / 40) % 2
    ? '- a\n- b\n- c\n\n'
    : `${`Words of part ${index}. `.repeat(25)}\n\n`);
const note = (sections) =>
  `# First\n\n${Array.from({ length: sections }, (_, index) => section(index)).join('')}Last line`;

const preview = (page) => page.getByRole('article', { name: 'Preview' });
const scroller = (page) => page.locator('.preview-scroller');
const heading = (page, name) => preview(page).getByRole('heading', { name, exact: true });
const topOf = async (locator) => Math.round((await locator.boundingBox()).y);

/** Scrolls a step each frame, like a fling, and counts what would spoil one. */
function fling(page, step, frames) {
  return scroller(page).evaluate(
    async (element, [step, frames]) => {
      const { get, set } = Object.getOwnPropertyDescriptor(Element.prototype, 'scrollTop');
      const result = { jumps: 0, blanks: 0, interruptions: 0 };
      const interrupt = (top) => (result.interruptions++, set.call(element, top));
      Object.defineProperty(element, 'scrollTop', { get, set: interrupt, configurable: true });
      element.dispatchEvent(new Event('touchstart'));
      for (let frame = 0; frame < frames; frame++) {
        const blocks = [...element.querySelectorAll('.block')];
        const watched = blocks.find((block) => block.getBoundingClientRect().top > 0);
        const before = watched.getBoundingClientRect().top;
        element.scrollBy(0, step);
        await new Promise(requestAnimationFrame);
        if (Math.abs(watched.getBoundingClientRect().top - before + step) > 1) result.jumps++;
        const { top, bottom } = element.querySelector('article').getBoundingClientRect();
        if (top > 0 || bottom < innerHeight) result.blanks++;
      }
      element.dispatchEvent(new Event('touchend'));
      delete element.scrollTop;
      return result;
    },
    [step, frames],
  );
}

test('a long note scrolls without jumps, and both of its ends can be reached', async ({ page }) => {
  const text = note(3000);
  const { channel } = await openDocumentPage(page, text, { mode: 'preview' });
  await channel.ask('jumpTo', text.indexOf('## Part 1530\n'));
  await expect(heading(page, 'Part 1530')).toBeInViewport();

  const smooth = { jumps: 0, blanks: 0, interruptions: 0 };
  expect(await fling(page, -300, 40)).toEqual(smooth);
  expect(await fling(page, 300, 40)).toEqual(smooth);
  await expect(heading(page, 'Part 1530')).toBeInViewport();
  expect(await page.locator('.block').count()).toBeLessThan(80);

  const dragTo = (share) =>
    scroller(page).evaluate((box, share) => box.scrollTo(0, box.scrollHeight * share), share);
  await dragTo(1);
  await expect(preview(page).getByText('Last line')).toBeInViewport({ ratio: 1 });
  await dragTo(0.25);
  await expect(preview(page)).toContainText(/Part 7\d\d\b/);
  await dragTo(0);
  await expect(heading(page, 'First')).toBeInViewport({ ratio: 1 });
  const start = await topOf(heading(page, 'First'));

  // The room above these parts is a poor estimate, which must not show at the top.
  for (const part of [45, 82]) {
    await channel.ask('jumpTo', text.indexOf(`## Part ${part}\n`));
    await expect(heading(page, `Part ${part}`)).toBeInViewport();
    await scroller(page).evaluate(async (box) => {
      for (; box.scrollTop > 0; await new Promise(requestAnimationFrame)) box.scrollBy(0, -390);
    });
    expect(await topOf(heading(page, 'First'))).toBe(start);
  }

  await scroller(page).press('End');
  await expect(preview(page).getByText('Last line')).toBeInViewport({ ratio: 1 });
});

test('the place survives a late picture above it, and a rotation', async ({ page }) => {
  let deliver;
  const picture = new Promise((resolve) => (deliver = resolve));
  const text = note(400).replace('## Part 170\n', '![Tall](tall.svg)\n\n$&');
  const options = { mode: 'preview', linked: { 'tall.svg': picture } };
  const { channel } = await openDocumentPage(page, text, options);
  await channel.ask('jumpTo', text.indexOf('## Part 170\n'));
  await expect(page.locator('.picture')).toBeAttached();
  const place = () => topOf(heading(page, 'Part 170'));
  const before = await place();

  deliver('data:image/svg+xml,<svg xmlns="http://www.w3.org/2000/svg" width="99" height="500"/>');
  await expect(page.getByRole('img', { name: 'Tall' })).toHaveJSProperty('height', 500);
  await expect.poll(place).toBeCloseTo(before, -0.5);

  await page.setViewportSize({ width: 800, height: 390 });
  await expect.poll(place).toBeCloseTo(before, -0.5);
});

async function openShortNote(page, cursorText) {
  const text = note(30).replace('# First', 'First');
  await openDocumentPage(page, text, { position: text.indexOf(cursorText) + cursorText.length });
  await expect(preview(page)).toContainText(/^First[^]*Last line/);
}

test('a key changes only its own text node', async ({ page }) => {
  await openDocumentPage(page, 'First\n\nSecond', { position: 'First'.length });
  await expect(preview(page)).toContainText('Second');
  await preview(page).evaluate((article) => {
    window.changes = [];
    new MutationObserver((records) => changes.push(...records.map(({ type }) => type))).observe(
      article,
      { childList: true, characterData: true, subtree: true },
    );
  });
  await page.keyboard.type('s');
  await expect(preview(page).getByText('Firsts')).toBeInViewport();
  expect(await page.evaluate('changes')).toEqual(['characterData']);
});

test('typing unmounts the distant blocks of a short note without moving the rest', async ({
  page,
}) => {
  await openShortNote(page, 'Words of part 15');
  const expectedTop = await topOf(heading(page, 'Part 15'));
  await page.keyboard.type('!');
  await expect(preview(page)).not.toContainText(/First|Last line/);
  expect(await topOf(heading(page, 'Part 15'))).toBe(expectedTop);
});

for (const [name, sendInput] of Object.entries({
  'pointing at the preview': (page) => scroller(page).hover(),
  'focusing the preview': (page) => scroller(page).focus(),
  'scrolling the source': async (page) => {
    await page.locator('.cm-scroller').hover();
    await page.mouse.wheel(0, 100);
  },
})) {
  test(`after typing, ${name} mounts all of a short note`, async ({ page }) => {
    await openShortNote(page, 'Words of part 15');
    await page.keyboard.type('!');
    await expect(preview(page)).not.toContainText('Last line');
    await expect(async () => {
      await sendInput(page);
      await expect(preview(page)).toContainText(/^First[^]*Last line/, { timeout: 2000 });
    }).toPass();
  });
}

test('a floated picture that overlaps the pane stays mounted during typing', async ({ page }) => {
  const picture = `data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' width='60' height='1500'/%3E`;
  const text = `<img src="tall.svg" alt="Tall" align="right">\n\n${'Line\n\n'.repeat(60)}`;
  await openDocumentPage(page, text, { position: 210, linked: { 'tall.svg': picture } });
  await expect(preview(page).getByAltText('Tall')).toBeInViewport();
  await page.keyboard.type('\n\nTyped\n\n', { delay: 20 });
  await expect(preview(page).getByText('Typed')).toBeInViewport();
  await expect(preview(page).getByAltText('Tall')).toBeInViewport();
});

test('a fling that starts right after typing shows no blank and no jump', async ({ page }) => {
  await page.setViewportSize({ width: 800, height: 400 });
  await openShortNote(page, 'Words of part 15');
  await page.keyboard.type('!');
  await expect(preview(page)).not.toContainText('Last line');
  expect(await fling(page, -120, 15)).toEqual({ jumps: 0, blanks: 0, interruptions: 0 });
});

test('the preview follows the cursor to the end of the note', async ({ page }) => {
  await openShortNote(page, 'First');
  await page.keyboard.type('s');
  await page.keyboard.press('Control+End');
  await page.keyboard.type('!\n\nAppended', { delay: 20 });
  await expect(preview(page).getByText('Last line!')).toBeInViewport();
  await expect(preview(page).getByText('Appended')).toBeInViewport();
});

test('the preview shows what is typed into an emptied note', async ({ page }) => {
  await openShortNote(page, 'Last line');
  await page.keyboard.type('!');
  await page.keyboard.press('Control+a');
  await page.keyboard.press('Delete');
  await expect(preview(page)).toBeEmpty();
  await page.keyboard.type('Anew');
  await expect(preview(page).getByText('Anew')).toBeInViewport();
});
