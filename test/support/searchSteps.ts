import { expect } from '@playwright/test';

import { tab } from './app';

export const queryBox = (page) => page.getByRole('textbox', { name: 'Search files' });

export async function searchFor(page, query) {
  await tab(page, 'Search').click();
  await queryBox(page).fill(query);
}

/** The hidden page exists only while a file waits for it. */
export const untilExtracted = (page) =>
  expect(page.getByTitle('Text extraction')).toHaveCount(0, { timeout: 60_000 });
