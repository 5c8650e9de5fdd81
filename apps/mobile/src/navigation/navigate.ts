import { createNavigationContainerRef, StackActions } from '@react-navigation/native';

import type { Item } from '@foxleaf/core/items/item';

import type { ItemParams, StackRoutes } from './routes';

type PlainScreen = Exclude<keyof StackRoutes, 'Home' | 'Editor' | 'Viewer'>;

export const stackRef = createNavigationContainerRef<StackRoutes>();

/** A note opens in the Editor, and an imported file in the Viewer. */
export function openItem(item: Item, where: Omit<ItemParams, 'itemId'> = {}): void {
  stackRef.navigate(item.kind === 'imported' ? 'Viewer' : 'Editor', { ...where, itemId: item.id });
}

/** Swaps the Viewer for the Editor, so that Back still leads to the list. */
export function editItem(item: Item): void {
  stackRef.dispatch(StackActions.replace('Editor', { itemId: item.id }));
}

export function openScreen(name: PlainScreen): void {
  stackRef.navigate(name);
}

export function closeScreen(): void {
  if (stackRef.canGoBack()) stackRef.goBack();
}

/** Closes every screen and turns to the Library tab. */
export function showLibrary(): void {
  stackRef.dispatch(StackActions.popTo('Home'));
}
