import { create } from 'zustand';

import type { Unsubscribe } from '@foxleaf/core/async/emitter';
import { type Answer, createLiveSearch, type Question } from '@foxleaf/core/search/liveSearch';

import { services } from './services';

const DEBOUNCE_MS = 250;

interface SearchState {
  /** As typed so far. */
  readonly text: string;
  readonly filter: Question['filter'];
  /** Nothing is searched while the screen is out of sight. */
  readonly visible: boolean;
  /** It stays while the next query is typed. Null for an empty query. */
  readonly answer: Answer | null;
  setText(text: string): void;
  setFilter(filter: Question['filter']): void;
  setVisible(visible: boolean): void;
}

export const useSearchStore = create<SearchState>((set) => ({
  text: '',
  filter: 'all',
  visible: false,
  answer: null,
  setText: (text) => set(text.trim() ? { text } : { text, answer: null }),
  setFilter: (filter) => set({ filter }),
  setVisible: (visible) => set({ visible }),
}));

export function connectSearchStore(): Unsubscribe {
  useSearchStore.setState(useSearchStore.getInitialState());
  const search = createLiveSearch(services().index, (answer) =>
    useSearchStore.setState({ answer }),
  );
  let debounce: ReturnType<typeof setTimeout> | undefined;
  const stop = (): void => {
    clearTimeout(debounce);
    search.ask(null);
  };

  const unsubscribe = useSearchStore.subscribe(({ text, filter, visible }, before) => {
    const query = text.trim();
    const typed = query !== before.text.trim();
    if (!typed && filter === before.filter && visible === before.visible) return;
    stop();
    if (!query || !visible) return;
    if (typed) debounce = setTimeout(() => search.ask({ query, filter }), DEBOUNCE_MS);
    else search.ask({ query, filter });
  });

  return () => {
    unsubscribe();
    stop();
  };
}
