import type { NoteKind } from '@foxleaf/core/items/item';

import { openItem, openScreen } from '../navigation/navigate';
import { pickAndImport } from '../stores/importStore';
import { scrollLibraryToTop } from '../stores/libraryStore';
import { services } from '../stores/services';
import { attempt } from '../stores/toastStore';

let creating = false;

/** A second tap while the note is being written makes no second note. */
export async function addNote(kind: NoteKind): Promise<void> {
  if (creating) return;
  creating = true;
  const note = await attempt(() => services().library.createNote(kind), "Couldn't create the note");
  creating = false;
  if (!note) return;
  scrollLibraryToTop();
  openItem(note, { fresh: true });
}

export async function importFiles(): Promise<void> {
  if (!(await pickAndImport())) return;
  scrollLibraryToTop();
  openScreen('Import');
}
