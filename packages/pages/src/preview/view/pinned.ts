import type { Strip } from './strip';
import { create } from '../render/piece';
import { sanitise } from '../render/sanitise';
import { addStructure } from '../render/structure';

/** The first block leaves the page as it scrolls away, so a copy of its end takes over at the top. */
export function pinToTop(html: string, scroller: HTMLElement, strip: Strip): HTMLElement {
  const draft = sanitise(html);
  addStructure(draft, false);
  const copy = create('div', `${strip.article.className} preview-pinned`, ...draft.childNodes);
  copy.setAttribute('aria-hidden', 'true');
  strip.article.after(copy);
  scroller.addEventListener('scroll', () => {
    const original = strip.from === 0 ? strip.blocks[0]?.element : undefined;
    const { bottom = -Infinity } = original?.getBoundingClientRect() ?? {};
    copy.style.visibility = bottom < copy.getBoundingClientRect().bottom ? 'visible' : '';
  });
  return copy;
}
