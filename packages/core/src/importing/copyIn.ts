import { Refusal } from '../refusal';
import type { PickedFile } from '../storage/picked';
import type { FileStore } from '../storage/storage';
import { explainFailedWrite } from '../storage/writing';

const POLL_MS = 200;

function watchSize(files: FileStore, path: string, onSize: (bytes: number) => void): () => void {
  let watching = true;
  const look = async (): Promise<void> => {
    const facts = await files.stat(path).catch(() => null);
    if (!watching) return;
    if (facts) onSize(facts.size);
    timer = setTimeout(() => void look(), POLL_MS);
  };
  let timer = setTimeout(() => void look(), POLL_MS);
  return () => {
    watching = false;
    clearTimeout(timer);
  };
}

/** Brings a picked file to a sandbox path, and returns its size. */
export async function copyIn(
  files: FileStore,
  file: PickedFile,
  path: string,
  onProgress: (copiedBytes: number) => void,
): Promise<number> {
  // A copy that cannot fit would fill the disk first, and make saves fail meanwhile.
  const noRoom = file.needsNoSpace ? null : await explainFailedWrite(files, null, file.size ?? 0);
  if (noRoom instanceof Refusal) throw noRoom;

  const stopWatching = watchSize(files, path, onProgress);
  try {
    await file.copyTo(path);
    const copy = await files.stat(path);
    // A cloud app may understate a size, so only a shortfall is a fault.
    if (!copy || copy.size < (file.size ?? 0)) {
      throw new Refusal('Only part of this file arrived. Download it first, then try again.');
    }
    return copy.size;
  } catch (error) {
    throw await explainFailedWrite(files, error);
  } finally {
    stopWatching();
  }
}
