import { fileTypeOf } from '@foxleaf/core/items/fileTypes';
import type { Item } from '@foxleaf/core/items/item';
import { LIMITS } from '@foxleaf/core/limits';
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

export function hasPreview(item: Item): boolean {
  return fileTypeOf(item).preview !== undefined && item.sizeBytes <= LIMITS.previewBytes;
}

/** A reader starts on the preview. A writer who goes from note to note keeps the mode. */
export function openingMode(
  item: Item,
  { editable, fresh }: { readonly editable: boolean; readonly fresh?: boolean },
  current: Mode,
): Mode {
  if (fresh || !fileTypeOf(item).preview) return 'source';
  return editable ? current : 'preview';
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
