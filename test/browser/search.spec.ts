import AxeBuilder from '@axe-core/playwright';

import { textPdf } from '../../dev/samples/textPdf';
import {
  button,
  documentFrame,
  goBack,
  importFiles,
  openApp,
  row,
  startNote,
} from '../support/app';
import { expect, test } from '../support/browser';
import { queryBox, searchFor, untilExtracted } from '../support/searchSteps';

const heading = (page, name) => page.getByRole('heading', { name });
const firstMark = (page) => documentFrame(page).locator('mark:visible').first();

const FAR_DOWN = 'Rain fell.\n\n'.repeat(300);

test('a note is found straight after leaving it, and opens at its first hit', async ({ page }) => {
  await openApp(page);
  await startNote(page, { text: `Crème\n\n${FAR_DOWN}One ripe Banana.\n\n${FAR_DOWN}banana` });
  await goBack(page);
  await expect(row(page, 'Crème')).toContainText('1,205 words');

  await searchFor(page, 'creme');
  await expect(heading(page, / matches$/)).toHaveText(['Name matches', 'Content matches']);
  await expect(page.getByTestId('mark')).toHaveText(['Crème', 'Crème']);
  const { violations } = await new AxeBuilder({ page }).exclude('iframe').analyze();
  expect(violations.filter(({ impact }) => /serious|critical/.test(impact))).toEqual([]);

  await page.getByRole('radio', { name: 'PDFs' }).click();
  await expect(heading(page, 'Nothing found')).toBeVisible();
  await button(page, 'Look in every file').click();
  await button(page, 'Clear').click();
  await expect(heading(page, 'Recent')).toBeVisible();
  await expect(queryBox(page)).toBeFocused();

  await page.keyboard.type('BANANA');
  await expect(page.getByTestId('mark')).toHaveText(['Banana']);
  await expect(row(page, 'Crème')).toContainText('2 matches');
  await row(page, 'Crème').click();
  await expect(firstMark(page)).toHaveText('Banana');
  await expect(firstMark(page)).toBeInViewport();
});

test('imports open at the hit, and unreadable PDFs hold nothing up', async ({ page }) => {
  await openApp(page);
  await importFiles(page, [
    { name: 'menu.csv', content: Buffer.from('Le café crème;2\n'.repeat(9000), 'latin1') },
    { name: 'empty.pdf', content: '' },
    { name: 'torn.pdf', content: '%PDF-1.4 and no more' },
    { name: 'sets.pdf', content: textPdf(['Cover', 'Sums', 'Areas\nEach inte-\ngral is one.']) },
    { name: 'README.md', content: `${FAR_DOWN}A *quince* tree.\n\n${FAR_DOWN}[Map](orchard.md)` },
  ]);

  await searchFor(page, 'integral');
  await expect(row(page, 'sets.pdf')).toContainText('1 match · page 3');
  await untilExtracted(page);
  await expect(page.getByText(/incomplete/)).toBeHidden();
  await row(page, 'sets.pdf').click();
  await expect(page.getByText('3 / 3')).toBeVisible();
  await goBack(page);

  // The second is only in the markup, which the preview does not show.
  for (const query of ['quince', 'orchard']) {
    await queryBox(page).fill(query);
    await page.getByTestId('mark').getByText(query).click();
    await expect(firstMark(page)).toHaveText(query);
    await expect(firstMark(page)).toBeInViewport();
    await goBack(page);
  }

  await queryBox(page).fill('cafe creme');
  await expect(row(page, 'menu.csv')).toContainText('9,000 matches');
  await queryBox(page).fill('torn');
  await expect(row(page, 'torn.pdf')).toBeVisible();
});
