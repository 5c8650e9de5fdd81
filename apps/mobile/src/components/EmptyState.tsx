import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { Fox } from './Fox';
import { useIsShort } from '../hooks/useIsShort';
import { useKeyboardHeight } from '../hooks/useKeyboardHeight';
import { FOX_CANVAS, type FoxMood } from '../theme/fox';
import { FLOATING_BUTTON_ROOM, space } from '../theme/metrics';

/** The height of a title, a tab bar, the words and two buttons. */
const ALL_BUT_THE_FOX = 400;
const SMALLEST_FOX = 72;

interface EmptyStateProps {
  readonly mood: FoxMood;
  readonly title: string;
  readonly text?: string;
  /** Leaves room at the foot for the floating button. */
  readonly aboveButton?: boolean;
  /** What to do next, usually buttons. */
  readonly children?: ReactNode;
}

/** Fills its parent. On a phone held sideways the fox sits beside the words. */
export function EmptyState({
  mood,
  title,
  text,
  aboveButton,
  children,
}: EmptyStateProps): ReactElement {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const visibleHeight = height - insets.top - useKeyboardHeight();
  const sideways = useIsShort();
  const foot = aboveButton && !sideways ? FLOATING_BUTTON_ROOM : space.md;
  const room = sideways
    ? Math.min(visibleHeight / 2, width / 5)
    : visibleHeight - ALL_BUT_THE_FOX * fontScale - foot;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        sideways && styles.sideways,
        sideways && aboveButton && styles.besideButton,
        { paddingBottom: foot },
      ]}
    >
      <Fox mood={mood} size={Math.min(FOX_CANVAS, Math.max(SMALLEST_FOX, room))} />
      <View style={[styles.words, sideways ? styles.besideFox : styles.belowFox]}>
        <AppText role="heading" aria-level={2} variant="title" centered>
          {title}
        </AppText>
        {text ? (
          <AppText tone="softInk" centered>
            {text}
          </AppText>
        ) : null}
        {children ? <View style={styles.next}>{children}</View> : null}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
  },
  sideways: { flexDirection: 'row', gap: space.xl },
  besideButton: { paddingRight: FLOATING_BUTTON_ROOM + space.sm },
  words: { maxWidth: 326, gap: space.sm },
  besideFox: { flex: 1 },
  belowFox: { width: '100%' },
  next: { gap: 10, marginTop: space.md },
});
