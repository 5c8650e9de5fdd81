import { createStore, type StoreApi } from 'zustand';

import type { Counts, FindStatus, Layout, OutlineEntry } from '@foxleaf/pages/protocol/document';

interface ItemState {
  readonly shown: boolean;
  /** Why the item could not be opened. */
  readonly failure: string | null;
  readonly counts: Counts | null;
  readonly isTitleFocused: boolean;
  readonly finding: boolean;
  readonly found: FindStatus | null;
  readonly outlining: boolean;
  readonly outline: readonly OutlineEntry[];
}

export type DocumentStore = StoreApi<ItemState & { readonly layout: Layout }>;

export const UNOPENED: ItemState = {
  shown: false,
  failure: null,
  counts: null,
  isTitleFocused: false,
  finding: false,
  found: null,
  outlining: false,
  outline: [],
};

/** What the controls around one document page show. Each such page has a store of its own. */
export function createDocumentStore(): DocumentStore {
  return createStore(() => ({
    ...UNOPENED,
    layout: { mode: 'source', sideBySide: false, wrap: true },
  }));
}
