import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from './AppText';
import { Fox } from './Fox';
import { useIsShort } from '../hooks/useIsShort';
import type { FoxMood } from '../theme/fox';
import { space } from '../theme/metrics';

interface EmptyStateProps {
  readonly mood: FoxMood;
  readonly title: string;
  readonly text?: string;
  /** What to do next, usually buttons. */
  readonly children?: ReactNode;
}

/** Fills its parent. On a phone held sideways the fox sits beside the words. */
export function EmptyState({ mood, title, text, children }: EmptyStateProps): ReactElement {
  const { height } = useWindowDimensions();
  const sideways = useIsShort();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, sideways && styles.sideways]}
    >
      <Fox mood={mood} size={height < 700 ? 160 : 220} />
      <View style={styles.words}>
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
    paddingVertical: space.md,
  },
  sideways: { flexDirection: 'row', gap: space.xl },
  words: { flexShrink: 1, width: '100%', maxWidth: 326, gap: space.sm },
  next: { gap: 10, marginTop: space.md },
});
