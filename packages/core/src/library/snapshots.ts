import type { Snapshot } from './library';
import type { Shelf } from './shelf';
import type { Item } from '../items/item';
import { discard, sizeOf } from '../storage/writing';

/** From an item's `storagePath` to where its content of that moment is. */
type View = Map<string, string>;

/** Keeps files as they were for each open snapshot, by setting one aside just before it changes. */
export class Snapshots {
  private readonly views = new Set<View>();
  private readonly retired: string[] = [];

  constructor(private readonly shelf: Shelf) {}

  async take(): Promise<Snapshot> {
    const { storage, fileTurns, list, settings } = this.shelf;
    const view: View = new Map();
    const items = new Map(list.ordered.map((item) => [item.id, item]));
    const hold = ({ id, storagePath }: Item): void => {
      const item = list.find(id);
      if (!item) return void items.delete(id);
      items.set(id, item);
      view.set(storagePath, storagePath);
    };

    this.views.add(view);
    const busy = new Set(fileTurns.busyKeys());
    const settling: Promise<void>[] = [];
    for (const item of list.ordered) {
      if (!busy.has(item.storagePath)) hold(item);
      else settling.push(fileTurns.run(item.storagePath, () => hold(item)));
    }
    await Promise.all(settling);

    function withFile<Result>(id: string, task: (path: string) => Promise<Result>) {
      const storagePath = items.get(id)?.storagePath ?? '';
      return fileTurns.run(storagePath, () => {
        const path = view.get(storagePath);
        if (!path) throw new Error(`The snapshot does not hold ${id}`);
        return task(path);
      });
    }

    return {
      items: [...items.values()],
      settings,
      size: (id) => withFile(id, (path) => sizeOf(storage, path)),
      read: (id, range) => withFile(id, (path) => storage.read(path, range)),
      release: () => {
        this.views.delete(view);
        return this.retire();
      },
    };
  }

  /** Call in the file's turn. If the copy fails, the backup loses the file and the save goes on. */
  async beforeSave(path: string): Promise<void> {
    await this.setAside(path, (to) => this.shelf.storage.copy(path, to)).catch(() => {
      for (const view of this.holders(path)) view.delete(path);
    });
  }

  /** Call in the file's turn. */
  async deleteFile(path: string): Promise<void> {
    const { storage } = this.shelf;
    if (this.holders(path).length === 0) await storage.delete(path);
    else await this.setAside(path, (to) => storage.rename(path, to));
  }

  /** Removes files or folders as soon as no snapshot can be reading them. */
  async retire(...paths: string[]): Promise<void> {
    this.retired.push(...paths);
    if (this.views.size > 0) return;
    for (const each of this.retired.splice(0)) await discard(this.shelf.storage, each);
  }

  private holders(path: string): View[] {
    return [...this.views].filter((view) => view.get(path) === path);
  }

  private async setAside(path: string, transfer: (to: string) => Promise<void>): Promise<void> {
    const holders = this.holders(path);
    if (holders.length === 0) return;
    const aside = this.shelf.scratchPath();
    try {
      await transfer(aside);
      for (const view of holders) view.set(path, aside);
    } finally {
      await this.retire(aside);
    }
  }
}
