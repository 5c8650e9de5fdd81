import { runJob, totalBytes, type Watcher } from './job';
import { type Manifest, MANIFEST_BYTES, readManifest } from './manifest';
import { type BackedUpFile, findFiles, findManifests } from './matching';
import { checkSpace, problems } from './problems';
import { copyIn } from '../importing/copyIn';
import type { Library } from '../library/library';
import { LIMITS } from '../limits';
import type { PickedFile } from '../storage/picked';
import { discard } from '../storage/writing';
import { openZip, type Zip } from '../zip/openZip';
import { fileSource } from '../zip/source';
import { checkUnpackable } from '../zip/unpack';

/** A backup in scratch space, whose manifest is valid and whose files are all there. */
export interface OpenBackup {
  readonly fileName: string;
  readonly manifest: Manifest;
  readonly files: readonly BackedUpFile[];
  readonly zip: Zip;
  /** Frees the scratch space. Never throws. */
  close(): Promise<void>;
}

async function contentsOf(zip: Zip): Promise<Pick<OpenBackup, 'manifest' | 'files'>> {
  const [manifestEntry, another] = findManifests(zip.entries);
  if (!manifestEntry || manifestEntry.size > MANIFEST_BYTES) throw problems.notABackup();
  const manifest = await readManifest(await zip.bytesOf(manifestEntry, MANIFEST_BYTES));
  if (another) throw problems.severalBackups();
  if (totalBytes(manifest.items) >= LIMITS.backupBytes) throw problems.tooLargeToRestore();

  const files = await findFiles(manifest.items, zip.entries, manifestEntry);
  for (const { entry } of files) checkUnpackable(entry);
  // A file that was cut short before it was zipped again has a sound CRC.
  const altered = files.filter(({ item, entry }) => item.sizeBytes !== entry.size);
  if (altered.length > 0) throw problems.altered(altered.map(({ item }) => item));
  return { manifest, files };
}

/** Null when cancelled. The library is not touched. */
export function inspectBackup(
  library: Library,
  file: PickedFile,
  watcher: Watcher = {},
): Promise<OpenBackup | null> {
  const { storage } = library;
  const path = library.scratchPath();
  const close = (): Promise<void> => discard(storage, path);
  return runJob(watcher, async (job) => {
    try {
      const statedSize = file.size ?? 0;
      job.begin('fetching', statedSize);
      if (statedSize >= LIMITS.backupBytes) throw problems.tooLargeToRestore();
      if (!file.needsNoSpace) await checkSpace(storage, statedSize);
      // Only a file in the sandbox can be read by range.
      const size = await copyIn(storage, file, path, (copied) => job.reach(copied));
      job.stopIfCancelled();
      const zip = await openZip(fileSource(storage, path, size));
      const contents = await contentsOf(zip);
      job.stopIfCancelled();
      return { ...contents, fileName: file.name, zip, close };
    } catch (error) {
      await close();
      throw error;
    } finally {
      await file.discard().catch(() => undefined);
    }
  });
}
