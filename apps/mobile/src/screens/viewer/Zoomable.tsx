import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

interface Props {
  readonly children: ReactNode;
  /** Called when a gesture ends. 1 is the size that fits. */
  onScale?(scale: number): void;
}

/** Fills its parent. Pinch or double-tap to zoom, then drag to look around. */
export function Zoomable({ children, onScale }: Props): ReactElement {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [zoomed, setZoomed] = useState(false);
  const view = useSharedValue({ scale: 1, x: 0, y: 0 });

  const settle = (scale: number): void => {
    setZoomed(scale > 1);
    onScale?.(scale);
  };

  const place = (scale: number, x: number, y: number): void => {
    'worklet';
    const slack = (scale - 1) / 2;
    view.set({
      scale,
      x: clamp(x, -width * slack, width * slack),
      y: clamp(y, -height * slack, height * slack),
    });
  };

  const zoomAround = (wanted: number, focusX: number, focusY: number): void => {
    'worklet';
    const { scale, x, y } = view.get();
    const next = clamp(wanted, 1, MAX_SCALE);
    const growth = next / scale - 1;
    place(next, x - (focusX - width / 2 - x) * growth, y - (focusY - height / 2 - y) * growth);
  };

  const gestures = Gesture.Simultaneous(
    Gesture.Pinch()
      .onChange(({ scaleChange, focalX, focalY }) => {
        zoomAround(view.get().scale * scaleChange, focalX, focalY);
      })
      .onEnd(() => scheduleOnRN(settle, view.get().scale)),
    Gesture.Pan()
      .enabled(zoomed)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        const { scale, x, y } = view.get();
        place(scale, x + changeX, y + changeY);
      }),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(24)
      .onStart(({ x, y }) => {
        zoomAround(zoomed ? 1 : DOUBLE_TAP_SCALE, x, y);
        scheduleOnRN(settle, view.get().scale);
      }),
  );

  const placed = useAnimatedStyle(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gestures}>
      <View style={styles.window} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
        <Animated.View style={[styles.content, placed]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
});
