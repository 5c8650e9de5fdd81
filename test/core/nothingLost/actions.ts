import { addFile, idOf, save, stage } from '../../support/library';

const stageAll = async (library) => [
  await stage(library, { id: idOf(library, 'Ash'), name: 'Ash' }, 'ash, as it once was'),
  await stage(library, { id: 'another-elm', name: 'Elm' }, 'another elm'),
  await stage(library, { name: 'Fir', pinned: true, pinnedAt: 5 }, 'fir'),
];

/**
 * What the sweeps interrupt. Each action gets `{ storage, library, drafts }` holding the notes Ash
 * and Elm and the import map.pdf. It must make its whole change, or throw and make none.
 */
export const ACTIONS = {
  create: ({ library }) => library.createNote('latex'),
  save: ({ library }) => save(library, idOf(library, 'Ash'), 'ash, and then some more'),
  rename: ({ library }) => library.rename(idOf(library, 'Ash'), 'Rowan'),
  pin: ({ library }) => library.setPinned(idOf(library, 'Ash'), true),
  duplicate: ({ library }) => library.duplicate(idOf(library, 'Elm')),
  delete: ({ library }) => library.delete(idOf(library, 'Elm')),
  import: ({ library }) => addFile(library, 'LICENSE', 'free to use'),
  settings: ({ library }) => library.changeSettings({ theme: 'dark' }),
  merge: async ({ library }) => library.merge(await stageAll(library)),
  replace: async ({ library }) =>
    library.replace(await stageAll(library), { theme: 'light', fontSize: 12, wpm: 90 }),
};
