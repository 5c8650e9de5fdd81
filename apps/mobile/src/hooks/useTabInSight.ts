import { useIsWide } from './useIsWide';
import type { TabRoutes } from '../navigation/routes';
import { usePlaceStore } from '../stores/placeStore';

/** True when the tab is the chosen one and no screen covers it. */
export function useTabInSight(name: keyof TabRoutes): boolean {
  const wide = useIsWide();
  return usePlaceStore(({ tab, screen }) => tab === name && (wide || screen === 'Home'));
}
