import { offers } from '@foxleaf/core/items/fileTypes';
import type { Item } from '@foxleaf/core/items/item';
import type { Mode } from '@foxleaf/pages/protocol/document';

import type { DocumentController } from './DocumentController';
import { isTooLongToPreview } from './modes';
import { exportPdf } from '../../actions/exportPdf';
import type { MenuAction } from '../../stores/dialogStore';
import { attempt } from '../../stores/toastStore';

/** The ways to get around an open document. */
export function wayfindingActions(
  { store, ask }: DocumentController,
  item: Item,
  mode: Mode,
): MenuAction[] {
  const find = (): void => store.setState({ finding: true });
  const outline = (): Promise<void> =>
    attempt(
      async () => store.setState({ outline: await ask('outline'), outlining: true }),
      "Couldn't list the headings",
    );
  const actions: MenuAction[] = [{ label: 'Find', icon: 'find', run: find }];
  // Only a live preview knows exactly where each heading is in the source.
  const canJump = offers(item, 'live') || !item.isTextual || mode === 'preview';
  if (offers(item, 'outline') && canJump && !isTooLongToPreview(item)) {
    actions.push({ label: 'Outline', icon: 'outline', run: outline });
  }
  return actions;
}

export function exportActions({ ask }: DocumentController, item: Item): MenuAction[] {
  const run = (): Promise<void> => exportPdf(item, () => ask('printableHtml', item.name));
  const isOffered = offers(item, 'exportPdf') && !isTooLongToPreview(item);
  return isOffered ? [{ label: 'Export as PDF', icon: 'export', run }] : [];
}
