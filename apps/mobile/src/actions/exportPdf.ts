import type { Item } from '@foxleaf/core/items/item';
import { outgoingFileName } from '@foxleaf/core/items/names';

import { services } from '../stores/services';
import { attempt, dismissToast, toast } from '../stores/toastStore';

export async function exportPdf({ name }: Item, render: () => Promise<string>): Promise<void> {
  const { device, library } = services();
  const path = `${library.scratchPath()}/${outgoingFileName({ name, extension: 'pdf' })}`;
  toast('Making your PDF…');
  await attempt(async () => {
    await device.exportPdf(await render(), path);
    dismissToast();
  }, "Couldn't make the PDF");
}
