import { expect } from '@playwright/test';

export const button = (page, name) => page.getByRole('button', { name, exact: true });

export const tab = (page, name) => page.getByRole('tab', { name, exact: true });

/** The cards on show, top to bottom. Only a card has this separator in its name. */
export const rows = (page) => page.getByRole('button', { name: / · / });

export const row = (page, name) =>
  page.getByRole('button', { name: new RegExp(`^${name.replace(/[^\p{L}\p{N} ]/gu, '\\$&')}, `) });

/** The page of the open Editor or Viewer, and not the one that is kept warm out of sight. */
export const documentFrame = (page) =>
  page.getByRole('main').locator('iframe:visible').contentFrame();

export async function openApp(page, query = '') {
  await page.goto(`/${query}`);
  await expect(button(page, 'Add')).toBeVisible();
}

export const goBack = (page) => button(page, 'Back').click();

/** Makes a note from the Library and stays in its Editor. `kind` is Markdown, Text or LaTeX. */
export async function startNote(page, { kind = 'Markdown', title, text } = {}) {
  await button(page, 'Add').click();
  await button(page, `New ${kind}`).click();
  const titleField = page.getByRole('textbox', { name: 'Title' });
  await expect(titleField).toHaveValue(/^Untitled/);
  const source = documentFrame(page).locator('.cm-content');
  await expect(source).toBeFocused();
  if (text) {
    await page.keyboard.insertText(text);
    await expect(page.getByText(/^0 words · 0 characters/).locator('visible=true')).toBeHidden();
  }
  if (title) {
    await titleField.fill(title);
    await titleField.press('Enter');
  }
  return source;
}

/** Makes a note and returns to the Library. */
export async function createNote(page, note) {
  await startNote(page, note);
  await goBack(page);
  if (note.title) await expect(row(page, note.title)).toBeVisible();
}

/** Picks paths, or `{ name, content }`, and stays on the Import screen. */
export async function pickFiles(page, files) {
  await button(page, 'Add').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Import file').click();
  const asUpload = (file) =>
    typeof file === 'string'
      ? file
      : { name: file.name, mimeType: file.mimeType ?? '', buffer: Buffer.from(file.content) };
  await (await chooser).setFiles(files.map(asUpload));
}

/** Imports files and returns to the Library. */
export async function importFiles(page, files) {
  await pickFiles(page, files);
  await button(page, 'Done').click();
  await expect(button(page, 'Add')).toBeVisible();
}

export async function chooseAction(page, name, action) {
  await row(page, name).click({ button: 'right' });
  await button(page, action).click();
}

export async function chooseTheme(page, theme) {
  await tab(page, 'Settings').click();
  await page.getByRole('radio', { name: theme }).click();
  await tab(page, 'Library').click();
}
