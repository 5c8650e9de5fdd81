import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { fileTypeOf } from '@foxleaf/core/items/fileTypes';
import { fileNameOf } from '@foxleaf/core/items/item';
import { coverageNote } from '@foxleaf/core/search/coverage';
import { momentLabel } from '@foxleaf/core/text/dates';
import { countLabel, sizeLabel } from '@foxleaf/core/text/labels';

import { useTheme } from '../../hooks/useTheme';
import { dismissDialog } from '../../stores/dialogStore';
import { useItemSummary } from '../../stores/indexStore';
import { useItem } from '../../stores/libraryStore';
import { radius, space } from '../../theme/metrics';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { KindTile } from '../KindTile';
import { Sheet } from '../Sheet';

interface DetailsSheetProps {
  readonly visible: boolean;
  readonly itemId: string;
}

export function DetailsSheet({ visible, itemId }: DetailsSheetProps): ReactElement | null {
  const { colors } = useTheme();
  const item = useItem(itemId);
  const summary = useItemSummary(itemId);
  if (!item) return null;

  const type = fileTypeOf(item);
  const facts = {
    Type: type.label,
    Size: sizeLabel(item.sizeBytes),
    ...(summary?.coverage === 'whole' && summary.words
      ? { Length: countLabel(summary.words, 'word') }
      : {}),
    Modified: momentLabel(item.updatedAt),
    [item.kind === 'imported' ? 'Imported' : 'Created']: momentLabel(item.createdAt),
  };

  return (
    <Sheet visible={visible} title="Details" onClose={dismissDialog}>
      <View style={styles.content}>
        <View style={styles.identity}>
          <KindTile type={type} />
          <AppText variant="row" selectable style={styles.stretched}>
            {fileNameOf(item)}
          </AppText>
        </View>
        {Object.entries(facts).map(([label, value]) => (
          <View key={label} accessible style={[styles.fact, { borderColor: colors.line }]}>
            <AppText tone="softInk">{label}</AppText>
            <AppText>{value}</AppText>
          </View>
        ))}
        <View style={[styles.coverage, { backgroundColor: colors.well }]}>
          <Icon name="search" size={18} />
          <AppText variant="excerpt" style={styles.stretched}>
            {coverageNote(summary?.coverage ?? 'waiting') ?? 'Search covers all of this file.'}
          </AppText>
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 20, paddingBottom: 12 },
  identity: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingTop: space.xs,
    paddingBottom: space.md,
  },
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingVertical: 12,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  coverage: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginTop: space.xs,
    padding: 12,
    borderRadius: radius.field,
  },
  stretched: { flex: 1 },
});
