import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePresence } from '../../hooks/usePresence';
import { useTheme } from '../../hooks/useTheme';
import { dismissDialog } from '../../stores/dialogStore';
import { radius, space } from '../../theme/metrics';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Overlay } from '../overlay/Overlay';

interface DialogProps {
  readonly visible: boolean;
  readonly title: string;
  readonly verb: string;
  readonly destructive?: boolean;
  readonly hasField?: boolean;
  readonly children: ReactNode;
  onConfirm(): void;
}

export function Dialog(props: DialogProps): ReactElement | null {
  const { mounted, progress } = usePresence(props.visible);
  if (!mounted) return null;
  return (
    <Overlay
      label={props.title}
      active={props.visible}
      progress={progress}
      hasField={props.hasField}
      onClose={dismissDialog}
    >
      <Card {...props} progress={progress} />
    </Overlay>
  );
}

function Card({
  title,
  verb,
  destructive,
  progress,
  children,
  onConfirm,
}: DialogProps & { readonly progress: SharedValue<number> }): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const pop = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: 0.92 + 0.08 * progress.get() }],
  }));
  return (
    <View style={[styles.centre, { marginTop: insets.top }]}>
      <Animated.View
        style={[styles.card, { backgroundColor: colors.card, borderColor: colors.line }, pop]}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          <AppText role="heading" aria-level={2} variant="title" numberOfLines={3}>
            {title}
          </AppText>
          {children}
          <View style={styles.buttons}>
            <Button
              label="Cancel"
              variant="secondary"
              onPress={dismissDialog}
              style={styles.button}
            />
            <Button
              label={verb}
              variant={destructive ? 'danger' : 'primary'}
              onPress={onConfirm}
              style={styles.button}
            />
          </View>
        </ScrollView>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  centre: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    pointerEvents: 'box-none',
  },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 380,
    borderWidth: 1,
    borderRadius: radius.dialog,
  },
  content: { gap: space.sm, padding: 20 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 10, marginTop: 12 },
  button: { flexGrow: 1, minWidth: 104 },
});
