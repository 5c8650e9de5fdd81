import { toBase64 } from '@exodus/bytes/base64.js';

import { fileTypeOf } from '@foxleaf/core/items/fileTypes';
import { resolveReference } from '@foxleaf/core/items/resolve';
import { LIMITS } from '@foxleaf/core/limits';

import { openLink } from './handOff';
import { openItem } from '../navigation/navigate';
import { services } from '../stores/services';
import { toast } from '../stores/toastStore';

const HAS_SCHEME = /^[a-z][a-z\d+.-]*:/i;

export function follow(target: string): void {
  const item = resolveReference(services().library.items(), target, 'any');
  if (item) openItem(item);
  else if (HAS_SCHEME.test(target)) void openLink(target);
  else toast(`“${target}” isn't in your library`);
}

export async function linkedText(reference: string): Promise<string | null> {
  const { library, index } = services();
  const item = resolveReference(library.items(), reference, 'text');
  if (!item || item.sizeBytes > LIMITS.previewBytes) return null;
  return (await library.readText(item.id, undefined, index.getCachedEncoding(item.id))).text;
}

export async function linkedPicture(reference: string): Promise<string | null> {
  const { library } = services();
  const item = resolveReference(library.items(), reference, 'picture');
  if (!item || item.sizeBytes > LIMITS.linkedPictureBytes) return null;
  const bytes = await library.storage.read(item.storagePath);
  return `data:${fileTypeOf(item).mimeType};base64,${toBase64(bytes)}`;
}
