import { create } from '../render/piece';

const WIDE_CONTAINERS = '[data-math="display"], .table-frame';
/** Text can print wider than it measures on screen, where fonts are hinted. */
const SAFETY_FACTOR = 0.94;

/**
 * Scales down the formulas and tables that are wider than the page, which a printer would clip.
 * The exported HTML runs no script, so they are measured here, in a hidden article of `className`.
 */
export async function fitToPageWidth(
  blocks: readonly HTMLElement[],
  className: string,
): Promise<void> {
  const candidates = blocks.filter((block) => block.querySelector(WIDE_CONTAINERS));
  if (candidates.length === 0) return;
  const page = create('div', 'paper paper-offscreen', create('article', className, ...candidates));
  document.body.append(page);
  // The first layout starts loading the fonts that the widths depend on.
  page.getBoundingClientRect();
  await document.fonts.ready;

  const measurements = Array.from(page.querySelectorAll(WIDE_CONTAINERS), (container) => ({
    content: container.firstElementChild,
    scale: container.clientWidth / container.scrollWidth,
  }));
  page.remove();
  for (const { content, scale } of measurements) {
    if (scale < 1 && content instanceof HTMLElement)
      content.style.zoom = (scale * SAFETY_FACTOR).toFixed(3);
  }
}
