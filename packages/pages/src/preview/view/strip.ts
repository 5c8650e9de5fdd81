import { BlockStates } from './blockStates';
import type { Block, BlockDocument } from '../format';

export interface Mounted {
  readonly from: number;
  readonly to: number;
  readonly key: string;
  readonly element: HTMLElement;
}

/** Given an outdated element, brings that one up to date and returns it. */
export type Draw = (block: Block, outdated?: HTMLElement) => HTMLElement;

const mounted = ({ from, to, key }: Block, element: HTMLElement): Mounted => ({
  from,
  to,
  key,
  element,
});

/** The run of consecutive blocks that is in the DOM. Heights count from the article's top. */
export class Strip {
  blocks: Mounted[] = [];
  readonly unmountedStates = new BlockStates();

  constructor(
    readonly article: HTMLElement,
    private readonly content: BlockDocument,
    private readonly draw: Draw,
  ) {}

  get from(): number {
    return this.blocks[0]?.from ?? 0;
  }

  get to(): number {
    return this.blocks.at(-1)?.to ?? 0;
  }

  /** How much of the document lies below the strip. */
  get remaining(): number {
    return this.content.length - this.to;
  }

  get height(): number {
    return this.article.getBoundingClientRect().height;
  }

  /** Where the last block ends, above the article's padding. */
  get bottom(): number {
    const last = this.blocks.at(-1);
    return last ? this.bottomOf(last, this.blocks.length - 1) : 0;
  }

  get hasFloats(): boolean {
    return this.blocks.some(({ element }) => element.classList.contains('floats'));
  }

  holds(position: number): boolean {
    return position >= this.from && (position < this.to || this.remaining === 0);
  }

  blockAt(position: number): Mounted | undefined {
    return this.blocks[this.lastIndex(({ from }) => from <= position)];
  }

  blockAround(node: Node): Mounted | undefined {
    return this.blocks.find(({ element }) => element.contains(node));
  }

  indexAtHeight(y: number): number {
    return this.lastIndex((block) => this.topOf(block) <= y);
  }

  /** Within a block, positions are taken to be spread evenly. */
  heightOf(position: number): number {
    const index = this.lastIndex(({ from }) => from <= position);
    const block = this.blocks[index];
    if (!block) return 0;
    const top = this.topOf(block);
    const share = Math.min(1, (position - block.from) / (block.to - block.from));
    return share > 0 ? top + share * (this.bottomOf(block, index) - top) : top;
  }

  positionAt(y: number): number {
    const index = this.indexAtHeight(y);
    const block = this.blocks[index];
    if (!block) return 0;
    const top = this.topOf(block);
    const share = Math.max(0, y - top) / Math.max(1, this.bottomOf(block, index) - top);
    return Math.min(block.to - 1, block.from + Math.round(share * (block.to - block.from)));
  }

  restartAt(position: number): void {
    const { length } = this.content;
    this.keep(0, 0);
    if (length > 0) this.append(Math.min(position, length - 1));
  }

  /** Adds at least one block, and about `amount` positions. */
  growDown(amount: number): void {
    const goal = this.to + Math.min(this.remaining, Math.max(1, amount));
    while (this.to < goal) this.append(this.to);
  }

  growUp(amount: number): void {
    const goal = Math.max(0, this.from - Math.max(1, amount));
    while (this.from > goal) {
      const block = this.content.blockAt(this.from - 1);
      const mountedBlock = mounted(block, this.draw(block));
      this.article.prepend(mountedBlock.element);
      this.blocks.unshift(mountedBlock);
      this.unmountedStates.restoreState(mountedBlock);
    }
  }

  keep(start: number, end: number): void {
    const dropped = [...this.blocks.splice(end), ...this.blocks.splice(0, start)];
    // All reads come before the first removal, which would force a layout for each of them.
    for (const block of dropped) this.unmountedStates.saveState(block);
    for (const { element } of dropped) element.remove();
  }

  /** Unchanged blocks keep their element, and a changed one takes over the element it displaces. */
  replace(blocks: readonly Block[]): void {
    const old = this.blocks;
    const most = Math.min(old.length, blocks.length);
    let head = 0;
    let tail = 0;
    while (head < most && old[head]?.key === blocks[head]?.key) head++;
    while (head + tail < most && old.at(-1 - tail)?.key === blocks.at(-1 - tail)?.key) tail++;

    const spare = old.slice(head, old.length - tail);
    const unchanged = blocks.map((block, index) => {
      if (index < head) return old[index];
      if (index >= blocks.length - tail) return old.at(index - blocks.length);
      const match = spare.findIndex(({ key }) => key === block.key);
      return match < 0 ? undefined : spare.splice(match, 1)[0];
    });
    this.blocks = blocks.map((block, index) =>
      mounted(block, unchanged[index]?.element ?? this.draw(block, spare.shift()?.element)),
    );

    for (const { element } of spare) element.remove();
    let next = tail > 0 ? (old.at(-tail)?.element ?? null) : null;
    for (const { element } of this.blocks.slice(head, blocks.length - tail).reverse()) {
      if (!element.parentNode || element.nextSibling !== next) {
        this.article.insertBefore(element, next);
      }
      next = element;
    }
  }

  redraw(): void {
    for (const { from, element } of this.blocks) this.draw(this.content.blockAt(from), element);
  }

  private append(position: number): void {
    const block = this.content.blockAt(position);
    const mountedBlock = mounted(block, this.article.appendChild(this.draw(block)));
    this.blocks.push(mountedBlock);
    this.unmountedStates.restoreState(mountedBlock);
  }

  private topOf({ from, element }: Mounted): number {
    if (from === 0) return 0;
    return element.getBoundingClientRect().top - this.article.getBoundingClientRect().top;
  }

  private bottomOf({ element }: Mounted, index: number): number {
    const next = this.blocks[index + 1];
    if (next) return this.topOf(next);
    return element.getBoundingClientRect().bottom - this.article.getBoundingClientRect().top;
  }

  private lastIndex(isReached: (block: Mounted) => boolean): number {
    let low = 0;
    for (let high = this.blocks.length - 1; low < high;) {
      const middle = (low + high + 1) >> 1;
      if (isReached(this.blocks[middle] as Mounted)) low = middle;
      else high = middle - 1;
    }
    return low;
  }
}
