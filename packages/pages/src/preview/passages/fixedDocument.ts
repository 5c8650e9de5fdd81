import type { Block, BlockDocument } from '../format';
import { escapeHtml } from '../markup';

/** A document whose blocks are all known and never change. `starts` rises strictly from 0. */
export function fixedDocument(
  starts: readonly number[],
  length: number,
  contentOf: (index: number) => Omit<Block, 'from' | 'to' | 'key'>,
): BlockDocument {
  return {
    length,
    blockAt(position) {
      let index = 0;
      for (let high = starts.length - 1; index < high;) {
        const middle = (index + high + 1) >> 1;
        if ((starts[middle] as number) <= position) index = middle;
        else high = middle - 1;
      }
      const [from = 0, to = length] = starts.slice(index, index + 2);
      return { from, to, key: String(index), ...contentOf(index) };
    },
    outline: () => [],
    anchor: () => null,
    edit() {},
    async finish() {},
    close() {},
  };
}

export const noticeHtml = (text: string): string => `<p class="doc-notice">${escapeHtml(text)}</p>`;

/** Says why there is nothing else to show. */
export function noticeDocument(text: string): BlockDocument {
  return fixedDocument([0], 1, () => ({ html: () => noticeHtml(text), text: () => '' }));
}
