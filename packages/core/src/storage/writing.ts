import { Refusal } from '../refusal';
import type { FileStore } from './storage';

/** File systems refuse writes while they still report a little room. */
export const RESERVE_BYTES = 4 * 1024 * 1024;

/**
 * What to throw for a failed write. A full disk has no error code, so the free space decides.
 * Ask before removing the partial file, or pass the bytes that the write needed.
 */
export async function explainFailedWrite(
  files: FileStore,
  error: unknown,
  neededBytes = 0,
): Promise<unknown> {
  if (error instanceof Refusal) return error;
  const free = await files.freeSpace().catch(() => Infinity);
  return free < neededBytes + RESERVE_BYTES ? new Refusal('Not enough space') : error;
}

/** Removes something that the next launch would remove anyway, so a failure is no error. */
export function discard(files: FileStore, path: string): Promise<void> {
  return files.delete(path).catch(() => undefined);
}

/** Leaves the file with its old content or its new one, whenever the app dies. */
export async function writeAtomically(
  files: FileStore,
  path: string,
  text: string,
  temporaryPath: string,
): Promise<void> {
  try {
    if (files.atomicCall === 'writeFile') return await files.writeFile(path, text);
    await files.writeFile(temporaryPath, text);
    await files.rename(temporaryPath, path);
  } catch (error) {
    const explained = await explainFailedWrite(files, error, text.length);
    await discard(files, temporaryPath);
    throw explained;
  }
}

export async function sizeOf(files: FileStore, path: string): Promise<number> {
  const facts = await files.stat(path);
  if (!facts) throw new Error(`No file at ${path}`);
  return facts.size;
}
