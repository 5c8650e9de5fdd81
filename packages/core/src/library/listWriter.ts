import { Batch } from './batch';
import { COPY_NAME, pathIn } from './paths';
import { ITEMS_KEY, writeRecord } from './records';
import type { Shelf } from './shelf';
import { createSerial } from '../async/serial';
import { withPlaced } from '../items/order';
import { discard, explainFailedWrite, writeAtomically } from '../storage/writing';

const LAZY_MS = 3000;

interface Group {
  readonly edits: ((batch: Batch) => Promise<unknown>)[];
  readonly written: Promise<void>;
}

/** Writes the item list and its recovery copy. */
export class ListWriter {
  /** Whatever runs here has the stored list to itself. Saves never wait for it. */
  readonly exclusively = createSerial();
  private waiting: Group | undefined;
  private behind = false;
  private marks: string[] = [];
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly shelf: Shelf) {}

  /** Stores an edit at once. Edits that overlap share a write. One that throws must add nothing. */
  async commit<Result>(edit: (batch: Batch) => Result | Promise<Result>): Promise<Result> {
    const { edits, written } = (this.waiting ??= this.openGroup());
    let outcome!: Promise<Result>;
    edits.push((batch) => (outcome = Promise.resolve(batch).then(edit)));
    await written;
    return outcome;
  }

  /** For a change that is already in memory. `marks` go once the list and its copy hold it. */
  writeLater(marks: readonly string[] = []): void {
    this.behind = true;
    this.marks = this.marks.concat(marks);
    clearTimeout(this.timer);
    this.timer = setTimeout(() => void this.flush(), LAZY_MS);
  }

  /** Never throws: the next write or the next launch catches up. */
  flush(): Promise<void> {
    return this.commit(() => undefined).catch(() => undefined);
  }

  private openGroup(): Group {
    const edits: Group['edits'] = [];
    const written = this.exclusively(async () => {
      this.waiting = undefined;
      const batch = new Batch(this.shelf.list);
      for (const edit of edits) await edit(batch).catch(() => undefined);
      await this.write(batch);
    });
    return { edits, written };
  }

  private async write(batch: Batch): Promise<void> {
    const { storage, list, generation, settings, events } = this.shelf;
    const added = [...batch.added.values()];
    const changed = added.concat(batch.patched());
    if (changed.length === 0 && !this.behind) return;

    const json = writeRecord({ generation, settings, items: withPlaced(list.ordered, changed) });
    const settled = new Set(this.marks.concat(batch.marks));
    this.behind = false;
    clearTimeout(this.timer);
    try {
      await storage.set(ITEMS_KEY, json);
    } catch (error) {
      this.behind = true;
      const explained = await explainFailedWrite(storage, error, json.length);
      for (const item of added) await discard(storage, item.storagePath);
      throw explained;
    }

    const patched = batch.patched();
    list.put(added.concat(patched));
    this.marks = this.marks.concat(batch.marks);
    if (added.length > 0) events.emit({ type: 'added', items: added });
    for (const item of patched) events.emit({ type: 'changed', item });
    await this.writeCopy(json, settled);
  }

  private async writeCopy(json: string, settled: ReadonlySet<string>): Promise<void> {
    const { storage, generation } = this.shelf;
    try {
      await writeAtomically(storage, pathIn(generation, COPY_NAME), json, this.shelf.scratchPath());
    } catch {
      this.behind = true;
      return;
    }
    this.marks = this.marks.filter((mark) => !settled.has(mark));
    for (const mark of settled) await discard(storage, mark);
  }
}
