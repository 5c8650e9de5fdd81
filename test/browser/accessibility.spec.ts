import { AxeBuilder } from '@axe-core/playwright';

import { button, chooseAction, goBack, openApp, pickFiles, row, tab } from '../support/app';
import { expect, test } from '../support/browser';
import { preview, source } from '../support/editor';

const CONTROLS = ':is(button, input, [role=tab], [role=radio]):visible';

/** The markup is the same in both themes, so one of them needs only the rules about colour. */
const THEMES = {
  dark: { ground: 'rgb(0, 0, 0)', rules: ['color-contrast', 'link-in-text-block'] },
  light: { ground: 'rgb(251, 243, 234)' },
};

/** Checks what is on show in both themes. Soft, so that one run lists every screen's faults. */
async function audit(page, screen) {
  for (const [colorScheme, { ground, rules }] of Object.entries(THEMES)) {
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('body')).toHaveCSS('background-color', ground);
    const { violations } = await new AxeBuilder({ page })
      .options({ resultTypes: ['violations'], runOnly: rules })
      .analyze();
    const faults = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
    expect.soft(faults, `${screen}, ${colorScheme}`).toEqual([]);
  }
  const small = await page
    .locator(CONTROLS)
    .evaluateAll((controls) =>
      controls
        .filter((each) => Math.min(each.offsetWidth, each.offsetHeight) < 44)
        .map((each) => each.ariaLabel ?? each.textContent),
    );
  expect.soft(small, `${screen}, targets under 44 pt`).toEqual([]);
}

async function auditAndDismiss(page, overlay) {
  await expect(page.getByRole('dialog')).toBeVisible();
  await audit(page, overlay);
  await page.keyboard.press('Escape');
}

test.use({ contextOptions: { reducedMotion: 'reduce' } });
test.describe.configure({ timeout: 240_000 });

test('the tabs and their dialogs have no serious accessibility fault', async ({ page }) => {
  await openApp(page);
  await audit(page, 'Empty library');
  await button(page, 'Add').click();
  await auditAndDismiss(page, 'Add menu');

  await openApp(page, '?samples');
  await audit(page, 'Library');
  await row(page, 'Trip to Lisbon').click({ button: 'right' });
  await auditAndDismiss(page, 'Item menu');
  for (const action of ['Rename', 'Details', 'Delete']) {
    await chooseAction(page, 'Trip to Lisbon', action);
    await auditAndDismiss(page, action);
  }

  await tab(page, 'Search').click();
  await page.getByLabel('Search files').fill('wave');
  await expect(page.getByText('Content matches')).toBeVisible();
  await audit(page, 'Search');
});

test('Settings and its screens have none, in three columns', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await openApp(page, '?samples');
  await tab(page, 'Settings').click();
  for (const name of [/^Backup$/, /^Restore$/, /^About/, /^Open-source licences$/]) {
    await button(page, name).click();
    await audit(page, name.source);
  }
});

test('the Editor, the Viewer and Import have none', async ({ page }) => {
  await openApp(page, '?samples');
  for (const name of ['Fourier notes', 'Analysis II, sheet 4']) {
    await row(page, name).click();
    await tab(page, 'Split').click();
    await expect(preview(page).locator('.katex').first()).toBeAttached();
    await audit(page, name);
    await goBack(page);
  }

  const viewers = {
    'square_wave.py': source(page),
    'Reading tracks.pdf': page.getByRole('img', { name: 'Page 1' }),
  };
  for (const [name, content] of Object.entries(viewers)) {
    await row(page, name).click();
    await expect(content).toBeVisible();
    await audit(page, name);
    await goBack(page);
  }

  await pickFiles(page, [{ name: 'song.mp3', content: 'ID3' }]);
  await expect(button(page, 'Done')).toBeEnabled();
  await audit(page, 'Import');
  await button(page, 'Done').click();
  await row(page, 'song.mp3').click();
  await audit(page, 'File card');
});
