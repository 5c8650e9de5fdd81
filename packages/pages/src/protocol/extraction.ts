import type { Opening, ReaderName } from '@foxleaf/core/search/readers';
import type { ByteRange } from '@foxleaf/core/storage/storage';

/** What the app asks of the hidden page that extracts text. */
export interface ExtractionPage {
  /** Closes whatever was open. */
  open(reader: ReaderName, size: number): Promise<Opening>;
  /** The text of the next few pages. Empty after the last. */
  nextPages(): Promise<string[]>;
  /** Of a text file, judged by its first `size` bytes. */
  encodingOf(size: number): Promise<string>;
}

/** What that page asks of the app. */
export interface ExtractionHost {
  /** Bytes of the file in hand, in base64. */
  readRange(range: ByteRange): Promise<string>;
}
