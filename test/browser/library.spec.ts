import { seedBrowser, storageWith } from '../../bench/app/seed';
import {
  button,
  chooseAction,
  chooseTheme,
  documentFrame,
  goBack,
  openApp,
  row,
  rows,
  startNote,
  tab,
} from '../support/app';
import { expect, test } from '../support/browser';

const PHONE = { width: 390, height: 800 };
const TABLET = { width: 1280, height: 800 };

const title = (page) => page.getByRole('textbox', { name: 'Title' });
const menu = (page, name) => page.getByRole('dialog', { name });

async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

test.describe('with a touch screen', () => {
  test.use({ hasTouch: true });

  test('a card answers a tap, a hold, the mouse and the keyboard', async ({ page, context }) => {
    await openApp(page, '?samples');
    const lisbon = row(page, 'Trip to Lisbon');
    for (const open of [() => lisbon.tap(), () => lisbon.click(), () => lisbon.press('Enter')]) {
      await open();
      await expect(title(page)).toHaveValue('Trip to Lisbon');
      await goBack(page);
    }

    await lisbon.hover();
    const centre = await centreOf(lisbon);
    const session = await context.newCDPSession(page);
    const touch = (type, touchPoints) =>
      session.send('Input.dispatchTouchEvent', { type, touchPoints });
    const finger = { down: () => touch('touchStart', [centre]), up: () => touch('touchEnd', []) };
    for (const pointer of [page.mouse, finger]) {
      await pointer.down();
      await expect(menu(page, 'Trip to Lisbon')).toBeVisible();
      await pointer.up();
      await button(page, 'Details').click();
      await expect(menu(page, 'Details')).toContainText('Trip to Lisbon.md');
      await page.keyboard.press('Escape');
      await expect(lisbon).toBeVisible();
    }

    await button(page, 'Add').tap();
    await expect(menu(page, 'Add')).toBeVisible();
    await page.touchscreen.tap(20, 20);
    await expect(menu(page, 'Add')).toBeHidden();

    await chooseAction(page, 'Trip to Lisbon', 'Rename');
    await expect(page.getByRole('textbox', { name: 'Name' })).toBeFocused();
    await page.keyboard.type('Porto\n');
    await expect(row(page, 'Porto')).toBeVisible();
  });
});

async function openLongLibrary(page, baseURL) {
  const notes = Array.from({ length: 500 }, (_, hoursAgo) => ({
    fileName: `Note ${hoursAgo}.md`,
    kind: 'markdown',
    content: 'Rain fell.',
    hoursAgo,
  }));
  await seedBrowser(page, baseURL, await storageWith(notes));
  await openApp(page);
}

test('a list that gets a scroll event while it is covered shows its rows after Back', async ({
  page,
  baseURL,
}) => {
  await openLongLibrary(page, baseURL);
  await row(page, 'Note 25').scrollIntoViewIfNeeded();
  await expect(row(page, 'Note 45')).toContainText('Rain fell.');
  const card = await row(page, 'Note 45').elementHandle();
  await card.click();
  await expect(rows(page)).toHaveCount(0);
  await card.evaluate((element) => {
    while (getComputedStyle(element).overflowY !== 'auto') element = element.parentElement;
    element.dispatchEvent(new Event('scroll'));
  });
  await goBack(page);
  // FlatList updates its window in batches, shortly after it is laid out again.
  await page.waitForTimeout(1000);
  await expect(row(page, 'Note 45')).toBeInViewport();
});

test('a long list draws only what is near, and keeps its place while a note is open', async ({
  page,
  baseURL,
}) => {
  await openLongLibrary(page, baseURL);
  // Cards grow as their excerpts arrive, so each is waited for.
  for (const name of ['Note 25', 'Note 45']) {
    await expect(row(page, name)).toContainText('Rain fell.');
    await row(page, name).scrollIntoViewIfNeeded();
  }
  await expect(row(page, 'Note 65')).toBeAttached();
  await row(page, 'Note 45').click();
  await expect(title(page)).toHaveValue('Note 45');
  await expect(rows(page)).toHaveCount(0);
  await title(page).fill('Drizzle');
  await button(page, 'More').click();
  await page.getByRole('button', { name: /^Find/ }).click();
  await expect(page.getByRole('textbox', { name: /^Find/ })).toBeFocused();
  await goBack(page);
  await expect(row(page, 'Drizzle')).toBeInViewport();
  expect(await rows(page).count()).toBeLessThan(120);
});

