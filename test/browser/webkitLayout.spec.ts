import { expect, test } from '../support/browser';
import { openDocumentPage } from '../support/documentPage';

// Chromium lays this out correctly. In WebKit the editor grows to its full height and cannot scroll.
test('no pane has size containment, which breaks percentage heights in WebKit', async ({
  page,
}) => {
  await openDocumentPage(page, '# Oak');
  for (const selector of ['.source-pane', '.preview-pane']) {
    await expect(page.locator(selector)).toBeVisible();
    await expect(page.locator(selector)).not.toHaveCSS('contain', /size|strict/);
  }
});
