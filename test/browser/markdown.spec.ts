import { markdownNote } from '../../bench/inputs/markdown';
import { expect, test } from '../support/browser';
import { openDocumentPage } from '../support/documentPage';

test('a footnote at the far end of a long note leads there and back', async ({ page }) => {
  const text = `Claim[^a] with [proof][p].\n\n${markdownNote(300_000)}[p]: /proof\n\n[^a]: The source.\n`;
  await openDocumentPage(page, text, { mode: 'preview' });
  const preview = page.getByRole('article', { name: 'Preview' });

  await preview.getByRole('link', { name: 'Footnote 1' }).click();
  await expect(preview.getByText('The source.')).toBeInViewport();
  await preview.getByRole('link', { name: 'Back to the text' }).click();
  await expect(preview.getByRole('link', { name: 'proof' })).toBeInViewport();
});

test('a huge list opened at its end gets its numbers, and its last task ticks', async ({
  page,
}) => {
  const text = `${'> 1. [ ] Water the ferns\n'.repeat(8000)}> 1. [ ] Rest\n`;
  const note = await openDocumentPage(page, text, { mode: 'preview', position: text.length });
  const preview = page.getByRole('article', { name: 'Preview' });

  const lastNumber = (list) => list.start + list.children.length - 1;
  await expect.poll(() => preview.locator('ol').last().evaluate(lastNumber)).toBe(8001);
  await preview.getByRole('checkbox', { name: 'Rest' }).click();
  await expect.poll(note.text).toBe(text.replace('[ ] Rest', '[x] Rest'));
});
