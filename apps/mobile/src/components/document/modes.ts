import { fileTypeOf, offers, type PreviewFormat } from '@foxleaf/core/items/fileTypes';
import type { Item } from '@foxleaf/core/items/item';
import { getPreviewByteLimit, LIMITS } from '@foxleaf/core/limits';
import { sizeLabel } from '@foxleaf/core/text/labels';
import type { Mode } from '@foxleaf/pages/protocol/document';

import { toast } from '../../stores/toastStore';

const LIMIT_MESSAGES = {
  editableBytes: `A note can hold up to ${sizeLabel(LIMITS.editableBytes)}, so that text was not added`,
  previewBytes: `Preview works up to ${sizeLabel(LIMITS.previewBytes)}, so this file shows as source`,
};

export function tellLimit(limit: keyof typeof LIMIT_MESSAGES): void {
  toast(LIMIT_MESSAGES[limit]);
}

export function previewOf(item: Item, editable: boolean): PreviewFormat | null {
  return editable && !offers(item, 'live') ? null : (fileTypeOf(item).preview ?? null);
}

export function isTooLongToPreview(item: Item): boolean {
  return item.sizeBytes > getPreviewByteLimit(fileTypeOf(item).preview);
}

/** A reader starts where the type is best read. A writer who goes from note to note keeps the mode. */
export function openingMode(
  item: Item,
  { editable, fresh }: { readonly editable: boolean; readonly fresh?: boolean },
  current: Mode,
): Mode {
  if (fresh || !previewOf(item, editable)) return 'source';
  if (editable) return current;
  return offers(item, 'previewFirst') ? 'preview' : 'source';
}

export function modeAfter(
  shortcut: 'cycleMode' | 'toggleSplit',
  mode: Mode,
  editable: boolean,
): Mode {
  if (shortcut === 'cycleMode') return mode === 'preview' ? 'source' : 'preview';
  if (!editable) return mode;
  return mode === 'split' ? 'source' : 'split';
}
