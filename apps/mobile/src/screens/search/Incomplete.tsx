import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Answer } from '@foxleaf/core/search/liveSearch';
import { countLabel } from '@foxleaf/core/text/labels';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useTheme } from '../../hooks/useTheme';
import { radius, space } from '../../theme/metrics';

/** Says that more results may come. */
export function Incomplete({ answer }: { readonly answer: Answer }): ReactElement | null {
  const { colors } = useTheme();
  const left = answer.unsearched + answer.waiting;
  if (left === 0) return null;
  return (
    <View role="status" style={[styles.notice, { backgroundColor: colors.well }]}>
      <Icon name="timer" size={16} />
      <AppText variant="meta" tone="softInk" style={styles.words}>
        {`Results are incomplete: still reading ${countLabel(left, 'file')}.`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: space.md,
    marginVertical: space.sm,
    paddingHorizontal: 12,
    paddingVertical: space.sm,
    borderRadius: radius.field,
  },
  words: { flex: 1 },
});
