import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tabs } from './Tabs';
import { AppText } from '../components/AppText';
import { Fox } from '../components/Fox';
import { KindTile } from '../components/KindTile';
import { useIsWide } from '../hooks/useIsWide';
import { useLibraryStore } from '../stores/libraryStore';
import { space } from '../theme/metrics';

const KINDS = ['markdown', 'text', 'latex', 'pdf', 'code', 'other'] as const;

/** The bottom of the stack: the tabs, or in three columns what shows while nothing is open. */
export function HomeScreen(): ReactElement {
  return useIsWide() ? <NothingOpen /> : <Tabs />;
}

function NothingOpen(): ReactElement {
  const empty = useLibraryStore(({ items }) => items.length === 0);
  return (
    <View style={styles.centre}>
      {/* An empty library has its own fox, right beside this. */}
      {empty ? (
        <View style={styles.kinds}>
          {KINDS.map((kind) => (
            <KindTile key={kind} type={{ emblem: kind, tint: kind }} size={48} />
          ))}
        </View>
      ) : (
        <Fox mood="welcoming" size={150} still />
      )}
      <AppText tone="softInk" centered>
        {empty ? 'Your notes and files will open here.' : 'Pick a note or a file to open it here.'}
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
