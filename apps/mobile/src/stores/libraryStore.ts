import { create } from 'zustand';

import type { Unsubscribe } from '@foxleaf/core/async/emitter';
import type { Item } from '@foxleaf/core/items/item';

import { services } from './services';

interface LibraryState {
  /** Pinned first, then newest modified. */
  readonly items: readonly Item[];
}

export const useLibraryStore = create<LibraryState>(() => ({ items: [] }));

export function useItem(id: string | undefined): Item | undefined {
  return useLibraryStore(() => (id === undefined ? undefined : services().library.item(id)));
}

export function connectLibraryStore(): Unsubscribe {
  const { library } = services();
  const mirror = (): void => useLibraryStore.setState({ items: library.items() });
  mirror();
  return library.subscribe(mirror);
}
