import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CoveredEdges } from './CoveredEdges';
import { ScreenStack } from './ScreenStack';
import { RAIL_WIDTH } from './TabBar';
import { Tabs } from './Tabs';
import { useIsWide } from '../hooks/useIsWide';
import { useTheme } from '../hooks/useTheme';
import { forgetPlace, usePlaceStore } from '../stores/placeStore';

const LIST_WIDTH = 360;

/**
 * The tabs sit in the stack's first screen, or beside the stack in a wide window. The stack itself
 * never moves, so turning a tablet keeps the open editor with its cursor and undo history.
 */
export function Navigation(): ReactElement {
  const wide = useIsWide();
  useEffect(() => forgetPlace, []);
  return (
    <View role="main" style={styles.columns}>
      {wide && <SideColumns />}
      <View style={styles.stack}>
        <CoveredEdges left={wide}>
          <ScreenStack />
        </CoveredEdges>
      </View>
    </View>
  );
}

function SideColumns(): ReactElement {
  const { colors } = useTheme();
  const folded = usePlaceStore(({ listFolded }) => listFolded);
  const rail = useSafeAreaInsets().left + RAIL_WIDTH;
  // Folding only clips the list, which so keeps its layout and its scroll position.
  return (
    <View style={[styles.side, { width: folded ? rail : rail + LIST_WIDTH }]}>
      <View style={[styles.unclipped, { width: rail + LIST_WIDTH, borderColor: colors.line }]}>
        <Tabs />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  stack: { flex: 1 },
  side: { overflow: 'hidden' },
  unclipped: { flex: 1, borderRightWidth: StyleSheet.hairlineWidth },
});
