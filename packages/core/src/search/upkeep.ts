import type { Catalogue } from './catalogue';
import { nameLowerOf } from './entry';
import { createPacer } from '../async/pacing';
import type { Item } from '../items/item';
import type { LibraryEvent } from '../library/library';

type Timer = ReturnType<typeof setTimeout>;

/** The first screen is drawn before the bulk of the index is read. */
const LAUNCH_GRACE_MS = 500;
const WRITE_DELAY_MS = 15_000;

/** The longer a note, the longer typing must have paused: half a minute for 1 MB. */
const restAfterSave = ({ sizeBytes }: Item): number => 200 + sizeBytes / 32;

/** Decides when the catalogue catches up with the library, and when it is written. */
export class Upkeep {
  /** Items that are being edited, with the timer that ends their rest. */
  private readonly resting = new Map<string, Timer>();
  /** What the user has just touched goes before the rest of a rebuild. */
  private readonly urgent = new Set<string>();
  private catchingUp = false;
  private writeTimer: Timer | undefined;

  constructor(private readonly catalogue: Catalogue) {
    catalogue.library.subscribe((event) => this.follow(event));
    setTimeout(() => void this.catchUp(), LAUNCH_GRACE_MS);
  }

  async flush(): Promise<void> {
    const pace = createPacer();
    for (const id of [...this.resting.keys(), ...this.urgent]) {
      this.endRest(id);
      await this.catalogue.refresh(id, pace);
      this.catalogue.changes.emit('results');
    }
    await this.writeNow();
  }

  writeSoon(): void {
    this.writeTimer ??= setTimeout(() => void this.writeNow(), WRITE_DELAY_MS);
  }

  private async writeNow(): Promise<void> {
    clearTimeout(this.writeTimer);
    this.writeTimer = undefined;
    await this.catalogue.write();
  }

  private follow(event: LibraryEvent): void {
    const { catalogue } = this;
    switch (event.type) {
      case 'settings':
        return;
      case 'saved':
        return this.rest(event.item);
      case 'added':
        for (const { id } of event.items) catalogue.markStale(id);
        if (event.items.length === 1) for (const { id } of event.items) this.urgent.add(id);
        break;
      case 'changed': {
        const { id } = event.item;
        if (catalogue.entries.get(id)?.nameLower === nameLowerOf(event.item)) break;
        catalogue.markStale(id);
        if (!this.resting.has(id)) this.urgent.add(id);
        break;
      }
      case 'deleted':
        this.endRest(event.item.id);
        catalogue.forget(event.item.id);
        void this.writeNow();
        break;
      case 'replaced':
        for (const id of catalogue.entries.keys()) catalogue.forget(id);
        for (const id of this.resting.keys()) this.endRest(id);
        for (const { id } of catalogue.library.items()) catalogue.markStale(id);
        void this.writeNow();
        break;
    }
    catalogue.changes.emit('results');
    void this.catchUp();
  }

  private rest(item: Item): void {
    this.catalogue.markStale(item.id);
    this.endRest(item.id);
    const wake = (): void => {
      this.resting.delete(item.id);
      this.urgent.add(item.id);
      void this.catchUp();
    };
    this.resting.set(item.id, setTimeout(wake, restAfterSave(item)));
  }

  private endRest(id: string): void {
    clearTimeout(this.resting.get(id));
    this.resting.delete(id);
    this.urgent.delete(id);
  }

  private async catchUp(): Promise<void> {
    if (this.catchingUp) return;
    this.catchingUp = true;
    const { catalogue, urgent } = this;
    await catalogue.load();
    const pace = createPacer();
    const isDue = (id: string): boolean => catalogue.stale.has(id) && !this.resting.has(id);
    const update = async (id: string): Promise<void> => {
      urgent.delete(id);
      if (!isDue(id)) return;
      this.writeSoon();
      await catalogue.refresh(id, pace);
    };

    for (let due; (due = [...catalogue.stale.keys()].filter(isDue)).length > 0;) {
      for (const id of due) {
        for (const touched of urgent) await update(touched);
        await update(id);
      }
      if (due.length > 1) await this.writeNow();
      catalogue.changes.emit('results');
    }
    this.catchingUp = false;
  }
}
