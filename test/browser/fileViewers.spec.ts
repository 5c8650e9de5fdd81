import fs from 'node:fs';
import path from 'node:path';

import { textPdf } from '../../dev/samples/textPdf';
import { button, goBack, importFiles, openApp, row, rows } from '../support/app';
import { expect, test } from '../support/browser';
import { downloadFrom } from '../support/downloads';

test.use({ hasTouch: true });

const ICON = fs.readFileSync(path.join(__dirname, '../../apps/mobile/assets/icon.png'));

/** Each finger moves along the middle of the screen, from one x to another. */
async function touch(page, ...fingers) {
  const devtools = await page.context().newCDPSession(page);
  const send = (type, touchPoints) =>
    devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
  for (let step = 0; step <= 8; step++) {
    const points = fingers.map(([from, to], id) => ({
      id,
      x: from + ((to - from) * step) / 8,
      y: 350,
    }));
    await send(step === 0 ? 'touchStart' : 'touchMove', points);
  }
  await send('touchEnd', []);
}

const spread = (page) => touch(page, [165, 25], [225, 365]);
const widthOf = (picture) => async () => (await picture.boundingBox())?.width;

test('a PDF turns by button, swipe and number, and not while zoomed', async ({ page }) => {
  const sheet = page.locator('canvas');
  const expectPage = async (number) => {
    await expect(button(page, `${number} / 5`)).toBeVisible();
    await expect(sheet).toHaveAccessibleName(`Page ${number}`);
  };
  await openApp(page);
  await importFiles(page, [{ name: 'Guide.PDF', content: textPdf([...'ABCDE']) }]);
  await row(page, 'Guide.PDF').click();
  await expectPage(1);
  await expect(button(page, 'Previous page')).toBeDisabled();

  await button(page, 'Next page').click();
  await expectPage(2);
  await touch(page, [300, 100]);
  await expectPage(3);

  await spread(page);
  await expect.poll(widthOf(sheet)).toBeGreaterThan(700);
  await touch(page, [300, 100]);
  await page.mouse.dblclick(195, 350);
  await expect.poll(widthOf(sheet)).toBeLessThan(390);
  await expectPage(3);
  await touch(page, [100, 300]);
  await expectPage(2);

  await button(page, '2 / 5').click();
  await page.getByRole('textbox', { name: 'Page number' }).fill('6');
  await page.keyboard.press('Enter');
  await expect(page.getByText('Enter a page from 1 to 5.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Page number' }).fill('5');
  await button(page, 'Go').click();
  await expectPage(5);
  await expect(button(page, 'Next page')).toBeDisabled();

  await goBack(page);
  await expect(row(page, 'Guide.PDF')).toContainText('page 5');
  await page.reload();
  await row(page, 'Guide.PDF').click();
  await expectPage(5);
});

test('a damaged PDF, a picture and an unknown file can each be handed over', async ({ page }) => {
  const broken = { name: 'broken.pdf', content: Buffer.from('%PDF-1.7 and no more') };
  const unknown = { name: 'Tür [2] 100%.xyz', content: Buffer.of(1, 0, 2) };
  await openApp(page);
  await importFiles(page, [broken, unknown, { name: 'fox.png', content: ICON }]);

  await row(page, broken.name).click();
  await expect(page.getByText("Can't display this PDF")).toBeVisible();
  const opened = await downloadFrom(page, () => button(page, 'Open with…').last().click());
  expect(opened).toEqual({ name: broken.name, bytes: broken.content });
  await goBack(page);

  await row(page, unknown.name).click();
  await expect(page.getByText('File · 3 B').last()).toBeVisible();
  const shared = await downloadFrom(page, () => button(page, 'Share').click());
  expect(shared).toEqual({ name: unknown.name, bytes: unknown.content });
  await goBack(page);

  await row(page, 'fox.png').click();
  const picture = page.getByRole('img', { name: 'fox.png' }).first();
  await expect.poll(widthOf(picture)).toBe(358);
  await spread(page);
  await expect.poll(widthOf(picture)).toBeGreaterThan(700);
});

test('?samples fills an empty library, and only once', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 1400 });
  await openApp(page, '?samples');
  await openApp(page, '?samples');
  await expect(rows(page)).toHaveCount(8);
  await expect(rows(page).first()).toContainText('Analysis II, sheet 4');
});
