import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay } from './overlay/Overlay';
import { usePresence } from '../hooks/usePresence';
import { useTheme } from '../hooks/useTheme';
import { radius, space } from '../theme/metrics';

const CLOSING_DRAG = 80;

interface SheetProps {
  readonly visible: boolean;
  readonly title: string;
  /** The child is a list that scrolls by itself. */
  readonly list?: boolean;
  readonly children: ReactNode;
  onClose(): void;
}

/** Slides up over the whole app. Its children bring their own side margins. */
export function Sheet(props: SheetProps): ReactElement | null {
  const { mounted, progress } = usePresence(props.visible);
  if (!mounted) return null;
  return (
    <Overlay label={props.title} active={props.visible} progress={progress} onClose={props.onClose}>
      <Panel {...props} progress={progress} />
    </Overlay>
  );
}

function Panel({
  title,
  list,
  progress,
  children,
  onClose,
}: SheetProps & { readonly progress: SharedValue<number> }): ReactElement {
  const { colors, reduceMotion } = useTheme();
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const dragged = useSharedValue(0);
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * height + dragged.get() }],
  }));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => dragged.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > CLOSING_DRAG) onClose();
      else dragged.set(reduceMotion ? 0 : withSpring(0));
    });

  return (
    <View style={[styles.dock, { paddingTop: insets.top + space.lg }]}>
      <Animated.View
        style={[
          styles.panel,
          list && styles.listPanel,
          { backgroundColor: colors.card, paddingBottom: insets.bottom + space.sm },
          slide,
        ]}
      >
        <View style={[styles.grabber, { backgroundColor: colors.line }]} />
        <View style={styles.header}>
          <GestureDetector gesture={drag}>
            <View collapsable={false} style={styles.title}>
              <AppText role="heading" aria-level={2} variant="cardTitle" numberOfLines={2}>
                {title}
              </AppText>
            </View>
          </GestureDetector>
          <IconButton icon="close" label="Close" size={20} onPress={onClose} />
        </View>
        {list ? (
          children
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
            {children}
          </ScrollView>
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 520,
    borderTopLeftRadius: radius.dialog,
    borderTopRightRadius: radius.dialog,
  },
  listPanel: { maxHeight: 560 },
  grabber: {
    position: 'absolute',
    top: space.sm,
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: radius.full,
  },
  header: { flexDirection: 'row', alignItems: 'flex-end', paddingRight: space.sm },
  title: { flex: 1, paddingLeft: 20, paddingTop: space.lg, paddingBottom: 11 },
});
