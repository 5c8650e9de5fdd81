import { type Item, shownNameOf } from '../items/item';
import { LIMITS } from '../limits';
import { Refusal } from '../refusal';
import type { FileStore } from '../storage/storage';
import { RESERVE_BYTES } from '../storage/writing';
import { countLabel, sizeLabel } from '../text/labels';
import { ZipError, type ZipFault } from '../zip/zipError';

const LIMIT = sizeLabel(LIMITS.backupBytes);
const ANOTHER_COPY = 'Try another copy of it, or an earlier backup.';

/** A refusal in two parts: the message is a headline, and the advice says what to do about it. */
export class Problem extends Refusal {
  constructor(
    headline: string,
    readonly advice: string,
  ) {
    super(headline);
  }
}

/** `“Ash”, “Elm”, “Fir” and 2 more`. */
export function namesOf(items: readonly Item[], shown = 3): string {
  const names = items.slice(0, shown).map((item) => `“${shownNameOf(item)}”`);
  const others = items.length - names.length;
  return names.join(', ') + (others > 0 ? ` and ${countLabel(others, 'more', 'more')}` : '');
}

export const problems = {
  unsaved: (items: readonly Item[]): Problem =>
    new Problem(
      'Some text is not saved yet',
      `A backup would lack the latest changes to ${namesOf(items)}. Save them, then try again.`,
    ),
  unreadable: (items: readonly Item[]): Problem =>
    new Problem('Nothing could be read', `Foxleaf couldn't read ${namesOf(items)}. Try again.`),
  tooLargeToBackUp: (bytes: number): Problem =>
    new Problem(
      'Too large for one backup',
      `A backup must be under ${LIMIT}, and this one needs ${sizeLabel(bytes)}. Share your largest files to a safe place, delete them here, then try again.`,
    ),
  writtenWrongly: (): Problem =>
    new Problem(
      "The backup didn't pass its check",
      "This device didn't store it whole. Try again.",
    ),
  folderRefused: (): Problem =>
    new Problem("Couldn't write to that folder", 'It may be full or offline. Try another folder.'),
  partlyDelivered: (): Problem =>
    new Problem(
      'The folder kept only part of the backup',
      'It may be full or offline. Try another folder.',
    ),

  notABackup: (): Problem =>
    new Problem('Not a valid backup', 'Choose a zip file that Foxleaf made with “Back up now”.'),
  severalBackups: (): Problem =>
    new Problem('This zip holds several backups', 'Zip the folder of just one, and choose that.'),
  newerVersion: (): Problem =>
    new Problem('This backup is from a newer version', 'Update Foxleaf, then restore it.'),
  missing: (items: readonly Item[]): Problem =>
    new Problem(
      `${items.length === 1 ? 'A file is' : 'Files are'} missing from this backup`,
      `It lists ${namesOf(items)}, which Foxleaf can't find in the zip. ${ANOTHER_COPY}`,
    ),
  garbledNames: (items: readonly Item[]): Problem =>
    new Problem(
      "Some files in this zip can't be told apart",
      `It lacks the exact names of ${namesOf(items)}. Restore the original zip, or zip the backup again with 7-Zip.`,
    ),
  altered: (items: readonly Item[]): Problem =>
    new Problem(
      'This backup was changed after it was made',
      `It lists another size for ${namesOf(items)}. Restore the original zip, and import edited files afterwards.`,
    ),
  tooLargeToRestore: (): Problem =>
    new Problem(
      'Too large to be a backup',
      `A backup is under ${LIMIT}, with at most ${countLabel(LIMITS.items, 'item')}.`,
    ),
};

const ZIP_PROBLEMS: Record<ZipFault, () => Problem> = {
  'not-a-zip': problems.notABackup,
  'too-large': problems.tooLargeToRestore,
  'cut-off': () =>
    new Problem(
      'This backup is cut off',
      'The file is incomplete. If it is in a cloud folder, let it finish syncing, then try again.',
    ),
  damaged: () => new Problem('This backup is damaged', ANOTHER_COPY),
  encrypted: () => new Problem('This zip has a password', 'Zip the backup again without one.'),
  'unknown-method': () =>
    new Problem(
      "Foxleaf can't unpack this kind of zip",
      'Zip the backup again with the usual method, Deflate, or with no compression.',
    ),
};

/** What to tell the user. Other errors carry paths and native wording, so they get the fallback. */
export function problemOf(error: unknown, fallback: string): Problem {
  if (error instanceof Problem) return error;
  if (error instanceof ZipError) return ZIP_PROBLEMS[error.fault]();
  return new Problem(fallback, error instanceof Refusal ? error.message : 'Try again.');
}

/** Refuses a job that would fill the disk, on which saves would then fail too. */
export async function checkSpace(files: FileStore, bytes: number): Promise<void> {
  const free = await files.freeSpace().catch(() => Infinity);
  const needed = bytes + RESERVE_BYTES;
  if (free >= needed) return;
  throw new Problem(
    'Not enough space',
    `This needs ${sizeLabel(needed)} on this device. Free up ${sizeLabel(needed - free)}, then try again.`,
  );
}
