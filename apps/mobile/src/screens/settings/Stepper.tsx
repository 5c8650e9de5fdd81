import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Tappable } from '../../components/Tappable';
import { useTheme } from '../../hooks/useTheme';
import { askText } from '../../stores/dialogStore';
import { radius } from '../../theme/metrics';

interface StepperProps {
  readonly label: string;
  readonly unit?: string;
  readonly range: { readonly min: number; readonly max: number; readonly step: number };
  readonly value: number;
  onChange(value: number): void;
}

/** Steps a number up and down. Tapping the number asks for it, to go a long way at once. */
export function Stepper({
  label,
  unit,
  range: { min, max, step },
  value,
  onChange,
}: StepperProps): ReactElement {
  const { colors } = useTheme();
  const shown = unit ? `${value} ${unit}` : String(value);

  const ask = async (): Promise<void> => {
    const fits = (typed: number): boolean =>
      Number.isInteger(typed) && typed >= min && typed <= max;
    const answer = await askText({
      title: label,
      label: `From ${min} to ${max}`,
      initial: String(value),
      verb: 'Set',
      keyboard: 'number-pad',
      problem: (typed) =>
        fits(Number(typed)) ? null : `Enter a whole number from ${min} to ${max}`,
    });
    if (answer !== null) onChange(Number(answer));
  };

  return (
    <View style={styles.stepper}>
      <View style={[styles.well, { backgroundColor: colors.well }]} />
      <IconButton
        icon="minus"
        label={`Decrease ${label.toLowerCase()}`}
        tone="ink"
        size={16}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Tappable
        aria-label={`${label}: ${shown}`}
        aria-live="polite"
        onPress={() => void ask()}
        style={styles.value}
      >
        <AppText variant="label">{shown}</AppText>
      </Tappable>
      <IconButton
        icon="add"
        label={`Increase ${label.toLowerCase()}`}
        tone="ink"
        size={16}
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row' },
  well: { position: 'absolute', top: 5, bottom: 5, left: 0, right: 0, borderRadius: radius.field },
  value: { alignItems: 'center', justifyContent: 'center' },
});
