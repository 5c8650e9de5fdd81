import type { Catalogue } from './catalogue';
import { nameLowerOf } from './entry';
import { createIndexPacer } from './pacer';
import type { Unsubscribe } from '../async/emitter';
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
  private readonly resting = new Map<string, { item: Item; timer: Timer }>();
  /** What the user has just touched goes before the rest of a rebuild. */
  private readonly urgent = new Set<string>();
  private readonly unsubscribe: Unsubscribe;
  private readonly launchTimer: Timer;
  private closed = false;
  private catchingUp = false;
  private writeTimer: Timer | undefined;

  constructor(private readonly catalogue: Catalogue) {
    this.unsubscribe = catalogue.library.subscribe((event) => this.follow(event));
    this.launchTimer = setTimeout(() => void this.catchUp(), LAUNCH_GRACE_MS);
  }

  close(): void {
    this.closed = true;
    this.unsubscribe();
    clearTimeout(this.launchTimer);
    clearTimeout(this.writeTimer);
    for (const id of this.resting.keys()) this.endRest(id);
  }

  async flush(): Promise<void> {
    const pace = createIndexPacer();
    for (const id of [...this.resting.keys(), ...this.urgent]) {
      this.endRest(id);
      await this.catalogue.refresh(id, pace);
      this.catalogue.changes.emit('results');
    }
    await this.writeNow();
  }

  writeSoon(): void {
    if (!this.closed) this.writeTimer ??= setTimeout(() => void this.writeNow(), WRITE_DELAY_MS);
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
      case 'changed':
        if (!this.followChange(event.item)) return;
        break;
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

  /** False when only the cursor moved in a resting note, which a new search would index again. */
  private followChange(item: Item): boolean {
    const { id, name, pinned } = item;
    const rest = this.resting.get(id);
    const entry = this.catalogue.entries.get(id);
    if (entry && entry.nameLower !== nameLowerOf(item)) {
      this.catalogue.markStale(id);
      if (!rest) this.urgent.add(id);
    }
    if (!rest) return true;
    this.resting.set(id, { ...rest, item });
    return rest.item.name !== name || rest.item.pinned !== pinned;
  }

  private rest(item: Item): void {
    this.catalogue.learn(item, { coverage: 'whole', encoding: 'utf-8' });
    this.endRest(item.id);
    const wake = (): void => {
      this.resting.delete(item.id);
      this.urgent.add(item.id);
      void this.catchUp();
    };
    this.resting.set(item.id, { item, timer: setTimeout(wake, restAfterSave(item)) });
  }

  private endRest(id: string): void {
    clearTimeout(this.resting.get(id)?.timer);
    this.resting.delete(id);
    this.urgent.delete(id);
  }

  private async catchUp(): Promise<void> {
    if (this.catchingUp) return;
    this.catchingUp = true;
    const { catalogue, urgent } = this;
    await catalogue.load();
    const pace = createIndexPacer();
    const isDue = (id: string): boolean =>
      !this.closed && catalogue.stale.has(id) && !this.resting.has(id);
    const update = async (id: string): Promise<void> => {
      urgent.delete(id);
      if (!isDue(id)) return;
      this.writeSoon();
      await catalogue.refresh(id, pace);
    };

    for (let due; (due = [...catalogue.stale].filter(isDue)).length > 0;) {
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
