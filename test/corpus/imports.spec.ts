import fs from 'node:fs';
import path from 'node:path';

import { button, chooseAction, goBack, importFiles, openApp, row } from '../support/app';
import { expect, test } from '../support/browser';
import { corpusFacts, corpusFiles, corpusPath } from '../support/corpus';
import { downloadFrom } from '../support/downloads';

// Tall enough for every row to be drawn.
test.use({ viewport: { width: 390, height: 1600 }, contextOptions: { reducedMotion: 'reduce' } });

async function openAppWith(page, files) {
  await openApp(page);
  await importFiles(
    page,
    files.map((file) => corpusPath(file)),
  );
}

function darkPixels(canvas) {
  const { data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
  return data.filter((value, index) => index % 4 === 1 && value < 160).length;
}

test('every PDF shows its first page and its page count, or the message', async ({ page }) => {
  const pdfs = corpusFacts().pdf;
  await openAppWith(page, corpusFiles('pdf'));
  for (const file of corpusFiles('pdf')) {
    await row(page, path.basename(file)).click();
    if (pdfs[file].needsPassword) {
      await expect(page.getByText("Can't display this PDF"), file).toBeVisible();
    } else {
      await expect(button(page, `1 / ${pdfs[file].pages}`), file).toBeVisible();
      expect(await page.locator('canvas').evaluate(darkPixels), file).toBeGreaterThan(200);
    }
    await goBack(page);
  }
});

test('an import that has been opened is handed over byte for byte', async ({ page }) => {
  const files = [...corpusFiles('other'), ...corpusFiles('epub')];
  await openAppWith(page, files);
  for (const file of files) {
    const name = path.basename(file);
    await row(page, name).click();
    await goBack(page);
    const copy = await downloadFrom(page, () => chooseAction(page, name, 'Open with…'));
    expect(copy.name).toBe(name);
    expect(copy.bytes.equals(fs.readFileSync(corpusPath(file))), file).toBe(true);
  }
});
