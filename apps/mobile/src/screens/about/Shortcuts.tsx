import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Group } from '../../components/Group';
import { Row } from '../../components/Row';
import { useTheme } from '../../hooks/useTheme';
import { space } from '../../theme/metrics';

const SHORTCUTS = {
  'Ctrl+S': 'Save now',
  'Ctrl+E': 'Edit or Preview',
  'Ctrl+\\': 'Split on or off',
  'Ctrl+K': 'Make a link',
  'Ctrl+F': 'Find',
  Tab: 'Indent',
  'Shift+Tab': 'Outdent',
};

export function Shortcuts(): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      <Group>
        {Object.entries(SHORTCUTS).map(([keys, effect]) => (
          <Row key={keys} label={effect}>
            <View style={[styles.keys, { backgroundColor: colors.well }]}>
              <AppText variant="mono">{keys}</AppText>
            </View>
          </Row>
        ))}
      </Group>
      <AppText variant="meta" tone="softInk" style={styles.note}>
        On an Apple keyboard, Command works as well as Ctrl.
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  keys: { paddingHorizontal: space.sm, paddingVertical: space.xs, borderRadius: 6 },
  note: { marginTop: space.sm },
});
