import type { PreviewFormat } from './items/fileTypes';

const MB = 1024 * 1024;

/** Past one of these the user gets a quick message that names it, and nothing is lost. */
export const LIMITS = {
  items: 50_000,
  nameLength: 120,
  editableBytes: 20 * MB,
  previewBytes: 5 * MB,
  linkedPictureBytes: 20 * MB,
  indexedBytes: 2 * MB,
  extractableBytes: 100 * MB,
  bookTextBytes: 30 * MB,
  tableColumns: 1000,
  unconfirmedImportBytes: 200 * MB,
  backupBytes: 4096 * MB,
} as const;

/** Tables and notebooks are previewed at any size that can be opened. */
export function getPreviewByteLimit(format: PreviewFormat | null | undefined): number {
  const isUnlimited = !format || format === 'table' || format === 'notebook';
  return isUnlimited ? Infinity : LIMITS.previewBytes;
}
