import { createPacer } from '@foxleaf/core/async/pacing';
import { findMatches } from '@foxleaf/core/text/fold';

import { mark, readText, unmark } from './marks';
import type { FindStatus } from '../../protocol/document';
import type { Block, BlockDocument, EditedSpan } from '../format';
import { parseInert } from '../render/inert';
import { movedBy } from '../view/edits';
import type { Strip } from '../view/strip';

/** The `index`th match of the block that starts at `position`. */
interface Hit {
  readonly position: number;
  readonly index: number;
}

interface FinderHost {
  /** Mounts the block at a position, and brings the element that `pick` chooses on screen. */
  reveal(position: number, pick: (block: HTMLElement) => Element | null): void;
  report(status: FindStatus): void;
}

const PROGRESS_MS = 250;

/** Counts matches in the text that every block renders to, and marks them in the mounted blocks. */
export class Finder {
  private query = '';
  private hits: Hit[] = [];
  private current: Hit | null = null;
  /** Where to look for the first hit, until one has been shown. */
  private origin: number | null = null;
  private scans = 0;
  private scanning = Promise.resolve();
  private outdated = false;
  private texts = new Map<string, string>();

  constructor(
    private readonly content: BlockDocument,
    private readonly strip: Strip,
    private readonly host: FinderHost,
  ) {}

  find(query: string, from: number): void {
    this.close();
    this.query = query;
    this.current = null;
    this.origin = from;
    for (const { element } of this.strip.blocks) {
      if (query) this.decorate(element);
      else unmark(element);
    }
    if (!query) this.texts.clear();
    this.scanning = this.scan();
  }

  async step(direction: 1 | -1): Promise<void> {
    this.recount();
    await this.scanning;
    const next = this.hits.at((this.currentIndex() + direction) % this.hits.length);
    if (next) this.show(next);
    this.report();
  }

  /** Marks a block that was just drawn. */
  decorate(block: HTMLElement): void {
    if (!this.query) return;
    unmark(block);
    mark(block, this.query);
    queueMicrotask(() => this.markCurrent());
  }

  edited(span: EditedSpan): void {
    if (!this.query) return;
    this.scans++;
    this.outdated = true;
    this.current &&= { ...this.current, position: movedBy(span, this.current.position) };
  }

  recount(): void {
    if (this.outdated) this.scanning = this.scan();
  }

  close(): void {
    this.scans++;
  }

  private async scan(): Promise<void> {
    const scan = ++this.scans;
    const length = this.query ? this.content.length : 0;
    const start = length && this.content.blockAt(Math.min(this.origin ?? 0, length - 1)).from;
    const pace = createPacer();
    const [before, after]: [Hit[], Hit[]] = [[], []];
    const publish = (): number => {
      this.hits = before.concat(after);
      this.report();
      return Date.now();
    };
    this.outdated = false;

    for (let read = 0, published = Date.now(); read < length;) {
      const block = this.content.blockAt((start + read) % length);
      const found = block.from < start ? before : after;
      const count = [...findMatches(this.textOf(block), this.query)].length;
      for (let index = 0; index < count; index++) found.push({ position: block.from, index });
      if (count > 0 && this.origin !== null) this.show({ position: block.from, index: 0 });
      if (count > 0 && Date.now() - published > PROGRESS_MS) published = publish();
      read += block.to - block.from;
      await pace();
      if (scan !== this.scans) return;
    }
    this.origin = null;
    publish();
    this.current = this.hits[this.currentIndex()] ?? null;
    this.markCurrent();
  }

  private textOf(block: Block): string {
    if (block.text) return block.text();
    const text = this.texts.get(block.key) ?? readText(parseInert(block.html())).text;
    this.texts.set(block.key, text);
    return text;
  }

  private currentIndex(): number {
    const { position = 0, index = 0 } = this.current ?? {};
    const isReached = (hit: Hit): boolean => (hit.position - position || hit.index - index) >= 0;
    return Math.max(0, this.hits.findIndex(isReached));
  }

  private report(): void {
    const total = this.hits.length;
    this.host.report({ current: total && this.currentIndex() + 1, total });
  }

  private show(hit: Hit): void {
    this.origin = null;
    this.current = hit;
    this.host.reveal(hit.position, () => this.markCurrent());
  }

  private markCurrent(): Element | null {
    const { strip, current } = this;
    for (const old of strip.article.querySelectorAll('.found.current')) old.className = 'found';
    if (!current || !strip.holds(current.position)) return null;
    const block = strip.blockAt(current.position)?.element;
    const marks = [...(block?.querySelectorAll(`[data-match="${current.index}"]`) ?? [])];
    for (const part of marks) part.classList.add('current');
    return marks[0] ?? null;
  }
}
