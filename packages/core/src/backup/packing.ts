import { createPathGiver } from './archivePaths';
import { FILE_WORK, type Job, workOf } from './job';
import { type Manifest, MANIFEST_NAME, writeManifest } from './manifest';
import { checkSpace, problems } from './problems';
import type { Item } from '../items/item';
import type { Snapshot } from '../library/library';
import { LIMITS } from '../limits';
import type { ByteRange, FileStore } from '../storage/storage';
import { sizeOf } from '../storage/writing';
import { openZip } from '../zip/openZip';
import { bytesSource, fileSource } from '../zip/source';
import { writeZip, type ZipInput, zipSize } from '../zip/writeZip';
import { ZipError } from '../zip/zipError';

interface Packing extends Pick<Manifest, 'createdAt' | 'appVersion'> {
  readonly files: FileStore;
  readonly path: string;
  readonly snapshot: Snapshot;
  readonly job: Job;
}

export interface Packed {
  readonly size: number;
  readonly itemCount: number;
  /** Left out, because their files could not be read. */
  readonly unreadable: readonly Item[];
}

/** The items whose files are there, as the manifest lists them. */
async function listItems({ snapshot, job }: Packing): Promise<Item[]> {
  job.begin('preparing', snapshot.items.length);
  const pathFor = createPathGiver();
  const items: Item[] = [];
  for (const item of snapshot.items) {
    const sizeBytes = await snapshot.size(item.id).catch(() => null);
    if (sizeBytes !== null) items.push({ ...item, sizeBytes, storagePath: pathFor(item) });
    await job.advance(1);
  }
  return items;
}

/** A file that fails is noted and the pass goes on, so that one more pass is enough for any number. */
function inputsOf(packing: Packing, items: readonly Item[], failed: Set<string>): ZipInput[] {
  const { snapshot, job, createdAt, appVersion } = packing;
  async function read(id: string, range: ByteRange): Promise<Uint8Array> {
    await job.advance(range.length + (range.start === 0 ? FILE_WORK : 0));
    const bytes = failed.has(id) ? null : await snapshot.read(id, range).catch(() => null);
    if (bytes?.length === range.length) return bytes;
    failed.add(id);
    return new Uint8Array();
  }
  const manifest = writeManifest({ createdAt, appVersion, items, settings: snapshot.settings });
  return [
    { name: MANIFEST_NAME, modifiedAt: createdAt, ...bytesSource(manifest) },
    ...items.map(({ id, storagePath, sizeBytes, updatedAt }) => ({
      name: storagePath,
      modifiedAt: updatedAt,
      size: sizeBytes,
      read: (range: ByteRange) => read(id, range),
    })),
  ];
}

async function write({ files, path }: Packing, inputs: readonly ZipInput[]): Promise<number> {
  const size = zipSize(inputs);
  if (size >= LIMITS.backupBytes) throw problems.tooLargeToBackUp(size);
  await checkSpace(files, size);
  let written = 0;
  await writeZip(inputs, async (chunk) => {
    await files.append(path, chunk).catch(async (error) => {
      await checkSpace(files, size - written);
      throw error;
    });
    written += chunk.length;
  });
  return size;
}

/** Reads the archive back as a restore would. */
async function isWhole({ files, path, job }: Packing, size: number, inputs: readonly ZipInput[]) {
  try {
    if ((await sizeOf(files, path)) !== size) return false;
    const zip = await openZip(fileSource(files, path, size));
    for (const [index, input] of inputs.entries()) {
      const entry = zip.entries[index];
      if (entry?.name !== input.name || entry.size !== input.size) return false;
      await zip.unpack(entry, ({ length }) => job.advance(length));
    }
    return true;
  } catch (error) {
    if (error instanceof ZipError) return false;
    throw error;
  }
}

/** Writes the snapshot to an archive at `path`, and checks it. */
export async function pack(packing: Packing): Promise<Packed> {
  const { files, path, snapshot, job } = packing;
  let items = await listItems(packing);
  for (;;) {
    const listed = new Set(items.map(({ id }) => id));
    const unreadable = snapshot.items.filter(({ id }) => !listed.has(id));
    if (items.length === 0 && unreadable.length > 0) throw problems.unreadable(unreadable);

    job.begin('packing', workOf(items));
    const failed = new Set<string>();
    const inputs = inputsOf(packing, items, failed);
    const size = await write(packing, inputs);
    if (failed.size === 0) {
      job.begin('checking', size);
      if (!(await isWhole(packing, size, inputs))) throw problems.writtenWrongly();
      return { size, itemCount: items.length, unreadable };
    }
    await files.delete(path);
    items = items.filter(({ id }) => !failed.has(id));
  }
}
