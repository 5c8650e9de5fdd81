import { AppState } from 'react-native';

import type { Unsubscribe } from '@foxleaf/core/async/emitter';
import { openLibrary } from '@foxleaf/core/library/openLibrary';
import { createDrafts } from '@foxleaf/core/saving/createDrafts';
import { openSearchIndex } from '@foxleaf/core/search/openSearchIndex';

import { connectBackupStore } from './backupStore';
import { dismissDialog } from './dialogStore';
import { connectDraftStore } from './draftStore';
import { detectEncoding, unmountEncodingPage } from './encodingStore';
import { connectImportStore } from './importStore';
import { connectIndexStore } from './indexStore';
import { connectLibraryStore } from './libraryStore';
import { reportFailedSaves } from './reportFailedSaves';
import { connectRestoreStore } from './restoreStore';
import { connectSearchStore } from './searchStore';
import { provideServices, type Services, services } from './services';
import { connectSettingsStore } from './settingsStore';
import { connectSystemStore } from './systemStore';
import { dismissToast } from './toastStore';
import type { DeviceParts } from '../device/parts';

/**
 * Writes the text, then what follows from it. True when no text is left unsaved. Nothing here waits
 * for a timer, since Android stops them in the background.
 */
export async function saveEverything(): Promise<boolean> {
  const { drafts, library, index } = services();
  const saved = await drafts.saveAll();
  // If either fails, the next launch catches up from the files.
  void Promise.allSettled([library.flush(), index.flush()]);
  return saved;
}

function saveOnBackgrounding(): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active') void saveEverything();
  });
  return () => subscription.remove();
}

async function openServices(device: DeviceParts): Promise<Services> {
  const library = await openLibrary({
    storage: device.storage,
    newId: device.newId,
    detectEncoding,
  });
  const index = openSearchIndex(library);
  // The first rows' counts and excerpts, so that cards do not jump.
  await index.ready;
  return { device, library, drafts: createDrafts(library, index.getCachedEncoding), index };
}

/**
 * Android can rebuild the screens while the script lives on. They must then get the same library
 * back: a second one would race the first, and lack any text that could not be saved.
 */
const opened = new WeakMap<DeviceParts, Promise<Services>>();

/** Opens the library and ties every store to it. */
export async function connect(device: DeviceParts): Promise<Unsubscribe> {
  const opening = opened.get(device) ?? openServices(device);
  opened.set(device, opening);
  opening.catch(() => opened.delete(device));
  provideServices(await opening);

  const undo = [
    connectSystemStore(),
    connectSettingsStore(),
    connectLibraryStore(),
    connectDraftStore(),
    connectIndexStore(),
    connectSearchStore(),
    connectImportStore(),
    connectBackupStore(),
    connectRestoreStore(),
    saveOnBackgrounding(),
    reportFailedSaves(),
    unmountEncodingPage,
    dismissDialog,
    dismissToast,
  ];
  return () => undo.forEach((step) => step());
}
