import type { Text } from '@codemirror/state';

const MOST_BYTES_PER_UNIT = 3;

const encoder = new TextEncoder();
const sizes = new WeakMap<Text, number>();

/** An edit shares most of its tree with the text before it, so little is measured twice. */
function utf8Size(text: Text): number {
  const size =
    sizes.get(text) ??
    text.children?.reduce((sum, child) => sum + 1 + utf8Size(child), -1) ??
    encoder.encode(text.toString()).length;
  sizes.set(text, size);
  return size;
}

/** How many bytes over `limit` the saved file would be, or 0. */
export function bytesOver(limit: number, doc: Text, crlf = false): number {
  if (doc.length * MOST_BYTES_PER_UNIT <= limit) return 0;
  return Math.max(0, utf8Size(doc) + (crlf ? doc.lines - 1 : 0) - limit);
}
