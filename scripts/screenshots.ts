import path from 'node:path';

import { type Browser, chromium, type Page } from '@playwright/test';

import { goBack, openApp, row, tab } from '../test/support/app';
import { launchOptions } from '../test/support/chromium';
import { preview } from '../test/support/editor';
import { serve } from '../test/support/serve';

const IMAGES = path.join(__dirname, '../docs/images');
const PHONE = { width: 390, height: 824 };
const TABLET = { width: 1280, height: 800 };
const GAP = 24;
const SETTLE_MS = 1000;
const PIXEL_RATIO = 2;
/** The samples are dated relative to the clock, so a fixed time gives the same timeline each run. */
const CLOCK_TIME = new Date(2027, 0, 8, 14, 20);

const FRAME = `body { display: flex; gap: ${GAP}px; margin: 0; width: max-content }
  img { border-radius: 28px; outline: 1px solid #8886; outline-offset: -1px }`;

async function capture(page: Page): Promise<string> {
  await page.waitForTimeout(SETTLE_MS);
  return (await page.screenshot({ animations: 'disabled' })).toString('base64');
}

async function openNote(page: Page, name: string, mode: string): Promise<void> {
  await row(page, name).click();
  await tab(page, mode).click();
  await preview(page).locator('.katex').first().waitFor();
}

async function capturePhoneScreens(page: Page): Promise<string[]> {
  await page.setViewportSize(PHONE);
  await openApp(page);
  const emptyLibrary = await capture(page);
  await openApp(page, '?samples');
  const library = await capture(page);
  await page.emulateMedia({ colorScheme: 'dark' });
  await openNote(page, 'Fourier notes', 'Split');
  const editor = await capture(page);
  await goBack(page);
  await tab(page, 'Search').click();
  await page.getByLabel('Search files').fill('light');
  await page.getByText('Content matches').waitFor();
  return [emptyLibrary, library, editor, await capture(page)];
}

async function captureTabletScreens(page: Page): Promise<string[]> {
  await page.setViewportSize(TABLET);
  await openApp(page, '?samples');
  await openNote(page, 'Analysis II, sheet 4', 'Split');
  return [await capture(page)];
}

async function saveSideBySide(browser: Browser, file: string, screens: string[]): Promise<void> {
  const page = await browser.newPage({ deviceScaleFactor: PIXEL_RATIO });
  const pictures = screens.map(
    (screen) => `<img srcset="data:image/png;base64,${screen} ${PIXEL_RATIO}x">`,
  );
  await page.setContent(`<!doctype html><style>${FRAME}</style>${pictures.join('')}`);
  await page.locator('body').screenshot({ path: path.join(IMAGES, file), omitBackground: true });
}

/** Takes the README's pictures from the dev build with its samples. */
async function takeScreenshots(): Promise<void> {
  const server = await serve();
  // deviceScaleFactor alone does not reach a sandboxed iframe, whose text would be blurred.
  const args = [...launchOptions.args, `--force-device-scale-factor=${PIXEL_RATIO}`];
  const browser = await chromium.launch({ ...launchOptions, args });
  try {
    for (const [name, captureScreens] of Object.entries({
      phone: capturePhoneScreens,
      tablet: captureTabletScreens,
    })) {
      const page = await browser.newPage({ baseURL: server.url, deviceScaleFactor: PIXEL_RATIO });
      await page.clock.setSystemTime(CLOCK_TIME);
      await saveSideBySide(browser, `${name}.png`, await captureScreens(page));
    }
  } finally {
    await browser.close();
    server.close();
  }
}

void takeScreenshots();
