import { ItemList } from './itemList';
import type { LibraryEvent } from './library';
import { SCRATCH_FOLDER } from './paths';
import type { ListRecord } from './records';
import { Emitter } from '../async/emitter';
import { KeyedSerial } from '../async/keyedSerial';
import type { Item } from '../items/item';
import type { Settings } from '../settings/settings';
import type { Storage } from '../storage/storage';

/** The state that the parts of an open library share. */
export class Shelf {
  readonly events = new Emitter<LibraryEvent>();
  /** Reads, saves and deletes of one file take turns, by its `storagePath`. */
  readonly fileTurns = new KeyedSerial();
  generation: number;
  settings: Settings;
  list: ItemList;
  private readonly scratchFolder: string;
  private scratchCount = 0;
  private lastTime = 0;

  constructor(
    readonly storage: Storage,
    readonly newId: () => string,
    record: ListRecord,
  ) {
    this.generation = record.generation;
    this.settings = record.settings;
    this.list = new ItemList(record.items);
    this.scratchFolder = `${SCRATCH_FOLDER}/${newId()}`;
  }

  scratchPath(): string {
    return `${this.scratchFolder}/${++this.scratchCount}`;
  }

  isOwnScratch(folder: string): boolean {
    return folder === this.scratchFolder;
  }

  /** Never the same twice, so that things done in one millisecond keep their order. */
  now(): number {
    return (this.lastTime = Math.max(Date.now(), this.lastTime + 1));
  }

  /** The item as it is now, unless it has been deleted or its id now holds restored content. */
  latest({ id, storagePath }: Item): Item | undefined {
    const item = this.list.find(id);
    return item?.storagePath === storagePath ? item : undefined;
  }
}
