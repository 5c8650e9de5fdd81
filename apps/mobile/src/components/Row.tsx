import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { useTheme } from '../hooks/useTheme';
import type { IconName } from '../theme/icons';
import { radius, space } from '../theme/metrics';

interface RowProps {
  readonly label: string;
  readonly icon?: IconName;
  /** A line under the label. */
  readonly detail?: string;
  /** A short text at the far end. */
  readonly value?: string;
  /** A control at the far end. */
  readonly children?: ReactNode;
  /** Makes the row a button with a chevron. */
  onPress?(): unknown;
}

/** One line of a `Group`. */
export function Row({ label, icon, detail, value, children, onPress }: RowProps): ReactElement {
  const { colors } = useTheme();
  const content = (
    <View style={styles.body}>
      <View style={styles.lead}>
        {icon && <Icon name={icon} color={colors.accent} />}
        <View style={styles.words}>
          <AppText variant="row">{label}</AppText>
          {detail ? (
            <AppText variant="excerpt" tone="softInk">
              {detail}
            </AppText>
          ) : null}
        </View>
      </View>
      {value ? (
        <AppText variant="excerpt" tone="softInk" style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {children}
    </View>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Tappable
      aria-label={label}
      accessibilityHint={value ?? detail}
      onPress={() => void onPress()}
      style={styles.row}
    >
      {content}
      <Icon name="forward" size={18} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 52,
    paddingLeft: space.md,
    paddingRight: 12,
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
  // With large text, the far end drops under the label.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.xs,
  },
  lead: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: { flexShrink: 1, paddingVertical: space.sm },
  value: { flexShrink: 1 },
});
