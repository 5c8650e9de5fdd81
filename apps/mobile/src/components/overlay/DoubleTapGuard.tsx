import { Children, type ReactElement, type ReactNode, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import { useLasting } from '../../hooks/useLasting';
import { TARGET } from '../../theme/metrics';

const DOUBLE_TAP_TIMEOUT_MS = 300;

interface Props {
  readonly isOverlayOpen: boolean;
  readonly children: ReactNode;
}

/** After a tap in `children` closes the overlay, blocks a second tap on the control beneath it. */
export function DoubleTapGuard({ isOverlayOpen, children }: Props): ReactElement | null {
  const [tapPosition, setTapPosition] = useState<{ left: number; top: number }>();
  const isClosed = tapPosition !== undefined && !isOverlayOpen;
  const hasTimedOut = useLasting(isClosed, DOUBLE_TAP_TIMEOUT_MS);
  const isBlocking = isClosed && !hasTimedOut;
  if (Children.count(children) === 0 && !isBlocking) return null;

  const recordTap = ({ nativeEvent }: GestureResponderEvent): boolean => {
    setTapPosition({ left: nativeEvent.pageX - TARGET / 2, top: nativeEvent.pageY - TARGET / 2 });
    return false;
  };

  return (
    <View onStartShouldSetResponderCapture={recordTap} style={styles.container}>
      {children}
      {isBlocking && (
        <View testID="double-tap-guard" collapsable={false} style={[styles.guard, tapPosition]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  guard: { position: 'absolute', width: TARGET, height: TARGET },
});