test('the open note keeps its text, cursor and undo history across the wide layout', async ({
  page,
}) => {
  await openApp(page, '?samples');
  const source = await startNote(page, { text: 'fern' });
  await page.keyboard.press('ArrowLeft');

  await page.setViewportSize(TABLET);
  await expect(row(page, 'Untitled')).toBeVisible();
  await page.keyboard.type('!');
  await expect(source).toHaveText('fer!n');
  await page.setViewportSize(PHONE);
  await expect(rows(page)).toHaveCount(0);
  await page.keyboard.press('Control+z');
  await expect(source).toHaveText('fern');

  await page.setViewportSize(TABLET);
  await button(page, 'Hide list').click();
  await expect(rows(page)).toHaveCount(0);
  await button(page, 'Show list').click();
  for (const name of ['Trip to Lisbon', 'compose.yml', 'Fourier notes'])
    await row(page, name).click();
  await expect(title(page)).toHaveValue('Fourier notes');
  await goBack(page);
  await expect(page.getByText('Your notes and files open here')).toBeVisible();

  await row(page, 'fern').click();
  await chooseAction(page, 'fern', 'Delete');
  await button(page, 'Delete').click();
  await expect(page.getByText('Your notes and files open here')).toBeVisible();
});

test('the theme reaches screens and pages, outlasts a restart, and can follow the system', async ({
  page,
}) => {
  const INK = { light: 'rgb(51, 38, 31)', dark: 'rgb(246, 238, 230)' };
  await page.setViewportSize(TABLET);
  await openApp(page, '?samples');
  await chooseTheme(page, 'Dark');
  await page.reload();
  await row(page, 'Trip to Lisbon').click();
  const expectTheme = async (theme) => {
    await expect(page.getByRole('heading', { name: 'Library' })).toHaveCSS('color', INK[theme]);
    await expect(documentFrame(page).locator('.cm-content')).toHaveCSS('color', INK[theme]);
  };
  await expectTheme('dark');
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(0, 0, 0)');

  await chooseTheme(page, 'System');
  await expectTheme('light');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expectTheme('dark');
});

test.describe('motion', () => {
  async function countAnimations(page, runSteps) {
    await page.evaluate(() => (window.animationCount = 0));
    await runSteps(page);
    await page.evaluate(
      () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
    );
    return page.evaluate(() => window.animationCount);
  }

  // A card glides only if its pin is stored within GLIDE_WINDOW_MS, which a stalled machine can miss.
  async function pinTwoItems(page) {
    for (const name of ['Reading tracks.pdf', 'Fourier notes']) {
      await chooseAction(page, name, 'Pin');
      await expect(rows(page).first()).toContainText(name);
    }
  }

  async function visitAboutScreen(page) {
    await tab(page, 'Settings').click();
    await page.getByRole('button', { name: 'About' }).click();
    await goBack(page);
    await tab(page, 'Library').click();
    await expect(rows(page).first()).toBeVisible();
  }

  test.beforeEach(async ({ page }) => {
    await openApp(page, '?samples');
    await page.evaluate(() => addEventListener('animationstart', () => window.animationCount++));
  });

  test('the fox and the cards are animated', async ({ page }) => {
    expect(await countAnimations(page, pinTwoItems)).toBeGreaterThan(0);
    expect(await countAnimations(page, visitAboutScreen)).toBeGreaterThan(0);
  });

  test('turning reduce-motion on stops the animations', async ({ page }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    expect(await countAnimations(page, pinTwoItems)).toBe(0);
    expect(await countAnimations(page, visitAboutScreen)).toBe(0);
    const plusIcon = button(page, 'Add').locator('> div');
    await expect(plusIcon).toHaveCSS('transform', 'matrix(1, 0, 0, 1, 0, 0)');
  });
});
