export interface Placed<Item> {
  readonly item: Item;
  readonly from: number;
  readonly to: number;
}

/**
 * Items in order along a text, perhaps with holes between them. A shift is noted once, not applied
 * to each later item, so edits near one another cost nothing for the length of the text.
 */
export class SpanList<Item extends { readonly length: number }> {
  private readonly items: Item[] = [];
  private readonly starts: number[] = [];
  /** The starts from this index on are short by `pendingShift`. */
  private pendingFrom = 0;
  private pendingShift = 0;

  at(index: number): Placed<Item> | undefined {
    const item = this.items[index];
    const from = this.startOf(index);
    return item && { item, from, to: from + item.length };
  }

  /** The last item that starts at or before `position`, or -1. */
  indexAt(position: number): number {
    let low = -1;
    for (let high = this.items.length - 1; low < high;) {
      const middle = (low + high + 1) >> 1;
      if (this.startOf(middle) <= position) low = middle;
      else high = middle - 1;
    }
    return low;
  }

  insert(index: number, item: Item, from: number): void {
    this.settleBefore(index);
    this.items.splice(index, 0, item);
    this.starts.splice(index, 0, from - this.pendingShift);
  }

  /** Takes out `count` items, and moves those after them by `shift`. */
  remove(index: number, count: number, shift = 0): Item[] {
    this.settleBefore(index);
    this.pendingShift += shift;
    this.starts.splice(index, count);
    return this.items.splice(index, count);
  }

  *[Symbol.iterator](): Generator<Placed<Item>> {
    for (let index = 0, placed; (placed = this.at(index)); index++) yield placed;
  }

  private startOf(index: number): number {
    return (this.starts[index] ?? NaN) + (index >= this.pendingFrom ? this.pendingShift : 0);
  }

  private settleBefore(index: number): void {
    const shift = index > this.pendingFrom ? this.pendingShift : -this.pendingShift;
    const end = shift === 0 ? 0 : Math.max(index, this.pendingFrom);
    for (let at = Math.min(index, this.pendingFrom); at < end; at++) {
      this.starts[at] = (this.starts[at] as number) + shift;
    }
    this.pendingFrom = index;
  }
}
