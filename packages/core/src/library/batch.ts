import type { ItemList } from './itemList';
import { type Item, shownNameOf } from '../items/item';
import { type FileName, nameKey, spellingProblem } from '../items/names';

type Patch = Partial<Pick<Item, 'name' | 'pinned' | 'pinnedAt'>>;

/**
 * Changes that share one write of the list, and show only once it has succeeded. They are patches,
 * because a save may change the same item while the list is being written.
 */
export class Batch {
  readonly added = new Map<string, Item>();
  /** Paths of the journal marks that this write settles. */
  readonly marks: string[] = [];
  private readonly patches = new Map<string, Patch>();
  private readonly claims = new Map<string, string>();

  constructor(private readonly list: ItemList) {}

  get(id: string): Item {
    return { ...this.list.get(id), ...this.patches.get(id) };
  }

  has(id: string): boolean {
    return this.added.has(id) || this.list.find(id) !== undefined;
  }

  itemCount(): number {
    return this.list.ordered.length + this.added.size;
  }

  /** Whether an item other than `id` has that name. */
  isTaken(file: FileName, id?: string): boolean {
    const owner = this.claims.get(nameKey(file)) ?? this.list.ownerOf(file);
    return owner !== undefined && owner !== id;
  }

  nameProblem(id: string, name: string): string | null {
    const item = this.list.find(id);
    const renamed = item && { ...item, name: name.trim() };
    const taken = renamed && this.isTaken(renamed, id);
    return spellingProblem(name) ?? (taken ? `“${shownNameOf(renamed)}” already exists` : null);
  }

  add(item: Item): void {
    this.added.set(item.id, item);
    this.claims.set(nameKey(item), item.id);
  }

  patch(id: string, patch: Patch): void {
    this.claims.set(nameKey({ ...this.get(id), ...patch }), id);
    this.patches.set(id, { ...this.patches.get(id), ...patch });
  }

  patched(): Item[] {
    return [...this.patches.keys()].filter((id) => this.has(id)).map((id) => this.get(id));
  }
}
