import type { Item } from '@foxleaf/core/items/item';

import type { DocumentController } from './DocumentController';
import { hasPreview } from './modes';
import { exportPdf } from '../../actions/exportPdf';
import type { MenuAction } from '../../stores/dialogStore';
import { attempt } from '../../stores/toastStore';

/** The ways to get around an open document. */
export function wayfindingActions({ store, ask }: DocumentController, item: Item): MenuAction[] {
  const find = (): void => store.setState({ finding: true });
  const outline = (): Promise<void> =>
    attempt(
      async () => store.setState({ outline: await ask('outline'), outlining: true }),
      "Couldn't list the headings",
    );
  const actions: MenuAction[] = [{ label: 'Find', icon: 'find', run: find }];
  if (hasPreview(item)) actions.push({ label: 'Outline', icon: 'outline', run: outline });
  return actions;
}

export function exportActions({ ask }: DocumentController, item: Item): MenuAction[] {
  const run = (): Promise<void> => exportPdf(item, () => ask('printableHtml', item.name));
  return hasPreview(item) ? [{ label: 'Export as PDF', icon: 'export', run }] : [];
}
