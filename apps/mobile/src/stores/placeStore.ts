import { create } from 'zustand';

import type { Unsubscribe } from '@foxleaf/core/async/emitter';

import type { StackRoutes, TabRoutes } from '../navigation/routes';

/** Where the user is. The tabs and the stack are separate trees, and learn of each other here. */
interface PlaceState {
  readonly tab: keyof TabRoutes;
  readonly screen: keyof StackRoutes;
  readonly openItemId: string | undefined;
  /** In three columns, the list is put away to make room for the open screen. */
  readonly listFolded: boolean;
}

export const usePlaceStore = create<PlaceState>(() => ({
  tab: 'Library',
  screen: 'Home',
  openItemId: undefined,
  listFolded: false,
}));

export function noteTab(tab: PlaceState['tab']): void {
  usePlaceStore.setState({ tab });
}

export function noteScreen(screen: PlaceState['screen'], openItemId: string | undefined): void {
  usePlaceStore.setState(({ listFolded }) => ({
    screen,
    openItemId,
    listFolded: listFolded && screen !== 'Home',
  }));
}

export function foldList(listFolded: boolean): void {
  usePlaceStore.setState({ listFolded });
}

export function forgetPlace(): void {
  usePlaceStore.setState(usePlaceStore.getInitialState());
}

export function whenLeaving(screen: PlaceState['screen'], listener: () => unknown): Unsubscribe {
  return usePlaceStore.subscribe((place, before) => {
    if (before.screen === screen && place.screen !== screen) listener();
  });
}
