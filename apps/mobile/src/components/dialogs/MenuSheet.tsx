import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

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
  return (
    <Sheet visible={visible} title={menu.title} onClose={dismissDialog}>
      {menu.actions.map(({ label, icon, danger, run }) => (
        <Tappable
          key={label}
          aria-label={label}
          onPress={() => {
            dismissDialog();
            // After the screen is uncovered, so that the action can move the focus there.
            void Promise.resolve().then(run);
          }}
          style={styles.action}
        >
          <Icon name={icon} color={danger ? colors.danger : colors.accent} />
          <AppText variant="row" tone={danger ? 'danger' : 'ink'} style={styles.label}>
            {label}
          </AppText>
        </Tappable>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: 50,
    paddingHorizontal: 20,
    paddingVertical: space.sm,
  },
  label: { flex: 1 },
});
