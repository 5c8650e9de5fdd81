import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Tappable } from './Tappable';
import { useDialogStore } from '../stores/dialogStore';

const HOLD_MS = 450;
const READER_ACTIONS = [{ name: 'longpress', label: 'Show actions' }];

interface HoldableProps {
  readonly label: string;
  readonly hint?: string;
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
  onPress(): void;
  /** A long-press, a right-click, or the screen reader's action. */
  onHold(): void;
}

/** A browser follows a hold with a click or a context menu, after the hold has opened its sheet. */
const isCovered = (): boolean => useDialogStore.getState().visible;

export function Holdable({
  label,
  hint,
  style,
  children,
  onPress,
  onHold,
}: HoldableProps): ReactElement {
  const holdOnce = (): void => {
    if (!isCovered()) onHold();
  };
  const hold = Gesture.LongPress().minDuration(HOLD_MS).runOnJS(true).onStart(holdOnce);

  return (
    <GestureDetector gesture={hold} touchAction="pan-y">
      <View collapsable={false}>
        <Tappable
          aria-label={label}
          accessibilityHint={hint}
          accessibilityActions={READER_ACTIONS}
          onAccessibilityAction={onHold}
          onContextMenu={(event) => {
            event.preventDefault();
            holdOnce();
          }}
          onTouchEnd={(event) => isCovered() && event.cancelable && event.preventDefault()}
          onPress={() => isCovered() || onPress()}
          style={style}
        >
          {children}
        </Tappable>
      </View>
    </GestureDetector>
  );
}
