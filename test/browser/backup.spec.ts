import fs from 'node:fs';

import { button, chooseAction, goBack, openApp, row, rows, tab } from '../support/app';
import { unzipped } from '../support/backup';
import { backUpNow, chooseBackup, restoreBy } from '../support/backupSteps';
import { expect, test } from '../support/browser';
import { zipWith } from '../support/zipTool';

test('a backup that was zipped again brings back a deleted note, and search finds it', async ({
  page,
}) => {
  await openApp(page, '?samples');
  const count = await rows(page).count();
  const archive = await backUpNow(page);
  await expect(page.getByRole('img', { name: 'A proud fox' })).toBeVisible();
  await expect(page.getByText(new RegExp(`^${count} items · [\\d.]+ KB$`))).toBeVisible();
  await goBack(page);
  await expect(button(page, 'Backup')).toContainText(/Last: \d+ \w{3}/);

  await tab(page, 'Library').click();
  await chooseAction(page, 'Trip to Lisbon', 'Delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(row(page, 'Trip to Lisbon')).toBeHidden();

  const files = await unzipped(fs.readFileSync(archive));
  const buffer = zipWith(files, { descriptors: true, spell: (name) => `My backup/${name}` });
  await chooseBackup(page, { name: 'My backup.zip', mimeType: 'application/zip', buffer });
  await restoreBy(page, 'Replace');
  await expect(page.getByText(`${count} items restored, with your settings.`)).toBeVisible();
  await button(page, 'Done').click();
  await expect(rows(page)).toHaveCount(count);

  await tab(page, 'Search').click();
  await page.getByLabel('Search files').fill('balcony');
  await expect(row(page, 'Trip to Lisbon').getByTestId('mark')).toHaveText('balcony');
});
