import { backUp, restoreFrom } from '../../support/backup';
import { addFile, idOf, save } from '../../support/library';

/**
 * What the sweeps interrupt. Each action gets `{ storage, library, drafts }` holding the notes Ash
 * and Elm and the import map.pdf. It must make its whole change, or throw and make none. It also gets
 * `earlier`, a backup with another Ash, another Elm and a Fir, and an empty `folder`.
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
  backup: ({ library, drafts, folder }) => backUp(library, { drafts, folder }),
  merge: ({ library, earlier }) => restoreFrom(library, earlier, 'merge'),
  replace: ({ library, earlier }) => restoreFrom(library, earlier, 'replace'),
};
