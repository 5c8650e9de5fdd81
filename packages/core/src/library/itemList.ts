import type { Item } from '../items/item';
import { type FileName, nameKey } from '../items/names';
import { withPlaced } from '../items/order';
import { Refusal } from '../refusal';

export const gone = (): Refusal => new Refusal('This item is no longer in the library');

/** The items in memory: in order, by id and by name. */
export class ItemList {
  private readonly byId = new Map<string, Item>();
  /** Built on first use, since folding every name would slow the launch. */
  private owners: Map<string, string> | undefined;

  constructor(public ordered: readonly Item[]) {
    for (const item of ordered) this.byId.set(item.id, item);
  }

  find(id: string): Item | undefined {
    return this.byId.get(id);
  }

  get(id: string): Item {
    const item = this.byId.get(id);
    if (!item) throw gone();
    return item;
  }

  /** The id of the item that has this name. */
  ownerOf(file: FileName): string | undefined {
    this.owners ??= new Map(this.ordered.map((item) => [nameKey(item), item.id]));
    return this.owners.get(nameKey(file));
  }

  put(items: readonly Item[]): void {
    for (const item of items) {
      this.forget(item.id);
      this.byId.set(item.id, item);
      this.owners?.set(nameKey(item), item.id);
    }
    if (items.length > 0) this.ordered = withPlaced(this.ordered, items);
  }

  remove(id: string): void {
    this.forget(id);
    this.ordered = this.ordered.filter((item) => item.id !== id);
  }

  private forget(id: string): void {
    const old = this.byId.get(id);
    if (old) this.owners?.delete(nameKey(old));
    this.byId.delete(id);
  }
}
