import { Autosave } from './autosave';
import type { Draft, Drafts, SaveState } from './draft';
import { Emitter } from '../async/emitter';
import { KeyedSerial } from '../async/keyedSerial';
import { isUntitled } from '../items/names';
import type { Library } from '../library/library';

interface Entry extends Pick<Draft, 'lineEnd' | 'isEncodingUncertain'> {
  readonly id: string;
  readonly autosave: Autosave;
  editors: number;
}

export function createDrafts(
  library: Library,
  getCachedEncoding?: (id: string) => string | undefined,
): Drafts {
  const entries = new Map<string, Entry>();
  const openings = new KeyedSerial();
  const changes = new Emitter();
  let states: Readonly<Record<string, SaveState>> = {};

  const isLive = (entry: Entry): boolean => entries.get(entry.id) === entry;

  function publish(): void {
    states = Object.fromEntries([...entries].map(([id, { autosave }]) => [id, autosave.state]));
    changes.emit();
  }

  function drop(entry: Entry | undefined): void {
    if (!entry) return;
    entry.autosave.drop();
    entries.delete(entry.id);
    publish();
  }

  /** Lets go of a text that no editor shows, once it is on disk. */
  function releaseIfDone(entry: Entry): void {
    if (!isLive(entry) || entry.editors > 0 || !entry.autosave.isOnDisk()) return;
    drop(entry);
    const item = library.item(entry.id);
    if (!item || !isUntitled(item)) return;
    // A note that cannot be named now is named when it is next closed.
    library.nameUntitled(item.id, entry.autosave.text()).catch(() => undefined);
  }

  async function load(id: string): Promise<Entry> {
    const path = library.item(id)?.storagePath;
    const { text, lineEnd, isEncodingUncertain } = await library.readText(
      id,
      undefined,
      getCachedEncoding?.(id),
    );
    if (library.item(id)?.storagePath !== path) return load(id);
    const write = (text: string) => library.saveText(id, { text, lineEnd });
    const autosave = new Autosave(text, write, () => {
      publish();
      releaseIfDone(entry);
    });
    const entry: Entry = { id, autosave, lineEnd, isEncodingUncertain, editors: 1 };
    entries.set(id, entry);
    publish();
    return entry;
  }

  function draftOf(entry: Entry): Draft {
    const { autosave } = entry;
    let revision = 0;
    let closed: Promise<void> | undefined;

    // The second save takes an edit that was still crossing the bridge during the first.
    async function close(): Promise<void> {
      autosave.closeGap(draft);
      if (await autosave.save()) await autosave.save();
      entry.editors--;
      releaseIfDone(entry);
      await library.flush();
    }

    const draft: Draft = {
      lineEnd: entry.lineEnd,
      isEncodingUncertain: entry.isEncodingUncertain,
      restart() {
        revision = 0;
        autosave.closeGap(draft);
        return autosave.text();
      },
      apply(change) {
        const isNext = !autosave.hasGap(draft) && change.revision === revision + 1;
        const fits = isNext && autosave.apply(change);
        if (fits) revision++;
        else if (!closed) autosave.openGap(draft);
        return fits;
      },
      resync(text, pageRevision) {
        revision = pageRevision;
        autosave.closeGap(draft, text);
      },
      close: () => (closed ??= close()),
    };
    return draft;
  }

  async function open(id: string): Promise<Draft> {
    const resumed = entries.get(id);
    if (resumed) resumed.editors++;
    return draftOf(resumed ?? (await load(id)));
  }

  library.subscribe((event) => {
    if (event.type === 'replaced') [...entries.values()].forEach(drop);
    if (event.type !== 'deleted') return;
    drop(entries.get(event.item.id));
    // The room that a failed save lacked may be there now.
    for (const { autosave } of entries.values())
      if (autosave.state === 'error') void autosave.save();
  });

  const save = async (id: string): Promise<boolean> => entries.get(id)?.autosave.save() ?? true;

  return {
    open: (id) => openings.run(id, () => open(id)),
    states: () => states,
    subscribe: changes.subscribe,
    save,
    saveAll: async () => (await Promise.all([...entries.keys()].map(save))).every(Boolean),
  };
}
