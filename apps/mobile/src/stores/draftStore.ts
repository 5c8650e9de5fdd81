import { create } from 'zustand';

import type { Unsubscribe } from '@foxleaf/core/async/emitter';
import type { SaveState } from '@foxleaf/core/saving/draft';

import { services } from './services';

interface DraftState {
  readonly states: Readonly<Record<string, SaveState>>;
}

const useDraftStore = create<DraftState>(() => ({ states: {} }));

export function useSaveState(id: string | undefined): SaveState {
  return useDraftStore(({ states }) => (id === undefined ? undefined : states[id]) ?? 'idle');
}

export function connectDraftStore(): Unsubscribe {
  const { drafts } = services();
  const mirror = (): void => useDraftStore.setState({ states: drafts.states() });
  mirror();
  return drafts.subscribe(mirror);
}
