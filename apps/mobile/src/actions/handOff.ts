import type { Item } from '@foxleaf/core/items/item';
import { outgoingFileName } from '@foxleaf/core/items/names';
import { Refusal } from '@foxleaf/core/refusal';
import { discard, explainFailedWrite } from '@foxleaf/core/storage/writing';

import { readyToCopy } from './readyToCopy';
import { services } from '../stores/services';
import { attempt, toast } from '../stores/toastStore';

const OUTSIDE_LINK = /^(https?|mailto):/i;

/** By item id. The other app may read a copy long after the call returns, so the latest one stays. */
const latestCopies = new Map<string, string>();

/** Another app gets a copy under the item's real name, and never the library's own file. */
async function outgoingCopy(id: string): Promise<string> {
  const { library } = services();
  const item = await readyToCopy(id);
  const previous = latestCopies.get(id);
  if (previous) await discard(library.storage, previous);

  const folder = library.scratchPath();
  const path = `${folder}/${outgoingFileName(item)}`;
  try {
    await library.storage.copy(item.storagePath, path);
  } catch (error) {
    await discard(library.storage, folder);
    throw await explainFailedWrite(library.storage, error, item.sizeBytes);
  }
  latestCopies.set(id, folder);
  return path;
}

export async function openWith({ id, mimeType }: Item): Promise<void> {
  await attempt(async () => {
    const outcome = await services().device.handOff.openWith(await outgoingCopy(id), mimeType);
    if (outcome === 'no-app') throw new Refusal('No app found to open this file');
  }, "Couldn't open this file in another app");
}

export async function shareItem({ id, mimeType }: Item): Promise<void> {
  await attempt(
    async () => services().device.handOff.share(await outgoingCopy(id), mimeType),
    "Couldn't share this file",
  );
}

/** Only web and mail links reach the system: a document must not start other apps. */
export async function openLink(url: string): Promise<void> {
  if (!OUTSIDE_LINK.test(url)) toast('Only web and mail links can be opened');
  else
    await attempt(() => services().device.handOff.openLink(url), 'No app found to open this link');
}
