import { create } from 'zustand';

import type { Unsubscribe } from '@foxleaf/core/async/emitter';
import { fileTypeOf, type Filter } from '@foxleaf/core/items/fileTypes';
import type { Item } from '@foxleaf/core/items/item';

import { services } from './services';

interface LibraryState {
  /** Pinned first, then newest modified. */
  readonly items: readonly Item[];
  readonly filter: Filter | 'all';
  /** Incremented to scroll the list to its top. */
  readonly scrollRequestCount: number;
  setFilter(filter: Filter | 'all'): void;
}

export const useLibraryStore = create<LibraryState>((set) => ({
  items: [],
  filter: 'all',
  scrollRequestCount: 0,
  setFilter: (filter) => set({ filter }),
}));

/** New items are listed first, so they would be off screen in a scrolled list. */
export function scrollLibraryToTop(): void {
  useLibraryStore.setState((state) => ({ scrollRequestCount: state.scrollRequestCount + 1 }));
}

export function useItem(id: string | undefined): Item | undefined {
  return useLibraryStore(() => (id === undefined ? undefined : services().library.item(id)));
}

export function connectLibraryStore(): Unsubscribe {
  const { library } = services();
  useLibraryStore.setState({ items: library.items(), filter: 'all' });
  return library.subscribe((event) =>
    useLibraryStore.setState(({ filter }) => {
      // A filter that hid something just added would make it seem lost.
      const hides =
        event.type === 'added' && event.items.some((item) => fileTypeOf(item).filter !== filter);
      return { items: library.items(), filter: hides ? 'all' : filter };
    }),
  );
}
