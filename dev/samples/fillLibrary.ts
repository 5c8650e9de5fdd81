import { describeImport, newItem } from '@foxleaf/core/items/describe';
import type { Item } from '@foxleaf/core/items/item';
import type { Library } from '@foxleaf/core/library/library';

export interface Sample {
  readonly fileName: string;
  readonly content: string | Uint8Array;
  /** An import unless given. */
  readonly kind?: Item['kind'];
  readonly hoursAgo?: number;
  readonly pinned?: boolean;
}

const HOUR_MS = 3_600_000;

/** Adds items the way a restore does, since that keeps their dates and pins. */
export async function fillLibrary(library: Library, samples: readonly Sample[]): Promise<void> {
  const now = Date.now();
  const staged = samples.map(async ({ fileName, content, kind = 'imported', ...sample }) => {
    const path = library.scratchPath();
    await library.storage.writeFile(path, content);
    const description = await describeImport(library.storage, path, fileName, null);
    const time = Math.round(now - (sample.hoursAgo ?? 0) * HOUR_MS);
    const item = newItem(
      { ...description, kind },
      {
        id: crypto.randomUUID(),
        storagePath: path,
        sizeBytes: 0,
        createdAt: time,
        updatedAt: time,
      },
    );
    return { path, item: sample.pinned ? { ...item, pinned: true, pinnedAt: time } : item };
  });
  await library.merge(await Promise.all(staged));
  await library.flush();
}
