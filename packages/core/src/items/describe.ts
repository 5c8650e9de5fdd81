import { fileTypeOf, knownFileType } from './fileTypes';
import type { Item, NoteKind } from './item';
import { splitFileName, UNTITLED } from './names';
import type { FileStore } from '../storage/storage';
import { looksLikeText } from '../text/decode';

const SNIFFED_BYTES = 4096;
const NOTE_EXTENSIONS: Record<NoteKind, string> = { markdown: 'md', text: 'txt', latex: 'tex' };

/** What an item is, apart from where it is kept and what has happened to it. */
export type Description = Pick<Item, 'kind' | 'name' | 'extension' | 'mimeType' | 'isTextual'>;

export function describeNote(kind: NoteKind): Description {
  const note = { kind, name: UNTITLED, extension: NOTE_EXTENSIONS[kind], isTextual: true };
  return { ...note, mimeType: fileTypeOf(note).mimeType };
}

/** The table of types outranks the picker, which takes a `.ts` file for a video. */
export async function describeImport(
  files: FileStore,
  path: string,
  fileName: string,
  pickedMimeType: string | null,
): Promise<Description> {
  const named = splitFileName(fileName);
  const known = knownFileType(named);
  const isTextual = known
    ? known.language !== undefined
    : looksLikeText(await files.read(path, { start: 0, length: SNIFFED_BYTES }));
  const mimeType = (!known && pickedMimeType) || fileTypeOf({ ...named, isTextual }).mimeType;
  return { kind: 'imported', ...named, mimeType, isTextual };
}

export function newItem(
  { kind, name, extension, mimeType, isTextual }: Description,
  file: Pick<Item, 'id' | 'storagePath' | 'sizeBytes' | 'createdAt' | 'updatedAt'>,
): Item {
  const untouched = { pinned: false, pinnedAt: null, lastPosition: 0 };
  return { ...file, kind, name, extension, mimeType, isTextual, ...untouched };
}
