import type { Library } from '@foxleaf/core/library/library';
import type { Drafts } from '@foxleaf/core/saving/draft';
import type { openSearchIndex } from '@foxleaf/core/search/openSearchIndex';

import type { DeviceParts } from '../device/parts';

export interface Services {
  readonly device: DeviceParts;
  readonly library: Library;
  readonly drafts: Drafts;
  readonly index: ReturnType<typeof openSearchIndex>;
}

let current: Services | undefined;

export function provideServices(opened: Services): void {
  current = opened;
}

/** No screen is drawn before these are open. */
export function services(): Services {
  if (!current) throw new Error('The library is not open yet.');
  return current;
}
