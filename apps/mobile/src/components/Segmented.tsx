import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from './AppText';
import { Tappable } from './Tappable';
import { useTheme } from '../hooks/useTheme';
import { radius, space } from '../theme/metrics';

const INLINE_SEGMENT_WIDTH = 74;
const MAX_FONT_SCALE = 1.3;

interface SegmentedProps<Value extends string> {
  /** Names the whole control for screen readers. */
  readonly label: string;
  readonly options: readonly { readonly value: Value; readonly label: string }[];
  readonly value: Value;
  /** Sized for a header's row, instead of filling a row of its own. */
  readonly inline: boolean;
  onChange(value: Value): void;
}

export function Segmented<Value extends string>({
  label,
  options,
  value,
  inline,
  onChange,
}: SegmentedProps<Value>): ReactElement {
  const { colors, dark } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [track, thumb] = dark ? [colors.card, colors.line] : [colors.well, colors.card];
  const inlineWidth = options.length * INLINE_SEGMENT_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);
  const placement = inline ? [styles.inline, { width: inlineWidth }] : styles.block;
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.track, { backgroundColor: track }, placement]}
    >
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, selected && { backgroundColor: thumb }]}>
              <AppText
                variant="label"
                tone={selected ? 'ink' : 'softInk'}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {option.label}
              </AppText>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.card },
  inline: { marginLeft: space.sm },
  block: { marginHorizontal: space.md, marginBottom: space.sm },
  segment: { flex: 1, padding: space.xs, borderRadius: radius.card },
  thumb: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card - space.xs,
  },
});
