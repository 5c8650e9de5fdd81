import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tabs } from './Tabs';
import { AppText } from '../components/AppText';
import { KindTile } from '../components/KindTile';
import { useIsWide } from '../hooks/useIsWide';
import { space } from '../theme/metrics';

const KINDS = ['markdown', 'text', 'latex', 'pdf', 'code', 'other'] as const;

/** The bottom of the stack: the tabs, or in three columns what shows while nothing is open. */
export function HomeScreen(): ReactElement {
  return useIsWide() ? <NothingOpen /> : <Tabs />;
}

/** It has no fox, because the list beside it may show one. */
function NothingOpen(): ReactElement {
  return (
    <View style={styles.centre}>
      <View style={styles.kinds}>
        {KINDS.map((kind) => (
          <KindTile key={kind} type={{ emblem: kind, tint: kind }} size={48} />
        ))}
      </View>
      <AppText tone="softInk" centered>
        Your notes and files open here.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  kinds: { flexDirection: 'row', gap: space.sm },
  centre: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.lg,
  },
});
