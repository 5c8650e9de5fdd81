import { fileNameOf } from '@foxleaf/core/items/item';

import { contentsIn, contentsOf, nextLaunch, startApp } from './app';
import { backUp, restoreFrom } from '../../support/backup';
import { addFile, save } from '../../support/library';
import { MemoryStorage } from '../../support/memoryStorage';

function remember({ model }, item, text) {
  model.items.set(item.id, { fileName: fileNameOf(item), text, pinned: false });
}

async function typeInto({ app, id, word }) {
  const draft = await app.drafts.open(id);
  const { length } = draft.restart();
  const spans = [[length, length, word]];
  expect(draft.apply({ revision: 1, spans, resultingLength: length + word.length })).toBe(true);
  return draft;
}

const copyOf = ({ items, settings }) => ({
  items: new Map([...items].map(([id, entry]) => [id, { ...entry }])),
  settings,
});

/** Runs `job`, and the named step while the job's first such storage call waits. */
async function interrupted(world, method, job, name) {
  const { storage } = world.app;
  const call = storage[method];
  let step;
  storage[method] = async (...parameters) => {
    storage[method] = call;
    await (step = STEPS[name](world).then(world.app.library.flush));
    return call(...parameters);
  };
  await job();
  await expect(step).resolves.toBeUndefined();
}

/** The step comes after the files have been measured, and before they are read. */
const duringBackup = (name) => async (world) => {
  await interrupted(world, 'freeSpace', () => STEPS.backup(world), name);
  const elsewhere = await startApp(new MemoryStorage());
  await restoreFrom(elsewhere.library, world.backup.bytes, 'replace');
  expect(contentsOf(elsewhere)).toEqual(contentsIn(world.backup.model));
};

async function restore(world, mode) {
  await restoreFrom(world.app.library, world.backup.bytes, mode);
  return copyOf(world.backup.model);
}

const together =
  (...names) =>
  (world) =>
    Promise.all(names.map((name) => STEPS[name](world)));

/**
 * What the model-based test interleaves. Each step acts on `app`, and does the same to `model`:
 * `{ items: Map<id, { fileName, text, pinned }>, settings }`. `id` is some item; `word` is unique;
 * `backup` is the latest one, with the model of its moment.
 */
export const STEPS = {
  create: async (world) => remember(world, await world.app.library.createNote('markdown'), ''),
  import: async (world) =>
    remember(world, await addFile(world.app.library, 'data.csv', world.word), world.word),
  duplicate: async ({ app, model, id }) =>
    remember({ model }, await app.library.duplicate(id), model.items.get(id).text),

  async save({ app, model, id, word }) {
    await save(app.library, id, word);
    model.items.get(id).text = word;
  },
  async edit(world) {
    await (await typeInto(world)).close();
    const entry = world.model.items.get(world.id);
    entry.text += world.word;
    if (entry.fileName.startsWith('Untitled')) {
      entry.fileName = fileNameOf(world.app.library.item(world.id));
    }
  },
  async rename({ app, model, id, word }) {
    await app.library.rename(id, word);
    const entry = model.items.get(id);
    entry.fileName = entry.fileName.replace(/^[^.]+/, word);
  },
  async pin({ app, model, id }) {
    const entry = model.items.get(id);
    await app.library.setPinned(id, (entry.pinned = !entry.pinned));
  },
  async delete({ app, model, id }) {
    await app.library.delete(id);
    model.items.delete(id);
  },
  async settings({ app, model }) {
    model.settings = { ...model.settings, wpm: model.settings.wpm + 10 };
    await app.library.changeSettings({ wpm: model.settings.wpm });
  },
  async backup(world) {
    const model = copyOf(world.model);
    const { bytes } = await backUp(world.app.library, { drafts: world.app.drafts });
    world.backup = { model, bytes };
  },
  async merge(world) {
    for (const [id, entry] of (await restore(world, 'merge')).items) {
      const fileName = fileNameOf(world.app.library.item(id));
      if (!world.model.items.has(id)) world.model.items.set(id, { ...entry, fileName });
    }
  },
  replace: async (world) => void (world.model = await restore(world, 'replace')),
  async kill(world) {
    world.app = await nextLaunch(world.app.storage.restart());
  },
  async 'lose the key-value store'(world) {
    await world.app.library.flush();
    world.app.storage.values.clear();
    await STEPS.kill(world);
  },

  'save during a backup': duringBackup('save'),
  'delete during a backup': duringBackup('delete'),
  'replace during a backup': duringBackup('replace'),
  'save during a merge': (world) => interrupted(world, 'stat', () => STEPS.merge(world), 'save'),
  'delete during an import': together('import', 'delete', 'import'),
  'save during a rename, a pin and a new note': together('rename', 'save', 'pin', 'create'),
  async 'backup with an editor open'(world) {
    await typeInto(world);
    world.model.items.get(world.id).text += world.word;
    await STEPS.backup(world);
    await STEPS.replace(world);
  },
  async 'merge with an editor open'(world) {
    await typeInto(world);
    await STEPS.merge(world);
    expect(await world.app.drafts.saveAll()).toBe(true);
    world.model.items.get(world.id).text += world.word;
    await STEPS.kill(world);
  },
  async 'replace with an editor open'(world) {
    const draft = await typeInto(world);
    await STEPS.replace(world);
    await draft.close();
  },
  async 'delete with an editor open'(world) {
    const draft = await typeInto(world);
    await Promise.all([STEPS.delete(world), draft.close()]);
  },
};
