import { create } from 'zustand';

import type { Unsubscribe } from '@foxleaf/core/async/emitter';
import type { ItemSummary } from '@foxleaf/core/search/entry';

import { services } from './services';

interface IndexState {
  /** Files whose text is still to be extracted. */
  readonly waiting: number;
  summaryOf(id: string): ItemSummary | undefined;
}

export const useIndexStore = create<IndexState>(() => ({
  waiting: 0,
  summaryOf: (id) => services().index.summary(id),
}));

export function useItemSummary(id: string): ItemSummary | undefined {
  return useIndexStore(({ summaryOf }) => summaryOf(id));
}

export function connectIndexStore(): Unsubscribe {
  const { index, drafts } = services();
  const mirror = (): void => useIndexStore.setState({ waiting: index.waitingCount() });
  mirror();

  // The index lets a note rest while it is being edited, and catches up when the editor is left.
  let open = drafts.states();
  const flushOnLeaving = (): void => {
    const before = open;
    open = drafts.states();
    if (Object.keys(before).some((id) => !(id in open))) void index.flush();
  };

  const undo = [index.subscribe(mirror), drafts.subscribe(flushOnLeaving), index.close];
  return () => undo.forEach((step) => step());
}
