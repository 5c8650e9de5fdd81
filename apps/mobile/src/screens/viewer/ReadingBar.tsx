import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { Item } from '@foxleaf/core/items/item';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { wayfindingActions } from '../../components/document/documentActions';
import type { DocumentController } from '../../components/document/DocumentController';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Tappable } from '../../components/Tappable';
import { useTheme } from '../../hooks/useTheme';
import { editItem } from '../../navigation/navigate';
import { space } from '../../theme/metrics';

interface Props {
  readonly controller: DocumentController;
  readonly item: Item;
}

export function ReadingBar({ controller, item }: Props): ReactElement {
  const { colors } = useTheme();
  const { mode, wrap } = useStore(controller.store, ({ layout }) => layout);
  const edit = (): Promise<void> => controller.settle().then(() => editItem(item));
  return (
    <View style={[styles.bar, { borderColor: colors.line }]}>
      {wayfindingActions(controller, item, mode).map(({ label, icon, run }) => (
        <IconButton key={label} icon={icon} label={label} onPress={run} />
      ))}
      {item.isTextual && mode === 'source' && (
        <Tappable
          role="switch"
          aria-checked={wrap}
          onPress={() => controller.arrange({ wrap: !wrap })}
          style={styles.wrap}
        >
          <Badge
            label="Wrap lines"
            tone={wrap ? 'info' : 'neutral'}
            leading={(color) => <Icon name={wrap ? 'check' : 'wrap'} color={color} size={16} />}
          />
        </Tappable>
      )}
      {item.isTextual && (
        <Button label="Edit" icon="edit" variant="plain" onPress={edit} style={styles.edit} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', padding: space.xs, borderTopWidth: 1 },
  wrap: { flexShrink: 1, justifyContent: 'center', paddingHorizontal: space.sm },
  edit: { marginLeft: 'auto', paddingHorizontal: 12 },
});
