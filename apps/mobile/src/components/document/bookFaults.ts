import { LIMITS } from '@foxleaf/core/limits';
import type { FileFault } from '@foxleaf/core/search/readers';
import { sizeLabel } from '@foxleaf/core/text/labels';

const ELSEWHERE = 'Another app might open it.';

/** What a book's card says when the book cannot be read here. */
export const BOOK_FAULTS: Readonly<Record<FileFault | 'tooLarge' | 'outOfMemory', string>> = {
  locked: `This file needs a password, so it can't be read here. ${ELSEWHERE}`,
  protected: 'This book is protected by DRM, so only the app of the shop it came from can read it.',
  unreadable: `This file is damaged, so it can't be read here. ${ELSEWHERE}`,
  tooLarge: `Foxleaf reads files of up to ${sizeLabel(LIMITS.extractableBytes)}, and this one is larger. ${ELSEWHERE}`,
  unpacksTooLarge: `This file unpacks to over ${sizeLabel(LIMITS.bookTextBytes)} of text, which is too much to read here. ${ELSEWHERE}`,
  outOfMemory: `There wasn't enough memory to read this file here. ${ELSEWHERE}`,
};
