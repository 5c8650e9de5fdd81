import path from 'node:path';

import { fold } from '@foxleaf/core/text/fold';

import { chooseAction, goBack, importFiles, openApp, row } from '../support/app';
import { expect, test } from '../support/browser';
import { corpusFacts, corpusPath } from '../support/corpus';
import { queryBox, searchFor, untilExtracted } from '../support/searchSteps';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('every PDF phrase is found, and opens on the first page that holds it', async ({ page }) => {
  const pdfs = Object.entries(corpusFacts().pdf);
  await openApp(page);
  await importFiles(
    page,
    pdfs.map(([file]) => corpusPath(file)),
  );
  await searchFor(page, '');
  await untilExtracted(page);

  for (const [file, { pages, phrases, needsPassword, noTextLayer }] of pdfs) {
    const name = path.basename(file);
    const marked = async () =>
      fold((await row(page, name).getByTestId('mark').allTextContents()).join());

    if (needsPassword || noTextLayer) {
      await queryBox(page).fill(name);
      await expect.poll(marked).toBe(name);
      await chooseAction(page, name, 'Details');
      await expect(
        page.getByText(needsPassword ? /needs a password/ : /no text layer/),
      ).toBeVisible();
      await page.keyboard.press('Escape');
      continue;
    }
    for (const { text, allPages } of phrases) {
      await queryBox(page).fill(text);
      await expect.poll(marked).toBe(fold(text));
      await row(page, name).click();
      await expect(page.getByText(`${allPages[0]} / ${pages}`, { exact: true })).toBeVisible();
      await goBack(page);
    }
  }
});
