import type { PickedFile, PickedFolder } from '@foxleaf/core/storage/picked';
import type { Pickers } from '@foxleaf/mobile/src/device/parts';

import { download } from './handOff';
import { storage } from './storage';

const STEP_BYTES = 4 * 1024 * 1024;

/** Storing the File itself could keep a mere link to the original. One buffer serves every step. */
async function copyIn(file: File, path: string): Promise<void> {
  const reader = file.stream().getReader({ mode: 'byob' });
  let buffer = new ArrayBuffer(Math.min(file.size + 1, STEP_BYTES));
  for (;;) {
    const { done, value } = await reader.read(new Uint8Array(buffer), { min: buffer.byteLength });
    await storage.append(path, value ?? new Uint8Array());
    if (done) return;
    buffer = value.buffer;
  }
}

const picked = (file: File): PickedFile => ({
  name: file.name,
  size: file.size,
  mimeType: file.type || null,
  copyTo: (path) => copyIn(file, path),
  discard: () => Promise.resolve(),
});

const downloads: PickedFolder = {
  fileNames: () => Promise.resolve([]),
  async receive(path) {
    await download(path);
    return { size: (await storage.stat(path))?.size ?? 0, delete: () => Promise.resolve() };
  },
};

export const pickers: Pickers = {
  async files(wanted) {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      hidden: true,
      multiple: wanted === 'any',
      accept: wanted === 'picture' ? 'image/*' : '',
    });
    await new Promise((closed) => {
      input.onchange = input.oncancel = closed;
      document.body.appendChild(input).click();
    });
    input.remove();
    return [...(input.files ?? [])].map(picked);
  },
  folder: () => Promise.resolve(downloads),
};
