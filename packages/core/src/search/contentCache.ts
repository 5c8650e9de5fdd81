import type { Content } from './content';

/** Roughly what an item takes in memory besides its content. */
const ENTRY_BYTES = 1200;

/**
 * The contents that fit in memory. Nothing is pushed out to make room: a search reads every text
 * once, so whatever it pushed out would be what the next search needs first.
 */
export class ContentCache {
  readonly contents = new Map<string, Content>();
  private used = 0;

  constructor(
    private readonly capacity: number,
    private readonly entries: { readonly size: number },
  ) {}

  offer(id: string, content: Content): void {
    this.remove(id);
    if (this.used + content.size + this.entries.size * ENTRY_BYTES > this.capacity) return;
    this.contents.set(id, content);
    this.used += content.size;
  }

  remove(id: string): void {
    this.used -= this.contents.get(id)?.size ?? 0;
    this.contents.delete(id);
  }
}
