import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsShort } from '../../hooks/useIsShort';
import { useTheme } from '../../hooks/useTheme';
import { dismissDialog, type Menu } from '../../stores/dialogStore';
import { space } from '../../theme/metrics';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Sheet } from '../Sheet';
import { Tappable } from '../Tappable';

interface MenuSheetProps {
  readonly visible: boolean;
  readonly menu: Menu;
}

export function MenuSheet({ visible, menu }: MenuSheetProps): ReactElement {
  const { colors } = useTheme();
  const sideways = useIsShort();
  return (
    <Sheet visible={visible} title={menu.title} onClose={dismissDialog}>
      <View style={sideways && styles.twoColumns}>
        {menu.actions.map(({ label, icon, danger, run }) => (
          <Tappable
            key={label}
            aria-label={label}
            onPress={() => {
              dismissDialog();
              // After the screen is uncovered, so that the action can move the focus there.
              void Promise.resolve().then(run);
            }}
            style={[styles.action, sideways && styles.half]}
          >
            <Icon name={icon} color={danger ? colors.danger : colors.accent} />
            <AppText variant="row" tone={danger ? 'danger' : 'ink'} style={styles.label}>
              {label}
            </AppText>
          </Tappable>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: 48,
    paddingHorizontal: 20,
    paddingVertical: space.sm,
  },
  twoColumns: { flexDirection: 'row', flexWrap: 'wrap' },
  half: { width: '50%' },
  label: { flex: 1 },
});
