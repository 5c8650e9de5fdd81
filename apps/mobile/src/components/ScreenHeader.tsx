import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { closeScreen } from '../navigation/navigate';
import { space } from '../theme/metrics';

interface ScreenHeaderProps {
  /** A string is set as the heading. */
  readonly title: ReactNode;
  readonly right?: ReactNode;
  onBack?(): unknown;
}

export function ScreenHeader({
  title,
  right,
  onBack = closeScreen,
}: ScreenHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <IconButton icon="back" label="Back" tone="accent" size={26} onPress={onBack} />
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <AppText role="heading" variant="title" numberOfLines={1} maxFontSizeMultiplier={1.5}>
            {title}
          </AppText>
        ) : (
          title
        )}
      </View>
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: space.xs,
  },
  title: { flex: 1, minWidth: 0, marginRight: space.sm },
});
