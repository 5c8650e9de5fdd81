import {
  CommonActions,
  createNavigationContainerRef,
  StackActions,
} from '@react-navigation/native';

import type { Item } from '@foxleaf/core/items/item';

import type { ItemParams, StackRoutes, TabRoutes } from './routes';

type PlainScreen = 'Import' | 'Backup' | 'Restore' | 'About';

export const stackRef = createNavigationContainerRef<StackRoutes>();
export const tabsRef = createNavigationContainerRef<TabRoutes>();

function closeAllScreens(): void {
  if (stackRef.canGoBack()) stackRef.dispatch(StackActions.popToTop());
}

/** A screen takes the place of the one that is open, so routes never pile up and Back leads home. */
function show(name: keyof StackRoutes, params?: ItemParams): void {
  if (stackRef.getCurrentRoute()?.name !== name) closeAllScreens();
  stackRef.dispatch(CommonActions.navigate(name, params));
}

/** A note opens in the Editor, and an imported file in the Viewer. */
export function openItem(item: Item, where: Omit<ItemParams, 'itemId'> = {}): void {
  show(item.kind === 'imported' ? 'Viewer' : 'Editor', { ...where, itemId: item.id });
}

/** Opens the Viewer on top of the current screen, to which Back then returns. */
export function pushViewer(item: Item): void {
  stackRef.navigate('Viewer', { itemId: item.id });
}

export function editItem(item: Item): void {
  show('Editor', { itemId: item.id });
}

export function openScreen(name: PlainScreen): void {
  show(name);
}

export function closeScreen(): void {
  if (stackRef.canGoBack()) stackRef.goBack();
}

export function showLibrary(): void {
  closeAllScreens();
  tabsRef.navigate('Library');
}
