import { expect } from '@playwright/test';

import { button, tab } from './app';

/** From any tab. Stays on the finished screen, and returns the path of the zip. */
export async function backUpNow(page) {
  await tab(page, 'Settings').click();
  await button(page, 'Backup').click();
  const download = page.waitForEvent('download');
  await button(page, 'Back up now').click();
  await expect(page.getByRole('heading', { name: 'Backup complete' })).toBeVisible();
  return (await download).path();
}

/** From any tab. `file` is a path, or `{ name, mimeType, buffer }`. */
export async function chooseBackup(page, file) {
  await tab(page, 'Settings').click();
  await button(page, 'Restore').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose backup file').click();
  await (await chooser).setFiles(file);
}

/** `verb` is Merge or Replace. Stays on the summary, whose Done leads to the Library. */
export async function restoreBy(page, verb) {
  await button(page, verb).click();
  await button(page.getByRole('dialog'), verb).click();
  await expect(page.getByRole('heading', { name: 'Restore complete' })).toBeVisible();
}
