import path from 'node:path';

import { chromium } from '@playwright/test';

import { palettes } from '../apps/mobile/src/theme/colors';
import { foxBackdrop, foxParts, foxSvg } from '../apps/mobile/src/theme/fox';
import { launchOptions } from '../test/support/chromium';

const ASSETS = path.join(__dirname, '../apps/mobile/assets');
const PEACH = palettes.light.markdownTint;

const { tail, body, head, eyes } = foxParts('welcoming');

/** The head alone, centred in a square of that side. */
const portrait = (side: number): string =>
  foxSvg(head + eyes, `${104 - side / 2} ${84 - side / 2} ${side} ${side}`);

const PICTURES = [
  { file: 'icon.png', pixels: 1024, svg: portrait(168), background: PEACH },
  // A launcher may crop this to a circle of 61% of its side.
  { file: 'adaptive-icon.png', pixels: 1024, svg: portrait(256) },
  {
    file: 'splash.png',
    pixels: 720,
    svg: foxSvg(foxBackdrop(PEACH) + tail + body + head + eyes, '0 2 220 220'),
  },
  { file: 'favicon.png', pixels: 96, svg: portrait(130) },
];

/** Draws the app's icons and splash from the same fox that the screens show. */
async function drawIcons(): Promise<void> {
  const browser = await chromium.launch(launchOptions);
  for (const { file, pixels, svg, background } of PICTURES) {
    const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
    await page.setContent(`<body style="margin:0;background:${background ?? 'none'}">${svg}`);
    await page.screenshot({ path: path.join(ASSETS, file), omitBackground: !background });
  }
  await browser.close();
}

void drawIcons();
