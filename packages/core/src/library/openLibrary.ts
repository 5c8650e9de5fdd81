import { Refusal } from '../refusal';
import { addingCalls } from './adding';
import { Batch } from './batch';
import { contentCalls } from './contents';
import { launch } from './launch';
import type { Library } from './library';
import { ListWriter } from './listWriter';
import { SETTINGS_KEY, writeRecord } from './records';
import { restoringCalls } from './restoring';
import { Snapshots } from './snapshots';
import { tidy } from './tidy';
import { isUntitled, numberedName } from '../items/names';
import { titleOf } from '../items/title';
import { settingsSchema } from '../settings/settingsSchema';
import type { Storage } from '../storage/storage';
import { explainFailedWrite } from '../storage/writing';
import type { EncodingDetector } from '../text/decode';

const TIDY_AFTER_MS = 2000;

interface LibraryParts {
  readonly storage: Storage;
  /** Letters, digits and hyphens, never the same twice. */
  readonly newId: () => string;
  /** Called for imports only. Notes are UTF-8. */
  readonly detectEncoding: EncodingDetector;
}

/** Rejects, having written nothing, when the library cannot be read or has a newer format. */
export async function openLibrary({
  storage,
  newId,
  detectEncoding,
}: LibraryParts): Promise<Library> {
  const { shelf, marks, isBehind } = await launch(storage, newId);
  const writer = new ListWriter(shelf);
  const snapshots = new Snapshots(shelf);
  const arrivals = marks.filter(({ after }) => after === null);
  const changes = marks.filter(({ after }) => after !== null);
  if (isBehind) writer.writeLater(changes.map(({ path }) => path));

  let tidied: Promise<void> | undefined;
  const tidyTimer = setTimeout(() => void tidyOnce(), TIDY_AFTER_MS);
  function tidyOnce(): Promise<void> {
    clearTimeout(tidyTimer);
    return (tidied ??= tidy(shelf, writer, snapshots, arrivals).catch(() => (tidied = undefined)));
  }

  return {
    storage,
    items: () => shelf.list.ordered,
    item: (id) => shelf.list.find(id),
    settings: () => shelf.settings,
    subscribe: shelf.events.subscribe,
    scratchPath: () => shelf.scratchPath(),
    snapshot: () => snapshots.take(),
    flush: () => writer.flush().then(tidyOnce),
    ...addingCalls(shelf, writer),
    ...contentCalls(shelf, writer, snapshots, detectEncoding),
    ...restoringCalls(shelf, writer, snapshots),

    nameProblem: (id, name) => new Batch(shelf.list).nameProblem(id, name),

    rename: (id, typed) =>
      writer.commit((batch) => {
        const name = typed.trim();
        const problem = batch.nameProblem(id, name);
        if (problem) throw new Refusal(problem);
        if (name !== batch.get(id).name) batch.patch(id, { name });
      }),

    nameUntitled: (id, text) =>
      writer.commit((batch) => {
        const item = batch.get(id);
        const title = item.kind !== 'imported' && isUntitled(item) && titleOf(text, item.kind);
        if (!title) return;
        const name = numberedName(title, (name) => batch.isTaken({ ...item, name }, id));
        batch.patch(id, { name });
      }),

    setPinned: (id, pinned) =>
      writer.commit((batch) => {
        if (pinned === batch.get(id).pinned) return;
        const latestPin = shelf.list.ordered[0]?.pinnedAt ?? 0;
        batch.patch(id, { pinned, pinnedAt: pinned ? Math.max(shelf.now(), latestPin + 1) : null });
      }),

    rememberPosition(id, lastPosition) {
      const before = shelf.list.find(id);
      if (!before || before.lastPosition === lastPosition || !(lastPosition >= 0)) return;
      const item = { ...before, lastPosition };
      shelf.list.put([item]);
      writer.writeLater();
      shelf.events.emit({ type: 'changed', item });
    },

    changeSettings: (change) =>
      writer.exclusively(async () => {
        const settings = settingsSchema.parse({ ...shelf.settings, ...change });
        try {
          await storage.set(SETTINGS_KEY, writeRecord({ generation: shelf.generation, settings }));
        } catch (error) {
          throw await explainFailedWrite(storage, error);
        }
        shelf.settings = settings;
        writer.writeLater();
        shelf.events.emit({ type: 'settings' });
      }),
  };
}
