import type { FileAddress, HandOff } from '@foxleaf/mobile/src/device/parts';

import { blobAt } from './storage';

const DOWNLOAD_STARTS_WITHIN_MS = 60_000;

export async function addressOf(path: string): Promise<FileAddress> {
  // With a more exact type, Chromium would add an extension to a name such as `Makefile`.
  const uri = URL.createObjectURL(await blobAt(path, 'application/octet-stream'));
  return { uri, release: () => URL.revokeObjectURL(uri) };
}

export async function download(path: string): Promise<void> {
  const { uri, release } = await addressOf(path);
  const link = document.createElement('a');
  Object.assign(link, { href: uri, download: path.split('/').pop() }).click();
  setTimeout(release, DOWNLOAD_STARTS_WITHIN_MS);
}

/** A browser has no other apps, so a file that is handed over is downloaded. */
export const handOff: HandOff = {
  openWith: (path) => download(path).then(() => 'opened'),
  share: download,
  openLink: (url) => Promise.resolve(void window.open(url, '_blank', 'noopener')),
  copyText: (text) => navigator.clipboard.writeText(text),
};
