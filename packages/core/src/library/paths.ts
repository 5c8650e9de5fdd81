import { knownFileType } from '../items/fileTypes';

export const LIBRARY_FOLDER = 'library';
export const SCRATCH_FOLDER = 'scratch';
export const COPY_NAME = 'items.json';
export const JOURNAL_NAME = 'journal';

export const folderOf = (generation: number): string => `${LIBRARY_FOLDER}/${generation}`;
export const pathIn = (generation: number, name: string): string =>
  `${folderOf(generation)}/${name}`;
export const lastSegment = (path: string): string => path.slice(path.lastIndexOf('/') + 1);

/**
 * `stem` is made by the app. Native viewers go by the ending, so a file keeps an extension that is
 * in the table of types; no other text from outside reaches a path.
 */
export function filePath(generation: number, stem: string, extension: string): string {
  const ending = knownFileType({ name: '', extension }) ? extension.toLowerCase() : 'bin';
  return pathIn(generation, `${stem}.${ending}`);
}
