import { documentFrame } from './app';

export const source = (page) => documentFrame(page).locator('.cm-content');

export const sourceLines = (page) => documentFrame(page).locator('.cm-line');

export const preview = (page) => documentFrame(page).getByRole('article', { name: 'Preview' });

export const savedChip = (page) => page.getByText('Saved', { exact: true });

export const selectedText = (page) => source(page).evaluate(() => String(getSelection()));
