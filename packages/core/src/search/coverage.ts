import { LIMITS } from '../limits';
import { sizeLabel } from '../text/labels';

const BY_NAME = 'Search finds this file by name only';

const NOTES = {
  whole: null,
  start: `Search covers only the first ${sizeLabel(LIMITS.indexedBytes)} of this text.`,
  waiting: 'Search has not read this file’s text yet.',
  binary: `${BY_NAME}.`,
  tooLarge: `${BY_NAME}, because it is over ${sizeLabel(LIMITS.extractableBytes)}.`,
  noText: `${BY_NAME}, because it has no text layer.`,
  locked: `${BY_NAME}, because it needs a password.`,
  protected: `${BY_NAME}, because it is protected by DRM.`,
  unpacksTooLarge: `${BY_NAME}, because it is too large once unpacked.`,
  unreadable: `${BY_NAME}, because its text could not be read.`,
};

/** How much of an item search can see, and if only its name, why. */
export type Coverage = keyof typeof NOTES;

export function isCoverage(value: unknown): value is Coverage {
  return typeof value === 'string' && value in NOTES;
}

/** The sentence for an item's details. Null when all of it is searched. */
export function coverageNote(coverage: Coverage): string | null {
  return NOTES[coverage];
}
