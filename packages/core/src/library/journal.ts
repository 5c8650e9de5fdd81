import { JOURNAL_NAME, lastSegment, pathIn } from './paths';
import type { Item } from '../items/item';
import type { FileStore } from '../storage/storage';

/** An empty file, written before a change to the files and removed once the list has caught up. */
export interface Mark {
  readonly path: string;
  /** The `updatedAt` that a save or a delete left behind. Null marks files that were arriving. */
  readonly after: number | null;
  /** The name of the changed file, or how the names of the arriving ones start. */
  readonly file: string;
}

async function write(files: FileStore, generation: number, name: string): Promise<string> {
  const path = pathIn(generation, `${JOURNAL_NAME}/${name}`);
  await files.writeFile(path, '');
  return path;
}

export function markChange(files: FileStore, generation: number, item: Item): Promise<string> {
  return write(files, generation, `${item.updatedAt}_${lastSegment(item.storagePath)}`);
}

export function markArrival(files: FileStore, generation: number, stem: string): Promise<string> {
  return write(files, generation, `new_${stem}`);
}

export async function readMarks(files: FileStore, generation: number): Promise<Mark[]> {
  const folder = pathIn(generation, JOURNAL_NAME);
  return (await files.list(folder)).map((name) => {
    const [stamp = ''] = name.split('_');
    const after = stamp === 'new' ? null : Number(stamp);
    return { path: `${folder}/${name}`, after, file: name.slice(stamp.length + 1) };
  });
}
