export type NoteKind = 'markdown' | 'text' | 'latex';

export interface Item {
  readonly id: string;
  readonly kind: NoteKind | 'imported';
  /** Without the extension. */
  readonly name: string;
  /** Without the dot, in the letter case it came with. Empty when the file has none. */
  readonly extension: string;
  readonly mimeType: string;
  /** Relative to the sandbox. */
  readonly storagePath: string;
  readonly sizeBytes: number;
  readonly pinned: boolean;
  readonly pinnedAt: number | null;
  readonly createdAt: number;
  readonly updatedAt: number;
  /** An offset into the text, or a PDF's page index from 0. */
  readonly lastPosition: number;
  readonly isTextual: boolean;
}

export function fileNameOf({ name, extension }: Pick<Item, 'name' | 'extension'>): string {
  return extension ? `${name}.${extension}` : name;
}

/** Imports show their extension, and notes do not. */
export function shownNameOf(item: Item): string {
  return item.kind === 'imported' ? fileNameOf(item) : item.name;
}
