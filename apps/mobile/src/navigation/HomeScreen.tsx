import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tabs } from './Tabs';
import { AppText } from '../components/AppText';
import { Fox } from '../components/Fox';
import { useIsWide } from '../hooks/useIsWide';
import { useLibraryStore } from '../stores/libraryStore';
import { space } from '../theme/metrics';

/** The bottom of the stack: the tabs, or in three columns what shows while nothing is open. */
export function HomeScreen(): ReactElement {
  return useIsWide() ? <NothingOpen /> : <Tabs />;
}

function NothingOpen(): ReactElement {
  const empty = useLibraryStore(({ items }) => items.length === 0);
  return (
    <View style={styles.centre}>
      {/* An empty library has its own fox, right beside this. */}
      {!empty && <Fox mood="welcoming" size={150} still />}
      <AppText tone="softInk" centered>
        {empty ? 'Your notes and files will open here.' : 'Pick a note or a file to open it here.'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  centre: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.lg,
  },
});
