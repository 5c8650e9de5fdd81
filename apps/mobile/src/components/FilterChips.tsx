import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Filter } from '@foxleaf/core/items/fileTypes';

import { AppText } from './AppText';
import { Tappable } from './Tappable';
import { useTheme } from '../hooks/useTheme';
import { radius, space } from '../theme/metrics';

export type FilterChoice = Filter | 'all';

const CHIPS = [
  { choice: 'all', label: 'All', fill: 'well', ink: 'softInk' },
  { choice: 'notes', label: 'Notes', fill: 'markdownTint', ink: 'markdownInk' },
  { choice: 'pdfs', label: 'PDFs', fill: 'pdfTint', ink: 'pdfInk' },
  { choice: 'code', label: 'Code', fill: 'codeTint', ink: 'codeInk' },
  { choice: 'other', label: 'Other', fill: 'otherTint', ink: 'otherInk' },
] as const;

/** In a narrower window, all five fit only without their dots. */
const DOTS_FROM = 360;
const CHOSEN = { fill: 'ink', ink: 'page' } as const;

interface FilterChipsProps {
  readonly value: FilterChoice;
  onChange(value: FilterChoice): void;
}

/** Runs from edge to edge, and brings its own side margins. */
export function FilterChips({ value, onChange }: FilterChipsProps): ReactElement {
  const { colors } = useTheme();
  const dotted = useWindowDimensions().width >= DOTS_FROM;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
    >
      <View role="radiogroup" aria-label="Filter" style={styles.chips}>
        {CHIPS.map((chip) => {
          const chosen = chip.choice === value;
          const { fill, ink } = chosen ? CHOSEN : chip;
          return (
            <Tappable
              key={chip.choice}
              role="radio"
              aria-label={chip.label}
              aria-checked={chosen}
              onPress={() => onChange(chip.choice)}
              style={styles.target}
            >
              <View style={[styles.chip, { backgroundColor: colors[fill] }]}>
                {dotted && chip.choice !== 'all' && (
                  <View style={[styles.dot, { backgroundColor: colors[ink] }]} />
                )}
                <AppText variant="label" tone={ink}>
                  {chip.label}
                </AppText>
              </View>
            </Tappable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { flexDirection: 'row', gap: 6, paddingHorizontal: space.md },
  target: { justifyContent: 'center', borderRadius: radius.full },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radius.full,
  },
  dot: { width: 6, height: 6, borderRadius: radius.full },
});
