import { type ReactElement, type Ref, useLayoutEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { AddEntries } from './AddEntries';
import { Icon } from '../../components/Icon';
import { Overlay } from '../../components/overlay/Overlay';
import { Tappable } from '../../components/Tappable';
import { usePresence } from '../../hooks/usePresence';
import { useTheme } from '../../hooks/useTheme';
import { space } from '../../theme/metrics';

const SIZE = 58;

/** The floating "+". Its menu opens over the whole app, with a twin of the button in its place. */
export function AddButton(): ReactElement {
  const [open, setOpen] = useState(false);
  const { mounted, progress } = usePresence(open);
  const button = useRef<View>(null);
  const [upToButton, setUpToButton] = useState<{ width: number; height: number }>();
  const { width, height } = useWindowDimensions();
  const close = (): void => setOpen(false);

  useLayoutEffect(() => {
    button.current?.measure((_x, _y, drawnWidth, _height, left, top) => {
      if (drawnWidth > 0) setUpToButton({ width: left + SIZE + space.md, height: top + SIZE });
    });
  }, [open, width, height]);

  return (
    <View style={styles.dock}>
      <Plus ref={button} label="Add" progress={progress} onPress={() => setOpen(true)} />
      {mounted && (
        <Overlay label="Add" active={open} progress={progress} onClose={close}>
          <View style={[styles.menu, upToButton]}>
            <ScrollView
              alwaysBounceVertical={false}
              showsVerticalScrollIndicator={false}
              style={styles.entries}
            >
              <AddEntries progress={progress} onChosen={close} />
            </ScrollView>
            <Plus label="Close" progress={progress} onPress={close} />
          </View>
        </Overlay>
      )}
    </View>
  );
}

interface PlusProps {
  readonly ref?: Ref<View>;
  readonly label: string;
  readonly progress: SharedValue<number>;
  onPress(): void;
}

function Plus({ ref, label, progress, onPress }: PlusProps): ReactElement {
  const { colors } = useTheme();
  const turn = useAnimatedStyle(() => ({
    transform: [{ rotate: `${interpolate(progress.get(), [0, 0.9, 1], [0, 150, 135])}deg` }],
  }));
  return (
    <Tappable
      ref={ref}
      aria-label={label}
      onPress={onPress}
      style={[
        styles.plus,
        { backgroundColor: colors.button, boxShadow: `0 5px 14px ${colors.shadow}` },
      ]}
    >
      <Animated.View style={turn}>
        <Icon name="add" color={colors.onButton} size={28} />
      </Animated.View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  dock: { position: 'absolute', right: 0, bottom: space.md },
  plus: {
    width: SIZE,
    height: SIZE,
    marginRight: space.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 20,
  },
  menu: {
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    paddingTop: space.lg,
    pointerEvents: 'box-none',
  },
  entries: { flexGrow: 0 },
});
