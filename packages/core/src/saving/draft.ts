import type { Unsubscribe } from '../async/emitter';
import type { DecodedText } from '../library/library';

export type SaveState = 'idle' | 'dirty' | 'saving' | 'saved' | 'error';

export interface TextChange {
  /** Counts from 1 after each `restart`. */
  readonly revision: number;
  /** In order, not overlapping, with offsets into the text before the change. */
  readonly spans: readonly (readonly [from: number, to: number, insert: string])[];
  readonly resultingLength: number;
}

/** The true text of an item that is open in the editor. */
export interface Draft {
  /** What each LF in the text is saved as. */
  readonly lineEnd: DecodedText['lineEnd'];
  readonly isEncodingUncertain: DecodedText['isEncodingUncertain'];
  /** Returns the text to give a page, whose changes then count from 1. */
  restart(): string;
  /** False after a gap or a length mismatch. Nothing more is saved until `resync`. */
  apply(change: TextChange): boolean;
  resync(text: string, revision: number): void;
  /** Saves, and names an untitled note. Text that could not be saved stays in memory. */
  close(): Promise<void>;
}

export interface Drafts {
  /** Resumes unsaved text if there is any. Each `open` needs its own `close`. */
  open(id: string): Promise<Draft>;
  /** Open and unsaved items only. The same object until a change. */
  states(): Readonly<Record<string, SaveState>>;
  subscribe(listener: () => void): Unsubscribe;
  /** True when the item's text is on disk. Waits for no timer, and never throws. */
  save(id: string): Promise<boolean>;
  saveAll(): Promise<boolean>;
}
