import { fileNameOf } from '@foxleaf/core/items/item';

import { nextLaunch } from './app';
import { addFile, save, stage } from '../../support/library';

const note = (name, text) => ({ fileName: `${name}.md`, text, pinned: false });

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

const stageTwo = ({ app: { library }, id, word }) =>
  Promise.all([
    stage(library, { id, name: `old ${word}` }, 'restored'),
    stage(library, { name: word }, word),
  ]);

const duringSnapshot = (name) => async (world) => {
  const expected = new Map([...world.model.items].map(([id, { text }]) => [id, text]));
  const snapshot = await world.app.library.snapshot();
  const read = (start, length) =>
    Promise.all(snapshot.items.map(({ id }) => snapshot.read(id, { start, length })));
  const heads = await read(0, 2);
  await STEPS[name](world);
  await world.app.library.flush();
  const tails = await read(2, 1000);
  const textAt = (index) => Buffer.concat([heads[index], tails[index]]).toString();
  expect(new Map(snapshot.items.map(({ id }, index) => [id, textAt(index)]))).toEqual(expected);
  await snapshot.release();
};

const together =
  (...names) =>
  (world) =>
    Promise.all(names.map((name) => STEPS[name](world)));

/**
 * What the model-based test interleaves. Each step acts on `app`, and does the same to `model`:
 * `{ items: Map<id, { fileName, text, pinned }>, settings }`. `id` is some item; `word` is unique.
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
  async merge(world) {
    await world.app.library.merge(await stageTwo(world));
    world.model.items.set(world.word, note(world.word, world.word));
  },
  async replace(world) {
    const { app, model, id, word } = world;
    model.settings = { theme: 'dark', fontSize: 13, wpm: 120 };
    await app.library.replace(await stageTwo(world), model.settings);
    model.items = new Map().set(id, note(`old ${word}`, 'restored')).set(word, note(word, word));
  },
  async kill(world) {
    world.app = await nextLaunch(world.app.storage.restart());
  },
  async 'lose the key-value store'(world) {
    await world.app.library.flush();
    world.app.storage.values.clear();
    await STEPS.kill(world);
  },

  'save during a snapshot': duringSnapshot('save'),
  'delete during a snapshot': duringSnapshot('delete'),
  'replace during a snapshot': duringSnapshot('replace'),
  'delete during an import': together('import', 'delete', 'import'),
  'save during a rename, a pin and a new note': together('rename', 'save', 'pin', 'create'),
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
