import { pinToTop } from './pinned';
import { type Rest, whenAtRest } from './rest';
import { type Draw, Strip } from './strip';
import { Track } from './track';
import { Viewport } from './viewport';
import { freeWideParts, keepPartsInLine } from './wideParts';
import type { BlockDocument } from '../format';
import { create } from '../render/piece';

interface StageHost {
  readonly draw: Draw;
  /** Applies pending edits, and says whether the pane is showing. */
  ready(): boolean;
  onScroll(): void;
  onRest(): void;
}

/** The preview's elements, and the browser events that move them. */
export class Stage {
  readonly strip: Strip;
  readonly viewport: Viewport;
  readonly rest: Rest;
  readonly scroller: HTMLElement;
  private readonly sizes: ResizeObserver;
  private readonly pinned?: HTMLElement;

  constructor(article: HTMLElement, content: BlockDocument, host: StageHost) {
    const track = create('div', 'preview-track', article);
    const scroller = (this.scroller = create('div', 'preview-scroller', track));
    const strip = (this.strip = new Strip(article, content, host.draw));
    const viewport = (this.viewport = new Viewport(
      scroller,
      new Track(track, strip),
      strip,
      content,
    ));

    this.rest = whenAtRest(scroller, host.ready, () => {
      if (viewport.tidy()) return true;
      freeWideParts(article);
      host.onRest();
      return false;
    });

    const endTyping = (): void => {
      viewport.setTyping(false);
      this.rest.resume();
    };
    scroller.addEventListener('pointerenter', endTyping);
    scroller.addEventListener('focusin', endTyping);
    scroller.addEventListener('scroll', () => {
      if (!host.ready() || !viewport.scrolled()) return;
      this.rest.disturb();
      host.onScroll();
    });

    keepPartsInLine(scroller);
    if (content.pinnedHtml) this.pinned = pinToTop(content.pinnedHtml, scroller, strip);

    // The browser would glide to an end of the track, which is only an estimate of the document's.
    scroller.tabIndex = 0;
    scroller.addEventListener('keydown', (event) => {
      if ((event.key !== 'Home' && event.key !== 'End') || !host.ready()) return;
      event.preventDefault();
      viewport.show(event.key === 'Home' ? 0 : content.length, 0);
      this.rest.disturb();
      host.onScroll();
    });

    // Mounting blocks from this callback would resize what it observes, so that waits a frame.
    this.sizes = new ResizeObserver(() => {
      if (!viewport.absorbResize()) return;
      requestAnimationFrame(() => {
        if (!host.ready()) return;
        viewport.resized();
        this.rest.resume();
      });
    });
    this.sizes.observe(scroller);
    this.sizes.observe(article);
  }

  /** With no `depth`, an element that is already on screen stays where it is. */
  reveal(position: number, pick: (block: HTMLElement) => Element | null, depth?: number): void {
    const { strip, viewport } = this;
    if (!strip.holds(position)) viewport.show(position, (depth ??= 0.3));
    const block = strip.blockAt(position)?.element;
    if (!block) return;
    const element = pick(block) ?? block;
    for (const details of block.querySelectorAll('details')) {
      if (details.contains(element)) details.open = true;
    }

    const box = element.getBoundingClientRect();
    const pane = this.scroller.getBoundingClientRect();
    const top = pane.top + (this.pinned?.offsetHeight ?? 0);
    if (depth !== undefined || box.top < top || box.bottom > pane.bottom) {
      viewport.showElement(element, depth ?? 0.3);
    }
    const frame = this.pinned ? this.scroller : element.closest('pre, .table-frame');
    if (frame && (box.left < pane.left || box.right > pane.right - 40)) {
      frame.scrollLeft += box.left - pane.left - pane.width / 3;
    }
    this.rest.disturb();
  }

  close(): void {
    this.rest.cancel();
    this.sizes.disconnect();
    this.scroller.remove();
  }
}
