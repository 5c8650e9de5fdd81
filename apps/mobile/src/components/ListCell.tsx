import { createContext, type ReactElement, use } from 'react';
import type { LayoutChangeEvent, ViewProps } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

const GLIDE = LinearTransition.duration(280);

/** While true, cells glide to their new places. */
export const Gliding = createContext(false);

/** A FlatList's `CellRendererComponent`, for a list that another screen can cover. */
export function ListCell({ style, children, onLayout }: ViewProps): ReactElement {
  // A browser measures a covered list's cells as empty, which would make it lose its place.
  const report = (event: LayoutChangeEvent): void => {
    if (event.nativeEvent.layout.width > 0) onLayout?.(event);
  };
  return (
    <Animated.View layout={use(Gliding) ? GLIDE : undefined} onLayout={report} style={style}>
      {children}
    </Animated.View>
  );
}
