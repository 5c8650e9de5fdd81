import type { ReaderName } from '@foxleaf/core/items/fileTypes';
import type { Opening } from '@foxleaf/core/search/readers';

import type { FileSupplier } from './channel';

/** What the app asks of the hidden page that extracts text. */
export interface ExtractionPage {
  /** Closes whatever was open. */
  open(reader: ReaderName, size: number): Promise<Opening>;
  /** The text of the next few pages. Empty after the last. */
  nextPages(): Promise<string[]>;
  /** Reads `byteCount` bytes through `readRange`. */
  detectEncoding(byteCount: number): Promise<string>;
}

/** What that page asks of the app. */
export type ExtractionHost = FileSupplier;
