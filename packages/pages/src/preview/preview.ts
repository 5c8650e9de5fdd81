import type { Text } from '@codemirror/state';

import type { PreviewFormat } from '@foxleaf/core/items/fileTypes';

import type { EditedSpan, Format } from './format';
import type { Channel } from '../protocol/channel';
import type { DocumentHost, OutlineEntry } from '../protocol/document';

export interface PreviewOptions {
  /** An empty box with a size. The preview scrolls inside it. */
  readonly pane: HTMLElement;
  /** Gives the article its class. */
  readonly kind: PreviewFormat | 'book';
  readonly format: Format;
  readonly source: Text;
  readonly app: Channel<DocumentHost>;
  /** The reader scrolled. `scrollTo` does not call it. */
  onScroll(): void;
  /** A checkbox was tapped, with the offset between its brackets. Null when read-only. */
  readonly onTick: ((offset: number) => void) | null;
}

/** The rendered side of a document. It does no work while its pane is hidden. */
export interface Preview {
  edit(source: Text, span: EditedSpan): void;
  setVisible(visible: boolean): void;
  /** The position at the top edge. */
  topPosition(): number;
  /** Puts a position `depth` of the way down the pane: 0 is the top edge and 1 the bottom. */
  scrollTo(position: number, depth?: number): void;
  /** Scrolls only if the position is off screen. */
  keepInView(position: number): void;
  /** Marks matches, shows the first from `from` on, and tells the app the count. Empty ends it. */
  find(query: string, from: number): void;
  stepFind(direction: 1 | -1): void;
  outline(): OutlineEntry[] | Promise<OutlineEntry[]>;
  /** The theme or the font size changed. */
  restyle(): void;
  printableHtml(title: string): Promise<string>;
  close(): void;
}
