import type { Content } from './content';

/** Roughly what an entry, and a word break, take in memory. */
const ENTRY_BYTES = 800;
const BREAK_BYTES = 24;

/**
 * The contents that fit in memory. Nothing is pushed out to make room: a search reads every text
 * once, so whatever it pushed out would be what the next search needs first.
 */
export class ContentCache {
  readonly contents = new Map<string, Content & { readonly size: number }>();
  private used = 0;

  constructor(
    private readonly capacity: number,
    private readonly entries: { readonly size: number },
  ) {}

  offer(id: string, content: Content, encodedLength: number): void {
    this.remove(id);
    const { text, breaks } = content;
    const bytesPerCharacter = text.length === encodedLength ? 1 : 2;
    const size = text.length * bytesPerCharacter + (breaks?.size ?? 0) * BREAK_BYTES;
    if (this.used + size + this.entries.size * ENTRY_BYTES > this.capacity) return;
    this.contents.set(id, { text, breaks, size });
    this.used += size;
  }

  remove(id: string): void {
    this.used -= this.contents.get(id)?.size ?? 0;
    this.contents.delete(id);
  }
}
