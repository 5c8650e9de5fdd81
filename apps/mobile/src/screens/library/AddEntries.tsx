import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { addNote, importFiles } from '../../actions/addItems';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { useTheme } from '../../hooks/useTheme';
import { radius, space } from '../../theme/metrics';

const ENTRIES = [
  { label: 'New Markdown', icon: 'markdown', tint: 'markdown', run: () => addNote('markdown') },
  { label: 'New Text', icon: 'text', tint: 'text', run: () => addNote('text') },
  { label: 'New LaTeX', icon: 'latex', tint: 'latex', run: () => addNote('latex') },
  { label: 'Import file', icon: 'import', tint: 'other', run: importFiles },
] as const;

interface AddEntriesProps {
  readonly progress: SharedValue<number>;
  onChosen(): void;
}

export function AddEntries({ progress, onChosen }: AddEntriesProps): ReactElement {
  const { colors } = useTheme();
  const unfold = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: 0.6 + 0.4 * progress.get() }],
  }));
  return (
    <Animated.View style={[styles.entries, unfold]}>
      {ENTRIES.map(({ label, icon, tint, run }) => (
        <Tappable
          key={label}
          aria-label={label}
          onPress={() => {
            onChosen();
            void run();
          }}
          style={[styles.entry, { backgroundColor: colors[`${tint}Tint`] }]}
        >
          <Icon name={icon} color={colors[`${tint}Ink`]} />
          <AppText variant="cardTitle" tone={`${tint}Ink`} maxFontSizeMultiplier={1.6}>
            {label}
          </AppText>
        </Tappable>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  entries: {
    alignItems: 'flex-end',
    gap: space.sm,
    padding: space.md,
    paddingBottom: 12,
    transformOrigin: 'right bottom',
  },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 50,
    paddingLeft: 18,
    paddingRight: 22,
    borderRadius: radius.full,
  },
});
