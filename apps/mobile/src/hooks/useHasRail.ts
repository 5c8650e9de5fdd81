import { useIsShort } from './useIsShort';
import { useIsWide } from './useIsWide';

/** The tabs stand at the side in three columns, and on a phone held sideways. */
export function useHasRail(): boolean {
  const wide = useIsWide();
  return useIsShort() || wide;
}
