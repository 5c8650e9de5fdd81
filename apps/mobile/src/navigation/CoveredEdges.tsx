import { type ReactElement, type ReactNode, useMemo } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

interface CoveredEdgesProps {
  readonly left?: boolean;
  readonly right?: boolean;
  readonly bottom?: boolean;
  readonly children: ReactNode;
}

/** Takes away the safe-area inset of each edge where a bar or a column already stands. */
export function CoveredEdges({ left, right, bottom, children }: CoveredEdgesProps): ReactElement {
  const outer = useSafeAreaInsets();
  const insets = useMemo(
    () => ({
      top: outer.top,
      left: left ? 0 : outer.left,
      right: right ? 0 : outer.right,
      bottom: bottom ? 0 : outer.bottom,
    }),
    [bottom, left, outer, right],
  );
  return <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>;
}
