import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { Tappable } from './Tappable';
import { useTheme } from '../hooks/useTheme';
import { radius, space } from '../theme/metrics';

interface SegmentedProps<Value extends string> {
  /** Names the whole control for screen readers. */
  readonly label: string;
  readonly options: readonly { readonly value: Value; readonly label: string }[];
  readonly value: Value;
  readonly style?: StyleProp<ViewStyle>;
  onChange(value: Value): void;
}

export function Segmented<Value extends string>({
  label,
  options,
  value,
  style,
  onChange,
}: SegmentedProps<Value>): ReactElement {
  const { colors, dark } = useTheme();
  const [track, thumb] = dark ? [colors.card, colors.line] : [colors.well, colors.card];
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.track, { backgroundColor: track }, style]}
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
                maxFontSizeMultiplier={1.5}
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
  segment: { flex: 1, padding: space.xs, borderRadius: radius.card },
  thumb: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card - space.xs,
  },
});
